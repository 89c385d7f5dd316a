// Decompresses one Zstandard file, and posts each block as `{ bytes, readByteCount }`.
import { createReadStream } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import { Decompress } from 'fzstd';

// A block holds at most 128 KiB, so this bounds memory whatever the compression ratio.
const MAX_UNREAD_BLOCKS = 128;

const { filePath, unreadBlockCount } = workerData;
let readByteCount = 0;

const decompressor = new Decompress((bytes) => {
  Atomics.wait(unreadBlockCount, 0, MAX_UNREAD_BLOCKS);
  Atomics.add(unreadBlockCount, 0, 1);
  parentPort.postMessage({ bytes, readByteCount });
  readByteCount = 0;
});

for await (const chunk of createReadStream(filePath)) {
  readByteCount += chunk.length;
  decompressor.push(chunk);
}
decompressor.push(new Uint8Array(0), true);
