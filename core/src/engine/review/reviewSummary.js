// What a review says about its game: the marked moves, and each side's counts and accuracy.
import { getMainLine } from '../../chess/game.js';
import { playUciLine } from '../../chess/rules.js';
import { computeAccuracy } from './accuracy.js';
import { judgeMove, SEVERITIES } from './judgement.js';
import { listEvaluatedMoves } from './reviewRecord.js';

/** Lists `{ ply, node, fenBefore, color, severity, before, after }` in the order of play. */
export function listMistakes(game, review) {
  const mainLine = getMainLine(game);
  return listEvaluatedMoves(review)
    .map((move) => ({ ...move, severity: judgeMove(move) }))
    .filter((move) => move.severity)
    .map((move) => ({
      ...move,
      node: mainLine[move.ply - 1],
      fenBefore: mainLine[move.ply - 2]?.fen ?? game.startFen,
    }));
}

/** Returns the engine's line in place of `mistake`, as `{ san, uci, fen }` moves. */
export function getBetterLine(mistake, variant) {
  return playUciLine(mistake.fenBefore, mistake.before.pv, variant);
}

/** Returns `{ accuracy, counts }` for `color`. The accuracy is null until every ply is evaluated. */
export function summarizeSide(review, color) {
  const moves = listEvaluatedMoves(review).filter((move) => move.color === color);
  const severities = moves.map(judgeMove);
  const counts = Object.fromEntries(
    SEVERITIES.map((severity) => [
      severity,
      severities.filter((other) => other === severity).length,
    ]),
  );
  const accuracy = review.evaluations.includes(null)
    ? null
    : computeAccuracy({ scores: review.evaluations, plies: moves.map((move) => move.ply), color });
  return { accuracy, counts };
}
