import { createLiveGame, mergeLiveMoves } from '@rookscout/core/broadcasts/liveGame.js';
import { getMainLine, getNode } from '@rookscout/core/chess/game.js';
import { addMove, annotateNode } from '@rookscout/core/chess/gameEdits.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { playSan } from '@rookscout/core/chess/rules.js';

const toMoves = (ucis) => ucis.split(' ').map((uci) => ({ uci, clockSeconds: null }));
const startGame = (ucis) => createLiveGame({ moves: toMoves(ucis) });
const getMovetext = ({ game }) => writePgn(game).split('\n\n')[1];
const getLiveSan = ({ game, liveNodeId }) => getNode(game, liveNodeId).san;

function addUserMove(liveGame, ply, san, comment = '') {
  const parent = getMainLine(liveGame.game)[ply - 1];
  const { game, nodeId } = addMove(liveGame.game, parent.id, playSan(parent.fen, san));
  return { ...liveGame, game: annotateNode(game, nodeId, { comment }) };
}

test('a correction replaces the old line', () => {
  const merged = mergeLiveMoves(startGame('e2e4 c7c5 g1f3'), toMoves('e2e4 c7c6 d2d4'));
  expect(getMovetext(merged)).toBe('1. e4 c6 2. d4 *');
  expect(getLiveSan(merged)).toBe('d4');
});

test("a correction keeps as much of the old line as the user's analysis needs", () => {
  const analysed = addUserMove(startGame('e2e4 c7c5 g1f3'), 2, 'c3');
  const merged = mergeLiveMoves(analysed, toMoves('e2e4 c7c6 d2d4'));
  expect(getMovetext(merged)).toBe('1. e4 c6 (1... c5 2. c3) 2. d4 *');
});

test('a move that the user had tried gains its clock and keeps its comment', () => {
  const analysed = addUserMove(startGame('d2d4'), 1, 'd5', 'solid');
  const merged = mergeLiveMoves(analysed, [
    ...toMoves('d2d4'),
    { uci: 'd7d5', clockSeconds: 5290 },
  ]);
  expect(getMovetext(merged)).toBe('1. d4 d5 {[%clk 1:28:10] solid} *');
});

test("the user's guess becomes a sideline when another move is played", () => {
  const merged = mergeLiveMoves(addUserMove(startGame('d2d4'), 1, 'd5'), toMoves('d2d4 g8f6'));
  expect(getMovetext(merged)).toBe('1. d4 Nf6 (1... d5) *');
});

test('a withdrawn move disappears', () => {
  const merged = mergeLiveMoves(startGame('e2e4 e7e5 e1e2'), toMoves('e2e4 e7e5'));
  expect(getMovetext(merged)).toBe('1. e4 e5 *');
});

test('unchanged moves leave the same game', () => {
  const liveGame = startGame('e2e4 e7e5');
  expect(mergeLiveMoves(liveGame, toMoves('e2e4 e7e5')).game).toBe(liveGame.game);
});
