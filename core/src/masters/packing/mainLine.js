// Encodes the main line of the tokenizer's current game. Plain SAN from the standard start takes
// a fast path on the typed-array board; anything else goes through the full PGN reader.
import { Board } from '../../board/Board.js';
import { parseBoard } from '../../board/boardFen.js';
import { NO_MOVE } from '../../board/moves.js';
import { parseSan } from '../../board/san.js';
import { START_FEN } from '../../chess/fen.js';
import { getMainLine } from '../../chess/game.js';
import { readPgnGame } from '../../chess/pgnReader.js';
import { TOKEN } from '../../chess/pgnTokenizer.js';
import { parseResult } from '../../chess/result.js';
import { parseVariantTag } from '../../chess/variant.js';
import { START_BOARD } from '../GameReplay.js';
import { encodeMove } from '../moveCodec.js';

// prettier-ignore
const STORED_TAGS = [
  'Event', 'Site', 'Date', 'Round', 'White', 'Black', 'Result', 'WhiteElo', 'BlackElo', 'WhiteFideId',
  'BlackFideId', 'ECO', 'UTCDate', 'EventDate', 'EventType', 'TimeControl', 'Variant', 'FEN',
];
const NO_TAGS = Object.fromEntries(STORED_TAGS.map((name) => [name, undefined]));
const MAX_CACHED_SPELLINGS = 1000;

const storedTagBySpelling = new Map();
const scratchBoard = new Board();

/** Tag names are matched in any letter case. */
function setTag(tags, spelling, value) {
  let name = storedTagBySpelling.get(spelling);
  if (name === undefined) {
    name = STORED_TAGS.find((tag) => tag.toLowerCase() === spelling.toLowerCase()) ?? null;
    if (storedTagBySpelling.size < MAX_CACHED_SPELLINGS) storedTagBySpelling.set(spelling, name);
  }
  if (name !== null) tags[name] = value.trim();
}

/** A forfeit is stored as unfinished, which keeps it out of the statistics. */
function resolveResult(tagText, terminationText) {
  const tagged = parseResult(tagText);
  const { result, isForfeit } = tagged.points ? tagged : parseResult(terminationText);
  return isForfeit ? '*' : result;
}

/** Returns false if the text between the offsets is not a legal move. */
function encodeSan(writer, board, text, start, end) {
  const move = parseSan(board, text, start, end);
  if (move === NO_MOVE) return false;
  encodeMove(writer, board, move);
  board.play(move);
  return true;
}

/** Returns null as soon as the game turns out to need the full reader. */
function encodePlainGame(writer, tokenizer) {
  const tags = { ...NO_TAGS };
  let type = tokenizer.nextToken();
  for (; tokenizer.isInTagSection(type); type = tokenizer.nextToken()) {
    if (type === TOKEN.TAG) setTag(tags, tokenizer.tagName, tokenizer.tagValue);
  }
  if (tags.FEN || (tags.Variant && parseVariantTag(tags.Variant) !== 'standard')) return null;

  const board = scratchBoard.copyFrom(START_BOARD);
  let plyCount = 0;
  let terminationText;
  for (; type !== TOKEN.GAME_END; type = tokenizer.nextToken()) {
    if (tokenizer.depth > 0) continue;
    if (type === TOKEN.MOVE) {
      if (!encodeSan(writer, board, tokenizer.text, tokenizer.start, tokenizer.end)) return null;
      plyCount++;
    } else if (type === TOKEN.RESULT) {
      terminationText = tokenizer.getTokenText();
    } else if (
      type === TOKEN.UNKNOWN ||
      type === TOKEN.TAG ||
      (type === TOKEN.COMMENT && tokenizer.isCommentUnterminated)
    ) {
      return null;
    }
  }
  if (tokenizer.depth > 0) return null;
  const result = resolveResult(tags.Result, terminationText);
  return { tags, result, plyCount, hasStartFen: false, variant: 'standard' };
}

function encodeIrregularGame(writer, gameText) {
  const { game, problem } = readPgnGame(gameText);
  if (problem) return { problem };
  const board = parseBoard(game.startFen);
  if (!board) return { problem: { code: 'invalid_fen', text: game.startFen } };

  const hasStartFen = game.startFen !== START_FEN;
  if (hasStartFen) writer.writeBlock(Array.from(game.startFen, (letter) => letter.charCodeAt(0)));
  const nodes = getMainLine(game);
  // A null move is the only one that the reader accepts and the board does not.
  if (!nodes.every(({ san }) => encodeSan(writer, board, san, 0, san.length))) {
    return { problem: { code: 'null_move' } };
  }
  const tags = { ...NO_TAGS };
  for (const [name, value] of Object.entries(game.headers)) setTag(tags, name, value);
  const result = resolveResult(tags.Result);
  return { tags, result, plyCount: nodes.length, hasStartFen, variant: game.variant };
}

/** Returns `{ tags, result, plyCount, hasStartFen, variant }`, or `{ problem }`. */
export function encodeMainLine(writer, tokenizer) {
  const startLength = writer.length;
  const plainGame = encodePlainGame(writer, tokenizer);
  if (plainGame) return plainGame;

  writer.length = startLength;
  while (tokenizer.nextToken() !== TOKEN.GAME_END) continue;
  return encodeIrregularGame(writer, tokenizer.text.slice(tokenizer.gameStart, tokenizer.end));
}
