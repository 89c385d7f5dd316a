import { getTurn } from '@rookscout/core/chess/fen.js';
import { formatMoveNumber } from '@rookscout/core/chess/game.js';

/** Formats a node of a line that starts at the root, numbering the first move and White's. */
export function formatPathMove(node) {
  const isNumbered = getTurn(node.fen) === 'black' || node.ply === 1;
  return isNumbered ? `${formatMoveNumber(node)} ${node.san}` : node.san;
}
