// The PostgreSQL side of the reservations in core/src/library/storageLedger.js.
import { DAY_MS, MINUTE_MS } from '@rookscout/core/time.js';
import { and, eq, gt, inArray, lte, not, or } from 'drizzle-orm';
import { importReservations } from '../../../db/schema/library.js';
import { upsertRows } from '../../../db/upsertRows.js';

// An import that has sent nothing can still be refused whole later, so it holds its bytes briefly.
const UNSTARTED_LIFETIME_MS = 15 * MINUTE_MS;
const STARTED_LIFETIME_MS = 30 * DAY_MS;

const { userId, id, sizeBytes, isStarted, expiresAt } = importReservations;

/**
 * Returns the user's reservations that hold bytes, and those of `importIds`. An expired one holds
 * nothing against others, but a started import may still finish on it: it never ends as half a file.
 */
export function loadReservations(transaction, user, { importIds, now }) {
  const isHolding = and(gt(expiresAt, now), gt(sizeBytes, 0));
  const isResumed = and(inArray(id, importIds), isStarted);
  return transaction
    .select()
    .from(importReservations)
    .where(and(eq(userId, user.id), or(isHolding, isResumed)));
}

export function saveReservations(transaction, user, { storage, now }) {
  const rows = Array.from(storage.changedReservations.values(), (reservation) => ({
    ...reservation,
    userId: user.id,
    expiresAt: now + (reservation.isStarted ? STARTED_LIFETIME_MS : UNSTARTED_LIFETIME_MS),
  }));
  return upsertRows(transaction, importReservations, { rows, target: [userId, id] });
}

export function purgeReservations(db, now) {
  const isUnneeded = or(not(isStarted), eq(sizeBytes, 0));
  return db.delete(importReservations).where(and(lte(expiresAt, now), isUnneeded));
}
