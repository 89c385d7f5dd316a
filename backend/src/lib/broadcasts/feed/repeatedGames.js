// Finds the games of a push that another round of the event already has.
import { isDeepStrictEqual } from 'node:util';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import {
  broadcastGames as games,
  broadcastPlayers as players,
  broadcastRounds as rounds,
} from '../../../../db/schema/broadcasts.js';
import { isCorrection, isFinished } from './compareGames.js';
import { toNameKey } from './playerRoster.js';

const selectNameKeys = (playerId) =>
  sql`(SELECT name_keys FROM ${players} AS player WHERE player.id = ${playerId})`;

function readGamesWithSameTags(transaction, round, feedGames) {
  const tagSets = [...new Set(feedGames.map((game) => JSON.stringify(game.headers)))];
  return transaction
    .select({
      ...getTableColumns(games),
      roundName: rounds.name,
      whiteKeys: selectNameKeys(games.whiteId),
      blackKeys: selectNameKeys(games.blackId),
    })
    .from(games)
    .innerJoin(rounds, eq(rounds.id, games.roundId))
    .where(
      and(
        eq(rounds.broadcastId, round.broadcastId),
        sql`${games.headers}::jsonb = ANY(${sql.param(tagSets)}::jsonb[])`,
      ),
    );
}

function isSameGame(stored, feed) {
  if (stored.ply > 0) return isCorrection(stored, feed);
  // Without moves, only the Round tag tells a repeated result from a second one.
  return feed.moves.length === 0 && isFinished(feed) && Boolean(feed.headers.Round);
}

function findOriginal(candidates, round, feed) {
  const [whiteKey, blackKey] = [feed.white.name, feed.black.name].map(toNameKey);
  const pairedGames = candidates.filter(
    (stored) =>
      stored.whiteKeys.includes(whiteKey) &&
      stored.blackKeys.includes(blackKey) &&
      isDeepStrictEqual(stored.headers, feed.headers),
  );
  // A board that this round already has must keep receiving its moves.
  if (pairedGames.some((stored) => stored.roundId === round.id && stored.ply > 0)) return undefined;
  return pairedGames.find((stored) => stored.roundId !== round.id && isSameGame(stored, feed));
}

/** Resolves to the other `entries`, and a `{ digest, reason, text }` for each repeated game. */
export async function dropRepeatedGames(transaction, round, entries) {
  const parsedEntries = entries.filter((entry) => entry.game);
  if (parsedEntries.length === 0) return { entries, problems: [] };
  const feedGames = parsedEntries.map((entry) => entry.game);
  const candidates = await readGamesWithSameTags(transaction, round, feedGames);
  const problems = parsedEntries.flatMap(({ digest, game }) => {
    const original = findOriginal(candidates, round, game);
    if (!original) return [];
    const text = `${game.white.name} - ${game.black.name} is left out, because "${original.roundName}" has it as game ${original.id}`;
    return { digest, reason: 'repeated_game', text };
  });
  const repeatedDigests = new Set(problems.map((problem) => problem.digest));
  return { entries: entries.filter(({ digest }) => !repeatedDigests.has(digest)), problems };
}
