// Inputs that fuzzing found.
import { validateFen } from '@rookscout/core/chess/fenValidation.js';
import { listLegalMoves, playUci } from '@rookscout/core/chess/rules.js';
import { formatMovetext, parseGame } from '../../support/movetext.js';

test.each([
  ['a line comment', '; from the bulletin'],
  ['a brace comment', '{from the bulletin}'],
])('%s between two tags loses neither the game nor the comment', (_title, comment) => {
  const game = parseGame(`[White "Lee"] ${comment}\n[Black "Kim"]\n\n1. e4 *`);

  expect([game.headers.Black, formatMovetext(game)]).toEqual([
    'Kim',
    '{from the bulletin} 1. e4 *',
  ]);
});

test('comments around a symbol before the first move all belong to the game', () => {
  expect(formatMovetext(parseGame('{Intro} $1 {best} 1. e4 *'))).toBe('{Intro best} 1. e4 $1 *');
});

test.each(['9999 99999', '999999 999999'])('play goes on from the move counters %s', (counters) => {
  const { fen } = validateFen(`4k3/8/8/8/8/8/8/K7 b - - ${counters}`);

  expect(listLegalMoves(playUci(fen, 'e8e7').fen, 'chess960')).toHaveLength(3);
});
