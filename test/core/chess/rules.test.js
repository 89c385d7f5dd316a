import { findChess960Number, getChess960Fen } from '@rookscout/core/chess/chess960.js';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import {
  getCheckSquare,
  getGameStatus,
  listLegalMoves,
  playNullMove,
  playSan,
  playUci,
  playUciLine,
} from '@rookscout/core/chess/rules.js';
import fc from 'fast-check';
import { moveChoicesArbitrary, playChoices } from '../../support/randomGames.js';

test('moves, SAN and FEN equal those of unmodified chess.js in random games', () => {
  const property = fc.property(moveChoicesArbitrary(160), (choices) => {
    for (const { fenBefore, legalSans, san, fenAfter } of playChoices(choices)) {
      expect(listLegalMoves(fenBefore).map((move) => move.san)).toEqual(legalSans);
      expect(playSan(fenBefore, san)).toMatchObject({ san, fen: fenAfter });
    }
  });
  fc.assert(property, { seed: 1, numRuns: 8 });
});

describe('playing a move', () => {
  test.each(['e2e5', 'e7e5', 'e3e4', 'e2e4q', 'Nf3', 'a2c3', ''])(
    'refuses the UCI move "%s"',
    (uci) => {
      expect(playUci(START_FEN, uci)).toBeNull();
    },
  );

  test('a pinned knight does not make a move ambiguous', () => {
    expect(playSan('4k3/8/8/b7/8/2N5/8/4K1N1 w - - 0 1', 'Nge2').san).toBe('Ne2');
  });

  test('a square alone is never a pawn capture', () => {
    expect(playSan('4k3/8/8/3p4/4P3/8/8/4K3 w - - 0 1', 'd5')).toBeNull();
  });

  test('a line is cut at its first illegal move', () => {
    expect(playUciLine(START_FEN, ['e2e4', 'e2e4', 'e7e5'])).toMatchObject([{ san: 'e4' }]);
  });

  test('a side in check cannot pass', () => {
    expect(playNullMove('4k3/8/8/8/8/8/8/K3R3 b - - 0 1')).toBeNull();
  });

  test('a rook that goes from e1 to g1 does not castle', () => {
    expect(playUci('k7/8/8/8/8/8/1K6/4R3 w - - 0 1', 'e1g1').san).toBe('Rg1');
  });
});

describe('Chess960', () => {
  test.each(['5KR1 w G', '6KR w H', '3K3R w K'])('castles from %s', (firstRank) => {
    expect(playSan(`4k3/8/8/8/8/8/8/${firstRank} - 0 1`, 'O-O', 'chess960').fen).toBe(
      '4k3/8/8/8/8/8/8/5RK1 b - - 1 1',
    );
  });

  test.each([
    ['f1g1', 'Kg1'],
    ['f1h1', 'O-O'],
  ])('%s is %s', (uci, san) => {
    expect(playUci('4k3/8/8/8/8/8/8/5K1R w H - 0 1', uci, 'chess960').san).toBe(san);
  });

  test('an inner rook that may castle is named by its file', () => {
    expect(playSan('4k3/8/8/8/8/8/P7/4K1RR w G - 0 1', 'a3', 'chess960').fen).toBe(
      '4k3/8/8/8/8/P7/8/4K1RR b G - 0 1',
    );
  });

  test.each([
    [0, 'bbqnnrkr'],
    [518, 'rnbqkbnr'],
    [959, 'rkrnnqbb'],
  ])('position %i is %s', (number, backRank) => {
    expect(getChess960Fen(number).slice(0, 8)).toBe(backRank);
  });

  test('the 960 positions are distinct', () => {
    expect(new Set(Array.from({ length: 960 }, (_, number) => getChess960Fen(number))).size).toBe(
      960,
    );
  });

  test('finds the number of a start position', () => {
    expect(findChess960Number(START_FEN)).toBe(518);
  });

  test.each([-1, 960, 1.5, NaN])('refuses the number %d', (number) => {
    expect(() => getChess960Fen(number)).toThrow(RangeError);
  });
});

describe('game status', () => {
  test.each([
    ['R5k1/5ppp/8/8/8/8/8/K7 b - - 100 90', 'checkmate'],
    ['k7/2Q5/8/8/8/8/8/K7 b - - 0 1', 'stalemate'],
    ['k7/8/8/8/8/8/8/KN6 w - - 0 1', 'insufficient_material'],
    ['k7/8/8/8/8/8/8/KR6 w - - 100 90', 'fifty_moves'],
    [START_FEN, 'ongoing'],
  ])('%s is %s', (fen, status) => {
    expect(getGameStatus(fen)).toBe(status);
  });

  test('an en passant capture that is pinned does not hide a repetition', () => {
    const ucis = 'd2d4 e8e7 a1b1 e7e8 b1a1 e8e7 a1b1 e7e8 b1a1'.split(' ');
    const previousFens = playUciLine('4k3/8/8/8/4p3/8/3P4/K3R3 w - - 0 1', ucis).map(
      ({ fen }) => fen,
    );
    expect(getGameStatus(previousFens.pop(), { previousFens })).toBe('threefold_repetition');
  });

  test('names the square of the king in check', () => {
    expect(getCheckSquare('4k3/8/8/8/8/8/8/K3R3 b - - 0 1')).toBe('e8');
  });
});
