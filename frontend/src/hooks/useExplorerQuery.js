import { toFenKey } from '@rookscout/core/chess/fen.js';
import { useSelector } from 'react-redux';
import { isPackPreferred } from '../services/offlineDatabase/offlineState.js';
import { explorerEndpoint } from '../store/explorerApi.js';
import { selectExplorerFilter } from '../store/explorerFilterSlice.js';
import { useDebouncedValue } from './useDebouncedValue.js';
import { useIsVisible } from './useIsVisible.js';
import { useOfflineDatabase } from './useOfflineDatabase.js';

const SETTLE_DELAY_MS = 250;

/**
 * Master statistics for `fen`. Positions that the user only steps through, or that a covered screen
 * holds, cost no query, while one that is already loaded shows at once. `isChosen` skips the delay.
 */
export function useExplorerQuery(fen, { isChosen = false } = {}) {
  const filter = useSelector(selectExplorerFilter);
  const isVisible = useIsVisible();
  const isFree = useOfflineDatabase(isPackPreferred);
  const isSettled = useDebouncedValue(fen, SETTLE_DELAY_MS) === fen || isChosen || isFree;
  // Fixed move counters let transpositions share one cache entry.
  const params = { fen: `${toFenKey(fen)} 0 1`, ...filter };
  const queryState = explorerEndpoint.useQueryState(params);
  const isSkipped = !isSettled || (!isVisible && !queryState.currentData);
  const { refetch } = explorerEndpoint.useQuerySubscription(params, {
    skip: isSkipped,
    refetchOnReconnect: isVisible,
  });
  // A skipped query cannot be refetched, and runs by itself once it is no longer skipped.
  return { ...queryState, refetch: () => !isSkipped && refetch() };
}
