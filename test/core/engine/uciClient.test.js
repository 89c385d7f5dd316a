import { jest } from '@jest/globals';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { createUciClient } from '@rookscout/core/engine/uciClient.js';
import { parseInfoLine } from '@rookscout/core/engine/uciProtocol.js';
import fc from 'fast-check';
import { createScriptedEngine } from '../../support/scriptedEngine.js';
import { waitUntil } from '../../support/waitUntil.js';

const toPosition = (startFen, moves = [], variant = 'standard') => ({ startFen, moves, variant });
const START = toPosition(START_FEN);

let engine;
let client;
beforeEach(() => {
  engine = createScriptedEngine();
  client = createUciClient({ startProcess: (listeners) => engine.startProcess(listeners) });
});
afterEach(() => {
  client.terminate();
  jest.useRealTimers();
});

async function searchWithReplies(request, ...infoLines) {
  const result = client.search({ position: START, depth: 9, ...request });
  await engine.waitForSearch();
  engine.emitLines(...infoLines, 'bestmove a1a1');
  return result;
}

describe('results', () => {
  test("a score is from White's side when Black is to move", async () => {
    const position = toPosition('3qk3/8/8/8/8/8/8/4K3 b - - 0 1');
    const { lines } = await searchWithReplies({ position }, 'info depth 9 score cp 900 pv d8d3');
    expect(lines).toEqual([{ scoreCp: -900, mate: null, pv: ['d8d3'] }]);
  });

  test('one legal move completes a request for three lines', async () => {
    const request = { position: toPosition('R6k/6p1/8/8/8/8/8/K7 b - - 0 1'), multiPv: 3 };
    const { lines } = await searchWithReplies(
      request,
      'info depth 9 multipv 1 score mate -12 pv h8h7',
    );
    expect(lines).toEqual([{ scoreCp: null, mate: 12, pv: ['h8h7'] }]);
  });

  test('lines of an unfinished depth are not mixed with the previous depth', async () => {
    const analysis = await searchWithReplies(
      { multiPv: 2 },
      'info depth 8 multipv 1 score cp 30 pv e2e4',
      'info depth 8 multipv 2 score cp 20 pv d2d4',
      'info depth 9 multipv 1 score cp 35 pv d2d4',
    );
    expect(analysis).toMatchObject({ depth: 8, lines: [{ pv: ['e2e4'] }, { pv: ['d2d4'] }] });
  });

  test('a bound does not replace an exact score', async () => {
    const { lines } = await searchWithReplies(
      {},
      'info depth 8 score cp 30 pv e2e4',
      'info depth 9 score cp 300 lowerbound pv d2d4',
    );
    expect(lines[0].scoreCp).toBe(30);
  });

  test.each([
    [
      'checkmate',
      toPosition(START_FEN, ['f2f3', 'e7e5', 'g2g4', 'd8h4']),
      { scoreCp: -10_000, mate: 0 },
    ],
    ['stalemate', toPosition('7k/5Q2/6K1/8/8/8/8/8 b - - 0 1'), { scoreCp: 0, mate: null }],
  ])('%s is answered without an engine', async (_, position, score) => {
    expect((await client.search({ position })).lines).toEqual([{ ...score, pv: [] }]);
    expect(engine.startCount).toBe(0);
  });

  test('any line parses to null or to moves in UCI notation', () => {
    const token = fc.constantFrom(
      'depth',
      'score',
      'cp',
      'mate',
      'pv',
      '-3',
      '12',
      'e2e4',
      'string',
      'x',
    );
    const line = fc
      .array(token, { maxLength: 20 })
      .map((tokens) => `info score cp 1 ${tokens.join(' ')}`);
    const isValid = (text) => (parseInfoLine(text)?.pv ?? []).every((uci) => uci === 'e2e4');
    expect(
      fc.check(fc.property(line, isValid), { seed: 1, numRuns: 2000 }).counterexample,
    ).toBeNull();
  });
});

describe('commands', () => {
  async function readPositionCommand(position) {
    await client.search({ position, depth: 1 });
    return engine.listCommands('position')[0];
  }

  test('the history starts at the last pawn move', async () => {
    expect(await readPositionCommand(toPosition(START_FEN, ['e2e4', 'g8f6', 'g1f3']))).toBe(
      'position fen rnbqkbnr/pppppppp/8/8/4P3/8/PPPP1PPP/RNBQKBNR b KQkq - 0 1 moves g8f6 g1f3',
    );
  });

  test('a null move gives a fresh FEN', async () => {
    expect(await readPositionCommand(toPosition(START_FEN, ['g1f3', '0000', 'b1c3']))).toMatch(
      /^position fen rnbqkbnr\/pppppppp\/8\/8\/8\/5N2\/PPPPPPPP\/RNBQKB1R w KQkq - \d 2 moves b1c3$/,
    );
  });

  test("threads and hash are held within the engine's ranges", async () => {
    client.configure({ threads: 64, hashMb: 4096 });
    await client.search({ position: START, depth: 1 });
    expect(engine.listCommands('setoption').slice(0, 2)).toEqual([
      'setoption name Threads value 8',
      'setoption name Hash value 256',
    ]);
  });

  test('only a changed option is sent again', async () => {
    await client.search({ position: START, depth: 1 });
    await client.search({ position: { ...START, variant: 'chess960' }, depth: 1 });
    expect(engine.listCommands('setoption').slice(4)).toEqual([
      'setoption name UCI_Chess960 value true',
    ]);
  });

  test.each([
    [
      'impossible_material',
      toPosition('rnbqkbnr/pppppppp/8/8/3Q4/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1'),
    ],
    ['opponent_in_check', toPosition('4k3/8/8/8/8/8/8/K3R3 w - - 0 1')],
    ['malformed', toPosition(START_FEN, ['e2e5'])],
    ['malformed', toPosition(START_FEN, ['e2e4\nquit'])],
  ])('a position with the problem %s never reaches the engine', async (problem, position) => {
    await expect(client.search({ position })).rejects.toMatchObject({
      code: 'invalid_position',
      problem,
    });
    expect(engine.commands).toEqual([]);
  });

  test('text after a FEN never reaches the engine', async () => {
    await Promise.allSettled([
      client.search({ position: toPosition(`${START_FEN}\nquit`), depth: 1 }),
    ]);
    expect(engine.commands.join(' ')).not.toContain('quit');
  });

  test('a limit that is not a positive integer is refused', async () => {
    await expect(client.search({ position: START, depth: '1\nquit' })).rejects.toThrow(
      'depth must be a positive integer',
    );
  });
});

describe('stopping', () => {
  test("late output of a stopped search does not reach the next search's caller", async () => {
    const controller = new AbortController();
    const updates = [];
    client.search({ position: START, signal: controller.signal });
    await engine.waitForSearch();
    engine.isResponsive = false;
    controller.abort();
    client.search({
      position: toPosition(START_FEN, ['e2e4']),
      onUpdate: ({ lines }) => updates.push(lines[0].pv),
    });
    engine.emitLines('info depth 20 score cp 30 pv d2d4', 'bestmove d2d4');
    await engine.waitForSearch(2);
    engine.emitLines('info depth 3 score cp -30 pv c7c5');
    await waitUntil(() => updates.length > 0);
    expect(updates).toEqual([['c7c5']]);
  });

  test('a search that is aborted while queued is never sent', async () => {
    const controller = new AbortController();
    const searches = [
      client.search({ position: START, depth: 1 }),
      client.search({ position: START, signal: controller.signal }),
    ];
    controller.abort();
    await Promise.all(searches);
    expect(engine.listCommands('go')).toEqual(['go depth 1']);
  });

  test('terminating while the process starts leaves none running', async () => {
    const { startProcess } = engine;
    engine.startProcess = (listeners) => {
      client.terminate();
      return startProcess(listeners);
    };
    expect((await client.search({ position: START })).isStopped).toBe(true);
    expect(engine.runningCount).toBe(0);
  });
});

describe('failures', () => {
  test('a crashed engine is restarted with its options, and the search repeated', async () => {
    const result = client.search({ position: START, depth: 9 });
    await engine.waitForSearch();
    const firstCommands = engine.commands.splice(0);
    engine.crashProcess();
    await engine.waitForSearch();
    engine.emitLines('info depth 9 score cp 30 pv e2e4', 'bestmove e2e4');
    expect((await result).depth).toBe(9);
    expect(engine.commands).toEqual(firstCommands);
  });

  test('a second crash fails the search, but not the next one', async () => {
    const result = client.search({ position: START });
    for (const searchCount of [1, 2]) {
      await engine.waitForSearch(searchCount);
      engine.crashProcess();
    }
    await expect(result).rejects.toMatchObject({ code: 'engine_unavailable' });
    expect((await client.search({ position: START, depth: 1 })).depth).toBe(1);
  });

  test('a search that ends without any line fails', async () => {
    await expect(searchWithReplies({})).rejects.toMatchObject({ code: 'engine_unavailable' });
  });

  test('a program that does not speak UCI times out', async () => {
    jest.useFakeTimers();
    engine.isResponsive = false;
    const failure = client.search({ position: START }).catch((error) => error);
    await jest.advanceTimersByTimeAsync(60_000);
    expect((await failure).message).toBe('The engine did not answer "uci" within 30000 ms');
  });
});
