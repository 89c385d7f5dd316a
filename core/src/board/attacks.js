// Attack detection and king safety on the typed-array board.
import {
  BISHOP,
  EMPTY,
  getPieceType,
  KING,
  KNIGHT,
  makePiece,
  PAWN,
  QUEEN,
  ROOK,
} from './pieces.js';
import {
  BISHOP_RAYS,
  KING_TARGETS,
  KNIGHT_TARGETS,
  PAWN_ATTACKS,
  PAWN_STEPS,
  ROOK_RAYS,
} from './squares.js';

function hasPieceOn(squares, candidates, piece) {
  for (let index = 0; index < candidates.length; index++) {
    if (squares[candidates[index]] === piece) return true;
  }
  return false;
}

function hasSliderOn(squares, rays, slider, queen) {
  for (let rayIndex = 0; rayIndex < rays.length; rayIndex++) {
    const ray = rays[rayIndex];
    for (let index = 0; index < ray.length; index++) {
      const piece = squares[ray[index]];
      if (piece === slider || piece === queen) return true;
      if (piece !== EMPTY) break;
    }
  }
  return false;
}

export function isSquareAttacked(squares, square, byColor) {
  const queen = makePiece(byColor, QUEEN);
  return (
    hasSliderOn(squares, ROOK_RAYS[square], makePiece(byColor, ROOK), queen) ||
    hasSliderOn(squares, BISHOP_RAYS[square], makePiece(byColor, BISHOP), queen) ||
    hasPieceOn(squares, KNIGHT_TARGETS[square], makePiece(byColor, KNIGHT)) ||
    hasPieceOn(squares, PAWN_ATTACKS[byColor ^ 1][square], makePiece(byColor, PAWN)) ||
    hasPieceOn(squares, KING_TARGETS[square], makePiece(byColor, KING))
  );
}

export function isInCheck(board, color) {
  return isSquareAttacked(board.squares, board.getKingSquare(color), color ^ 1);
}

/** Tests whether a pseudo-legal move, other than castling, leaves the mover's king unattacked. */
export function isKingSafeAfter(board, origin, target) {
  const { squares, turn } = board;
  const piece = squares[origin];
  const isEnPassant = target === board.enPassantSquare && getPieceType(piece) === PAWN;
  const capturedSquare = isEnPassant ? target - PAWN_STEPS[turn] : target;
  const captured = squares[capturedSquare];
  const kingSquare = getPieceType(piece) === KING ? target : board.getKingSquare(turn);

  squares[origin] = EMPTY;
  squares[capturedSquare] = EMPTY;
  squares[target] = piece;
  const isSafe = !isSquareAttacked(squares, kingSquare, turn ^ 1);
  squares[target] = EMPTY;
  squares[capturedSquare] = captured;
  squares[origin] = piece;
  return isSafe;
}
