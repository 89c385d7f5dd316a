// Daily limits. Usage: return quotas.spend(user, 'dbQuery', () => explorer.query(filters)).
import { AppError } from '@rookscout/core/contracts/errors.js';
import { QUOTA_COUNT_FIELDS } from '@rookscout/core/contracts/quota.js';
import { TIER_LIMITS } from '@rookscout/core/contracts/tiers.js';
import { formatUtcDate, getNextUtcMidnight } from '../time.js';
import { createUsageStore } from './usageStore.js';

function createQuotaError(kind, limit, now) {
  return new AppError('quota_exceeded', `The daily ${kind} limit of ${limit} is reached`, {
    kind,
    limit,
    resetsAt: getNextUtcMidnight(now),
  });
}

export function createQuotas({ db, clock }) {
  const usageStore = createUsageStore(db);

  return {
    async getQuota(user) {
      const now = clock.now();
      const date = formatUtcDate(now);
      const { isCounted, ...counts } = await usageStore.readUsage({ userId: user.id, date });
      const { storageBytes, ...limits } = TIER_LIMITS[user.tier];
      return { date, ...counts, limits, resetsAt: getNextUtcMidnight(now) };
    },

    /**
     * Returns the result of `operation` for one use of `kind`. Uses with the same `onceKey` count
     * once a day. Counting comes last, so a failure or a crash never needs a refund.
     */
    async spend(user, kind, operation, { onceKey } = {}) {
      const now = clock.now();
      const limit = TIER_LIMITS[user.tier][kind];
      const key = onceKey === undefined ? null : `${kind}:${onceKey}`;
      const use = { userId: user.id, date: formatUtcDate(now), kind, key };

      const usage = await usageStore.readUsage(use);
      if (usage.isCounted) return operation();
      if (usage[QUOTA_COUNT_FIELDS[kind]] >= limit) throw createQuotaError(kind, limit, now);

      const result = await operation();
      if (!(await usageStore.countUse(use, limit))) throw createQuotaError(kind, limit, now);
      return result;
    },
  };
}
