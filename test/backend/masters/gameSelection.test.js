import { replaceSource } from '../../../backend/src/lib/masters/sources.js';
import { buildPgn, getFenAfter } from '../../support/masterGames.js';
import { useTestServer } from '../../support/testServer.js';

const PGNS = [
  buildPgn('1. d4 Nf6 2. c4 g6 3. Nc3 d5', { Event: 'Grünfeld' }),
  buildPgn('1. d4 Nf6 2. c4 g6 3. Nf3 Bg7 4. g3 O-O 5. Bg2 d6 6. O-O Nc6 7. Nc3 a6', {
    Event: 'Fianchetto',
  }),
  buildPgn('1. d4 d5 2. Bf4', { Event: 'London with d5' }),
  buildPgn('1. d4 Nf6 2. Nf3 g6 3. Bf4', { Event: 'London with g6' }),
  buildPgn('1. e4 e5', { Event: 'Humans', WhiteElo: 2700, BlackElo: 2700 }),
  buildPgn('1. e4 c5', { Event: 'Engines', WhiteElo: 3600, BlackElo: 3500 }),
];

const server = useTestServer();
let user;

beforeAll(async () => {
  await replaceSource(server.services.pool, { source: 'test', pgn: PGNS.join('') });
  user = await server.createUser();
});

async function searchEvents(opening) {
  const { body } = await user.get('/master-games', { query: { opening } });
  return body.games.map(({ event }) => event).sort();
}

test('a game belongs to the last opening that it reaches, by any move order', async () => {
  expect(await searchEvents("King's Indian Defense")).toEqual(['Fianchetto']);
});

test('a typed name searches every opening that it fits', async () => {
  expect(await searchEvents('London')).toEqual(['London with d5', 'London with g6']);
});

test('engine games come last among the top games', async () => {
  const { body } = await user.get('/explorer', { query: { fen: getFenAfter('1. e4') } });
  expect(body.topGames.map(({ event }) => event)).toEqual(['Humans', 'Engines']);
});
