// CityHash128 as of CityHash 1.0.3, for inputs that are a multiple of four words long.
import { foldHighBits, hashPair, PRIME_0, PRIME_1, rotateRight } from './words.js';

const SEED_MASK = 0xc949d7c7509e6557n;
const MIN_LONG_WORDS = 16;

const scrambleWord = (word) => foldHighBits(word * PRIME_1) * PRIME_1;

function finishShortDigest([first, second, third, fourth]) {
  const low = hashPair(first, third);
  const high = hashPair(fourth, second);
  return [low ^ high, hashPair(high, low)];
}

function hashTwoWords([low, high], seed) {
  const first = scrambleWord(seed[0]);
  const third = seed[1] * PRIME_1 + (hashPair(low, rotateRight(high + 16n, 16n)) ^ high);
  return finishShortDigest([first, seed[1], third, foldHighBits(first + low)]);
}

function hashShortInput(words, seed) {
  const third = hashPair(words.at(-1) + PRIME_1, seed[0]);
  const fourth = hashPair(seed[1] + BigInt(words.byteLength), third + words.at(-2));
  const state = BigUint64Array.of(seed[0] + fourth, seed[1], third, fourth);
  for (const [index, word] of words.subarray(0, -2).entries()) {
    const lane = 2 * (index % 2);
    state[lane] = (state[lane] ^ scrambleWord(word)) * PRIME_1;
    state[lane + 1] ^= state[lane];
  }
  return finishShortDigest(state);
}

/** Hashes the four words at `start` to a pair. */
function hashFourWords(words, start, seed) {
  const [first, second, third, fourth] = words.subarray(start);
  const head = seed[0] + first;
  const sum = head + second + third;
  return [sum + fourth, rotateRight(seed[1] + head + fourth, 21n) + rotateRight(sum, 44n) + head];
}

/** The state is three words `x`, `y` and `z`, and two pairs. */
function absorbEightWords({ x, y, z, left, right }, words, start) {
  const nextX = rotateRight(z + right[0], 33n) * PRIME_1;
  const nextY =
    rotateRight(y + left[1] + words[start + 6], 42n) * PRIME_1 + left[0] + words[start + 5];
  const nextZ = (rotateRight(x + y + left[0] + words[start + 1], 37n) * PRIME_1) ^ right[1];
  return {
    x: nextX,
    y: nextY,
    z: nextZ,
    left: hashFourWords(words, start, [left[1] * PRIME_1, nextZ + right[0]]),
    right: hashFourWords(words, start + 4, [nextX + right[1], nextY + words[start + 2]]),
  };
}

function absorbTailWords({ x, y, z, left, right }, words, start) {
  const nextRight = [right[0] + words[start + 2], right[1] + left[0]];
  const nextZ = z + right[1] + words[start];
  return {
    x: x * PRIME_0 + nextRight[0],
    y: rotateRight(x + y, 42n) * PRIME_0 + left[1],
    z: nextZ,
    left: hashFourWords(words, start, [left[0] + nextZ, left[1]]),
    right: nextRight,
  };
}

function createLongState(words, [x, y]) {
  const z = BigInt(words.byteLength) * PRIME_1;
  const firstLeft = rotateRight(y ^ PRIME_1, 49n) * PRIME_1 + words[0];
  const left = [firstLeft, rotateRight(firstLeft, 42n) * PRIME_1 + words[1]];
  const right = [rotateRight(y + z, 35n) * PRIME_1 + x, rotateRight(x + words[11], 53n) * PRIME_1];
  return { x, y, z, left, right };
}

function hashLongInput(words, seed) {
  const tailStart = words.length - (words.length % MIN_LONG_WORDS);
  let state = createLongState(words, seed);
  for (let start = 0; start < tailStart; start += 8) state = absorbEightWords(state, words, start);
  state.x += rotateRight(state.left[0] + state.z, 49n) * PRIME_0;
  state.z += rotateRight(state.right[0], 37n) * PRIME_0;
  for (let end = words.length; end > tailStart; end -= 4) {
    state = absorbTailWords(state, words, end - 4);
  }

  const { x, y, z, left, right } = state;
  const low = hashPair(x, left[0]);
  const high = hashPair(y + z, right[0]);
  return [hashPair(low + left[1], right[1]) + high, hashPair(low + right[1], high + left[1])];
}

/** Hashes a BigUint64Array to one of two words. */
export function computeCityHash128(input) {
  const seed = [input[0] ^ SEED_MASK, input[1]];
  const words = input.subarray(2);
  if (words.length === 2) return BigUint64Array.from(hashTwoWords(words, seed));
  const hashWords = words.length < MIN_LONG_WORDS ? hashShortInput : hashLongInput;
  return BigUint64Array.from(hashWords(words, seed));
}
