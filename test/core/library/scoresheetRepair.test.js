import { getNode } from '@rookscout/core/chess/game.js';
import { playSan, playUciLine } from '@rookscout/core/chess/rules.js';
import {
  insertMoves,
  replaceFlaggedMove,
  replaceMove,
} from '@rookscout/core/library/scoresheetRepair.js';
import { formatMovetext, parseGame } from '../../support/movetext.js';

// Node ids follow the order of the text.
function replaceBySan(text, nodeId, san) {
  const game = parseGame(text);
  return replaceMove(game, nodeId, playSan(getNode(game, getNode(game, nodeId).parentId).fen, san));
}

test('replacing a move keeps the later moves, their notes and the sidelines', () => {
  const { game } = replaceBySan('1. e4 e6 {solid} (1... c5) 2. Nf3! (2. d4) Nc6 1-0', 2, 'e5');
  expect(formatMovetext(game)).toBe('1. e4 e5 {solid} (1... c5) 2. Nf3 $1 (2. d4) 2... Nc6 1-0');
});

test('moves that a replacement makes illegal stay in a flagged comment', () => {
  const { game, unreadMoves } = replaceBySan('1. e4 e5 2. Bc4 Nc6 *', 1, 'd4');
  expect([formatMovetext(game), unreadMoves]).toEqual([
    '1. d4 e5 {Illegal move: 2. Bc4 Nc6} *',
    '2. Bc4 Nc6',
  ]);
});

test('a sideline that a replacement makes illegal is reported', () => {
  const { unreadMoves } = replaceBySan('1. e4 e5 2. Nc3 Nc6 3. Bb5 (3. Nd5) a6 *', 3, 'Nf3');
  expect(unreadMoves).toBe('3. Nd5');
});

test('replacing an earlier move mends a flagged import', () => {
  const { game, unreadMoves } = replaceBySan('1. d4 e5 2. Bc4 {Italian} Nc6 *', 1, 'e4');
  expect([formatMovetext(game), unreadMoves]).toEqual([
    '1. e4 e5 2. Bc4 {Italian} 2... Nc6 *',
    null,
  ]);
});

test('replacing the flagged move reads the rest', () => {
  const flagged = parseGame('1. d4 d5 2. Ke3 Nf6 3. Bd3 1-0');
  const { game } = replaceFlaggedMove(flagged, 2, playSan(getNode(flagged, 2).fen, 'e3'));
  expect(formatMovetext(game)).toBe('1. d4 d5 2. e3 Nf6 3. Bd3 1-0');
});

test('inserting a forgotten pair of moves renumbers the rest', () => {
  const flagged = parseGame('1. e4 e5 2. Bb5 a6 3. Bxc6 *');
  const { game, nodeId } = insertMoves(
    flagged,
    2,
    playUciLine(getNode(flagged, 2).fen, ['g1f3', 'b8c6']),
  );
  expect([formatMovetext(game), getNode(game, nodeId).san]).toEqual([
    '1. e4 e5 2. Nf3 Nc6 3. Bb5 a6 4. Bxc6 *',
    'Nc6',
  ]);
});
