// State changes of cloud sessions. Each is one conditional update, so processes may race freely.
//   starting → running → stopping → stopped, or failed from either of the first two
import { CLOUD_EVENTS } from '@rookscout/core/contracts/cloud.js';
import {
  BILLED_STATES,
  computeBilledMinutes,
  isSessionBilled,
} from '@rookscout/core/engine/cloudBilling.js';
import { and, eq, inArray } from 'drizzle-orm';
import { cloudSessions, engineWorkers } from '../../../db/schema/cloud.js';
import { getUserRoom } from '../sockets/rooms.js';
import { findSessionEnd, isWorkerLost } from './sessionExpiry.js';

const FAILURE_REASONS = ['worker_lost', 'engine_failed'];

function computeBill(session, billedUntil) {
  const stoppedAt = new Date(Math.max(billedUntil, session.startedAt));
  const minutes = computeBilledMinutes(stoppedAt - session.startedAt);
  return { stoppedAt, billedMinutes: Math.min(minutes, session.maxMinutes) };
}

/** `io` is absent in admin commands. The app then learns of a change from its next heartbeat. */
export function createSessionRecords({ db, clock, io }) {
  function serializeSession(session) {
    const bill = session.stoppedAt ? session : computeBill(session, clock.now());
    return {
      id: session.id,
      userId: session.userId,
      state: session.state,
      startedAt: session.startedAt.toISOString(),
      stoppedAt: session.stoppedAt?.toISOString() ?? null,
      stopReason: session.stopReason,
      elapsedMs: bill.stoppedAt - session.startedAt,
      billedMinutes: bill.billedMinutes,
      maxMinutes: session.maxMinutes,
      ratePerMinuteCents: session.ratePerMinuteCents,
      costCents: bill.billedMinutes * session.ratePerMinuteCents,
      currency: session.currency,
    };
  }

  async function changeState(session, expectedStates, changes) {
    const [updated] = await db
      .update(cloudSessions)
      .set(changes)
      .where(and(eq(cloudSessions.id, session.id), inArray(cloudSessions.state, expectedStates)))
      .returning();
    if (!updated) return;
    const event = { session: serializeSession(updated) };
    io?.to(getUserRoom(session.userId)).emit(CLOUD_EVENTS.session, event);
  }

  function markRunning(session) {
    return changeState(session, ['starting'], { state: 'running' });
  }

  function endBilling(session, { reason, billedUntil = clock.now() }) {
    const hasFailed = FAILURE_REASONS.includes(reason);
    // An engine that never came up is free.
    const isFree = hasFailed && session.state === 'starting';
    return changeState(session, BILLED_STATES, {
      ...(hasFailed ? { state: 'failed', workerId: null } : { state: 'stopping' }),
      ...computeBill(session, isFree ? session.startedAt : billedUntil),
      stopReason: reason,
      request: null,
    });
  }

  /** Frees the slot. `engineSeenAt` shortens the bill if the engine was lost before the stop. */
  function markStopped(session, engineSeenAt = session.stoppedAt) {
    const bill = computeBill(session, Math.min(session.stoppedAt, engineSeenAt));
    return changeState(session, ['stopping'], { state: 'stopped', workerId: null, ...bill });
  }

  /** Applies the expiry rules to the sessions of `userId`, or of all users. */
  async function settleSessions(userId) {
    const now = clock.now();
    const rows = await db
      .select({ session: cloudSessions, workerSeenAt: engineWorkers.lastSeenAt })
      .from(cloudSessions)
      .innerJoin(engineWorkers, eq(engineWorkers.id, cloudSessions.workerId))
      .where(userId && eq(cloudSessions.userId, userId));
    for (const { session, workerSeenAt } of rows) {
      if (isSessionBilled(session)) {
        const sessionEnd = findSessionEnd(session, workerSeenAt, now);
        if (sessionEnd) await endBilling(session, sessionEnd);
      } else if (isWorkerLost(workerSeenAt, now)) {
        await markStopped(session, workerSeenAt);
      }
    }
  }

  return { serializeSession, markRunning, endBilling, markStopped, settleSessions };
}
