import { computeSum } from '../numbers.js';

/** Rounds `counts` to whole percentages that total 100, by largest remainder; all 0 if none. */
export function toWholePercentages(counts) {
  const total = computeSum(counts);
  if (total === 0) return counts.map(() => 0);
  const percentages = counts.map((count) => Math.floor((count * 100) / total));
  const remainders = counts.map((count) => (count * 100) % total);
  let missing = 100 - computeSum(percentages);
  for (; missing > 0; missing--) {
    const index = remainders.indexOf(Math.max(...remainders));
    percentages[index]++;
    remainders[index] = -1;
  }
  return percentages;
}
