// Keeps a live round on the dev server. It acts as the test organiser, over the real HTTP routes.
import { setTimeout as delay } from 'node:timers/promises';
import { DAY_MS, SECOND_MS } from '@rookscout/core/time.js';
import { createOrganiserClient } from '../../backend/src/organiser/organiserClient.js';
import { DEV_ACCOUNTS } from '../server/accounts.js';
import { formatFeedAt } from './feedTimeline.js';
import { loadSampleEvents } from './sampleEvents.js';

const PUSH_INTERVAL_MS = 2000;
// The replay joins the event in progress, so that there are standings and middlegames at once.
const FIRST_LIVE_ROUND_INDEX = 3;
const FIRST_LIVE_ROUND_AGE_MS = 480 * SECOND_MS;
// A round starts this long before the previous one ends, so that one is always live.
const ROUND_OVERLAP_MS = 120 * SECOND_MS;

function computeRoundIntervalMs(timelines) {
  const durations = timelines.map((timeline) => timeline.durationSeconds);
  return Math.max(...durations) * SECOND_MS - ROUND_OVERLAP_MS;
}

/** Returns each round's offset from the start of the first, and then that of the event's end. */
function listRoundOffsetsMs(rounds) {
  const offsets = [0];
  for (const timelines of rounds) offsets.push(offsets.at(-1) + computeRoundIntervalMs(timelines));
  return offsets;
}

/** Creates an event that began at `startMs`. `pushDueRounds` brings it up to the present. */
async function createEvent(client, { fields, rounds }, startMs) {
  const { broadcast } = await client.createBroadcast(fields);
  const offsets = listRoundOffsetsMs(rounds);
  const unfinishedRounds = new Set();
  for (const [index, timelines] of rounds.entries()) {
    const startsAt = new Date(startMs + offsets[index]);
    const { round } = await client.createRound(broadcast.id, {
      name: `Round ${index + 1}`,
      startsAt,
    });
    unfinishedRounds.add({ id: round.id, startsAt, timelines });
  }

  async function pushDueRounds() {
    for (const round of unfinishedRounds) {
      const elapsedSeconds = (Date.now() - round.startsAt) / SECOND_MS;
      if (elapsedSeconds < 0) return;
      await client.pushPgn(round.id, formatFeedAt(round.timelines, elapsedSeconds));
      const isFinished = round.timelines.every((game) => game.durationSeconds <= elapsedSeconds);
      if (isFinished) unfinishedRounds.delete(round);
    }
  }

  await pushDueRounds();
  return { pushDueRounds, endMs: startMs + offsets.at(-1) };
}

/** Starts the live event anew, and then deletes its earlier runs. */
async function restartEvents(client, { liveEvent, teamEvent }) {
  const { broadcasts } = await client.listBroadcasts();
  const listRuns = (event) => broadcasts.filter(({ name }) => name === event.fields.name);
  if (listRuns(teamEvent).length === 0) await createEvent(client, teamEvent, Date.now() - DAY_MS);

  const ageMs =
    listRoundOffsetsMs(liveEvent.rounds)[FIRST_LIVE_ROUND_INDEX] + FIRST_LIVE_ROUND_AGE_MS;
  const run = await createEvent(client, liveEvent, Date.now() - ageMs);
  for (const { id } of listRuns(liveEvent)) await client.deleteBroadcast(id);
  return run;
}

/** Resolves, once a round is live, to a function that stops the replay. */
export async function startReplay(serverUrl) {
  const client = createOrganiserClient({ serverUrl, ...DEV_ACCOUNTS.organiser });
  const events = loadSampleEvents();
  const abortController = new AbortController();
  let run = await restartEvents(client, events);

  async function replayUntilAborted({ signal }) {
    while (!signal.aborted) {
      try {
        await delay(PUSH_INTERVAL_MS, undefined, { signal });
        if (run && Date.now() < run.endMs) await run.pushDueRounds();
        else run = await restartEvents(client, events);
      } catch (error) {
        if (error.code === 'not_found') run = null;
        else if (!signal.aborted) console.error(`The broadcast replay failed: ${error.message}`);
      }
    }
  }

  const replay = replayUntilAborted(abortController);
  return () => {
    abortController.abort();
    return replay;
  };
}
