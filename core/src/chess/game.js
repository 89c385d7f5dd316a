// Creates and reads games: `{ headers, startFen, variant, moveTree, result }`, plain immutable data.
//   getMainLine(game).map((node) => node.san)
import { getFullmoveNumber, getTurn, START_FEN } from './fen.js';
import { createMoveTree, createRootNode, diffMoveTrees, readNode } from './moveTree.js';
import { parseResult } from './result.js';

export const ROOT_NODE_ID = 0;

/** Returns the `headers` and `result` fields of a game. A forfeit keeps its spelling in the header. */
export function deriveResultFields(headers) {
  const { result, isForfeit } = parseResult(headers.Result);
  return { headers: { ...headers, Result: isForfeit ? headers.Result : result }, result };
}

export function createGame({ startFen = START_FEN, variant = 'standard', headers = {} } = {}) {
  const moveTree = createMoveTree([createRootNode(startFen)]);
  return { ...deriveResultFields(headers), startFen, variant, moveTree };
}

export function getNode(game, nodeId) {
  return readNode(game.moveTree, nodeId);
}

/** Returns the nodes from the first move up to and including `nodeId`. */
export function getLineTo(game, nodeId) {
  const line = [];
  let node = getNode(game, nodeId);
  for (; node.parentId !== null; node = getNode(game, node.parentId)) line.push(node);
  return line.reverse();
}

/** Returns the nodes that follow `nodeId` along first children. */
export function getMainLine(game, nodeId = ROOT_NODE_ID) {
  const line = [];
  let node = getNode(game, nodeId);
  while (node.children.length > 0) {
    node = getNode(game, node.children[0]);
    line.push(node);
  }
  return line;
}

/** Returns the child indexes that lead to `nodeId`. Unlike ids, they survive a PGN round trip. */
export function getNodePath(game, nodeId) {
  return getLineTo(game, nodeId).map(({ id, parentId }) =>
    getNode(game, parentId).children.indexOf(id),
  );
}

/** Follows `path` as far as it exists, and returns the node there. */
export function findNodeByPath(game, path) {
  let node = getNode(game, ROOT_NODE_ID);
  for (const childIndex of path) {
    if (node.children[childIndex] === undefined) break;
    node = getNode(game, node.children[childIndex]);
  }
  return node;
}

/** A deleted node stays readable through `getNode`, but is no longer linked to the root. */
export function hasNode(game, nodeId) {
  return getNode(game, nodeId) !== undefined && !getNodePath(game, nodeId).includes(-1);
}

export function isOnMainLine(game, nodeId) {
  return getNodePath(game, nodeId).every((childIndex) => childIndex === 0);
}

/** Lists the root and every move in depth-first order, so the main line comes first. */
export function listNodes(game) {
  const nodes = [];
  const pendingIds = [ROOT_NODE_ID];
  while (pendingIds.length > 0) {
    const node = getNode(game, pendingIds.pop());
    nodes.push(node);
    for (let index = node.children.length - 1; index >= 0; index--) {
      pendingIds.push(node.children[index]);
    }
  }
  return nodes;
}

/** Lists the ids of the nodes that edits, or their undoing, replaced, added or removed. */
export function listChangedNodeIds(previousGame, game) {
  return diffMoveTrees(previousGame.moveTree, game.moveTree);
}

export function countMoves(game) {
  return listNodes(game).length - 1;
}

/** Returns "12." for a White move and "12..." for a Black one. */
export function formatMoveNumber({ fen }) {
  const nextNumber = getFullmoveNumber(fen);
  return getTurn(fen) === 'black' ? `${nextNumber}.` : `${nextNumber - 1}...`;
}
