// Players' names as comparable words, whatever their script, accents, punctuation and order.
import anyAscii from 'any-ascii';

const ASCII_PATTERN = /^[ -~]*$/;
const PARENTHESES_PATTERN = /\([^()]*\)/g;
// A Chinese name is written without spaces, and its first character is the surname.
const CHINESE_NAME_PATTERN = /^([\u4e00-\u9fff])([\u4e00-\u9fff]{1,2})$/;
// Game collections abbreviate given names directly after the comma: 'Ivanov,Ale'.
const ABBREVIATION_PATTERN = /,[A-Za-z]{2,3}\.?$/;
const NAMESAKE_NUMBER_PATTERN = /([\s,.-][A-Za-z]+)\d{1,2}$/;

export const endsWithAbbreviation = (name) => ABBREVIATION_PATTERN.test(name);

/** Game collections number namesakes: 'Ivanov,Al3' → 'Ivanov,Al'. A username keeps its digits. */
export const removeNamesakeNumber = (name) => name.replace(NAMESAKE_NUMBER_PATTERN, '$1');

export const isAscii = (text) => ASCII_PATTERN.test(text);

/** Returns `text` in lower-case ASCII. */
export function transliterate(text) {
  if (isAscii(text)) return text.toLowerCase();
  return anyAscii(text.trim().replace(CHINESE_NAME_PATTERN, '$1 $2')).toLowerCase();
}

/** 'Hübner, Robert (GER)' → ['hubner', 'robert'] */
export function splitNameWords(name) {
  const text = transliterate(name).replace(PARENTHESES_PATTERN, ' ').replace(/['`"]/g, '');
  return text.match(/[a-z0-9]+/g) ?? [];
}

/** Equal for names that differ only in case, accents, script, punctuation and word order. */
export function normalizeName(name) {
  return splitNameWords(name).sort().join(' ');
}

/** The part before the comma, or the whole of a name that has none. */
export function getSurname(name) {
  return name.split(',')[0].trim() || name;
}

/** 'Carlsen, Magnus' → 'MC' */
export function getInitials(name) {
  const parts = name.includes(',') ? name.split(',', 2).reverse() : name.trim().split(/\s+/, 2);
  return parts.map((part) => [...part.trim()][0]?.toUpperCase() ?? '').join('');
}
