// The built module, through the app's native adapter and its UCI client.
import { EventEmitter } from 'node:events';
import { totalmem } from 'node:os';
import { createUciClient } from '@rookscout/core/engine/uciClient.js';
import { startModuleHost } from './host/moduleHost.js';

const START_FEN = 'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1';
const START_POSITION = { startFen: START_FEN, moves: [] };
const MATE_IN_ONE_POSITION = { startFen: START_FEN, moves: ['f2f3', 'e7e5', 'g2g4'] };
const MATE_IN_ONE_LINES = [{ scoreCp: null, mate: -1, pv: ['d8h4'] }];
const DEEP_SEARCH_TIMEOUT_MS = 240_000;

const engineOutput = new EventEmitter();
let host;
let engine;

function startObservedProcess({ onLine, onExit }) {
  function handleLine(line) {
    onLine(line);
    if (line.startsWith('info depth')) engineOutput.emit('searchInfo');
  }
  return host.startEngineProcess({ onLine: handleLine, onExit });
}

beforeEach(() => {
  host = startModuleHost();
  engine = createUciClient({ startProcess: startObservedProcess });
});

afterEach(async () => {
  engine.terminate();
  expect(await host.stop()).toBe(0);
});

/** Starts a search with no limit, and calls `interruptSearch` when it first reports. */
function searchUntilFirstInfo(position, interruptSearch) {
  const controller = new AbortController();
  engineOutput.once('searchInfo', () => interruptSearch(controller));
  return engine.search({ position, signal: controller.signal });
}

test('reports the memory of the device', async () => {
  const { memoryMb } = await host.getDevice();
  expect(memoryMb).toBe(Math.floor(totalmem() / 1024 / 1024));
});

test(
  'reaches depth 22 with three different lines',
  async () => {
    const { depth, lines } = await engine.search({
      position: START_POSITION,
      depth: 22,
      multiPv: 3,
    });

    expect(depth).toBe(22);
    expect(new Set(lines.map(({ pv }) => pv[0])).size).toBe(3);
  },
  DEEP_SEARCH_TIMEOUT_MS,
);

test("scores a mate for Black from White's side", async () => {
  const { lines } = await engine.search({ position: MATE_IN_ONE_POSITION, depth: 5 });
  expect(lines).toEqual(MATE_IN_ONE_LINES);
});

test('castles king to rook in Chess960', async () => {
  const position = { startFen: '4k3/8/8/8/8/8/8/5KR1 w G - 0 1', moves: [], variant: 'chess960' };
  const { lines } = await engine.search({ position, depth: 1, multiPv: 20 });
  expect(lines.map(({ pv }) => pv[0])).toContain('f1g1');
});

test('searches with more threads and hash than the device allows', async () => {
  engine.configure({ threads: 10_000, hashMb: 10_000_000 });
  const { lines } = await engine.search({ position: MATE_IN_ONE_POSITION, depth: 5 });
  expect(lines).toEqual(MATE_IN_ONE_LINES);
});

test('answers 200 go and stop cycles in one session, each for its own position', async () => {
  const blackToMovePosition = { startFen: START_FEN, moves: ['e2e4'] };
  const stopSearch = (controller) => controller.abort();
  engine.configure({ threads: 2, hashMb: 32 });

  for (let pairIndex = 0; pairIndex < 100; pairIndex += 1) {
    const whiteAnalysis = await searchUntilFirstInfo(START_POSITION, stopSearch);
    const blackAnalysis = await searchUntilFirstInfo(blackToMovePosition, stopSearch);
    expect(whiteAnalysis.lines[0].pv[0]).toMatch(/^[a-h][12]/);
    expect(blackAnalysis.lines[0].pv[0]).toMatch(/^[a-h][78]/);
  }
  expect(host.getProcessCount()).toBe(1);
});

test('restarts after being terminated in the middle of a search', async () => {
  for (let restartIndex = 0; restartIndex < 5; restartIndex += 1) {
    await searchUntilFirstInfo(START_POSITION, () => engine.terminate());
  }
  const { lines } = await engine.search({ position: MATE_IN_ONE_POSITION, depth: 5 });

  expect(lines).toEqual(MATE_IN_ONE_LINES);
  expect(host.getProcessCount()).toBe(6);
});

test('keeps the output of two sessions apart', async () => {
  const otherEngine = createUciClient({ startProcess: host.startEngineProcess });
  const otherSearch = otherEngine.search({ position: START_POSITION });

  const { lines } = await engine.search({ position: MATE_IN_ONE_POSITION, depth: 20 });
  otherEngine.terminate();
  await otherSearch;

  expect(lines).toEqual(MATE_IN_ONE_LINES);
});
