import { on } from 'node:events';
import { Worker } from 'node:worker_threads';

const WORKER_URL = new URL('./zstdWorker.js', import.meta.url);

/** Decompresses on a thread of its own, which works ahead while the caller handles the output. */
export async function* decompressZstd(filePath, onBytesRead) {
  const unreadBlockCount = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const worker = new Worker(WORKER_URL, { workerData: { filePath, unreadBlockCount } });
  try {
    for await (const [{ bytes, readByteCount }] of on(worker, 'message', { close: ['exit'] })) {
      Atomics.sub(unreadBlockCount, 0, 1);
      Atomics.notify(unreadBlockCount, 0);
      onBytesRead(readByteCount);
      yield bytes;
    }
  } finally {
    await worker.terminate();
  }
}
