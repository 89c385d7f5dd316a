// The values of one section of a Syzygy file, by position index.
//
// Values are compressed in two steps. Recursive pairing makes each symbol stand for either a
// value or two other symbols. The symbols are then Huffman-coded into blocks of a fixed size. A
// sparse index gives the block of every `span`-th value, and a list gives each block's length.
import { DamagedFileError } from './TableFile.js';

const BYTES_PER_PAIR = 3;
const NO_SYMBOL = 0xfff;
const SPARSE_ENTRY_SIZE = 6;
const BLOCK_LENGTH_SIZE = 2;
const BLOCK_ALIGNMENT = 64;
const MAX_BLOCK_SIZE = 2 ** 16;
const MAX_CODE_LENGTH = 32;

export class CompressedValues {
  /** Reads the section's coding parameters. The `locate…` methods follow in file order. */
  constructor(cursor) {
    this.file = cursor.file;
    this.blockSize = 2 ** cursor.readInteger(1);
    this.span = 2 ** cursor.readInteger(1);
    this.paddingBlockCount = cursor.readInteger(1);
    this.blockCount = cursor.readInteger(4);
    this.file.assertIntact(this.blockSize <= MAX_BLOCK_SIZE, 'the block size is out of range');
    this.readHuffmanCode(cursor);
    this.readPairs(cursor);
  }

  /** The code is canonical: longer codes have lower values, and belong to lower symbols. */
  readHuffmanCode(cursor) {
    const maxLength = cursor.readInteger(1);
    const minLength = cursor.readInteger(1);
    const isInRange = minLength > 0 && minLength <= maxLength && maxLength <= MAX_CODE_LENGTH;
    this.file.assertIntact(isInRange, 'a code length is out of range');
    // Both are indexed by code length.
    this.firstSymbols = new Uint16Array(maxLength + 1);
    this.firstCodes = new Float64Array(maxLength + 1).fill(Infinity, 0, minLength);
    for (let length = minLength; length <= maxLength; length++) {
      this.firstSymbols[length] = cursor.readInteger(2);
    }
    for (let length = maxLength - 1; length >= minLength; length--) {
      const longerCount = this.firstSymbols[length] - this.firstSymbols[length + 1];
      this.firstCodes[length] = (this.firstCodes[length + 1] + longerCount) / 2;
    }
  }

  /** A pair is two 12-bit symbols. If the right one is NO_SYMBOL, the left one is a value. */
  readPairs(cursor) {
    const symbolCount = cursor.readInteger(2);
    this.file.assertIntact(symbolCount <= NO_SYMBOL, 'the symbol count is out of range');
    const bytes = cursor.readBytes(symbolCount * BYTES_PER_PAIR + (symbolCount % 2));
    const pairs = Array.from({ length: symbolCount }, (_, symbol) =>
      bytes.readUIntLE(symbol * BYTES_PER_PAIR, BYTES_PER_PAIR),
    );
    this.leftSymbols = Uint16Array.from(pairs, (pair) => pair & NO_SYMBOL);
    this.rightSymbols = Uint16Array.from(pairs, (pair) => pair >> 12);
    this.valueCounts = new Int32Array(symbolCount);
    for (let symbol = 0; symbol < symbolCount; symbol++) this.countValues(symbol, 0);
  }

  countValues(symbol, depth) {
    const { valueCounts, leftSymbols, rightSymbols } = this;
    const isValid = symbol < valueCounts.length && depth < valueCounts.length;
    this.file.assertIntact(isValid, 'a symbol is undefined or contains itself');
    valueCounts[symbol] ||=
      rightSymbols[symbol] === NO_SYMBOL
        ? 1
        : this.countValues(leftSymbols[symbol], depth + 1) +
          this.countValues(rightSymbols[symbol], depth + 1);
    return valueCounts[symbol];
  }

  locateSparseIndex(cursor, positionCount) {
    const entryCount = Math.ceil(positionCount / this.span);
    this.sparseIndexOffset = cursor.skipBytes(entryCount * SPARSE_ENTRY_SIZE);
  }

  locateBlockLengths(cursor) {
    const entryCount = this.blockCount + this.paddingBlockCount;
    this.blockLengthsOffset = cursor.skipBytes(entryCount * BLOCK_LENGTH_SIZE);
  }

  locateBlocks(cursor) {
    cursor.alignTo(BLOCK_ALIGNMENT);
    this.blocksOffset = cursor.skipBytes(this.blockCount * this.blockSize);
  }

  readValue(positionIndex) {
    const { file, span } = this;
    const entryOffset =
      this.sparseIndexOffset + Math.floor(positionIndex / span) * SPARSE_ENTRY_SIZE;
    const entry = file.readBytes(entryOffset, SPARSE_ENTRY_SIZE);
    // The entry locates the value in the middle of its span.
    let blockIndex = entry.readUInt32LE(0);
    let valueIndex = entry.readUInt16LE(4) + (positionIndex % span) - span / 2;
    while (valueIndex < 0) valueIndex += this.readBlockLength(--blockIndex);
    let blockLength = this.readBlockLength(blockIndex);
    while (valueIndex >= blockLength) {
      valueIndex -= blockLength;
      blockLength = this.readBlockLength(++blockIndex);
    }
    const block = file.readBytes(this.blocksOffset + blockIndex * this.blockSize, this.blockSize);
    return this.decodeValue(block, valueIndex);
  }

  readBlockLength(blockIndex) {
    const { file, blockLengthsOffset } = this;
    const isInRange = blockIndex >= 0 && blockIndex < this.blockCount + this.paddingBlockCount;
    file.assertIntact(isInRange, 'a block index is out of range');
    const offset = blockLengthsOffset + blockIndex * BLOCK_LENGTH_SIZE;
    return file.readInteger(offset, BLOCK_LENGTH_SIZE) + 1;
  }

  decodeValue(block, valueIndex) {
    const { firstCodes, firstSymbols, valueCounts } = this;
    let code = 0;
    let codeLength = 0;
    let remainingIndex = valueIndex;
    for (let bitIndex = 0; bitIndex < block.length * 8; bitIndex++) {
      code = code * 2 + ((block[bitIndex >> 3] >> (7 - (bitIndex & 7))) & 1);
      if (code < firstCodes[++codeLength]) continue;
      const symbol = firstSymbols[codeLength] + code - firstCodes[codeLength];
      if (remainingIndex < valueCounts[symbol]) return this.expandSymbol(symbol, remainingIndex);
      remainingIndex -= valueCounts[symbol];
      code = 0;
      codeLength = 0;
    }
    throw new DamagedFileError(this.file.filePath, 'a block is shorter than its declared length');
  }

  expandSymbol(rootSymbol, valueIndex) {
    const { leftSymbols, rightSymbols, valueCounts } = this;
    let symbol = rootSymbol;
    let remainingIndex = valueIndex;
    while (rightSymbols[symbol] !== NO_SYMBOL) {
      const leftCount = valueCounts[leftSymbols[symbol]];
      const isInLeft = remainingIndex < leftCount;
      symbol = isInLeft ? leftSymbols[symbol] : rightSymbols[symbol];
      if (!isInLeft) remainingIndex -= leftCount;
    }
    return leftSymbols[symbol];
  }
}
