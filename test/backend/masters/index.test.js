// Holds the index equal to a plain scan of the same games, read by the chess.js-based PGN reader.
import { START_FEN, toFenKey } from '@rookscout/core/chess/fen.js';
import { getMainLine } from '@rookscout/core/chess/game.js';
import { readPgnGame } from '@rookscout/core/chess/pgnReader.js';
import { replaceSource } from '../../../backend/src/lib/masters/sources.js';
import { readManifest } from '../../../backend/src/lib/masters/updateDatabase.js';
import { getFenAfter, readSamplePgns } from '../../support/masterGames.js';
import { useTestServer } from '../../support/testServer.js';

const PGNS = readSamplePgns().slice(0, 1200);
const SAMPLED_PLIES = [0, 1, 2, 3, 5, 8, 12, 20, 40, 70];

function scanGame(pgn) {
  const { game } = readPgnGame(pgn);
  const nodes = getMainLine(game);
  const fenKeys = [START_FEN, ...nodes.map(({ fen }) => fen)].map(toFenKey);
  const average = (Number(game.headers.WhiteElo) + Number(game.headers.BlackElo)) / 2;
  return { ...game.headers, average, fenKeys, sans: nodes.map(({ san }) => san) };
}

const GAMES = PGNS.map(scanGame);
const FEN_KEYS = new Set(
  GAMES.filter((_, index) => index % 50 === 0)
    .flatMap(({ fenKeys }) => [...SAMPLED_PLIES.map((ply) => fenKeys[ply]), fenKeys.at(-1)])
    .filter(Boolean),
);

const server = useTestServer();
let user;

beforeAll(async () => {
  await replaceSource(server.services.pool, { source: 'base', pgn: PGNS.slice(0, 1100).join('') });
  await replaceSource(server.services.pool, { source: 'week', pgn: PGNS.slice(1100).join('') });
  user = await server.createUser({ tier: 'subscriber' });
});

function scanPosition(fenKey, acceptsGame) {
  const games = GAMES.filter((game) => acceptsGame(game) && game.fenKeys.includes(fenKey));
  const countBySan = {};
  for (const { fenKeys, sans } of games) {
    const san = sans[fenKeys.indexOf(fenKey)];
    if (san) countBySan[san] = (countBySan[san] ?? 0) + 1;
  }
  return {
    games: games.length,
    countBySan,
    topAverages: games
      .map(({ average }) => average)
      .sort((left, right) => right - left)
      .slice(0, 4),
    recentDates: games
      .map((game) => game.Date)
      .sort()
      .reverse()
      .slice(0, 4),
  };
}

async function explorePosition(fen, filter) {
  const { games, moves, topGames, recentGames } = await server.services.masters.explore({
    fen,
    ...filter,
  });
  return {
    games,
    countBySan: Object.fromEntries(moves.map((move) => [move.san, move.games])),
    topAverages: topGames.map(({ white, black }) => (white.rating + black.rating) / 2),
    recentDates: recentGames.map(({ date }) => date),
  };
}

async function searchAllPages(query, client = user) {
  const games = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await client.get('/master-games', { query: { ...query, cursor } });
    games.push(...body.games);
    cursor = body.nextCursor;
  }
  return games;
}

test('the games lie in two segments', async () => {
  const { segments } = await readManifest(server.services.pool);
  expect(segments.map(({ gameCount }) => gameCount)).toEqual([1100, 100]);
});

test.each([
  [{}, () => true],
  [{ minRating: 2200, maxRating: 2500 }, ({ average }) => average >= 2200 && average < 2500],
  [
    { sinceYear: 2020, speeds: ['classical'] },
    (game) => game.Date >= '2020' && !game.EventType.includes('('),
  ],
])('the explorer equals a scan with the filter %j', async (filter, acceptsGame) => {
  for (const fenKey of FEN_KEYS) {
    expect(await explorePosition(fenKey, filter)).toEqual(scanPosition(fenKey, acceptsGame));
  }
});

const {
  White: PLAYER,
  Black: OPPONENT,
  Event: EVENT,
  fenKeys: [, , COMMON_FEN_KEY],
} = GAMES[0];
const RARE_FEN_KEY = GAMES[0].fenKeys[30];
const SICILIAN_FEN_KEY = toFenKey(
  getFenAfter('1. e4 c5 2. Nf3 d6 3. d4 cxd4 4. Nxd4 Nf6 5. Nc3 a6'),
);
const hasPlayer = (game, name) => game.White === name || game.Black === name;

test.each([
  [{ fen: COMMON_FEN_KEY }, ({ fenKeys }) => fenKeys.includes(COMMON_FEN_KEY)],
  [{ fen: RARE_FEN_KEY }, ({ fenKeys }) => fenKeys.includes(RARE_FEN_KEY)],
  [
    { fen: START_FEN, result: '0-1', minRating: 2500 },
    (game) => game.Result === '0-1' && game.average >= 2500,
  ],
  [{ player: PLAYER }, (game) => hasPlayer(game, PLAYER)],
  [{ player: PLAYER, color: 'black' }, (game) => game.Black === PLAYER],
  [
    { player: OPPONENT, opponent: PLAYER },
    (game) => hasPlayer(game, PLAYER) && hasPlayer(game, OPPONENT),
  ],
  [{ event: EVENT.toUpperCase() }, (game) => game.Event === EVENT],
  [
    { opening: 'b20-99', toYear: 2019 },
    (game) => game.ECO >= 'B20' && game.ECO <= 'B99' && game.Date < '2020',
  ],
  [{ opening: 'sicilian najdorf' }, ({ fenKeys }) => fenKeys.includes(SICILIAN_FEN_KEY)],
  [{ fromYear: 2020, toYear: 2020 }, (game) => game.Date.startsWith('2020')],
])('the pages of the search %j equal a scan', async (query, acceptsGame) => {
  const expected = GAMES.filter(acceptsGame).map(
    (game) => `${game.Date} ${game.White} ${game.Black}`,
  );
  const found = (await searchAllPages(query)).map(
    (game) => `${game.date} ${game.white.name} ${game.black.name}`,
  );
  expect(expected).not.toEqual([]);
  expect(found.sort()).toEqual(expected.sort());
});

test('no game has a player as their own opponent', async () => {
  expect(await searchAllPages({ player: PLAYER, opponent: PLAYER })).toEqual([]);
});

test('search results come newest first', async () => {
  const dates = (await searchAllPages({ player: PLAYER })).map(({ date }) => date);
  expect(dates).toEqual([...dates].sort().reverse());
});

test('further pages cost no quota', async () => {
  const client = await server.createUser();
  await searchAllPages({ result: '0-1' }, client);
  expect((await client.get('/quota')).body.quota.searchCount).toBe(1);
});

test('a cursor is refused for another search', async () => {
  const { nextCursor } = (await user.get('/master-games', { query: { result: '1-0' } })).body;
  const { body } = await user.get('/master-games', {
    query: { result: '0-1', cursor: nextCursor },
  });
  expect(body.error).toBe('invalid_cursor');
});

test('the reply says which name matched nobody', async () => {
  const { body } = await user.get('/master-games', {
    query: { player: PLAYER, opponent: 'Xqzzywk' },
  });
  expect(body).toEqual({
    games: [],
    matches: { player: PLAYER, opponent: null },
    nextCursor: null,
  });
});

test('LIKE wildcards in an event name match nothing', async () => {
  expect(await searchAllPages({ event: '%_' })).toEqual([]);
});
