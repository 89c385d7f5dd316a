// A subscription changes by a verified receipt or an operator's command, never on the app's word.
//
// A store is added as a `receiptVerifier`, whose `verifyReceipt(receipt)` resolves to
// `{ purchaseId, status, periodEnd, issuedAt }`, or to null when the store did not issue it.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { eq, isNull, lt, or, sql } from 'drizzle-orm';
import { purchases, subscriptions } from '../../../db/schema/accounts.js';
import { readUser } from './users.js';

/** With `condition`, an existing subscription is replaced only if it meets it. */
export async function saveSubscription(db, userId, subscription, condition) {
  const { status, periodEnd, purchaseId = null } = subscription;
  await db
    .insert(subscriptions)
    .values({ userId, status, periodEnd, purchaseId })
    .onConflictDoUpdate({
      target: subscriptions.userId,
      set: { status, periodEnd, purchaseId },
      setWhere: condition,
    });
}

/** Binds the purchase to the user, and returns whether this receipt is its newest. */
async function claimPurchase(transaction, userId, { purchaseId, issuedAt }) {
  const [purchase] = await transaction
    .insert(purchases)
    .values({ id: purchaseId, userId, receiptIssuedAt: issuedAt })
    .onConflictDoUpdate({
      target: purchases.id,
      set: { receiptIssuedAt: sql`greatest(${purchases.receiptIssuedAt}, ${issuedAt})` },
      setWhere: eq(purchases.userId, userId),
    })
    .returning();
  if (!purchase) throw new AppError('receipt_in_use', 'receipt already serves another account');
  return issuedAt >= purchase.receiptIssuedAt;
}

/** Returns the user as the receipt leaves them. */
export async function applyReceipt({ db, clock, receiptVerifier }, user, receipt) {
  if (!receiptVerifier) throw new AppError('billing_unavailable', 'This server has no store');
  const purchase = await receiptVerifier.verifyReceipt(receipt);
  if (!purchase) throw new AppError('invalid_receipt', 'receipt was not issued by the store');

  await db.transaction(async (transaction) => {
    if (!(await claimPurchase(transaction, user.id, purchase))) return;
    // A lapsed purchase must not shorten a period granted by another purchase or an operator.
    const isReplaceable = or(
      eq(subscriptions.purchaseId, purchase.purchaseId),
      isNull(subscriptions.periodEnd),
      lt(subscriptions.periodEnd, purchase.periodEnd),
    );
    await saveSubscription(transaction, user.id, purchase, isReplaceable);
  });
  return readUser({ db, clock }, user.id);
}
