// Reads the current position, clocks and evaluation of broadcast games.
import { getOppositeColor, getTurn } from '@rookscout/core/chess/fen.js';
import { eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  broadcastEvaluations as evaluations,
  broadcastGames as games,
  broadcastPlayers,
  broadcastRounds as rounds,
} from '../../../db/schema/broadcasts.js';
import { createNotFoundError } from './rounds.js';
import { memoizeByVersion } from './versionCache.js';

// A viewer who is at most this far behind catches up without a request, and an evaluation this
// recent stands in for the pending one.
const RECENT_PLY_COUNT = 4;

const whitePlayers = alias(broadcastPlayers, 'white');
const blackPlayers = alias(broadcastPlayers, 'black');

function selectPlayerColumns({ id, name, fideId, title, rating, team }) {
  return { id, name, fideId, title, rating, team };
}

/** Starts a query of games, with `white` and `black` beside `columns`. */
export function selectGamesWithPlayers(db, columns) {
  const white = selectPlayerColumns(whitePlayers);
  const black = selectPlayerColumns(blackPlayers);
  return db
    .select({ ...columns, white, black })
    .from(games)
    .innerJoin(whitePlayers, eq(whitePlayers.id, games.whiteId))
    .innerJoin(blackPlayers, eq(blackPlayers.id, games.blackId));
}

const POSITION_COLUMNS = {
  gameId: games.id,
  fen: games.fen,
  moves: games.moves,
  movedAt: games.movedAt,
  ply: games.ply,
  revision: games.revision,
  result: games.result,
  hasIllegalMove: games.hasIllegalMove,
  evaluation: sql`(
    SELECT json_build_object('evalCp', eval_cp, 'mate', mate, 'evalPly', latest.ply)
    FROM ${evaluations} AS latest
    WHERE game_id = ${games}.id AND pass > 0 AND latest.ply >= ${games}.ply - ${RECENT_PLY_COUNT}
    ORDER BY latest.ply DESC
    LIMIT 1)`,
};

function getClocks(fen, moves) {
  const turn = getTurn(fen);
  const findClock = (parity) =>
    moves.findLast(
      (move, index) => (moves.length - index) % 2 === parity && move.clockSeconds !== null,
    )?.clockSeconds ?? null;
  return { [turn]: findClock(0), [getOppositeColor(turn)]: findClock(1) };
}

function formatPosition({ moves, movedAt, evaluation, ...fields }) {
  return {
    ...fields,
    ...(evaluation ?? { evalCp: null, mate: null, evalPly: null }),
    lastMove: moves.at(-1)?.uci ?? null,
    clocks: getClocks(fields.fen, moves),
    movedAt: movedAt?.toISOString() ?? null,
    recentMoves: moves.slice(-RECENT_PLY_COUNT),
  };
}

export async function readPositions(db, gameIds) {
  const rows = await db.select(POSITION_COLUMNS).from(games).where(inArray(games.id, gameIds));
  return rows.map(formatPosition);
}

/** One statement reads the boards and the sequence number, so that they agree. */
async function queryBoards(db, roundId) {
  const rows = await selectGamesWithPlayers(db, { ...POSITION_COLUMNS, sequence: rounds.sequence })
    .rightJoin(rounds, eq(rounds.id, games.roundId))
    .where(eq(rounds.id, roundId))
    .orderBy(games.boardNumber, games.ordinal);
  if (rows.length === 0) throw createNotFoundError('round', roundId);
  return {
    sequence: rows[0].sequence,
    boards: rows.filter((row) => row.gameId).map(({ sequence, ...row }) => formatPosition(row)),
  };
}

export function createBroadcastBoards({ db }) {
  const readVersion = memoizeByVersion(({ roundId }) => queryBoards(db, roundId));
  const selectSequence = db
    .select({ sequence: rounds.sequence })
    .from(rounds)
    .where(eq(rounds.id, sql.placeholder('roundId')))
    .prepare('select_round_sequence');

  async function readBoards(roundId) {
    const [round] = await selectSequence.execute({ roundId });
    return readVersion({ roundId, sequence: round?.sequence });
  }

  return { readBoards };
}
