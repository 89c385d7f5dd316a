// One byte a move: the moving piece's slot in the high four bits, and in the low four an index
// into the moves that the piece has from its square on an empty board. A queen has up to 27, so
// index 15 means that the real index follows in a second byte.
import { getCastlingIndex, SLOTS_PER_SIDE } from '../board/Board.js';
import { formatFenKey } from '../board/boardFen.js';
import * as moveModule from '../board/moves.js';
import * as pieceModule from '../board/pieces.js';
import { formatSan, isLegalMove } from '../board/san.js';
import * as squareModule from '../board/squares.js';
import { CorruptDataError } from './bytes.js';

// V8 inlines local constants into hot code, but reloads an imported name at each use.
const {
  getOrigin,
  getPromotion,
  getTarget,
  isCastling,
  isKingside,
  makeCastlingMove,
  makeMove,
  NO_MOVE,
} = moveModule;
const {
  BLACK,
  EMPTY,
  getPieceType,
  KING,
  makePiece,
  PAWN,
  PIECE_CODE_COUNT,
  PIECE_TYPES,
  PROMOTION_TYPES,
  WHITE,
} = pieceModule;
const {
  BACK_RANKS,
  getRank,
  PAWN_ATTACKS,
  PAWN_START_RANKS,
  PAWN_STEPS,
  PIECE_RAYS,
  SQUARE_COUNT,
} = squareModule;

const ESCAPE_INDEX = 15;
const MOVES_PER_ROW = 32;

// Castling depends on the rook's square, so the table holds these markers in place of the moves.
const KINGSIDE_MARKER = 0xfffe;
const QUEENSIDE_MARKER = 0xffff;

const getRowOffset = (piece, origin) => (piece * SQUARE_COUNT + origin) * MOVES_PER_ROW;

function listPawnMoves(color, origin) {
  if (BACK_RANKS.includes(getRank(origin))) return [];
  const step = PAWN_STEPS[color];
  const targets = [origin + step, ...PAWN_ATTACKS[color][origin]];
  if (getRank(origin) === PAWN_START_RANKS[color]) targets.push(origin + 2 * step);
  const promotions = BACK_RANKS.includes(getRank(origin + step)) ? PROMOTION_TYPES : [EMPTY];
  return targets.flatMap((target) => promotions.map((type) => makeMove(origin, target, type)));
}

function listMoves(color, type, origin) {
  if (type === PAWN) return listPawnMoves(color, origin);
  const moves = PIECE_RAYS[type][origin].flat().map((target) => makeMove(origin, target));
  return type === KING ? [...moves, KINGSIDE_MARKER, QUEENSIDE_MARKER] : moves;
}

function buildMoveTable() {
  const table = new Uint16Array(getRowOffset(PIECE_CODE_COUNT, 0));
  for (const color of [WHITE, BLACK]) {
    for (const type of PIECE_TYPES) {
      for (let origin = 0; origin < SQUARE_COUNT; origin++) {
        table.set(listMoves(color, type, origin), getRowOffset(makePiece(color, type), origin));
      }
    }
  }
  return table;
}

const MOVE_TABLE = buildMoveTable();

/** Maps a piece, origin and target to the index of the first such move in its row. */
function buildIndexTable() {
  const table = new Uint8Array(PIECE_CODE_COUNT * SQUARE_COUNT * SQUARE_COUNT);
  for (let offset = MOVE_TABLE.length - 1; offset >= 0; offset--) {
    const move = MOVE_TABLE[offset];
    if (move === NO_MOVE || move >= KINGSIDE_MARKER) continue;
    table[Math.floor(offset / MOVES_PER_ROW) * SQUARE_COUNT + getTarget(move)] =
      offset % MOVES_PER_ROW;
  }
  return table;
}

const INDEX_TABLE = buildIndexTable();

function findMoveIndex(piece, move) {
  const origin = getOrigin(move);
  if (!isCastling(move)) {
    const index = INDEX_TABLE[(piece * SQUARE_COUNT + origin) * SQUARE_COUNT + getTarget(move)];
    return getPromotion(move) === EMPTY
      ? index
      : index + PROMOTION_TYPES.indexOf(getPromotion(move));
  }
  const rowOffset = getRowOffset(piece, origin);
  return (
    MOVE_TABLE.indexOf(isKingside(move) ? KINGSIDE_MARKER : QUEENSIDE_MARKER, rowOffset) - rowOffset
  );
}

/** Writes a legal `move`; call it before the move is played on `board`. */
export function encodeMove(writer, board, move) {
  const origin = getOrigin(move);
  const index = findMoveIndex(board.squares[origin], move);
  const slot = board.slotBySquare[origin] - board.turn * SLOTS_PER_SIDE;
  writer.writeUint8((slot << 4) | Math.min(index, ESCAPE_INDEX));
  if (index >= ESCAPE_INDEX) writer.writeUint8(index);
}

function decodeCastling(board, kingSquare, marker) {
  const index = getCastlingIndex(board.turn, marker === KINGSIDE_MARKER);
  const hasRight = (board.castlingRights & (1 << index)) !== 0;
  return hasRight ? makeCastlingMove(kingSquare, board.castlingRooks[index]) : NO_MOVE;
}

/** Refuses a move that the board could not play. Full legality is left to what shows the move. */
export function decodeMove(reader, board) {
  const code = reader.readUint8();
  const origin = board.squareBySlot[board.turn * SLOTS_PER_SIDE + (code >> 4)];
  const index = (code & 15) === ESCAPE_INDEX ? reader.readUint8() : code & 15;
  const entry = MOVE_TABLE[getRowOffset(board.squares[origin], origin) + index];
  const move = entry >= KINGSIDE_MARKER ? decodeCastling(board, origin, entry) : entry;
  if (!move || getPieceType(board.squares[getTarget(move)]) === KING) {
    throw new CorruptDataError(`Invalid move code ${code} before offset ${reader.offset}`);
  }
  return move;
}

/** Returns the SAN of a move that was read from stored bytes, which must be legal on `board`. */
export function formatStoredMove(board, move) {
  if (isLegalMove(board, move)) return formatSan(board, move);
  throw new CorruptDataError(`Stored move ${move} is illegal in ${formatFenKey(board)}`);
}
