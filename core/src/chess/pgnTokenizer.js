// The one PGN scanner. It splits text into games and tokens, and knows no chess rules.
// Plain moves and move numbers are scanned by character code; everything else by sticky patterns.
//
//   const tokenizer = new PgnTokenizer(text);
//   while (tokenizer.nextGame()) {
//     while (tokenizer.nextToken() !== TOKEN.GAME_END) console.log(tokenizer.getTokenText());
//   }
import { statesResult } from './closingRemark.js';
import { isMoveLike } from './moveText.js';
import { NAGS_BY_SPELLING } from './nags.js';
import { findGameStart, findLineEnd, skipWhitespace } from './pgnGameStart.js';
import { PATTERNS } from './pgnPatterns.js';

export const TOKEN = Object.freeze({
  GAME_END: 0,
  TAG: 1,
  MOVE: 2,
  COMMENT: 3,
  NAG: 4,
  VARIATION_START: 5,
  VARIATION_END: 6,
  RESULT: 7,
  UNKNOWN: 8,
});
const NO_TOKEN = -1;
const MAX_PLAIN_MOVE_LENGTH = 40;
const MAX_SEARCHED_TAG_LENGTH = 2000;

const [SPACE, PLUS, DOT, ZERO, ONE, NINE, UPPER_A, UPPER_Z, LOWER_A, LOWER_Z] = Array.from(
  ' +.019AZaz',
  (character) => character.charCodeAt(0),
);

export class PgnTokenizer {
  constructor(text) {
    this.text = text;
    this.gameStart = 0;
    this.start = 0;
    this.end = 0;
    this.depth = 0;
    this.tagName = '';
    this.tagValue = '';
    this.nag = 0;
    this.isCommentUnterminated = false;

    this.isGameOver = true;
    this.hasMovetext = false;
    this.hasResult = false;
    this.mainLineMoveCount = 0;
    this.firstTagName = null;
    this.resultTagValue = '';
    // Results of searches ahead, kept so that a text full of unclosed comments is read in linear time.
    this.nextClosingBrace = -1;
    this.nextTagSection = -1;
  }

  /** Moves to the next game, past any unread tokens of this one. Returns false at the end. */
  nextGame() {
    while (!this.isGameOver) this.nextToken();
    this.gameStart = findGameStart(this.text, this.end);
    this.end = this.gameStart;
    this.depth = 0;
    this.hasMovetext = false;
    this.hasResult = false;
    this.mainLineMoveCount = 0;
    this.firstTagName = null;
    this.resultTagValue = '';
    this.skipCommentsBetweenGames();
    this.isGameOver = this.gameStart >= this.text.length;
    return !this.isGameOver;
  }

  nextToken() {
    const { text } = this;
    let type = NO_TOKEN;
    while (type === NO_TOKEN) {
      if (this.isGameOver) return TOKEN.GAME_END;
      let offset = this.end;
      while (offset < text.length && text.charCodeAt(offset) <= SPACE) offset++;
      this.start = offset;
      type = offset < text.length ? this.scanToken(text.charCodeAt(offset)) : this.endGame();
    }
    if (type === TOKEN.MOVE) {
      this.hasMovetext = true;
      if (this.depth === 0) this.mainLineMoveCount++;
    }
    return type;
  }

  /** Tells whether the current token, of `type`, may be followed by more tags of its game. */
  isInTagSection(type) {
    return type === TOKEN.TAG || (type === TOKEN.COMMENT && !this.isCommentUnterminated);
  }

  getTokenText() {
    return this.text.slice(this.start, this.end);
  }

  getCommentText() {
    const hasClosingBrace = this.text[this.start] === '{' && !this.isCommentUnterminated;
    return this.text.slice(this.start + 1, hasClosingBrace ? this.end - 1 : this.end);
  }

  scanToken(code) {
    if ((code >= LOWER_A && code <= LOWER_Z) || (code >= UPPER_A && code <= UPPER_Z)) {
      return this.scanWord();
    }
    if (code >= ONE && code <= NINE) return this.scanMoveNumber();

    this.end = this.start + 1;
    switch (this.text[this.start]) {
      case '[':
        return this.scanTag();
      case '{':
        return this.scanComment();
      case '(':
        this.depth++;
        return TOKEN.VARIATION_START;
      case ')':
        if (this.depth === 0) return TOKEN.UNKNOWN;
        this.depth--;
        return TOKEN.VARIATION_END;
      case ';':
        this.end = findLineEnd(this.text, this.start);
        this.isCommentUnterminated = false;
        return TOKEN.COMMENT;
      default:
        return this.scanIrregularToken();
    }
  }

  scanWord() {
    const { text } = this;
    let offset = this.start;
    let endsWithDigit = false;
    const limit = Math.min(text.length, offset + MAX_PLAIN_MOVE_LENGTH);
    while (++offset < limit) {
      const code = text.charCodeAt(offset);
      if (code <= SPACE) break;
      const isFinalCheckMark = code === PLUS && text.charCodeAt(offset + 1) <= SPACE;
      if (isFinalCheckMark) continue;
      endsWithDigit = code >= ZERO && code <= NINE;
      if (!endsWithDigit && (code < LOWER_A || code > LOWER_Z)) break;
    }
    this.end = offset;
    return endsWithDigit ? TOKEN.MOVE : this.scanIrregularWord();
  }

  scanIrregularWord() {
    if (this.consume(PATTERNS.ignoredWord)) return NO_TOKEN;
    if (!this.consume(PATTERNS.move)) return this.scanUnknownToken();
    const nag = NAGS_BY_SPELLING.get(this.getTokenText());
    if (nag === undefined) return this.startsTitle() ? this.endGame() : TOKEN.MOVE;
    this.nag = nag;
    return TOKEN.NAG;
  }

  scanMoveNumber() {
    const { text, start } = this;
    let offset = start + 1;
    let code = text.charCodeAt(offset);
    while (code >= ZERO && code <= NINE) code = text.charCodeAt(++offset);
    const isMoveNumber = code === DOT || (text[offset] === ')' && this.depth === 0);
    if (!isMoveNumber) return this.scanIrregularToken();

    const isFirstMoveNumber = offset === start + 1 && text.charCodeAt(start) === ONE;
    if (isFirstMoveNumber && this.startsHeaderlessGame()) return this.endGame();
    offset++;
    while (text.charCodeAt(offset) === DOT) offset++;
    this.end = offset;
    return NO_TOKEN;
  }

  // Games without tags or results are told apart by a line that numbers its moves from 1 again.
  startsHeaderlessGame() {
    const isAfterFirstMove = this.mainLineMoveCount > 1 && this.depth === 0;
    return isAfterFirstMove && this.firstTagName === null && this.isAtLineStart();
  }

  // A game without a result also ends at a paragraph of prose, such as the next game's title.
  startsTitle() {
    if (!this.hasMovetext || this.depth > 0 || !this.isAtLineStart()) return false;
    const precedingText = this.text.slice(Math.max(0, this.start - 4), this.start);
    const isParagraphStart = /\n\s*\n|\r\r/.test(precedingText);
    if (!isParagraphStart || isMoveLike(this.getTokenText())) return false;
    const title = this.match(PATTERNS.title);
    // At the very end there is no game for "Black resigns" to be the title of.
    const isLast =
      title && skipWhitespace(this.text, this.start + title[0].length) === this.text.length;
    return title !== null && !(isLast && statesResult(title[0]));
  }

  scanIrregularToken() {
    if (this.consumeResult()) {
      // Some annotators end a quoted game with its result inside a variation.
      this.hasResult = this.depth === 0;
      this.endGameAfterResult();
      return TOKEN.RESULT;
    }
    if (this.consume(PATTERNS.nag)) {
      const spelling = this.getTokenText();
      this.nag = NAGS_BY_SPELLING.get(spelling) ?? Number(spelling.slice(1));
      return TOKEN.NAG;
    }
    if (this.consume(PATTERNS.symbolicMove)) return TOKEN.MOVE;
    if (this.consume(PATTERNS.ignoredText)) return NO_TOKEN;
    if (this.text[this.start] === '%' && this.isAtLineStart()) {
      this.end = findLineEnd(this.text, this.start);
      return NO_TOKEN;
    }
    return this.scanIrregularWord();
  }

  // A forfeit such as 0-0 or +/- reads as castling or a symbol, unless it repeats the Result tag.
  consumeResult() {
    if (this.consume(PATTERNS.result)) return true;
    const { text, start, resultTagValue } = this;
    if (!resultTagValue || !text.startsWith(resultTagValue, start)) return false;
    this.end = start + resultTagValue.length;
    const nextOffset = skipWhitespace(text, this.end);
    return nextOffset === text.length || text[nextOffset] === '[';
  }

  scanUnknownToken() {
    this.consume(PATTERNS.unknownText);
    return TOKEN.UNKNOWN;
  }

  scanTag() {
    const match = this.match(PATTERNS.tag) ?? this.match(PATTERNS.malformedTag);
    if (!match) return this.scanIrregularToken();
    const name = match[1];
    if (this.hasMovetext || this.isTagOfNextGame(name)) return this.endGame();

    this.end = this.start + match[0].length;
    this.firstTagName ??= name;
    this.tagName = name;
    this.tagValue = match[2].includes('\\') ? match[2].replace(/\\(["\\])/g, '$1') : match[2];
    if (name === 'Result') this.resultTagValue = this.tagValue;
    return TOKEN.TAG;
  }

  // A game without movetext ends where its first tag repeats, or any tag does after a blank line.
  isTagOfNextGame(name) {
    if (name === this.firstTagName) return true;
    const { text, start, gameStart } = this;
    if (!text.endsWith('\n\n', start) && !text.endsWith('\n\r\n', start)) return false;
    const earlierTags = text.slice(gameStart, Math.min(start, gameStart + MAX_SEARCHED_TAG_LENGTH));
    return earlierTags.includes(`[${name} `);
  }

  scanComment() {
    const { text, start } = this;
    if (this.nextClosingBrace < start) {
      const index = text.indexOf('}', start);
      this.nextClosingBrace = index === -1 ? Infinity : index;
    }
    if (this.nextTagSection < start) {
      PATTERNS.tagSection.lastIndex = start;
      this.nextTagSection = PATTERNS.tagSection.exec(text)?.index ?? text.length;
    }
    // An unclosed comment ends with its game, and does not swallow the games after it.
    this.isCommentUnterminated = this.nextClosingBrace > this.nextTagSection;
    this.end = this.isCommentUnterminated ? this.nextTagSection : this.nextClosingBrace + 1;
    if (this.isCommentUnterminated) this.hasMovetext = true;
    else if (text.lastIndexOf('{', this.end - 1) > start) this.consume(PATTERNS.nestedComment);
    this.endGameAfterResult();
    return TOKEN.COMMENT;
  }

  // Comments that no move follows belong to no game.
  skipCommentsBetweenGames() {
    let offset = this.gameStart;
    while (this.text[offset] === '{') {
      this.start = offset;
      this.scanComment();
      offset = findGameStart(this.text, this.end);
    }
    const precedesMoves = offset < this.text.length && this.text[offset] !== '[';
    // The game's comments are scanned again, each to its own closing brace.
    if (precedesMoves && offset > this.gameStart) this.nextClosingBrace = -1;
    if (!precedesMoves) this.gameStart = offset;
    this.end = this.gameStart;
    this.hasMovetext = false;
  }

  isAtLineStart() {
    let offset = this.start - 1;
    while (this.text[offset] === ' ' || this.text[offset] === '\t') offset--;
    return offset < 0 || this.text[offset] === '\n' || this.text[offset] === '\r';
  }

  match(pattern) {
    pattern.lastIndex = this.start;
    return pattern.exec(this.text);
  }

  consume(pattern) {
    pattern.lastIndex = this.start;
    if (!pattern.test(this.text)) return false;
    this.end = pattern.lastIndex;
    return true;
  }

  // A comment right after the result, such as the reason for it, still belongs to the game.
  endGameAfterResult() {
    if (!this.hasResult) return;
    PATTERNS.adjacentComment.lastIndex = this.end;
    this.isGameOver = !PATTERNS.adjacentComment.test(this.text);
  }

  endGame() {
    this.end = this.start;
    this.isGameOver = true;
    return TOKEN.GAME_END;
  }
}
