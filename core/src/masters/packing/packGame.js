// Packs PGN games, for the loader and for a user's own games on the device.
import { HEADER_BYTES } from '../gameHeader.js';
import { encodeMainLine } from './mainLine.js';

export const MAX_PLY_COUNT = 2000;

const BLANK_HEADER = new Uint8Array(HEADER_BYTES);

function findProblem({ problem, plyCount }) {
  if (plyCount === 0) return { code: 'no_moves' };
  return plyCount > MAX_PLY_COUNT ? { code: 'too_many_moves' } : problem;
}

/**
 * Appends the tokenizer's current game to a ByteWriter and returns `{ tags }`, or appends nothing
 * and returns `{ problem }`.
 */
export function packGame(writer, tokenizer, headerEncoder) {
  const offset = writer.length;
  writer.writeBytes(BLANK_HEADER);
  const game = encodeMainLine(writer, tokenizer);
  const problem = findProblem(game);
  if (problem) {
    writer.length = offset;
    return { problem };
  }
  headerEncoder.encode(writer.bytes.subarray(offset), game);
  return game;
}
