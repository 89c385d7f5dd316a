import { createGame } from '@rookscout/core/chess/game.js';
import { writePortablePgn } from '@rookscout/core/chess/pgnWriter.js';
import fc from 'fast-check';
import { parseGame } from '../../support/movetext.js';

describe.each([
  ['1. f3 e5 2. g4 Qh4# *', /Result "0-1".*ResultAsWritten "\*".*Qh4# 0-1/s],
  ['[FEN "7k/8/6K1/8/8/8/8/5Q2 w - - 0 1"] 1. Qf7 1-0', /ResultAsWritten "1-0".*Qf7 1\/2-1\/2/s],
  ['[Result "+:-"] +:-', /Result "1-0".*ResultAsWritten "\+:-"/s],
  ['[WhiteElo "24658"] [BlackElo "2550"] *', /WhiteEloAsWritten "24658".*BlackElo "2550"/s],
])('%s', (pgn, expectedPattern) => {
  test('is exported with tags that other programs accept', () => {
    expect(writePortablePgn(parseGame(pgn))).toMatch(expectedPattern);
  });

  test('is exported again as the same text', () => {
    const exportedPgn = writePortablePgn(parseGame(pgn));
    expect(writePortablePgn(parseGame(exportedPgn))).toBe(exportedPgn);
  });

  test('is read back as it was', () => {
    const { headers, result } = parseGame(writePortablePgn(parseGame(pgn)));
    expect([headers, result]).toEqual([parseGame(pgn).headers, parseGame(pgn).result]);
  });
});

test('a long tag is exported in parts of at most 240 bytes, which read back whole', () => {
  const words = fc.constantFrom('a', 'pawn', '"x"', '\\', 'ход', '棋', '🏆');
  const property = fc.property(
    fc.array(words, { minLength: 1, maxLength: 300, size: 'max' }),
    (list) => {
      const headers = { Event: list.join(' '), Result: '*' };
      const pgn = writePortablePgn(createGame({ headers }));
      const byteCounts = Array.from(pgn.matchAll(/ "(.*)"\]/g), ([, value]) =>
        Buffer.byteLength(value),
      );
      expect(Math.max(...byteCounts)).toBeLessThanOrEqual(240);
      expect(parseGame(pgn).headers).toEqual(headers);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
