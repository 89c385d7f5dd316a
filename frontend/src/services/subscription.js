// Connects an app store to the account. The store is `platform.billing`, the `Billing` interface:
//
//   getStatus()  the store's record for this device's store account
//   purchase()   buys the monthly subscription
//   restore()    recovers an earlier purchase
//   manage()     lets the user cancel, resume or fix the payment
//
// Each resolves to `{ status, periodEnd, receipt }`, where `receipt` is null without a purchase,
// or rejects with an error whose `code` is 'purchase_declined' or 'store_unreachable'. The app
// passes the receipt on, and shows the subscription that the server derives from it.
import { ApiError } from './apiError.js';

export function createSubscription({ billing, account }) {
  /** Resolves to the user. A rejection leaves the last known status in place. */
  async function callStore(methodName) {
    if (!billing) throw new ApiError('billing_unavailable', 'platform.billing is null.');
    const { receipt } = await billing[methodName]();
    return receipt ? account.sendReceipt(receipt) : account.refreshUser();
  }

  return {
    // An operator can change the subscription too, so the server is asked even without the store.
    refresh: () => callStore('getStatus').catch(() => account.refreshUser()),
    purchase: () => callStore('purchase'),
    restore: () => callStore('restore'),
    manage: () => callStore('manage'),
  };
}
