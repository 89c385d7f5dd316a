import { tablebaseEndpoint } from '../store/tablebaseApi.js';
import { useIsVisible } from './useIsVisible.js';

const POLLING_INTERVAL_MS = 1000;

/** The tablebase's answer for `fen`, asked for again while the server prepares its table. */
export function useTablebaseQuery(fen) {
  const isVisible = useIsVisible();
  const queryState = tablebaseEndpoint.useQueryState(fen);
  const isPolling = isVisible && queryState.currentData?.isPreparing;
  const { refetch } = tablebaseEndpoint.useQuerySubscription(fen, {
    pollingInterval: isPolling ? POLLING_INTERVAL_MS : 0,
  });
  return { ...queryState, refetch };
}
