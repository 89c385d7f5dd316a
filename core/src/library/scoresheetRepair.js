// Corrects a mistyped or missing move and keeps the rest of the line as far as it is legal.
// The line is written as movetext, edited and read again, so what is no longer legal ends up in a
// flagged comment, as on import. Each function returns `{ game, nodeId, unreadMoves }`.
import { getMainLine, getNode, listNodes } from '../chess/game.js';
import { annotateNode, setChildren } from '../chess/gameEdits.js';
import { splitFlaggedComment } from '../chess/pgnComment.js';
import { readPgnGame } from '../chess/pgnReader.js';
import { writeMovetextAfter, writeMovetextFrom } from '../chess/pgnWriter.js';
import { mergeSubtree } from './mergeGames.js';

const FIRST_MOVE_PATTERN = /^(\d+(?![\d-])[\s.…]*)?[^\s{(]+/;

function removeFlag(game, nodeId) {
  const { text, unreadMoves } = splitFlaggedComment(getNode(game, nodeId).comment);
  return { game: annotateNode(game, nodeId, { comment: text }), unreadMoves: unreadMoves ?? '' };
}

function removeFlagAtLineEnd(game, nodeId) {
  return removeFlag(game, getMainLine(game, nodeId).pop()?.id ?? nodeId);
}

/** Returns the flagged text of the main line, or else of a sideline, or null. */
function findUnreadMoves(game) {
  const unreadTexts = [getMainLine(game).pop(), ...listNodes(game)].map(
    ({ comment }) => splitFlaggedComment(comment).unreadMoves,
  );
  return unreadTexts.find((text) => text !== null) ?? null;
}

/** Replaces the children `replacedIds` of `parentId` by `moves` followed by `movetext`. */
function rewriteLine(game, { parentId, replacedIds, moves, movetext }) {
  const { fen, children } = getNode(game, parentId);
  const tags = `[Variant "${game.variant}"] [FEN "${fen}"]`;
  const line = readPgnGame(`${tags} ${moves.map(({ san }) => san).join(' ')} ${movetext}`).game;

  // With no children to pair with, the line is copied and not mixed with a sibling of the same move.
  const gameWithLine = mergeSubtree(setChildren(game, parentId, []), parentId, line);
  const lineNodes = getMainLine(gameWithLine, parentId);
  const orderedIds = children.filter((id) => !replacedIds.includes(id));
  const index = replacedIds.length > 0 ? children.indexOf(replacedIds[0]) : children.length;
  orderedIds.splice(index, 0, ...getNode(gameWithLine, parentId).children);
  return {
    game: setChildren(gameWithLine, parentId, orderedIds),
    nodeId: lineNodes[moves.length - 1].id,
    unreadMoves: findUnreadMoves(line),
  };
}

/** Replaces the move of `nodeId` by `move`, which is played from its parent. */
export function replaceMove(game, nodeId, move) {
  const { parentId, commentBefore } = getNode(game, nodeId);
  const unflagged = removeFlagAtLineEnd(annotateNode(game, nodeId, { commentBefore: '' }), nodeId);
  const laterText = writeMovetextFrom(unflagged.game, nodeId).replace(FIRST_MOVE_PATTERN, '');
  const movetext = `${laterText} ${unflagged.unreadMoves}`;
  const repair = rewriteLine(game, { parentId, replacedIds: [nodeId], moves: [move], movetext });
  return { ...repair, game: annotateNode(repair.game, repair.nodeId, { commentBefore }) };
}

/** Inserts `moves` between `parentId` and its continuation or its flagged moves. */
export function insertMoves(game, parentId, moves) {
  const unflagged = removeFlagAtLineEnd(game, parentId);
  const movetext = `${writeMovetextAfter(unflagged.game, parentId)} ${unflagged.unreadMoves}`;
  const replacedIds = getNode(game, parentId).children;
  return rewriteLine(unflagged.game, { parentId, replacedIds, moves, movetext });
}

/** Plays `move` instead of the first flagged move in the comment of `nodeId`. */
export function replaceFlaggedMove(game, nodeId, move) {
  const unflagged = removeFlag(game, nodeId);
  const movetext = unflagged.unreadMoves.replace(FIRST_MOVE_PATTERN, '');
  return rewriteLine(unflagged.game, {
    parentId: nodeId,
    replacedIds: [],
    moves: [move],
    movetext,
  });
}
