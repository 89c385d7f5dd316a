import { getTurn } from '@rookscout/core/chess/fen.js';
import { formatMoveNumber } from '@rookscout/core/chess/game.js';

/** Formats consecutive `{ san, fen }` moves with their numbers: "23...Qxb2 24.Rb1 Qa3". */
export function formatMoves(moves) {
  return moves
    .map((move, index) => {
      const isNumbered = index === 0 || getTurn(move.fen) === 'black';
      return isNumbered ? formatMoveNumber(move) + move.san : move.san;
    })
    .join(' ');
}
