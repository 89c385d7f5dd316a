import { MASTER_UPDATE_JOB, updateMasterSource } from '../lib/broadcasts/masterSource.js';
import { finishAbandonedRounds } from '../lib/broadcasts/rounds.js';

const POLL_INTERVAL_MS = 250;
const EVALUATION_BATCH_INTERVAL_MS = 1000;

export function createBroadcastJobs(services) {
  const { broadcastFeed, broadcastEvaluator } = services;
  return [
    {
      name: 'releaseDelayedPushes',
      intervalMs: POLL_INTERVAL_MS,
      run: () => broadcastFeed.releaseDuePushes(),
    },
    {
      name: 'evaluateBroadcastPositions',
      intervalMs: POLL_INTERVAL_MS,
      run: (payload, { signal }) => broadcastEvaluator.evaluatePendingPositions(signal),
    },
    {
      name: 'sendBroadcastEvaluations',
      intervalMs: EVALUATION_BATCH_INTERVAL_MS,
      run: () => broadcastEvaluator.sendEvaluations(),
    },
    { name: MASTER_UPDATE_JOB, run: ({ roundId }) => updateMasterSource(services, roundId) },
    {
      name: 'finishAbandonedRounds',
      cron: '23 * * * *',
      run: () => finishAbandonedRounds(services),
    },
  ];
}
