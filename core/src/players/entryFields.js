// Reads one player of an entry list from the text of their cells.
import { MAX_NAME_LENGTH } from '../contracts/players.js';
import { isFederation } from './federations.js';
import { transliterate } from './names.js';

export const CELL_SEPARATOR_PATTERN = /\t|\s{2,}/;
const TOKEN_PATTERN = /[^\s,()[\]"]+,?/g;
// FIDE and national titles (French lists write them in lower case), categories, and the marker for women.
const TITLE_PATTERN = /^(W?[GIFCN]M|w?[gfc]m|A[GIFC]M|[gmf]f?|I{1,3}|IV|MK|К?МС|[wW])$/;
// One digit may number a namesake: 'Vladimir1'. Categories such as U8 and Sen65 do not fit.
const NAME_WORD_PATTERN = /^(\D+|\D{2,}\d,?)$/;
// Right after a surname these are initials, though some also spell a category or a marker.
const INITIAL_PATTERN = /^[A-Z]$/;
const INITIALS_AFTER_COMMA_PATTERN = /^([A-Z]\d?|I[IV]|MK)$/;
export const BYE_PATTERN = /^(bye|not paired|spielfrei|nicht ausgelost|exempt|libre)$/i;

const MIN_RATING = 1000;
const MAX_RATING = 2999;

const hasLetter = (text) => /[a-z]/.test(transliterate(text));
const isNameToken = (token) =>
  hasLetter(token) && NAME_WORD_PATTERN.test(token) && !TITLE_PATTERN.test(token.replace(/,$/, ''));

/** Fills in the first FIDE id, federation and rating among `tokens`. */
function buildEntry(name, tokens) {
  const values = tokens.map((token) => token.replace(/,$/, ''));
  const isRating = (value) => /^\d{4}$/.test(value) && value >= MIN_RATING && value <= MAX_RATING;
  return {
    name: name.replace(/,$/, '').slice(0, MAX_NAME_LENGTH),
    fideId: values.find((value) => /^\d{6,9}$/.test(value)) ?? null,
    federation: values.find(isFederation) ?? null,
    rating: Number(values.find(isRating)) || null,
  };
}

export const splitTokens = (text) => text.match(TOKEN_PATTERN) ?? [];

/** Returns the first run of name words in a cell. In 'TAN Zhongyi CHN' only CHN is a federation. */
export function findNameTokens(cell) {
  const tokens = splitTokens(cell);
  const start = tokens.findIndex(isNameToken);
  if (start < 0) return [];
  const isCode = (token) => isFederation(token.replace(/,$/, ''));
  const initialPattern = tokens[start].endsWith(',')
    ? INITIALS_AFTER_COMMA_PATTERN
    : INITIAL_PATTERN;
  const isInitial = (token, index) => index === start + 1 && initialPattern.test(token);
  // The second word of 'Zhongyi TAN CHN' is a surname, and that of 'Harikrishna IND' a federation.
  const endsName = (token, index) =>
    !(isNameToken(token) || isInitial(token, index)) ||
    (isCode(token) && (index > start + 1 || !isCode(tokens[index + 1] ?? '')));
  const end = tokens.findIndex((token, index) => index > start && endsName(token, index));
  const nameTokens = tokens.slice(start, end < 0 ? undefined : end);
  return nameTokens.length === 1 && (isCode(nameTokens[0]) || nameTokens[0].length === 1)
    ? []
    : nameTokens;
}

export function readEntry(text, nameCells = text.split(CELL_SEPARATOR_PATTERN)) {
  const nameTokens = nameCells.map(findNameTokens).find((tokens) => tokens.length > 0);
  if (!nameTokens || BYE_PATTERN.test(nameTokens.join(' '))) return [];
  const otherTokens = splitTokens(text).filter((token) => !nameTokens.includes(token));
  return [buildEntry(nameTokens.join(' '), otherTokens)];
}
