import { cloudSessions } from '../../../backend/db/schema/cloud.js';
import { runAdmin } from '../../support/runAdmin.js';
import { createScriptedEngine } from '../../support/scriptedEngine.js';
import { useTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const START_FEN = 'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1';
const STEP_SECONDS = 10;

let engine;
const server = useTestServer({
  startEngineProcess: (listeners) => engine.startProcess(listeners),
  environment: { CLOUD_ENGINE_SLOTS: '1', CLOUD_RATE_CENTS: '7', CLOUD_MONTHLY_LIMIT_CENTS: '150' },
});
const runWorkerCycle = () => server.runJob('runCloudSessions');

let user;
beforeEach(async () => {
  engine = createScriptedEngine();
  server.clock.set(new Date('2030-03-10T12:00:00Z'));
  await server.db.delete(cloudSessions);
  await runWorkerCycle();
  user = await server.createUser();
});

async function readSession() {
  return (await user.get('/cloud')).body.sessions[0];
}

async function startSession(body = {}) {
  await user.post('/cloud/start', body);
  await waitUntil(async () => (await readSession()).state !== 'starting');
  return readSession();
}

async function stopSession(body = {}) {
  return (await user.post('/cloud/stop', body)).body.session;
}

/** Advances the clock, with the app's heartbeats and the worker's cycles unless switched off. */
async function advanceSeconds(seconds, { hasHeartbeats = true, hasWorker = true } = {}) {
  const sessionId = (await readSession()).id;
  for (let remaining = seconds; remaining > 0; remaining -= STEP_SECONDS) {
    server.clock.advance(Math.min(remaining, STEP_SECONDS) * 1000);
    if (hasHeartbeats) await server.services.cloudEngine.recordHeartbeat(user, sessionId);
    if (hasWorker) await runWorkerCycle();
  }
}

describe('billing', () => {
  test.each([
    [1, 1, 7],
    [60, 1, 7],
    [61, 2, 14],
    [130, 3, 21],
  ])('%i seconds are %i minutes and %i cents', async (seconds, billedMinutes, costCents) => {
    await startSession();
    await advanceSeconds(seconds);
    expect(await stopSession()).toMatchObject({ state: 'stopped', billedMinutes, costCents });
  });

  test('time in the starting state is billed', async () => {
    engine.isResponsive = false;
    await user.post('/cloud/start');
    await advanceSeconds(70);
    expect(await readSession()).toMatchObject({ state: 'starting', billedMinutes: 2 });
  });

  test('a repeated stop changes nothing', async () => {
    await startSession();
    await advanceSeconds(20);
    const firstBill = await stopSession();
    await advanceSeconds(120);
    expect(await stopSession()).toEqual(firstBill);
  });

  test('a stop without any session answers null', async () => {
    expect(await stopSession()).toBeNull();
  });

  test('a delayed stop of an earlier session leaves the next one running', async () => {
    const { id } = await startSession();
    await stopSession();
    await startSession();
    await stopSession({ sessionId: id });
    expect((await readSession()).state).toBe('running');
  });

  test("the month's total includes the running session", async () => {
    await startSession();
    await advanceSeconds(70);
    await stopSession();
    await startSession();
    await advanceSeconds(10);
    expect((await user.get('/cloud')).body.month).toEqual({ costCents: 21, limitCents: 150 });
  });
});

describe('starting', () => {
  test('simultaneous starts give one session and one engine process', async () => {
    const replies = await Promise.all([1, 2, 3, 4].map(() => user.post('/cloud/start')));
    await startSession();
    expect(new Set(replies.map(({ body }) => body.session.id)).size).toBe(1);
    expect(engine.startCount).toBe(1);
  });

  test('two users cannot both get the last slot', async () => {
    const users = [user, await server.createUser()];
    const replies = await Promise.all(users.map((client) => client.post('/cloud/start')));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 503]);
  });

  test('with no live worker the start is refused and nothing is recorded', async () => {
    server.clock.advance(30_000);
    expect((await user.post('/cloud/start')).body.error).toBe('cloud_unavailable');
    expect((await user.get('/cloud')).body).toMatchObject({ engine: null, sessions: [] });
  });

  test('a rate above the one that the user saw is refused', async () => {
    const { body } = await user.post('/cloud/start', { acceptedRateCents: 5 });
    expect(body.error).toBe('cloud_rate_changed');
  });

  test('a cap below one minute is refused', async () => {
    expect((await user.post('/cloud/start', { capCents: 6 })).status).toBe(400);
  });

  test('an engine that cannot start fails the session at no cost', async () => {
    engine.startProcess = async () => {
      server.clock.advance(5000);
      throw new Error('spawn stockfish ENOENT');
    };
    expect(await startSession()).toMatchObject({
      state: 'failed',
      stopReason: 'engine_failed',
      costCents: 0,
    });
  });

  test('a guest is refused', async () => {
    expect((await server.guest.post('/cloud/start')).status).toBe(401);
  });

  test("a user cannot stop another user's session", async () => {
    const { id } = await startSession();
    const otherUser = await server.createUser();
    expect((await otherUser.post('/cloud/stop', { sessionId: id })).status).toBe(404);
  });
});

describe('automatic stops', () => {
  test('ten minutes of heartbeats without a request', async () => {
    await startSession();
    await advanceSeconds(620);
    expect(await readSession()).toMatchObject({
      state: 'stopped',
      stopReason: 'idle',
      billedMinutes: 10,
    });
    expect(engine.runningCount).toBe(0);
  });

  test('a request restarts the ten minutes', async () => {
    const { id: sessionId } = await startSession();
    await advanceSeconds(300);
    const socket = await user.connectSocket();
    const search = { position: { startFen: START_FEN }, depth: 1 };
    await socket.emitWithAck('cloud:search', { sessionId, sequence: 1, search });
    await advanceSeconds(620);
    expect(await readSession()).toMatchObject({ stopReason: 'idle', billedMinutes: 15 });
  });

  test('a minute without a heartbeat, billed up to the last one', async () => {
    await startSession();
    await advanceSeconds(110);
    await advanceSeconds(60, { hasHeartbeats: false });
    expect(await readSession()).toMatchObject({
      state: 'stopped',
      stopReason: 'no_heartbeat',
      elapsedMs: 110_000,
    });
  });

  test("15 seconds after the app's socket closes", async () => {
    const { id: sessionId } = await startSession();
    await advanceSeconds(50);
    const socket = await user.connectSocket();
    await socket.emitWithAck('cloud:attach', { sessionId });
    socket.close();
    await waitUntil(async () => (await server.db.select().from(cloudSessions))[0].disconnectedAt);
    await advanceSeconds(15, { hasHeartbeats: false });
    expect(await readSession()).toMatchObject({ stopReason: 'app_closed', billedMinutes: 1 });
  });

  test("a lost worker, billed up to the worker's last heartbeat", async () => {
    await startSession();
    await advanceSeconds(50);
    await advanceSeconds(200, { hasWorker: false });
    expect(await readSession()).toMatchObject({
      state: 'failed',
      stopReason: 'worker_lost',
      elapsedMs: 50_000,
    });
  });

  test('a stop just after the worker was lost is corrected to its last heartbeat', async () => {
    await startSession();
    await advanceSeconds(50);
    await advanceSeconds(20, { hasWorker: false });
    const stoppedAt = server.clock.now();
    await server.db.update(cloudSessions).set({ state: 'stopping', stoppedAt, billedMinutes: 2 });
    server.clock.advance(10_000);
    expect(await readSession()).toMatchObject({ state: 'stopped', billedMinutes: 1 });
  });

  test('the spending cap, which is never exceeded', async () => {
    await startSession({ capCents: 20 });
    await advanceSeconds(150);
    expect(await readSession()).toMatchObject({ stopReason: 'spending_cap', costCents: 14 });
  });
});

describe('the monthly credit limit', () => {
  beforeEach(async () => {
    await startSession();
    await stopSession();
    await server.db.update(cloudSessions).set({ billedMinutes: 20 });
    await startSession();
    await advanceSeconds(70);
  });

  test('stops the session that reaches it', async () => {
    expect(await readSession()).toMatchObject({ stopReason: 'credit_limit', billedMinutes: 1 });
  });

  test('refuses the next start', async () => {
    const { status, body } = await user.post('/cloud/start');
    expect([status, body.error]).toEqual([402, 'cloud_credit_exhausted']);
  });

  test('resets with the UTC month', async () => {
    server.clock.set(new Date('2030-04-01T00:00:00Z'));
    await runWorkerCycle();
    expect((await startSession()).maxMinutes).toBe(21);
  });
});

test('the export lists what each user owes, with formulas escaped', async () => {
  user = await server.createUser({ email: '+anna@example.test' });
  for (const seconds of [130, 5]) {
    await startSession();
    await advanceSeconds(seconds);
    await stopSession();
  }
  const { stdout } = await runAdmin(server.databaseUrl, ['cloud', 'export', '--month', '2030-03']);
  expect(stdout.trim().split('\n')).toEqual([
    'userId,email,sessionCount,billedMinutes,costCents,currency',
    `${user.id},'+anna@example.test,2,4,28,EUR`,
  ]);
});
