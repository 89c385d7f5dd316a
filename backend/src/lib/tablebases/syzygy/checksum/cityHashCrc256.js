// CityHashCrc256 as of CityHash 1.0.3. Later versions give other values, and npm has none of them.
// Six 64-bit lanes absorb five words a round, and five CRC-32C registers follow the lanes.
import { foldHighBits, hashPair, PRIME_0 } from './words.js';

const WORDS_PER_ROUND = 5;
const WORDS_PER_GROUP = 6 * WORDS_PER_ROUND;
const LANE_ROTATIONS = Uint8Array.of(41, 27, 41, 33, 25);
const CRC_POLYNOMIAL = 0x82f63b78;

/** Entry `256 * n + byte` is the CRC of `byte` followed by `n` zero bytes. */
const CRC_TABLE = Int32Array.from({ length: 4 * 256 }, (_, index) => {
  let crc = index & 0xff;
  const bitCount = 8 * (1 + (index >> 8));
  for (let bit = 0; bit < bitCount; bit++) crc = (crc >>> 1) ^ (crc & 1 ? CRC_POLYNOMIAL : 0);
  return crc;
});

// Typed arrays at module level keep the rounds from allocating a BigInt for each operation.
const lanes = new BigUint64Array(WORDS_PER_ROUND + 1);
const laneHalves = new Int32Array(lanes.buffer);
const crcs = new Int32Array(WORDS_PER_ROUND);

function updateCrc(crc, halfWord) {
  const bits = crc ^ halfWord;
  return (
    CRC_TABLE[3 * 256 + (bits & 0xff)] ^
    CRC_TABLE[2 * 256 + ((bits >>> 8) & 0xff)] ^
    CRC_TABLE[256 + ((bits >>> 16) & 0xff)] ^
    CRC_TABLE[bits >>> 24]
  );
}

/** Sets `lane` to the next lane rotated right. BigInt shifts by a variable are many times slower. */
function rotateNextLane(lane, bitCount) {
  const halfCount = bitCount >> 5;
  const shift = bitCount & 31;
  const low = laneHalves[2 * lane + 2 + halfCount];
  const high = laneHalves[2 * lane + 3 - halfCount];
  laneHalves[2 * lane] = shift === 0 ? low : (low >>> shift) | (high << (32 - shift));
  laneHalves[2 * lane + 1] = shift === 0 ? high : (high >>> shift) | (low << (32 - shift));
}

/** A light round rotates by one bit less, and does not multiply. */
function absorbRound(words, start, isLight) {
  const firstLow = laneHalves[0];
  const firstHigh = laneHalves[1];
  for (let lane = 0; lane < WORDS_PER_ROUND; lane++) {
    rotateNextLane(lane, LANE_ROTATIONS[lane] - (isLight ? 1 : 0));
    if (!isLight) lanes[lane] *= PRIME_0;
    lanes[lane] += words[start + lane];
    crcs[lane] = updateCrc(updateCrc(crcs[lane], laneHalves[2 * lane]), laneHalves[2 * lane + 1]);
  }
  laneHalves[2 * WORDS_PER_ROUND] = firstLow;
  laneHalves[2 * WORDS_PER_ROUND + 1] = firstHigh;
}

/** In whole groups every other round is light. The last round overlaps the one before it. */
function absorbWords(words) {
  const groupedCount = words.length - (words.length % WORDS_PER_GROUP);
  const lastStart = words.length - WORDS_PER_ROUND;
  for (let start = 0; start < words.length; start += WORDS_PER_ROUND) {
    absorbRound(words, Math.min(start, lastStart), start < groupedCount && start % 2 === 0);
  }
}

function finishDigest(lengthWords) {
  const crcWords = Array.from(crcs, (crc) => BigInt(crc >>> 0));
  const lowCrcs = (crcWords[1] << 32n) + crcWords[2];
  const highCrcs = (crcWords[3] << 32n) + crcWords[4];
  const merged = [
    hashPair(lanes[0], highCrcs),
    lanes[1] + lowCrcs,
    hashPair(lanes[2], crcWords[0]) + crcWords[3],
    hashPair(lanes[3], lanes[4] + lengthWords[0]),
    lanes[4] + highCrcs,
    hashPair(lowCrcs, lanes[5]) + crcWords[3],
  ];
  const paired = [
    hashPair(merged[0], merged[3]) + merged[4],
    hashPair(merged[1], merged[2]) + merged[0],
    hashPair(merged[4], merged[5]) + merged[2],
  ];

  const scrambleWord = (word) => foldHighBits(word * PRIME_0) * PRIME_0;
  const digest = new BigUint64Array(4);
  digest[0] = paired[0] + paired[1] + paired[2] + lowCrcs;
  let carry = scrambleWord(merged[0] + paired[2]) + merged[1];
  digest[1] = digest[0] + carry + lengthWords[1];
  carry = scrambleWord(carry) + merged[2];
  digest[2] = digest[1] + carry;
  digest[3] = digest[2] + scrambleWord(carry + paired[0]);
  return digest;
}

/** Hashes a BigUint64Array to one of four words. */
export function computeCityHashCrc256(input) {
  const isShort = input.length < WORDS_PER_GROUP;
  const words = isShort
    ? BigUint64Array.from({ length: WORDS_PER_GROUP }, (_, index) => input[index] ?? 0n)
    : input;
  const seed = isShort ? ~input.byteLength >>> 0 : 0;
  const byteCount = BigInt(words.byteLength);
  const lengthWords = [hashPair(words[12] + PRIME_0, byteCount), words[15] * PRIME_0 + byteCount];
  lanes.set([
    words[7] + PRIME_0,
    words[12] + PRIME_0,
    ...lengthWords,
    words[23] + BigInt(seed),
    lengthWords[0] + lengthWords[1],
  ]);
  crcs.set([seed, 0, 0, 0, 0]);
  absorbWords(words);
  return finishDigest(lengthWords);
}
