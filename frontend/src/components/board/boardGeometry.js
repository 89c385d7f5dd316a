// Converts between squares and their cells on screen, counted from the top left.
import { FILE_LETTERS } from '@rookscout/core/chess/fen.js';

export const SQUARES_PER_SIDE = 8;

const LAST_INDEX = SQUARES_PER_SIDE - 1;

/** Rounds `size` down so that squares are whole pixels. */
export function snapBoardSize(size) {
  return Math.floor(size / SQUARES_PER_SIDE) * SQUARES_PER_SIDE;
}

export function getSquareCell(square, orientation) {
  'worklet';
  const fileIndex = FILE_LETTERS.indexOf(square[0]);
  const rankIndex = Number(square[1]) - 1;
  return orientation === 'white'
    ? { column: fileIndex, row: LAST_INDEX - rankIndex }
    : { column: LAST_INDEX - fileIndex, row: rankIndex };
}

/** Returns null for a cell outside the board. */
export function getCellSquare({ column, row }, orientation) {
  'worklet';
  if (Math.min(column, row) < 0 || Math.max(column, row) > LAST_INDEX) return null;
  return orientation === 'white'
    ? FILE_LETTERS[column] + (SQUARES_PER_SIDE - row)
    : FILE_LETTERS[LAST_INDEX - column] + (row + 1);
}

export function getPointCell({ x, y }, squareSize) {
  'worklet';
  return { column: Math.floor(x / squareSize), row: Math.floor(y / squareSize) };
}

/** In reading order from White's side. */
export const SQUARES = Array.from({ length: SQUARES_PER_SIDE ** 2 }, (_, index) => {
  const cell = { column: index % SQUARES_PER_SIDE, row: Math.floor(index / SQUARES_PER_SIDE) };
  return getCellSquare(cell, 'white');
});

/** Returns the origin and target of `uci`; a null move or no move has neither. */
export function listMoveSquares(uci) {
  return uci?.match(/[a-h][1-8]/g) ?? [];
}
