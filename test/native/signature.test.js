import path from 'node:path';
import { createChildProcessTransport } from '../../backend/src/lib/engine/childProcessTransport.js';
import { startModuleHost } from './host/moduleHost.js';
import { ARM64_BUILD_DIRECTORY } from './host/paths.js';
import { runStockfishBench } from './host/stockfishBench.js';
import { openUciSession } from './host/uciSession.js';

const STOCKFISH_17_1_SIGNATURE = 2_030_154;
const EMULATION_TIMEOUT_MS = 600_000;

test("the module searches exactly the nodes of Stockfish 17.1's bench", async () => {
  const host = startModuleHost();
  const session = await openUciSession(host.startEngineProcess);
  const nodeCount = await runStockfishBench(session).finally(host.stop);
  expect(nodeCount).toBe(STOCKFISH_17_1_SIGNATURE);
});

test(
  'the arm64 build searches the same nodes on an emulated Cortex-A53',
  async () => {
    const args = ['-cpu', 'cortex-a53', path.join(ARM64_BUILD_DIRECTORY, 'uci_program')];
    const session = await openUciSession(
      createChildProcessTransport({ command: 'qemu-aarch64', args }),
    );
    const nodeCount = await runStockfishBench(session).finally(session.terminate);
    expect(nodeCount).toBe(STOCKFISH_17_1_SIGNATURE);
  },
  EMULATION_TIMEOUT_MS,
);
