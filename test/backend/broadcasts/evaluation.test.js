import { once } from 'node:events';
import { createBroadcastEvaluator } from '../../../backend/src/lib/broadcasts/broadcastEvaluator.js';
import { createDevEngineTransport } from '../../../dev/serverEngine.js';
import { createTestBroadcast } from '../../support/broadcasts.js';
import { useTestServer } from '../../support/testServer.js';

let commands, broadcast, round;

async function startRecordedEngine(listeners) {
  const engineProcess = await createDevEngineTransport()(listeners);
  function sendLine(line) {
    commands.push(line);
    engineProcess.sendLine(line);
  }
  return { ...engineProcess, sendLine };
}

const server = useTestServer({
  startEngineProcess: startRecordedEngine,
  environment: { BROADCAST_QUICK_NODES: '1000', BROADCAST_DEEP_NODES: '5000' },
});

const evaluate = () => server.runJob('evaluateBroadcastPositions');
const listCommands = (name) => commands.filter((line) => line.startsWith(name));

beforeEach(async () => {
  commands = [];
  broadcast = await createTestBroadcast(server);
  round = await broadcast.addRound();
});

afterEach(() => broadcast.organiser.delete(`/broadcasts/${broadcast.id}`));

test('searches the live position quickly, then deeper, then earlier ones newest first', async () => {
  await round.pushGames({ moves: '1. e4 e5 2. d4' });
  await evaluate();

  expect(listCommands('go')).toEqual([
    'go nodes 1000',
    'go nodes 5000',
    'go nodes 1000',
    'go nodes 1000',
  ]);
  expect(listCommands('position').map((line) => line.slice(-12))).toEqual([
    'b KQkq - 0 2',
    'b KQkq - 0 2',
    'w KQkq - 0 2',
    'b KQkq - 0 1',
  ]);
});

test('boards in the same position share its searches', async () => {
  await round.pushGames({ moves: '1. e4' }, { White: 'X', Black: 'Y', moves: '1. e4' });
  await evaluate();

  expect(listCommands('go')).toHaveLength(2);
  expect(await round.readBoards()).toMatchObject([{ evalPly: 1 }, { evalPly: 1 }]);
});

test('two workers never search the same position', async () => {
  await round.pushGames({ moves: '1. e4 e5 2. Nf3 Nc6 3. Bb5 a6', Result: '1-0' });
  const otherEvaluator = createBroadcastEvaluator(server.services);
  await Promise.all([
    evaluate(),
    otherEvaluator.evaluatePendingPositions(new AbortController().signal),
  ]);
  otherEvaluator.close();
  expect(listCommands('go')).toHaveLength(6);
});

test("scores are from White's side", async () => {
  await round.pushGames({ moves: '1. f3 e5 2. g4' });
  await evaluate();
  expect(await round.readBoards()).toMatchObject([{ evalCp: null, mate: -1, evalPly: 3 }]);
});

test('a correction drops the evaluations from the corrected ply on', async () => {
  await round.pushGames({ moves: '1. e4 c5 2. Nf3' });
  await evaluate();
  await round.pushGames({ moves: '1. e4 c6 2. d4' });

  const { moves } = await round.readFirstGame();
  expect(moves.map((move) => move.evalCp)).toEqual([expect.any(Number), null, null]);
});

test('a position that could crash the engine is never sent to it', async () => {
  await round.pushGames({
    FEN: 'rnbqkbnr/pppppppp/8/8/3Q4/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1',
    moves: '1. e4',
  });
  await evaluate();
  expect(listCommands('position')).toEqual([]);
});

test('the scores of several boards reach viewers in one event', async () => {
  await round.pushGames({ moves: '1. e4' }, { White: 'X', Black: 'Y', moves: '1. d4' });
  const socket = await broadcast.organiser.connectSocket();
  await socket.emitWithAck('join', `broadcast:${broadcast.id}`);
  const delivery = once(socket, 'evaluations');

  await evaluate();
  await server.runJob('sendBroadcastEvaluations');

  const [{ sequence, evaluations }] = await delivery;
  expect(sequence).toBe(2);
  expect(new Set(evaluations.map((evaluation) => evaluation.gameId)).size).toBe(2);
});
