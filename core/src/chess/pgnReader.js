// Reads PGN text into games. An entry with no `game` was skipped; one with both a `game` and a
// `problem` was kept as far as it could be read.
//   for (const { gameNumber, game, problem } of readPgnGames(text)) …
import { START_FEN } from './fen.js';
import { validateFen } from './fenValidation.js';
import { deriveResultFields } from './game.js';
import { removeMailQuoting } from './mailQuoting.js';
import { ENGLISH_ALPHABET, FOREIGN_ALPHABETS, isMoveLike, parseMoveText } from './moveText.js';
import { createMoveTree } from './moveTree.js';
import { MAX_GAME_LENGTH } from './pgnLimits.js';
import { createProblem, readMovetext } from './pgnMovetext.js';
import { isPlaceholderTag, normalizeTagName } from './pgnTags.js';
import { PgnTokenizer, TOKEN } from './pgnTokenizer.js';
import { decodePortableTags } from './portableTags.js';
import { parseResult } from './result.js';
import { parseVariantTag } from './variant.js';

const MAX_CACHED_MOVE_COUNT = 20_000;
const FOREIGN_MOVE_PATTERN =
  /[ACDFGHJLPSTVWКЛСФ][pр]?[a-h1-8]?[xх:]?[a-hасе][1-8]|[18]=?[ACDFGHJLPSTVWКЛСФ]/;

// A file repeats a few thousand distinct move texts, so each is parsed once.
function createMoveParser(alphabet) {
  const descriptions = new Map();
  return function parseMove(text) {
    let description = descriptions.get(text);
    if (description === undefined) {
      description = parseMoveText(text, alphabet);
      if (descriptions.size < MAX_CACHED_MOVE_COUNT) descriptions.set(text, description);
    }
    return description;
  };
}

// A comment may stand between two tags. It is kept like one before the first move.
function readTags(tokenizer) {
  const headers = {};
  const comments = [];
  let fenText = '';
  let movetextStart = tokenizer.gameStart;
  let type = tokenizer.nextToken();
  while (tokenizer.isInTagSection(type) && tokenizer.end - tokenizer.gameStart <= MAX_GAME_LENGTH) {
    if (type === TOKEN.COMMENT) {
      comments.push(tokenizer.getCommentText());
    } else {
      const name = normalizeTagName(tokenizer.tagName);
      const value = tokenizer.tagValue.trim();
      if (name === 'FEN') fenText = value;
      else if (name !== 'SetUp' && !isPlaceholderTag(name, value)) headers[name] = value;
    }
    movetextStart = tokenizer.end;
    type = tokenizer.nextToken();
  }
  return { headers, fenText, comments, movetextStart, firstType: type };
}

function readStartPosition(variantText, fenText) {
  const taggedVariant = parseVariantTag(variantText);
  if (!taggedVariant) return { problem: createProblem('unsupported_variant', variantText) };
  if (!fenText) return { startFen: START_FEN, variant: taggedVariant };

  const { fen, variant } = validateFen(fenText, taggedVariant === 'chess960' ? 'chess960' : null);
  return fen ? { startFen: fen, variant } : { problem: createProblem('invalid_fen', fenText) };
}

function readGame(tokenizer, parseMove) {
  const { headers, fenText, comments, movetextStart, firstType } = readTags(tokenizer);
  const { startFen, variant, problem } = readStartPosition(headers.Variant, fenText);
  if (problem) return { game: null, problem };

  const options = { comments, firstType, movetextStart, startFen, variant, parseMove };
  const movetext = readMovetext(tokenizer, options);
  if (movetext.limitProblem) return { game: null, problem: movetext.limitProblem };
  if (movetext.nodes.length === 1 && movetext.problem?.code === 'unreadable_move') {
    return { game: null, problem: { ...movetext.problem, code: 'unreadable_game' } };
  }

  if (variant === 'chess960') delete headers.Variant;
  if (!parseResult(headers.Result).points) headers.Result = movetext.resultText;
  const moveTree = createMoveTree(movetext.nodes);
  const game = { ...deriveResultFields(decodePortableTags(headers)), startFen, variant, moveTree };
  return { game, problem: movetext.problem };
}

function countNodes({ game }) {
  return game ? game.moveTree.nextNodeId : 0;
}

function hasLetterOutsideAlphabet(gameText, alphabet) {
  const tokenizer = new PgnTokenizer(gameText);
  tokenizer.nextGame();
  for (let type = tokenizer.nextToken(); type !== TOKEN.GAME_END; type = tokenizer.nextToken()) {
    if (type !== TOKEN.MOVE) continue;
    const text = tokenizer.getTokenText();
    if (isMoveLike(text) && !parseMoveText(text, alphabet)) return true;
  }
  return false;
}

// The same letter is another piece in another language, so a game is read in one alphabet throughout.
function rereadInForeignAlphabets(gameText, englishReading) {
  let bestReading = englishReading;
  for (const alphabet of FOREIGN_ALPHABETS) {
    const tokenizer = new PgnTokenizer(gameText);
    tokenizer.nextGame();
    const reading = readGame(tokenizer, (text) => parseMoveText(text, alphabet));
    if (!reading.problem) return reading;
    if (countNodes(reading) <= countNodes(bestReading)) continue;
    // An alphabet that shares only some of the game's letters moves wrong pieces until one cannot.
    const isMisread =
      reading.problem.code === 'illegal_move' && hasLetterOutsideAlphabet(gameText, alphabet);
    if (!isMisread) bestReading = reading;
  }
  return bestReading;
}

/** Yields `{ gameNumber, game, problem, endOffset }` for each game, reading it only when asked. */
export function* readPgnGames(sourceText) {
  const text = removeMailQuoting(sourceText);
  const tokenizer = new PgnTokenizer(text);
  const parseMove = createMoveParser(ENGLISH_ALPHABET);
  for (let gameNumber = 1; tokenizer.nextGame(); gameNumber++) {
    let reading = readGame(tokenizer, parseMove);
    if (reading.game && reading.problem) {
      const gameText = text.slice(tokenizer.gameStart, tokenizer.end);
      if (FOREIGN_MOVE_PATTERN.test(gameText)) {
        reading = rereadInForeignAlphabets(gameText, reading);
      }
    }
    yield { gameNumber, game: reading.game, problem: reading.problem, endOffset: tokenizer.end };
  }
}

/** Reads the first game of `text`. */
export function readPgnGame(text) {
  return readPgnGames(text).next().value ?? { game: null, problem: createProblem('no_game') };
}
