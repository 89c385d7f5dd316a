// The inside of a PGN comment: its text, and commands such as [%clk 1:29:50] and [%cal Ge2e4].
//
// PGN has no escapes in comments, so text is written with the fullwidth forms of "{", "}" and the
// "%" of "[%". A bare line break only wraps; one that follows two spaces is the author's own.
import { SECONDS_PER_MINUTE } from '../time.js';

const FLAG_LABEL = 'Illegal move: ';
const COLORS_BY_LETTER = { G: 'green', R: 'red', Y: 'yellow', B: 'blue' };

const COMMAND_PATTERN = /\[%([A-Za-z]\w*)(?:\s([^[\]{}]*))?\]/g;
const CLOCK_PATTERN = /^\d{1,4}(:\d{1,2}){1,2}(\.\d+)?$/;
const ARROWS_PATTERN = /^[GRYB]([a-h][1-8]){2}(\s?,\s?[GRYB]([a-h][1-8]){2})*$/;
const SQUARES_PATTERN = /^[GRYB][a-h][1-8](\s?,\s?[GRYB][a-h][1-8])*$/;

export function joinComments(first, second) {
  return first && second ? `${first} ${second}` : first || second;
}

function decodeWhitespace(whitespace) {
  const lineBreakCount = whitespace.split(/\r*\n|\r/).length - 1;
  if (lineBreakCount > 1) return '\n\n';
  return lineBreakCount === 1 && /^ {2}[\r\n]/.test(whitespace) ? '\n' : ' ';
}

function decodeText(text) {
  return text
    .trim()
    .replace(/\s{2,}|[^\S \u00a0]/g, decodeWhitespace)
    .replace(/｛/g, '{')
    .replace(/｝/g, '}')
    .replace(/\[％/g, '[%');
}

/** Returns the lines of `text` as they are written inside a comment. */
export function encodeTextLines(text) {
  return text
    .replace(/[^\r\n -\uffff]/g, ' ')
    .trim()
    .replace(/\{/g, '｛')
    .replace(/\}/g, '｝')
    .replace(/\[%/g, '[％')
    .split(/\r\n?|\n/)
    .map((line) => line.trim())
    .filter((line, index, lines) => line !== '' || lines[index - 1] !== '');
}

function parseShapes(value, parseSquares) {
  return value
    .split(/\s?,\s?/)
    .map((item) => ({ ...parseSquares(item.slice(1)), color: COLORS_BY_LETTER[item[0]] }));
}

// A new node's empty lists are shared and frozen.
function appendItems(items, addedItems) {
  if (Object.isFrozen(items)) return addedItems;
  for (const item of addedItems) items.push(item);
  return items;
}

function applyCommand(node, name, value) {
  if (name === 'clk' && CLOCK_PATTERN.test(value)) {
    const seconds = value.split(':').reduce((sum, part) => sum * SECONDS_PER_MINUTE + +part, 0);
    node.clockSeconds = Number(seconds.toFixed(3));
  } else if (name === 'cal' && ARROWS_PATTERN.test(value)) {
    const arrows = parseShapes(value, (text) => ({ from: text.slice(0, 2), to: text.slice(2) }));
    node.arrows = appendItems(node.arrows, arrows);
  } else if (name === 'csl' && SQUARES_PATTERN.test(value)) {
    const squares = parseShapes(value, (square) => ({ square }));
    node.squares = appendItems(node.squares, squares);
  } else {
    if (Object.isFrozen(node.commands)) node.commands = {};
    node.commands[name] = value;
  }
}

/** Stores the commands of `rawComment` in `node`, which is still being built, and returns its text. */
export function extractCommands(rawComment, node) {
  const text = rawComment.replace(COMMAND_PATTERN, (command, name, value = '') => {
    applyCommand(node, name, value.replace(/[\s\0- ]+/g, ' ').trim());
    return '';
  });
  return decodeText(text);
}

function formatClock(clockSeconds) {
  const [wholeSeconds, fraction] = String(Number(clockSeconds.toFixed(3))).split('.');
  const wholeMinutes = Math.floor(wholeSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(wholeMinutes / SECONDS_PER_MINUTE);
  const [minutes, seconds] = [wholeMinutes, wholeSeconds].map((count) =>
    String(count % SECONDS_PER_MINUTE).padStart(2, '0'),
  );
  return `${hours}:${minutes}:${seconds}${fraction ? `.${fraction}` : ''}`;
}

function formatShapes(shapes) {
  return shapes
    .map(({ color, square, from, to }) => color[0].toUpperCase() + (square ?? from + to))
    .join(',');
}

export function formatCommands({ commands, clockSeconds, squares, arrows }) {
  const entries = Object.entries(commands);
  if (clockSeconds !== null) entries.push(['clk', formatClock(clockSeconds)]);
  if (squares.length > 0) entries.push(['csl', formatShapes(squares)]);
  if (arrows.length > 0) entries.push(['cal', formatShapes(arrows)]);
  return entries.map(
    ([name, value]) => `[%${name} ${String(value).replace(/[[\]{}]|[^ -\uffff]/g, '')}]`,
  );
}

/** Appends the moves that could not be played to a comment, where a repair can find them again. */
export function flagComment(comment, unreadMoves) {
  return joinComments(comment, FLAG_LABEL + unreadMoves.trim().replace(/\s+/g, ' '));
}

/** Keeps typed text from being read as a flag, by a no-break space. */
export function escapeFlagLabel(text) {
  return text.replaceAll(FLAG_LABEL, FLAG_LABEL.replace(' ', '\u00a0'));
}

export function splitFlaggedComment(comment) {
  const labelIndex = comment.indexOf(FLAG_LABEL);
  if (labelIndex === -1) return { text: comment, unreadMoves: null };
  return {
    text: comment.slice(0, labelIndex).trim(),
    unreadMoves: comment.slice(labelIndex + FLAG_LABEL.length),
  };
}
