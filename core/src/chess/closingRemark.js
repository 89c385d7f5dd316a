// Words after the last move of a line, such as "Black resigns". They are a comment, not a faulty move.
import { getTurn } from './fen.js';

const LEADING_NUMBER_PATTERN = /^[\s,-]*\d*[\s.…]*/;
// Three letters or more that are not a cut-off move like "Nxe", or Arabic or Chinese script.
const FIRST_WORD_PATTERN =
  /^(?![A-Za-h][a-h]?x[a-h]?\b|[KQRBN][a-h]{2}\b)[A-Za-z\u00c0-\u04ff][a-z\u00df-\u024f\u0430-\u045f]{2}|^[\u0600-\u06ff\u4e00-\u9fff]/;
const MOVE_PATTERN = /[a-hасе][1-8]|[O0]-[O0]|\b(?:castles|takes)\b/i;
const NUMBERED_MOVE_PATTERN = /\d\.+\s*(?:\S{0,4}[a-hасе][1-8]|[O0]-)/;

const WHITE = '(?:white|wei(?:ß|ss)|(?:les )?blancs|(?:las )?blancas|белые)';
const BLACK = '(?:black|schwarz|(?:les )?noirs|(?:las )?negras|ч[её]рные)';
const LOSES = '(?:(?:resign|forfeit|abandon|сда[лю])[a-zа-я]*|loses|lost|g(?:ibt|ab) auf)';
const WINS = '(?:wins|won|gewinnt|gagnent|ganan|выиграли)';
const DRAW = '(?:(?:game )?drawn?(?: agreed)?|stalemate|remis|(?:partie )?nulle|tablas|ничья)';
// "White wins on time" states a result, and "White wins a pawn" does not.
const CLAUSE_END = '(?:$|[.,;!]| (?:on|by|in|after|because|auf|durch|au|par|por|по|ввиду) )';

const createStartPattern = (source) =>
  new RegExp(`^(?:(?:and|und|et|y|и) )?(?:${source})${CLAUSE_END}`, 'i');
const RESULT_PATTERNS = [
  ['1-0', createStartPattern(`${BLACK} ${LOSES}|${WHITE} ${WINS}`)],
  ['0-1', createStartPattern(`${WHITE} ${LOSES}|${BLACK} ${WINS}`)],
  ['1/2-1/2', createStartPattern(DRAW)],
];
// Written in place of a move.
const MOVER_LOSES_PATTERN = /^(?:resign(?:s|ed)?|aufgegeben|abandon\w*|сдал\S+)[.!]?$/i;

export function statesResult(text) {
  return RESULT_PATTERNS.some(([, pattern]) => pattern.test(text));
}

function findStatedResult(text, fen) {
  const [result] = RESULT_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? [];
  if (result || !MOVER_LOSES_PATTERN.test(text)) return result;
  return getTurn(fen) === 'white' ? '0-1' : '1-0';
}

/** Returns `{ text, result }` for what follows the position `fen`, or null if it may hold moves. */
export function parseClosingRemark(unreadText, fen) {
  const text = unreadText
    .replace(LEADING_NUMBER_PATTERN, '')
    .replace(/[\s{}]+/g, ' ')
    .trim();
  if (NUMBERED_MOVE_PATTERN.test(text)) return null;
  // A resignation may name the threat.
  const result = findStatedResult(text, fen);
  const isProse = FIRST_WORD_PATTERN.test(text) && !MOVE_PATTERN.test(text);
  return result || isProse ? { text, result } : null;
}
