// A round's row. Its lock orders everything that changes the round, and so its sequence numbers.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { HOUR_MS, MINUTE_MS } from '@rookscout/core/time.js';
import { and, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { broadcastRounds as rounds, broadcasts } from '../../../db/schema/broadcasts.js';
import { addMilliseconds } from '../time.js';

const STALE_FEED_MS = 3 * MINUTE_MS;
const ABANDONED_FEED_MS = 6 * HOUR_MS;

export function createNotFoundError(resource, id) {
  return new AppError('not_found', `No ${resource} has id ${id}`);
}

/** Returns the round as the contract describes it. */
export function formatRound(
  { id, name, startsAt, status, sequence, resultRevision, pushedAt },
  now,
) {
  const isStale = status === 'live' && now - pushedAt >= STALE_FEED_MS;
  return {
    id,
    name,
    startsAt: startsAt.toISOString(),
    status,
    sequence,
    resultRevision,
    staleSince: isStale ? pushedAt.toISOString() : null,
  };
}

export async function lockRound(transaction, roundId) {
  const { organiserId, delaySeconds } = broadcasts;
  // Pushes to different rounds take turns too, or each could add the same new player.
  const broadcastLock = sql`pg_advisory_xact_lock(hashtext(${broadcasts.id}::text))`;
  const [round] = await transaction
    .select({ ...getTableColumns(rounds), organiserId, delaySeconds, broadcastLock })
    .from(rounds)
    .innerJoin(broadcasts, eq(broadcasts.id, rounds.broadcastId))
    .where(eq(rounds.id, roundId))
    .for('no key update', { of: rounds });
  return round;
}

export async function lockOwnRound(transaction, user, roundId) {
  const round = await lockRound(transaction, roundId);
  if (round?.organiserId !== user.id) throw createNotFoundError('round of yours', roundId);
  return round;
}

export async function updateRound(transaction, roundId, changes) {
  const [round] = await transaction
    .update(rounds)
    .set(changes)
    .where(eq(rounds.id, roundId))
    .returning();
  return round;
}

/** Ends live rounds whose feed stopped before every game had a result. */
export async function finishAbandonedRounds({ db, clock }) {
  const cutoff = addMilliseconds(clock.now(), -ABANDONED_FEED_MS);
  await db
    .update(rounds)
    .set({ status: 'finished' })
    .where(and(eq(rounds.status, 'live'), lt(rounds.pushedAt, cutoff)));
}
