// The editor's current tool is one of these two, or the FEN letter of the piece to place.
export const MOVE_TOOL = 'move';
export const ERASE_TOOL = 'erase';

/** Converts a FEN letter to the board's piece code: 'N' to 'wn'. */
export function toPieceCode(letter) {
  const type = letter.toLowerCase();
  return (letter === type ? 'b' : 'w') + type;
}
