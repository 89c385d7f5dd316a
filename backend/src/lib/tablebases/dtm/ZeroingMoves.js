// Rates a position's captures and pawn moves. They cannot be reversed, so they all lead to
// positions that are already solved.
import { isKingSafeAfter } from '@rookscout/core/board/attacks.js';
import { addPawnMoves } from '@rookscout/core/board/legalMoves.js';
import { getOrigin, getPromotion, getTarget, makeMove } from '@rookscout/core/board/moves.js';
import {
  EMPTY,
  getPieceColor,
  getPieceType,
  makePiece,
  PAWN,
} from '@rookscout/core/board/pieces.js';
import { canReach, PAWN_STEPS } from '@rookscout/core/board/squares.js';
import { NO_ENTRY, rateSuccessor } from './entries.js';

const KING_COUNT = 2;
// A view's key is three octal digits: the mover's index, the victim's index and the promotion.
const VIEW_KEY_COUNT = 0o1000;
const NO_VICTIM = 7;

function mayAllowEnPassant({ squares, slotsByPiece, turn }, move) {
  return (
    slotsByPiece[makePiece(turn ^ 1, PAWN)] !== 0 &&
    squares[getOrigin(move)] === makePiece(turn, PAWN) &&
    getTarget(move) - getOrigin(move) === 2 * PAWN_STEPS[turn]
  );
}

export class ZeroingMoves {
  /** `cursor` is the PositionCursor whose current position is rated. */
  constructor(cursor, reader) {
    this.cursor = cursor;
    this.reader = reader;
    this.views = new Array(VIEW_KEY_COUNT).fill(null);
    this.moves = [];
  }

  /** Returns the entry after the best capture or pawn move, or NO_ENTRY if there is none. */
  findBestSuccessor() {
    const { moves } = this;
    const { board, squares, layout } = this.cursor;
    let bestEntry = NO_ENTRY;
    for (let moverIndex = 0; moverIndex < squares.length; moverIndex++) {
      if (getPieceColor(layout.pieces[moverIndex]) !== board.turn) continue;
      if (moverIndex < layout.pawnCount) addPawnMoves(board, squares[moverIndex], moves);
      else this.addCaptures(moverIndex);
      while (moves.length > 0) {
        const entry = this.readSuccessor(moverIndex, moves.pop());
        const isBest = bestEntry === NO_ENTRY || rateSuccessor(entry) > rateSuccessor(bestEntry);
        if (isBest) bestEntry = entry;
      }
    }
    return bestEntry;
  }

  addCaptures(moverIndex) {
    const { board, squares, layout } = this.cursor;
    const origin = squares[moverIndex];
    const type = getPieceType(layout.pieces[moverIndex]);
    for (let victimIndex = 0; victimIndex < squares.length - KING_COUNT; victimIndex++) {
      const target = squares[victimIndex];
      if (
        getPieceColor(layout.pieces[victimIndex]) !== board.turn &&
        canReach(board.squares, type, origin, target) &&
        isKingSafeAfter(board, origin, target)
      ) {
        this.moves.push(makeMove(origin, target));
      }
    }
  }

  /** Changes one square in place, which is several times faster than playing on a copied board. */
  readSuccessor(moverIndex, move) {
    const { board, squares } = this.cursor;
    if (mayAllowEnPassant(board, move)) return this.reader.readEntryAfter(board, move);
    const view = this.getView(moverIndex, this.findVictim(getTarget(move)), getPromotion(move));
    squares[moverIndex] = getTarget(move);
    const entry = view.readEntry(squares, board.turn ^ 1);
    squares[moverIndex] = getOrigin(move);
    return entry;
  }

  findVictim(target) {
    const { squares } = this.cursor;
    for (let index = 0; index < squares.length - KING_COUNT; index++) {
      if (squares[index] === target) return index;
    }
    return NO_VICTIM;
  }

  getView(moverIndex, victimIndex, promotion) {
    const key = (moverIndex << 6) | (victimIndex << 3) | promotion;
    this.views[key] ??= this.createView(moverIndex, victimIndex, promotion);
    return this.views[key];
  }

  createView(moverIndex, victimIndex, promotion) {
    const { board, layout } = this.cursor;
    const pieces = [...layout.pieces];
    if (victimIndex !== NO_VICTIM) pieces[victimIndex] = EMPTY;
    if (promotion !== EMPTY) pieces[moverIndex] = makePiece(board.turn, promotion);
    return this.reader.getView(pieces);
  }
}
