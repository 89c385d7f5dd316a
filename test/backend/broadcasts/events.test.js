import { once } from 'node:events';
import { BoardEventSchema } from '@rookscout/core/contracts/broadcasts.js';
import { createTestBroadcast } from '../../support/broadcasts.js';
import { useTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const SECOND_BOARD = { White: 'X', Black: 'Y' };
const server = useTestServer();
let broadcast, round, socket, boardEvents;

beforeEach(async () => {
  broadcast = await createTestBroadcast(server);
  round = await broadcast.addRound();
  await round.pushGames({ moves: '1. e4' }, SECOND_BOARD);
  socket = await (await server.createUser()).connectSocket();
  boardEvents = [];
  socket.on('board', (event) => boardEvents.push(BoardEventSchema.parse(event)));
  await socket.emitWithAck('join', `broadcast:${broadcast.id}`);
});

afterEach(() => socket.close());

test('a move sends one board event, before it is evaluated', async () => {
  await round.pushGames({ moves: '1. e4 e5 {[%clk 1:00:00]}' }, SECOND_BOARD);
  await waitUntil(() => boardEvents.length > 0);

  expect(boardEvents).toMatchObject([
    {
      roundId: round.id,
      sequence: 2,
      fen: 'rnbqkbnr/pppp1ppp/8/4p3/4P3/8/PPPP1PPP/RNBQKBNR w KQkq - 0 2',
      lastMove: 'e7e5',
      clocks: { white: null, black: 3600 },
      evalCp: null,
    },
  ]);
});

test('the events of a round are numbered consecutively', async () => {
  await round.pushGames({ moves: '1. e4 e5' }, { ...SECOND_BOARD, moves: '1. d4' });
  await round.pushGames({ moves: '1. e4 e5 2. f4' });
  await waitUntil(() => boardEvents.length === 3);
  expect(boardEvents.map((event) => event.sequence).sort()).toEqual([2, 3, 4]);
});

test('a result announces new standings', async () => {
  const announcement = once(socket, 'broadcast');
  await round.pushGames({ moves: '1. e4', Result: '1-0' });
  expect((await announcement)[0].broadcast.rounds).toMatchObject([{ resultRevision: 2 }]);
});

test('the heartbeat carries the latest sequence number', async () => {
  await round.pushGames({ moves: '1. e4 e5' });
  const heartbeat = once(socket, 'broadcast');
  await server.services.broadcastEvents.emitHeartbeats();
  expect((await heartbeat)[0].broadcast.rounds).toMatchObject([{ sequence: 2 }]);
});

test('leave takes the socket out of the room', async () => {
  await socket.emitWithAck('leave', `broadcast:${broadcast.id}`);
  expect(server.services.io.sockets.adapter.rooms.has(`broadcast:${broadcast.id}`)).toBe(false);
});

test('join accepts only broadcast rooms', async () => {
  const reply = await socket.emitWithAck('join', `user:${broadcast.organiser.id}`);
  expect(reply.error).toBe('invalid_request');
});
