import { setTimeout as delay } from 'node:timers/promises';
import { Logger, parseCronItems, run as startJobRunner } from 'graphile-worker';
import { unwrapQueryError } from '../lib/logger.js';
import { createJobTable } from './jobTable.js';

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

/** Runs queued, cron and interval jobs. `stop` resolves once the jobs in progress have ended. */
export async function startWorker(services) {
  const jobs = createJobTable(services);
  const cronItems = jobs
    .filter((job) => job.cron)
    .map(({ name, cron }) => ({ task: name, match: cron }));
  const runner = await startJobRunner({
    ...buildRunnerOptions(services, jobs),
    parsedCronItems: parseCronItems(cronItems),
  });

  const abortController = new AbortController();
  const intervalLoops = jobs
    .filter((job) => job.intervalMs)
    .map((job) => repeatJob(job, abortController.signal, services.logger));

  return {
    async stop() {
      abortController.abort();
      await Promise.all([runner.stop(), ...intervalLoops]);
    },
  };
}
