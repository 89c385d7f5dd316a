// The one subclass of chess.js, which is pinned because this uses its underscored members.
// chess.js generates and plays every move. This adds a way to play one move without the SAN, FENs and
// BigInt hashes that its public calls compute for every legal move.
import { Chess } from 'chess.js';
import {
  FILE_MASK,
  findPawnOrigins,
  findPieceOrigins,
  formatRow,
  isAttacked,
  isAttackedThrough,
  LAST_ROW,
  parseRows,
  PIECE_LETTERS,
  ROW_MASK,
  ROW_SHIFT,
  SQUARE_NAMES,
  toSquareIndex,
} from './board0x88.js';
import { FILE_LETTERS } from './fen.js';
import { NULL_MOVE_UCI, UNSPECIFIED } from './moveText.js';

// chess.js's move flags.
const EN_PASSANT_FLAG = 8;
const PROMOTION_FLAG = 16;
export const CASTLING_FLAGS = { kingside: 32, queenside: 64 };
export const ANY_CASTLING_FLAG = CASTLING_FLAGS.kingside | CASTLING_FLAGS.queenside;
export const NULL_MOVE_FLAG = 128;
const SPECIAL_SAN_FLAGS = PROMOTION_FLAG | ANY_CASTLING_FLAG | NULL_MOVE_FLAG;
const MULTI_PIECE_FLAGS = EN_PASSANT_FLAG | ANY_CASTLING_FLAG;

const WHITE_CASTLING_TEXTS = { 0: '', 32: 'K', 64: 'Q', 96: 'KQ' };
const BLACK_CASTLING_TEXTS = { 0: '', 32: 'k', 64: 'q', 96: 'kq' };

export const getOpponent = (color) => (color === 'w' ? 'b' : 'w');

function parseCastling(field, kingsideLetter, queensideLetter) {
  const kingsideFlag = field.includes(kingsideLetter) ? CASTLING_FLAGS.kingside : 0;
  return kingsideFlag | (field.includes(queensideLetter) ? CASTLING_FLAGS.queenside : 0);
}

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

export function getCastlingTargets({ from, flags }) {
  const row = from & ROW_MASK;
  const isKingside = flags & CASTLING_FLAGS.kingside;
  return { kingTo: row + (isKingside ? 6 : 2), rookTo: row + (isKingside ? 5 : 3) };
}

export class StandardPosition extends Chess {
  // chess.js's constructor calls this. Its own version also builds PGN headers and a hash.
  load(fen) {
    const [placement, turn, castling, enPassant, halfmoves, fullmoves] = fen.split(' ');
    this.rowTexts = placement.split('/');
    this.changedRowMask = 0;
    this.mayBeInCheck = true;
    ({ board: this._board, kings: this._kings } = parseRows(this.rowTexts));
    this._turn = turn;
    this._castling = { w: parseCastling(castling, 'K', 'Q'), b: parseCastling(castling, 'k', 'q') };
    this._epSquare = SQUARE_NAMES.indexOf(enPassant);
    this._halfMoves = Number(halfmoves);
    this._moveNumber = Number(fullmoves);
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
