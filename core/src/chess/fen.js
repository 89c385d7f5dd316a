// FEN text: its fields, and conversion to and from an editable setup. Rules are in fenValidation.js.
//   formatFen({ ...parseFen(START_FEN), turn: 'black' })

export const START_FEN = 'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1';
export const FILE_LETTERS = 'abcdefgh';
export const COLORS = ['white', 'black'];
export const MAX_FEN_LENGTH = 200;

const BOARD_SIZE = 8;
// In FEN order. Building a name for each look-up would take most of a FEN's time.
const SQUARE_ROWS = Array.from('87654321', (rank) =>
  Array.from(FILE_LETTERS, (file) => file + rank),
);
// Below the pattern's six digits, so that the positions that follow a FEN can be parsed too.
const MAX_MOVE_COUNTER = 99_999;

const FEN_PATTERN =
  /^([pnbrqkPNBRQK1-8/]+)(?: ([wbWB]))?(?: (-|[KQkqA-Ha-h]{1,4}))?(?: (-|[a-h][36]))?(?: (\d{1,6}))?(?: (\d{1,6}))?$/;

/** Returns the first four fields of a canonical FEN, which identify its position. */
export function toFenKey(fen) {
  return fen.split(' ', 4).join(' ');
}

export function getTurn(fen) {
  return fen[fen.indexOf(' ') + 1] === 'w' ? 'white' : 'black';
}

export function getOppositeColor(color) {
  return color === 'white' ? 'black' : 'white';
}

export function getFullmoveNumber(fen) {
  return Number(fen.slice(fen.lastIndexOf(' ') + 1));
}

export function getHalfmoveClock(fen) {
  return Number(fen.split(' ')[4]);
}

export function hasCastlingRights(fen) {
  return fen.split(' ')[2] !== '-';
}

export function countPieces(fen) {
  return fen.split(' ', 1)[0].replace(/[\d/]/g, '').length;
}

export function listPieces(fen) {
  return Object.entries(parsePlacement(fen.split(' ', 1)[0])).map(([square, letter]) => {
    const type = letter.toLowerCase();
    return { square, color: letter === type ? 'black' : 'white', type };
  });
}

function parsePlacement(placement) {
  const rows = placement.replace(/\d/g, (count) => '.'.repeat(Number(count))).split('/');
  if (rows.length !== BOARD_SIZE || rows.some((row) => row.length !== BOARD_SIZE)) return null;

  const pieces = {};
  rows.forEach((row, rowIndex) => {
    for (let fileIndex = 0; fileIndex < BOARD_SIZE; fileIndex++) {
      if (row[fileIndex] === '.') continue;
      pieces[SQUARE_ROWS[rowIndex][fileIndex]] = row[fileIndex];
    }
  });
  return pieces;
}

/** Returns the setup that `text` describes, or null for bad syntax. Trailing fields are optional. */
export function parseFen(text) {
  if (text.length > MAX_FEN_LENGTH) return null;
  const plainText = text
    .replace(/[\s_]+/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .trim();
  const match = FEN_PATTERN.exec(plainText);
  const pieces = match && parsePlacement(match[1]);
  if (!pieces) return null;

  const [, , turn = 'w', castling = '-', enPassant = '-', halfmoves = 0, fullmoves = 1] = match;
  return {
    pieces,
    turn: turn.toLowerCase() === 'w' ? 'white' : 'black',
    castling: castling === '-' ? '' : castling,
    enPassant: enPassant === '-' ? null : enPassant,
    halfmoveClock: Math.min(Number(halfmoves), MAX_MOVE_COUNTER),
    fullmoveNumber: Math.min(Number(fullmoves), MAX_MOVE_COUNTER) || 1,
  };
}

function formatRow(pieces, squares) {
  let row = '';
  let emptyCount = 0;
  for (const square of squares) {
    const letter = pieces[square];
    if (letter) row += `${emptyCount || ''}${letter}`;
    emptyCount = letter ? 0 : emptyCount + 1;
  }
  return `${row}${emptyCount || ''}`;
}

export function formatFen({ pieces, turn, castling, enPassant, halfmoveClock, fullmoveNumber }) {
  const placement = SQUARE_ROWS.map((squares) => formatRow(pieces, squares)).join('/');
  const fields = [placement, turn[0], castling || '-', enPassant ?? '-'];
  return [...fields, halfmoveClock, fullmoveNumber].join(' ');
}
