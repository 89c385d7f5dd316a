// Changes a user's library on the test server behind the API's back.
import { TIER_LIMITS } from '@rookscout/core/contracts/tiers.js';
import { MINUTE_MS } from '@rookscout/core/time.js';
import { eq } from 'drizzle-orm';
import { users } from '../../backend/db/schema/accounts.js';
import * as libraryTables from '../../backend/db/schema/library.js';

const RESTORE_DURATION_MS = 10 * MINUTE_MS;

function setStorageUsed(server, user, storageUsedBytes) {
  return server.db.update(users).set({ storageUsedBytes }).where(eq(users.id, user.id));
}

export function leaveFreeBytes(server, user, freeBytes) {
  return setStorageUsed(server, user, TIER_LIMITS.free.storageBytes - freeBytes);
}

/** Returns a function that restores the user's library to its present state. */
export async function backUpLibrary(server, user) {
  const { db, clock } = server;
  const isOwnRow = (table) => eq(table.userId, user.id);
  const [{ storageUsedBytes }] = await db.select().from(users).where(eq(users.id, user.id));
  const rowsByTable = new Map();
  for (const table of Object.values(libraryTables)) {
    rowsByTable.set(table, await db.select().from(table).where(isOwnRow(table)));
  }

  return async function restoreBackup() {
    clock.advance(RESTORE_DURATION_MS);
    await setStorageUsed(server, user, storageUsedBytes);
    for (const [table, rows] of rowsByTable) {
      await db.delete(table).where(isOwnRow(table));
      if (rows.length > 0) await db.insert(table).values(rows);
    }
  };
}
