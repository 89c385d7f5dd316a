// A score is `{ scoreCp, mate }` from White's side, with one of the two null. Checkmate on the
// board is the exception: `mate` is 0, which has no sign, so `scoreCp` names the winner.
const CHECKMATE_CP = 10_000;
// The slope of Lichess's win-probability curve, which players already know.
const WIN_CURVE_SLOPE = 0.00368208;

export const DRAW_SCORE = { scoreCp: 0, mate: null };

export function createCheckmateScore(winner) {
  return { scoreCp: winner === 'white' ? CHECKMATE_CP : -CHECKMATE_CP, mate: 0 };
}

/** Returns the colour that `score` favours, or null if it is exactly level. */
export function getLeadingColor({ scoreCp, mate }) {
  const advantage = mate || scoreCp;
  if (advantage === 0) return null;
  return advantage > 0 ? 'white' : 'black';
}

/** Converts between White's side and the side of `color`, in either direction. */
export function orientScore({ scoreCp, mate }, color) {
  if (color === 'white') return { scoreCp, mate };
  return { scoreCp: scoreCp && -scoreCp, mate: mate && -mate };
}

/** Returns the winning chances, from 0 to 100, of the side that `score` is given for. */
export function computeWinPercent(score) {
  if (score.mate !== null) return getLeadingColor(score) === 'white' ? 100 : 0;
  return 100 / (1 + Math.exp(-WIN_CURVE_SLOPE * score.scoreCp));
}

/** Formats as '+0.34', '0.00', '-9.00', '#3', '#-2', or the result after checkmate. */
export function formatScore(score) {
  if (score.mate === 0) return getLeadingColor(score) === 'white' ? '1-0' : '0-1';
  if (score.mate !== null) return `#${score.mate}`;
  return `${score.scoreCp > 0 ? '+' : ''}${(score.scoreCp / 100).toFixed(2)}`;
}
