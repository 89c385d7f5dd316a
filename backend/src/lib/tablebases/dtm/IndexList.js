const CHUNK_LENGTH = 1024;
const EMPTY_CHUNK = new Int32Array(0);

/** A list of entry indexes that grows in chunks, so that it never holds two copies of itself. */
export class IndexList {
  constructor() {
    this.chunks = [];
    this.lastChunk = EMPTY_CHUNK;
    this.lastLength = 0;
  }

  addIndex(entryIndex) {
    if (this.lastLength === this.lastChunk.length) {
      this.lastChunk = new Int32Array(CHUNK_LENGTH);
      this.lastLength = 0;
      this.chunks.push(this.lastChunk);
    }
    this.lastChunk[this.lastLength++] = entryIndex;
  }

  forEach(visit) {
    for (const chunk of this.chunks) {
      const length = chunk === this.lastChunk ? this.lastLength : CHUNK_LENGTH;
      for (let offset = 0; offset < length; offset++) visit(chunk[offset]);
    }
  }
}
