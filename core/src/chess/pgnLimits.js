// The largest game that the PGN reader accepts, and so the largest that may be stored.
import { getNode, listNodes } from './game.js';

export const MAX_GAME_LENGTH = 2_000_000;
export const MAX_NODE_COUNT = 100_000;
export const MAX_VARIATION_DEPTH = 250;
export const MAX_CHILD_COUNT = 500;

/** Tells whether the reader would accept `pgn`, the text of `game`. */
export function isWithinPgnLimits(game, pgn) {
  if (pgn.length > MAX_GAME_LENGTH) return false;
  if (game.moveTree.nextNodeId <= MAX_VARIATION_DEPTH) return true;

  const depthsById = new Map();
  for (const { id, parentId, children } of listNodes(game)) {
    const startsVariation = parentId !== null && getNode(game, parentId).children[0] !== id;
    const depth = (depthsById.get(parentId) ?? 0) + (startsVariation ? 1 : 0);
    if (depth > MAX_VARIATION_DEPTH || children.length > MAX_CHILD_COUNT) return false;
    depthsById.set(id, depth);
  }
  return depthsById.size <= MAX_NODE_COUNT;
}
