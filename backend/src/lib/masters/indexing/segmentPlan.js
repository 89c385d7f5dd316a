// The merge policy: new games absorb the segments before them until the next one is much larger.
// That keeps the segments few, and the cost of a load independent of the size of the database.
import { countGames, LOCAL_ID_BITS } from '@rookscout/core/masters/index/manifest.js';
import { MAX_SEGMENT_ID } from '@rookscout/core/masters/index/rowKeys.js';

export const MAX_SEGMENT_SPAN = 2 ** LOCAL_ID_BITS;

const MIN_SIZE_RATIO = 8;
const MIN_SEGMENT_GAMES = 1000;

export function allocateSegmentId(segments) {
  const usedIds = segments.map((segment) => segment.id);
  let id = Math.max(0, ...usedIds);
  do id = (id % MAX_SEGMENT_ID) + 1;
  while (usedIds.includes(id));
  return id;
}

/**
 * `added` is the `{ firstId, lastId, gameCount }` of games that follow all of `segments`. Returns
 * the segments to be replaced, and the same three fields for the segment that replaces them.
 */
export function planMerge(segments, added) {
  const replaced = [];
  for (const segment of [...segments].reverse()) {
    const mergedCount = added.gameCount + countGames(replaced);
    const isLarge = segment.gameCount >= Math.max(MIN_SEGMENT_GAMES, MIN_SIZE_RATIO * mergedCount);
    if (isLarge || added.lastId - segment.firstId >= MAX_SEGMENT_SPAN) break;
    replaced.unshift(segment);
  }
  const range = {
    firstId: replaced[0]?.firstId ?? added.firstId,
    lastId: added.lastId,
    gameCount: added.gameCount + countGames(replaced),
  };
  return { replaced, range };
}
