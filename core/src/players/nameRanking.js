// Ranks candidates for a typed name. A candidate's score is its rating less a penalty, in rating
// points, for each way in which its name differs from the query.
import { isFederation } from './federations.js';
import { removeNamesakeNumber, splitNameWords } from './names.js';
import { listNameVariants } from './nameVariants.js';
import { toPhoneticKey } from './phoneticKeys.js';
import { buildSearchTerms } from './searchProbes.js';

const PENALTIES = {
  none: 0,
  transliteration: 120,
  prefix: 250,
  abbreviation: 300,
  transliteratedPrefix: 500,
  typo: 550,
  transliteratedTypo: 750,
  extraWord: 600,
  missingSurname: 250,
  partialName: 300,
};

/** Exceeds any rating, so that a name copied from a game finds that game's player first. */
const GAME_NAME_BONUS = 4000;

const MAX_QUERY_WORDS = 6;
const MAX_WORD_LENGTH = 24;
const MIN_FUZZY_WORD_LENGTH = 4;
/** From this many words, one may be absent from the name: a patronymic or a middle name. */
const MIN_WORDS_WITH_EXTRA = 3;

// What stands around a name on a pairing sheet. Im and Wim are also names, unless in capitals.
const DETAIL_PATTERN = /^(\d+\.?|W?IM|[wW]?[gfcGFC][mM])$/;
const ACADEMIC_TITLE_PATTERN = /^(dr|prof)\.?$/i;

/** '12 GM Berg, Magnus NOR 2612' → 'Berg Magnus'. Text that holds nothing else is left as it is. */
function removeDetails(text) {
  const tokens = text.match(/[^\s,]+/g) ?? [];
  const nameTokens = tokens.filter((token) => !DETAIL_PATTERN.test(token));
  // Without a title or a number beside it, the last word of 'Zhongyi TAN' is a surname.
  if (nameTokens.length < tokens.length && isFederation(nameTokens.at(-1))) nameTokens.pop();
  return nameTokens.filter((token) => !ACADEMIC_TITLE_PATTERN.test(token)).join(' ') || text;
}

/** Returns the query's words as `{ text, key }`. */
export function parseNameQuery(name) {
  return splitNameWords(removeNamesakeNumber(removeDetails(name)))
    .slice(0, MAX_QUERY_WORDS)
    .map((word) => word.slice(0, MAX_WORD_LENGTH))
    .map((text) => ({ text, key: toPhoneticKey(text) }));
}

/** One substitution, insertion, deletion or transposition at most. */
function isWithinOneEdit(left, right) {
  if (Math.abs(left.length - right.length) > 1) return false;
  let index = 0;
  while (index < left.length && left[index] === right[index]) index++;
  const isEqualAfter = (leftSkip, rightSkip) =>
    left.slice(index + leftSkip) === right.slice(index + rightSkip);
  if (isEqualAfter(1, 1) || isEqualAfter(1, 0) || isEqualAfter(0, 1)) return true;
  return left[index] === right[index + 1] && left[index + 1] === right[index] && isEqualAfter(2, 2);
}

/** Returns a key of PENALTIES, or null if the words are unrelated. */
function classifyDifference(queryWord, nameWord, isOnlyWord) {
  if (queryWord.text === nameWord.text) return 'none';
  if (queryWord.text.length > 1 && queryWord.key === nameWord.key) return 'transliteration';
  if (nameWord.text.startsWith(queryWord.text)) return 'prefix';
  if (!isOnlyWord && nameWord.isAbbreviation && queryWord.text.startsWith(nameWord.text)) {
    return 'abbreviation';
  }
  const isLongKey = queryWord.key.length >= MIN_FUZZY_WORD_LENGTH;
  if (queryWord.key.length > 1 && nameWord.key.startsWith(queryWord.key)) {
    return 'transliteratedPrefix';
  }
  const mayHaveTypo = queryWord.text.length >= (isOnlyWord ? MIN_FUZZY_WORD_LENGTH : 2);
  if (mayHaveTypo && isWithinOneEdit(queryWord.text, nameWord.text)) return 'typo';
  return isLongKey && isWithinOneEdit(queryWord.key, nameWord.key) ? 'transliteratedTypo' : null;
}

/** Pairs query words with distinct name words, closest pairs first. */
function pairWords(queryWords, nameWords) {
  const candidates = [];
  queryWords.forEach((queryWord, queryIndex) => {
    nameWords.forEach((nameWord, nameIndex) => {
      const difference = classifyDifference(queryWord, nameWord, queryWords.length === 1);
      if (difference) candidates.push({ queryIndex, nameIndex, penalty: PENALTIES[difference] });
    });
  });
  const pairs = [];
  for (const candidate of candidates.sort((left, right) => left.penalty - right.penalty)) {
    const sharesWord = ({ queryIndex, nameIndex }) =>
      queryIndex === candidate.queryIndex || nameIndex === candidate.nameIndex;
    if (!pairs.some(sharesWord)) pairs.push(candidate);
  }
  return pairs;
}

function compareName(queryWords, { words: nameWords, surnameWordCount }) {
  const pairs = pairWords(queryWords, nameWords);
  const extraWordCount = queryWords.length - pairs.length;
  if (extraWordCount > (queryWords.length >= MIN_WORDS_WITH_EXTRA ? 1 : 0)) return null;

  const hasSurname = pairs.some(({ nameIndex }) => nameIndex < surnameWordCount);
  const isWholeName =
    pairs.length >= nameWords.filter(({ text }) => !ACADEMIC_TITLE_PATTERN.test(text)).length;
  const penalty =
    pairs.reduce((sum, pair) => sum + pair.penalty, extraWordCount * PENALTIES.extraWord) +
    (hasSurname ? 0 : PENALTIES.missingSurname) +
    (isWholeName || queryWords.length === 1 ? 0 : PENALTIES.partialName);
  const hasAllWords =
    extraWordCount === 0 && pairs.every((pair) => pair.penalty <= PENALTIES.transliteration);
  return { penalty, hasAllWords, isClose: penalty <= PENALTIES.typo };
}

const toComparableText = (name) => name.toLowerCase().replace(', ', ',');

function compareClosestVariant(queryWords, record) {
  const comparisons = listNameVariants(record).map((variant) => compareName(queryWords, variant));
  return comparisons.filter(Boolean).sort((left, right) => left.penalty - right.penalty)[0];
}

/**
 * Returns the records (`{ name, gameNames, searchTerms, strength }`) that fit `name`, best first, as
 * `{ record, score, penalty, hasAllWords, isClose }`. `hasAllWords` disregards transliteration.
 */
export function rankByName(name, records) {
  const queryWords = parseNameQuery(name);
  if (queryWords.length === 0) return [];
  const isQuery = (gameName) => toComparableText(gameName) === toComparableText(name);
  const matches = [];
  for (const record of records) {
    const comparison = compareClosestVariant(queryWords, record);
    if (!comparison) continue;
    const bonus = queryWords.length > 1 && record.gameNames.some(isQuery) ? GAME_NAME_BONUS : 0;
    matches.push({ ...comparison, record, score: record.strength + bonus - comparison.penalty });
  }
  return matches.sort(
    (left, right) => right.score - left.score || (left.record.name < right.record.name ? -1 : 1),
  );
}

export const hasGames = ({ record }) => record.gameCount > 0;

/** Indexes Players that are already on the device; returns `findPlayers(name)`, closest name first. */
export function createLocalSearch(players) {
  const records = players.map((player) => ({
    player,
    name: player.name,
    gameNames: [],
    searchTerms: buildSearchTerms(player),
    strength: 0,
  }));
  return function findPlayers(name) {
    return rankByName(name, records).map(({ record }) => record.player);
  };
}
