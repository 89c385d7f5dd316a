import { formatFen, START_FEN } from '@rookscout/core/chess/fen.js';
import { validateFen } from '@rookscout/core/chess/fenValidation.js';
import { formatSquare } from '@rookscout/core/board/squares.js';
import fc from 'fast-check';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();
let alice;

beforeAll(async () => {
  alice = await server.createUser();
});

const requestAnswer = async (fen) => (await alice.get('/tablebase', { query: { fen } })).body;
const findMove = (answer, san) => answer.moves.find((move) => move.san === san);

test('the first request for 3 pieces is answered in full, best moves first', async () => {
  const answer = await requestAnswer('k7/8/2K5/8/8/8/8/7R w - - 0 1');

  expect(answer).toMatchObject({ category: 'win', wdl: 2, dtm: 3, isPreparing: false });
  expect(answer.moves.slice(0, 2)).toMatchObject([
    { san: 'Kb6', uci: 'c6b6', category: 'loss', wdl: -2, dtm: -2, isDtmExact: true },
    { san: 'Kc7', dtm: -2 },
  ]);
});

test('the losing side gets its longest defence first', async () => {
  const { moves } = await requestAnswer('1k6/8/1K6/8/8/8/8/7R b - - 0 1');

  expect(moves.map(({ san, dtm }) => [san, dtm])).toEqual([
    ['Kc8', 3],
    ['Ka8', 1],
  ]);
});

test('an underpromotion wins where a queen stalemates', async () => {
  const answer = await requestAnswer('8/k1P5/2K5/8/8/8/8/8 w - - 0 1');

  expect(answer.moves[0]).toMatchObject({ san: 'c8=R', dtm: -2, isZeroing: true });
  expect(findMove(answer, 'c8=Q').category).toBe('draw');
});

test('of the drawing moves, one that keeps the pawn comes first', async () => {
  const answer = await requestAnswer('8/8/k7/P7/1K6/8/8/8 w - - 0 1');

  expect(answer.moves[0]).toMatchObject({ san: 'Ka4', category: 'draw' });
});

test.each([
  ['checkmate', 'k6R/8/1K6/8/8/8/8/8 b - - 0 1', { category: 'loss', dtm: 0, moves: [] }],
  ['stalemate', 'k7/2Q5/1K6/8/8/8/8/8 b - - 0 1', { category: 'draw', dtm: 0, moves: [] }],
  ['bare kings', '4k3/8/8/8/8/8/8/4K3 w - - 0 1', { category: 'draw', wdl: 0, dtz: 0 }],
  ["Black's win", '7r/8/8/8/8/2k5/8/K7 b - - 0 1', { category: 'win', dtm: 3 }],
])('describes %s', async (_, fen, expected) => {
  expect(await requestAnswer(fen)).toMatchObject(expected);
});

test('a distance to mate is one ply more than that of the best move', async () => {
  const fens = fc
    .tuple(
      fc.uniqueArray(fc.nat(63).map(formatSquare), { minLength: 3, maxLength: 3 }),
      fc.constantFrom(...'QRPqrp'),
      fc.constantFrom('white', 'black'),
    )
    .map(([[whiteKing, blackKing, square], letter, turn]) => {
      const pieces = { [whiteKing]: 'K', [blackKing]: 'k', [square]: letter };
      const counters = { halfmoveClock: 0, fullmoveNumber: 1 };
      return formatFen({ pieces, turn, castling: '', enPassant: null, ...counters });
    })
    .filter((fen) => validateFen(fen).fen !== null);

  await fc.assert(
    fc.asyncProperty(fens, async (fen) => {
      const { dtm, moves } = await server.services.tablebases.lookUpPosition(fen);
      fc.pre(dtm !== 0);
      expect(Math.abs(moves[0].dtm)).toBe(Math.abs(dtm) - 1);
    }),
    { seed: 4 },
  );
});

describe('the fifty-move counter', () => {
  test('the same position is drawn at 99 plies and won at 0, in either order', async () => {
    const categories = [];
    for (const counters of ['99 120', '0 1', '99 120']) {
      categories.push((await requestAnswer(`8/8/8/4k3/8/8/8/KR6 w - - ${counters}`)).category);
    }

    expect(categories).toEqual(['cursed-win', 'win', 'cursed-win']);
  });

  test.each([
    [97, { category: 'win', isDtmExact: true }],
    [98, { category: 'cursed-win', isDtmExact: false }],
  ])('a mate in 3 plies at a counter of %i', async (halfmoveClock, expected) => {
    const answer = await requestAnswer(`k7/8/2K5/8/8/8/8/7R w - - ${halfmoveClock} 90`);

    expect(answer).toMatchObject(expected);
  });

  test('only a pawn move wins at 99 plies', async () => {
    const answer = await requestAnswer('8/8/8/P7/8/8/8/K6k w - - 99 90');

    expect(answer).toMatchObject({ category: 'win', isDtmExact: true });
    expect(findMove(answer, 'a6').category).toBe('loss');
    expect(findMove(answer, 'Kb2').category).toBe('blessed-loss');
  });

  test('without Syzygy files, a slow win at a high counter is uncertain', async () => {
    const answer = await requestAnswer('8/8/8/P7/8/8/8/K6k w - - 90 90');

    expect(findMove(answer, 'Kb2')).toMatchObject({ category: 'maybe-loss', isDtmExact: false });
  });
});

describe('without a table', () => {
  test('the values are null', async () => {
    const answer = await requestAnswer('4k3/pp6/8/8/8/8/PPP5/4K3 w - - 0 1');

    expect(answer).toMatchObject({ category: null, wdl: null, dtz: null, dtm: null });
  });

  test('a capture into a known win decides the position', async () => {
    const answer = await requestAnswer('7k/8/8/8/8/8/n7/R3K3 w - - 0 1');

    expect(answer).toMatchObject({ category: 'win', dtm: null, isDtmExact: false });
  });
});

test.each([
  ['more than 7 pieces', START_FEN],
  ['castling rights', '4k3/8/8/8/8/8/8/4K2R w K - 0 1'],
  ['Chess960 castling rights', '4k3/8/8/8/8/8/8/1K3R2 w F - 0 1'],
  ['adjacent kings', '8/8/8/8/8/8/k7/K6R w - - 0 1'],
])('refuses a position with %s', async (_, fen) => {
  expect((await requestAnswer(fen)).error).toBe('invalid_request');
});

test('a look-up spends no quota', async () => {
  const quotaBefore = (await alice.get('/quota')).body;
  await requestAnswer('k7/8/2K5/8/8/8/8/7R w - - 0 1');

  expect((await alice.get('/quota')).body).toEqual(quotaBefore);
});
