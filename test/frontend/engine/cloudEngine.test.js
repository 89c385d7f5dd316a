import { jest } from '@jest/globals';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { createObservable } from '../../../frontend/src/services/createObservable.js';
import { createCloudEngine } from '../../../frontend/src/services/engine/cloudEngine.js';

const SESSION = { id: 'session', userId: 'anna', state: 'running', stopReason: null, elapsedMs: 0 };

let requestedUrls;
let sentEvents;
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
  sentEvents = [];
  const sendEvent = async (name, event) => sentEvents.push(event);
  const realtime = {
    subscribe: () => () => {},
    isConnected: () => isOnline,
    send: sendEvent,
    request: sendEvent,
  };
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

test("stepping through positions quickly stays under the socket's 200 events in ten seconds", () => {
  for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 20) {
    const controller = new AbortController();
    cloudEngine.search({ position: { startFen: START_FEN, moves: [] }, signal: controller.signal });
    jest.advanceTimersByTime(20);
    controller.abort();
  }
  expect(sentEvents).toHaveLength(168);
});
