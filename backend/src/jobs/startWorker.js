import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger, parseCronItems, run as startJobRunner } from 'graphile-worker';
import { unwrapQueryError } from '../lib/logger.js';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat } from '../lib/workerHeartbeats.js';
import { createJobTable } from './jobTable.js';

const QUEUE_RESTART_DELAY_MS = 2000;

function createTask(job) {
  return async (payload, { abortSignal }) => {
    try {
      await job.run(payload, { signal: abortSignal });
    } catch (error) {
      // The queue logs and stores the message of whatever a task throws.
      throw unwrapQueryError(error);
    }
  };
}

/** Returns graphile-worker's options for running `jobs` from the queue. */
export function buildRunnerOptions({ pool, logger, settings }, jobs) {
  return {
    pgPool: pool,
    concurrency: settings.workerConcurrency,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job)])),
    logger: new Logger(() => (level, message) => {
      if (level === 'error') logger.error(message);
    }),
  };
}

async function repeatJob(job, signal, logger) {
  while (!signal.aborted) {
    try {
      await delay(job.intervalMs, undefined, { signal });
      await job.run({}, { signal });
    } catch (error) {
      if (!signal.aborted) logger.error(`The job ${job.name} failed`, error);
    }
  }
}

/** Runs queued and cron jobs until `signal` aborts or graphile-worker gives up. */
async function runQueue(services, jobs, signal) {
  const { db, logger } = services;
  const cronItems = jobs
    .filter((job) => job.cron)
    .map(({ name, cron }) => ({ task: name, match: cron }));
  const events = new EventEmitter();
  const poolCreation = once(events, 'pool:create');
  const runner = await startJobRunner({
    ...buildRunnerOptions(services, jobs),
    parsedCronItems: parseCronItems(cronItems),
    events,
    // Unless results are batched, failing to record one is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });

  const [{ workerPool }] = await poolCreation;
  const sendHeartbeat = () =>
    recordHeartbeat(db, workerPool.id).catch((error) => logger.error('Heartbeat failed', error));
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  await sendHeartbeat();

  const stopRunner = () => workerPool.gracefulShutdown();
  if (signal.aborted) stopRunner();
  signal.addEventListener('abort', stopRunner);
  try {
    await runner.promise;
  } finally {
    signal.removeEventListener('abort', stopRunner);
    clearInterval(heartbeatTimer);
  }
}

/** graphile-worker stops for good when a job ends during a database outage, so it is restarted. */
async function superviseQueue(services, jobs, signal) {
  while (!signal.aborted) {
    try {
      await runQueue(services, jobs, signal);
    } catch (error) {
      services.logger.error('The job queue failed', error);
    }
    if (!signal.aborted) await delay(QUEUE_RESTART_DELAY_MS);
  }
}

/** Runs queued, cron and interval jobs. `stop` resolves once the jobs in progress have ended. */
export function startWorker(services) {
  const jobs = createJobTable(services);
  const abortController = new AbortController();
  const { signal } = abortController;
  const loops = [
    superviseQueue(services, jobs, signal),
    ...jobs.filter((job) => job.intervalMs).map((job) => repeatJob(job, signal, services.logger)),
  ];

  return {
    async stop() {
      abortController.abort();
      await Promise.all(loops);
    },
  };
}
