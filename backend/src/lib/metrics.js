// Prometheus metrics of one API process, and of the job queue that all processes share.
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { queryWithTimeout } from '../../db/queryWithTimeout.js';

const DURATION_BUCKETS_SECONDS = [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 15];

// A failure moves run_at to the next attempt, so a job that is being retried counts from its creation.
const JOB_DELAY_QUERY = `
  SELECT coalesce(extract(epoch FROM now() - min(due_at)), 0)::float8 AS value
  FROM (
    SELECT CASE
      WHEN last_error IS NOT NULL THEN created_at
      WHEN run_at <= now() AND locked_at IS NULL THEN run_at
    END AS due_at
    FROM graphile_worker.jobs
    WHERE attempts < max_attempts) AS pending_jobs`;
const FAILED_JOBS_QUERY = 'SELECT count(last_error)::int AS value FROM graphile_worker.jobs';

export function createMetrics({ pool, io }) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function registerGauge(name, help, readValue) {
    const collect = async () => gauge.set(await readValue());
    const gauge = new Gauge({ name: `rookscout_${name}`, help, registers: [registry], collect });
  }

  registerGauge('sockets', 'Connected sockets', () => io.engine.clientsCount);
  registerGauge('database_connections', 'Open pooled connections', () => pool.totalCount);
  registerGauge(
    'database_waiting_queries',
    'Queries without a connection',
    () => pool.waitingCount,
  );
  // The other metrics matter most while the database is down, so its failure must not hide them.
  const queryValue = (text) =>
    queryWithTimeout(pool, text).then(
      ({ rows }) => rows[0].value,
      () => NaN,
    );
  registerGauge(
    'job_delay_seconds',
    'Age of the oldest due or retried job; NaN without the database',
    () => queryValue(JOB_DELAY_QUERY),
  );
  registerGauge('failed_jobs', 'Jobs whose last attempt failed; NaN without the database', () =>
    queryValue(FAILED_JOBS_QUERY),
  );

  const requestDuration = new Histogram({
    name: 'rookscout_http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });

  return { registry, requestDuration };
}
