import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/deviceSlice.js';
import { requestSync, selectSyncState } from '../store/librarySlice.js';
import { selectIsSignedIn } from '../store/sessionSlice.js';

function selectSyncStatus(state) {
  const { isSyncing, failure, pendingCount, lastSyncedAt } = selectSyncState(state);
  if (!selectIsSignedIn(state)) return 'guest';
  if (!selectIsOnline(state)) return 'offline';
  if (isSyncing) return 'syncing';
  return failure ?? (pendingCount > 0 || !lastSyncedAt ? 'pending' : 'synced');
}

/** `status` is guest, offline, syncing, failed, pending or synced. `syncNow` retries refused edits. */
export function useSync() {
  const dispatch = useDispatch();
  const status = useSelector(selectSyncStatus);
  const { pendingCount, refusedCount, conflictCount, hasUnfetchedChanges, lastSyncedAt } =
    useSelector(selectSyncState);
  const syncNow = useCallback(() => dispatch(requestSync()), [dispatch]);
  const isDownloading = status === 'syncing' && Boolean(hasUnfetchedChanges);
  return {
    status,
    isDownloading,
    pendingCount,
    refusedCount,
    conflictCount,
    lastSyncedAt,
    syncNow,
  };
}
