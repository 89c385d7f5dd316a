import { extendsGame, mergeGames } from '@rookscout/core/library/mergeGames.js';
import { formatMovetext, parseGame } from '../../support/movetext.js';

test.each([
  ['lines', '1. e4 e5 *', '1. e4 c5 2. Nf3 *', '1. e4 e5 (1... c5 2. Nf3) *'],
  ['different comments', '1. e4 {mine} *', '1. e4 {yours} *', '1. e4 {mine yours} *'],
  ['an extended comment', '1. e4 {good} *', '1. e4 {very good} *', '1. e4 {very good} *'],
  ['symbols and arrows', '1. e4! *', '1. e4 $14 {[%cal Gd2d4]} *', '1. e4 $1 $14 {[%cal Gd2d4]} *'],
  ['contradictory symbols', '1. e4? $17 *', '1. e4! $14 *', '1. e4 $2 $17 *'],
  ['a result', '1. e4 *', '1. e4 1-0', '1. e4 1-0'],
  ['a repeated move', '1. e4 *', '1. e4 (1. e4 e5) *', '1. e4 (1. e4 e5) *'],
])('merges %s', (_, current, other, expected) => {
  expect(formatMovetext(mergeGames(parseGame(current), parseGame(other)))).toBe(expected);
});

test('games from different positions do not merge', () => {
  expect(mergeGames(parseGame('1. e4'), parseGame('[FEN "k7/8/K7/8/8/8/8/8 w"] *'))).toBeNull();
});

test.each([
  ['1. e4 {note} e5 (1... c5)', '1. e4 e5', true],
  ['1. e4 e5', '1. e4 {note}', false],
  ['1. e4 (1. d4)', '1. d4 (1. e4)', false],
  ['[White "A"] 1. e4', '[White "B"] 1. e4', false],
])('whether "%s" only adds to "%s" is %s', (text, earlierText, expected) => {
  expect(extendsGame(parseGame(text), parseGame(earlierText))).toBe(expected);
});
