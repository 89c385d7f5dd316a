import { isAscii, splitNameWords } from '@rookscout/core/players/names.js';
import { toPhoneticKey, toPhoneticPrefix } from '@rookscout/core/players/phoneticKeys.js';

/** Returns a test of whether each word of `searchText` starts a word of some of the given texts. */
export function createNameFilter(searchText) {
  // Another script has many Latin spellings.
  const isPhonetic = !isAscii(searchText);
  const typedWords = splitNameWords(searchText);
  const prefixes = isPhonetic ? typedWords.map(toPhoneticPrefix) : typedWords;
  return (...texts) => {
    if (prefixes.length === 0) return true;
    const words = texts.filter(Boolean).flatMap(splitNameWords);
    const keys = isPhonetic ? words.map(toPhoneticKey) : words;
    return prefixes.every((prefix) => keys.some((key) => key.startsWith(prefix)));
  };
}
