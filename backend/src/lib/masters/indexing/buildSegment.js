// Builds the index of one segment on worker threads, in three steps: count keys, spill records to
// a temporary file by partition, and reduce each partition to rows.
import { clampNumber } from '@rookscout/core/numbers.js';
import { withSpillFile } from '../../spillFile.js';
import { createSharedArray } from '../GameTable.js';
import { PAIR_WORDS } from './spillFiles.js';

// A query replays at most this many games per key. Smaller segments get their share of the limit,
// so that the cost of a query hardly depends on the number of segments.
const MAX_KEY_COUNT = 250;
const MIN_KEY_COUNT = 16;

/** A key at the limit is sampled about this often, which estimates it within a sixth. */
const SAMPLES_AT_LIMIT = 36;
const DISTINCT_KEYS_PER_GAME = 256;
/** Collisions add at most this fraction of the key count limit to an average counter. */
const COUNTER_NOISE = 1 / 8;
const MAX_GAMES_PER_TASK = 32_768;
const GAMES_PER_PARTITION = 16_384;
const POSTINGS_PER_BUCKET = 300;

const countBits = (value, min, max) => clampNumber(Math.ceil(Math.log2(value)), min, max);

function splitIntoRanges(length, threadCount) {
  const rangeLength = Math.min(MAX_GAMES_PER_TASK, Math.ceil(length / threadCount));
  return Array.from({ length: Math.ceil(length / rangeLength) }, (_, index) => ({
    start: index * rangeLength,
    end: Math.min(length, (index + 1) * rangeLength),
  }));
}

function createBuildState(games, gameCount, databaseGameCount) {
  const idCount = games.rowByLocalId.length;
  const maxKeyCount = Math.max(
    MIN_KEY_COUNT,
    Math.round((MAX_KEY_COUNT * gameCount) / databaseGameCount),
  );
  const counterCount = (gameCount * DISTINCT_KEYS_PER_GAME) / (maxKeyCount * COUNTER_NOISE);
  return {
    games,
    maxKeyCount,
    sampleInterval: Math.ceil(maxKeyCount / SAMPLES_AT_LIMIT),
    counters: createSharedArray(Uint8Array, 2 ** countBits(counterCount, 16, 28)),
    partitionBits: countBits(gameCount / GAMES_PER_PARTITION, 2, 9),
    headerColumns: {
      facets: createSharedArray(Uint16Array, idCount),
      ratingSums: createSharedArray(Uint16Array, idCount),
      dates: createSharedArray(Int32Array, idCount),
      results: createSharedArray(Uint8Array, idCount),
    },
  };
}

async function* runTasks({ workers, onProgress }, name, stage, tasks) {
  let completed = 0;
  for await (const result of workers.mapInOrder(name, tasks)) {
    onProgress({ stage, completed: ++completed, total: tasks.length });
    yield result;
  }
}

async function collectResults(results) {
  const collected = [];
  for await (const result of results) collected.push(result);
  return collected;
}

async function spillGames(context, state, spillFile) {
  const ranges = splitIntoRanges(state.games.rowByLocalId.length, context.workers.threadCount);
  const tasks = ranges.map((range) => ({ ...state, range, spillFile }));
  await collectResults(runTasks(context, 'countKeys', 'Counting positions', tasks));
  const results = await collectResults(runTasks(context, 'spillRecords', 'Indexing games', tasks));
  return {
    postings: results.map((result) => result.postings),
    hotRecords: results.map((result) => result.hotRecords),
    listEntries: results.map((result) => result.listEntries),
  };
}

async function* reducePartitions(context, { partitionBits, headerColumns }, segment, spills) {
  const tasks = Array.from({ length: 2 ** partitionBits }, (_, partition) => ({
    segment,
    spills,
    headerColumns,
    partition,
  }));
  const results = runTasks(context, 'reducePartition', 'Writing the index', tasks);
  for await (const { bytes, keys, offsets } of results) {
    const toRow = (id, index) => ({
      id,
      bytes: bytes.subarray(offsets[index], offsets[index + 1]),
    });
    yield Array.from(keys, toRow).sort((left, right) => left.id - right.id);
  }
}

/**
 * Indexes `games`, a shared GameTable, and returns the segment's manifest entry. `plan` is that
 * entry without `bucketBits`. `writeRows` consumes batches of `{ id, bytes }` in key order.
 */
export function buildSegment(context, { plan, games, databaseGameCount, writeRows }) {
  const state = createBuildState(games, plan.gameCount, databaseGameCount);
  return withSpillFile(async (spillFile) => {
    const spills = await spillGames(context, state, spillFile);
    const postingCount =
      spills.postings.reduce((sum, { offsets }) => sum + offsets.at(-1), 0) / PAIR_WORDS;
    const bucketBits = countBits(postingCount / POSTINGS_PER_BUCKET, state.partitionBits, 22);
    const segment = { ...plan, bucketBits };
    await writeRows(reducePartitions(context, state, segment, spills));
    return segment;
  });
}
