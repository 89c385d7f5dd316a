// Builds the nodes of one game from its movetext tokens. chess.js decides each move.
import { parseClosingRemark } from './closingRemark.js';
import { expandPawnCapture, isMoveLike } from './moveText.js';
import { createNode, createRootNode } from './moveTree.js';
import { extractCommands, flagComment, joinComments } from './pgnComment.js';
import {
  MAX_CHILD_COUNT,
  MAX_GAME_LENGTH,
  MAX_NODE_COUNT,
  MAX_VARIATION_DEPTH,
} from './pgnLimits.js';
import { TOKEN } from './pgnTokenizer.js';
import { createPosition } from './position.js';

const MAX_PROBLEM_TEXT_LENGTH = 80;

export function createProblem(code, text = '') {
  return { code, text: text.slice(0, MAX_PROBLEM_TEXT_LENGTH).trim().replace(/\s+/g, ' ') };
}

class MovetextReader {
  constructor(tokenizer, { comments, startFen, variant, parseMove }) {
    this.tokenizer = tokenizer;
    this.parseMove = parseMove;
    this.position = createPosition(startFen, variant);
    this.node = createRootNode(startFen);
    this.nodes = [this.node];
    this.openVariations = [];
    // Between a parenthesis or an empty comment and the next move, comments belong to that move.
    this.isBeforeMove = false;
    this.pendingComment = '';
    this.pendingNags = [];
    this.previousTokenEnd = 0;
    this.resultText = undefined;
    this.problem = null;
    this.limitProblem = null;
    for (const comment of comments) this.addComment(comment);
  }

  readTokens(firstType, movetextStart) {
    const { tokenizer } = this;
    this.previousTokenEnd = movetextStart;
    let type = firstType;
    while (type !== TOKEN.GAME_END && this.isWithinLimits()) {
      const problemCode = this.readToken(type);
      if (problemCode) {
        type = this.skipRestOfLine(problemCode);
      } else {
        this.previousTokenEnd = tokenizer.end;
        type = tokenizer.nextToken();
      }
    }
    if (this.openVariations.length > 0) this.problem ??= createProblem('unbalanced_variation', '(');
    this.flushPendingComment();
  }

  isWithinLimits() {
    const { depth, end, gameStart } = this.tokenizer;
    if (depth > MAX_VARIATION_DEPTH) {
      this.limitProblem = createProblem('nesting_too_deep', String(MAX_VARIATION_DEPTH));
    } else if (this.nodes.length > MAX_NODE_COUNT || end - gameStart > MAX_GAME_LENGTH) {
      this.limitProblem = createProblem('game_too_large');
    }
    return this.limitProblem === null;
  }

  /** Returns a problem code if the current line cannot continue past this token. */
  readToken(type) {
    switch (type) {
      case TOKEN.MOVE:
        return this.readMove();
      case TOKEN.COMMENT:
        return this.readComment();
      case TOKEN.NAG:
        return this.readNag();
      case TOKEN.VARIATION_START:
        return this.openVariation();
      case TOKEN.VARIATION_END:
        return this.closeVariation();
      case TOKEN.RESULT:
        if (this.tokenizer.depth === 0) this.resultText = this.tokenizer.getTokenText();
        return undefined;
      default:
        return this.classifyUnreadableToken();
    }
  }

  classifyUnreadableToken() {
    const text = this.tokenizer.getTokenText();
    if (text === ')') return 'unbalanced_variation';
    return isMoveLike(text) ? 'foreign_piece_letters' : 'unreadable_move';
  }

  classifyUnplayedMove(text) {
    const description = this.parseMove(text);
    if (!description) {
      return this.listPawnCaptures(text).length > 1
        ? 'ambiguous_move'
        : this.classifyUnreadableToken();
    }
    return this.position.isAmbiguous(description) ? 'ambiguous_move' : 'illegal_move';
  }

  playMoveText(text) {
    const description = this.parseMove(text);
    return description && this.position.playMove(description);
  }

  playAsLowerCaseBishop(text) {
    return /^bx?[a-h]/.test(text) ? this.playMoveText(`B${text.slice(1)}`) : null;
  }

  /** Lists the legal moves that `text` may stand for, if it names only two files, as "dc" does. */
  listPawnCaptures(text) {
    return expandPawnCapture(text).filter((fullText) => {
      const move = this.playMoveText(fullText);
      if (move) this.position.undoMove();
      return move;
    });
  }

  playAsPawnCapture(text) {
    const captures = this.listPawnCaptures(text);
    return captures.length === 1 ? this.playMoveText(captures[0]) : null;
  }

  readMove() {
    const text = this.tokenizer.getTokenText();
    const move =
      this.playMoveText(text) ?? this.playAsLowerCaseBishop(text) ?? this.playAsPawnCapture(text);
    if (!move) return this.classifyUnplayedMove(text);

    const parent = this.node;
    const node = createNode(this.nodes.length, parent, move);
    if (parent.children.length === 0) parent.children = [node.id];
    else parent.children.push(node.id);
    if (parent.children.length > MAX_CHILD_COUNT) {
      this.limitProblem = createProblem('game_too_large');
    }
    this.nodes.push(node);
    this.node = node;
    if (this.isBeforeMove || this.pendingNags.length > 0) {
      node.commentBefore = this.pendingComment;
      node.nags = this.pendingNags;
      this.clearPendingAnnotations();
    }
    return undefined;
  }

  addComment(commentText) {
    const { node } = this;
    const text = extractCommands(commentText, node);
    if (this.isBeforeMove) this.pendingComment = joinComments(this.pendingComment, text);
    else node.comment = joinComments(node.comment, text);
    if (commentText === '') this.isBeforeMove = true;
  }

  readComment() {
    const { tokenizer } = this;
    this.addComment(tokenizer.getCommentText());
    if (tokenizer.isCommentUnterminated) {
      this.problem ??= createProblem('unterminated_comment', tokenizer.getTokenText());
    }
  }

  readNag() {
    const { nag } = this.tokenizer;
    const addNag = (nags) => (nags.includes(nag) ? nags : [...nags, nag]);
    if (this.hasMoveInLine()) {
      this.node.nags = addNag(this.node.nags);
    } else {
      this.pendingNags = addNag(this.pendingNags);
    }
  }

  hasMoveInLine() {
    const variation = this.openVariations[this.openVariations.length - 1];
    return this.node !== (variation ? variation.branchNode : this.nodes[0]);
  }

  openVariation() {
    this.flushPendingComment();
    if (!this.hasMoveInLine()) return 'unbalanced_variation';
    const replacedNode = this.node;
    this.node = this.nodes[replacedNode.parentId];
    const replacedMove = this.position.undoMove();
    this.openVariations.push({ replacedNode, replacedMove, branchNode: this.node });
    this.isBeforeMove = true;
    return undefined;
  }

  closeVariation() {
    if (this.hasMoveInLine()) this.flushPendingComment();
    const { replacedNode, replacedMove, branchNode } = this.openVariations.pop();
    for (let ply = this.node.ply; ply > branchNode.ply; ply--) this.position.undoMove();
    this.position.redoMove(replacedMove);
    this.node = replacedNode;
    this.flushPendingComment();
    // Written PGN has variations only after a main move. Elsewhere two comments would merge.
    const { children } = branchNode;
    this.isBeforeMove = children.length > 1 && children[0] === replacedNode.id;
  }

  flushPendingComment() {
    this.node.comment = joinComments(this.node.comment, this.pendingComment);
    this.clearPendingAnnotations();
  }

  clearPendingAnnotations() {
    this.isBeforeMove = false;
    this.pendingComment = '';
    this.pendingNags = [];
  }

  /** Keeps the rest of the current line as a comment, and returns the token that ends it. */
  skipRestOfLine(problemCode) {
    const { tokenizer, previousTokenEnd } = this;
    const { text } = tokenizer;
    const problem = createProblem(problemCode, text.slice(previousTokenEnd, tokenizer.end));

    const lineDepth = this.openVariations.length;
    const endsLine = (type) =>
      type === TOKEN.GAME_END ||
      (type === TOKEN.RESULT && tokenizer.depth === 0) ||
      tokenizer.depth < lineDepth;
    let type = tokenizer.nextToken();
    while (!endsLine(type) && this.isWithinLimits()) type = tokenizer.nextToken();

    this.keepUnreadText(text.slice(previousTokenEnd, tokenizer.start), problem);
    return type;
  }

  keepUnreadText(unreadText, problem) {
    const mayBeRemark = problem.code === 'unreadable_move' && this.nodes.length > 1;
    const remark = mayBeRemark && parseClosingRemark(unreadText, this.node.fen);
    if (remark) {
      this.pendingComment = joinComments(this.pendingComment, remark.text);
      if (this.openVariations.length === 0) this.resultText = remark.result;
    } else {
      this.problem ??= problem;
      this.pendingComment = flagComment(this.pendingComment, unreadText);
    }
    // A remark alone in parentheses is left for closeVariation, which gives it to the last move.
    if (!remark || this.hasMoveInLine()) this.flushPendingComment();
  }
}

/**
 * Reads from `firstType`, the token that the tokenizer is on, to the end of the game.
 * `problem` is the first fault that cut a line short; with `limitProblem` the nodes are incomplete.
 */
export function readMovetext(tokenizer, { firstType, movetextStart, ...options }) {
  const reader = new MovetextReader(tokenizer, options);
  reader.readTokens(firstType, movetextStart);
  const { nodes, resultText, problem, limitProblem } = reader;
  return { nodes, resultText, problem, limitProblem };
}
