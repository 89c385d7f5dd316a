// An inverted index from position keys to games, in four bytes a position.
//
// Each indexed game has an entry number, and 2,048 consecutive entries form a segment. The open
// segment keeps each entry's keys in a row, which the database scans. A full segment is sealed into
// 1,024 buckets of postings and never rewritten: an edited game takes a new entry, and its old
// postings then lead to no game. So a write costs the same in a library of any size.
//
// `store` is the SQL of the device or the server.
import { decodeWords, encodeWords } from './positionKeys.js';

export const SLOT_BITS = 11;
const SLOT_MASK = (1 << SLOT_BITS) - 1;
const BUCKET_BITS = 10;
const SEGMENTS_PER_READ = 64;

const getSegment = (entry) => entry >>> SLOT_BITS;
const getBucket = (key) => key >>> (32 - BUCKET_BITS);

// A posting is the key's low 21 bits and the entry's slot in its segment.
async function buildBuckets(entries, yieldIfBusy) {
  const buckets = Array.from({ length: 1 << BUCKET_BITS }, () => []);
  for (const { entry, positionKeys } of entries) {
    const keys = decodeWords(positionKeys);
    for (let index = 0; index < keys.length; index++) {
      buckets[getBucket(keys[index])].push((keys[index] << SLOT_BITS) | (entry & SLOT_MASK));
    }
    await yieldIfBusy?.();
  }
  return buckets
    .map((postings, bucket) => ({ bucket, postings: encodeWords(postings) }))
    .filter(({ postings }) => postings.length > 0);
}

/** Indexes each `{ indexEntry, positionKeys }`, and returns the entries to store with the games. */
export async function indexGames(store, games) {
  if (games.length === 0) return [];
  let nextEntry = await store.readNextEntry();
  const firstOpenSegment = getSegment(nextEntry);
  const entries = games.map(({ indexEntry = null, positionKeys }) => {
    const isOpen = indexEntry !== null && getSegment(indexEntry) === firstOpenSegment;
    return { entry: isOpen ? indexEntry : nextEntry++, positionKeys };
  });
  const listEntries = (segment) => entries.filter(({ entry }) => getSegment(entry) === segment);

  const openSegment = getSegment(nextEntry);
  for (let segment = firstOpenSegment; segment < openSegment; segment++) {
    const storedEntries = await store.takeOpenEntries();
    const segmentEntries = [...storedEntries, ...listEntries(segment)];
    await store.writeSegment(segment, await buildBuckets(segmentEntries, store.yieldIfBusy));
  }
  await store.writeOpenEntries(listEntries(openSegment));
  await store.writeNextEntry(nextEntry);
  return entries.map(({ entry }) => entry);
}

function findPostedEntries({ segment, postings }, key) {
  const words = decodeWords(postings);
  const keyBits = key << SLOT_BITS;
  const entries = new Set();
  for (let index = 0; index < words.length; index++) {
    const slot = words[index] ^ keyBits;
    if (slot >>> SLOT_BITS === 0) entries.add((segment << SLOT_BITS) + slot);
  }
  return [...entries];
}

/** Yields arrays of the entries below `entryLimit` that may have `key`, newest first. */
export async function* findCandidateEntries(store, key, entryLimit) {
  const sortNewestFirst = (entries) =>
    entries.filter((entry) => entry < entryLimit).sort((left, right) => right - left);

  yield sortNewestFirst(await store.findOpenEntries(encodeWords([key])));
  // A posting's upper two bytes hold only key bits, so the database can skip most rows by them.
  const keyBytes = encodeWords([key << SLOT_BITS]).slice(2);
  let maxSegment = getSegment(entryLimit);
  while (maxSegment >= 0) {
    const rows = await store.readBucket(getBucket(key), {
      keyBytes,
      maxSegment,
      limit: SEGMENTS_PER_READ,
    });
    yield sortNewestFirst(rows.flatMap((row) => findPostedEntries(row, key)));
    maxSegment = rows.length < SEGMENTS_PER_READ ? -1 : rows[rows.length - 1].segment - 1;
  }
}
