// Attack detection and king safety on the typed-array board.
import { getOrigin, getTarget, NO_MOVE } from './moves.js';
import { EMPTY, getPieceColor, getPieceType, KING, makePiece, PAWN } from './pieces.js';
import { canReach, findFirstPieceOnLine, NO_SQUARE, PAWN_ATTACKS, PAWN_STEPS } from './squares.js';

export function isSquareAttacked(board, square, byColor) {
  const { squares } = board;
  for (let slots = board.getNonPawnSlots(byColor); slots !== 0; slots &= slots - 1) {
    const origin = board.getFirstSlotSquare(byColor, slots);
    const piece = squares[origin];
    // During a trial capture, the square of the captured piece holds the capturing one.
    if (
      canReach(squares, getPieceType(piece), origin, square) &&
      getPieceColor(piece) === byColor
    ) {
      return true;
    }
  }
  const pawnSquares = PAWN_ATTACKS[byColor ^ 1][square];
  for (let index = 0; index < pawnSquares.length; index++) {
    if (squares[pawnSquares[index]] === makePiece(byColor, PAWN)) return true;
  }
  return false;
}

export function isInCheck(board, color) {
  return isSquareAttacked(board, board.getKingSquare(color), color ^ 1);
}

/** Tests for an attack on the mover's king along the one line that passes `square`. */
function isAttackedThrough({ squares, turn }, kingSquare, square) {
  const origin = findFirstPieceOnLine(squares, kingSquare, square);
  if (origin === NO_SQUARE) return false;
  const piece = squares[origin];
  return (
    getPieceColor(piece) !== turn && canReach(squares, getPieceType(piece), origin, kingSquare)
  );
}

/** A cheap test that rules out a check after most moves, from the two squares that changed. */
function mayBeInCheck(board, kingSquare) {
  const { squares, lastMove } = board;
  if (lastMove === NO_MOVE) return true;
  const type = getPieceType(squares[getTarget(lastMove)]);
  return (
    canReach(squares, type === PAWN ? KING : type, kingSquare, getTarget(lastMove)) ||
    isAttackedThrough(board, kingSquare, getOrigin(lastMove))
  );
}

/** Tests whether a pseudo-legal move, other than castling, leaves the mover's king unattacked. */
export function isKingSafeAfter(board, origin, target) {
  const { squares, turn } = board;
  const piece = squares[origin];
  const isEnPassant = target === board.enPassantSquare && getPieceType(piece) === PAWN;
  const isKing = getPieceType(piece) === KING;
  const kingSquare = isKing ? target : board.getKingSquare(turn);
  // Otherwise only a pin can make the move illegal.
  const needsFullTest = isKing || isEnPassant || mayBeInCheck(board, kingSquare);

  const capturedSquare = isEnPassant ? target - PAWN_STEPS[turn] : target;
  const captured = squares[capturedSquare];
  squares[origin] = EMPTY;
  squares[capturedSquare] = EMPTY;
  squares[target] = piece;
  const isAttacked = needsFullTest
    ? isSquareAttacked(board, kingSquare, turn ^ 1)
    : isAttackedThrough(board, kingSquare, origin);
  squares[target] = EMPTY;
  squares[capturedSquare] = captured;
  squares[origin] = piece;
  return !isAttacked;
}
