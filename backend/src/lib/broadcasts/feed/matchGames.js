// Decides which stored game each changed game of a push continues. Feeds carry no game ids, their
// order is not stable, and arbiters correct names, colours, labels and moves. Three principles:
// 1. A board is never given to a game that would erase its play (preservesPlay).
// 2. Moves identify a game better than names, and names better than a label (MATCH_RULES).
// 3. Without a match, the game gets a new board, and leftoverBoards.js reports any doubt.
import { groupByKey } from '@rookscout/core/groupByKey.js';
import {
  countCommonPlayers,
  hasRealPlay,
  hasSameLabel,
  hasSamePlayers,
  isContinuation,
  isFinished,
  isSameBoard,
  isSameLine,
  isSameLongGame,
  isShortDraw,
  keepsMostMoves,
  preservesPlay,
} from './compareGames.js';

const hasMoves = (game) => game.moves.length > 0;
const hasCommonPlayer = (stored, feed) => countCommonPlayers(stored, feed) > 0;

function isUncorrected(stored, feed) {
  const isSamePairing = hasSamePlayers(stored, feed) && hasSameLabel(stored, feed);
  return isSamePairing && hasMoves(stored) && hasMoves(feed) && isSameLine(stored, feed);
}

/** Short lines recur, so they need the board number or the rest of the file as well. */
function isIdentifiedByShortLine(stored, feed, { isSameFile }) {
  const isPlausible = isSameBoard(stored, feed) || (isSameFile && hasRealPlay(stored));
  return isPlausible && isContinuation(stored, feed);
}

function isIdentifiedByPairing(stored, feed) {
  return countCommonPlayers(stored, feed) === 2 && hasSameLabel(stored, feed);
}

/** In a match, the same players meet again under another label, and may repeat a short draw. */
function isRelabelled(stored, feed, { isSameFile, isWholeRound }) {
  if (!hasSamePlayers(stored, feed)) return false;
  if (isSameFile) return true;
  if (hasMoves(stored) && !keepsMostMoves(stored, feed)) return false;
  if (!isFinished(stored)) return true;
  const isSameOutcome = stored.result === feed.result && stored.headers.Date === feed.headers.Date;
  return isWholeRound && isSameOutcome && !isShortDraw(stored);
}

/** Either a player or the board number remains, and the moves do not contradict it. */
function hasPairingChanged(stored, feed, { isSameFile }) {
  const [hasPlayer, hasBoard] = [hasCommonPlayer(stored, feed), isSameBoard(stored, feed)];
  if (hasBoard && (hasPlayer || isSameFile) && !hasRealPlay(stored)) return true;
  if (hasPlayer && hasSameLabel(stored, feed) && keepsMostMoves(stored, feed)) return true;
  const isInPlay = (hasPlayer || hasBoard) && !isFinished(stored);
  return isInPlay && (!hasMoves(stored) || isContinuation(stored, feed));
}

const getPlayersKey = ({ whiteId, blackId }) => [whiteId, blackId].sort().join();
const getFirstMove = (game) => game.moves[0]?.uci;

/** From the strongest evidence to the weakest. A rule only compares games with equal `getKey`. */
const MATCH_RULES = [
  { isMatch: isUncorrected, getKey: getPlayersKey },
  { isMatch: isSameLongGame, getKey: getFirstMove },
  { isMatch: isIdentifiedByShortLine, getKey: getFirstMove },
  { isMatch: isIdentifiedByPairing, getKey: getPlayersKey },
  { isMatch: isRelabelled, getKey: getPlayersKey },
  // Again, since the matches so far may have shown that this is the same file.
  { isMatch: isRelabelled, getKey: getPlayersKey },
  { isMatch: hasPairingChanged, getKey: () => null },
];

/** Prefers the same colours, and then the nearest length. */
function findClosestGame(candidates, feed) {
  const countPlyDistance = (stored) => Math.abs(stored.moves.length - feed.moves.length);
  return candidates.sort(
    (left, right) =>
      hasSamePlayers(right, feed) - hasSamePlayers(left, feed) ||
      countPlyDistance(left) - countPlyDistance(right),
  )[0];
}

/**
 * Returns a Map from feed game to stored game. A feed game that is not in it is new. Of
 * `storedGames`, those without `moves` are in the push unchanged.
 */
export function matchGames(feedGames, storedGames) {
  const matches = new Map();
  const unmatchedGames = new Set(storedGames.filter((game) => game.moves));
  const isWholeRound = feedGames.length >= unmatchedGames.size;
  for (const { isMatch, getKey } of MATCH_RULES) {
    // The same file, corrected, holds most of the round's boards, or some and no fewer games.
    const heldCount = storedGames.length - unmatchedGames.size;
    const isSameFile = heldCount >= (isWholeRound ? 1 : unmatchedGames.size);
    const gamesByKey = groupByKey(unmatchedGames, getKey);
    for (const feed of feedGames.filter((game) => !matches.has(game))) {
      const candidates = (gamesByKey.get(getKey(feed)) ?? []).filter(
        (stored) =>
          unmatchedGames.has(stored) &&
          isMatch(stored, feed, { isSameFile, isWholeRound }) &&
          preservesPlay(stored, feed),
      );
      if (candidates.length === 0) continue;
      matches.set(feed, findClosestGame(candidates, feed));
      unmatchedGames.delete(matches.get(feed));
    }
  }
  return matches;
}
