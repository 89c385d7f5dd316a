// Finds named openings by the words of their name, in any transliteration.
import { listOpenings } from '../../chess/openings.js';
import { splitNameWords } from '../../players/names.js';
import { toPhoneticKey } from '../../players/phoneticKeys.js';
import { getOpeningFamily } from '../openingClassifier.js';

/** What players call the openings that the book names otherwise. */
const ALIASES = [
  ['Benko Gambit', 'Volga'],
  ["King's Indian Defense", 'KID'],
  ['Lasker-Pelikan', 'Sveshnikov'],
  ["Petrov's Defense", 'Russian Game'],
  ["Queen's Gambit Accepted", 'QGA'],
  ["Queen's Gambit Declined", 'QGD'],
  ['Ruy Lopez', 'Spanish Game'],
];

/** Without a final s, "Petrov's" is "Petrov" and "Kings" is "King's". */
const toWordText = (text) => ` ${splitNameWords(text).join(' ')} `.replace(/\Bs /g, ' ');

function addAliases(name) {
  const aliases = ALIASES.filter(([bookName]) => name.includes(bookName)).map(([, alias]) => alias);
  return [name, ...aliases].join(' ');
}

const isVariationOf = (name, parentName) =>
  name.startsWith(parentName) && !/\w/.test(name[parentName.length] ?? '');

/** The strictest comparison that finds anything applies: whole words, their keys, then prefixes. */
function matchWords(openings, bookWords, text) {
  const queryWords = toWordText(text).match(/\w+/g);
  if (!queryWords) return [];
  function listSpellings(queryWord) {
    const queryKey = toPhoneticKey(queryWord);
    return bookWords.filter(({ key }) => key === queryKey).map(({ word }) => ` ${word} `);
  }
  const listExactTerms = (word) => [` ${word} `];
  const listPrefixTerms = (word) => [` ${word}`, ...listSpellings(word)];

  for (const listTerms of [listExactTerms, listSpellings, listPrefixTerms]) {
    const termGroups = queryWords.map(listTerms);
    const containsQuery = (wordText) =>
      termGroups.every((terms) => terms.some((term) => wordText.includes(term)));
    const matches = openings.filter(({ wordText }) => containsQuery(wordText));
    if (matches.length === 0) continue;
    // 'French' is not the Sicilian's French Variation.
    const familyMatches = matches.filter(({ familyText }) => containsQuery(familyText));
    return 2 * familyMatches.length > matches.length ? familyMatches : matches;
  }
  return [];
}

/** Joins each opening with its variations. */
function groupVariations(openings) {
  const groups = [];
  for (const opening of openings.sort((left, right) => (left.name < right.name ? -1 : 1))) {
    const group = groups.at(-1);
    if (group && isVariationOf(opening.name, group.name)) group.positions.push(opening);
    else groups.push({ name: opening.name, eco: opening.eco, positions: [opening] });
  }
  return groups;
}

/**
 * Resolves to `findOpenings(text)`, which returns `[{ name, eco, positions: [{ name, fenKey }] }]`.
 * Those with the most named positions come first, since theory follows popularity.
 */
export async function loadOpeningSearch() {
  const wordTextByName = new Map();
  function getWordText(name) {
    if (!wordTextByName.has(name)) wordTextByName.set(name, toWordText(addAliases(name)));
    return wordTextByName.get(name);
  }
  const openings = (await listOpenings()).map(({ name, eco, fenKey }) => ({
    name,
    eco,
    fenKey,
    wordText: getWordText(name),
    familyText: getWordText(getOpeningFamily(name)),
  }));
  const distinctWords = new Set([...wordTextByName.values()].join('').match(/\w+/g));
  const bookWords = Array.from(distinctWords, (word) => ({ word, key: toPhoneticKey(word) }));

  return function findOpenings(text) {
    const matches = openings.some(({ name }) => name === text)
      ? openings.filter(({ name }) => isVariationOf(name, text))
      : matchWords(openings, bookWords, text);
    return groupVariations(matches).sort(
      (left, right) => right.positions.length - left.positions.length,
    );
  };
}
