// Candidate retrieval for name search, in a form that PostgreSQL and SQLite can both run.
//
// The search index has one row per phonetic key of a player's names, with that player's search
// terms. A probe is `{ keys | keyPrefix, termGroups, isStrongOnly }`: it selects the strongest rows
// whose key matches, and whose terms contain at least one substring from each group.
import { removeNamesakeNumber, splitNameWords } from './names.js';
import { listNeighborKeys, toPhoneticKey, toPhoneticPrefix } from './phoneticKeys.js';
import { NO_TITLE } from './player.js';

/** The number of rows that one probe selects. */
export const PROBE_LIMIT = 50;
/** `isStrongOnly` probes read a partial index of the rows with at least this rating. */
export const STRONG_RATING = 2200;

const MIN_SELECTIVE_PREFIX_LENGTH = 3;
const MAX_TYPO_PROBES = 3;
const ABBREVIATION_LENGTHS = [1, 2, 3];

/** NO_TITLE itself could be the key of a name. */
const toTitleTerm = (title) => (title === NO_TITLE ? '-' : title);

function listNameTerms(name) {
  const words = splitNameWords(name);
  const keys = words.map(toPhoneticKey);
  const initials = words.filter((word, index) => word[0] !== keys[index][0]);
  return [...keys, ...initials.map((word) => `${word[0]}.`)];
}

/**
 * Returns the space-delimited terms of a player: the keys in name order, each initial that its key
 * hides, then the federation and titles. 'Timman, Jan' → ' timan ian j. NED GM '.
 */
export function buildSearchTerms({ name, federation, title, womensTitle }) {
  const titles = new Set([toTitleTerm(title ?? NO_TITLE), womensTitle]);
  const terms = [...listNameTerms(name), federation, ...titles];
  return ` ${terms.filter(Boolean).join(' ')} `;
}

/** Returns the terms of the names in a player's games, to be appended to their search terms. */
export function buildGameNameTerms(gameNames) {
  const terms = new Set(gameNames.map(removeNamesakeNumber).flatMap(listNameTerms));
  return [...terms].map((term) => `${term} `).join('');
}

const toWholeTerm = (term) => ` ${term} `;
const toTermPrefix = ({ text }) => ` ${text.length === 1 ? text : toPhoneticPrefix(text)}`;
const listAbbreviationTerms = ({ text }) =>
  ABBREVIATION_LENGTHS.map((length) => toWholeTerm(toPhoneticKey(text.slice(0, length))));

function listFilterGroups({ federations, title }) {
  const groups = [federations, title && [toTitleTerm(title)]].filter(Boolean);
  return groups.map((terms) => terms.map(toWholeTerm));
}

const sortLongestFirst = (words) =>
  [...words].sort((left, right) => right.key.length - left.key.length);

/** Finds the names that contain every query word, whole or as a prefix. */
export function buildPrefixProbes(queryWords, filters) {
  const [leadWord, ...otherWords] = sortLongestFirst(queryWords);
  const filterGroups = listFilterGroups(filters);
  const termGroups = [...otherWords.map((word) => [toTermPrefix(word)]), ...filterGroups];
  const keyPrefix = toPhoneticPrefix(leadWord.text);
  const isStrongOnly = keyPrefix.length < MIN_SELECTIVE_PREFIX_LENGTH && filterGroups.length === 0;
  // Whole words get their own probe, so that stronger prefix matches cannot crowd them out.
  const wholeWordGroups = [...otherWords.map(({ key }) => [toWholeTerm(key)]), ...filterGroups];
  return [
    { keys: [leadWord.key], termGroups: wholeWordGroups },
    { keyPrefix, termGroups, isStrongOnly },
  ];
}

/** Finds the names with one whole query word and an abbreviation of another. */
export function buildAbbreviationProbes(queryWords, filters) {
  const leadWords = queryWords.filter(({ text }) => text.length > 1);
  return leadWords.map((leadWord) => {
    const terms = queryWords.filter((word) => word !== leadWord).flatMap(listAbbreviationTerms);
    return { keys: [leadWord.key], termGroups: [terms, ...listFilterGroups(filters)] };
  });
}

/** Finds the names with one edit in a query word, and the start or abbreviation of any other. */
export function buildTypoProbes(queryWords, filters) {
  const filterGroups = listFilterGroups(filters);
  const leadWords = sortLongestFirst(queryWords).slice(0, MAX_TYPO_PROBES);
  return leadWords.map((leadWord) => {
    const otherPrefixes = queryWords
      .filter((word) => word !== leadWord)
      .flatMap((word) => [
        toTermPrefix(word).slice(0, MIN_SELECTIVE_PREFIX_LENGTH + 1),
        ...listAbbreviationTerms(word),
      ]);
    return {
      keys: listNeighborKeys(leadWord.text).filter((key) => key.length > 1),
      termGroups: otherPrefixes.length > 0 ? [otherPrefixes, ...filterGroups] : filterGroups,
    };
  });
}

/** The last resort, for a typo that garbles its word's key: one whole word and the others' initials. */
export function buildInitialProbes(queryWords, filters) {
  const leadWords = sortLongestFirst(queryWords).slice(0, MAX_TYPO_PROBES);
  return leadWords.map((leadWord) => {
    const initialGroups = queryWords
      .filter((word) => word !== leadWord)
      .map(({ text }) => [toTermPrefix({ text: text[0] })]);
    return { keys: [leadWord.key], termGroups: [...initialGroups, ...listFilterGroups(filters)] };
  });
}
