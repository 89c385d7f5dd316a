import { invalidateCloudStatus } from './cloudApi.js';
import { selectIsForeground } from './deviceSlice.js';
import { selectSettings } from './settingsSlice.js';

/** Gives the engines their settings, and keeps them from running while the app is not visible. */
export function startEngines(store, { engineScheduler, cloudEngine }) {
  function applyState() {
    const { engineThreads, engineHashMb } = selectSettings(store.getState());
    const isForeground = selectIsForeground(store.getState());
    engineScheduler.configureLocalEngine({ threads: engineThreads, hashMb: engineHashMb });
    engineScheduler.setPaused(!isForeground);
    // A phone does not tell an app that it is being closed, only that it has left the foreground.
    if (!isForeground) cloudEngine.stopSession('app_closed');
  }

  let lastBill = null;
  function handleCloudChange({ session }) {
    const bill = session && `${session.state} ${session.costCents}`;
    if (bill === lastBill) return;
    lastBill = bill;
    store.dispatch(invalidateCloudStatus());
  }

  applyState();
  store.subscribe(applyState);
  cloudEngine.subscribe(handleCloudChange);
}
