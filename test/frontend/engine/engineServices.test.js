import { START_FEN } from '@rookscout/core/chess/fen.js';
import { createLiveAnalysis } from '../../../frontend/src/services/engine/liveAnalysis.js';
import { createEngineServices } from '../../support/engineServices.js';
import { createScriptedEngine } from '../../support/scriptedEngine.js';
import { waitUntil } from '../../support/waitUntil.js';

const toPosition = (startFen, moves = []) => ({ startFen, moves, variant: 'standard' });
const START = toPosition(START_FEN);

function createAnalysis(depth, scoreCp = 30) {
  return {
    depth,
    nodes: 1000 * depth,
    source: 'local',
    lines: [{ scoreCp, mate: null, pv: ['e2e4'] }],
  };
}

let engine;
let services;
let controller;
beforeEach(() => {
  engine = createScriptedEngine();
  services = createEngineServices(engine.startProcess);
  controller = new AbortController();
});
afterEach(() => controller.abort());

describe('the scheduler', () => {
  const startSearch = (request) =>
    services.engineScheduler.search({ position: START, signal: controller.signal, ...request });

  test('pausing stops the search, and resuming repeats it for the same caller', async () => {
    const result = startSearch({ depth: 22 });
    await engine.waitForSearch();
    services.engineScheduler.setPaused(true);
    expect(engine.commands.at(-1)).toBe('stop');
    services.engineScheduler.setPaused(false);
    await engine.waitForSearch(2);
    engine.emitLines('info depth 22 score cp 30 pv e2e4', 'bestmove e2e4');
    expect(await result).toMatchObject({ depth: 22, source: 'local' });
  });

  test('a background search gives way to a screen, and then runs again', async () => {
    startSearch({ nodes: 500, isBackground: true });
    await engine.waitForSearch();
    await startSearch({ depth: 1 });
    await engine.waitForSearch(3);
    expect(engine.listCommands('go')).toEqual(['go nodes 500', 'go depth 1', 'go nodes 500']);
  });

  test('a search moves to the cloud engine when that becomes usable', async () => {
    services.cloudEngine.search = async () => createAnalysis(40);
    const result = startSearch();
    await engine.waitForSearch();
    services.cloudEngine.updateState({ isUsable: true });
    expect(await result).toMatchObject({ depth: 40, source: 'cloud' });
  });

  test('a search returns to the device when the cloud engine is lost', async () => {
    services.cloudEngine.search = () => new Promise(() => {});
    services.cloudEngine.updateState({ isUsable: true });
    const result = startSearch({ depth: 1 });
    services.cloudEngine.updateState({ isUsable: false });
    expect((await result).source).toBe('local');
  });
});

describe('the evaluation cache', () => {
  const writeEvaluation = (position, analysis) =>
    services.evaluationCache.writeEvaluation({ position }, analysis);
  const readEvaluation = (position, options) =>
    services.evaluationCache.readEvaluation({ position, ...options });

  test('an EngineEval holds the best line, and the others beside it', async () => {
    const lines = [
      { scoreCp: null, mate: 3, pv: ['e2e4', 'e7e5'] },
      { scoreCp: 25, mate: null, pv: ['d2d4'] },
    ];
    const request = { position: START, multiPv: 2 };
    await services.evaluationCache.writeEvaluation(request, { ...createAnalysis(20), lines });
    expect(await services.evaluationCache.readEvaluation(request)).toEqual({
      fenKey: 'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq -',
      depth: 20,
      scoreCp: null,
      mate: 3,
      pv: ['e2e4', 'e7e5'],
      source: 'local',
      otherLines: [lines[1]],
    });
  });

  test('a transposition finds the evaluation', async () => {
    await writeEvaluation(toPosition(START_FEN, ['c2c4', 'e7e6', 'd2d4']), createAnalysis(20));
    expect((await readEvaluation(toPosition(START_FEN, ['d2d4', 'e7e6', 'c2c4']))).depth).toBe(20);
  });

  test('a shallower result does not replace a deeper one', async () => {
    await writeEvaluation(START, createAnalysis(20));
    await writeEvaluation(START, createAnalysis(12));
    expect((await readEvaluation(START)).depth).toBe(20);
  });

  test.each([{ multiPv: 3 }, { nodes: 20_001 }])(
    'a request for more, %j, misses',
    async (options) => {
      await writeEvaluation(START, createAnalysis(20));
      expect(await readEvaluation(START, options)).toBeNull();
    },
  );

  test.each([
    ['99 120', '0 1'],
    ['0 1', '99 120'],
  ])('an evaluation at the counters %s is not used at %s', async (written, read) => {
    await writeEvaluation(toPosition(`8/8/8/4k3/8/8/8/KR6 w - - ${written}`), createAnalysis(20));
    expect(await readEvaluation(toPosition(`8/8/8/4k3/8/8/8/KR6 w - - ${read}`))).toBeNull();
  });

  test('a position that has occurred before in its game bypasses the cache', async () => {
    await writeEvaluation(START, createAnalysis(20));
    expect(
      await readEvaluation(toPosition(START_FEN, ['g1f3', 'g8f6', 'f3g1', 'f6g8'])),
    ).toBeNull();
  });

  test('an evaluation is evicted after 50,000 newer writes', async () => {
    await writeEvaluation(START, createAnalysis(20));
    await writeEvaluation(toPosition(START_FEN, ['e2e4']), createAnalysis(20));
    await services.engineDatabase.execute('UPDATE engine_evals SET id = 50000 WHERE id = 2');
    await writeEvaluation(toPosition(START_FEN, ['d2d4']), createAnalysis(20));
    expect(await readEvaluation(START)).toBeNull();
  });
});

describe('live analysis', () => {
  const createStartAnalysis = () =>
    createLiveAnalysis(services, { position: START, fen: START_FEN, multiPv: 1 });

  test('a cached result of the target depth is shown without starting the engine', async () => {
    await services.evaluationCache.writeEvaluation({ position: START }, createAnalysis(22));
    const analysis = createStartAnalysis();
    await analysis.runAnalysis({ targetDepth: 22, signal: controller.signal });
    expect(analysis.getState()).toMatchObject({ depth: 22, isSearching: false });
    expect(engine.startCount).toBe(0);
  });

  test('a restarted search does not replace a deeper result', async () => {
    await services.evaluationCache.writeEvaluation({ position: START }, createAnalysis(22));
    const analysis = createStartAnalysis();
    analysis.runAnalysis({ signal: controller.signal });
    await engine.waitForSearch();
    engine.emitLines('info depth 5 score cp 99 nps 1000 pv d2d4');
    await waitUntil(() => analysis.getState().nodesPerSecond > 0);
    expect(analysis.getState()).toMatchObject({ depth: 22, lines: [{ scoreCp: 30 }] });
  });
});
