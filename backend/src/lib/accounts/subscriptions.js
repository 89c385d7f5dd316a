import { subscriptions } from '../../../db/schema/accounts.js';

export async function saveSubscription(db, userId, { status, periodEnd }) {
  await db
    .insert(subscriptions)
    .values({ userId, status, periodEnd })
    .onConflictDoUpdate({ target: subscriptions.userId, set: { status, periodEnd } });
}
