import { createGame, getNode, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { addMove } from '@rookscout/core/chess/gameEdits.js';
import { listLegalMoves, playUci } from '@rookscout/core/chess/rules.js';
import { createSeededRandom } from './seededRandom.js';

/** Builds the same branching game of `moveCount` moves each time, in lines of `maxPly` plies. */
export function generateRepertoire(moveCount, maxPly = 30) {
  const { pickIndex, pickItem } = createSeededRandom(1);
  let game = createGame();
  let nodeId = ROOT_NODE_ID;
  let addedCount = 0;
  while (addedCount < moveCount) {
    const { fen, ply } = getNode(game, nodeId);
    const moves = ply < maxPly ? listLegalMoves(fen) : [];
    if (moves.length === 0) {
      nodeId = pickIndex(addedCount);
      continue;
    }
    ({ game, nodeId } = addMove(game, nodeId, playUci(fen, pickItem(moves).uci)));
    addedCount = Math.max(addedCount, nodeId);
  }
  return game;
}
