// Finds a page of the games that meet all conditions, by descending id, one id window at a time.
import { flagIdList, listFlaggedIds } from '../idLists.js';
import { countWindows, WINDOW_SIZE } from '../index/rowKeys.js';

// Fetching this few games costs less than reading another condition's lists.
const FEW_CANDIDATES = 200;
const FIRST_BATCH_SIZE = 64;
const MAX_BATCH_SIZE = 4096;
// Bounds the work of one page. The page is then short, and its cursor continues the search.
const MAX_EXAMINED_GAMES = 50_000;

function listWindows(segments, beforeId) {
  const windows = segments.flatMap((segment) =>
    Array.from({ length: countWindows(segment) }, (_, number) => {
      const firstId = segment.firstId + number * WINDOW_SIZE;
      const endId = Math.min(firstId + WINDOW_SIZE, segment.lastId + 1, beforeId);
      return { segment, number, firstId, length: endId - firstId };
    }),
  );
  return windows.filter(({ length }) => length > 0).reverse();
}

/** Returns flags by offset in the window, or null if the condition has no lists. */
async function flagCandidates(readRows, window, { listKeys, candidateIds = [] }) {
  const keys = listKeys(window.segment, window.number);
  if (keys === null) return null;
  // A typed array ignores writes outside it, which drops the ids of other windows.
  const flags = new Uint8Array(window.length);
  for (const id of candidateIds) flags[id - window.firstId] = 1;
  const rows = keys.length > 0 ? await readRows(keys) : null;
  for (const key of keys) {
    if (rows.has(key)) flagIdList(rows.get(key), flags);
  }
  return flags;
}

/** Returns ascending offsets in the window. */
async function listCandidates(readRows, window, conditions) {
  let offsets = null;
  for (const condition of conditions) {
    if (offsets !== null && offsets.length <= FEW_CANDIDATES) break;
    const flags = await flagCandidates(readRows, window, condition);
    if (flags) offsets = offsets?.filter((offset) => flags[offset] === 1) ?? listFlaggedIds(flags);
  }
  return offsets ?? listFlaggedIds(new Uint8Array(window.length).fill(1));
}

/**
 * `conditions` come most selective first. Resolves to `{ games, nextBeforeId }`, with packed games;
 * `nextBeforeId` is null on the last page.
 */
export async function findGames(store, { segments, readRows }, { conditions, beforeId, pageSize }) {
  const games = [];
  let examinedCount = 0;
  let batchSize = FIRST_BATCH_SIZE;
  for (const window of listWindows(segments, beforeId)) {
    const offsets = await listCandidates(readRows, window, conditions);
    while (offsets.length > 0) {
      const ids = offsets.splice(-batchSize).map((offset) => window.firstId + offset);
      const batch = (await store.readGames(ids)).sort((left, right) => right.id - left.id);
      games.push(...batch.filter(({ bytes }) => conditions.every(({ accepts }) => accepts(bytes))));
      if (games.length > pageSize) {
        return { games: games.slice(0, pageSize), nextBeforeId: games[pageSize - 1].id };
      }
      examinedCount += ids.length;
      if (examinedCount >= MAX_EXAMINED_GAMES) return { games, nextBeforeId: ids[0] };
      batchSize = Math.min(MAX_BATCH_SIZE, 2 * batchSize);
    }
  }
  return { games, nextBeforeId: null };
}
