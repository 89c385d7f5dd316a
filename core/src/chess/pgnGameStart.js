// Finds where the next game begins in text that may hold titles and prose between games.
import { isMoveLike } from './moveText.js';

const MAX_INSPECTED_LENGTH = 200;

const LINE_END_PATTERN = /[\r\n\u0085\u2028\u2029]/g;
const VISIBLE_CHARACTER_PATTERN = /[^\s\u0085\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const TAG_START_PATTERN = /\[\s*[A-Za-z]\w*\s*["“”„«']/;
const NUMBERED_MOVE_PATTERN = /^(?:\$\d+\s*)?\d+(?![\d-])[\s.…)]*([^\s,;!?{(]*)/;
const EMBEDDED_FIRST_MOVE_PATTERN = /[\s"“`:]1\.\s*([^\s,;!?{(]+)/;

function findNext(pattern, text, offset) {
  pattern.lastIndex = offset;
  return pattern.test(text) ? pattern.lastIndex - 1 : text.length;
}

export function findLineEnd(text, offset) {
  return findNext(LINE_END_PATTERN, text, offset);
}

export function skipWhitespace(text, offset) {
  return findNext(VISIBLE_CHARACTER_PATTERN, text, offset);
}

function readLineStart(text, offset) {
  const excerpt = text.slice(offset, offset + MAX_INSPECTED_LENGTH);
  return excerpt.slice(0, findLineEnd(excerpt, 0));
}

function startsWithMoves(line) {
  if (line.startsWith('{')) return true;
  const numberedMove = NUMBERED_MOVE_PATTERN.exec(line);
  if (numberedMove) return isMoveLike(numberedMove[1]) || /^(--|Z0)$/.test(numberedMove[1]);
  // Without move numbers, a title such as "e4 repertoire" differs from moves by its second word.
  const [firstWord, secondWord = ''] = line.split(/[\s,]+/);
  return isMoveLike(firstWord) && (isMoveLike(secondWord) || !/^[A-Za-z]{2}/.test(secondWord));
}

function startsGame(line) {
  return line.search(TAG_START_PATTERN) === 0 || startsWithMoves(line);
}

// "My game: 1. e4 e5" holds a game, but "French, 1. e4 e6" above another game is its title.
function findEmbeddedGame(text, offset, line) {
  const tagIndex = line.search(TAG_START_PATTERN);
  if (tagIndex !== -1) return offset + tagIndex;

  const firstMove = EMBEDDED_FIRST_MOVE_PATTERN.exec(line);
  if (!firstMove || !isMoveLike(firstMove[1])) return -1;
  const nextLine = readLineStart(text, skipWhitespace(text, findLineEnd(text, offset)));
  const isTitle = startsGame(nextLine) && /^(\[|1\D)/.test(nextLine);
  return isTitle ? -1 : offset + firstMove.index + 1;
}

/** Returns the offset of the first tag or move at or after `startOffset`, or `text.length`. */
export function findGameStart(text, startOffset) {
  let offset = skipWhitespace(text, startOffset);
  while (offset < text.length && !text.startsWith('[Event ', offset)) {
    const line = readLineStart(text, offset);
    if (startsGame(line)) break;
    const isCommentLine = /^[%;]/.test(line);
    const embeddedOffset = isCommentLine ? -1 : findEmbeddedGame(text, offset, line);
    if (embeddedOffset !== -1) return embeddedOffset;
    offset = skipWhitespace(text, findLineEnd(text, offset));
  }
  return offset;
}
