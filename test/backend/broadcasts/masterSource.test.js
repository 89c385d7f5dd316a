import { START_FEN } from '@rookscout/core/chess/fen.js';
import { createTestBroadcast } from '../../support/broadcasts.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();
let broadcast, round;

async function readFirstMoves() {
  await server.runQueuedJobs();
  const { body } = await broadcast.organiser.get('/explorer', { query: { fen: START_FEN } });
  return body.moves.map(({ san, games, white }) => ({ san, games, white }));
}

beforeEach(async () => {
  broadcast = await createTestBroadcast(server);
  round = await broadcast.addRound();
  await round.pushGames(
    { moves: '1. e4 e5 2. Nf3 Nc6', Result: '1-0' },
    { White: 'C', Black: 'D', moves: '1. d4 d5' },
    { White: 'E', Black: 'F', moves: '1. c4', Result: '+:-' },
  );
});

afterEach(() => broadcast.organiser.delete(`/broadcasts/${broadcast.id}`));

test('only games played to a result join the master database', async () => {
  expect(await readFirstMoves()).toEqual([{ san: 'e4', games: 1, white: 100 }]);
});

test('a correction replaces the game in the master database', async () => {
  await server.runQueuedJobs();
  await round.pushGames({ moves: '1. e3 e5 2. Nf3 Nc6', Result: '0-1' });
  expect(await readFirstMoves()).toEqual([{ san: 'e3', games: 1, white: 0 }]);
});

test('deleting a round removes its games from the master database', async () => {
  await server.runQueuedJobs();
  await broadcast.organiser.delete(`/broadcast-rounds/${round.id}`);
  expect(await readFirstMoves()).toEqual([]);
});
