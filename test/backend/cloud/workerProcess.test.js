// A real API and a real worker process with a real engine, which share only PostgreSQL.
import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { createDevEnvironment } from '../../../dev/server/devEnvironment.js';
import { findDevEngineProgram } from '../../../dev/serverEngine.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { useTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const MATE_IN_ONE = { startFen: '7k/6pp/8/8/8/8/8/R5K1 w - - 0 1' };

let clockOffsetMs = 0;
const server = useTestServer({ clock: { now: () => new Date(Date.now() + clockOffsetMs) } });

let directory;
let worker;
let engineProcess;
let user;
let sessionId;

const readSession = async () => (await user.get('/cloud')).body.sessions[0];

/** The engine holds a FIFO open for writing, so reading it ends when the engine has exited. */
async function watchEngineProcess() {
  const state = { hasExited: false };
  engineProcess = state;
  await readFile(path.join(directory, 'engine.fifo'));
  state.hasExited = true;
}

async function startWorkerWithSession() {
  clockOffsetMs = 0;
  worker = await startServerProcess('worker.js', {
    ...createDevEnvironment(),
    CLOUD_ENGINE_THREADS: '1',
    DATABASE_URL: server.databaseUrl,
    ENGINE_PATH: path.join(directory, 'engine'),
    SMTP_URL: server.inbox.smtpUrl,
  });
  user = await server.createUser();
  await waitUntil(async () => (await user.get('/cloud')).body.engine);
  watchEngineProcess();
  sessionId = (await user.post('/cloud/start')).body.session.id;
  await waitUntil(async () => (await readSession()).state === 'running');
}

async function connectDevice(client = user) {
  const socket = await client.connectSocket();
  const events = [];
  socket.on('cloud:analysis', (event) => events.push(event));
  const sendSearch = (sequence, search) =>
    socket.emitWithAck('cloud:search', { sessionId, sequence, search });
  const waitForFinalEvent = () => waitUntil(() => events.some((event) => event.isFinal));
  return { events, sendSearch, waitForFinalEvent };
}

async function startUnlimitedSearch() {
  const device = await connectDevice();
  await device.sendSearch(1, { position: { startFen: START_FEN }, multiPv: 3 });
  await waitUntil(() => device.events.length > 0);
  return device;
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'rookscout-engine-'));
  const { command, args } = findDevEngineProgram();
  const commandLine = [command, ...args].map((word) => `"${word}"`).join(' ');
  const script = `#!/bin/sh\nexec ${commandLine} 3> "$0.fifo"\n`;
  execFileSync('mkfifo', [path.join(directory, 'engine.fifo')]);
  await writeFile(path.join(directory, 'engine'), script, { mode: 0o755 });
});
afterAll(() => rm(directory, { recursive: true }));

describe('a session on a worker process', () => {
  beforeAll(startWorkerWithSession);
  afterAll(() => worker.stop());

  test('streams three lines', async () => {
    const { events } = await startUnlimitedSearch();
    expect(events[0]).toMatchObject({ sequence: 1, isFinal: false, analysis: { fen: START_FEN } });
    expect(events[0].analysis.lines).toHaveLength(3);
  });

  test('a new position replaces the running search', async () => {
    const device = await startUnlimitedSearch();
    await device.sendSearch(2, { position: MATE_IN_ONE, depth: 5 });
    await device.waitForFinalEvent();
    expect(device.events.at(-1)).toMatchObject({
      sequence: 2,
      analysis: { lines: [{ mate: 1, pv: ['a1a8'] }] },
    });
  });

  test('a device is told when another one takes the engine over', async () => {
    const firstDevice = await startUnlimitedSearch();
    await (await connectDevice()).sendSearch(1, { position: MATE_IN_ONE, depth: 5 });
    await firstDevice.waitForFinalEvent();
    expect(firstDevice.events.find((event) => event.isFinal).analysis.isStopped).toBe(true);
  });

  test.each([
    ['an engine command', { position: MATE_IN_ONE, command: 'quit' }],
    ['text in a move', { position: { ...MATE_IN_ONE, moves: ['a1a2\nquit'] } }],
    [
      'impossible material',
      { position: { startFen: 'QQQQQQQQ/QQQQQQQQ/8/8/8/8/6pp/K5bk w - - 0 1' } },
    ],
  ])('a search with %s is refused', async (_, search) => {
    expect((await (await connectDevice()).sendSearch(1, search)).error).toBe('invalid_request');
  });

  test('another user cannot search on it', async () => {
    const device = await connectDevice(await server.createUser());
    expect((await device.sendSearch(1, { position: MATE_IN_ONE })).error).toBe('not_found');
  });
});

test.each([
  ['SIGTERM', 0],
  ['SIGKILL', 30_000],
])(
  '%s to a searching worker fails the session and leaves no engine',
  async (signal, detectionMs) => {
    await startWorkerWithSession();
    await startUnlimitedSearch();
    expect(engineProcess.hasExited).toBe(false);
    await worker.stop(signal);
    await waitUntil(() => engineProcess.hasExited);
    clockOffsetMs = detectionMs;
    expect(await readSession()).toMatchObject({ state: 'failed', stopReason: 'worker_lost' });
  },
);
