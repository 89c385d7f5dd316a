// Converts between FEN (standard, X-FEN and Shredder castling) and the typed-array board.
import { isInCheck } from './attacks.js';
import { Board, CASTLING_INDEX_COUNT } from './Board.js';
import {
  BLACK,
  EMPTY,
  getPieceType,
  makePiece,
  PAWN,
  PIECE_LETTERS,
  ROOK,
  WHITE,
} from './pieces.js';
import { BACK_RANKS, formatSquare, getRank, makeSquare, NO_SQUARE, PAWN_STEPS } from './squares.js';

const EXPANDED_PLACEMENT_PATTERN = /^([pnbrqk.]{8}\/){7}[pnbrqk.]{8}$/i;
const EN_PASSANT_PATTERNS = [/^[a-h]6$/, /^[a-h]3$/];

const parseFile = (letter) => 'abcdefgh'.indexOf(letter);

function addPieces(board, placement) {
  const expanded = placement.replace(/[1-8]/g, (count) => '.'.repeat(Number(count)));
  if (!EXPANDED_PLACEMENT_PATTERN.test(expanded)) return false;
  const rows = expanded.split('/').reverse();
  for (let rank = 0; rank < 8; rank++) {
    for (let file = 0; file < 8; file++) {
      const piece = PIECE_LETTERS.indexOf(rows[rank][file]);
      if (piece < 0) continue;
      if (getPieceType(piece) === PAWN && BACK_RANKS.includes(rank)) return false;
      if (!board.addPiece(piece, makeSquare(file, rank))) return false;
    }
  }
  return board.getKingSquare(WHITE) !== NO_SQUARE && board.getKingSquare(BLACK) !== NO_SQUARE;
}

function findOutermostRook(board, color, isKingside) {
  const kingSquare = board.getKingSquare(color);
  const corner = makeSquare(isKingside ? 7 : 0, BACK_RANKS[color]);
  for (let square = corner; square !== kingSquare; square += isKingside ? -1 : 1) {
    if (board.squares[square] === makePiece(color, ROOK)) return square;
  }
  return NO_SQUARE;
}

/** A right whose king or rook is not on the back rank is ignored. */
function addCastlingRight(board, letter) {
  const side = letter.toLowerCase();
  const color = letter === side ? BLACK : WHITE;
  if (getRank(board.getKingSquare(color)) !== BACK_RANKS[color]) return;
  const rookSquare = 'kq'.includes(side)
    ? findOutermostRook(board, color, side === 'k')
    : makeSquare(parseFile(side), BACK_RANKS[color]);
  if (board.squares[rookSquare] === makePiece(color, ROOK)) {
    board.addCastlingRight(color, rookSquare);
  }
}

function addEnPassantSquare(board, name) {
  if (!EN_PASSANT_PATTERNS[board.turn].test(name)) return;
  const square = makeSquare(parseFile(name[0]), Number(name[1]) - 1);
  const passedPiece = board.squares[square - PAWN_STEPS[board.turn]];
  if (board.squares[square] === EMPTY && passedPiece === makePiece(board.turn ^ 1, PAWN)) {
    board.offerEnPassant(square);
  }
}

/** Returns null if `fen` is malformed or illegal, or gives a side more than 16 pieces. */
export function parseBoard(fen) {
  const [placement, turn, castling = '-', enPassant = '-'] = fen.trim().split(/\s+/);
  const board = new Board();
  if ((turn !== 'w' && turn !== 'b') || !addPieces(board, placement)) return null;
  board.turn = turn === 'w' ? WHITE : BLACK;
  if (isInCheck(board, board.turn ^ 1)) return null;
  for (const letter of castling.match(/[a-hkq]/gi) ?? []) addCastlingRight(board, letter);
  addEnPassantSquare(board, enPassant);
  return board;
}

function formatRank(board, rank) {
  let row = '';
  for (let file = 0; file < 8; file++) row += PIECE_LETTERS[board.squares[makeSquare(file, rank)]];
  return row.replace(/ +/g, (spaces) => spaces.length);
}

function formatCastlingRights(board) {
  let rights = '';
  for (let index = 0; index < CASTLING_INDEX_COUNT; index++) {
    if ((board.castlingRights & (1 << index)) === 0) continue;
    const color = index >> 1;
    const rookSquare = board.castlingRooks[index];
    const isOutermost = rookSquare === findOutermostRook(board, color, index % 2 === 0);
    const letter = isOutermost ? 'kq'[index % 2] : formatSquare(rookSquare)[0];
    rights += color === WHITE ? letter.toUpperCase() : letter;
  }
  return rights || '-';
}

/** Returns the first four FEN fields, with X-FEN castling rights. */
export function formatFenKey(board) {
  const placement = [7, 6, 5, 4, 3, 2, 1, 0].map((rank) => formatRank(board, rank)).join('/');
  const enPassant = board.enPassantSquare === NO_SQUARE ? '-' : formatSquare(board.enPassantSquare);
  return `${placement} ${'wb'[board.turn]} ${formatCastlingRights(board)} ${enPassant}`;
}
