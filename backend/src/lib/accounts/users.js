// Reads users in the shape that the API sends, which never holds the password hash.
import { getTier } from '@rookscout/core/contracts/tiers.js';
import { eq, isNotNull } from 'drizzle-orm';
import { subscriptions, users } from '../../../db/schema/accounts.js';

const NO_SUBSCRIPTION = { status: 'none', periodEnd: null };

/** Starts a query for rows that `buildUser` accepts. */
export function selectUsers(db) {
  return db
    .select({
      id: users.id,
      email: users.email,
      role: users.role,
      locale: users.locale,
      storageUsedBytes: users.storageUsedBytes,
      createdAt: users.createdAt,
      hasPassword: isNotNull(users.passwordHash),
      subscription: { status: subscriptions.status, periodEnd: subscriptions.periodEnd },
    })
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id));
}

/** The tier is derived on each read, so a subscription lapses at periodEnd without a job. */
export function buildUser(row, now) {
  const subscription = row.subscription ?? NO_SUBSCRIPTION;
  return { ...row, subscription, tier: getTier(subscription, now) };
}

export async function readUser({ db, clock }, userId) {
  const [row] = await selectUsers(db).where(eq(users.id, userId));
  return buildUser(row, clock.now());
}

/** Returns `{ id, passwordHash }`, or undefined when no account has the address. */
export async function findCredentials(db, email) {
  const [credentials] = await db
    .select({ id: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));
  return credentials;
}

export async function updateUser(db, userId, changes) {
  await db.update(users).set(changes).where(eq(users.id, userId));
}
