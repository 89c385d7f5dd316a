// A side's mistakes as exercises: find a move that the review would not mark.
import { getMainLine } from '../../chess/game.js';
import { toEnginePosition } from '../enginePosition.js';
import { judgeMove } from './judgement.js';
import { PASS_NODE_COUNTS } from './reviewPlan.js';
import { listMistakes } from './reviewSummary.js';

/** Lists `color`'s mistakes and blunders or, if there are none, their inaccuracies. */
export function listExercises(game, review, color) {
  const mistakes = listMistakes(game, review).filter((mistake) => mistake.color === color);
  const seriousMistakes = mistakes.filter(({ severity }) => severity !== 'inaccuracy');
  return seriousMistakes.length > 0 ? seriousMistakes : mistakes;
}

/**
 * Resolves to `{ verdict, after }`, where the verdict on `move` is 'best', 'good', 'played' or
 * 'wrong' and `after` is the engine's line after it. Resolves to null if the search is aborted.
 */
export async function judgeAttempt({ game, exercise, move, evaluatePosition }) {
  const { ply, before, color } = exercise;
  if (move.uci === before.pv[0]) {
    return { verdict: 'best', after: { ...before, pv: before.pv.slice(1) } };
  }
  if (move.uci === exercise.uci) return { verdict: 'played', after: exercise.after };

  const position = toEnginePosition(game, [...getMainLine(game).slice(0, ply - 1), move]);
  const after = await evaluatePosition({ position, nodes: PASS_NODE_COUNTS[3] });
  if (!after) return null;
  return { verdict: judgeMove({ before, after, color, uci: move.uci }) ? 'wrong' : 'good', after };
}
