// Decides which stored game each changed game of a push continues. Feeds carry no game ids, their
// order is not stable, and operators correct names, colours and board numbers during play.
import {
  countCommonPlayers,
  hasSameLabel,
  hasSamePlayers,
  isContinuation,
  isCorrection,
  isFinished,
} from './compareGames.js';

const isUnstarted = (game) => game.moves.length === 0 && !isFinished(game);
const canReassign = (stored, feed) => isUnstarted(stored) || isContinuation(stored, feed);
const hasCommonPlayer = (stored, feed) => countCommonPlayers(stored, feed) > 0;
const isSameBoard = (stored, feed) => feed.boardNumber !== null && hasSameLabel(stored, feed);

/** A game that was played to its end gives way only to a version of itself. */
function canReplace(stored, feed) {
  if (!isFinished(stored) || stored.moves.length === 0) return true;
  if (!isFinished(feed) && !hasSamePlayers(stored, feed)) return false;
  if (hasSameLabel(stored, feed)) return isCorrection(stored, feed);
  return isContinuation(stored, feed) && stored.moves.length === feed.moves.length;
}

/** From the strongest evidence to the weakest. */
const MATCH_RULES = [
  // Two games of a match can share their players and their label.
  (stored, feed) => hasSamePlayers(stored, feed) && isContinuation(stored, feed),
  (stored, feed) => hasSamePlayers(stored, feed) && hasSameLabel(stored, feed),
  (stored, feed) => hasSamePlayers(stored, feed) && !isFinished(stored),
  (stored, feed) => isSameBoard(stored, feed) && canReassign(stored, feed),
  (stored, feed) => hasCommonPlayer(stored, feed) && canReassign(stored, feed),
  (stored, feed) =>
    hasCommonPlayer(stored, feed) && hasSameLabel(stored, feed) && isCorrection(stored, feed),
  // The winner of a forfeit is paired again.
  (stored, feed) =>
    isSameBoard(stored, feed) &&
    stored.moves.length === 0 &&
    countCommonPlayers(stored, feed) === 1,
];

/** Returns a Map from feed game to stored game. A feed game that is not in it is new. */
export function matchGames(feedGames, storedGames) {
  const matches = new Map();
  const unmatchedGames = [...storedGames];
  for (const isMatch of MATCH_RULES) {
    for (const feedGame of feedGames.filter((game) => !matches.has(game))) {
      const index = unmatchedGames.findIndex(
        (storedGame) => isMatch(storedGame, feedGame) && canReplace(storedGame, feedGame),
      );
      if (index !== -1) matches.set(feedGame, unmatchedGames.splice(index, 1)[0]);
    }
  }
  return matches;
}
