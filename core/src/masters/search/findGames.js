// Finds a page of the games that meet all conditions, by descending id, one id window at a time.
import { flagIdList } from '../idLists.js';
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
  const rows = keys.length > 0 ? await readRows(keys) : null;
  const lists = keys.map((key) => rows.get(key)).filter(Boolean);
  const offsets = candidateIds
    .map((id) => id - window.firstId)
    .filter((offset) => offset >= 0 && offset < window.length);

  // A list may reach past the cursor; the typed array ignores those writes.
  const flags = new Uint8Array(lists.length + offsets.length > 0 ? window.length : 0);
  for (const offset of offsets) flags[offset] = 1;
  for (const list of lists) flagIdList(list, flags);
  return flags;
}

function hasFewFlags(flags) {
  let offset = -1;
  for (let count = 0; count <= FEW_CANDIDATES; count++) {
    offset = flags.indexOf(1, offset + 1);
    if (offset < 0) return true;
  }
  return false;
}

async function readFlagArrays(readRows, window, conditions) {
  const flagArrays = [];
  for (const condition of conditions) {
    const flags = await flagCandidates(readRows, window, condition);
    if (flags === null) continue;
    flagArrays.push(flags);
    if (hasFewFlags(flags)) break;
  }
  return flagArrays;
}

/** Returns up to `count` descending offsets below `endOffset` that all the arrays flag. */
function intersectFlags(flagArrays, endOffset, count) {
  const offsets = [];
  let offset = endOffset - 1;
  while (offset >= 0 && offsets.length < count) {
    const unflagged = flagArrays.find((flags) => flags[offset] !== 1);
    if (unflagged) offset = unflagged.lastIndexOf(1, offset);
    else offsets.push(offset--);
  }
  return offsets;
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
    const flagArrays = await readFlagArrays(readRows, window, conditions);
    let offsets = intersectFlags(flagArrays, window.length, batchSize);
    while (offsets.length > 0) {
      const ids = offsets.map((offset) => window.firstId + offset);
      const batch = (await store.readGames(ids)).sort((left, right) => right.id - left.id);
      games.push(
        ...batch.filter(({ bytes }) => conditions.every(({ matchesGame }) => matchesGame(bytes))),
      );
      if (games.length > pageSize) {
        return { games: games.slice(0, pageSize), nextBeforeId: games[pageSize - 1].id };
      }
      examinedCount += ids.length;
      if (examinedCount >= MAX_EXAMINED_GAMES) return { games, nextBeforeId: ids.at(-1) };
      batchSize = Math.min(MAX_BATCH_SIZE, 2 * batchSize);
      offsets = intersectFlags(flagArrays, offsets.at(-1), batchSize);
    }
  }
  return { games, nextBeforeId: null };
}
