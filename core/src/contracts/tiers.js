// What each tier may do. The server enforces this table, and the app displays it.
import { AppError } from './errors.js';

const MEGABYTE = 1024 * 1024;
const GIGABYTE = 1024 * MEGABYTE;

export const TIER_LIMITS = {
  free: { search: 50, prep: 20, dbQuery: 200, storageBytes: 50 * MEGABYTE },
  subscriber: { search: 500, prep: 200, dbQuery: 5000, storageBytes: 2 * GIGABYTE },
};

export const SUBSCRIPTION_STATUSES = ['none', 'active', 'past_due', 'canceled'];

/** A paid period is honoured until `periodEnd`, also after a cancellation or a failed renewal. */
export function getTier({ status, periodEnd }, now) {
  return status !== 'none' && new Date(periodEnd) > now ? 'subscriber' : 'free';
}

export function requireStorage(requiredBytes, limitBytes) {
  if (requiredBytes <= limitBytes) return;
  throw new AppError(
    'storage_exceeded',
    `Storing this needs ${requiredBytes} bytes in all; the limit is ${limitBytes}`,
    { limitBytes, requiredBytes },
  );
}
