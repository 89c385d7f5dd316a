// Seeded random numbers addressed by key, so that the sample does not depend on the order of calls.
import { createHash } from 'node:crypto';

const SEED = 'rookscout-sample';

/** Returns a number in [0, 1) that depends only on `keyParts`. */
export function drawRandom(...keyParts) {
  const digest = createHash('sha256')
    .update([SEED, ...keyParts].join('|'))
    .digest();
  return digest.readUInt32BE(0) / 2 ** 32;
}

export function chooseWeighted(items, getWeight, random) {
  const weights = items.map(getWeight);
  let remainingWeight = random * weights.reduce((sum, weight) => sum + weight, 0);
  for (const [index, weight] of weights.entries()) {
    remainingWeight -= weight;
    if (remainingWeight < 0) return items[index];
  }
  return items.at(-1);
}
