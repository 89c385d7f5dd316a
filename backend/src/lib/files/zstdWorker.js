// Answers each `{ chunk, isLast }` of one Zstandard stream with an array of decompressed chunks.
import { parentPort } from 'node:worker_threads';
import { Decompress } from 'fzstd';

const output = [];
const decompressor = new Decompress((bytes) => output.push(bytes));

parentPort.on('message', ({ chunk, isLast }) => {
  decompressor.push(chunk, isLast);
  parentPort.postMessage(output.splice(0));
});
