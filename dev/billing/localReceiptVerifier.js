// Accepts the local Billing's receipts, which are plain JSON.
import { SUBSCRIPTION_STATUSES } from '@rookscout/core/contracts/tiers.js';
import { z } from 'zod';

const ReceiptSchema = z.object({
  purchaseId: z.string(),
  status: z.enum(SUBSCRIPTION_STATUSES),
  periodEnd: z.coerce.date(),
  issuedAt: z.coerce.date(),
});

export const localReceiptVerifier = {
  async verifyReceipt(receipt) {
    try {
      return ReceiptSchema.parse(JSON.parse(receipt));
    } catch {
      return null;
    }
  },
};
