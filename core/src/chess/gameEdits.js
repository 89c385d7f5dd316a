// Edits of a game. Each returns a new game that shares its untouched nodes with the old one, so
// keeping the old game is all that undo needs.
import { deriveResultFields, getLineTo, getNode } from './game.js';
import { createNode, writeNode } from './moveTree.js';
import { findNagDefinition } from './nags.js';

function updateNode(game, nodeId, fields) {
  return { ...game, moveTree: writeNode(game.moveTree, { ...getNode(game, nodeId), ...fields }) };
}

/** Reorders or unlinks the children of `nodeId`. */
export function setChildren(game, nodeId, children) {
  return updateNode(game, nodeId, { children });
}

/** Adds `move` as the last child of `parentId`, even if another child has the same move. */
export function appendMove(game, parentId, move) {
  const parent = getNode(game, parentId);
  const node = createNode(game.moveTree.nextNodeId, parent, move);
  const gameWithNode = { ...game, moveTree: writeNode(game.moveTree, node) };
  const children = [...parent.children, node.id];
  return { game: setChildren(gameWithNode, parentId, children), nodeId: node.id };
}

/** Adds `move` after `parentId`, or finds the child that already has it. */
export function addMove(game, parentId, move) {
  const nodeId = getNode(game, parentId).children.find((id) => getNode(game, id).uci === move.uci);
  return nodeId === undefined ? appendMove(game, parentId, move) : { game, nodeId };
}

export function addLine(game, parentId, moves) {
  return moves.reduce((added, move) => addMove(added.game, added.nodeId, move), {
    game,
    nodeId: parentId,
  });
}

function moveAmongSiblings(game, { id, parentId }, index) {
  const children = getNode(game, parentId).children.filter((childId) => childId !== id);
  children.splice(index, 0, id);
  return setChildren(game, parentId, children);
}

function listVariationStarts(game, nodeId) {
  return getLineTo(game, nodeId).filter(
    ({ id, parentId }) => getNode(game, parentId).children[0] !== id,
  );
}

/** Moves the innermost variation that holds `nodeId` up by one among its alternatives. */
export function promoteVariation(game, nodeId) {
  const start = listVariationStarts(game, nodeId).pop();
  if (!start) return game;
  const index = getNode(game, start.parentId).children.indexOf(start.id);
  return moveAmongSiblings(game, start, index - 1);
}

export function promoteToMainLine(game, nodeId) {
  return listVariationStarts(game, nodeId).reduce(
    (editedGame, start) => moveAmongSiblings(editedGame, start, 0),
    game,
  );
}

/** Deletes `nodeId` and all that follows it. For the root, deletes every move. */
export function deleteNode(game, nodeId) {
  const { parentId } = getNode(game, nodeId);
  if (parentId === null) return setChildren(game, nodeId, []);
  const children = getNode(game, parentId).children.filter((id) => id !== nodeId);
  return setChildren(game, parentId, children);
}

/** Sets any of comment, commentBefore, nags, arrows, squares, clockSeconds and commands. */
export function annotateNode(game, nodeId, annotations) {
  return updateNode(game, nodeId, annotations);
}

/** A move has one move symbol and one position symbol at most. */
export function areNagsExclusive(nag, otherNag) {
  const group = findNagDefinition(nag)?.group;
  return (
    group !== undefined && group !== 'observation' && findNagDefinition(otherNag)?.group === group
  );
}

/** Adds or removes `nag`. */
export function toggleNag(game, nodeId, nag) {
  const isSameSymbol = (other) => other === nag || findNagDefinition(other)?.nag === nag;
  const isExcluded = (other) => areNagsExclusive(nag, other);

  const { nags } = getNode(game, nodeId);
  const toggledNags = nags.some(isSameSymbol)
    ? nags.filter((other) => !isSameSymbol(other))
    : [...nags.filter((other) => !isExcluded(other)), nag].sort((left, right) => left - right);
  return updateNode(game, nodeId, { nags: toggledNags });
}

// Drawing a shape again removes it; drawing it in another color recolors it.
function toggleShape(shapes, shape, hasSameSquares) {
  const otherShapes = shapes.filter((other) => !hasSameSquares(other));
  return shapes.find(hasSameSquares)?.color === shape.color ? otherShapes : [...otherShapes, shape];
}

export function toggleArrow(game, nodeId, arrow) {
  const hasSameSquares = ({ from, to }) => from === arrow.from && to === arrow.to;
  const arrows = toggleShape(getNode(game, nodeId).arrows, arrow, hasSameSquares);
  return updateNode(game, nodeId, { arrows });
}

export function toggleSquare(game, nodeId, mark) {
  const hasSameSquare = ({ square }) => square === mark.square;
  const squares = toggleShape(getNode(game, nodeId).squares, mark, hasSameSquare);
  return updateNode(game, nodeId, { squares });
}

/** Replaces all headers. The game's result follows the Result header, or stays if there is none. */
export function setHeaders(game, headers) {
  return { ...game, ...deriveResultFields({ Result: game.headers.Result, ...headers }) };
}

export function setResult(game, result) {
  return setHeaders(game, { ...game.headers, Result: result });
}
