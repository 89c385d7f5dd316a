import { createTestBroadcast } from '../../support/broadcasts.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();
let broadcast, round;

async function advanceSeconds(seconds) {
  server.clock.advance(seconds * 1000);
  await server.runJob('releaseDelayedPushes');
}

async function readEveryViewerRoute() {
  const [board] = await round.readBoards();
  const [{ sequence, resultRevision, status }] = await broadcast.readRounds();
  return {
    board,
    round: { sequence, resultRevision, status },
    game: await round.readFirstGame(),
    standings: await broadcast.readStandings(),
    player: (await broadcast.organiser.get(`/broadcast-players/${board.white.id}`)).body,
    explorer: (await broadcast.organiser.get('/explorer', { query: { fen: board.fen } })).body,
  };
}

beforeEach(async () => {
  broadcast = await createTestBroadcast(server, { delaySeconds: 900 });
  round = await broadcast.addRound();
  await round.pushGames({ moves: '1. e4' });
  await advanceSeconds(900);
});

test('no route reveals a push before its delay has passed', async () => {
  const before = await readEveryViewerRoute();
  await round.pushGames({ moves: '1. e4 e5 2. Qh5', Result: '1-0' });
  await advanceSeconds(899);
  await server.runQueuedJobs();
  expect(await readEveryViewerRoute()).toEqual(before);
});

test('each push appears when its own delay has passed', async () => {
  await round.pushGames({ moves: '1. e4 e5' });
  await advanceSeconds(60);
  await round.pushGames({ moves: '1. e4 e5 2. Nf3' });

  await advanceSeconds(840);
  expect(await round.readBoards()).toMatchObject([{ ply: 2 }]);
  await advanceSeconds(60);
  expect(await round.readBoards()).toMatchObject([{ ply: 3 }]);
});

test('a move that is withdrawn during the delay ends withdrawn', async () => {
  await round.pushGames({ moves: '1. e4 e5' });
  await round.pushGames({ moves: '1. e4' });
  await advanceSeconds(900);
  expect(await round.readBoards()).toMatchObject([{ ply: 1 }]);
});

test('the organiser learns of an illegal move at once', async () => {
  const { body } = await round.pushGames({ moves: '1. e4 Ke6' });
  expect(body).toMatchObject({ delaySeconds: 900, problems: [{ reason: 'illegal_move' }] });
});

test('removing the delay keeps the pushes in order', async () => {
  await round.pushGames({ moves: '1. e4 e5' });
  await broadcast.organiser.patch(`/broadcasts/${broadcast.id}`, { delaySeconds: 0 });
  await round.pushGames({ moves: '1. e4 e5 2. Nf3' });
  await advanceSeconds(0);
  expect(await round.readBoards()).toMatchObject([{ ply: 3, revision: 0 }]);
});

test('two workers release each push once and in order', async () => {
  for (const moves of ['1. e4 e5', '1. e4 e5 2. Nf3', '1. e4 e5 2. Nf3 Nc6']) {
    await round.pushGames({ moves });
  }
  await Promise.all([advanceSeconds(900), advanceSeconds(0)]);
  expect(await round.readBoards()).toMatchObject([{ ply: 4, revision: 0 }]);
  expect(await broadcast.readRounds()).toMatchObject([{ sequence: 4 }]);
});
