// The names under which search compares a player: their own, and those in their games that differ
// from it, such as a former surname.
//   variant = { words: [{ text, key, isAbbreviation }], surnameWordCount }
import { endsWithAbbreviation, getSurname, removeNamesakeNumber, splitNameWords } from './names.js';
import { toPhoneticKey } from './phoneticKeys.js';

function parseVariant(writtenName, getKey) {
  const name = removeNamesakeNumber(writtenName);
  const words = splitNameWords(name).map((text, index, texts) => ({
    text,
    key: getKey(text, index),
    isAbbreviation: text.length === 1 || (index === texts.length - 1 && endsWithAbbreviation(name)),
  }));
  return { words, surnameWordCount: splitNameWords(getSurname(name)).length };
}

const hasWord = ({ words }, { text }) => words.some((word) => word.text === text);

/** For 'Berg, Anna', 'Nowak,A' stands for 'Nowak, Anna' and must not fit 'Nowak, Adam'. */
function expandGivenNames(variant, { words, surnameWordCount }) {
  // In a name without a comma, any word may be a given name.
  const givenWords = words.slice(surnameWordCount < words.length ? surnameWordCount : 0);
  const omittedWords = givenWords.filter((word) => !hasWord(variant, word));
  const expandWord = (word) => omittedWords.find(({ text }) => text.startsWith(word.text)) ?? word;
  return { ...variant, words: variant.words.map(expandWord) };
}

export function listNameVariants({ name, searchTerms, gameNames }) {
  const storedKeys = searchTerms.trim().split(' ');
  const ownVariant = parseVariant(name, (text, index) => storedKeys[index]);
  const otherVariants = gameNames
    .map((gameName) => expandGivenNames(parseVariant(gameName, toPhoneticKey), ownVariant))
    .filter(({ words }) => !words.every((word) => hasWord(ownVariant, word)));
  return [ownVariant, ...otherVariants];
}
