// Step 1 of a segment build: estimate how many games share each key.
// Threads share the counters without locks. A lost increment or a collision only changes which key
// step 2 picks for a position, never whether the position is found.
import { isCountedInStatistics } from '@rookscout/core/masters/gameHeader.js';
import { KEY_COUNT } from '@rookscout/core/masters/PositionKeys.js';
import { computeLooseFingerprint } from '../fingerprints.js';
import { forEachSharedGame } from '../GameTable.js';
import { GameKeys } from './GameKeys.js';

const MAX_COUNT = 255;

/** The length of `counters` is a power of two. */
export const getKeyCount = (counters, key) => counters[key & (counters.length - 1)];

function incrementKeyCount(counters, key) {
  const index = key & (counters.length - 1);
  const count = counters[index];
  if (count < MAX_COUNT) counters[index] = count + 1;
}

export function countKeys({ games, range, counters }) {
  const gameKeys = new GameKeys();
  const { keys } = gameKeys;
  const changedKeys = new Int32Array(keys.length);

  forEachSharedGame(games, range, (localId, bytes) => {
    incrementKeyCount(counters, computeLooseFingerprint(bytes));
    if (!isCountedInStatistics(bytes)) return;
    gameKeys.readGame(bytes);
    // Collecting first, without a branch, lets the cache misses on the counters overlap.
    let changedCount = 0;
    for (let index = 0; index < gameKeys.positionCount * KEY_COUNT; index++) {
      changedKeys[changedCount] = keys[index];
      changedCount += index < KEY_COUNT ? 1 : (keys[index] !== keys[index - KEY_COUNT]) | 0;
    }
    for (let index = 0; index < changedCount; index++) {
      incrementKeyCount(counters, changedKeys[index]);
    }
  });
}
