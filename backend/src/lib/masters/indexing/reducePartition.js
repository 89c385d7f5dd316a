// Step 3 of a segment build: turn the records of one partition into index rows.
import { ByteWriter } from '@rookscout/core/masters/bytes.js';
import { writeIdList } from '@rookscout/core/masters/idLists.js';
import { encodeHotPosition } from '@rookscout/core/masters/index/hotStatistics.js';
import { LOCAL_ID_BITS } from '@rookscout/core/masters/index/manifest.js';
import { encodeBucket, getBucketHash } from '@rookscout/core/masters/index/postingBuckets.js';
import {
  makeRowKey,
  ROW_KINDS,
  WINDOW_BITS,
  WINDOW_SIZE,
} from '@rookscout/core/masters/index/rowKeys.js';
import { PositionStatistics } from '@rookscout/core/masters/PositionStatistics.js';
import { HOT_RECORD_WORDS, PAIR_WORDS, readPartition } from './spillFiles.js';

const LOCAL_ID_MASK = 2 ** LOCAL_ID_BITS - 1;

/** Collects rows in one buffer, which crosses threads far faster than a buffer per row. */
class RowCollector {
  constructor(segment) {
    this.segment = segment;
    this.writer = new ByteWriter();
    this.keys = [];
    this.offsets = [0];
  }

  /** Makes a row of what has been written since the previous one. */
  endRow(hash, kind, window) {
    this.keys.push(makeRowKey(this.segment.id, hash, kind, window));
    this.offsets.push(this.writer.length);
  }

  /** `localIds` ascend and lie in one window. */
  addIdList(hash, kind, localIds) {
    const window = localIds[0] >> WINDOW_BITS;
    writeIdList(this.writer, localIds, window * WINDOW_SIZE);
    this.endRow(hash, kind, window);
  }
}

/** Sorts pairs by hash and then by value, as little-endian 64-bit integers, without repeats. */
function sortDistinctPairs(words) {
  new BigUint64Array(words.buffer).sort();
  let length = Math.min(PAIR_WORDS, words.length);
  for (let index = PAIR_WORDS; index < words.length; index += PAIR_WORDS) {
    if (words[index] === words[length - 2] && words[index + 1] === words[length - 1]) continue;
    words[length++] = words[index];
    words[length++] = words[index + 1];
  }
  return words.subarray(0, length);
}

function reducePostings(rows, pairs) {
  for (let start = 0, end = 0; start < pairs.length; start = end) {
    const bucketHash = getBucketHash(rows.segment, pairs[start + 1]);
    while (end < pairs.length && getBucketHash(rows.segment, pairs[end + 1]) === bucketHash) {
      end += PAIR_WORDS;
    }
    encodeBucket(rows.writer, rows.segment, pairs.subarray(start, end));
    rows.endRow(bucketHash, ROW_KINDS.postings);
  }
}

function reduceListEntries(rows, pairs) {
  for (let index = 0; index < pairs.length;) {
    const hash = pairs[index + 1];
    const kind = pairs[index] >> LOCAL_ID_BITS;
    const kindAndWindow = pairs[index] >> WINDOW_BITS;
    const localIds = [];
    while (
      index < pairs.length &&
      pairs[index + 1] === hash &&
      pairs[index] >> WINDOW_BITS === kindAndWindow
    ) {
      localIds.push(pairs[index] & LOCAL_ID_MASK);
      index += PAIR_WORDS;
    }
    rows.addIdList(hash, kind, localIds);
  }
}

function getOrCreate(map, key, createValue) {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

const createHotKey = () => ({ positions: new Map(), localIds: [] });
const createHotPosition = () => ({ groups: new Map(), lastLocalId: -1 });
const createStatistics = () => new PositionStatistics();

function addHotGame(rows, key, hotKey, localId) {
  const previousId = hotKey.localIds.at(-1);
  if (previousId === localId) return;
  if (previousId !== undefined && previousId >> WINDOW_BITS !== localId >> WINDOW_BITS) {
    rows.addIdList(key, ROW_KINDS.hotGames, hotKey.localIds);
    hotKey.localIds = [];
  }
  hotKey.localIds.push(localId);
}

/** Records arrive by game and then by ply, so a repeated position counts at its first occurrence. */
function addHotRecords(rows, hotKeys, words, { facets, ratingSums, dates, results }) {
  for (let index = 0; index < words.length; index += HOT_RECORD_WORDS) {
    const localId = words[index];
    const key = words[index + 1];
    const hotKey = getOrCreate(hotKeys, key, createHotKey);
    const position = getOrCreate(hotKey.positions, words[index + 2], createHotPosition);
    if (position.lastLocalId === localId) continue;
    position.lastLocalId = localId;

    const statistics = getOrCreate(position.groups, facets[localId], createStatistics);
    statistics.countGame(words[index + 3], results[localId], ratingSums[localId]);
    statistics.rankGame(localId, ratingSums[localId], dates[localId]);
    addHotGame(rows, key, hotKey, localId);
  }
}

/** Reads one spill at a time, because the start position alone has a record for every game. */
function reduceHotRecords(rows, spills, { partition, headerColumns }) {
  const hotKeys = new Map();
  for (const spill of spills) {
    addHotRecords(rows, hotKeys, readPartition([spill], partition), headerColumns);
  }
  for (const [key, { positions, localIds }] of hotKeys) {
    rows.addIdList(key, ROW_KINDS.hotGames, localIds);
    for (const [checkValue, { groups }] of positions) {
      encodeHotPosition(rows.writer, checkValue, groups);
    }
    rows.endRow(key, ROW_KINDS.hotStatistics);
  }
}

export function reducePartition(task) {
  const { segment, spills, partition } = task;
  const rows = new RowCollector(segment);
  reducePostings(rows, sortDistinctPairs(readPartition(spills.postings, partition)));
  reduceListEntries(rows, sortDistinctPairs(readPartition(spills.listEntries, partition)));
  reduceHotRecords(rows, spills.hotRecords, task);
  return {
    bytes: rows.writer.toBytes().slice(),
    keys: Float64Array.from(rows.keys),
    offsets: Uint32Array.from(rows.offsets),
  };
}
