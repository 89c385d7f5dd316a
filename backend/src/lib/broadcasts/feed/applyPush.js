// Applies a push to a locked round, and returns what viewers must be told after the commit.
import { readPositions } from '../boards.js';
import { queueMasterUpdate } from '../masterSource.js';
import { updateRound } from '../rounds.js';
import { listChangedGames, readPlayers, saveGameChanges, savePlayers } from './feedRows.js';
import { reconcileRound, summarizeRound } from './reconcileRound.js';
import { assertRoundSize } from './splitFeed.js';

async function createBoardEvents(transaction, round, games) {
  const gameIds = games.map((game) => game.id);
  const positions = await readPositions(transaction, gameIds);
  return positions.map((position, index) => ({
    roundId: round.id,
    sequence: round.sequence + index + 1,
    ...position,
  }));
}

/** Resolves to `{ broadcastId, boardEvents, isBroadcastChanged }`, or null if nothing changed. */
export async function applyPush({ clock, jobs }, transaction, { round, entries, storedGames }) {
  const now = clock.now();
  const feedGames = listChangedGames(entries, storedGames);
  if (feedGames.length === 0) {
    await updateRound(transaction, round.id, { pushedAt: now });
    return null;
  }

  const players = await readPlayers(transaction, round.broadcastId);
  const { changes, changedPlayers } = reconcileRound({
    round,
    players,
    storedGames,
    feedGames,
    now,
  });
  const games = changes.map((change) => change.game);
  const { status, gameCount } = summarizeRound(storedGames, games);
  assertRoundSize(gameCount);
  await savePlayers(transaction, changedPlayers);
  await saveGameChanges(transaction, changes);

  const isOutcomeChanged = changes.some((change) => change.isOutcomeChanged);
  if (isOutcomeChanged) await queueMasterUpdate(jobs, transaction, round.id);

  // New pairings use up a sequence number without an event. Viewers see the gap and refetch.
  const arePairingsChanged =
    changedPlayers.length > 0 || changes.some((change) => change.isPairingChanged);
  const boardEvents = arePairingsChanged ? [] : await createBoardEvents(transaction, round, games);
  const areStandingsChanged = isOutcomeChanged || arePairingsChanged;
  await updateRound(transaction, round.id, {
    status,
    pushedAt: now,
    sequence: round.sequence + Math.max(boardEvents.length, 1),
    resultRevision: round.resultRevision + (areStandingsChanged ? 1 : 0),
  });
  return {
    broadcastId: round.broadcastId,
    boardEvents,
    isBroadcastChanged: areStandingsChanged || status !== round.status,
  };
}
