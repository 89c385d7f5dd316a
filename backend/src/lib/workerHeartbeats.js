// graphile-worker keeps the jobs of a killed worker locked for four hours. Heartbeats let any
// living worker release them within a minute. They use the database's time, which all share.
import { lt, sql } from 'drizzle-orm';
import { workerHeartbeats } from '../../db/schema/infrastructure.js';

export const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT = '45 seconds';

export async function recordHeartbeat(db, workerId) {
  await db
    .insert(workerHeartbeats)
    .values({ workerId })
    .onConflictDoUpdate({ target: workerHeartbeats.workerId, set: { seenAt: sql`now()` } });
}

export function releaseAbandonedJobs(db) {
  return db.transaction(async (transaction) => {
    const deadWorkers = await transaction
      .delete(workerHeartbeats)
      .where(lt(workerHeartbeats.seenAt, sql`now() - ${HEARTBEAT_TIMEOUT}::interval`))
      .returning();
    for (const { workerId } of deadWorkers) {
      await transaction.execute(
        sql`SELECT graphile_worker.force_unlock_workers(ARRAY[${workerId}])`,
      );
    }
  });
}
