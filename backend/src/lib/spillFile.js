// A temporary file for data that does not fit in memory. All threads can append to it and read it.
import { randomUUID } from 'node:crypto';
import { readSync, writeSync } from 'node:fs';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs `operation(spillFile)`. The file is unlinked at once, so a killed process leaves nothing. */
export async function withSpillFile(operation) {
  const filePath = path.join(tmpdir(), `rookscout-spill-${randomUUID()}`);
  const handle = await open(filePath, 'wx+');
  try {
    await unlink(filePath);
    const byteCount = new BigInt64Array(new SharedArrayBuffer(BigInt64Array.BYTES_PER_ELEMENT));
    return await operation({ descriptor: handle.fd, byteCount });
  } finally {
    await handle.close();
  }
}

/** Appends a typed array, and returns its position in the file. */
export function appendArray({ descriptor, byteCount }, array) {
  const position = Number(Atomics.add(byteCount, 0, BigInt(array.byteLength)));
  for (let offset = 0; offset < array.byteLength;) {
    offset += writeSync(descriptor, array, offset, array.byteLength - offset, position + offset);
  }
  return position;
}

/** Fills a typed array with the bytes at `position`, and returns it. */
export function readArray({ descriptor }, position, array) {
  const readCount = readSync(descriptor, array, 0, array.byteLength, position);
  if (readCount !== array.byteLength) {
    throw new Error(`Read ${readCount} of ${array.byteLength} bytes at spill position ${position}`);
  }
  return array;
}
