// The one subclass of chess.js, which is pinned because this file uses its underscored members.
// chess.js generates and plays every move. Added here: Chess960 castling, and a way to play one move
// without the SAN, FENs and BigInt hashes that its public calls compute for every legal move.
//   createPosition(fen, variant).playMove(parseMoveText('e4')) → { san, uci, fen }
import { Chess } from 'chess.js';
import {
  FILE_MASK,
  findPawnOrigins,
  findPieceOrigins,
  formatRow,
  isAttacked,
  isAttackedThrough,
  LAST_ROW,
  PIECE_LETTERS,
  ROW_MASK,
  ROW_SHIFT,
  SQUARE_NAMES,
  toSquareIndex,
} from './board0x88.js';
import { findCastlingRooks, formatCastlingRights } from './castlingRights.js';
import { FILE_LETTERS, parseFen } from './fen.js';
import { NULL_MOVE_UCI, UNSPECIFIED } from './moveText.js';

// chess.js's move flags.
const EN_PASSANT_FLAG = 8;
const PROMOTION_FLAG = 16;
const CASTLING_FLAGS = { kingside: 32, queenside: 64 };
const ANY_CASTLING_FLAG = CASTLING_FLAGS.kingside | CASTLING_FLAGS.queenside;
const NULL_MOVE_FLAG = 128;
const SPECIAL_SAN_FLAGS = PROMOTION_FLAG | ANY_CASTLING_FLAG | NULL_MOVE_FLAG;
const MULTI_PIECE_FLAGS = EN_PASSANT_FLAG | ANY_CASTLING_FLAG;

const WHITE_CASTLING_TEXTS = { 0: '', 32: 'K', 64: 'Q', 96: 'KQ' };
const BLACK_CASTLING_TEXTS = { 0: '', 32: 'k', 64: 'q', 96: 'kq' };

const getOpponent = (color) => (color === 'w' ? 'b' : 'w');

function matchesDescription(move, { fromFile, fromRank, promotion }) {
  return (
    (fromFile === UNSPECIFIED || fromFile === (move.from & FILE_MASK)) &&
    (fromRank === UNSPECIFIED || fromRank === LAST_ROW - (move.from >> ROW_SHIFT)) &&
    (move.promotion ?? null) === promotion
  );
}

function findOnlyMatch(moves, description) {
  if (moves.length === 1) return matchesDescription(moves[0], description) ? moves[0] : null;
  const matches = moves.filter((move) => matchesDescription(move, description));
  return matches.length === 1 ? matches[0] : null;
}

function formatUci({ from, to, promotion = '', flags }) {
  return flags & NULL_MOVE_FLAG ? NULL_MOVE_UCI : SQUARE_NAMES[from] + SQUARE_NAMES[to] + promotion;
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
    this.mayBeInCheck = true;
  }

  /** Plays the one legal move that fits `description`. Returns null if none or several fit. */
  playMove(description) {
    const candidates = this.listCandidates(description);
    const move = findOnlyMatch(candidates, description);
    if (move === null) return null;

    const isPlain = candidates.length === 1 && !(move.flags & SPECIAL_SAN_FLAGS);
    const chessJsSan = isPlain ? null : this._moveToSan(move, candidates);
    this._makeMove(move);
    const wasKingExposed = this.mayBeInCheck || move.piece === 'k';
    if (this.isKingAttackedAfter(move, move.color, wasKingExposed)) {
      this._undoMove();
      return null;
    }
    this.mayBeInCheck = this.isKingAttackedAfter(move, this._turn, false);
    return { san: chessJsSan ?? this.formatPlainSan(move), uci: formatUci(move), fen: this.fen() };
  }

  isAmbiguous(description) {
    const candidates = this.listCandidates(description);
    return candidates.filter((move) => matchesDescription(move, description)).length > 1;
  }

  /** Takes back the last move, and returns a value that `redoMove` accepts. */
  undoMove() {
    this.mayBeInCheck = true;
    return this._undoMove();
  }

  redoMove(move) {
    this.mayBeInCheck = true;
    this._makeMove(move);
  }

  listLegalMoves() {
    const moves = this._moves();
    return moves.map((move) => ({
      from: SQUARE_NAMES[move.from],
      to: SQUARE_NAMES[move.to],
      promotion: move.promotion ?? null,
      uci: formatUci(move),
      san: this._moveToSan(move, moves),
      isCapture: move.captured !== undefined,
      castling: move.flags & ANY_CASTLING_FLAG ? this.describeCastling(move) : null,
    }));
  }

  fen() {
    for (let row = 0, mask = this.changedRowMask; mask !== 0; row++, mask >>= 1) {
      if (mask & 1) this.rowTexts[row] = formatRow(this._board, row);
    }
    this.changedRowMask = 0;
    const enPassant = this.canCaptureEnPassant() ? SQUARE_NAMES[this._epSquare] : '-';
    const placement = this.rowTexts.join('/');
    const castling = this.formatCastling() || '-';
    return [placement, this._turn, castling, enPassant, this._halfMoves, this._moveNumber].join(
      ' ',
    );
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
    const origins = this.findOrigins(type, target, fromFile);
    for (let originIndex = 0; originIndex < origins.length; originIndex++) {
      const moves = this.generateMovesFrom(origins[originIndex]);
      for (let index = moves.length - 1; index >= 0; index--) {
        const move = moves[index];
        if (move.to !== target || move.piece !== type) continue;
        candidates.push(move);
        if (!(move.flags & PROMOTION_FLAG)) break;
      }
    }
    return candidates.length > 1 ? candidates.filter((move) => this.isLegal(move)) : candidates;
  }

  /** Narrows move generation to the squares from which a `type` might reach `target`. */
  findOrigins(type, target, fromFile) {
    if (type === 'k') return [this._kings[this._turn]];
    if (type === 'p') return findPawnOrigins(this._board, this._turn, fromFile, target);
    return findPieceOrigins(this._board, this._turn, type, target);
  }

  /** A king that was safe and has not moved can be attacked only through the squares that changed. */
  isKingAttackedAfter(move, color, needsFullScan) {
    const board = this._board;
    const king = this._kings[color];
    const attacker = getOpponent(color);
    if (needsFullScan || move.flags & MULTI_PIECE_FLAGS) return isAttacked(board, attacker, king);
    return (
      isAttackedThrough(board, attacker, king, move.from) ||
      isAttackedThrough(board, attacker, king, move.to)
    );
  }

  /** Writes the move just played, if it has no rival, promotion or castling. chess.js would replay it. */
  formatPlainSan({ piece, from, to, captured }) {
    let san = piece === 'p' ? '' : PIECE_LETTERS[piece];
    if (captured !== undefined) san += piece === 'p' ? `${FILE_LETTERS[from & FILE_MASK]}x` : 'x';
    san += SQUARE_NAMES[to];
    if (!this.mayBeInCheck) return san;
    return san + (this.hasLegalMove() ? '+' : '#');
  }

  hasLegalMove() {
    const isLegal = (move) => this.isLegal(move);
    const kingMoves = this.generateMovesFrom(this._kings[this._turn]);
    return kingMoves.some(isLegal) || this._moves({ legal: false }).some(isLegal);
  }

  isCheckmate() {
    return this.isCheck() && !this.hasLegalMove();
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

  formatCastling() {
    return WHITE_CASTLING_TEXTS[this._castling.w] + BLACK_CASTLING_TEXTS[this._castling.b];
  }

  getCastlingRook({ from, flags }) {
    return (from & ROW_MASK) + (flags & CASTLING_FLAGS.kingside ? FILE_MASK : 0);
  }

  describeCastling(move) {
    const { kingTo, rookTo } = getCastlingTargets(move);
    const rookFrom = SQUARE_NAMES[this.getCastlingRook(move)];
    return { kingTo: SQUARE_NAMES[kingTo], rookFrom, rookTo: SQUARE_NAMES[rookTo] };
  }

  _attacked(color, square, listsAttackers) {
    return listsAttackers
      ? super._attacked(color, square, true)
      : isAttacked(this._board, color, square);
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
    const board = this._board;
    board[to] = board[from];
    board[from] = undefined;
    this.changedRowMask |= (1 << (from >> ROW_SHIFT)) | (1 << (to >> ROW_SHIFT));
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

/** Creates a mutable position. `fen` must have six fields and one king of each color. */
export function createPosition(fen, variant = 'standard') {
  return variant === 'chess960' ? new Chess960Position(fen) : new StandardPosition(fen);
}
