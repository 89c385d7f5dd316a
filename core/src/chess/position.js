// The one subclass of chess.js, which is pinned because this file uses its underscored members.
// chess.js generates and plays every move. Added here: Chess960 castling, and a way to play one move
// without the SAN, FENs and BigInt hashes that its public calls compute for every legal move.
//   createPosition(fen, variant).playMove(parseMoveText('e4')) → { san, uci, fen }
import { Chess } from 'chess.js';
import { findCastlingRooks, formatCastlingRights } from './castlingRights.js';
import { FILE_LETTERS, parseFen } from './fen.js';
import { NULL_MOVE_UCI, UNSPECIFIED } from './moveText.js';

// chess.js's move flags, and its 0x88 board: a8 is index 0 and a row is 16 indexes wide.
const EN_PASSANT_FLAG = 8;
const CASTLING_FLAGS = { kingside: 32, queenside: 64 };
const ANY_CASTLING_FLAG = CASTLING_FLAGS.kingside | CASTLING_FLAGS.queenside;
const NULL_MOVE_FLAG = 128;
const OFF_BOARD_MASK = 0x88;
const ROW_MASK = 0x70;
const FILE_MASK = 7;
const ROW_SHIFT = 4;
const ROW_WIDTH = 16;
const LAST_ROW = 7;

const SQUARE_NAMES = Array.from(
  { length: 128 },
  (_, index) => FILE_LETTERS[index & FILE_MASK] + (8 - (index >> ROW_SHIFT)),
);
const OPPONENTS = { w: 'b', b: 'w' };
const WHITE_LETTERS = { p: 'P', n: 'N', b: 'B', r: 'R', q: 'Q', k: 'K' };
const WHITE_CASTLING_TEXTS = { 0: '', 32: 'K', 64: 'Q', 96: 'KQ' };
const BLACK_CASTLING_TEXTS = { 0: '', 32: 'k', 64: 'q', 96: 'kq' };

const KNIGHT_STEPS = [-33, -31, -18, -14, 14, 18, 31, 33];
const DIAGONAL_STEPS = [-17, -15, 15, 17];
const STRAIGHT_STEPS = [-16, -1, 1, 16];
const STEPS_BY_PIECE = {
  n: KNIGHT_STEPS,
  b: DIAGONAL_STEPS,
  r: STRAIGHT_STEPS,
  q: [...DIAGONAL_STEPS, ...STRAIGHT_STEPS],
};

function toSquareIndex(file, rank) {
  return ((LAST_ROW - rank) << ROW_SHIFT) + file;
}

function matchesDescription(move, { fromFile, fromRank, promotion }) {
  return (
    (fromFile === UNSPECIFIED || fromFile === (move.from & FILE_MASK)) &&
    (fromRank === UNSPECIFIED || fromRank === LAST_ROW - (move.from >> ROW_SHIFT)) &&
    (move.promotion ?? null) === promotion
  );
}

function getCastlingTargets({ from, flags }) {
  const row = from & ROW_MASK;
  const isKingside = flags & CASTLING_FLAGS.kingside;
  return { kingTo: row + (isKingside ? 6 : 2), rookTo: row + (isKingside ? 5 : 3) };
}

class StandardPosition extends Chess {
  constructor(fen) {
    super(fen, { skipValidation: true });
    this.rowTexts = fen.split(' ', 1)[0].split('/');
    this.changedRowMask = 0;
  }

  /** Plays the one legal move that fits `description`. Returns null if none or several fit. */
  playMove(description) {
    const candidates = this.listCandidates(description);
    const matches = candidates.filter((move) => matchesDescription(move, description));
    if (matches.length !== 1) return null;

    const move = matches[0];
    const san = this._moveToSan(move, candidates);
    this._makeMove(move);
    if (this._isKingAttacked(move.color)) {
      this._undoMove();
      return null;
    }
    return { san, uci: this.formatUci(move), fen: this.fen() };
  }

  isAmbiguous(description) {
    const candidates = this.listCandidates(description);
    return candidates.filter((move) => matchesDescription(move, description)).length > 1;
  }

  /** Takes back the last move, and returns a value that `redoMove` accepts. */
  undoMove() {
    return this._undoMove();
  }

  redoMove(move) {
    this._makeMove(move);
  }

  listLegalMoves() {
    const moves = this._moves();
    return moves.map((move) => ({
      from: SQUARE_NAMES[move.from],
      to: SQUARE_NAMES[move.to],
      promotion: move.promotion ?? null,
      uci: this.formatUci(move),
      san: this._moveToSan(move, moves),
      isCapture: move.captured !== undefined,
      castling: move.flags & ANY_CASTLING_FLAG ? this.describeCastling(move) : null,
    }));
  }

  fen() {
    for (let row = 0; this.changedRowMask !== 0; row++, this.changedRowMask >>= 1) {
      if (this.changedRowMask & 1) this.rowTexts[row] = this.formatRow(row);
    }
    const enPassant = this.canCaptureEnPassant() ? SQUARE_NAMES[this._epSquare] : '-';
    const rights = `${this._turn} ${this.formatCastling() || '-'} ${enPassant}`;
    return `${this.rowTexts.join('/')} ${rights} ${this._halfMoves} ${this._moveNumber}`;
  }

  /** Lists the moves of one piece type to one square. A lone candidate may still be illegal. */
  listCandidates({ kind, piece, fromFile, fromRank, toFile, toRank }) {
    if (kind === 'null') {
      return [{ color: this._turn, from: 0, to: 0, piece, flags: NULL_MOVE_FLAG }];
    }
    if (kind !== 'normal') {
      const kingMoves = this.generateMovesFrom(this._kings[this._turn]);
      return kingMoves.filter((move) => move.flags & CASTLING_FLAGS[kind]);
    }

    const target = toSquareIndex(toFile, toRank);
    const type = piece ?? this._board[toSquareIndex(fromFile, fromRank)]?.type;
    if (type === undefined) return [];
    const candidates = [];
    for (const origin of this.findOrigins(type, target, fromFile)) {
      for (const move of this.generateMovesFrom(origin)) {
        if (move.to === target && move.piece === type) candidates.push(move);
      }
    }
    return candidates.length > 1 ? candidates.filter((move) => this.isLegal(move)) : candidates;
  }

  /** Narrows move generation to the squares from which a `type` might reach `target`. */
  findOrigins(type, target, fromFile) {
    if (type === 'k') return [this._kings[this._turn]];
    if (type === 'p') return this.findPawnOrigins(target, fromFile);

    const origins = [];
    for (const step of STEPS_BY_PIECE[type]) {
      const square = type === 'n' ? target + step : this.findRayEnd(target, step);
      if (this.hasPiece(square, this._turn, type)) origins.push(square);
    }
    return origins;
  }

  findPawnOrigins(target, fromFile) {
    const backwardStep = this._turn === 'w' ? ROW_WIDTH : -ROW_WIDTH;
    const fileOffset = fromFile === UNSPECIFIED ? 0 : fromFile - (target & FILE_MASK);
    const origin =
      fileOffset === 0 ? this.findRayEnd(target, backwardStep) : target + backwardStep + fileOffset;
    return origin & OFF_BOARD_MASK ? [] : [origin];
  }

  /** Returns the first occupied or off-board index from `start` in the direction of `step`. */
  findRayEnd(start, step) {
    const board = this._board;
    let square = start + step;
    while (!(square & OFF_BOARD_MASK) && board[square] === undefined) square += step;
    return square;
  }

  hasPiece(square, color, type) {
    if (square & OFF_BOARD_MASK) return false;
    const piece = this._board[square];
    return piece !== undefined && piece.type === type && piece.color === color;
  }

  generateMovesFrom(square) {
    return this._moves({ legal: false, square: SQUARE_NAMES[square] });
  }

  isLegal(move) {
    this._makeMove(move);
    const isKingSafe = !this._isKingAttacked(move.color);
    this._undoMove();
    return isKingSafe;
  }

  canCaptureEnPassant() {
    if (this._epSquare < 0) return false;
    const pawnMoves = this._moves({ legal: false, piece: 'p' });
    return pawnMoves.some((move) => move.flags & EN_PASSANT_FLAG && this.isLegal(move));
  }

  formatRow(row) {
    const board = this._board;
    let text = '';
    let emptyCount = 0;
    for (let square = row << ROW_SHIFT; !(square & OFF_BOARD_MASK); square++) {
      const piece = board[square];
      if (piece === undefined) {
        emptyCount++;
        continue;
      }
      if (emptyCount > 0) text += emptyCount;
      text += piece.color === 'w' ? WHITE_LETTERS[piece.type] : piece.type;
      emptyCount = 0;
    }
    return emptyCount > 0 ? text + emptyCount : text;
  }

  formatCastling() {
    return WHITE_CASTLING_TEXTS[this._castling.w] + BLACK_CASTLING_TEXTS[this._castling.b];
  }

  formatUci(move) {
    if (move.flags & NULL_MOVE_FLAG) return NULL_MOVE_UCI;
    return SQUARE_NAMES[move.from] + SQUARE_NAMES[move.to] + (move.promotion ?? '');
  }

  getCastlingRook({ from, flags }) {
    return (from & ROW_MASK) + (flags & CASTLING_FLAGS.kingside ? FILE_MASK : 0);
  }

  describeCastling(move) {
    const { kingTo, rookTo } = getCastlingTargets(move);
    const rookFrom = SQUARE_NAMES[this.getCastlingRook(move)];
    return { kingTo: SQUARE_NAMES[kingTo], rookFrom, rookTo: SQUARE_NAMES[rookTo] };
  }

  // Looks outwards from the king, where chess.js visits all 64 squares.
  _isKingAttacked(color) {
    const king = this._kings[color];
    const attacker = OPPONENTS[color];
    const pawnRow = king + (color === 'w' ? -ROW_WIDTH : ROW_WIDTH);
    return (
      this.hasPiece(pawnRow - 1, attacker, 'p') ||
      this.hasPiece(pawnRow + 1, attacker, 'p') ||
      KNIGHT_STEPS.some((step) => this.hasPiece(king + step, attacker, 'n')) ||
      this.isAttackedAlongRays(king, attacker, 'b') ||
      this.isAttackedAlongRays(king, attacker, 'r')
    );
  }

  isAttackedAlongRays(target, attacker, sliderType) {
    for (const step of STEPS_BY_PIECE[sliderType]) {
      const square = this.findRayEnd(target, step);
      if (square & OFF_BOARD_MASK) continue;
      const { color, type } = this._board[square];
      if (color !== attacker) continue;
      if (type === sliderType || type === 'q') return true;
      if (type === 'k' && square === target + step) return true;
    }
    return false;
  }

  // chess.js's hash differs for equal positions, so nothing reads it and it is not maintained.
  _computeHash() {
    return 0n;
  }

  _pieceKey() {
    return 0n;
  }

  _epKey() {
    return 0n;
  }

  _castlingKey() {
    return 0n;
  }

  _set(square, piece) {
    this._board[square] = piece;
    this.changedRowMask |= 1 << (square >> ROW_SHIFT);
  }

  _clear(square) {
    this._set(square, undefined);
  }

  _movePiece(from, to) {
    this._set(to, this._board[from]);
    this._set(from, undefined);
  }
}

// chess.js is given no castling rights here. A castling move goes from the king to its own rook.
class Chess960Position extends StandardPosition {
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
      if (this._attacked(OPPONENTS[color], square)) return false;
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

/** Creates a mutable position. `fen` must have six fields and one king of each color. */
export function createPosition(fen, variant = 'standard') {
  return variant === 'chess960' ? new Chess960Position(fen) : new StandardPosition(fen);
}
