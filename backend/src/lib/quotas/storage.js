import { requireStorage, TIER_LIMITS } from '@rookscout/core/contracts/tiers.js';
import { eq, sql } from 'drizzle-orm';
import { users } from '../../../db/schema/accounts.js';

/**
 * Adds `deltaBytes` to the user's storage, and locks the user's row until `transaction` ends.
 * Growth past the tier's limit throws storage_exceeded, which rolls the transaction back, unless
 * it is within `reservedBytes`.
 */
export async function changeStorageUsage(transaction, user, deltaBytes, reservedBytes = 0) {
  const [{ requiredBytes }] = await transaction
    .update(users)
    .set({ storageUsedBytes: sql`${users.storageUsedBytes} + ${deltaBytes}` })
    .where(eq(users.id, user.id))
    .returning({ requiredBytes: users.storageUsedBytes });
  if (deltaBytes > reservedBytes) {
    requireStorage(requiredBytes, TIER_LIMITS[user.tier].storageBytes);
  }
}
