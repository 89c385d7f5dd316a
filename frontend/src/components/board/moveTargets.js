import { listLegalMoves } from '@rookscout/core/chess/rules.js';

/**
 * Maps each square where the piece on `fromSquare` can be dropped to its legal move. The king
 * castles by going to its rook, or to its final square unless an ordinary move also ends there.
 */
export function mapMoveTargets(fen, variant, fromSquare) {
  const moves = listLegalMoves(fen, variant).filter((move) => move.from === fromSquare);
  const targets = new Map();
  for (const move of moves.filter(({ castling }) => castling)) {
    if (move.castling.kingTo !== fromSquare) targets.set(move.castling.kingTo, move);
  }
  for (const move of moves) targets.set(move.castling?.rookFrom ?? move.to, move);
  return targets;
}
