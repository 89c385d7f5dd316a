import { jest } from '@jest/globals';
import { createMetrics } from '../../../backend/src/lib/metrics.js';
import { createOperationsRoutes } from '../../../backend/src/routes/operations.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer({ logger: { info() {}, error() {} } });

async function readGauge(pool, name) {
  const { registry } = createMetrics({ ...server.services, pool });
  return (await registry.getSingleMetric(`rookscout_${name}`).get()).values[0].value;
}

describe('a job that waits for a retry', () => {
  beforeAll(async () => {
    const codeRequest = { email: 'failed@example.test', purpose: 'sign_in', locale: 'unknown' };
    await server.services.jobs.add('sendSignInCode', codeRequest);
    await server.runQueuedJobs();
    await server.db.execute(`UPDATE graphile_worker._private_jobs
      SET created_at = now() - interval '1 hour', run_at = now() + interval '1 hour'`);
  });

  test('is delayed since its creation', async () => {
    expect(await readGauge(server.services.pool, 'job_delay_seconds')).toBeGreaterThanOrEqual(3600);
  });

  test('counts as failed', async () => {
    expect(await readGauge(server.services.pool, 'failed_jobs')).toBe(1);
  });
});

describe('a database that does not answer', () => {
  const pool = { query: () => new Promise(() => {}) };

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('fails the health check', async () => {
    const { handler } = createOperationsRoutes({ pool }).find(({ path }) => path === '/health');
    const outcome = handler().catch((error) => error.code);
    await jest.runOnlyPendingTimersAsync();
    expect(await outcome).toBe('service_unavailable');
  });

  test('makes the job delay NaN', async () => {
    const value = readGauge(pool, 'job_delay_seconds');
    await jest.runOnlyPendingTimersAsync();
    expect(await value).toBeNaN();
  });
});
