// Opens the files that an operator loads: plain, .gz, .zst or .zip, by their extension.
//   for await (const { name, stream } of openInputStreams(filePath, { entryPattern })) …
import { createReadStream } from 'node:fs';
import { access, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline, Readable } from 'node:stream';
import { crc32, createGunzip } from 'node:zlib';
import { AppError } from '@rookscout/core/contracts/errors.js';
import yauzl from 'yauzl';
import { decompressZstd } from './decompressZstd.js';

const CHUNK_BYTES = 256 * 1024;

async function* readChunks(filePath, onBytesRead) {
  for await (const chunk of createReadStream(filePath, { highWaterMark: CHUNK_BYTES })) {
    onBytesRead(chunk.length);
    yield chunk;
  }
}

function decompressFile(filePath, extension, onBytesRead) {
  if (extension === '.zst') return decompressZstd(filePath, onBytesRead);
  const chunks = readChunks(filePath, onBytesRead);
  // The callback is empty because pipeline also raises any error on the stream that it returns.
  if (extension === '.gz') {
    return pipeline(chunks, createGunzip({ chunkSize: CHUNK_BYTES }), () => {});
  }
  return chunks;
}

async function* openZipEntries(filePath, entryPattern, onBytesRead) {
  const zipFile = await yauzl.openPromise(filePath);
  let entryCount = 0;
  for await (const entry of zipFile.eachEntry()) {
    if (!entryPattern.test(entry.fileName) || entry.fileName.startsWith('__MACOSX/')) continue;
    entryCount++;
    const stream = await zipFile.openReadStreamPromise(entry);
    yield { name: entry.fileName, chunks: readEntryChunks(stream, entry, onBytesRead) };
  }
  if (entryCount === 0) {
    throw new AppError('invalid_request', `${filePath} has no entry that matches ${entryPattern}`);
  }
}

// yauzl does not verify checksums, and damaged data often still inflates.
async function* readEntryChunks(stream, entry, onBytesRead) {
  let checksum = 0;
  for await (const chunk of stream) {
    onBytesRead(Math.floor((chunk.length * entry.compressedSize) / entry.uncompressedSize));
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error(`CRC-32 mismatch in ${entry.fileName}`);
}

/** Any error but an AppError or a file system error comes from decompression. */
function toInputError(error, filePath) {
  if (error instanceof AppError || error.syscall) return error;
  const problem = `is damaged, incomplete or not a ${path.extname(filePath)} file`;
  return new AppError('invalid_request', `${filePath} ${problem}`);
}

async function* mapChunkErrors(chunks, filePath) {
  try {
    for await (const chunk of chunks) yield chunk;
  } catch (error) {
    throw toInputError(error, filePath);
  }
}

/**
 * Yields the decompressed byte stream of a file, or of each zip entry whose name matches
 * `entryPattern`. Consume each stream before the next. `onBytesRead(count)` reports progress
 * through the file as stored, in increments.
 */
export async function* openInputStreams(filePath, { entryPattern, onBytesRead = () => {} }) {
  await access(filePath);
  const extension = path.extname(filePath).toLowerCase();
  const inputs =
    extension === '.zip'
      ? openZipEntries(filePath, entryPattern, onBytesRead)
      : [
          {
            name: path.basename(filePath),
            chunks: decompressFile(filePath, extension, onBytesRead),
          },
        ];
  try {
    for await (const { name, chunks } of inputs) {
      yield {
        name,
        stream: Readable.from(mapChunkErrors(chunks, filePath), { objectMode: false }),
      };
    }
  } catch (error) {
    throw toInputError(error, filePath);
  }
}

/** Resolves to an `onBytesRead` that reports `{ stage, completed, total }` over all `filePaths`. */
export async function createReadProgress(filePaths, stage, onProgress) {
  const fileStats = await Promise.all(filePaths.map((filePath) => stat(filePath)));
  const total = fileStats.reduce((sum, { size }) => sum + size, 0);
  let completed = 0;
  return (byteCount) => {
    completed += byteCount;
    onProgress({ stage, completed, total });
  };
}
