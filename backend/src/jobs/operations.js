import { HEARTBEAT_INTERVAL_MS, releaseAbandonedJobs } from '../lib/workerHeartbeats.js';

export function createOperationsJobs({ db, jobs }) {
  return [
    {
      name: 'releaseAbandonedJobs',
      intervalMs: HEARTBEAT_INTERVAL_MS,
      run: () => releaseAbandonedJobs(db),
    },
    { name: 'deleteFailedJobs', cron: '53 4 * * *', run: () => jobs.deleteFailedJobs() },
  ];
}
