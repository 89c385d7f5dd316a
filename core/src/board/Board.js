// A mutable typed-array board for bulk work: the master database and tablebase generation.
// Moves that a user plays or imports go through core/src/chess instead.
import { isKingSafeAfter } from './attacks.js';
import * as moveModule from './moves.js';
import * as pieceModule from './pieces.js';
import * as squareModule from './squares.js';

// V8 inlines local constants into hot code, but reloads an imported name at each use.
const {
  getCastledKingSquare,
  getCastledRookSquare,
  getOrigin,
  getPromotion,
  getTarget,
  isCastling,
  NO_MOVE,
} = moveModule;
const {
  EMPTY,
  getPieceColor,
  getPieceType,
  KING,
  KNIGHT,
  makePiece,
  PAWN,
  PIECE_CODE_COUNT,
  ROOK,
  WHITE,
} = pieceModule;
const { NO_SQUARE, PAWN_ATTACKS, PAWN_STEPS, SQUARE_COUNT } = squareModule;

/** Each piece keeps one slot for the whole game. A side's first slot is its king's. */
export const SLOTS_PER_SIDE = 16;
export const CASTLING_INDEX_COUNT = 4;

/** Indexes `castlingRooks` and the bits of `castlingRights`, in FEN order: K, Q, k, q. */
export const getCastlingIndex = (color, isKingside) => color * 2 + (isKingside ? 0 : 1);

export class Board {
  constructor() {
    this.squares = new Uint8Array(SQUARE_COUNT);
    this.slotBySquare = new Uint8Array(SQUARE_COUNT);
    this.squareBySlot = new Int8Array(2 * SLOTS_PER_SIDE);
    /** For each piece code, a bit per slot of its side that holds such a piece. */
    this.slotsByPiece = new Uint16Array(PIECE_CODE_COUNT);
    this.castlingRooks = new Int8Array(CASTLING_INDEX_COUNT);
    /** The castling rights that end when a move leaves or enters each square. */
    this.rightsBySquare = new Uint8Array(SQUARE_COUNT);
    this.clear();
  }

  clear() {
    this.squares.fill(EMPTY);
    this.squareBySlot.fill(NO_SQUARE);
    this.slotsByPiece.fill(0);
    this.rightsBySquare.fill(0);
    this.turn = WHITE;
    this.castlingRights = 0;
    /** Set only when an en passant capture is legal. */
    this.enPassantSquare = NO_SQUARE;
    this.pieceCount = 0;
    /** The last move if it changed only its own two squares, else NO_MOVE. */
    this.lastMove = NO_MOVE;
  }

  copyFrom(other) {
    this.squares.set(other.squares);
    this.slotBySquare.set(other.slotBySquare);
    this.squareBySlot.set(other.squareBySlot);
    this.slotsByPiece.set(other.slotsByPiece);
    this.castlingRooks.set(other.castlingRooks);
    this.rightsBySquare.set(other.rightsBySquare);
    this.turn = other.turn;
    this.castlingRights = other.castlingRights;
    this.enPassantSquare = other.enPassantSquare;
    this.pieceCount = other.pieceCount;
    this.lastMove = other.lastMove;
    return this;
  }

  /** Returns false, and adds nothing, if the side has no free slot for the piece. */
  addPiece(piece, square) {
    const kingSlot = getPieceColor(piece) * SLOTS_PER_SIDE;
    const isKing = getPieceType(piece) === KING;
    const slot = this.squareBySlot.indexOf(NO_SQUARE, isKing ? kingSlot : kingSlot + 1);
    const lastSlot = isKing ? kingSlot : kingSlot + SLOTS_PER_SIDE - 1;
    if (slot < 0 || slot > lastSlot) return false;
    this.setPiece(piece, square, slot);
    this.toggleSlot(piece, square);
    this.pieceCount++;
    return true;
  }

  addCastlingRight(color, rookSquare) {
    const kingSquare = this.getKingSquare(color);
    const index = getCastlingIndex(color, rookSquare > kingSquare);
    this.castlingRooks[index] = rookSquare;
    this.castlingRights |= 1 << index;
    this.rightsBySquare[rookSquare] |= 1 << index;
    this.rightsBySquare[kingSquare] |= 1 << index;
  }

  /** Records that a pawn has just passed `square`, if the side to move can capture it there. */
  offerEnPassant(square) {
    const pawn = makePiece(this.turn, PAWN);
    const origins = PAWN_ATTACKS[this.turn ^ 1][square];
    this.enPassantSquare = square;
    for (let index = 0; index < origins.length; index++) {
      const origin = origins[index];
      if (this.squares[origin] === pawn && isKingSafeAfter(this, origin, square)) return;
    }
    this.enPassantSquare = NO_SQUARE;
  }

  getKingSquare(color) {
    return this.squareBySlot[color * SLOTS_PER_SIDE];
  }

  getNonPawnSlots(color) {
    let slots = 0;
    for (let type = KNIGHT; type <= KING; type++) {
      slots |= this.slotsByPiece[makePiece(color, type)];
    }
    return slots;
  }

  /** Returns the square of the lowest bit of `slots`, a mask as in `slotsByPiece`. */
  getFirstSlotSquare(color, slots) {
    return this.squareBySlot[color * SLOTS_PER_SIDE + 31 - Math.clz32(slots & -slots)];
  }

  /** Plays a legal move. There is no undo: copy the board first. */
  play(move) {
    const { squares, turn, enPassantSquare } = this;
    const origin = getOrigin(move);
    const target = getTarget(move);
    const piece = squares[origin];
    this.castlingRights &= ~(this.rightsBySquare[origin] | this.rightsBySquare[target]);
    this.enPassantSquare = NO_SQUARE;
    this.turn = turn ^ 1;
    this.lastMove = isCastling(move) || target === enPassantSquare ? NO_MOVE : move;
    if (isCastling(move)) {
      this.castle(move, turn);
      return;
    }

    if (squares[target] !== EMPTY) this.removePiece(target);
    squares[origin] = EMPTY;
    this.setPiece(piece, target, this.slotBySquare[origin]);
    if (getPieceType(piece) !== PAWN) return;

    const step = PAWN_STEPS[turn];
    if (target === enPassantSquare) this.removePiece(target - step);
    else if (target - origin === 2 * step) this.offerEnPassant(origin + step);
    else if (getPromotion(move) !== EMPTY) {
      this.promote(target, makePiece(turn, getPromotion(move)));
    }
  }

  promote(square, piece) {
    this.toggleSlot(this.squares[square], square);
    this.toggleSlot(piece, square);
    this.squares[square] = piece;
  }

  castle(move, color) {
    const kingSlot = this.slotBySquare[getOrigin(move)];
    const rookSlot = this.slotBySquare[getTarget(move)];
    this.squares[getOrigin(move)] = EMPTY;
    this.squares[getTarget(move)] = EMPTY;
    this.setPiece(makePiece(color, KING), getCastledKingSquare(move), kingSlot);
    this.setPiece(makePiece(color, ROOK), getCastledRookSquare(move), rookSlot);
  }

  setPiece(piece, square, slot) {
    this.squares[square] = piece;
    this.slotBySquare[square] = slot;
    this.squareBySlot[slot] = square;
  }

  toggleSlot(piece, square) {
    this.slotsByPiece[piece] ^= 1 << (this.slotBySquare[square] & (SLOTS_PER_SIDE - 1));
  }

  removePiece(square) {
    this.toggleSlot(this.squares[square], square);
    this.squares[square] = EMPTY;
    this.squareBySlot[this.slotBySquare[square]] = NO_SQUARE;
    this.pieceCount--;
  }
}
