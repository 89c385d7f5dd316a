import { on } from 'node:events';
import { Worker } from 'node:worker_threads';

const READ_AHEAD_CHUNK_COUNT = 8;

/** Decompresses on a thread of its own, which works ahead while the caller handles the output. */
export async function* decompressZstd(chunks) {
  const worker = new Worker(new URL('./zstdWorker.js', import.meta.url));
  const replies = on(worker, 'message');
  let pendingCount = 0;

  function sendChunk(message) {
    worker.postMessage(message);
    pendingCount++;
  }

  async function receiveOutput() {
    const [output] = (await replies.next()).value;
    pendingCount--;
    return output;
  }

  try {
    for await (const chunk of chunks) {
      sendChunk({ chunk, isLast: false });
      if (pendingCount > READ_AHEAD_CHUNK_COUNT) yield* await receiveOutput();
    }
    sendChunk({ chunk: new Uint8Array(0), isLast: true });
    for (let count = pendingCount; count > 0; count--) yield* await receiveOutput();
  } finally {
    await worker.terminate();
  }
}
