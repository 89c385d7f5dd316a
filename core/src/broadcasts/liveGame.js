// Keeps a game's main line equal to the moves of a broadcast, around the user's own analysis.
import { createGame, getLineTo, getNode, ROOT_NODE_ID } from '../chess/game.js';
import { addMove, annotateNode, deleteNode, promoteToMainLine } from '../chess/gameEdits.js';
import { playUci } from '../chess/rules.js';

function hasUserContent(node) {
  const { comment, commentBefore, nags, arrows, squares, children } = node;
  return [comment, commentBefore, nags, arrows, squares, children].some(({ length }) => length > 0);
}

function findChild(game, parentId, uci) {
  const children = getNode(game, parentId).children.map((id) => getNode(game, id));
  return children.find((node) => node.uci === uci);
}

function addLiveMove(game, parentId, { uci, clockSeconds }) {
  const move =
    findChild(game, parentId, uci) ?? playUci(getNode(game, parentId).fen, uci, game.variant);
  const added = addMove(game, parentId, move);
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

/** Returns the nodes of `moves`, as far as `game` has them. */
export function findLiveLine(game, moves) {
  const line = [];
  for (const { uci } of moves) {
    const node = findChild(game, line.at(-1)?.id ?? ROOT_NODE_ID, uci);
    if (!node) break;
    line.push(node);
  }
  return line;
}
