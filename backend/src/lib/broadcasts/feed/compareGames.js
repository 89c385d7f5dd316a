// Compares a stored game with a game of the feed, by players, label and moves.
import { parseResult } from '@rookscout/core/chess/result.js';
import { playUciLine } from '@rookscout/core/chess/rules.js';

/** From this length on, identical moves mean one game. Shorter lines recur, above all in draws. */
export const LONG_GAME_PLY_COUNT = 40;
// Fewer plies may be a test of the board or a false start.
const REAL_PLAY_PLY_COUNT = 6;
const MAX_TAKEBACK_PLY_COUNT = 20;
const MIN_SHARE_KEPT_BY_CORRECTION = 2 / 3;
const BOARD_NUMBER_PATTERN = /^\d+\.(\d{1,4})\b/;
const CENTRED_KING_PATTERN = /^K[de][45]/;
const KING_COUNT = 2;

export const isFinished = (game) => parseResult(game.result).points !== null;
export const hasRealPlay = (game) => game.moves.length >= REAL_PLAY_PLY_COUNT;
const isLongGame = (game) => game.moves.length >= LONG_GAME_PLY_COUNT;
export const isShortDraw = (game) =>
  game.result === '1/2-1/2' && hasRealPlay(game) && !isLongGame(game);

export function readBoardNumber({ Round: label }) {
  const match = BOARD_NUMBER_PATTERN.exec(label);
  return match && Number(match[1]);
}

/** With the same colours. */
export function hasSamePlayers(stored, feed) {
  return stored.whiteId === feed.whiteId && stored.blackId === feed.blackId;
}

export function countCommonPlayers(stored, feed) {
  const isInFeed = (id) => Number(id === feed.whiteId || id === feed.blackId);
  return isInFeed(stored.whiteId) + isInFeed(stored.blackId);
}

/** A label is the Round tag, or the Date tag in its absence, with the Board tag. */
export function hasSameLabel({ headers: stored }, { headers: feed }) {
  return (stored.Round ?? stored.Date) === (feed.Round ?? feed.Date) && stored.Board === feed.Board;
}

export const isSameBoard = (stored, feed) =>
  feed.boardNumber !== null && hasSameLabel(stored, feed);

function hasSameStart(stored, feed) {
  return stored.startFen === feed.startFen && stored.variant === feed.variant;
}

export function countCommonMoves(stored, feed) {
  if (!hasSameStart(stored, feed)) return 0;
  const index = stored.moves.findIndex((move, ply) => move.uci !== feed.moves[ply]?.uci);
  return index === -1 ? stored.moves.length : index;
}

/** Whether the moves of either game, which may be none, are a prefix of the other's. */
export function isSameLine(stored, feed) {
  return countCommonMoves(stored, feed) === Math.min(stored.moves.length, feed.moves.length);
}

export function isSameLongGame(stored, feed) {
  return isLongGame(stored) && isLongGame(feed) && isSameLine(stored, feed);
}

export function isContinuation(stored, feed) {
  const { length } = stored.moves;
  return length > 0 && countCommonMoves(stored, feed) === length;
}

function isTruncation(stored, feed) {
  return hasSameStart(stored, feed) && countCommonMoves(stored, feed) === feed.moves.length;
}

/** Aligns the lines at both ends, so that a corrected or inserted move keeps the later ones. */
function countKeptMoves(stored, feed) {
  if (!hasSameStart(stored, feed)) return 0;
  const offset = feed.moves.length - stored.moves.length;
  return stored.moves.filter(
    ({ uci }, ply) => uci === feed.moves[ply]?.uci || uci === feed.moves[ply + offset]?.uci,
  ).length;
}

export function keepsMostMoves(stored, feed) {
  const { length } = stored.moves;
  return length > 0 && countKeptMoves(stored, feed) / length >= MIN_SHARE_KEPT_BY_CORRECTION;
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

/** A takeback during play, or the removal of moves that were made after the result. */
function isWithdrawal(stored, feed) {
  if (isFinished(stored)) {
    return stored.result === feed.result && hasRealPlay(feed) && isTruncation(stored, feed);
  }
  const lostCount = stored.moves.length - countKeptMoves(stored, feed);
  return isTruncation(stored, feed)
    ? lostCount <= MAX_TAKEBACK_PLY_COUNT
    : lostCount < REAL_PLAY_PLY_COUNT;
}

/** Whether the feed lost published moves to an illegal move or blank movetext. The moves stay. */
export function isGlitch(stored, feed) {
  if (feed.hasIllegalMove) return feed.startFen === stored.startFen && isTruncation(stored, feed);
  return (
    feed.moves.length === 0 &&
    hasRealPlay(stored) &&
    hasSameStart(stored, feed) &&
    hasSamePlayers(stored, feed) &&
    !isWithdrawal(stored, feed)
  );
}

/** Whether `feed` can take the board of `stored` without erasing a game with real play. */
export function preservesPlay(stored, feed) {
  if (!hasRealPlay(stored) || keepsMostMoves(stored, feed) || isWithdrawal(stored, feed)) {
    return true;
  }
  return isGlitch(stored, feed) && (!isFinished(stored) || stored.result === feed.result);
}
