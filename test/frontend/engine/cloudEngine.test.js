import { jest } from '@jest/globals';
import { createObservable } from '../../../frontend/src/services/createObservable.js';
import { createCloudEngine } from '../../../frontend/src/services/engine/cloudEngine.js';

const SESSION = { id: 'session', userId: 'anna', state: 'running', stopReason: null, elapsedMs: 0 };

let requestedUrls;
let isOnline;
let sessionStore;
let cloudEngine;
beforeEach(async () => {
  jest.useFakeTimers();
  requestedUrls = [];
  isOnline = true;
  sessionStore = createObservable({});
  async function request({ url }) {
    requestedUrls.push(url);
    if (!isOnline) throw new Error('Network Error');
    return { session: SESSION };
  }
  const realtime = { subscribe: () => () => {}, isConnected: () => isOnline };
  cloudEngine = createCloudEngine({ apiClient: { request }, realtime, sessionStore });
  await cloudEngine.startSession({});
});
afterEach(() => jest.useRealTimers());

test('a heartbeat goes out every ten seconds', async () => {
  await jest.advanceTimersByTimeAsync(25_000);
  expect(requestedUrls).toEqual(['/cloud/start', '/cloud/heartbeat', '/cloud/heartbeat']);
});

test('after a minute without a reply the session shows as stopped', async () => {
  isOnline = false;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(cloudEngine.getState().session).toMatchObject({
    state: 'stopped',
    stopReason: 'no_heartbeat',
  });
});

test('a stop that cannot reach the server still ends the heartbeats', async () => {
  isOnline = false;
  await cloudEngine.stopSession();
  isOnline = true;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(requestedUrls).toEqual(['/cloud/start', '/cloud/stop']);
});

test('signing out forgets the session', () => {
  sessionStore.updateState({ user: null });
  expect(cloudEngine.getState()).toMatchObject({ session: null, isUsable: false });
});
