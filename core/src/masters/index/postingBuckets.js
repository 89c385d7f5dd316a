// Postings map a 32-bit key to games. The key's top bits pick a bucket, and its next bits a slot.
// A bucket holds the posting count, a unary directory (for each slot a 1 bit per posting, then a
// 0 bit), and 24 bits per posting: the local game id, below as many further key bits as fit.
// The rest of the key is not stored, so a reader verifies every game that it is given.
import { ByteReader, CorruptDataError, readUint24At } from '../bytes.js';
import { LOCAL_ID_BITS } from './manifest.js';
import { makeRowKey, ROW_KINDS } from './rowKeys.js';

const SLOT_BITS = 9;
const SLOT_COUNT = 2 ** SLOT_BITS;

const ZERO_BIT_COUNTS = Uint8Array.from(
  { length: 256 },
  (_, byte) => 8 - byte.toString(2).replace(/0/g, '').length,
);

const getDirectoryLength = (postingCount) => (postingCount + SLOT_COUNT + 7) >> 3;
const getSlot = ({ bucketBits }, key) => (key << bucketBits) >>> (32 - SLOT_BITS);
const getIdMask = ({ firstId, lastId }) => -1 >>> Math.clz32((lastId - firstId) | 1);
const getCheckBits = ({ bucketBits }, key, idMask) =>
  ((key << (bucketBits + SLOT_BITS)) >>> (32 - LOCAL_ID_BITS)) & ~idMask;

export const getBucketHash = ({ bucketBits }, key) => key & ~(-1 >>> bucketBits);

export const makeBucketKey = (segment, key) =>
  makeRowKey(segment.id, getBucketHash(segment, key), ROW_KINDS.postings);

/** `postings` holds pairs of a local id and a key, all of one bucket and sorted by key. */
export function encodeBucket(writer, segment, postings) {
  const postingCount = postings.length / 2;
  const directory = new Uint8Array(getDirectoryLength(postingCount));
  for (let index = 0; index < postingCount; index++) {
    const bitIndex = index + getSlot(segment, postings[2 * index + 1]);
    directory[bitIndex >> 3] |= 1 << (bitIndex & 7);
  }
  writer.writeVarint(postingCount);
  writer.writeBytes(directory);
  const idMask = getIdMask(segment);
  for (let index = 0; index < postings.length; index += 2) {
    writer.writeUint24(getCheckBits(segment, postings[index + 1], idMask) | postings[index]);
  }
}

const readBit = (bytes, offset, bitIndex) =>
  (bytes[offset + (bitIndex >> 3)] >> (bitIndex & 7)) & 1;

function findSlotStart(bucket, directoryOffset, slot) {
  let remainingZeros = slot;
  let byteOffset = directoryOffset;
  while (ZERO_BIT_COUNTS[bucket[byteOffset]] < remainingZeros) {
    remainingZeros -= ZERO_BIT_COUNTS[bucket[byteOffset++]];
  }
  let bitIndex = (byteOffset - directoryOffset) * 8;
  while (remainingZeros > 0) remainingZeros -= 1 - readBit(bucket, directoryOffset, bitIndex++);
  return bitIndex;
}

/** Returns the ids of the games that may have been posted under `key`. `rows` is by row key. */
export function findPostings(rows, segment, key) {
  const bucket = rows.get(makeBucketKey(segment, key));
  if (bucket === undefined) return [];
  const reader = new ByteReader(bucket);
  const postingCount = reader.readVarint();
  const directoryOffset = reader.offset;
  const postingsOffset = directoryOffset + getDirectoryLength(postingCount);
  if (bucket.length !== postingsOffset + 3 * postingCount) {
    throw new CorruptDataError(
      `A bucket of ${bucket.length} bytes claims ${postingCount} postings`,
    );
  }
  const slot = getSlot(segment, key);
  const idMask = getIdMask(segment);
  const checkBits = getCheckBits(segment, key, idMask);

  const gameIds = [];
  let bitIndex = findSlotStart(bucket, directoryOffset, slot);
  for (; readBit(bucket, directoryOffset, bitIndex) === 1; bitIndex++) {
    const posting = readUint24At(bucket, postingsOffset + 3 * (bitIndex - slot));
    if ((posting & ~idMask) === checkBits) gameIds.push(segment.firstId + (posting & idMask));
  }
  return gameIds;
}
