import { SECOND_MS } from '@rookscout/core/time.js';
import { purgeLostWorkers } from '../lib/cloud/workerRegistry.js';

export function createCloudJobs(services) {
  return [
    { name: 'runCloudSessions', intervalMs: SECOND_MS, run: () => services.cloudWorker.runCycle() },
    { name: 'purgeLostWorkers', cron: '23 * * * *', run: () => purgeLostWorkers(services) },
  ];
}
