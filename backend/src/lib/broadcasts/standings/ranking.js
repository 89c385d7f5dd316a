// Ranks competitors by points and then by tie-breaks, each of which splits the ties left so far.
import { groupByKey } from '@rookscout/core/groupByKey.js';

/** Splits `entries` into groups of equal `getValue(entry)`, highest first. */
export function groupByValue(entries, getValue) {
  const groups = groupByKey(entries, getValue);
  return [...groups].sort(([left], [right]) => right - left).map(([, group]) => group);
}

/** Makes a tie-break of a value that is computed for one entry, where more is better. */
export function breakTiesBy(computeValue) {
  return (tiedEntries) => {
    for (const entry of tiedEntries) entry.tieBreakValues.push(computeValue(entry));
    return groupByValue(tiedEntries, (entry) => entry.tieBreakValues.at(-1));
  };
}

/**
 * Entries have `name`, `points` and an empty `tieBreakValues`. A tie-break appends its value to
 * each of the tied entries and returns them in groups. Entries that stay tied share a rank.
 */
export function rankEntries(entries, tieBreaks) {
  const alphabetical = entries.toSorted((left, right) => left.name.localeCompare(right.name, 'en'));
  const groups = tieBreaks.reduce(
    (tiedGroups, breakTies) => tiedGroups.flatMap((group) => breakTies(group)),
    groupByValue(alphabetical, (entry) => entry.points),
  );
  const rankedEntries = [];
  for (const group of groups) {
    const rank = rankedEntries.length + 1;
    rankedEntries.push(...group.map((entry) => ({ ...entry, rank })));
  }
  return rankedEntries;
}
