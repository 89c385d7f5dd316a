// The worker processes that offer cloud engine slots.
import { and, asc, count, eq, gt, lt, notExists } from 'drizzle-orm';
import { cloudSessions, engineWorkers } from '../../../db/schema/cloud.js';
import { addMilliseconds } from '../time.js';
import { WORKER_TIMEOUT_MS } from './sessionExpiry.js';

const isSessionOfWorker = eq(cloudSessions.workerId, engineWorkers.id);

export async function recordWorkerHeartbeat(db, worker, lastSeenAt) {
  await db
    .insert(engineWorkers)
    .values({ ...worker, lastSeenAt })
    .onConflictDoUpdate({ target: engineWorkers.id, set: { lastSeenAt } });
}

/** Returns the least busy live worker that has a free slot, or undefined. */
export async function findFreeWorker(db, now) {
  const sessionCount = count(cloudSessions.id);
  const [worker] = await db
    .select({ id: engineWorkers.id, threads: engineWorkers.threads, hashMb: engineWorkers.hashMb })
    .from(engineWorkers)
    .leftJoin(cloudSessions, isSessionOfWorker)
    .where(gt(engineWorkers.lastSeenAt, addMilliseconds(now, -WORKER_TIMEOUT_MS)))
    .groupBy(engineWorkers.id)
    .having(lt(sessionCount, engineWorkers.slotCount))
    .orderBy(asc(sessionCount))
    .limit(1);
  return worker;
}

export async function withdrawWorker(db, workerId) {
  await db.update(engineWorkers).set({ slotCount: 0 }).where(eq(engineWorkers.id, workerId));
}

export async function purgeLostWorkers({ db, clock }) {
  await db
    .delete(engineWorkers)
    .where(
      and(
        lt(engineWorkers.lastSeenAt, addMilliseconds(clock.now(), -WORKER_TIMEOUT_MS)),
        notExists(db.select().from(cloudSessions).where(isSessionOfWorker)),
      ),
    );
}
