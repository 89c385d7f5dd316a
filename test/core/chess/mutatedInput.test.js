import { START_FEN } from '@rookscout/core/chess/fen.js';
import { validateFen } from '@rookscout/core/chess/fenValidation.js';
import { readPgnGames } from '@rookscout/core/chess/pgnReader.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { listLegalMoves, playUci } from '@rookscout/core/chess/rules.js';
import fc from 'fast-check';
import { formatMovetext, parseGame } from '../../support/movetext.js';
import { mutateText } from '../../support/mutations.js';

const ANNOTATED_PGN = `[Event "Club"]
[White "Lee"]
[Result "1-0"]

{Intro} 1. e4 $1 {[%clk 1:29:50] best} e5 (1... c5 {[%cal Gg1f3]} 2. Nf3) 2. Bc4 Nc6 1-0
`;
const PGN_FRAGMENTS = [...'{}()[]"\\;%*\n\r\0\u2028', '\n\n', '[%x ', ' -- ', '[1 "x"]', ' 0-0 '];

const rewritePgn = (text) => Array.from(readPgnGames(text), ({ game }) => game && writePgn(game));

test('whatever is read from mutated PGN is written in a form that reads back the same', () => {
  fc.assert(
    fc.property(mutateText(ANNOTATED_PGN, PGN_FRAGMENTS), (text) => {
      const pgns = rewritePgn(text).filter(Boolean);
      expect(rewritePgn(pgns.join(''))).toEqual(pgns);
    }),
    { seed: 1, numRuns: 300, examples: [['[Site "A"][1 "x"] *'], ['{[%k { 2]} 1. e4 *']] },
  );
});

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

test('a mutated FEN is refused or made canonical', () => {
  fc.assert(
    fc.property(mutateText(START_FEN, [...'pkKR18/ -wAh_']), (text) => {
      const { fen, variant } = validateFen(text);
      expect(fen && validateFen(fen, variant).fen).toBe(fen);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['9999 99999', '999999 999999'])('play goes on from the move counters %s', (counters) => {
  const { fen } = validateFen(`4k3/8/8/8/8/8/8/K7 b - - ${counters}`);

  expect(listLegalMoves(playUci(fen, 'e8e7').fen, 'chess960')).toHaveLength(3);
});
