import { createGame, getMainLine, getNode, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { addLine, addMove, promoteToMainLine } from '@rookscout/core/chess/gameEdits.js';
import { useState } from 'react';

/** The line being explored, as a game's main line. Lines tried earlier stay as its variations. */
export function useMovePath(initialMoves = []) {
  const [{ game, nodeId }, setPath] = useState(() =>
    addLine(createGame(), ROOT_NODE_ID, initialMoves),
  );

  function playMove(move) {
    const added = addMove(game, nodeId, move);
    setPath({ game: promoteToMainLine(added.game, added.nodeId), nodeId: added.nodeId });
  }

  return {
    game,
    node: getNode(game, nodeId),
    line: getMainLine(game),
    playMove,
    selectNode: (selectedId) => setPath({ game, nodeId: selectedId }),
    resetPath: () => setPath({ game: createGame(), nodeId: ROOT_NODE_ID }),
  };
}
