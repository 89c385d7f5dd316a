import { START_FEN } from '@rookscout/core/chess/fen.js';
import { replaceSource } from '../../../backend/src/lib/masters/sources.js';
import { buildPgn, getFenAfter } from '../../support/masterGames.js';
import { useTestServer } from '../../support/testServer.js';

const PGNS = [
  buildPgn('1. e4 c5', { WhiteElo: 2000, BlackElo: 2000, Date: '2019.12.31', Round: '3.1' }),
  buildPgn('1. e4 e5', { WhiteElo: 2199, BlackElo: 2200, Result: '1/2-1/2', Date: '2020.01.01' }),
  buildPgn('1. e4 e6', { WhiteElo: 2200, BlackElo: 2200, Result: '0-1', Event: 'City Blitz' }),
  buildPgn('1. d4 e6 2. c4 d5', { WhiteElo: 2100 }),
  buildPgn('1. c4 e6 2. d4 Nf6'),
  buildPgn('1. Nf3 Nf6 2. Ng1 Ng8 3. b3', { Date: '2024.01.01' }),
  buildPgn('1. e4 d5', { Result: '*' }),
  buildPgn('1. e4 d6', { Variant: 'Chess960', FEN: START_FEN }),
];

const server = useTestServer();
let user;

const explore = async (query) =>
  (await user.get('/explorer', { query: { fen: START_FEN, ...query } })).body;

beforeAll(() => replaceSource(server.services.pool, { source: 'test', pgn: PGNS.join('') }));
beforeEach(async () => {
  user = await server.createUser();
});

test('a move has its count, percentages and average rating', async () => {
  expect((await explore()).moves[0]).toEqual({
    san: 'e4',
    uci: 'e2e4',
    games: 3,
    white: 34,
    draw: 33,
    black: 33,
    avgRating: 2133,
  });
});

test('a game counts once, at the first occurrence of a position', async () => {
  expect((await explore()).moves.map(({ san }) => san)).toEqual(['e4', 'Nf3', 'c4', 'd4']);
});

test('a game that lacks a rating is in no average', async () => {
  expect(await explore({ fen: getFenAfter('1. d4') })).toMatchObject({ games: 1, avgRating: null });
});

test('transpositions meet in one position', async () => {
  expect(await explore({ fen: getFenAfter('1. c4 e6 2. d4') })).toMatchObject({
    games: 2,
    moves: [{ san: 'Nf6' }, { san: 'd5' }],
  });
});

test('a game that ends in the position is listed without a move', async () => {
  expect(await explore({ fen: getFenAfter('1. e4 c5') })).toMatchObject({
    games: 1,
    opening: { eco: 'B20', name: 'Sicilian Defense' },
    moves: [],
    topGames: [{ white: { name: 'Alpha, Ann', rating: 2000 }, ply: 2, san: null }],
  });
});

test.each([
  [{}, 6],
  [{ minRating: '', speeds: '' }, 6],
  [{ minRating: 2000, maxRating: 2200 }, 2],
  [{ minRating: 2200 }, 1],
  [{ maxRating: 2100 }, 1],
  [{ speeds: 'blitz' }, 1],
  [{ speeds: 'classical,rapid' }, 5],
  [{ sinceYear: 2020 }, 5],
])('the filter %j matches %i games', async (filter, expected) => {
  expect((await explore(filter)).games).toBe(expected);
});

test.each([
  ['underscores, as in a Lichess address', START_FEN.replaceAll(' ', '_')],
  ['no side to move', START_FEN.replace(' w', '')],
])('a FEN with %s finds the same games', async (_title, fen) => {
  expect((await explore({ fen })).games).toBe(6);
});

test('a position with 33 pieces has no games', async () => {
  const fen = 'rnbqkbnr/pppppppp/8/8/3Q4/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1';
  expect(await explore({ fen })).toMatchObject({ games: 0, moves: [], databaseGames: 8 });
});

test.each([{ fen: 'hello' }, { minRating: 2050 }, { speeds: 'bullet' }, { sinceYear: 2013 }])(
  'the query %j is refused',
  async (query) => {
    expect((await explore(query)).error).toBe('invalid_request');
  },
);

test('only an answered query costs quota', async () => {
  await explore();
  await explore({ fen: 'hello' });
  expect((await user.get('/quota')).body.quota.dbQueryCount).toBe(1);
});

test('a game is served as PGN, with an ECO code found from its moves', async () => {
  const [{ id }] = (await explore({ fen: getFenAfter('1. e4 c5') })).topGames;
  expect((await user.get(`/master-games/${id}`)).body.game.pgn).toBe(
    [
      '[Event "Test Open"]',
      '[Site "?"]',
      '[Date "2019.12.31"]',
      '[Round "3.1"]',
      '[White "Alpha, Ann"]',
      '[Black "Beta, Bob"]',
      '[Result "1-0"]',
      '[WhiteElo "2000"]',
      '[BlackElo "2000"]',
      '[ECO "B20"]',
      '\n1. e4 c5 1-0\n\n',
    ].join('\n'),
  );
});

test('an unknown game id is not found', async () => {
  expect((await user.get('/master-games/999')).status).toBe(404);
});
