// Opens the files that an operator loads: plain, .gz, .zst or .zip, by their extension.
//   for await (const { name, stream } of openInputStreams(filePath, { entryPattern })) …
import { createReadStream } from 'node:fs';
import { access } from 'node:fs/promises';
import path from 'node:path';
import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { Decompress } from 'fzstd';
import yauzl from 'yauzl';

const CHUNK_BYTES = 256 * 1024;

async function* readChunks(filePath, onBytesRead) {
  for await (const chunk of createReadStream(filePath, { highWaterMark: CHUNK_BYTES })) {
    onBytesRead(chunk.length);
    yield chunk;
  }
}

async function* decompressZstd(chunks) {
  const output = [];
  const decompressor = new Decompress((bytes) => output.push(bytes));
  for await (const chunk of chunks) {
    decompressor.push(chunk);
    yield* output.splice(0);
  }
  decompressor.push(new Uint8Array(0), true);
  yield* output;
}

const toByteStream = (chunks) => Readable.from(chunks, { objectMode: false });

function openStream(filePath, extension, onBytesRead) {
  const chunks = readChunks(filePath, onBytesRead);
  if (extension === '.zst') return toByteStream(decompressZstd(chunks));
  // The callback is empty because pipeline also raises any error on the stream that it returns.
  if (extension === '.gz') {
    return pipeline(chunks, createGunzip({ chunkSize: CHUNK_BYTES }), () => {});
  }
  return toByteStream(chunks);
}

async function* openZipEntries(filePath, entryPattern, onBytesRead) {
  const zipFile = await yauzl.openPromise(filePath);
  let entryCount = 0;
  for await (const entry of zipFile.eachEntry()) {
    if (!entryPattern.test(entry.fileName) || entry.fileName.startsWith('__MACOSX/')) continue;
    entryCount++;
    const stream = await zipFile.openReadStreamPromise(entry);
    yield {
      name: entry.fileName,
      stream: toByteStream(reportEntryProgress(stream, entry, onBytesRead)),
    };
  }
  if (entryCount === 0) throw new Error(`The archive has no entry that matches ${entryPattern}`);
}

async function* reportEntryProgress(stream, entry, onBytesRead) {
  for await (const chunk of stream) {
    onBytesRead(Math.floor((chunk.length * entry.compressedSize) / entry.uncompressedSize));
    yield chunk;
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
  if (extension === '.zip') yield* openZipEntries(filePath, entryPattern, onBytesRead);
  else {
    yield { name: path.basename(filePath), stream: openStream(filePath, extension, onBytesRead) };
  }
}
