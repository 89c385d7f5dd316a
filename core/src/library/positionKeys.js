// 32-bit hashes of positions. They only select candidates: every hit is checked against the game.
import { listNodes } from '../chess/game.js';

const FNV_OFFSET_BASIS = 0x811c9dc5 | 0;
const FNV_PRIME = 0x01000193;
const FINAL_MULTIPLIER = 0x85ebca6b | 0;
const { imul } = Math;

/** FNV-1a of the first `length` characters, with a final mix so that the high bits are even. */
export function hashText(text, length = text.length) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < length; index++) {
    hash = imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return imul(hash ^ (hash >>> 16), FINAL_MULTIPLIER);
}

/** Hashes the fenKey of a canonical FEN, which is all but its two counters. */
export function computePositionKey(fen) {
  return hashText(fen, fen.lastIndexOf(' ', fen.lastIndexOf(' ') - 1));
}

export function encodeWords(words) {
  return new Uint8Array(Int32Array.from(words).buffer);
}

export function decodeWords(bytes) {
  // The copy aligns bytes that a database driver returned as part of a larger buffer.
  return new Int32Array(new Uint8Array(bytes).buffer);
}

/** Returns the keys of all positions of `game`, sidelines included, as bytes. */
export function listPositionKeys(game) {
  return encodeWords(listNodes(game).map((node) => computePositionKey(node.fen)));
}
