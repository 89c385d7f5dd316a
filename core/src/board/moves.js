// A board move is a 16-bit integer: origin (6 bits), target (6), promotion type (3), castling (1).
// The target of a castling move is the rook's square, so that it is unambiguous in Chess960.
import { BLACK, EMPTY, makePiece, PIECE_LETTERS } from './pieces.js';
import { formatSquare, getRank, makeSquare } from './squares.js';

export const NO_MOVE = 0;

const CASTLING_FLAG = 1 << 15;

export const makeMove = (origin, target, promotion = EMPTY) =>
  origin | (target << 6) | (promotion << 12);
export const makeCastlingMove = (kingSquare, rookSquare) =>
  makeMove(kingSquare, rookSquare) | CASTLING_FLAG;

export const getOrigin = (move) => move & 63;
export const getTarget = (move) => (move >> 6) & 63;
export const getPromotion = (move) => (move >> 12) & 7;
export const isCastling = (move) => move >= CASTLING_FLAG;
export const isKingside = (move) => getTarget(move) > getOrigin(move);

export const getCastledKingSquare = (move) =>
  makeSquare(isKingside(move) ? 6 : 2, getRank(getOrigin(move)));
export const getCastledRookSquare = (move) =>
  makeSquare(isKingside(move) ? 5 : 3, getRank(getOrigin(move)));

/** Castling is written king-to-target in standard chess and king-to-rook in Chess960. */
export function formatUci(move, isChess960 = false) {
  const target = isCastling(move) && !isChess960 ? getCastledKingSquare(move) : getTarget(move);
  const promotionLetter = PIECE_LETTERS[makePiece(BLACK, getPromotion(move))].trim();
  return formatSquare(getOrigin(move)) + formatSquare(target) + promotionLetter;
}
