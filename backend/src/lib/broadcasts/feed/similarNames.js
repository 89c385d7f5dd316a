import { listNeighborKeys, toPhoneticKey } from '@rookscout/core/players/phoneticKeys.js';

// Shorter words that differ in one letter are usually different names.
const MIN_MISTYPED_KEY_LENGTH = 6;

function joinNumbers(name) {
  return name.match(/\d+/g)?.join();
}

function isInitialOf(initial, word) {
  return initial.length === 1 && word.startsWith(initial);
}

function isSameWord(left, right) {
  return left.length > 1 && toPhoneticKey(left) === toPhoneticKey(right);
}

function isAbbreviation(left, right) {
  return isInitialOf(left, right) || isInitialOf(right, left);
}

function isMistypedWord(left, right) {
  const key = toPhoneticKey(left);
  return (
    key.length >= MIN_MISTYPED_KEY_LENGTH && listNeighborKeys(key).includes(toPhoneticKey(right))
  );
}

/** Removes the words that `isMatch` pairs up from both lists, and returns the number of pairs. */
function removeMatchingWords(leftWords, rightWords, isMatch) {
  let pairCount = 0;
  for (const word of [...leftWords]) {
    const index = rightWords.findIndex((other) => isMatch(word, other));
    if (index === -1) continue;
    leftWords.splice(leftWords.indexOf(word), 1);
    rightWords.splice(index, 1);
    pairCount += 1;
  }
  return pairCount;
}

/**
 * Whether two normalised names differ only in transliteration, initials, omitted given names and
 * at most one typing error. A number, as in an engine's version, must be equal.
 */
export function areNamesSimilar(leftName, rightName) {
  if (joinNumbers(leftName) !== joinNumbers(rightName)) return false;
  const [leftWords, rightWords] = [leftName.split(' '), rightName.split(' ')];
  const sameCount = removeMatchingWords(leftWords, rightWords, isSameWord);
  const mistypedCount = removeMatchingWords(leftWords, rightWords, isMistypedWord);
  removeMatchingWords(leftWords, rightWords, isAbbreviation);
  return sameCount > 0 && mistypedCount <= 1 && Math.min(leftWords.length, rightWords.length) === 0;
}
