// Decides when to sync: on sign-in, after an edit, on reconnecting, on returning to the foreground, on
// request, and now and then while the app is open. Failures are retried with a growing delay.
import { isUnreachableError } from '../services/apiError.js';
import { selectIsForeground, selectIsOnline } from './deviceSlice.js';
import {
  markLibraryChanged,
  resetSyncState,
  selectSyncRequestCount,
  updateSyncState,
} from './librarySlice.js';
import { selectIsSubscriber, selectUser, selectUserId } from './sessionSlice.js';
import { watchSelector } from './watchSelector.js';

const EDIT_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;

function createSyncScheduler({ dispatch, getState }, syncEngine) {
  let timer = null;
  let isStopped = false;
  let isRunning = false;
  let nextRound = null;
  let failureCount = 0;

  async function publishState(fields) {
    const summary = await syncEngine.getSummary().catch(() => ({ failure: 'failed' }));
    if (!isStopped) dispatch(updateSyncState({ ...fields, ...summary }));
  }

  async function runRound(options) {
    await publishState({ isSyncing: true });
    try {
      await syncEngine.synchronize(options);
      failureCount = 0;
      await publishState({ isSyncing: false, failure: null });
    } catch (error) {
      failureCount++;
      await publishState({
        isSyncing: false,
        failure: isUnreachableError(error) ? 'offline' : 'failed',
      });
    }
  }

  async function syncNow(options = {}) {
    if (isStopped || !selectIsOnline(getState())) return;
    nextRound = { ...nextRound, ...options };
    if (isRunning) return;

    isRunning = true;
    while (nextRound) {
      const roundOptions = nextRound;
      nextRound = null;
      clearTimeout(timer);
      timer = null;
      await runRound(roundOptions);
    }
    isRunning = false;
    const retryDelayMs =
      failureCount > 0 ? FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1) : Infinity;
    if (!timer && selectIsForeground(getState())) {
      scheduleSync(Math.min(retryDelayMs, POLL_INTERVAL_MS));
    }
  }

  function scheduleSync(delayMs) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => syncNow(), delayMs);
  }

  function stop() {
    isStopped = true;
    nextRound = null;
    clearTimeout(timer);
  }

  return { syncNow, scheduleSync, publishState, stop };
}

export function startSync(store, { libraries, sessionStore }) {
  let scheduler = null;
  const syncAndRetryRefused = () => scheduler?.syncNow({ retriesRefusedEdits: true });

  function switchAccount() {
    scheduler?.stop();
    scheduler =
      selectUser(store.getState()) && createSyncScheduler(store, libraries.getSyncEngine());
    store.dispatch(resetSyncState());
    scheduler?.publishState();
    syncAndRetryRefused();
  }

  libraries.subscribe(({ isEdit }) => {
    store.dispatch(markLibraryChanged());
    scheduler?.publishState();
    if (isEdit) scheduler?.scheduleSync(EDIT_DELAY_MS);
  });
  sessionStore.subscribe(
    ({ deletedUserId }) => deletedUserId && libraries.deleteLibrary(deletedUserId),
  );
  watchSelector(store, selectUserId, switchAccount);
  watchSelector(store, selectIsSubscriber, syncAndRetryRefused);
  watchSelector(store, selectSyncRequestCount, syncAndRetryRefused);
  watchSelector(store, selectIsOnline, () => scheduler?.syncNow());
  // Also on leaving the foreground, which is the last chance to send an edit that was just made.
  watchSelector(store, selectIsForeground, () => scheduler?.syncNow());
  switchAccount();
}
