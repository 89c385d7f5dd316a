// Compares a stored game with a game of the feed.
import { parseResult } from '@rookscout/core/chess/result.js';
import { playUciLine } from '@rookscout/core/chess/rules.js';

const CENTRED_KING_PATTERN = /^K[de][45]/;
const KING_COUNT = 2;
const MIN_SHARE_KEPT_BY_CORRECTION = 2 / 3;

export const isFinished = (game) => parseResult(game.result).points !== null;

export function hasSamePlayers(stored, feed) {
  return stored.whiteId === feed.whiteId && stored.blackId === feed.blackId;
}

export function countCommonPlayers(stored, feed) {
  const isInFeed = (id) => id === feed.whiteId || id === feed.blackId;
  return [stored.whiteId, stored.blackId].filter(isInFeed).length;
}

export function hasSameLabel(stored, feed) {
  return stored.headers.Round === feed.headers.Round && stored.headers.Board === feed.headers.Board;
}

function hasSameStart(stored, feed) {
  return stored.startFen === feed.startFen && stored.variant === feed.variant;
}

export function countCommonMoves(stored, feed) {
  if (!hasSameStart(stored, feed)) return 0;
  const index = stored.moves.findIndex((move, ply) => move.uci !== feed.moves[ply]?.uci);
  return index === -1 ? stored.moves.length : index;
}

export function isContinuation(stored, feed) {
  const { length } = stored.moves;
  return length > 0 && countCommonMoves(stored, feed) === length;
}

/** Arbiters signal the result by centring the kings, which the board may first record as moves. */
export function isResultSignalWithdrawn(stored, feed) {
  const commonCount = countCommonMoves(stored, feed);
  const ucis = stored.moves.slice(commonCount).map((move) => move.uci);
  if (commonCount < feed.moves.length || ucis.length > KING_COUNT) return false;
  const withdrawnMoves = playUciLine(feed.fen, ucis, feed.variant);
  return (
    withdrawnMoves.length > 0 && withdrawnMoves.every(({ san }) => CENTRED_KING_PATTERN.test(san))
  );
}

/** An illegal move in place of a published one is a glitch of the feed, not a withdrawal. */
export function isGlitch(stored, feed) {
  return (
    feed.hasIllegalMove &&
    feed.startFen === stored.startFen &&
    countCommonMoves(stored, feed) === feed.moves.length
  );
}

/** Compares ply by ply, so that a corrected move order in the opening keeps the later moves. */
export function isCorrection(stored, feed) {
  if (stored.moves.length === 0 || !hasSameStart(stored, feed)) return false;
  const keptMoves = stored.moves.filter((move, ply) => move.uci === feed.moves[ply]?.uci);
  return (
    keptMoves.length / stored.moves.length >= MIN_SHARE_KEPT_BY_CORRECTION ||
    isResultSignalWithdrawn(stored, feed) ||
    (isFinished(feed) && isGlitch(stored, feed))
  );
}
