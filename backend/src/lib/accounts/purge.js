import { isNotNull, lt } from 'drizzle-orm';
import { refreshTokens, sessions, signInCodes, users } from '../../../db/schema/accounts.js';
import { rateLimitCounters } from '../../../db/schema/infrastructure.js';
import { countedUses, dailyQuotas } from '../../../db/schema/quotas.js';
import { formatUtcDate } from '../time.js';

export async function purgeExpiredRows({ db, clock }) {
  const now = clock.now();
  for (const table of [sessions, refreshTokens, signInCodes]) {
    await db.delete(table).where(lt(table.expiresAt, now));
  }
  await db.delete(rateLimitCounters).where(lt(rateLimitCounters.expire, now.getTime()));
  for (const table of [dailyQuotas, countedUses]) {
    await db.delete(table).where(lt(table.date, formatUtcDate(now)));
  }
}

/** Every row that belongs to a user cascades from the users table. */
export async function purgeDeletedAccounts({ db }) {
  await db.delete(users).where(isNotNull(users.deletedAt));
}
