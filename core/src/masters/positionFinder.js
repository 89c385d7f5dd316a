// Finds one position in many games. Games that reach an opening position mostly begin with the same
// moves, so each result is cached in a trie, under the move bytes that its replay read.
import { FIELDS, HEADER_BYTES, readField } from './gameHeader.js';
import { GameReplay } from './GameReplay.js';

const replay = new GameReplay();

/** Inner nodes are Maps by byte, and a leaf is `{ found }`. */
function findLeaf(root, bytes) {
  let node = root;
  for (let offset = HEADER_BYTES; node instanceof Map; offset++) node = node.get(bytes[offset]);
  return node;
}

function addLeaf(root, bytes, endOffset, leaf) {
  let node = root;
  for (let offset = HEADER_BYTES; offset < endOffset - 1; offset++) {
    if (!node.has(bytes[offset])) node.set(bytes[offset], new Map());
    node = node.get(bytes[offset]);
  }
  node.set(bytes[endOffset - 1], leaf);
}

/** Returns `findPosition(bytes)`, which answers as GameReplay's does. */
export function createPositionFinder(position) {
  const root = new Map();
  return function findPosition(bytes) {
    // The bytes of a start FEN could be mistaken for moves.
    if (readField(bytes, FIELDS.hasStartFen)) return replay.findPosition(bytes, position);
    const leaf = findLeaf(root, bytes);
    if (leaf) return leaf.found;
    const found = replay.findPosition(bytes, position);
    // A replay that reached the end of its game says nothing about a longer game.
    if (replay.reader.hasMore()) addLeaf(root, bytes, replay.reader.offset, { found });
    return found;
  };
}
