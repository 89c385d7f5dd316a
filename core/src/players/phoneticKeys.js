// A phonetic key is equal for the usual transliterations of a word: Yusupov, Jussupow and
// Ioussoupov. The keys are stored, so a change to these rules needs the rating lists reloaded.

/** Applied in order to a lower-case ASCII word. */
const FOLDING_RULES = [
  [/x/g, 'ks'],
  [/^dzh/, 'j'],
  [/dzh|dsch/g, 'd'],
  [/s?ch|[sz]h|[cst]z|ts|cs|c(?=[eiy])/g, 's'],
  [/ts/g, 's'],
  [/ic$/, 'is'],
  [/[cq]/g, 'k'],
  [/kh/g, 'h'],
  [/ph/g, 'f'],
  [/([bdgt])h/g, '$1'],
  [/w|ff$/g, 'v'],
  [/[jy]|ee/g, 'i'],
  [/o[ou]/g, 'u'],
  [/([aou])e/g, '$1'],
  [/(.)i+(?=[aeou])/g, '$1'],
  [/^ie/, 'e'],
  [/([dt])er$/, '$1r'],
  [/(.)\1+/g, '$1'],
];

/** The letters that the rules leave in a key. */
const KEY_ALPHABET = 'abdefghiklmnoprstuvz';

/** Continuations that can change how the end of an unfinished word is folded. */
const CONTINUATIONS = ['a', 'e', 'h', 'r', 'u', 'ch'];

export function toPhoneticKey(word) {
  return FOLDING_RULES.reduce((key, [pattern, folded]) => key.replace(pattern, folded), word);
}

/** Returns what the keys of words that start with `wordPrefix` start with; at least one letter. */
export function toPhoneticPrefix(wordPrefix) {
  let prefix = toPhoneticKey(wordPrefix);
  for (const continuation of CONTINUATIONS) {
    const key = toPhoneticKey(wordPrefix + continuation);
    while (prefix.length > 1 && !key.startsWith(prefix)) prefix = prefix.slice(0, -1);
  }
  return prefix;
}

/** Lists `key` and every key that is one deletion, transposition, substitution or insertion away. */
export function listNeighborKeys(key) {
  const neighbors = new Set([key]);
  for (let index = 0; index <= key.length; index++) {
    const head = key.slice(0, index);
    const tail = key.slice(index);
    neighbors.add(head + tail.slice(1));
    if (tail.length > 1) neighbors.add(head + tail[1] + tail[0] + tail.slice(2));
    for (const letter of KEY_ALPHABET) {
      neighbors.add(head + letter + tail.slice(1)).add(head + letter + tail);
    }
  }
  return [...neighbors];
}
