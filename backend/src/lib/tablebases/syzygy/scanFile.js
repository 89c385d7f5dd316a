// Reads a whole Syzygy file to check it against its checksum and its name. This is CPU-bound.
import { open } from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import {
  CHECKSUM_SIZE,
  CHUNK_SIZE,
  combineChunkHashes,
  CONTENT_ALIGNMENT,
  hashChunk,
} from './checksum/fileChecksum.js';
import { readSections } from './readSections.js';
import { DamagedFileError, PAGE_CHECKSUM_SIZE, PAGE_SIZE, TableFile } from './TableFile.js';

export function computePageChecksums(bytes) {
  const pageCount = Math.ceil(bytes.length / PAGE_SIZE);
  const checksums = Buffer.alloc(pageCount * PAGE_CHECKSUM_SIZE);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = bytes.subarray(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
    checksums.writeUInt32LE(crc32(page), pageIndex * PAGE_CHECKSUM_SIZE);
  }
  return checksums;
}

async function scanChunks(file, onChunk) {
  const { size } = await file.stat();
  if (size < CONTENT_ALIGNMENT || size % CONTENT_ALIGNMENT !== CHECKSUM_SIZE) return null;
  const buffer = Buffer.alloc(Math.min(size, CHUNK_SIZE));
  const chunkHashes = [];
  const pageChecksums = [];
  let chunk;
  for (let position = 0; position < size; position += CHUNK_SIZE) {
    chunk = buffer.subarray(0, size - position);
    const { bytesRead } = await file.read(chunk, { position });
    if (bytesRead < chunk.length) return null;
    const content = chunk.subarray(0, size - CHECKSUM_SIZE - position);
    if (content.length > 0) chunkHashes.push(hashChunk(content));
    pageChecksums.push(computePageChecksums(chunk));
    onChunk?.(chunk);
  }
  const isIntact = combineChunkHashes(chunkHashes).equals(chunk.subarray(-CHECKSUM_SIZE));
  return isIntact ? Buffer.concat(pageChecksums) : null;
}

/** The checksum does not cover the name, so it also matches for a copy of another table. */
function hasMatchingHeader(filePath, pageChecksums) {
  const file = new TableFile(filePath, pageChecksums, new Map());
  try {
    readSections(file, ...path.basename(filePath).split('.'));
    return true;
  } catch (error) {
    if (error instanceof DamagedFileError) return false;
    throw error;
  }
}

/** Returns the checksums of the file's pages, or null if it is damaged. */
export async function scanFile({ filePath, onChunk }) {
  const file = await open(filePath);
  const pageChecksums = await scanChunks(file, onChunk).finally(() => file.close());
  return pageChecksums && hasMatchingHeader(filePath, pageChecksums) ? pageChecksums : null;
}
