import { getFullmoveNumber } from '@rookscout/core/chess/fen.js';
import { getNode } from '@rookscout/core/chess/game.js';
import {
  findPositionMatches,
  listPositionNotes,
  locateMatch,
  summarizeMoves,
} from '@rookscout/core/library/positionSearch.js';
import { IS_LISTED_GAME, toGameSummary } from './gameRows.js';
import { matchRows } from './matchRows.js';
import { createPositionStore } from './positionStore.js';
import { IN_JSON_LIST, selectRows } from './rows.js';

const findMatches = (database, fen, options) =>
  findPositionMatches(createPositionStore(database), fen, { ...options, matchRows });

const identifyGame = ({ row }) => ({ gameId: row.id, fileName: row.fileName ?? '' });

/** The number of the move that first reaches the position, or null for the start position. */
function getMoveNumber({ game, nodes: [{ parentId }] }) {
  return parentId === null ? null : getFullmoveNumber(getNode(game, parentId).fen);
}

function toHit(match) {
  return {
    ...toGameSummary(match.row),
    ...identifyGame(match),
    ...locateMatch(match),
    moveNumber: getMoveNumber(match),
  };
}

export async function searchPosition(database, fen, { cursor } = {}) {
  const { matches, nextCursor } = await findMatches(database, fen, { cursor });
  return { hits: matches.map(toHit), nextCursor };
}

async function findMatchesAmong(database, rows, { fen, cursor }) {
  if (rows.length === 0) return [];
  const entries = new Set(rows.map((row) => row.indexEntry));
  const options = { cursor, isEntryIncluded: (entry) => entries.has(entry) };
  return (await findMatches(database, fen, options)).matches;
}

/** Returns the hits among `gameIds`, which are at most a page. */
export async function searchPositionInGames(database, fen, gameIds) {
  const sql = `SELECT indexEntry FROM games WHERE id ${IN_JSON_LIST}`;
  const rows = await selectRows(database, sql, [JSON.stringify(gameIds)]);
  return (await findMatchesAmong(database, rows, { fen })).map(toHit);
}

async function findRepertoireMatches(database, fen, cursor) {
  const rows = await selectRows(
    database,
    `SELECT indexEntry FROM games
     WHERE fileId IN (SELECT id FROM files WHERE repertoireColor IS NOT NULL) AND ${IS_LISTED_GAME}`,
  );
  return findMatchesAmong(database, rows, { fen, cursor });
}

/**
 * The user's own moves and notes for a position, from the newest page of games that reach it.
 * Repertoire files get a page of their own, so that a bulk import cannot displace them.
 */
export async function summarizePosition(database, fen) {
  const { matches: newestMatches, nextCursor } = await findMatches(database, fen);
  const isPartial = nextCursor !== null;
  const repertoireMatches = isPartial ? await findRepertoireMatches(database, fen, nextCursor) : [];
  const matches = [...repertoireMatches, ...newestMatches];
  return {
    moves: summarizeMoves(matches),
    notes: matches.flatMap((match) =>
      listPositionNotes(match).map((note) => ({ ...note, ...identifyGame(match) })),
    ),
    hits: matches.map(toHit),
    isPartial,
  };
}
