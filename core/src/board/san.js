// Reads and writes standard algebraic notation on the typed-array board.
import { isInCheck, isKingSafeAfter } from './attacks.js';
import { Board } from './Board.js';
import { findCastlingMove, generateLegalMoves, hasOpponentPiece } from './legalMoves.js';
import * as moveModule from './moves.js';
import * as pieceModule from './pieces.js';
import * as squareModule from './squares.js';

// V8 inlines local constants into hot code, but reloads an imported name at each use.
const { formatUci, getOrigin, getPromotion, getTarget, isCastling, isKingside, makeMove, NO_MOVE } =
  moveModule;
const { EMPTY, getPieceType, makePiece, PAWN, PIECE_LETTERS, PIECE_TYPES, PROMOTION_TYPES, QUEEN } =
  pieceModule;
const {
  BACK_RANKS,
  canReach,
  formatSquare,
  getFile,
  getRank,
  makeSquare,
  NO_SQUARE,
  PAWN_START_RANKS,
  PAWN_STEPS,
} = squareModule;

const UNSPECIFIED = -1;
const CASTLING_PATTERN = /^[O0o]\W?[O0o](\W?[O0o])?[+#!?]*$/;

/** Maps each character code in `characters` to its value plus one; all other codes are falsy. */
function buildCharacterTable(characters, values = [...characters].map((_, index) => index)) {
  const table = new Uint8Array(128);
  values.forEach((value, index) => (table[characters.charCodeAt(index)] = value + 1));
  return table;
}

const FILES = buildCharacterTable('abcdefgh');
const RANKS = buildCharacterTable('12345678');
const SUFFIXES = buildCharacterTable('+#!?');
const SEPARATORS = buildCharacterTable('x-:=');
const CASTLING_LETTERS = buildCharacterTable('O0o');
const MOVED_TYPES = buildCharacterTable('PNBRQK', PIECE_TYPES);
const PROMOTED_TYPES = buildCharacterTable('QRBNqrbn', [...PROMOTION_TYPES, ...PROMOTION_TYPES]);

function findPieceMove(board, type, originFile, originRank, target) {
  const { squares, turn } = board;
  if (squares[target] !== EMPTY && !hasOpponentPiece(board, target)) return NO_MOVE;
  let move = NO_MOVE;
  for (let slots = board.slotsByPiece[makePiece(turn, type)]; slots !== 0; slots &= slots - 1) {
    const origin = board.getFirstSlotSquare(turn, slots);
    if (originFile !== UNSPECIFIED && originFile !== getFile(origin)) continue;
    if (originRank !== UNSPECIFIED && originRank !== getRank(origin)) continue;
    if (!canReach(squares, type, origin, target) || !isKingSafeAfter(board, origin, target)) {
      continue;
    }
    if (move !== NO_MOVE) return NO_MOVE;
    move = makeMove(origin, target);
  }
  return move;
}

function findPawnOrigin(board, originFile, target) {
  const { squares, turn } = board;
  const behind = target - PAWN_STEPS[turn];
  if (originFile === UNSPECIFIED || originFile === getFile(target)) {
    if (squares[target] !== EMPTY) return NO_SQUARE;
    const twoBehind = behind - PAWN_STEPS[turn];
    const isDoubleStep = squares[behind] === EMPTY && getRank(twoBehind) === PAWN_START_RANKS[turn];
    return isDoubleStep ? twoBehind : behind;
  }
  const isCapture = hasOpponentPiece(board, target) || target === board.enPassantSquare;
  const isAdjacent = Math.abs(originFile - getFile(target)) === 1;
  return isCapture && isAdjacent ? makeSquare(originFile, getRank(behind)) : NO_SQUARE;
}

function findPawnMove(board, originFile, originRank, target, promotion) {
  const isLastRank = getRank(target) === BACK_RANKS[board.turn ^ 1];
  if (isLastRank !== (promotion !== EMPTY)) return NO_MOVE;
  const origin = findPawnOrigin(board, originFile, target);
  if (origin === NO_SQUARE || board.squares[origin] !== makePiece(board.turn, PAWN)) return NO_MOVE;
  if (originRank !== UNSPECIFIED && originRank !== getRank(origin)) return NO_MOVE;
  return isKingSafeAfter(board, origin, target) ? makeMove(origin, target, promotion) : NO_MOVE;
}

function parseCastling(board, text) {
  const match = CASTLING_PATTERN.exec(text);
  return match ? findCastlingMove(board, match[1] === undefined) : NO_MOVE;
}

/** Resolves the part of a move before its target square: piece letter, origin and capture sign. */
function resolveMove(board, text, start, end, target, promotion) {
  let type = PAWN;
  let originFile = UNSPECIFIED;
  let originRank = UNSPECIFIED;
  for (let index = start; index < end; index++) {
    const code = text.charCodeAt(index);
    if (index === start && MOVED_TYPES[code]) type = MOVED_TYPES[code] - 1;
    else if (FILES[code]) originFile = FILES[code] - 1;
    else if (RANKS[code]) originRank = RANKS[code] - 1;
    else if (!SEPARATORS[code]) return NO_MOVE;
  }
  if (type === PAWN) return findPawnMove(board, originFile, originRank, target, promotion);
  return promotion === EMPTY ? findPieceMove(board, type, originFile, originRank, target) : NO_MOVE;
}

/** Returns the legal move that `text` spells between two offsets, or NO_MOVE. */
export function parseSan(board, text, start = 0, end = text.length) {
  if (CASTLING_LETTERS[text.charCodeAt(start)]) return parseCastling(board, text.slice(start, end));
  let last = end - 1;
  while (last > start && SUFFIXES[text.charCodeAt(last)]) last--;
  let promotion = EMPTY;
  if (PROMOTED_TYPES[text.charCodeAt(last)]) {
    promotion = PROMOTED_TYPES[text.charCodeAt(last--)] - 1;
    if (SEPARATORS[text.charCodeAt(last)]) last--;
  }
  if (last <= start) return NO_MOVE;
  const file = FILES[text.charCodeAt(last - 1)];
  const rank = RANKS[text.charCodeAt(last)];
  if (!file || !rank) return NO_MOVE;
  return resolveMove(board, text, start, last - 1, makeSquare(file - 1, rank - 1), promotion);
}

/** Tests any 16-bit value, at the cost of reading one move. */
export function isLegalMove(board, move) {
  if (isCastling(move)) return findCastlingMove(board, isKingside(move)) === move;
  if (move === NO_MOVE || getPromotion(move) > QUEEN) return false;
  const pieceLetter = PIECE_LETTERS[getPieceType(board.squares[getOrigin(move)])];
  return parseSan(board, pieceLetter + formatUci(move)) === move;
}

function formatDisambiguator(board, type, origin, target) {
  const isUnique = (file, rank) => findPieceMove(board, type, file, rank, target) !== NO_MOVE;
  if (isUnique(UNSPECIFIED, UNSPECIFIED)) return '';
  if (isUnique(getFile(origin), UNSPECIFIED)) return formatSquare(origin)[0];
  if (isUnique(UNSPECIFIED, getRank(origin))) return formatSquare(origin)[1];
  return formatSquare(origin);
}

function formatMoveText(board, move) {
  if (isCastling(move)) return isKingside(move) ? 'O-O' : 'O-O-O';
  const origin = getOrigin(move);
  const target = getTarget(move);
  const type = getPieceType(board.squares[origin]);
  if (type === PAWN) {
    const capture = getFile(origin) === getFile(target) ? '' : `${formatSquare(origin)[0]}x`;
    const promotion = getPromotion(move) === EMPTY ? '' : `=${PIECE_LETTERS[getPromotion(move)]}`;
    return capture + formatSquare(target) + promotion;
  }
  const capture = board.squares[target] === EMPTY ? '' : 'x';
  const disambiguator = formatDisambiguator(board, type, origin, target);
  return PIECE_LETTERS[type] + disambiguator + capture + formatSquare(target);
}

const scratchBoard = new Board();

export function formatSan(board, move) {
  const moveText = formatMoveText(board, move);
  scratchBoard.copyFrom(board).play(move);
  if (!isInCheck(scratchBoard, scratchBoard.turn)) return moveText;
  return moveText + (generateLegalMoves(scratchBoard).length === 0 ? '#' : '+');
}
