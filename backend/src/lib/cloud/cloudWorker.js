// The worker's side of the cloud engine: it makes its engine processes match the session records
// that are assigned to it. A process becomes a worker at its first `runCycle`.
import { randomUUID } from 'node:crypto';
import { isSessionBilled } from '@rookscout/core/engine/cloudBilling.js';
import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';
import { cloudSessions } from '../../../db/schema/cloud.js';
import { WORKER_TIMEOUT_MS } from './sessionExpiry.js';
import { createSessionRecords } from './sessionRecords.js';
import { startSessionRunner } from './sessionRunner.js';
import { recordWorkerHeartbeat, withdrawWorker } from './workerRegistry.js';

const SESSIONS_CHANGED_EVENT = 'cloud:sessionsChanged';

export function createCloudWorker(services) {
  const { db, io, clock, logger, settings } = services;
  const records = createSessionRecords(services);
  const worker = {
    id: randomUUID(),
    slotCount: settings.cloudEngineSlots,
    threads: settings.cloudEngineThreads,
    hashMb: settings.cloudEngineHashMb,
  };
  const runnersBySessionId = new Map();
  const mutex = new Mutex();
  let isolationTimer = null;
  let isClosing = false;

  function startRunner(sessionId) {
    const runner = startSessionRunner(services, scheduleReconciliation);
    runnersBySessionId.set(sessionId, runner);
    return runner;
  }

  function terminateRunnersExcept(sessions) {
    for (const [sessionId, runner] of runnersBySessionId) {
      if (sessions.some(({ id }) => id === sessionId)) continue;
      runner.terminate();
      runnersBySessionId.delete(sessionId);
    }
  }

  async function reconcileSession(session) {
    if (!isSessionBilled(session)) return records.markStopped(session);
    if (isClosing) return records.endBilling(session, { reason: 'worker_lost' });
    const runner = runnersBySessionId.get(session.id) ?? startRunner(session.id);
    if (runner.getStatus() === 'failed') {
      return records.endBilling(session, { reason: 'engine_failed' });
    }
    if (session.request) runner.applyRequest(session.request);
    if (runner.getStatus() === 'ready' && session.state === 'starting') {
      await records.markRunning(session);
    }
  }

  async function reconcileSessions() {
    const sessions = await db
      .select()
      .from(cloudSessions)
      .where(eq(cloudSessions.workerId, worker.id));
    terminateRunnersExcept(sessions.filter(isSessionBilled));
    for (const session of sessions) await reconcileSession(session);
  }

  // One at a time, so that an older read of the records cannot undo a newer one.
  function scheduleReconciliation() {
    return mutex
      .runExclusive(reconcileSessions)
      .catch((error) => logger.error('Cannot reconcile the cloud sessions', error));
  }

  io.on(SESSIONS_CHANGED_EVENT, (workerId) => {
    if (workerId === worker.id) scheduleReconciliation();
  });

  return {
    /** Call before the first cycle. A worker whose engine cannot start offers no slots. */
    async verifyEngine() {
      try {
        const engineProcess = await services.startEngineProcess({ onLine() {}, onExit() {} });
        engineProcess.terminate();
      } catch (error) {
        worker.slotCount = 0;
        logger.error('Cannot start ENGINE_PATH, so this worker offers no cloud sessions', error);
      }
    },

    async runCycle() {
      await recordWorkerHeartbeat(db, worker, clock.now());
      // A worker that cannot reach the database loses its sessions, so its engines must not run on.
      clearTimeout(isolationTimer);
      isolationTimer = setTimeout(() => terminateRunnersExcept([]), WORKER_TIMEOUT_MS);
      await records.settleSessions();
      await scheduleReconciliation();
    },

    /** Makes a worker read its records now. A lost notification costs it one cycle at most. */
    async notifyWorker(workerId) {
      if (workerId === worker.id) await scheduleReconciliation();
      else io.serverSideEmit(SESSIONS_CHANGED_EVENT, workerId);
    },

    async close() {
      const isWorker = isolationTimer !== null;
      if (!isWorker) return;
      isClosing = true;
      clearTimeout(isolationTimer);
      terminateRunnersExcept([]);
      await withdrawWorker(db, worker.id);
      await scheduleReconciliation();
    },
  };
}
