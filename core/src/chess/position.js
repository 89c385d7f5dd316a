// A mutable position, for playing many moves in a row. For single moves, see rules.js.
//   createPosition(fen, variant).playMove(parseMoveText('e4')) → { san, uci, fen }
import { Chess960Position } from './Chess960Position.js';
import { StandardPosition } from './StandardPosition.js';

/** `fen` must have six fields and one king of each color. */
export function createPosition(fen, variant = 'standard') {
  return variant === 'chess960' ? new Chess960Position(fen) : new StandardPosition(fen);
}
