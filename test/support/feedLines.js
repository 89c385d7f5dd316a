// Legal lines of any length for broadcast feeds.
import { listLegalMoves, playUci } from '@rookscout/core/chess/rules.js';

const START_FEN = 'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1';

/** Returns `plyCount` moves in SAN. The `lineIndex` values 0 to 19 differ in their first move. */
export function generateLine(lineIndex, plyCount) {
  const sans = [];
  let fen = START_FEN;
  while (sans.length < plyCount) {
    const moves = listLegalMoves(fen);
    const move = playUci(fen, moves[(lineIndex + 7 * sans.length) % moves.length].uci);
    sans.push(move.san);
    fen = move.fen;
  }
  return sans;
}
