import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { analysisSlice } from './analysisSlice.js';
import { chessClockSlice, startChessClock } from './chessClockSlice.js';
import { deviceSlice } from './deviceSlice.js';
import { explorerFilterSlice } from './explorerFilterSlice.js';
import { librarySlice } from './librarySlice.js';
import { startOfflineDatabase } from './offlineDatabaseApi.js';
import { startPuzzleSync } from './puzzleApi.js';
import { serverApi } from './serverApi.js';
import { sessionSlice, startSession } from './sessionSlice.js';
import { settingsSlice, startSettings } from './settingsSlice.js';
import { startAccountSync } from './startAccountSync.js';
import { startDeviceState } from './startDeviceState.js';
import { startEngines } from './startEngines.js';
import { startSync } from './startSync.js';

const rootReducer = combineSlices(
  serverApi,
  analysisSlice,
  chessClockSlice,
  deviceSlice,
  explorerFilterSlice,
  sessionSlice,
  settingsSlice,
  librarySlice,
);

// Run in order before the first screen, so each awaits only what that screen needs.
const STARTUP_STEPS = [
  startDeviceState,
  startSettings,
  startChessClock,
  startSession,
  startOfflineDatabase,
  startAccountSync,
  startPuzzleSync,
  startSync,
  startEngines,
];

/** Thunks and queries receive `services` as their extra argument. */
export async function createStore(services) {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These checks walk the whole state on every action, which large move trees cannot afford.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware),
  });
  for (const runStep of STARTUP_STEPS) await runStep(store, services);
  return store;
}
