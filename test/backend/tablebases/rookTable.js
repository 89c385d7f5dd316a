// A synthetic KRvK.rtbw of any size, in which White to move wins and Black to move loses.
import { open } from 'node:fs/promises';
import path from 'node:path';
import {
  CHUNK_SIZE,
  combineChunkHashes,
  hashChunk,
} from '../../../backend/src/lib/tablebases/syzygy/checksum/fileChecksum.js';
import { computePageChecksums } from '../../../backend/src/lib/tablebases/syzygy/scanFile.js';

export const ROOK_WIN_FEN = '8/8/8/4k3/8/8/8/KR6 w - - 0 1';
export const BLOCK_SIZE = 65_536;

const VALUE_COUNT = 31_336;

function formatInteger(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value);
  return bytes.toString('hex');
}

function buildHeader(blockCount) {
  const fields = {
    magicAndFlags: '71e8235d 01',
    pieceOrder: '00 6644ee 00',
    whiteLayout: `00 10 0f 00 ${formatInteger(blockCount)}`,
    whiteCode: '01 01 0000',
    drawAndWinSymbols: '0200 02f0ff 04f0ff',
    blackAlwaysLoses: '80 00',
    sparseIndex: `${formatInteger(blockCount - 1)} 0040`,
    blockLengths: '0000'.repeat(blockCount),
  };
  const header = Buffer.from(Object.values(fields).join('').replaceAll(' ', ''), 'hex');
  header.writeUInt16LE(VALUE_COUNT - 1, header.length - 2);
  return header;
}

/** Maps the chunks of `file`. Those between the second and the last two are zeros, like the second. */
async function mapChunks(file, transform) {
  const { size } = await file.stat();
  const results = [];
  for (let position = 0; position < size; position += CHUNK_SIZE) {
    if (results.length >= 2 && position + 2 * CHUNK_SIZE < size) {
      results.push(results[1]);
    } else {
      const chunk = Buffer.alloc(Math.min(CHUNK_SIZE, size - position));
      await file.read(chunk, { position });
      results.push(transform(chunk));
    }
  }
  return results;
}

/** Writes a sparse file whose values are all in the last block, and returns its page checksums. */
export async function writeRookTable(directory, { blockCount = 1 } = {}) {
  const header = buildHeader(blockCount);
  const lastBlock = Buffer.alloc(BLOCK_SIZE).fill(0xff, 0, VALUE_COUNT / 8);
  const contentSize = Math.ceil(header.length / 64) * 64 + blockCount * BLOCK_SIZE;

  const file = await open(path.join(directory, 'KRvK.rtbw'), 'w+');
  await file.write(header);
  await file.write(lastBlock, { position: contentSize - BLOCK_SIZE });
  await file.write(combineChunkHashes(await mapChunks(file, hashChunk)), { position: contentSize });
  const pageChecksums = Buffer.concat(await mapChunks(file, computePageChecksums));
  await file.close();
  return pageChecksums;
}
