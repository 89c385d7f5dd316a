// Compresses blocks of entries. Both directions avoid holding on to zlib's larger output buffer.
import { constants, deflateSync, inflateSync } from 'node:zlib';
import { BLOCK_SIZE } from './TableLayout.js';

export const compressBlock = (entries) =>
  new Uint8Array(deflateSync(entries, { level: constants.Z_BEST_SPEED }));

/** Throws if `data` fails zlib's checksum. */
export const decompressBlock = (data) => inflateSync(data, { chunkSize: BLOCK_SIZE });
