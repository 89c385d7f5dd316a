// Reads whole broadcast games, and the games of one player.
import { eq, or, sql } from 'drizzle-orm';
import {
  broadcastEvaluations as evaluations,
  broadcastGames as games,
  broadcastRounds as rounds,
  broadcasts,
} from '../../../db/schema/broadcasts.js';
import { formatUtcDate } from '../time.js';
import { selectGamesWithPlayers } from './boards.js';
import { createNotFoundError } from './rounds.js';

const FULL_DATE_PATTERN = /^\d{4}\.\d\d\.\d\d$/;

function formatPlayerTags(side, { name, rating, title, fideId, team }) {
  return {
    [side]: name,
    [`${side}Elo`]: rating?.toString(),
    [`${side}Title`]: title,
    [`${side}FideId`]: fideId,
    [`${side}Team`]: team,
  };
}

// Feeds name the event and the players inconsistently, so those tags come from our own rows.
function buildHeaders({ game, broadcast, startsAt, white, black }) {
  const hasFullDate = FULL_DATE_PATTERN.test(game.headers.Date);
  const tags = {
    Event: broadcast.name,
    Site: broadcast.location,
    ...game.headers,
    Date: hasFullDate ? game.headers.Date : formatUtcDate(startsAt).replaceAll('-', '.'),
    Result: game.result,
    ...formatPlayerTags('White', white),
    ...formatPlayerTags('Black', black),
  };
  return Object.fromEntries(Object.entries(tags).filter(([, value]) => value));
}

function formatGame(row) {
  const { startFen, variant, revision, moves } = row.game;
  return {
    headers: buildHeaders(row),
    startFen,
    variant,
    revision,
    moves: moves.map((move, index) => ({ ...move, ...row.scores[index] })),
  };
}

/** Returns the games that fit the SQL `condition`, as the contract describes them. */
export async function readGames(db, condition) {
  const scores = sql`(
    SELECT json_agg(json_build_object('evalCp', eval_cp, 'mate', mate) ORDER BY ${evaluations.ply})
    FROM ${evaluations}
    WHERE ${evaluations.gameId} = ${games.id})`;
  const columns = { game: games, broadcast: broadcasts, startsAt: rounds.startsAt, scores };
  const rows = await selectGamesWithPlayers(db, columns)
    .innerJoin(rounds, eq(rounds.id, games.roundId))
    .innerJoin(broadcasts, eq(broadcasts.id, rounds.broadcastId))
    .where(condition)
    .orderBy(games.ordinal);
  return rows.map(formatGame);
}

export async function readGame({ db }, gameId) {
  const [game] = await readGames(db, eq(games.id, gameId));
  if (!game) throw createNotFoundError('game', gameId);
  return game;
}

export async function readPlayerGames({ db }, playerId) {
  const columns = {
    gameId: games.id,
    roundId: rounds.id,
    roundName: rounds.name,
    result: games.result,
  };
  const rows = await selectGamesWithPlayers(db, columns)
    .innerJoin(rounds, eq(rounds.id, games.roundId))
    .where(or(eq(games.whiteId, playerId), eq(games.blackId, playerId)))
    .orderBy(rounds.startsAt, rounds.ordinal, games.ordinal);
  if (rows.length === 0) throw createNotFoundError('player', playerId);

  return {
    player: [rows[0].white, rows[0].black].find((player) => player.id === playerId),
    games: rows.map(({ white, black, ...game }) =>
      white.id === playerId
        ? { ...game, color: 'white', opponent: black }
        : { ...game, color: 'black', opponent: white },
    ),
  };
}
