// A side's accuracy in a game, from 0 to 100, by Lichess's published formula.
import { clampNumber, computeMean, computeSum } from '../../numbers.js';
import { computeWinPercent } from '../score.js';

const CURVE = { scale: 103.1668, decay: 0.043544, offset: 2.1669 };
const MAX_WIN_PERCENT = computeWinPercent({ scoreCp: 1000, mate: null });
const WINDOW_SIZE_RANGE = [2, 8];
const WEIGHT_RANGE = [0.5, 12];

function computeStandardDeviation(values) {
  const mean = computeMean(values);
  return Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
}

function computeMoveAccuracy(drop) {
  return clampNumber(CURVE.scale * Math.exp(-CURVE.decay * drop) - CURVE.offset, 0, 100);
}

/**
 * `scores[ply]` is the score after that many plies, and `plies` are those that `color` played.
 * Returns null if there are none.
 */
export function computeAccuracy({ scores, plies, color }) {
  if (plies.length === 0) return null;
  const winPercents = scores.map((score) =>
    clampNumber(computeWinPercent(score), 100 - MAX_WIN_PERCENT, MAX_WIN_PERCENT),
  );
  const sign = color === 'white' ? 1 : -1;
  const accuracies = plies.map((ply) =>
    computeMoveAccuracy(sign * (winPercents[ply - 1] - winPercents[ply])),
  );

  // Moves in a volatile phase of the game weigh more.
  const windowSize = clampNumber(Math.floor((scores.length - 1) / 10), ...WINDOW_SIZE_RANGE);
  const weights = plies.map((ply) => {
    const windowStart = Math.max(0, ply + 1 - windowSize);
    const window = winPercents.slice(windowStart, windowStart + windowSize);
    return clampNumber(computeStandardDeviation(window), ...WEIGHT_RANGE);
  });
  const weightedMean =
    computeSum(accuracies.map((accuracy, index) => accuracy * weights[index])) /
    computeSum(weights);
  // The floor keeps one move of accuracy 0 from making the harmonic mean 0.
  const harmonicMean = 1 / computeMean(accuracies.map((accuracy) => 1 / Math.max(accuracy, 1)));
  return (weightedMean + harmonicMean) / 2;
}
