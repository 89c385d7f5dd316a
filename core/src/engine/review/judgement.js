// Labels a move by what it gave away, on Lichess's scale.
import { computeWinPercent, getLeadingColor, orientScore } from '../score.js';

export const SEVERITIES = ['inaccuracy', 'mistake', 'blunder'];
export const MIN_DROPS = { inaccuracy: 5, mistake: 10, blunder: 15 };
export const SEVERITY_NAGS = { inaccuracy: 6, mistake: 2, blunder: 4 };

const DECIDED_CP = 999;
const NEARLY_DECIDED_CP = 700;

/** Returns the points of winning chances that `color` lost from `before` to `after`. */
export function computeDrop({ before, after, color }) {
  const whiteDrop = computeWinPercent(before) - computeWinPercent(after);
  return color === 'white' ? whiteDrop : -whiteDrop;
}

// `advantageCp` is the winning side's score in the position that has no forced mate.
function judgeMateChange(advantageCp) {
  if (advantageCp > DECIDED_CP) return 'inaccuracy';
  return advantageCp > NEARLY_DECIDED_CP ? 'mistake' : 'blunder';
}

function getMatingColor(score) {
  return score.mate === null ? null : getLeadingColor(score);
}

/** Returns the severity of `color`'s move `uci`, or null. `before.pv` is the engine's line. */
export function judgeMove({ before, after, color, uci }) {
  if (before.pv[0] === uci) return null;
  const matingBefore = getMatingColor(before);
  const matingAfter = getMatingColor(after);
  if (matingAfter === color || (matingBefore && matingBefore !== color)) return null;
  if (matingBefore && matingAfter) return 'blunder';
  if (matingBefore) return judgeMateChange(orientScore(after, color).scoreCp);
  if (matingAfter) return judgeMateChange(orientScore(before, matingAfter).scoreCp);

  const drop = computeDrop({ before, after, color });
  return SEVERITIES.findLast((severity) => drop >= MIN_DROPS[severity]) ?? null;
}
