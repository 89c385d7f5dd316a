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

/** Lists the deletions and transpositions of `text`, and its substitutions and insertions of `letters`. */
function listEdits(text, letters) {
  const edits = [];
  for (let index = 0; index <= text.length; index++) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    edits.push(head + tail.slice(1));
    if (tail.length > 1) edits.push(head + tail[1] + tail[0] + tail.slice(2));
    for (const letter of letters) edits.push(head + letter + tail.slice(1), head + letter + tail);
  }
  return edits;
}

/** Lists the keys that `word` could have had without one typo, its own included. */
export function listNeighborKeys(word) {
  // A typo that splits or forms a digraph changes the key by more than one edit.
  const keysOfEdits = listEdits(word, '').map(toPhoneticKey);
  return [...new Set([...listEdits(toPhoneticKey(word), KEY_ALPHABET), ...keysOfEdits])];
}
