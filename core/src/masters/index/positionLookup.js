import { EXACT_KEY, PositionKeys } from '../PositionKeys.js';
import { findHotPosition } from './hotStatistics.js';
import { findPostings, makeBucketKey } from './postingBuckets.js';
import { makeRowKey, ROW_KINDS } from './rowKeys.js';

const makeHotKey = (segment, { values }) =>
  makeRowKey(segment.id, values[EXACT_KEY], ROW_KINDS.hotStatistics);

function resolveLookup(rows, segments, keys) {
  const hotSegments = [];
  const candidateIds = new Set();
  for (const segment of segments) {
    const groups = findHotPosition(rows.get(makeHotKey(segment, keys)), keys.getCheckValue());
    if (groups) {
      hotSegments.push({ segment, groups });
      continue;
    }
    for (const key of keys.values) {
      for (const gameId of findPostings(rows, segment, key)) candidateIds.add(gameId);
    }
  }
  return { exactKey: keys.values[EXACT_KEY], hotSegments, candidateIds: [...candidateIds] };
}

/**
 * Looks up `positions` (Boards) in one round trip. For each it returns the segments in which it is
 * hot, with their statistics, and from the other segments the games that may contain it.
 */
export async function lookUpPositions({ segments, readRows }, positions) {
  const keysByPosition = positions.map((position) => new PositionKeys().reset(position));
  const rowKeys = [];
  for (const keys of keysByPosition) {
    for (const segment of segments) {
      rowKeys.push(makeHotKey(segment, keys));
      for (const key of keys.values) rowKeys.push(makeBucketKey(segment, key));
    }
  }
  const rows = await readRows(rowKeys);
  return keysByPosition.map((keys) => resolveLookup(rows, segments, keys));
}
