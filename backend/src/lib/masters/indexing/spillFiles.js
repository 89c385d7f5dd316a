// Fixed-width records, partitioned by the top bits of their hash and kept in a temporary file.
// Every record starts with a value and a hash; the rest of its words depend on its type.
import { appendArray, readArray } from '../../spillFile.js';

export const PAIR_WORDS = 2;
export const HOT_RECORD_WORDS = 4;

const INITIAL_WORD_CAPACITY = 2 ** 16;

export class RecordBuffer {
  constructor(wordsPerRecord) {
    this.wordsPerRecord = wordsPerRecord;
    this.words = new Int32Array(INITIAL_WORD_CAPACITY);
    this.length = 0;
  }

  addWords(first, second) {
    if (this.length === this.words.length) {
      const grown = new Int32Array(2 * this.length);
      grown.set(this.words);
      this.words = grown;
    }
    this.words[this.length++] = first;
    this.words[this.length++] = second;
  }

  /** Writes the records by partition, keeping their order within each, and empties the buffer. */
  spill(spillFile, partitionBits) {
    const { words, length, wordsPerRecord } = this;
    const shift = 32 - partitionBits;
    const offsets = new Uint32Array(2 ** partitionBits + 1);
    for (let index = 0; index < length; index += wordsPerRecord) {
      offsets[(words[index + 1] >>> shift) + 1] += wordsPerRecord;
    }
    for (let index = 1; index < offsets.length; index++) offsets[index] += offsets[index - 1];

    const partitioned = new Int32Array(length);
    const nextOffsets = offsets.slice();
    for (let index = 0; index < length; index += wordsPerRecord) {
      const partition = words[index + 1] >>> shift;
      const offset = nextOffsets[partition];
      for (let word = 0; word < wordsPerRecord; word++) {
        partitioned[offset + word] = words[index + word];
      }
      nextOffsets[partition] += wordsPerRecord;
    }
    this.length = 0;
    return {
      descriptor: spillFile.descriptor,
      position: appendArray(spillFile, partitioned),
      offsets,
    };
  }
}

const countWords = ({ offsets }, partition) => offsets[partition + 1] - offsets[partition];

/** Returns the words of one partition of `spills`, concatenated in order. */
export function readPartition(spills, partition) {
  const words = new Int32Array(
    spills.reduce((sum, spill) => sum + countWords(spill, partition), 0),
  );
  let start = 0;
  for (const spill of spills) {
    const end = start + countWords(spill, partition);
    const position = spill.position + spill.offsets[partition] * words.BYTES_PER_ELEMENT;
    readArray(spill, position, words.subarray(start, end));
    start = end;
  }
  return words;
}
