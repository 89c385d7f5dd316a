// Legal move generation on the typed-array board, with Chess960 castling.
import { isInCheck, isKingSafeAfter, isSquareAttacked } from './attacks.js';
import { getCastlingIndex, SLOTS_PER_SIDE } from './Board.js';
import {
  getCastledKingSquare,
  getCastledRookSquare,
  makeCastlingMove,
  makeMove,
  NO_MOVE,
} from './moves.js';
import {
  EMPTY,
  getPieceColor,
  getPieceType,
  KING,
  makePiece,
  PAWN,
  PROMOTION_TYPES,
  ROOK,
} from './pieces.js';
import {
  BACK_RANKS,
  getRank,
  NO_SQUARE,
  PAWN_ATTACKS,
  PAWN_START_RANKS,
  PAWN_STEPS,
  PIECE_RAYS,
} from './squares.js';

function isEverySquare(first, last, predicate) {
  for (let square = Math.min(first, last); square <= Math.max(first, last); square++) {
    if (!predicate(square)) return false;
  }
  return true;
}

/** Returns the castling move of the side to move, or NO_MOVE if it is illegal. */
export function findCastlingMove(board, isKingside) {
  const { squares, turn } = board;
  const index = getCastlingIndex(turn, isKingside);
  if ((board.castlingRights & (1 << index)) === 0 || isInCheck(board, turn)) return NO_MOVE;

  const kingSquare = board.getKingSquare(turn);
  const rookSquare = board.castlingRooks[index];
  const move = makeCastlingMove(kingSquare, rookSquare);
  const isEmpty = (square) => squares[square] === EMPTY;
  const isPassable = (square) => isEmpty(square) && !isSquareAttacked(board, square, turn ^ 1);

  // Both pieces are lifted: in Chess960 either may stand on the other's path.
  squares[kingSquare] = EMPTY;
  squares[rookSquare] = EMPTY;
  const isLegal =
    isEverySquare(rookSquare, getCastledRookSquare(move), isEmpty) &&
    isEverySquare(kingSquare, getCastledKingSquare(move), isPassable);
  squares[kingSquare] = makePiece(turn, KING);
  squares[rookSquare] = makePiece(turn, ROOK);
  return isLegal ? move : NO_MOVE;
}

export function hasOpponentPiece(board, square) {
  const piece = board.squares[square];
  return piece !== EMPTY && getPieceColor(piece) !== board.turn;
}

function addPawnMove(board, origin, target, moves) {
  if (!isKingSafeAfter(board, origin, target)) return;
  if (getRank(target) === BACK_RANKS[board.turn ^ 1]) {
    for (const type of PROMOTION_TYPES) moves.push(makeMove(origin, target, type));
  } else {
    moves.push(makeMove(origin, target));
  }
}

export function addPawnMoves(board, origin, moves) {
  const { squares, turn } = board;
  const step = PAWN_STEPS[turn];
  if (squares[origin + step] === EMPTY) {
    addPawnMove(board, origin, origin + step, moves);
    if (getRank(origin) === PAWN_START_RANKS[turn] && squares[origin + 2 * step] === EMPTY) {
      addPawnMove(board, origin, origin + 2 * step, moves);
    }
  }
  for (const target of PAWN_ATTACKS[turn][origin]) {
    if (hasOpponentPiece(board, target) || target === board.enPassantSquare) {
      addPawnMove(board, origin, target, moves);
    }
  }
}

function addRayMoves(board, origin, ray, moves) {
  for (const target of ray) {
    const isEmpty = board.squares[target] === EMPTY;
    if ((isEmpty || hasOpponentPiece(board, target)) && isKingSafeAfter(board, origin, target)) {
      moves.push(makeMove(origin, target));
    }
    if (!isEmpty) return;
  }
}

export function generateLegalMoves(board) {
  const moves = [];
  const firstSlot = board.turn * SLOTS_PER_SIDE;
  for (let slot = firstSlot; slot < firstSlot + SLOTS_PER_SIDE; slot++) {
    const origin = board.squareBySlot[slot];
    if (origin === NO_SQUARE) continue;
    const type = getPieceType(board.squares[origin]);
    if (type === PAWN) addPawnMoves(board, origin, moves);
    else for (const ray of PIECE_RAYS[type][origin]) addRayMoves(board, origin, ray, moves);
  }
  for (const isKingside of [true, false]) {
    const move = findCastlingMove(board, isKingside);
    if (move !== NO_MOVE) moves.push(move);
  }
  return moves;
}
