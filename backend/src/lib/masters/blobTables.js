// Bulk transfer to and from the two (id, data) tables.
import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';

const COPY_HEADER = Buffer.from('PGCOPY\n\xff\r\n\0\0\0\0\0\0\0\0\0', 'latin1');
const COPY_TRAILER = Buffer.from([0xff, 0xff]);
const COLUMN_COUNT = 2;
const MAX_ROW_PREFIX_BYTES = 18;
const CHUNK_BYTES = 256 * 1024;
const SCAN_PAGE_SIZE = 20_000;

function writeRow(chunk, start, { id, bytes }, idLength) {
  let offset = chunk.writeInt16BE(COLUMN_COUNT, start);
  offset = chunk.writeInt32BE(idLength, offset);
  if (idLength === 8) offset = chunk.writeInt32BE(Math.floor(id / 2 ** 32), offset);
  offset = chunk.writeUInt32BE(id >>> 0, offset);
  offset = chunk.writeInt32BE(bytes.length, offset);
  chunk.set(bytes, offset);
  return offset + bytes.length;
}

/** Encodes rows in PostgreSQL's binary COPY format. */
async function* encodeRows(rowBatches, idLength) {
  let chunk = COPY_HEADER;
  let length = COPY_HEADER.length;
  for await (const rows of rowBatches) {
    for (const row of rows) {
      const maxRowLength = MAX_ROW_PREFIX_BYTES + row.bytes.length;
      if (length + maxRowLength > chunk.length) {
        yield chunk.subarray(0, length);
        chunk = Buffer.allocUnsafe(Math.max(CHUNK_BYTES, maxRowLength));
        length = 0;
      }
      length = writeRow(chunk, length, row, idLength);
    }
  }
  yield Buffer.concat([chunk.subarray(0, length), COPY_TRAILER]);
}

function copyRows(client, tableName, idLength, rowBatches) {
  const copyStream = client.query(copyFrom(`COPY ${tableName} (id, data) FROM STDIN BINARY`));
  return pipeline(encodeRows(rowBatches, idLength), copyStream);
}

/** `rowBatches` is an (async) iterable of iterables of `{ id, bytes }`. */
export const insertGames = (client, rowBatches) => copyRows(client, 'master_games', 4, rowBatches);

export const insertIndexRows = (client, rowBatches) =>
  copyRows(client, 'master_index', 8, rowBatches);

/** Calls `visit(id, bytes)` for each stored game in the id range, in ascending order. */
export async function scanGames(client, { firstId, lastId }, visit) {
  for (let pageStart = firstId; pageStart <= lastId; pageStart += SCAN_PAGE_SIZE) {
    const { rows } = await client.query({
      text: 'SELECT id, data FROM master_games WHERE id BETWEEN $1 AND $2 ORDER BY id',
      values: [pageStart, Math.min(lastId, pageStart + SCAN_PAGE_SIZE - 1)],
      rowMode: 'array',
    });
    for (const [id, bytes] of rows) visit(id, bytes);
  }
}
