// Writes a game in PGN export format. The text ends with a blank line, so games can be concatenated.
import { getFullmoveNumber, getTurn, START_FEN } from './fen.js';
import { getNode, ROOT_NODE_ID } from './game.js';
import { encodeTextLines, formatCommands } from './pgnComment.js';
import { ROSTER_PLACEHOLDERS } from './pgnTags.js';
import { encodePortableTags } from './portableTags.js';

const MAX_LINE_LENGTH = 79;
const TAG_NAME_PATTERN = /^[A-Za-z0-9][\w+#=:-]*$/;
const UNSAFE_TAG_CHARACTER_PATTERN = /["\\]|[^ -\u2027\u202a-\uffff]/g;

const hasVisibleText = (text) => /[^\0- \s]/.test(text);

function escapeTagCharacter(character) {
  return character === '"' || character === '\\' ? `\\${character}` : ' ';
}

function formatTags({ headers, startFen, variant }) {
  const tags = { ...ROSTER_PLACEHOLDERS, ...headers };
  if (variant === 'chess960') tags.Variant = 'Chess960';
  const hasSetup = variant === 'chess960' || startFen !== START_FEN;
  tags.SetUp = hasSetup ? '1' : '';
  tags.FEN = hasSetup ? startFen : '';

  let text = '';
  // Object.keys alone would list a numeric name before the seven required tags.
  for (const name of new Set([...Object.keys(ROSTER_PLACEHOLDERS), ...Object.keys(tags)])) {
    const safeValue = String(tags[name] ?? '').replace(
      UNSAFE_TAG_CHARACTER_PATTERN,
      escapeTagCharacter,
    );
    const value = safeValue.trim() || ROSTER_PLACEHOLDERS[name];
    if (value && TAG_NAME_PATTERN.test(name)) text += `[${name} "${value}"]\n`;
  }
  return text;
}

class MovetextWriter {
  constructor(game) {
    this.game = game;
    this.text = '';
    this.lineLength = 0;
    this.prefix = '';
    this.lastSuffix = '';
    // Plies played before the start position.
    const isBlackFirst = getTurn(game.startFen) === 'black';
    this.plyOffset = (getFullmoveNumber(game.startFen) - 1) * 2 + (isBlackFirst ? 1 : 0);
  }

  writeWord(word, canStartLine = true) {
    const token = this.prefix + word;
    this.prefix = '';
    this.lastSuffix = '';
    if (this.lineLength === 0) {
      this.text += token;
      this.lineLength = token.length;
    } else if (canStartLine && this.lineLength + token.length >= MAX_LINE_LENGTH) {
      this.text += `\n${token}`;
      this.lineLength = token.length;
    } else {
      this.text += ` ${token}`;
      this.lineLength += token.length + 1;
    }
  }

  writeSuffix(suffix) {
    this.text += suffix;
    this.lastSuffix = suffix;
    this.lineLength += suffix.length;
  }

  writeCommentText(text) {
    encodeTextLines(text).forEach((line, lineIndex) => {
      if (lineIndex > 0) {
        this.text += '  \n';
        // A non-zero length indents the next word, so that it cannot be read as a tag or an escape.
        this.lineLength = 1;
      }
      for (const word of line.match(/[^ ]+/g) ?? []) this.writeWord(word, !/^[%[]/.test(word));
    });
  }

  /** Returns whether there was anything to write. */
  writeComment(text, commands) {
    if (commands.length === 0 && !hasVisibleText(text)) return false;
    this.prefix += '{';
    for (const command of commands) this.writeWord(command, this.prefix !== '');
    this.writeCommentText(text);
    this.writeSuffix('}');
    return true;
  }

  /** Returns whether there was anything to write. */
  writeCommentBefore(text) {
    if (!hasVisibleText(text)) return false;
    // Except beside a parenthesis, only an empty comment tells it from the previous move's.
    if (this.prefix === '' && this.lastSuffix !== ')') this.writeWord('{}');
    return this.writeComment(text, []);
  }

  /** Returns whether a comment follows the move, after which Black's move repeats its number. */
  writeMove(node, isNumberRequired) {
    const hasCommentBefore =
      node.commentBefore !== '' && this.writeCommentBefore(node.commentBefore);
    const ply = this.plyOffset + node.ply;
    const moveNumber = (ply + 1) >> 1;
    if (ply % 2 === 1) this.writeWord(`${moveNumber}. ${node.san}`);
    else if (isNumberRequired || hasCommentBefore) this.writeWord(`${moveNumber}... ${node.san}`);
    else this.writeWord(node.san);

    for (const nag of node.nags) this.writeWord(`$${nag}`);
    return this.writeComment(node.comment, formatCommands(node));
  }

  writeContinuation(startNode, isFirstNumberRequired) {
    let isNumberRequired = isFirstNumberRequired;
    let { children } = startNode;
    while (children.length > 0) {
      const node = getNode(this.game, children[0]);
      isNumberRequired = this.writeMove(node, isNumberRequired) || children.length > 1;
      for (let index = 1; index < children.length; index++) this.writeVariation(children[index]);
      children = node.children;
    }
  }

  writeLine(nodeId) {
    const node = getNode(this.game, nodeId);
    this.writeContinuation(node, this.writeMove(node, true));
  }

  writeVariation(nodeId) {
    this.prefix = '(';
    this.writeLine(nodeId);
    this.writeSuffix(')');
  }
}

/** Returns the movetext of `nodeId` and all that follows it. */
export function writeMovetextFrom(game, nodeId) {
  const writer = new MovetextWriter(game);
  writer.writeLine(nodeId);
  return writer.text;
}

/** Returns the movetext of all that follows `nodeId`. */
export function writeMovetextAfter(game, nodeId) {
  const writer = new MovetextWriter(game);
  writer.writeContinuation(getNode(game, nodeId), true);
  return writer.text;
}

export function writePgn(game) {
  const root = getNode(game, ROOT_NODE_ID);
  const writer = new MovetextWriter(game);
  writer.writeComment(root.comment, formatCommands(root));
  writer.writeContinuation(root, true);
  writer.writeWord(game.result);
  return `${formatTags(game)}\n${writer.text}\n\n`;
}

/** Writes a user's game as it is stored, shared and exported. */
export function writePortablePgn(game) {
  return writePgn(encodePortableTags(game));
}
