import { parseFen, START_FEN, toFenKey } from '@rookscout/core/chess/fen.js';
import {
  findEngineProblem,
  formatStandaloneFen,
  listCastlingRights,
  listEnPassantSquares,
  validateFen,
} from '@rookscout/core/chess/fenValidation.js';
import { playUciLine } from '@rookscout/core/chess/rules.js';
import fc from 'fast-check';
import { moveChoicesArbitrary, playChoices } from '../../support/randomGames.js';

test.each([
  ['4k3/8/8/8/8/8/8/8 w - - 0 1', 'white_king_missing'],
  ['8/8/8/8/8/8/8/4K3 w - - 0 1', 'black_king_missing'],
  ['4k3/8/8/8/8/8/8/K3K3 w - - 0 1', 'too_many_white_kings'],
  ['k3k3/8/8/8/8/8/8/4K3 w - - 0 1', 'too_many_black_kings'],
  ['P3k3/8/8/8/8/8/8/4K3 w - - 0 1', 'pawn_on_back_rank'],
  ['4k3/8/8/8/8/8/8/K3R3 w - - 0 1', 'opponent_in_check'],
  ['8/8/8/8/8/8/k7/K7 w - - 0 1', 'opponent_in_check'],
  ['4k3/8/8/8/8/8/8/4K4 w - - 0 1', 'malformed'],
  [`${START_FEN}\nquit`, 'malformed'],
])('%j has the problem %s', (text, problem) => {
  expect(validateFen(text)).toMatchObject({ fen: null, problems: [problem] });
});

test.each([
  [' 4k3/8/8/8/8/8/8/4K2R ', '4k3/8/8/8/8/8/8/4K2R w - - 0 1'],
  ['4k3/8/8/8/8/8/8/4K2R\u00a0w KQkq – 3 0', '4k3/8/8/8/8/8/8/4K2R w K - 3 1'],
  ['4k3/8/8/8/8/8/8/4K2R w H -', '4k3/8/8/8/8/8/8/4K2R w K - 0 1'],
])('normalises %j', (text, fen) => {
  expect(validateFen(text)).toEqual({ fen, variant: 'standard', problems: [] });
});

test.each([
  ['bbqnnrkr/pppppppp/8/8/8/8/PPPPPPPP/BBQNNRKR w KQkq - 0 1', 'chess960'],
  ['4k3/8/8/8/8/8/8/5KR1 w G - 0 1', 'chess960'],
  ['4k3/8/8/8/8/8/8/R4RK1 w KQ - 0 1', 'standard'],
])('takes %s for %s', (text, variant) => {
  expect(validateFen(text).variant).toBe(variant);
});

test('every position of a real game is valid, canonical and safe for an engine', () => {
  const property = fc.property(moveChoicesArbitrary(120), (choices) => {
    for (const { fenAfter } of playChoices(choices)) {
      expect([validateFen(fenAfter).fen, findEngineProblem(fenAfter)]).toEqual([fenAfter, null]);
    }
  });
  fc.assert(property, { seed: 2, numRuns: 5 });
});

test('an unusable en passant square does not hide a transposition', () => {
  const key = 'rnbqkbnr/pppp1ppp/4p3/8/2PP4/8/PP2PPPP/RNBQKBNR b KQkq -';
  const fens = [
    playUciLine(START_FEN, ['c2c4', 'e7e6', 'd2d4'])[2].fen,
    playUciLine(START_FEN, ['d2d4', 'e7e6', 'c2c4'])[2].fen,
    validateFen(key.replace(/-$/, 'd3')).fen,
  ];
  expect(fens.map(toFenKey)).toEqual([key, key, key]);
});

test('offers only the castling rights that the pieces allow', () => {
  expect(listCastlingRights(parseFen('r3k1r1/8/8/8/8/8/8/4K2R'))).toEqual(['K', 'q']);
});

test('offers only the en passant squares that can be captured on', () => {
  expect(listEnPassantSquares(parseFen('4k3/5p2/8/p2pPp2/8/8/8/4K3 w'))).toEqual(['d6']);
});

test('offers no en passant square if the capture would leave the king in check', () => {
  expect(listEnPassantSquares(parseFen('7k/8/8/3pP3/8/5n2/8/4K3 w'))).toEqual([]);
});

test.each([
  ['rnbqkbnr/pppppppp/8/8/3Q4/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1', 'impossible_material'],
  ['4k3/8/5N2/1B6/8/8/8/K3R3 b - - 0 1', 'impossible_check'],
])('%s opens on the board, but is %s for an engine', (fen, problem) => {
  expect([validateFen(fen).fen, findEngineProblem(fen)]).toEqual([fen, problem]);
});

test('a standalone FEN keeps the castling rights of a Chess960 game in progress', () => {
  const fen = 'bqnnrkrb/pppp1ppp/8/4p3/4P3/8/PPPP1PPP/BQNNRKRB w KQkq - 0 2';
  expect(validateFen(formatStandaloneFen(fen))).toMatchObject({ fen, variant: 'chess960' });
});

test('a standalone FEN of standard chess keeps KQkq', () => {
  expect(formatStandaloneFen(START_FEN)).toBe(START_FEN);
});
