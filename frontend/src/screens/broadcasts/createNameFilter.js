import { splitNameWords } from '@rookscout/core/players/names.js';

/** Returns a test of whether each word of `searchText` starts a word of some of the given texts. */
export function createNameFilter(searchText) {
  const prefixes = splitNameWords(searchText);
  return (...texts) => {
    if (prefixes.length === 0) return true;
    const words = texts.filter(Boolean).flatMap(splitNameWords);
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  };
}
