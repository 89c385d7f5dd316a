// The reflections of the board, by which a table stores one position for up to eight.
import { getFile, getRank } from '@rookscout/core/board/squares.js';

/** XOR masks that mirror a square. */
const FILE_MIRROR = 0o07;
export const RANK_MIRROR = 0o70;

/** Pawns stand on a2 to h7. */
export const FIRST_PAWN_SQUARE = 8;
export const PAWN_SQUARE_COUNT = 48;

/** The a1–d1–d4 triangle: b1, c1, d1, c2, d2, d3, then the diagonal a1, b2, c3, d4. */
export const TRIANGLE_SQUARES = [1, 2, 3, 10, 11, 19, 0, 9, 18, 27];

/** Returns the mask that moves `square` to files a–d. */
export const getQueensideMirror = (square) => (getFile(square) > 3 ? FILE_MIRROR : 0);

/** Returns the mask that moves `square` into the a1–d4 quadrant. */
export const getQuadrantMirror = (square) =>
  getQueensideMirror(square) | (getRank(square) > 3 ? RANK_MIRROR : 0);

/** Positive above the a1–h8 diagonal, 0 on it and negative below it. */
export const getDiagonalOffset = (square) => getRank(square) - getFile(square);

/** Reflects up to four squares, packed as 6-bit digits, in the a1–h8 diagonal. */
export const transposeSquares = (packed) =>
  ((packed & 0o07070707) << 3) | ((packed >> 3) & 0o07070707);
