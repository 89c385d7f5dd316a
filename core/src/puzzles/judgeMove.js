import { getGameStatus } from '../chess/rules.js';

/** Returns 'correct', 'solved' or 'wrong' for the solver's `move` at `plyIndex`. Any mate solves. */
export function judgeMove({ solution }, plyIndex, move) {
  if (getGameStatus(move.fen) === 'checkmate') return 'solved';
  if (move.uci !== solution[plyIndex]) return 'wrong';
  return plyIndex === solution.length - 1 ? 'solved' : 'correct';
}
