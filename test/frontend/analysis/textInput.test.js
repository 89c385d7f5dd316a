import { createGameDetailsSchema, getGameDetails } from '@rookscout/core/contracts/gameDetails.js';
import { readPastedText } from '../../../frontend/src/utils/readPastedText.js';

const FEN = '4k3/8/8/8/8/8/8/R3K3 b - - 0 1';

describe('readPastedText', () => {
  test.each([
    FEN,
    `\ufeff  ${FEN}\r\n`,
    `FEN: “${FEN}”`,
    `[FEN "${FEN}"]`,
    FEN.replaceAll(' ', '\u00a0'),
    '4k3/8/8/8/8/8/8/R3K3 b',
  ])('reads the position in %j', (text) => {
    expect(readPastedText(text).game.startFen).toBe(FEN);
  });

  test.each([
    ['4k3/8/8/8/8/8/R3K3 w', 'fenProblems.malformed'],
    ['8/8/8/8/8/8/8/R3K3 w', 'fenProblems.black_king_missing'],
    ['', 'pgnProblems.no_game'],
    ['[Variant "Atomic"] 1. e4', 'pgnProblems.unsupported_variant'],
  ])('names the problem of %j', (text, expectedKey) => {
    expect(readPastedText(text).problem.key).toBe(expectedKey);
  });

  test('reports that more games follow the first', () => {
    expect(readPastedText('1. e4 1-0\n\n1. d4 0-1')).toMatchObject({
      game: { result: '1-0' },
      hasMoreGames: true,
    });
  });
});

describe('game details', () => {
  const initialDetails = getGameDetails({ Result: '+:-', WhiteElo: 'unrated' });
  const parseDetails = (changes) =>
    createGameDetailsSchema(initialDetails).safeParse({ ...initialDetails, ...changes });

  test.each([
    ['2026-3-4', '2026.03.04'],
    ['1959', '1959.??.??'],
    ['2026.13.01', undefined],
    ['2026.02.29', undefined],
    ['2027-4-31', undefined],
    ['2028.02.29', '2028.02.29'],
    ['????.02.29', '????.02.29'],
    ['14.03.2026', undefined],
  ])('the date %s is stored as %s', (text, expectedDate) => {
    expect(parseDetails({ Date: text }).data?.Date).toBe(expectedDate);
  });

  test('unusual imported values do not block an edit of another header', () => {
    expect(parseDetails({ White: ' Tal ' }).data).toMatchObject({
      White: 'Tal',
      WhiteElo: 'unrated',
      Result: '+:-',
    });
  });
});
