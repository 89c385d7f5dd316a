// Keeps a game's main line equal to the moves of a broadcast, around the user's own analysis.
import { createGame, getLineTo, getNode, ROOT_NODE_ID } from '../chess/game.js';
import { addMove, annotateNode, deleteNode, promoteToMainLine } from '../chess/gameEdits.js';
import { playUci } from '../chess/rules.js';

function hasUserContent(node) {
  const { comment, commentBefore, nags, arrows, squares, children } = node;
  return [comment, commentBefore, nags, arrows, squares, children].some(({ length }) => length > 0);
}

function addLiveMove(game, parentId, { uci, clockSeconds }) {
  const parent = getNode(game, parentId);
  const existingNode = parent.children
    .map((id) => getNode(game, id))
    .find((node) => node.uci === uci);
  const added = addMove(game, parentId, existingNode ?? playUci(parent.fen, uci, game.variant));
  if (getNode(added.game, added.nodeId).clockSeconds === clockSeconds) return added;
  return { game: annotateNode(added.game, added.nodeId, { clockSeconds }), nodeId: added.nodeId };
}

/** A withdrawn move stays, without its clock, only if the user's analysis depends on it. */
function withdrawNode(game, nodeId) {
  return hasUserContent(getNode(game, nodeId))
    ? annotateNode(game, nodeId, { clockSeconds: null })
    : deleteNode(game, nodeId);
}

/**
 * Makes `moves` (`{ uci, clockSeconds }` each, from the first move) the main line of `game`.
 * `liveNodeId` is the last broadcast move, both in the argument and in the result.
 */
export function mergeLiveMoves({ game, liveNodeId }, moves) {
  const merged = moves.reduce((added, move) => addLiveMove(added.game, added.nodeId, move), {
    game,
    nodeId: ROOT_NODE_ID,
  });
  const liveLine = getLineTo(merged.game, merged.nodeId);
  const withdrawnIds = getLineTo(game, liveNodeId)
    .filter((node, index) => node.id !== liveLine[index]?.id)
    .map((node) => node.id);
  return {
    game: promoteToMainLine(withdrawnIds.reduceRight(withdrawNode, merged.game), merged.nodeId),
    liveNodeId: merged.nodeId,
  };
}

/** Builds `{ game, liveNodeId }` from a broadcast game as the server sends it. */
export function createLiveGame({ headers, startFen, variant, moves }) {
  const game = createGame({ headers, startFen, variant });
  return mergeLiveMoves({ game, liveNodeId: ROOT_NODE_ID }, moves);
}
