// Piece codes of the typed-array board: the colour in bit 3, the type in bits 0–2.

export const WHITE = 0;
export const BLACK = 1;

export const EMPTY = 0;
export const PAWN = 1;
export const KNIGHT = 2;
export const BISHOP = 3;
export const ROOK = 4;
export const QUEEN = 5;
export const KING = 6;

export const PIECE_CODE_COUNT = 16;
export const PIECE_TYPES = [PAWN, KNIGHT, BISHOP, ROOK, QUEEN, KING];
export const PROMOTION_TYPES = [QUEEN, ROOK, BISHOP, KNIGHT];

/** FEN letters, indexed by piece code. A type alone indexes its SAN letter. */
export const PIECE_LETTERS = ' PNBRQK  pnbrqk';

export const makePiece = (color, type) => (color << 3) | type;
export const getPieceType = (piece) => piece & 7;
export const getPieceColor = (piece) => piece >> 3;
