// Packed games in shared memory, so that worker threads index them without copies.

export const MAX_TABLE_ROWS = 2 ** 24;
const MAX_TABLE_BYTES = 2 ** 32 - 1;

/** A typed array that grows in place. Only address space is reserved for `maxLength`. */
export class GrowableColumn {
  constructor(ArrayType, maxLength = MAX_TABLE_ROWS + 1) {
    this.ArrayType = ArrayType;
    this.maxLength = maxLength;
    this.buffer = new SharedArrayBuffer(0, {
      maxByteLength: maxLength * ArrayType.BYTES_PER_ELEMENT,
    });
    this.values = new ArrayType(this.buffer, 0, 0);
  }

  reserve(length) {
    if (length <= this.values.length) return;
    const capacity = Math.max(length, Math.min(this.maxLength, 2 * length));
    this.buffer.grow(capacity * this.ArrayType.BYTES_PER_ELEMENT);
    // A view with an explicit length is much faster than one that tracks the buffer's.
    this.values = new this.ArrayType(this.buffer, 0, capacity);
  }

  set(index, value) {
    this.reserve(index + 1);
    this.values[index] = value;
  }
}

export function createSharedArray(ArrayType, length) {
  return new ArrayType(new SharedArrayBuffer(length * ArrayType.BYTES_PER_ELEMENT));
}

const NO_ROW = -1;

export class GameTable {
  constructor() {
    this.rowCount = 0;
    this.bytes = new GrowableColumn(Uint8Array, MAX_TABLE_BYTES);
    this.offsets = new GrowableColumn(Uint32Array);
    this.ids = new GrowableColumn(Uint32Array);
    this.offsets.set(0, 0);
  }

  /** Returns the new row. A game that is not stored yet has id 0. */
  addGame(id, bytes) {
    const offset = this.offsets.values[this.rowCount];
    this.bytes.reserve(offset + bytes.length);
    this.bytes.values.set(bytes, offset);
    this.offsets.set(this.rowCount + 1, offset + bytes.length);
    this.ids.set(this.rowCount, id);
    return this.rowCount++;
  }

  getBytes(row) {
    return this.bytes.values.subarray(this.offsets.values[row], this.offsets.values[row + 1]);
  }

  /** Yields `{ id, bytes }` in row order. */
  *listGames(acceptsId) {
    for (let row = 0; row < this.rowCount; row++) {
      const id = this.ids.values[row];
      if (acceptsId(id)) yield { id, bytes: this.getBytes(row) };
    }
  }

  /** Returns the table as a message for workers, addressed by id minus `firstId`. */
  share({ firstId, lastId }) {
    const rowByLocalId = createSharedArray(Int32Array, lastId - firstId + 1).fill(NO_ROW);
    for (let row = 0; row < this.rowCount; row++) {
      rowByLocalId[this.ids.values[row] - firstId] = row;
    }
    return { bytes: this.bytes.values, offsets: this.offsets.values, rowByLocalId };
  }
}

/** Calls `visit(localId, bytes)` for the games of a shared table in a range of local ids. */
export function forEachSharedGame({ bytes, offsets, rowByLocalId }, { start, end }, visit) {
  for (let localId = start; localId < end; localId++) {
    const row = rowByLocalId[localId];
    if (row !== NO_ROW) visit(localId, bytes.subarray(offsets[row], offsets[row + 1]));
  }
}
