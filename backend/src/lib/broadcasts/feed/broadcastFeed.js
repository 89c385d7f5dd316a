// Receives the organisers' pushes. With a delay, a push is parsed at once, so that its sender
// learns of problems, and then waits in a table of its own until it is due.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { asc, eq, lte, sql } from 'drizzle-orm';
import {
  broadcastDelayedPushes as delayedPushes,
  broadcastRounds as rounds,
  broadcasts,
} from '../../../../db/schema/broadcasts.js';
import { lockOwnRound, lockRound, updateRound } from '../rounds.js';
import { applyPush } from './applyPush.js';
import { forgetDigests, readLastDelayedPush } from './delayedPushes.js';
import { findDuplicateBoards } from './duplicateBoards.js';
import { readStoredGames } from './feedRows.js';
import { findLeftoverBoards } from './leftoverBoards.js';
import { parseFeed } from './parseFeed.js';
import { dropRepeatedGames } from './repeatedGames.js';
import { splitFeed } from './splitFeed.js';

// A game with an illegal move is parsed on every push, so that every reply reports it.
function collectKnownDigests(games) {
  return new Set(games.filter((game) => !game.hasIllegalMove).map((game) => game.digest));
}

async function readLastDelayedGames(transaction, roundId) {
  const { entries } = await readLastDelayedPush(transaction, roundId);
  return entries.map(({ digest, game }) => ({ ...game, digest }));
}

const listDigests = (entries) => entries.map((entry) => entry.digest);

function numberProblems(problems, feed) {
  const digests = listDigests(feed.sections);
  return problems.map(({ digest, ...problem }) => ({
    game: digests.indexOf(digest) + 1,
    ...problem,
  }));
}

export function createBroadcastFeed(services) {
  const { db, clock, logger, broadcastEvents } = services;

  async function delayPush(transaction, round, entries) {
    await transaction
      .insert(delayedPushes)
      .values({ roundId: round.id, receivedAt: clock.now(), entries });
    await updateRound(transaction, round.id, { delayedPushCount: round.delayedPushCount + 1 });
  }

  async function checkBoards(transaction, { feed, ...push }) {
    const now = clock.now();
    const problems = await findLeftoverBoards(transaction, { ...push, now });
    if (problems.length === 0 || push.round.delayedPushCount === 0) return problems;
    // A board also looks missing while its game waits in an earlier push and was not parsed.
    const parsed = await parseFeed(feed, collectKnownDigests(push.storedGames));
    const { entries } = await dropRepeatedGames(transaction, push.round, parsed.entries);
    return findLeftoverBoards(transaction, { ...push, entries, now });
  }

  async function acceptPush(transaction, push) {
    const { round, entries } = push;
    // A file with no usable game is no sign that the feed works.
    if (entries.length === 0) return null;
    if (round.delaySeconds === 0 && round.delayedPushCount === 0) {
      return applyPush(services, transaction, push);
    }
    await delayPush(transaction, round, entries);
    return null;
  }

  async function receivePush(transaction, round, feed) {
    const hasDelayedPushes = round.delayedPushCount > 0;
    const storedGames = await readStoredGames(transaction, round.id, listDigests(feed.sections));
    const previousGames = hasDelayedPushes
      ? await readLastDelayedGames(transaction, round.id)
      : storedGames;
    const parsed = await parseFeed(feed, collectKnownDigests(previousGames));
    const { entries, problems: repeats } = await dropRepeatedGames(
      transaction,
      round,
      parsed.entries,
    );
    const leftovers = await checkBoards(transaction, { round, feed, entries, storedGames });
    const update = await acceptPush(transaction, { round, entries, storedGames });
    const duplicates = await findDuplicateBoards(transaction, round.id, listDigests(entries));
    const boardProblems = numberProblems([...repeats, ...leftovers, ...duplicates], feed);
    const problems = [...parsed.problems, ...boardProblems];
    return {
      reply: { gameCount: entries.length, delaySeconds: round.delaySeconds, problems },
      update,
    };
  }

  async function pushPgn(user, roundId, bytes) {
    const feed = splitFeed(bytes);
    const { reply, update } = await db.transaction(async (transaction) =>
      receivePush(transaction, await lockOwnRound(transaction, user, roundId), feed),
    );
    if (update) await broadcastEvents.emitUpdate(update);
    return reply;
  }

  /** Releases the round's oldest push, unless another worker has released `pushId` meanwhile. */
  async function releasePush(transaction, { pushId, roundId }) {
    const round = await lockRound(transaction, roundId);
    const [push] = await transaction
      .select()
      .from(delayedPushes)
      .where(eq(delayedPushes.roundId, roundId))
      .orderBy(asc(delayedPushes.id))
      .limit(1);
    if (push?.id !== pushId) return null;

    await transaction.delete(delayedPushes).where(eq(delayedPushes.id, pushId));
    await updateRound(transaction, roundId, { delayedPushCount: round.delayedPushCount - 1 });
    // The other round's game may itself have been waiting when this push arrived.
    const { entries, problems } = await dropRepeatedGames(transaction, round, push.entries);
    await forgetDigests(transaction, roundId, listDigests(problems));
    const storedGames = await readStoredGames(transaction, roundId, listDigests(entries));
    try {
      return await applyPush(services, transaction, { round, entries, storedGames });
    } catch (error) {
      // A refusal comes before any write. Dropping the push keeps it from blocking the queue.
      if (!(error instanceof AppError)) throw error;
      logger.error(`Dropped a delayed push of round ${roundId}`, error);
      return null;
    }
  }

  async function releaseDuePushes() {
    const dueTime = sql`${clock.now()}::timestamptz - ${broadcasts.delaySeconds} * interval '1 second'`;
    const duePushes = await db
      .select({ pushId: delayedPushes.id, roundId: rounds.id })
      .from(delayedPushes)
      .innerJoin(rounds, eq(rounds.id, delayedPushes.roundId))
      .innerJoin(broadcasts, eq(broadcasts.id, rounds.broadcastId))
      .where(lte(delayedPushes.receivedAt, dueTime))
      .orderBy(asc(delayedPushes.id));
    for (const duePush of duePushes) {
      const update = await db.transaction((transaction) => releasePush(transaction, duePush));
      if (update) await broadcastEvents.emitUpdate(update);
    }
  }

  return { pushPgn, releaseDuePushes };
}
