import { readPgnGame } from '@rookscout/core/chess/pgnReader.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';

export const parseGame = (text) => readPgnGame(text).game;

/** Returns the moves and result of `game` on one line. */
export function formatMovetext(game) {
  const pgn = writePgn(game);
  return pgn.slice(pgn.indexOf('\n\n')).trim().replace(/\s+/g, ' ');
}
