import { createTestBroadcast, formatFeedGame } from '../../support/broadcasts.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();
let broadcast, round;

beforeEach(async () => {
  broadcast = await createTestBroadcast(server);
  round = await broadcast.addRound();
});

test('a player cannot create an event', async () => {
  const player = await server.createUser();
  expect((await player.post('/broadcasts', { name: 'Mine' })).status).toBe(403);
});

test('a guest cannot list events', async () => {
  expect((await server.guest.get('/broadcasts')).status).toBe(401);
});

test("an organiser cannot change another's event", async () => {
  await round.pushGames({ moves: '1. e4' });
  const [{ gameId }] = await round.readBoards();
  const other = await server.createUser({ role: 'organiser' });
  const headers = { 'content-type': 'application/x-chess-pgn' };

  const replies = await Promise.all([
    other.patch(`/broadcasts/${broadcast.id}`, { delaySeconds: 0 }),
    other.delete(`/broadcasts/${broadcast.id}`),
    other.post(`/broadcasts/${broadcast.id}/rounds`, {
      name: 'R',
      startsAt: '2026-01-01T00:00:00Z',
    }),
    other.patch(`/broadcast-rounds/${round.id}`, { name: 'R' }),
    other.delete(`/broadcast-rounds/${round.id}`),
    other.post(`/broadcast-rounds/${round.id}/pgn`, formatFeedGame(), { headers }),
    other.delete(`/broadcast-games/${gameId}`),
  ]);

  expect(replies.map((reply) => reply.status)).toEqual([404, 404, 404, 404, 404, 404, 404]);
});

test('a misspelt delay field is refused', async () => {
  const { status } = await broadcast.organiser.post('/broadcasts', { name: 'Open', delay: 900 });
  expect(status).toBe(400);
});

test('a rescheduled round moves in the order of rounds', async () => {
  await broadcast.addRound();
  await broadcast.organiser.patch(`/broadcast-rounds/${round.id}`, {
    startsAt: '2030-01-01T15:00:00+01:00',
  });
  expect(await broadcast.readRounds()).toMatchObject([
    { name: 'Round 2' },
    { name: 'Round 1', startsAt: '2030-01-01T14:00:00.000Z' },
  ]);
});

test('deleting the only unfinished game finishes the round', async () => {
  await round.pushGames({ moves: '1. e4' }, { White: 'X', Black: 'Y', Result: '1-0' });
  const [{ gameId }] = await round.readBoards();
  await broadcast.organiser.delete(`/broadcast-games/${gameId}`);
  expect(await broadcast.readRounds()).toMatchObject([{ status: 'finished' }]);
});

test('live events are listed first', async () => {
  const liveBroadcast = await createTestBroadcast(server, { name: 'Zonal' });
  const liveRound = await liveBroadcast.addRound({ startsAt: '2020-01-01T00:00:00Z' });
  await liveRound.pushGames({ moves: '1. e4' });

  const ids = (await broadcast.organiser.get('/broadcasts')).body.broadcasts.map(({ id }) => id);

  expect(ids.indexOf(liveBroadcast.id)).toBeLessThan(ids.indexOf(broadcast.id));
});
