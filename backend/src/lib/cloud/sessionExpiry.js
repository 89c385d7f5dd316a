// When a cloud session ends by itself, and up to when it is billed. This reads only stored times,
// so the bill is the same whichever process notices, and however late.
import { CLOUD_HEARTBEAT_TIMEOUT_MS } from '@rookscout/core/contracts/cloud.js';
import { MINUTE_MS, SECOND_MS } from '@rookscout/core/time.js';
import { addMilliseconds } from '../time.js';

export const WORKER_TIMEOUT_MS = 30 * SECOND_MS;

const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;
// Longer than the heartbeat interval, so that a change of network does not end the session.
const RECONNECTION_TIMEOUT_MS = 15 * SECOND_MS;

export function isWorkerLost(workerSeenAt, now) {
  return now - workerSeenAt >= WORKER_TIMEOUT_MS;
}

/** Returns `{ reason, billedUntil }` for the rule that ends billing first, or undefined. */
export function findSessionEnd(session, workerSeenAt, now) {
  const hasElapsed = (time, durationMs) => time !== null && now - time >= durationMs;
  const limitAt = addMilliseconds(session.startedAt, session.maxMinutes * MINUTE_MS);
  const idleAt = addMilliseconds(session.lastRequestAt, IDLE_TIMEOUT_MS);
  const rules = [
    { reason: session.limitReason, isDue: limitAt <= now, billedUntil: limitAt },
    { reason: 'idle', isDue: idleAt <= now, billedUntil: idleAt },
    { reason: 'worker_lost', isDue: isWorkerLost(workerSeenAt, now), billedUntil: workerSeenAt },
    {
      reason: 'app_closed',
      isDue: hasElapsed(session.disconnectedAt, RECONNECTION_TIMEOUT_MS),
      billedUntil: session.lastHeartbeatAt,
    },
    {
      reason: 'no_heartbeat',
      isDue: hasElapsed(session.lastHeartbeatAt, CLOUD_HEARTBEAT_TIMEOUT_MS),
      billedUntil: session.lastHeartbeatAt,
    },
  ];
  return rules
    .filter((rule) => rule.isDue)
    .sort((left, right) => left.billedUntil - right.billedUntil)[0];
}
