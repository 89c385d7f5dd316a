// Prometheus metrics of one API process, and of the job queue that all processes share.
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SECONDS = [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 15];

export function createMetrics({ pool, io, jobs }) {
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
  registerGauge('job_delay_seconds', 'Age of the oldest due job; NaN without the database', () =>
    jobs.measureDelaySeconds().catch(() => NaN),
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
