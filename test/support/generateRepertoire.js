import { createGame, getNode, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { addMove } from '@rookscout/core/chess/gameEdits.js';
import { listLegalMoves, playUci } from '@rookscout/core/chess/rules.js';
import { hashText } from '@rookscout/core/library/positionKeys.js';

/** Builds the same branching game of `moveCount` moves each time, in lines of `maxPly` plies. */
export function generateRepertoire(moveCount, maxPly = 30) {
  let game = createGame();
  let nodeId = ROOT_NODE_ID;
  let addedCount = 0;
  for (let step = 0; addedCount < moveCount; step++) {
    const pickIndex = (count) => (hashText(String(step)) >>> 8) % count;
    const { fen, ply } = getNode(game, nodeId);
    const moves = ply < maxPly ? listLegalMoves(fen) : [];
    if (moves.length === 0) {
      nodeId = pickIndex(addedCount);
      continue;
    }
    ({ game, nodeId } = addMove(game, nodeId, playUci(fen, moves[pickIndex(moves.length)].uci)));
    addedCount = Math.max(addedCount, nodeId);
  }
  return game;
}
