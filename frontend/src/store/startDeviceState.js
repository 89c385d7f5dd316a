import { AppState } from 'react-native';
import { selectIsOnline, updateDeviceState } from './deviceSlice.js';
import { serverApi } from './serverApi.js';

/** Mirrors connectivity and the app's foreground state into the store and RTK Query. */
export function startDeviceState({ dispatch, getState }, { network, responseCache }) {
  const { onFocus, onFocusLost, onOnline, onOffline } = serverApi.internalActions;

  network.subscribe(({ isOnline, isWifi }) => {
    const wasOnline = selectIsOnline(getState());
    dispatch(updateDeviceState({ isOnline, isWifi }));
    if (isOnline !== wasOnline) dispatch(isOnline ? onOnline() : onOffline());
  });

  AppState.addEventListener('change', (appState) => {
    // iOS reports 'inactive' under the control centre, where the app is still visible.
    const isForeground = appState !== 'background';
    dispatch(updateDeviceState({ isForeground }));
    // The system may end the app in the background.
    if (!isForeground) responseCache.flushEntries();
    dispatch(isForeground ? onFocus() : onFocusLost());
  });
}
