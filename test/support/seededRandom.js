// The pseudo-random generator of tests and benchmarks. Equal seeds give equal sequences.
import { mixInt32 } from '@rookscout/core/masters/hash.js';

export function createSeededRandom(seed) {
  let counter = mixInt32(seed);

  /** Returns a number in [0, 1). */
  function nextRandom() {
    counter = (counter + 1) | 0;
    return (mixInt32(counter) >>> 0) / 2 ** 32;
  }

  const pickIndex = (length) => Math.floor(nextRandom() * length);
  return { nextRandom, pickIndex, pickItem: (items) => items[pickIndex(items.length)] };
}
