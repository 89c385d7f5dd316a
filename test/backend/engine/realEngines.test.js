import { START_FEN } from '@rookscout/core/chess/fen.js';
import { createUciClient } from '@rookscout/core/engine/uciClient.js';
import { createChildProcessTransport } from '../../../backend/src/lib/engine/childProcessTransport.js';
import { findDevEngineProgram, getWasmEngineProgram } from '../../../dev/serverEngine.js';

const createClient = (program) =>
  createUciClient({ startProcess: createChildProcessTransport(program) });

describe.each([
  ["the dev server's engine", findDevEngineProgram()],
  ['the WASM build', getWasmEngineProgram()],
])('%s', (_, program) => {
  const client = createClient(program);
  afterAll(() => client.terminate());

  async function findBestLine(startFen, moves = [], variant = 'standard') {
    const { lines } = await client.search({ position: { startFen, moves, variant }, depth: 8 });
    return lines[0];
  }

  test('castles king-to-rook in Chess960', async () => {
    const line = await findBestLine('4rkr1/4p1p1/8/8/8/8/8/6KR w K - 0 1', [], 'chess960');
    expect(line).toMatchObject({ mate: 1, pv: ['g1h1'] });
  });

  test('sees the fifty-move rule', async () => {
    expect((await findBestLine('8/8/8/4k3/8/8/8/KR6 w - - 99 120')).scoreCp).toBe(0);
  });

  test('uses the history to repeat a lost position', async () => {
    const moves = ['d8d7', 'g1h1', 'd7d8', 'h1g1', 'd8d7', 'g1h1', 'd7d8'];
    const line = await findBestLine('3q2k1/8/8/8/8/8/6P1/6K1 b - - 0 1', moves);
    expect([line.scoreCp, line.pv[0]]).toEqual([0, 'h1g1']);
  });

  test('an unlimited search stops on abort, with three lines', async () => {
    const controller = new AbortController();
    const analysis = await client.search({
      position: { startFen: START_FEN, moves: [] },
      multiPv: 3,
      signal: controller.signal,
      onUpdate: () => controller.abort(),
    });
    expect([analysis.isStopped, analysis.lines.length]).toEqual([true, 3]);
  });
});

test('a missing program is reported by its name', async () => {
  const search = createClient({ command: 'no-such-engine' }).search({
    position: { startFen: START_FEN, moves: [] },
  });
  await expect(search).rejects.toMatchObject({
    code: 'engine_unavailable',
    message: 'spawn no-such-engine ENOENT',
  });
});
