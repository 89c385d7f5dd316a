// Storage of a game's nodes: a persistent array, indexed by node id, in three levels of plain arrays.
// Replacing a node copies three short arrays whatever the tree's size, and shares all the rest.

const LEVEL_BITS = 5;
const LEVEL_WIDTH = 1 << LEVEL_BITS;
const LEVEL_MASK = LEVEL_WIDTH - 1;

const EMPTY_LIST = Object.freeze([]);
const NO_COMMANDS = Object.freeze({});

export function createNode(id, parent, { san, uci, fen }) {
  return {
    id,
    parentId: parent ? parent.id : null,
    ply: parent ? parent.ply + 1 : 0,
    san,
    uci,
    fen,
    children: EMPTY_LIST,
    comment: '',
    commentBefore: '',
    nags: EMPTY_LIST,
    arrows: EMPTY_LIST,
    squares: EMPTY_LIST,
    clockSeconds: null,
    commands: NO_COMMANDS,
  };
}

export function createRootNode(fen) {
  return createNode(0, null, { san: null, uci: null, fen });
}

function groupIntoLevel(items) {
  const groups = [];
  for (let start = 0; start < items.length; start += LEVEL_WIDTH) {
    groups.push(items.slice(start, start + LEVEL_WIDTH));
  }
  return groups;
}

/** Builds a tree from `nodes`, in which each node's index is its id. */
export function createMoveTree(nodes) {
  return { nextNodeId: nodes.length, blocks: groupIntoLevel(groupIntoLevel(nodes)) };
}

export function readNode({ blocks }, id) {
  return blocks[id >> (2 * LEVEL_BITS)]?.[(id >> LEVEL_BITS) & LEVEL_MASK]?.[id & LEVEL_MASK];
}

function replaceItem(items, index, item) {
  // Not slice(), which leaves its fast path on the frozen arrays that the app's store holds.
  const copy = [...items];
  copy[index] = item;
  return copy;
}

/** Returns a tree in which `node` replaces the node with its id, or follows the last one. */
export function writeNode({ nextNodeId, blocks }, node) {
  const blockIndex = node.id >> (2 * LEVEL_BITS);
  const pageIndex = (node.id >> LEVEL_BITS) & LEVEL_MASK;
  const block = blocks[blockIndex] ?? EMPTY_LIST;
  const page = replaceItem(block[pageIndex] ?? EMPTY_LIST, node.id & LEVEL_MASK, node);
  return {
    nextNodeId: Math.max(nextNodeId, node.id + 1),
    blocks: replaceItem(blocks, blockIndex, replaceItem(block, pageIndex, page)),
  };
}

function listDifferentPairs([left = EMPTY_LIST, right = EMPTY_LIST]) {
  const pairs = [];
  for (let index = 0; index < Math.max(left.length, right.length); index++) {
    if (left[index] !== right[index]) pairs.push([left[index], right[index]]);
  }
  return pairs;
}

/** Lists the ids whose nodes differ between two trees, without visiting the arrays they share. */
export function diffMoveTrees(leftTree, rightTree) {
  return listDifferentPairs([leftTree.blocks, rightTree.blocks])
    .flatMap(listDifferentPairs)
    .flatMap(listDifferentPairs)
    .map(([left, right]) => (left ?? right).id);
}
