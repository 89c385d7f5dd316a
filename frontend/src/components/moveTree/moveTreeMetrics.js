// The sizes that both the move list's styles and its line breaks depend on.
import { getTurn } from '@rookscout/core/chess/fen.js';
import { formatMoveNumber } from '@rookscout/core/chess/game.js';

export const MOVE_HEIGHT = 32;
export const MOVE_PADDING = 5;
export const MOVE_NUMBER_FONT_SIZE = 13;
export const ROW_PADDING = 10;
export const INDENT_WIDTH = 12;
export const FOLD_BUTTON_WIDTH = 26;

// Deeper variations share the last indent, which leaves room for their moves.
const MAX_INDENT_COUNT = 8;
// The main line's. Variations are set a little smaller.
const MOVE_FONT_SIZE = 15;
// In ems of the bundled fonts. A figurine or a Chinese piece name is a full em wide.
const CHARACTER_WIDTH = 0.59;
const PIECE_EXTRA_WIDTH = 0.35;
const NAG_WIDTH = 1.15;
const NUMBER_CHARACTER_WIDTH = 0.54;

export const countIndents = (depth) => Math.min(depth, MAX_INDENT_COUNT);

/** Black's move has a number only where it does not follow White's directly. */
export const hasMoveNumber = (node, followsMove) => !followsMove || getTurn(node.fen) === 'black';

/** Returns the width that a row at `depth` has for its moves. */
export function getLineWidth(listWidth, depth) {
  return listWidth - 2 * ROW_PADDING - countIndents(depth) * INDENT_WIDTH;
}

/** A row wraps if this estimate is too low, so that no move is ever cut off. */
export function estimateMoveWidth(node, { followsMove, fontScale }) {
  const pieceWidth = /[KQRBNO]/.test(node.san) ? PIECE_EXTRA_WIDTH : 0;
  const moveEms = node.san.length * CHARACTER_WIDTH + pieceWidth + node.nags.length * NAG_WIDTH;
  const numberLength = hasMoveNumber(node, followsMove) ? formatMoveNumber(node).length : 0;
  const textWidth =
    moveEms * MOVE_FONT_SIZE + numberLength * NUMBER_CHARACTER_WIDTH * MOVE_NUMBER_FONT_SIZE;
  return textWidth * fontScale + 2 * MOVE_PADDING;
}
