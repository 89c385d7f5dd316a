// PostgreSQL's binary formats, for bulk transfer of tables with an integer key and one value.
import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';

const COPY_HEADER = Buffer.from('PGCOPY\n\xff\r\n\0\0\0\0\0\0\0\0\0', 'latin1');
const COPY_TRAILER = Buffer.from([0xff, 0xff]);
const COLUMN_COUNT = 2;
const MAX_ROW_PREFIX_BYTES = 18;
const CHUNK_BYTES = 256 * 1024;

const BYTEA_OID = 17;
const ARRAY_HEADER_BYTES = 20;
const NULL_LENGTH = -1;

/** A missing element is NULL. */
export function encodeByteaArray(elements) {
  let length = ARRAY_HEADER_BYTES;
  for (const element of elements) length += 4 + (element?.length ?? 0);
  const buffer = Buffer.allocUnsafe(length);
  let offset = 0;
  // Dimension count, whether NULLs may occur, element type, length, lower bound.
  for (const value of [1, 1, BYTEA_OID, elements.length, 0]) {
    offset = buffer.writeInt32BE(value, offset);
  }
  for (const element of elements) {
    offset = buffer.writeInt32BE(element?.length ?? NULL_LENGTH, offset);
    if (element === undefined) continue;
    buffer.set(element, offset);
    offset += element.length;
  }
  return buffer;
}

export function decodeByteaArray(buffer) {
  const elements = [];
  for (let offset = ARRAY_HEADER_BYTES; offset < buffer.length;) {
    const length = buffer.readInt32BE(offset);
    offset += 4;
    elements.push(length === NULL_LENGTH ? null : buffer.subarray(offset, offset + length));
    offset += Math.max(0, length);
  }
  return elements;
}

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

/** `rowBatches` is an (async) iterable of iterables of `{ id, bytes }`; `idLength` is 4 or 8. */
export function copyRows(client, { target, idLength }, rowBatches) {
  const copyStream = client.query(copyFrom(`COPY ${target} FROM STDIN BINARY`));
  return pipeline(encodeRows(rowBatches, idLength), copyStream);
}
