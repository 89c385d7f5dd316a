// Operations on the typed-array board that both kinds of table need.
import { Board } from '@rookscout/core/board/Board.js';
import { getOrigin, getTarget } from '@rookscout/core/board/moves.js';
import { EMPTY } from '@rookscout/core/board/pieces.js';
import { NO_SQUARE } from '@rookscout/core/board/squares.js';
import { isPawn } from './material.js';

// Allocating a board costs more than a probe, so boards are reused.
const spareBoards = [];

/** Returns `evaluate(child)` for the position after `move`. `child` is valid only in that call. */
export function evaluateAfterMove(board, move, evaluate) {
  const child = (spareBoards.pop() ?? new Board()).copyFrom(board);
  child.play(move);
  const result = evaluate(child);
  spareBoards.push(child);
  return result;
}

/** Returns the piece codes and their squares as parallel arrays. */
export function readPlacement(board) {
  const pieces = [];
  const squares = [];
  for (const square of board.squareBySlot) {
    if (square === NO_SQUARE) continue;
    pieces.push(board.squares[square]);
    squares.push(square);
  }
  return { pieces, squares };
}

const isPawnMove = (board, move) => isPawn(board.squares[getOrigin(move)]);

export function isCapture(board, move) {
  const target = getTarget(move);
  const isEnPassant = target === board.enPassantSquare && isPawnMove(board, move);
  return isEnPassant || board.squares[target] !== EMPTY;
}

/** Tests whether `move` resets the fifty-move counter. */
export const isZeroingMove = (board, move) => isPawnMove(board, move) || isCapture(board, move);
