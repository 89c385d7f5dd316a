// Events are found by LIKE on lower-case ASCII words, which PostgreSQL and SQLite treat alike.
import { transliterate } from '../../players/names.js';

const splitWords = (text) =>
  transliterate(text)
    .replace(/'/g, '')
    .match(/[a-z0-9]+/g) ?? [];

export const buildEventSearchText = (name, site) => ` ${splitWords(`${name} ${site}`).join(' ')}`;

/** Every pattern must match. Text without a word gives one pattern that matches nothing. */
export function listEventSearchPatterns(text) {
  const words = splitWords(text);
  return words.length === 0 ? [''] : words.map((word) => `% ${word}%`);
}
