// The state of sync, and a counter by which screens know that the library has changed.
import { createSlice } from '@reduxjs/toolkit';

const INITIAL_SYNC_STATE = {
  isSyncing: false,
  failure: null,
  pendingCount: 0,
  refusedCount: 0,
  conflictCount: 0,
  hasUnfetchedChanges: false,
  lastSyncedAt: null,
};

export const librarySlice = createSlice({
  name: 'library',
  initialState: { changeCount: 0, syncRequestCount: 0, sync: INITIAL_SYNC_STATE },
  reducers: {
    markLibraryChanged(state) {
      state.changeCount++;
    },
    requestSync(state) {
      state.syncRequestCount++;
    },
    updateSyncState(state, action) {
      Object.assign(state.sync, action.payload);
    },
    resetSyncState(state) {
      state.sync = INITIAL_SYNC_STATE;
    },
  },
  selectors: {
    selectLibraryChangeCount: (state) => state.changeCount,
    selectSyncRequestCount: (state) => state.syncRequestCount,
    selectSyncState: (state) => state.sync,
  },
});

export const { markLibraryChanged, requestSync, updateSyncState, resetSyncState } =
  librarySlice.actions;
export const { selectLibraryChangeCount, selectSyncRequestCount, selectSyncState } =
  librarySlice.selectors;
