// The local `Billing`: a store that lives in AsyncStorage, and where a purchase succeeds at once.
// To try another state, edit the stored record's `status` and `periodEnd`, or set its `failure`
// to 'purchase_declined' or 'store_unreachable'.
import { DAY_MS } from '@rookscout/core/time.js';

export const LOCAL_BILLING_KEY = 'dev.billing';

const PERIOD_MS = 30 * DAY_MS;
const NO_PURCHASE = { status: 'none', periodEnd: null, purchaseId: null };

function createStoreError(code) {
  return Object.assign(new Error(`The local store simulates ${code}`), { code });
}

function buildPurchaseStatus({ status, periodEnd, purchaseId }) {
  const receipt =
    purchaseId && JSON.stringify({ purchaseId, status, periodEnd, issuedAt: new Date() });
  return { status, periodEnd, receipt };
}

function startPeriod(purchaseId) {
  return {
    purchaseId,
    status: 'active',
    periodEnd: new Date(Date.now() + PERIOD_MS).toISOString(),
  };
}

export function createLocalBilling(storage) {
  async function writeRecord(record) {
    await storage.setItem(LOCAL_BILLING_KEY, JSON.stringify(record));
    return record;
  }

  async function readRecord() {
    const record = { ...NO_PURCHASE, ...JSON.parse(await storage.getItem(LOCAL_BILLING_KEY)) };
    if (record.failure === 'store_unreachable') throw createStoreError(record.failure);
    const isDueForRenewal = record.status === 'active' && new Date(record.periodEnd) <= new Date();
    return isDueForRenewal ? writeRecord(startPeriod(record.purchaseId)) : record;
  }

  const getStatus = async () => buildPurchaseStatus(await readRecord());

  return {
    getStatus,
    restore: getStatus,

    async purchase() {
      const { failure } = await readRecord();
      if (failure) throw createStoreError(failure);
      return buildPurchaseStatus(
        await writeRecord(startPeriod(Math.random().toString(36).slice(2))),
      );
    },

    // A real store opens its own page. This one cancels an active subscription, or resumes one.
    async manage() {
      const record = await readRecord();
      if (record.purchaseId) {
        await writeRecord({
          ...record,
          status: record.status === 'active' ? 'canceled' : 'active',
        });
      }
      return getStatus();
    },
  };
}
