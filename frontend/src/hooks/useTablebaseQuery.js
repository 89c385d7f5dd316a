import { isUnreachableError } from '../services/apiError.js';
import { tablebaseEndpoint } from '../store/tablebaseApi.js';
import { useIsVisible } from './useIsVisible.js';

const PREPARING_INTERVAL_MS = 1000;
// Bad wifi often recovers without any network event.
const UNREACHABLE_INTERVAL_MS = 3000;

/** The tablebase's answer for `fen`, asked for again while it is being prepared or out of reach. */
export function useTablebaseQuery(fen) {
  const isVisible = useIsVisible();
  const queryState = tablebaseEndpoint.useQueryState(fen);
  const { currentData, error } = queryState;
  const isUnreachable = !currentData && isUnreachableError(error);

  function getPollingInterval() {
    if (isUnreachable) return UNREACHABLE_INTERVAL_MS;
    return currentData?.isPreparing ? PREPARING_INTERVAL_MS : 0;
  }

  const { refetch } = tablebaseEndpoint.useQuerySubscription(fen, {
    pollingInterval: isVisible ? getPollingInterval() : 0,
  });
  return { ...queryState, isUnreachable, refetch };
}
