// Step 1 of a segment build: estimate how many games share each key, from a sample of them.
// Threads share the counters without locks. A wrong estimate only changes which key
// step 2 picks for a position, never whether the position is found.
import { isCountedInStatistics } from '@rookscout/core/masters/gameHeader.js';
import { mixInt32 } from '@rookscout/core/masters/hash.js';
import { KEY_COUNT } from '@rookscout/core/masters/PositionKeys.js';
import { computeLooseFingerprint } from '../fingerprints.js';
import { forEachSharedGame } from '../GameTable.js';
import { GameKeys } from './GameKeys.js';

const MAX_COUNT = 255;

/** The length of `counters` is a power of two. */
export const getKeyCount = (counters, key) => counters[key & (counters.length - 1)];

function addToKeyCount(counters, key, increment) {
  const index = key & (counters.length - 1);
  counters[index] = Math.min(MAX_COUNT, counters[index] + increment);
}

/** Reads one game in `sampleInterval`, and counts it that many times. */
export function countKeys({ games, range, counters, sampleInterval }) {
  const gameKeys = new GameKeys();
  const { keys } = gameKeys;

  forEachSharedGame(games, range, (localId, bytes) => {
    if (mixInt32(localId) % sampleInterval !== 0) return;
    addToKeyCount(counters, computeLooseFingerprint(bytes), sampleInterval);
    if (!isCountedInStatistics(bytes)) return;
    gameKeys.readGame(bytes);
    for (let index = 0; index < gameKeys.positionCount * KEY_COUNT; index++) {
      const isChanged = index < KEY_COUNT || keys[index] !== keys[index - KEY_COUNT];
      if (isChanged) addToKeyCount(counters, keys[index], sampleInterval);
    }
  });
}
