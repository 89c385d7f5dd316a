import { sql } from 'drizzle-orm';
import { workerHeartbeats } from '../../../backend/db/schema/infrastructure.js';
import { startWorker } from '../../../backend/src/jobs/startWorker.js';
import { getDatabaseName, withMaintenanceClient } from '../../../dev/server/databases.js';
import { useTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const errorMessages = [];
const logger = { info() {}, error: (message) => errorMessages.push(message) };
const server = useTestServer({ logger });

const requestCode = (email) => server.guest.post('/auth/codes', { email, purpose: 'sign_in' });

function terminateConnections() {
  return withMaintenanceClient(server.databaseUrl, (client) =>
    client.query('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
      getDatabaseName(server.databaseUrl),
    ]),
  );
}

function allowConnections(isAllowed) {
  return withMaintenanceClient(server.databaseUrl, (client) =>
    client.query(
      `ALTER DATABASE ${getDatabaseName(server.databaseUrl)} ALLOW_CONNECTIONS ${isAllowed}`,
    ),
  );
}

/** Queues a code for `email`, as a job that a worker took, with a heartbeat of `heartbeatAge`. */
async function lockMailJob(email, heartbeatAge) {
  await requestCode(email);
  await server.db.execute(sql`
    UPDATE graphile_worker._private_jobs SET locked_by = ${email}, locked_at = now()
    WHERE locked_by IS NULL`);
  await server.db
    .insert(workerHeartbeats)
    .values({ workerId: email, seenAt: sql`now() - ${heartbeatAge}::interval` });
}

test.each([
  ['living@example.test', '1 second', false],
  ['killed@example.test', '1 minute', true],
])(
  'the job of worker %s, with a heartbeat %s old, runs again: %p',
  async (email, heartbeatAge, isRepeated) => {
    await lockMailJob(email, heartbeatAge);

    await server.runJob('releaseAbandonedJobs');
    await server.runQueuedJobs();

    expect(server.inbox.findLatestMessage(email) !== undefined).toBe(isRepeated);
  },
);

test('a lost connection that is never released gives up its pool slot', async () => {
  const { pool } = server.services;
  const removedClients = new Set();
  pool.on('remove', (client) => removedClients.add(client));
  const client = await pool.connect();

  await terminateConnections();

  await waitUntil(() => removedClients.has(client));
  expect((await server.guest.get('/health')).status).toBe(200);
});

test('a job that has used its attempts is deleted', async () => {
  const codeRequest = { email: 'failed@example.test', purpose: 'sign_in', locale: 'unknown' };
  await server.services.jobs.add('sendSignInCode', codeRequest, { maxAttempts: 1 });
  await server.runQueuedJobs();
  const countJobs = async () => (await server.db.execute('TABLE graphile_worker.jobs')).rowCount;
  const previousCount = await countJobs();

  await server.runJob('deleteFailedJobs');

  expect(previousCount - (await countJobs())).toBe(1);
});

describe('a job that ends during a database outage', () => {
  let worker;

  afterEach(() => allowConnections(true).then(worker.stop));

  async function sendCodeThenStartOutage(codeRequest) {
    await server.services.signInCodes.sendCode(codeRequest);
    if (codeRequest.email !== 'before@example.test') return;
    await allowConnections(false);
    await terminateConnections();
  }

  test('does not stop the queue', async () => {
    await requestCode('before@example.test');
    worker = startWorker({
      ...server.services,
      signInCodes: { sendCode: sendCodeThenStartOutage },
    });
    await waitUntil(() => errorMessages.some((message) => message.includes('Failed to complete')));

    await allowConnections(true);
    await requestCode('after@example.test');

    expect(await waitUntil(() => server.inbox.findLatestCode('after@example.test'))).toHaveLength(
      8,
    );
  });
});
