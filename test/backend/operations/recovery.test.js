import { PassThrough } from 'node:stream';
import { sql } from 'drizzle-orm';
import { workerHeartbeats } from '../../../backend/db/schema/infrastructure.js';
import { createLogger } from '../../../backend/src/lib/logger.js';
import { getDatabaseName, withMaintenanceClient } from '../../../dev/server/databases.js';
import { useTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = useTestServer({ logger: createLogger({ stream: new PassThrough().resume() }) });

function terminateConnections() {
  return withMaintenanceClient(server.databaseUrl, (client) =>
    client.query('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
      getDatabaseName(server.databaseUrl),
    ]),
  );
}

/** Queues a code for `email`, as a job that a worker took and last reported on `silence` ago. */
async function lockMailJob(email, silence) {
  await server.guest.post('/auth/codes', { email, purpose: 'sign_in' });
  await server.db.execute(sql`
    UPDATE graphile_worker._private_jobs SET locked_by = ${email}, locked_at = now()
    WHERE locked_by IS NULL`);
  await server.db
    .insert(workerHeartbeats)
    .values({ workerId: email, seenAt: sql`now() - ${silence}::interval` });
}

test.each([
  ['living@example.test', '1 second', false],
  ['killed@example.test', '1 minute', true],
])('the job of worker %s, silent for %s, runs again: %p', async (email, silence, isRepeated) => {
  await lockMailJob(email, silence);

  await server.runJob('releaseAbandonedJobs');
  await server.runQueuedJobs();

  expect(server.inbox.findLatestMessage(email) !== undefined).toBe(isRepeated);
});

test('a lost connection that is never released gives up its pool slot', async () => {
  const { pool } = server.services;
  const removedClients = new Set();
  pool.on('remove', (client) => removedClients.add(client));
  const client = await pool.connect();

  await terminateConnections();

  await waitUntil(() => removedClients.has(client));
  expect((await server.guest.get('/health')).status).toBe(200);
});
