import { purgeLostWorkers } from '../lib/cloud/workerRegistry.js';
import { SECOND_MS } from '../lib/time.js';

export function createCloudJobs(services) {
  return [
    { name: 'runCloudSessions', intervalMs: SECOND_MS, run: () => services.cloudWorker.runCycle() },
    { name: 'purgeLostWorkers', cron: '23 * * * *', run: () => purgeLostWorkers(services) },
  ];
}
