// A round's newest waiting push. The next push leaves out the games whose digests it lists.
import { desc, eq } from 'drizzle-orm';
import { broadcastDelayedPushes as delayedPushes } from '../../../../db/schema/broadcasts.js';

export async function readLastDelayedPush(transaction, roundId) {
  const [push] = await transaction
    .select()
    .from(delayedPushes)
    .where(eq(delayedPushes.roundId, roundId))
    .orderBy(desc(delayedPushes.id))
    .limit(1);
  return push;
}

/** Makes the next push parse the games with `digests` again, because the round lacks them. */
export async function forgetDigests(transaction, roundId, digests) {
  const push = digests.length > 0 && (await readLastDelayedPush(transaction, roundId));
  if (!push) return;
  const entries = push.entries.filter((entry) => !digests.includes(entry.digest));
  await transaction.update(delayedPushes).set({ entries }).where(eq(delayedPushes.id, push.id));
}
