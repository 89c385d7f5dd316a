// Stores rows as chunks. Each function returns the `{ id, kind, sizeBytes, sha256 }` of its chunks.
import { createHash } from 'node:crypto';
import { ByteWriter } from '@rookscout/core/masters/bytes.js';
import { writeChunkRow } from '@rookscout/core/masters/pack/packFormat.js';

// Small enough that a device stores one without a visible pause, and refetches little.
const CHUNK_BYTES = 1024 * 1024;

async function insertChunk(client, kind, bytes) {
  const { rows } = await client.query(
    'INSERT INTO offline_pack_chunks (data) VALUES ($1) RETURNING id',
    [bytes],
  );
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { id: rows[0].id, kind, sizeBytes: bytes.length, sha256 };
}

/** `rowBatches` is an (async) iterable of iterables of `{ id, bytes }`, by ascending id. */
export async function writeBlobChunks(client, kind, rowBatches) {
  const chunks = [];
  const writer = new ByteWriter();
  let previousId = 0;
  for await (const rows of rowBatches) {
    for (const row of rows) {
      writeChunkRow(writer, row, previousId);
      previousId = row.id;
      if (writer.length < CHUNK_BYTES) continue;
      chunks.push(await insertChunk(client, kind, writer.toBytes()));
      writer.length = 0;
      previousId = 0;
    }
  }
  if (writer.length > 0) chunks.push(await insertChunk(client, kind, writer.toBytes()));
  return chunks;
}

/** `jsonRows` is an (async) iterable of JSON texts. A chunk is an array, which SQLite reads itself. */
export async function writeJsonChunks(client, kind, jsonRows) {
  const chunks = [];
  let pending = [];
  let pendingLength = 0;
  async function flush() {
    chunks.push(await insertChunk(client, kind, Buffer.from(`[${pending.join()}]`)));
    pending = [];
    pendingLength = 0;
  }

  for await (const jsonRow of jsonRows) {
    pending.push(jsonRow);
    pendingLength += jsonRow.length;
    if (pendingLength >= CHUNK_BYTES) await flush();
  }
  if (pending.length > 0) await flush();
  return chunks;
}
