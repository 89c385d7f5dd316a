import { SQUARE_NAMES } from './board0x88.js';
import { findCastlingRooks, formatCastlingRights } from './castlingRights.js';
import { parseFen } from './fen.js';
import {
  ANY_CASTLING_FLAG,
  CASTLING_FLAGS,
  getCastlingTargets,
  getOpponent,
  NULL_MOVE_FLAG,
  StandardPosition,
} from './StandardPosition.js';

// Adds Chess960 castling, as a move from the king to its own rook. chess.js knows only the standard
// kind, so it is given no castling rights.
export class Chess960Position extends StandardPosition {
  constructor(fen) {
    super(fen);
    this._castling = { w: 0, b: 0 };
    this.castlingRooks = findCastlingRooks(parseFen(fen), 'chess960').map((name) =>
      SQUARE_NAMES.indexOf(name),
    );
    this.previousCastlingRooks = [];
  }

  formatCastling() {
    if (this.castlingRooks.length === 0) return '';
    const rookSquares = this.castlingRooks.map((square) => SQUARE_NAMES[square]);
    return formatCastlingRights(parseFen(this.rowTexts.join('/')).pieces, rookSquares);
  }

  getCastlingRook(move) {
    return move.to;
  }

  listCastlingMoves() {
    const from = this._kings[this._turn];
    return this.castlingRooks
      .filter((rook) => this._board[rook].color === this._turn)
      .map((to) => {
        const flags = to > from ? CASTLING_FLAGS.kingside : CASTLING_FLAGS.queenside;
        return { color: this._turn, from, to, piece: 'k', captured: undefined, flags };
      })
      .filter((move) => this.isCastlingPathClear(move) && this.isLegal(move));
  }

  isCastlingPathClear(move) {
    const { from: king, to: rook, color } = move;
    const { kingTo, rookTo } = getCastlingTargets(move);
    const endpoints = [king, rook, kingTo, rookTo];
    for (let square = Math.min(...endpoints); square <= Math.max(...endpoints); square++) {
      if (square !== king && square !== rook && this._board[square]) return false;
    }
    for (let square = Math.min(king, kingTo); square <= Math.max(king, kingTo); square++) {
      if (this._attacked(getOpponent(color), square)) return false;
    }
    return true;
  }

  moveKingAndRook(color, [kingFrom, rookFrom], [kingTo, rookTo]) {
    this._clear(kingFrom);
    this._clear(rookFrom);
    this._set(kingTo, { type: 'k', color });
    this._set(rookTo, { type: 'r', color });
    this._kings[color] = kingTo;
  }

  _moves(options = {}) {
    const moves = super._moves(options);
    const kingSquare = SQUARE_NAMES[this._kings[this._turn]];
    const { piece = 'k', square = kingSquare } = options;
    return piece === 'k' && square === kingSquare ? [...moves, ...this.listCastlingMoves()] : moves;
  }

  _makeMove(move) {
    this.previousCastlingRooks.push(this.castlingRooks);
    if (!(move.flags & NULL_MOVE_FLAG)) {
      const isKingsRook = (rook) => move.piece === 'k' && this._board[rook].color === move.color;
      this.castlingRooks = this.castlingRooks.filter(
        (rook) => rook !== move.from && rook !== move.to && !isKingsRook(rook),
      );
    }
    if (!(move.flags & ANY_CASTLING_FLAG)) {
      super._makeMove(move);
      return;
    }
    // A null move makes chess.js record the history and advance the counters without moving pieces.
    super._makeMove({ flags: NULL_MOVE_FLAG, castlingMove: move });
    const { kingTo, rookTo } = getCastlingTargets(move);
    this.moveKingAndRook(move.color, [move.from, move.to], [kingTo, rookTo]);
  }

  _undoMove() {
    this.castlingRooks = this.previousCastlingRooks.pop();
    const undoneMove = super._undoMove();
    const move = undoneMove.castlingMove;
    if (!move) return undoneMove;
    const { kingTo, rookTo } = getCastlingTargets(move);
    this.moveKingAndRook(move.color, [kingTo, rookTo], [move.from, move.to]);
    return move;
  }
}
