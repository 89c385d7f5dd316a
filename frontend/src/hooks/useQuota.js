import { useSelector } from 'react-redux';
import { useGetQuotaQuery } from '../store/quotaApi.js';
import { selectIsSignedIn } from '../store/sessionSlice.js';

/** Today's quota query; its `data` is undefined for guests and until it has loaded. */
export function useQuota() {
  const isSignedIn = useSelector(selectIsSignedIn);
  return useGetQuotaQuery(undefined, { skip: !isSignedIn, refetchOnFocus: true });
}

/** `kind` is 'search', 'prep' or 'dbQuery'. Counters cached before the last reset count as zero. */
export function countRemaining(quota, kind) {
  const hasReset = Date.parse(quota.resetsAt) <= Date.now();
  return Math.max(0, quota.limits[kind] - (hasReset ? 0 : quota[`${kind}Count`]));
}
