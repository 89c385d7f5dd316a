import {
  countMoves,
  findNodeByPath,
  formatMoveNumber,
  getMainLine,
  getNode,
  getNodePath,
  hasNode,
  listChangedNodeIds,
} from '@rookscout/core/chess/game.js';
import {
  addMove,
  annotateNode,
  deleteNode,
  promoteToMainLine,
  promoteVariation,
  setHeaders,
  toggleArrow,
  toggleNag,
} from '@rookscout/core/chess/gameEdits.js';
import { loadOpeningBook } from '@rookscout/core/chess/openings.js';
import { playSan } from '@rookscout/core/chess/rules.js';
import { generateRepertoire } from '../../support/generateRepertoire.js';
import { formatMovetext, parseGame } from '../../support/movetext.js';

const game = parseGame('1. e4 e5 (1... c5) (1... e6 2. d4 (2. d3)) *');
const getId = (...path) => findNodeByPath(game, path).id;

test('adding a move that exists goes to it', () => {
  expect(addMove(game, 0, playSan(game.startFen, 'e4'))).toEqual({ game, nodeId: getId(0) });
});

test('adding another move makes a variation, and leaves the old game as it was', () => {
  const original = parseGame('1. e4 *');
  const edited = addMove(original, 0, playSan(game.startFen, 'd4')).game;
  expect([original, edited].map(formatMovetext)).toEqual(['1. e4 *', '1. e4 (1. d4) *']);
});

test('promoting moves a variation up by one', () => {
  expect(formatMovetext(promoteVariation(game, getId(0, 2, 0)))).toBe(
    '1. e4 e5 (1... e6 2. d4 (2. d3)) (1... c5) *',
  );
});

test('promoting to the main line promotes every enclosing variation', () => {
  expect(formatMovetext(promoteToMainLine(game, getId(0, 2, 1)))).toBe(
    '1. e4 e6 (1... e5) (1... c5) 2. d3 (2. d4) *',
  );
});

test('deleting a move deletes what follows it', () => {
  const edited = deleteNode(game, getId(0, 2));
  expect([countMoves(edited), hasNode(edited, getId(0, 2, 1))]).toEqual([3, false]);
});

test('a path leads back to its node', () => {
  expect(getNodePath(game, getId(0, 2, 1))).toEqual([0, 2, 1]);
});

test.each([
  [
    [1, 14, 2],
    [2, 14],
  ],
  [[1, 1], []],
  [
    [36, 40],
    [36, 40],
  ],
])('toggling the symbols %j leaves %j', (nags, expected) => {
  expect(
    getNode(
      nags.reduce((edited, nag) => toggleNag(edited, 1, nag), game),
      1,
    ).nags,
  ).toEqual(expected);
});

test('drawing an arrow again in another color recolors it', () => {
  const arrows = ['green', 'red'].map((color) => ({ from: 'd2', to: 'd4', color }));
  expect(
    getNode(
      arrows.reduce((edited, arrow) => toggleArrow(edited, 1, arrow), game),
      1,
    ).arrows,
  ).toEqual([arrows[1]]);
});

test('the Result header sets the result', () => {
  expect(setHeaders(game, { Result: '½–½' }).result).toBe('1/2-1/2');
});

test('an edit of a large tree replaces one node', () => {
  const repertoire = generateRepertoire(1200);
  expect(listChangedNodeIds(repertoire, annotateNode(repertoire, 1100, { comment: 'x' }))).toEqual([
    1100,
  ]);
});

test('move numbers continue from a set-up position', () => {
  const endgame = parseGame('[FEN "4k3/8/8/8/8/8/P7/4K3 b - - 0 40"] Kd7 a4');
  expect(getMainLine(endgame).map(formatMoveNumber)).toEqual(['40...', '41.']);
});

test('a line is named after its last known position, by transposition too', async () => {
  const openingBook = await loadOpeningBook();
  expect(openingBook.findLineOpening(parseGame('1. c4 e6 2. d4 d5 3. h4'))).toEqual({
    eco: 'D30',
    name: "Queen's Gambit Declined",
  });
});
