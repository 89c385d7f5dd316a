import { getFullmoveNumber } from '@rookscout/core/chess/fen.js';
import { getNode } from '@rookscout/core/chess/game.js';
import {
  findPositionMatches,
  listPositionNotes,
  locateMatch,
  summarizeMoves,
} from '@rookscout/core/library/positionSearch.js';
import { toGameSummary } from './gameRows.js';
import { createPositionStore } from './positionStore.js';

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
  const { matches, nextCursor } = await findPositionMatches(createPositionStore(database), fen, {
    cursor,
  });
  return { hits: matches.map(toHit), nextCursor };
}

/** The user's own moves and notes for a position, from the newest page of games that reach it. */
export async function summarizePosition(database, fen) {
  const { matches, nextCursor } = await findPositionMatches(createPositionStore(database), fen);
  return {
    moves: summarizeMoves(matches),
    notes: matches.flatMap((match) =>
      listPositionNotes(match).map((note) => ({ ...note, ...identifyGame(match) })),
    ),
    hits: matches.map(toHit),
    isPartial: nextCursor !== null,
  };
}
