// Reads a Syzygy file in pages, on demand. Reads block, so this runs only on worker threads.
// Offsets are plain numbers and never pass through 32-bit operators, since files exceed 4 GB.
import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { crc32 } from 'node:zlib';

export const PAGE_SIZE = 2 ** 17;
export const PAGE_CHECKSUM_SIZE = 4;

/** A table that is absent, unverified, unreadable or inconsistent. */
export class UnavailableTableError extends Error {}

export class DamagedFileError extends UnavailableTableError {
  constructor(filePath, problem) {
    super(`${filePath} is damaged: ${problem}`);
    this.filePath = filePath;
  }
}

export class ChangedFileError extends DamagedFileError {}

export class TableFile {
  /** `pageChecksums` come from scanFile. `pageCache` is an LRU cache that all files share. */
  constructor(filePath, pageChecksums, pageCache) {
    this.filePath = filePath;
    this.size = statSync(filePath).size;
    this.pageChecksums = Buffer.from(pageChecksums);
    this.pageCache = pageCache;
    this.cacheKey = `${filePath}:${crc32(pageChecksums)}:`;
  }

  assertIntact(condition, problem) {
    if (!condition) throw new DamagedFileError(this.filePath, problem);
  }

  readPage(pageIndex) {
    const buffer = Buffer.allocUnsafe(PAGE_SIZE);
    const descriptor = openSync(this.filePath);
    try {
      return buffer.subarray(0, readSync(descriptor, buffer, { position: pageIndex * PAGE_SIZE }));
    } finally {
      closeSync(descriptor);
    }
  }

  readVerifiedPage(pageIndex) {
    const checksumOffset = pageIndex * PAGE_CHECKSUM_SIZE;
    this.assertIntact(checksumOffset < this.pageChecksums.length, 'it ends too early');
    const page = this.readPage(pageIndex);
    if (crc32(page) !== this.pageChecksums.readUInt32LE(checksumOffset)) {
      throw new ChangedFileError(this.filePath, `page ${pageIndex} changed after verification`);
    }
    return page;
  }

  getPage(pageIndex) {
    const key = this.cacheKey + pageIndex;
    let page = this.pageCache.get(key);
    if (!page) {
      page = this.readVerifiedPage(pageIndex);
      this.pageCache.set(key, page);
    }
    return page;
  }

  readBytes(offset, length) {
    const start = offset % PAGE_SIZE;
    const bytes = this.getPage((offset - start) / PAGE_SIZE).subarray(start, start + length);
    if (bytes.length === length) return bytes;
    this.assertIntact(bytes.length > 0, 'it ends too early');
    return Buffer.concat([bytes, this.readBytes(offset + bytes.length, length - bytes.length)]);
  }

  /** Reads an unsigned little-endian integer. */
  readInteger(offset, byteCount) {
    return this.readBytes(offset, byteCount).readUIntLE(0, byteCount);
  }
}

/** A sequential reader of a TableFile. */
export class FileCursor {
  constructor(file) {
    this.file = file;
    this.offset = 0;
  }

  /** Advances by `length` bytes, and returns the offset at which they start. */
  skipBytes(length) {
    this.offset += length;
    return this.offset - length;
  }

  alignTo(alignment) {
    this.offset = Math.ceil(this.offset / alignment) * alignment;
  }

  readBytes(length) {
    return this.file.readBytes(this.skipBytes(length), length);
  }

  readInteger(byteCount) {
    return this.file.readInteger(this.skipBytes(byteCount), byteCount);
  }
}
