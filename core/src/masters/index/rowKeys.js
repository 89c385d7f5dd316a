// The whole index is one table from an integer key to a blob. From the high bits down, a key holds
// the segment id (12 bits), a hash (32), the kind of row (4) and a window number (4).
import { mixInt32 } from '../hash.js';

export const MANIFEST_KEY = 0;
export const MAX_SEGMENT_ID = 2 ** 12 - 1;

export const ROW_KINDS = {
  postings: 0,
  hotStatistics: 1,
  // The rest are id lists.
  hotGames: 2,
  nameGames: 3,
  eventGames: 4,
  ecoGames: 5,
  yearGames: 6,
  categoryGames: 7,
};

/** An id list is split into one row per window of local ids, so that a page reads little. */
export const WINDOW_BITS = 20;
export const WINDOW_SIZE = 2 ** WINDOW_BITS;

export const countWindows = ({ firstId, lastId }) => ((lastId - firstId) >> WINDOW_BITS) + 1;

export const getFirstSegmentKey = (segmentId) => segmentId * 2 ** 40;

export function makeRowKey(segmentId, hash, kind, window = 0) {
  return getFirstSegmentKey(segmentId) + (hash >>> 0) * 256 + kind * 16 + window;
}

/** The key of the id list of a header value, such as a name id or a year. */
export const makeListKey = (segmentId, term, kind, window) =>
  makeRowKey(segmentId, mixInt32(term), kind, window);

export const makeCategoryTerm = (band, speedIndex, resultIndex) =>
  (band << 8) | (speedIndex << 4) | resultIndex;
