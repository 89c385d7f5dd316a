import { jest } from '@jest/globals';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { ApiError } from '../../../frontend/src/services/apiError.js';
import { deviceSlice, updateDeviceState } from '../../../frontend/src/store/deviceSlice.js';
import {
  librarySlice,
  requestSync,
  selectSyncState,
} from '../../../frontend/src/store/librarySlice.js';
import { sessionSlice } from '../../../frontend/src/store/sessionSlice.js';
import { startSync } from '../../../frontend/src/store/startSync.js';

const { sessionChanged } = sessionSlice.actions;

let store;
let synchronize;
let reportChange;

async function countRoundsAfter(action, delayMs = 0) {
  synchronize.mockClear();
  action();
  await jest.advanceTimersByTimeAsync(delayMs);
  return synchronize.mock.calls.length;
}

beforeEach(async () => {
  jest.useFakeTimers();
  synchronize = jest.fn(async () => {});
  store = configureStore({ reducer: combineSlices(deviceSlice, librarySlice, sessionSlice) });
  const libraries = {
    getSyncEngine: () => ({ synchronize, getSummary: async () => ({}) }),
    subscribe(listener) {
      reportChange = listener;
    },
  };
  startSync(store, { libraries, sessionStore: { subscribe() {} } });
  store.dispatch(sessionChanged({ user: { id: 'alice', tier: 'free' } }));
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => jest.useRealTimers());

test('syncs on sign-in', () => {
  expect(synchronize).toHaveBeenCalledTimes(1);
});

test('a burst of edits causes one round', async () => {
  const reportEdits = () => [1, 2, 3].forEach(() => reportChange({ isEdit: true }));
  expect(await countRoundsAfter(reportEdits, 5000)).toBe(1);
});

test('does not sync offline', async () => {
  const goOffline = () => store.dispatch(updateDeviceState({ isOnline: false }));
  expect(await countRoundsAfter(goOffline, 300_000)).toBe(0);
});

test.each(['isOnline', 'isForeground'])('syncs when %s becomes true', async (name) => {
  await countRoundsAfter(() => store.dispatch(updateDeviceState({ [name]: false })));
  expect(await countRoundsAfter(() => store.dispatch(updateDeviceState({ [name]: true })))).toBe(1);
});

test('an unreachable server is retried after 2, 4 and 8 seconds', async () => {
  synchronize.mockRejectedValue(new ApiError('timeout', 'Timed out.'));
  expect(await countRoundsAfter(() => store.dispatch(requestSync()), 14_000)).toBe(4);
  expect(selectSyncState(store.getState()).failure).toBe('offline');
});

test('stops on sign-out', async () => {
  expect(
    await countRoundsAfter(() => store.dispatch(sessionChanged({ user: null })), 300_000),
  ).toBe(0);
});
