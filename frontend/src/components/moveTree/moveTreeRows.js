// Lays a game out as the rows of a virtualised list, rebuilding only the lines that an edit touched.
// A row is `{ key, type, depth }` plus `nodeId` and `text` for a comment, or `nodes`, `fold` and
// `isContinuation` for as many moves as fit side by side.
import {
  getLineTo,
  getNode,
  listChangedNodeIds,
  ROOT_NODE_ID,
} from '@rookscout/core/chess/game.js';
import { estimateMoveWidth, FOLD_BUTTON_WIDTH, getLineWidth } from './moveTreeMetrics.js';

const MAX_UNFOLDED_DEPTH = 2;
// A larger variation would put screens of moves between two moves of the line that it leaves.
const MAX_UNFOLDED_PLY_COUNT = 40;
const FOLDED_PLY_COUNT = 3;

/** Counts the moves from `firstNodeId` on, in all its lines, and stops once past `limit`. */
function hasMoreMovesThan(game, firstNodeId, limit) {
  const nodeIds = [firstNodeId];
  for (let index = 0; index < nodeIds.length && nodeIds.length <= limit; index++) {
    nodeIds.push(...getNode(game, nodeIds[index]).children);
  }
  return nodeIds.length > limit;
}

/** `foldOverrides` maps a variation's first node id to whether it is folded. */
function isVariationFolded({ game, foldOverrides }, firstNodeId, depth) {
  if (foldOverrides.has(firstNodeId)) return foldOverrides.get(firstNodeId);
  return depth > MAX_UNFOLDED_DEPTH || hasMoreMovesThan(game, firstNodeId, MAX_UNFOLDED_PLY_COUNT);
}

function createCommentRow(node, field, depth) {
  return { key: `${field}-${node.id}`, type: 'comment', depth, nodeId: node.id, text: node[field] };
}

/** Returns the ids of the variations that are printed after `node`. */
function listAlternatives(game, node) {
  const siblingIds = getNode(game, node.parentId).children;
  return siblingIds[0] === node.id ? siblingIds.slice(1) : [];
}

/** Lists the moves from `firstNodeId` up to the first comment or variation, `maxCount` at most. */
function listAdjacentMoves(game, firstNodeId, maxCount = Infinity) {
  let node = getNode(game, firstNodeId);
  const nodes = [node];
  while (
    node.children.length > 0 &&
    nodes.length < maxCount &&
    !node.comment &&
    listAlternatives(game, node).length === 0
  ) {
    node = getNode(game, node.children[0]);
    if (node.commentBefore) break;
    nodes.push(node);
  }
  return nodes;
}

function createMovesRow(nodes, depth, isContinuation = false) {
  return { key: `moves-${nodes[0].id}`, type: 'moves', depth, nodes, fold: null, isContinuation };
}

function appendMovesRows(rows, { listWidth, fontScale }, nodes, depth) {
  const lineWidth = getLineWidth(listWidth, depth);
  let freeWidth = 0;
  nodes.forEach((node, index) => {
    const followsMove = index > 0;
    const moveWidth = estimateMoveWidth(node, { followsMove, fontScale });
    if (moveWidth <= freeWidth) {
      rows.at(-1).nodes.push(node);
    } else {
      rows.push(createMovesRow([node], depth, followsMove));
      const mayHaveFoldButton = depth > 0 && !followsMove;
      freeWidth = lineWidth - (mayHaveFoldButton ? FOLD_BUTTON_WIDTH : 0);
    }
    freeWidth -= moveWidth;
  });
}

function appendLineRows(rows, context, firstNodeId, depth) {
  const { game } = context;
  for (let nodeId = firstNodeId; nodeId !== undefined;) {
    const nodes = listAdjacentMoves(game, nodeId);
    const [firstNode] = nodes;
    const lastNode = nodes.at(-1);
    if (firstNode.commentBefore) rows.push(createCommentRow(firstNode, 'commentBefore', depth));
    appendMovesRows(rows, context, nodes, depth);
    if (lastNode.comment) rows.push(createCommentRow(lastNode, 'comment', depth));
    for (const variationId of listAlternatives(game, lastNode)) {
      for (const nestedRow of getVariationRows(context, variationId, depth + 1)) {
        rows.push(nestedRow);
      }
    }
    nodeId = lastNode.children[0];
  }
  return rows;
}

function buildVariationRows(context, firstNodeId, depth) {
  const firstNodes = listAdjacentMoves(context.game, firstNodeId, FOLDED_PLY_COUNT);
  const lastNode = firstNodes.at(-1);
  const isFoldable =
    lastNode.children.length > 0 || listAlternatives(context.game, lastNode).length > 0;
  if (isFoldable && isVariationFolded(context, firstNodeId, depth)) {
    return [{ ...createMovesRow(firstNodes, depth), fold: 'folded', startsVariation: true }];
  }
  const rows = appendLineRows([], context, firstNodeId, depth);
  if (isFoldable) rows.find((row) => row.type === 'moves').fold = 'unfolded';
  rows[0].startsVariation = true;
  return rows;
}

function getVariationRows(context, firstNodeId, depth) {
  const { cache } = context;
  if (cache.get(firstNodeId)?.depth !== depth) {
    cache.set(firstNodeId, { depth, rows: buildVariationRows(context, firstNodeId, depth) });
  }
  return cache.get(firstNodeId).rows;
}

/** Evicts every variation that contains one of `nodeIds`. */
function invalidateAncestors({ game, cache }, nodeIds) {
  const visitedIds = new Set();
  for (const changedId of nodeIds) {
    let node = getNode(game, changedId);
    while (node !== undefined && node.parentId !== null && !visitedIds.has(node.id)) {
      visitedIds.add(node.id);
      cache.delete(node.id);
      node = getNode(game, node.parentId);
    }
  }
}

/** Returns `buildRows(game, foldOverrides)`, which caches variations between calls. */
export function createRowBuilder({ listWidth, fontScale }) {
  const cache = new Map();
  let previous = null;

  return function buildRows(game, foldOverrides) {
    const context = { game, foldOverrides, cache, listWidth, fontScale };
    if (previous !== null) {
      const toggledIds = [...foldOverrides.keys()].filter(
        (nodeId) => foldOverrides.get(nodeId) !== previous.foldOverrides.get(nodeId),
      );
      invalidateAncestors(context, [...listChangedNodeIds(previous.game, game), ...toggledIds]);
    }
    previous = context;

    const root = getNode(game, ROOT_NODE_ID);
    const rows = root.comment ? [createCommentRow(root, 'comment', 0)] : [];
    return appendLineRows(rows, context, root.children[0], 0);
  };
}

export function findRowIndex(rows, node) {
  return rows.findIndex((row) => row.nodes?.[node.ply - row.nodes[0].ply] === node);
}

/** Returns `foldOverrides` with the variations around `nodeId` unfolded; the same Map if all are. */
export function unfoldLineTo(game, nodeId, foldOverrides) {
  const foldedIds = getLineTo(game, nodeId)
    .filter((node) => getNode(game, node.parentId).children[0] !== node.id)
    .filter((node, index) => isVariationFolded({ game, foldOverrides }, node.id, index + 1))
    .map((node) => node.id);
  if (foldedIds.length === 0) return foldOverrides;
  return new Map([...foldOverrides, ...foldedIds.map((foldedId) => [foldedId, false])]);
}
