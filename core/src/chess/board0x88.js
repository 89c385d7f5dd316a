// Reads chess.js's board array for StandardPosition. a8 is index 0, and a row is 16 indexes wide.
// chess.js visits all 64 squares to find a piece or an attack; these look outwards from one square.
import { FILE_LETTERS } from './fen.js';
import { UNSPECIFIED } from './moveText.js';

const OFF_BOARD_MASK = 0x88;
const ROW_WIDTH = 16;
const MAX_SQUARE_INDEX = 119;
export const ROW_MASK = 0x70;
export const FILE_MASK = 7;
export const ROW_SHIFT = 4;
export const LAST_ROW = 7;

export const SQUARE_NAMES = Array.from(
  { length: MAX_SQUARE_INDEX + 1 },
  (_, index) => FILE_LETTERS[index & FILE_MASK] + (8 - (index >> ROW_SHIFT)),
);
export const PIECE_LETTERS = { p: 'P', n: 'N', b: 'B', r: 'R', q: 'Q', k: 'K' };
const PIECES_BY_LETTER = new Map(
  Object.entries(PIECE_LETTERS).flatMap(([type, letter]) => [
    [letter, { type, color: 'w' }],
    [type, { type, color: 'b' }],
  ]),
);
const EMPTY_RUN_TEXTS = Array.from('012345678');

const KNIGHT_STEPS = [-33, -31, -18, -14, 14, 18, 31, 33];
const DIAGONAL_STEPS = [-17, -15, 15, 17];
const STRAIGHT_STEPS = [-16, -1, 1, 16];
const QUEEN_STEPS = [...DIAGONAL_STEPS, ...STRAIGHT_STEPS];
const STEPS_BY_PIECE = { n: KNIGHT_STEPS, b: DIAGONAL_STEPS, r: STRAIGHT_STEPS, q: QUEEN_STEPS };

// By the difference of two indexes: the step from one towards the other, and the piece that makes it.
const DIRECTIONS = Array.from({ length: 2 * MAX_SQUARE_INDEX + 1 }, () => null);
for (const type of ['n', 'b', 'r']) {
  for (const step of STEPS_BY_PIECE[type]) {
    for (let distance = 1; distance <= (type === 'n' ? 1 : LAST_ROW); distance++) {
      DIRECTIONS[step * distance + MAX_SQUARE_INDEX] = { step, type };
    }
  }
}

export function toSquareIndex(file, rank) {
  return ((LAST_ROW - rank) << ROW_SHIFT) + file;
}

/** Returns the first occupied or off-board index from `start` in the direction of `step`. */
function findRayEnd(board, start, step) {
  let square = start + step;
  while (!(square & OFF_BOARD_MASK) && board[square] === undefined) square += step;
  return square;
}

/** Tells whether a piece of color `attacker` attacks `target` from the direction of `square`. */
export function isAttackedThrough(board, attacker, target, square) {
  const direction = DIRECTIONS[square - target + MAX_SQUARE_INDEX];
  if (direction === null) return false;
  const { step } = direction;
  const origin = direction.type === 'n' ? square : findRayEnd(board, target, step);
  const piece = origin & OFF_BOARD_MASK ? undefined : board[origin];
  if (piece === undefined || piece.color !== attacker) return false;

  const { type } = piece;
  if (type === direction.type) return true;
  if (direction.type === 'n') return false;
  if (type === 'q') return true;
  if (origin !== target + step) return false;
  const isPawnDirection = direction.type === 'b' && (attacker === 'b' ? step < 0 : step > 0);
  return type === 'k' || (type === 'p' && isPawnDirection);
}

export function isAttacked(board, attacker, target) {
  for (let index = 0; index < QUEEN_STEPS.length; index++) {
    const square = target + QUEEN_STEPS[index];
    if (square & OFF_BOARD_MASK) continue;
    const neighbor = board[square];
    const isShielded = neighbor !== undefined && neighbor.color !== attacker;
    if (!isShielded && isAttackedThrough(board, attacker, target, square)) return true;
  }
  return findPieceOrigins(board, attacker, 'n', target).length > 0;
}

/** Lists the squares of `color`'s knights, bishops, rooks or queens that have a clear way to `target`. */
export function findPieceOrigins(board, color, type, target) {
  const origins = [];
  const steps = STEPS_BY_PIECE[type];
  for (let index = 0; index < steps.length; index++) {
    const square = type === 'n' ? target + steps[index] : findRayEnd(board, target, steps[index]);
    const piece = square & OFF_BOARD_MASK ? undefined : board[square];
    if (piece !== undefined && piece.type === type && piece.color === color) origins.push(square);
  }
  return origins;
}

export function findPawnOrigins(board, color, fromFile, target) {
  const backwardStep = color === 'w' ? ROW_WIDTH : -ROW_WIDTH;
  const fileOffset = fromFile === UNSPECIFIED ? 0 : fromFile - (target & FILE_MASK);
  const origin =
    fileOffset === 0 ? findRayEnd(board, target, backwardStep) : target + backwardStep + fileOffset;
  return origin & OFF_BOARD_MASK ? [] : [origin];
}

/** Returns one row of a FEN's piece placement. */
export function formatRow(board, row) {
  let text = '';
  let emptyCount = 0;
  const lastSquare = (row << ROW_SHIFT) + FILE_MASK;
  for (let square = row << ROW_SHIFT; square <= lastSquare; square++) {
    const piece = board[square];
    if (piece === undefined) {
      emptyCount++;
      continue;
    }
    if (emptyCount > 0) text += EMPTY_RUN_TEXTS[emptyCount];
    text += piece.color === 'w' ? PIECE_LETTERS[piece.type] : piece.type;
    emptyCount = 0;
  }
  return emptyCount > 0 ? text + EMPTY_RUN_TEXTS[emptyCount] : text;
}

/** Builds the board of a FEN's rows, and returns it with the squares of its kings. */
export function parseRows(rowTexts) {
  const board = new Array(rowTexts.length * ROW_WIDTH).fill(undefined);
  const kings = { w: -1, b: -1 };
  rowTexts.forEach((rowText, row) => {
    let square = row << ROW_SHIFT;
    for (let index = 0; index < rowText.length; index++) {
      const piece = PIECES_BY_LETTER.get(rowText[index]);
      if (piece?.type === 'k') kings[piece.color] = square;
      board[square] = piece;
      square += piece ? 1 : Number(rowText[index]);
    }
  });
  return { board, kings };
}
