import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { startModuleHost } from './host/moduleHost.js';
import { openUciSession } from './host/uciSession.js';

const BYTES_PER_MB = 1024 * 1024;

let host;

beforeEach(() => {
  host = startModuleHost();
});

afterEach(() => host.stop());

function readHostMemoryMb(field) {
  const status = readFileSync(`/proc/${host.pid}/status`, 'utf8');
  return Number(status.match(new RegExp(`${field}:\\s+(\\d+) kB`))[1]) / 1024;
}

function limitFreeAddressSpace(megabytes) {
  const limitBytes = Math.ceil(readHostMemoryMb('VmSize') + megabytes) * BYTES_PER_MB;
  execFileSync('prlimit', [`--pid=${host.pid}`, `--as=${limitBytes}`]);
}

async function startInfiniteSearch() {
  const session = await openUciSession(host.startEngineProcess);
  await session.exchangeLines(['go infinite'], 'info depth 3');
  return session;
}

test('the module can be destroyed in the middle of a search, as in a reload', async () => {
  await startInfiniteSearch();
  expect(await host.stop()).toBe(0);
});

test('a terminated session frees its networks before the next one loads them', async () => {
  const session = await startInfiniteSearch();
  const firstSessionMb = readHostMemoryMb('VmRSS');

  session.terminate();
  await startInfiniteSearch();

  // The large network alone takes 133 MB.
  expect(readHostMemoryMb('VmRSS') - firstSessionMb).toBeLessThan(64);
});

test('a session with no memory for its networks fails, and the app goes on', async () => {
  await host.getDevice();
  limitFreeAddressSpace(100);

  const message = await new Promise((resolve) => {
    host.startEngineProcess({ onLine: () => {}, onExit: resolve });
  });

  expect(message).toBe('The engine failed: not enough memory');
  expect(await host.stop()).toBe(0);
});

test('a hash table that cannot be allocated is refused, and the search uses the old one', async () => {
  const session = await openUciSession(host.startEngineProcess);
  await session.exchangeLines(['isready'], 'readyok');
  limitFreeAddressSpace(64);

  const commands = ['setoption name Hash value 128', 'go depth 1'];
  const lines = await session.exchangeLines(commands, 'bestmove');

  expect(lines[0]).toBe('info string error: not enough memory');
  expect(lines.at(-1)).toBe('bestmove e2e4');
});
