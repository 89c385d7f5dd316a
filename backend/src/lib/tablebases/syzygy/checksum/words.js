// The unsigned 64-bit arithmetic that both CityHash functions use. Arguments may have overflowed.
export const PRIME_0 = 0xc3a5c85c97cb3127n;
export const PRIME_1 = 0xb492b66fbe98f273n;
export const WORD_SIZE = BigUint64Array.BYTES_PER_ELEMENT;

const PAIR_MULTIPLIER = 0x9ddfea08eb382d69n;

const truncateWord = (value) => BigInt.asUintN(64, value);

export const rotateRight = (word, bitCount) =>
  truncateWord((truncateWord(word) >> bitCount) | (word << (64n - bitCount)));

export const foldHighBits = (word) => truncateWord(word) ^ (truncateWord(word) >> 47n);

export function hashPair(low, high) {
  const mixed = foldHighBits((low ^ high) * PAIR_MULTIPLIER);
  return truncateWord(foldHighBits((high ^ mixed) * PAIR_MULTIPLIER) * PAIR_MULTIPLIER);
}
