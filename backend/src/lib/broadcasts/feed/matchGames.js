// Decides which stored game each changed game of a push continues. Feeds carry no game ids, their
// order is not stable, and operators correct names, colours and board numbers during play.
import { parseResult } from '@rookscout/core/chess/result.js';

export function countCommonMoves(stored, feed) {
  if (stored.startFen !== feed.startFen || stored.variant !== feed.variant) return 0;
  const index = stored.moves.findIndex((move, ply) => move.uci !== feed.moves[ply]?.uci);
  return index === -1 ? stored.moves.length : index;
}

export const isFinished = (game) => parseResult(game.result).points !== null;
const isUnstarted = (game) => game.moves.length === 0 && !isFinished(game);

function hasSamePlayers(stored, feed) {
  return stored.whiteId === feed.whiteId && stored.blackId === feed.blackId;
}

function hasCommonPlayer(stored, feed) {
  return [stored.whiteId, stored.blackId].some((id) => id === feed.whiteId || id === feed.blackId);
}

function hasSameLabel(stored, feed) {
  return stored.headers.Round === feed.headers.Round && stored.headers.Board === feed.headers.Board;
}

function isContinuation(stored, feed) {
  const { length } = stored.moves;
  return length > 0 && countCommonMoves(stored, feed) === length;
}

const canReassign = (stored, feed) => isUnstarted(stored) || isContinuation(stored, feed);

/** From the strongest evidence to the weakest. */
const MATCH_RULES = [
  // Two games of a match can share their players and their label.
  (stored, feed) => hasSamePlayers(stored, feed) && isContinuation(stored, feed),
  (stored, feed) => hasSamePlayers(stored, feed) && hasSameLabel(stored, feed),
  (stored, feed) => hasSamePlayers(stored, feed) && !isFinished(stored),
  (stored, feed) =>
    feed.boardNumber !== null && hasSameLabel(stored, feed) && canReassign(stored, feed),
  (stored, feed) => hasCommonPlayer(stored, feed) && canReassign(stored, feed),
];

/** Returns a Map from feed game to stored game. A feed game that is not in it is new. */
export function matchGames(feedGames, storedGames) {
  const matches = new Map();
  const unmatchedGames = [...storedGames];
  for (const isMatch of MATCH_RULES) {
    for (const feedGame of feedGames.filter((game) => !matches.has(game))) {
      const index = unmatchedGames.findIndex((storedGame) => isMatch(storedGame, feedGame));
      if (index !== -1) matches.set(feedGame, unmatchedGames.splice(index, 1)[0]);
    }
  }
  return matches;
}
