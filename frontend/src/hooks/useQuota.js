import { TIER_LIMITS } from '@rookscout/core/contracts/tiers.js';
import { useSelector } from 'react-redux';
import { useGetQuotaQuery } from '../store/quotaApi.js';
import { selectUser } from '../store/sessionSlice.js';

/** Today's quota query; its `data` is undefined for guests and until it has loaded. */
export function useQuota() {
  const limits = useSelector((state) => TIER_LIMITS[selectUser(state)?.tier]);
  const query = useGetQuotaQuery(undefined, { skip: !limits, refetchOnFocus: true });
  // A subscription can lapse offline, while the cached reply still has its limits.
  return { ...query, data: limits && query.data && { quota: { ...query.data.quota, limits } } };
}

/** `kind` is 'search', 'prep' or 'dbQuery'. Counters cached before the last reset count as zero. */
export function countRemaining(quota, kind) {
  const hasReset = Date.parse(quota.resetsAt) <= Date.now();
  return Math.max(0, quota.limits[kind] - (hasReset ? 0 : quota[`${kind}Count`]));
}
