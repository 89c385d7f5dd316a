// Little-endian integers and LEB128 varints over Uint8Array.

/** Stored or downloaded bytes that no encoder could have written. */
export class CorruptDataError extends Error {
  constructor(message) {
    super(message);
    this.name = 'CorruptDataError';
  }
}

export const readUint24At = (bytes, offset) =>
  bytes[offset] | (bytes[offset + 1] << 8) | (bytes[offset + 2] << 16);

export function areBytesEqual(left, right) {
  if (left.length !== right.length) return false;
  for (let index = 0; index < left.length; index++) {
    if (left[index] !== right[index]) return false;
  }
  return true;
}

function createTruncationError(offset, bytes) {
  return new CorruptDataError(`Truncated data: expected ${offset} bytes, got ${bytes.length}`);
}

export class ByteReader {
  constructor(bytes) {
    this.bytes = bytes;
    this.offset = 0;
  }

  hasMore() {
    return this.offset < this.bytes.length;
  }

  readUint8() {
    if (!this.hasMore()) throw createTruncationError(this.offset + 1, this.bytes);
    return this.bytes[this.offset++];
  }

  readUint16() {
    return this.readUint8() | (this.readUint8() << 8);
  }

  readUint24() {
    this.offset += 3;
    if (this.offset > this.bytes.length) throw createTruncationError(this.offset, this.bytes);
    return readUint24At(this.bytes, this.offset - 3);
  }

  readInt32() {
    return this.readUint16() | (this.readUint16() << 16);
  }

  readVarint() {
    let byte = this.bytes[this.offset++];
    if (byte < 0x80) return byte;
    let value = byte & 0x7f;
    for (let scale = 0x80; byte >= 0x80; scale *= 0x80) {
      byte = this.bytes[this.offset++];
      value += (byte & 0x7f) * scale;
    }
    if (byte === undefined) throw createTruncationError(this.offset, this.bytes);
    if (!Number.isSafeInteger(value)) {
      throw new CorruptDataError(`The varint before offset ${this.offset} exceeds 53 bits`);
    }
    return value;
  }

  /** Reads a block's length prefix, and returns the offset at which the block ends. */
  readBlockEnd() {
    const length = this.readVarint();
    const endOffset = this.offset + length;
    if (endOffset > this.bytes.length) throw createTruncationError(endOffset, this.bytes);
    return endOffset;
  }

  /** Reads a length-prefixed block as a view, without copying it. */
  readBlock() {
    const endOffset = this.readBlockEnd();
    const block = this.bytes.subarray(this.offset, endOffset);
    this.offset = endOffset;
    return block;
  }
}

const INITIAL_CAPACITY = 64;

export class ByteWriter {
  constructor(capacity = INITIAL_CAPACITY) {
    this.bytes = new Uint8Array(capacity);
    this.length = 0;
  }

  reserve(byteCount) {
    if (this.length + byteCount <= this.bytes.length) return;
    const grown = new Uint8Array(2 * (this.length + byteCount));
    grown.set(this.bytes);
    this.bytes = grown;
  }

  writeUint8(value) {
    this.reserve(1);
    this.bytes[this.length++] = value;
  }

  writeUint16(value) {
    this.writeUint8(value);
    this.writeUint8(value >> 8);
  }

  writeUint24(value) {
    this.writeUint16(value);
    this.writeUint8(value >> 16);
  }

  writeInt32(value) {
    this.writeUint16(value);
    this.writeUint16(value >> 16);
  }

  /** `value` is a non-negative safe integer. */
  writeVarint(value) {
    let remainder = value;
    for (; remainder >= 0x80; remainder = Math.floor(remainder / 0x80)) {
      this.writeUint8(remainder | 0x80);
    }
    this.writeUint8(remainder);
  }

  writeBytes(bytes) {
    this.reserve(bytes.length);
    this.bytes.set(bytes, this.length);
    this.length += bytes.length;
  }

  writeBlock(bytes) {
    this.writeVarint(bytes.length);
    this.writeBytes(bytes);
  }

  /** Returns a view of what has been written, without copying it. */
  toBytes() {
    return this.bytes.subarray(0, this.length);
  }
}
