// The patterns by which pgnTokenizer.js reads everything but plain moves and move numbers.
import { NAGS_BY_SPELLING } from './nags.js';

const DASH = '[-\\u2010-\\u2015\\u2212]';
const BLANK = '[ \\t\\u00a0\\u2009\\u202f]';
// Latin and Cyrillic letters, digits, the multiplication sign, figurines and their variation selectors.
const WORD = '(?:[A-Za-z0-9\\u00c0-\\u024f\\u0400-\\u04ff\\u2654-\\u265f]|\\ufe0e|\\ufe0f){1,40}';
// A "+" that starts an evaluation symbol such as "+/=" is not a check mark.
const CHECK_MARK = `(?:[#†‡]|\\+\\+?(?!${DASH}|/))?`;
const HALF = '(?:1[/\\u2044]2|½|0[.,]5)';
const SCORE_SEPARATOR = `${BLANK}?(?:${DASH}|:)${BLANK}?`;
const QUOTE = '["“”„«»\']';
// The line above a mail's signature, which would otherwise read as a null move.
const SIGNATURE_MARK = '-- \\r?\\n(?=[A-Z][a-z]{2,}\\b)';
const TAG_NAME = '\\[\\s*([A-Za-z0-9][\\w+#=:-]*)\\??';

const NAG_SPELLINGS = [...NAGS_BY_SPELLING.keys()]
  .filter((spelling) => !/^[A-Za-z]/.test(spelling))
  .sort((left, right) => right.length - left.length)
  .map((spelling) => spelling.replace(/[+?]/g, '\\$&'));

function createStickyPattern(...alternatives) {
  return new RegExp(alternatives.join('|'), 'y');
}

export const PATTERNS = {
  tag: createStickyPattern(
    `${TAG_NAME}\\s*"([^"\\\\\\r\\n]*(?:\\\\.[^"\\\\\\r\\n]*){0,999})"\\s*\\]`,
  ),
  // Typographic or unescaped quotes, or a missing quote or bracket: the value ends with its line.
  malformedTag: createStickyPattern(
    `${TAG_NAME}${BLANK}*${QUOTE}(.*?)${QUOTE}?(?:${BLANK}{0,9}\\])?${BLANK}{0,99}(?=[\\r\\n\\u2028\\u2029]|$)`,
  ),
  tagSection: /[\r\n]\[Event "|(?:\n\r?\n|\r\r)\[[A-Za-z]\w* "/g,
  adjacentComment: /[ \t]{0,9}\r?\n?[ \t]{0,9}\{/y,
  // Text without squares, up to the end or to the start of the next game.
  title: /(?:(?![a-h][1-8])[^{}]){1,200}?(?=\s{0,99}$|[\r\n]\s{0,99}(?:\[|1\.))/y,
  nestedComment: /\{[^{}]*(?:\{[^{}]*\}[^{}]*){1,20}\}/y,
  move: createStickyPattern(
    `${WORD}(?:(?:${DASH}|[:=/@])${WORD}){0,3}(?:\\([QRBN]\\))?:?${CHECK_MARK}(?:\\.p\\.?${CHECK_MARK})?`,
  ),
  symbolicMove: createStickyPattern(
    `0(?:${DASH}0){1,2}${CHECK_MARK}`,
    `(?!${SIGNATURE_MARK})(?:--(?!-)|0000|@@@@|000?(?![\\d.:]))${CHECK_MARK}`,
  ),
  result: createStickyPattern(
    `(?:1${SCORE_SEPARATOR}[0O]|0${SCORE_SEPARATOR}1|${HALF}(?:${SCORE_SEPARATOR}${HALF})?)(?![\\w-])`,
    '\\*',
  ),
  nag: createStickyPattern('\\$\\d{1,3}', ...NAG_SPELLINGS),
  // En passant marks, checks and mates in words, and publishers' "editorial remark" and "diagram" marks.
  ignoredWord: createStickyPattern(
    `(?:e\\.?p\\.?|ch|check|(?:check)?mate|dis|dbl|RR|D)(?![\\w:×-])${CHECK_MARK}`,
  ),
  ignoredText: createStickyPattern(
    '[\\s\\u0085\\u00ad\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069]+',
    '\\d+',
    '[.…,+#`"“”]+',
    `${DASH}{3,}`,
    '\\[#\\]',
    '<br ?/?>',
    SIGNATURE_MARK,
  ),
  unknownText: /[^][^\s(){}[]{0,40}/y,
};
