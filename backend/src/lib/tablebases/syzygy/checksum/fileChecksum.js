// The checksum in the last 16 bytes of a Syzygy file: a hash of the hashes of its 16 MB chunks.
import { computeCityHash128 } from './cityHash128.js';
import { computeCityHashCrc256 } from './cityHashCrc256.js';
import { WORD_SIZE } from './words.js';

export const CHECKSUM_SIZE = 16;
export const CHUNK_SIZE = 2 ** 24;
/** The checksum starts at a multiple of this. */
export const CONTENT_ALIGNMENT = 64;

const MAX_CITY_HASH_128_BYTES = 900;

/** `chunk` must start and end at multiples of 8 bytes in its ArrayBuffer. */
export const hashChunk = ({ buffer, byteOffset, length }) =>
  computeCityHashCrc256(new BigUint64Array(buffer, byteOffset, length / WORD_SIZE));

export function combineChunkHashes(chunkHashes) {
  const words = BigUint64Array.from(chunkHashes.flatMap((hash) => [...hash]));
  const checksum =
    words.byteLength <= MAX_CITY_HASH_128_BYTES
      ? computeCityHash128(words)
      : computeCityHashCrc256(words).slice(2);
  return Buffer.from(checksum.buffer);
}
