// Attack detection and king safety on the typed-array board.
import * as moveModule from './moves.js';
import * as pieceModule from './pieces.js';
import * as squareModule from './squares.js';

// V8 inlines local constants into hot code, but reloads an imported name at each use.
const { getOrigin, getTarget, NO_MOVE } = moveModule;
const { EMPTY, getPieceColor, getPieceType, KING, makePiece, PAWN, QUEEN } = pieceModule;
const { canReach, PAWN_ATTACKS, PAWN_STEPS } = squareModule;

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

/** A cheap test that rules out a check after most moves: neither end of the move sees the king. */
function mayBeInCheck({ squares, lastMove }, kingSquare) {
  if (lastMove === NO_MOVE) return true;
  const type = getPieceType(squares[getTarget(lastMove)]);
  return (
    canReach(squares, type === PAWN ? KING : type, kingSquare, getTarget(lastMove)) ||
    canReach(squares, QUEEN, kingSquare, getOrigin(lastMove))
  );
}

/** Tests whether a pseudo-legal move, other than castling, leaves the mover's king unattacked. */
export function isKingSafeAfter(board, origin, target) {
  const { squares, turn } = board;
  const piece = squares[origin];
  const isEnPassant = target === board.enPassantSquare && getPieceType(piece) === PAWN;
  const isKing = getPieceType(piece) === KING;
  const kingSquare = isKing ? target : board.getKingSquare(turn);
  const mayExposeKing = isKing || isEnPassant || canReach(squares, QUEEN, kingSquare, origin);
  if (!mayExposeKing && !mayBeInCheck(board, kingSquare)) return true;

  const capturedSquare = isEnPassant ? target - PAWN_STEPS[turn] : target;
  const captured = squares[capturedSquare];
  squares[origin] = EMPTY;
  squares[capturedSquare] = EMPTY;
  squares[target] = piece;
  const isSafe = !isSquareAttacked(board, kingSquare, turn ^ 1);
  squares[target] = EMPTY;
  squares[capturedSquare] = captured;
  squares[origin] = piece;
  return isSafe;
}
