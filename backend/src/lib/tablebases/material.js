// Table names such as KRBvKR, spelled as Syzygy spells them: the stronger side first, as White.
import {
  BLACK,
  EMPTY,
  getPieceColor,
  getPieceType,
  KING,
  makePiece,
  PAWN,
  PIECE_LETTERS,
  PROMOTION_TYPES,
  WHITE,
} from '@rookscout/core/board/pieces.js';

/** Always a draw, so it has no table. */
export const BARE_KINGS = 'KvK';

export const MIN_TABLE_PIECES = 3;

const NON_KING_PIECES = [WHITE, BLACK].flatMap((color) =>
  [...PROMOTION_TYPES, PAWN].map((type) => makePiece(color, type)),
);

export const isPawn = (piece) => getPieceType(piece) === PAWN;
export const isKing = (piece) => getPieceType(piece) === KING;
export const flipColor = (piece) => makePiece(getPieceColor(piece) ^ 1, getPieceType(piece));
export const countTablePieces = (name) => name.length - 1;

/** Returns, for each of `tablePieces`, the index of a different equal piece in `pieces`. */
export function matchPieces(tablePieces, pieces) {
  const unmatchedPieces = [...pieces];
  return tablePieces.map((piece) => {
    const index = unmatchedPieces.indexOf(piece);
    unmatchedPieces[index] = EMPTY;
    return index;
  });
}

function listSideTypes(pieces, color) {
  return pieces
    .filter((piece) => piece !== EMPTY && getPieceColor(piece) === color)
    .map(getPieceType)
    .sort((left, right) => right - left);
}

function isWeaker(types, otherTypes) {
  if (types.length !== otherTypes.length) return types.length < otherTypes.length;
  const index = types.findIndex((type, typeIndex) => type !== otherTypes[typeIndex]);
  return index >= 0 && types[index] < otherTypes[index];
}

/** Names the table of `pieces`, ignoring EMPTY ones. `isFlipped` means that Black is named first. */
export function describeMaterial(pieces) {
  const sides = [listSideTypes(pieces, WHITE), listSideTypes(pieces, BLACK)];
  const isFlipped = isWeaker(...sides);
  if (isFlipped) sides.reverse();
  const name = sides.map((types) => types.map((type) => PIECE_LETTERS[type]).join('')).join('v');
  return { name, isFlipped };
}

export function parseTableName(name) {
  return name
    .split('v')
    .flatMap((side, color) =>
      [...side].map((letter) => makePiece(color, PIECE_LETTERS.indexOf(letter))),
    );
}

function listDistinctNames(pieceLists) {
  const names = new Set(pieceLists.map((pieces) => describeMaterial(pieces).name));
  return [...names].filter((name) => name !== BARE_KINGS);
}

/** Lists all tables of exactly `pieceCount` pieces. */
export function listTableNames(pieceCount) {
  const smallerNames =
    pieceCount === MIN_TABLE_PIECES ? [BARE_KINGS] : listTableNames(pieceCount - 1);
  return listDistinctNames(
    smallerNames.flatMap((name) =>
      NON_KING_PIECES.map((piece) => [...parseTableName(name), piece]),
    ),
  );
}

function listCaptureResults(pieces, victimColor) {
  return pieces.flatMap((piece, index) =>
    getPieceColor(piece) === victimColor && !isKing(piece) ? [pieces.toSpliced(index, 1)] : [],
  );
}

function listPromotionResults(pieces, color) {
  const index = pieces.indexOf(makePiece(color, PAWN));
  return index < 0 ? [] : PROMOTION_TYPES.map((type) => pieces.with(index, makePiece(color, type)));
}

/** Lists the tables that one move can lead to: a capture, a promotion, or both at once. */
export function listDependencies(name) {
  const pieces = parseTableName(name);
  return listDistinctNames(
    [WHITE, BLACK].flatMap((color) => {
      const promoted = listPromotionResults(pieces, color);
      const captured = [pieces, ...promoted].flatMap((list) => listCaptureResults(list, color ^ 1));
      return [...captured, ...promoted];
    }),
  );
}
