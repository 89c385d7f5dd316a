// Combines what the tables say about a position with its fifty-move counter.
import { BISHOP, getPieceColor, getPieceType, KNIGHT } from '@rookscout/core/board/pieces.js';
import { convertToDtm, DRAW, isLoss, NO_ENTRY } from './dtm/entries.js';
import { isKing, isPawn } from './material.js';

export const FIFTY_MOVE_PLIES = 100;
export const WDL = { win: 2, cursedWin: 1, draw: 0, blessedLoss: -1, loss: -2 };

const NO_SYZYGY_VALUES = { wdl: null, dtz: null, isDtzRounded: false };

function getEntrySign(entry) {
  if (entry === DRAW) return 0;
  return isLoss(entry) ? -1 : 1;
}

/** With one piece or two minor pieces against a bare king, any capture draws. */
function mustMateWithoutZeroing(pieces) {
  const others = pieces.filter((piece) => !isKing(piece));
  if (others.length === 1) return !isPawn(others[0]);
  const isMinor = (piece) => [KNIGHT, BISHOP].includes(getPieceType(piece));
  const isOneSided = getPieceColor(others[0]) === getPieceColor(others[1]);
  return others.length === 2 && isOneSided && others.every(isMinor);
}

/** Returns the least and the most plies that the winner may need to zero the counter or mate. */
function estimateZeroingPlies({ dtm, dtz, isDtzRounded }, pieces) {
  const matePlies = dtm === null ? Infinity : Math.abs(dtm);
  if (dtm !== null && mustMateWithoutZeroing(pieces)) return [matePlies, matePlies];
  if (dtz === null) return [1, matePlies];
  return [Math.abs(dtz), Math.min(matePlies, Math.abs(dtz) + Number(isDtzRounded))];
}

/** Returns true if the win beats the fifty-move rule, false if it cannot, and null if unknown. */
function beatsFiftyMoveRule(values, { pieces, halfmoveClock, isCheckmate }) {
  if (isCheckmate) return true;
  if (values.wdl !== null && Math.abs(values.wdl) !== WDL.win) return false;
  if (values.wdl !== null && halfmoveClock === 0) return true;
  const [minPlies, maxPlies] = estimateZeroingPlies(values, pieces);
  if (halfmoveClock + maxPlies <= FIFTY_MOVE_PLIES) return true;
  return halfmoveClock + minPlies > FIFTY_MOVE_PLIES ? false : null;
}

function getCategory(sign, values, position) {
  if (sign === 0) return 'draw';
  const isInTime = beatsFiftyMoveRule(values, position);
  if (isInTime === null) return sign > 0 ? 'maybe-win' : 'maybe-loss';
  if (isInTime) return sign > 0 ? 'win' : 'loss';
  return sign > 0 ? 'cursed-win' : 'blessed-loss';
}

/** Tests whether a Syzygy result has another winner than a distance-to-mate entry. */
export function isContradiction(entry, { wdl }) {
  return entry !== NO_ENTRY && wdl !== null && Math.sign(wdl) !== getEntrySign(entry);
}

/**
 * Returns the contract's outcome for `position`, which is `{ pieces, halfmoveClock, isCheckmate }`.
 * `entry` is its distance-to-mate entry or NO_ENTRY.
 */
export function describeOutcome(position, entry, syzygyValues = NO_SYZYGY_VALUES) {
  const dtm = entry === NO_ENTRY ? null : convertToDtm(entry);
  if (dtm === null && syzygyValues.wdl === null) {
    return { category: null, wdl: null, dtz: null, dtm, isDtmExact: false };
  }
  const sign = entry === NO_ENTRY ? Math.sign(syzygyValues.wdl) : getEntrySign(entry);
  const fitsCounter = (halfmoveClock) => halfmoveClock + Math.abs(dtm) <= FIFTY_MOVE_PLIES;
  const isDtmExact =
    position.isCheckmate || (sign !== 0 && dtm !== null && fitsCounter(position.halfmoveClock));
  // A mate that comes too late is still the distance to zeroing, where nothing else zeroes.
  const derivedDtz = !isDtmExact && mustMateWithoutZeroing(position.pieces) ? dtm : null;
  return {
    category: getCategory(sign, { ...syzygyValues, dtm }, position),
    wdl: syzygyValues.wdl ?? (fitsCounter(0) ? sign * WDL.win : null),
    dtz: sign === 0 ? 0 : (syzygyValues.dtz ?? derivedDtz),
    dtm: sign === 0 ? 0 : dtm,
    isDtmExact,
  };
}
