import { DAY_MS } from '@rookscout/core/time.js';
import { createApiClient } from '../../../frontend/src/services/apiClient.js';
import { createRealtime } from '../../../frontend/src/services/realtime.js';
import { createSessionStore } from '../../../frontend/src/services/sessionStore.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';
import { createTestNetwork } from '../../support/testNetwork.js';
import { useTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = useTestServer();
let user, network, sessionStore, realtime;

async function signIn({ id }) {
  await sessionStore.saveSession(await server.services.sessions.startSession(id));
}

const listConnectedUserIds = () =>
  [...server.services.io.sockets.sockets.values()].map((socket) => socket.data.user.id);

beforeEach(async () => {
  user = await server.createUser();
  network = createTestNetwork();
  sessionStore = createSessionStore({ storage: createMemoryStorage() });
  const apiClient = createApiClient({ apiUrl: server.url, sessionStore });
  realtime = createRealtime({ apiUrl: server.url, apiClient, sessionStore, network });
  await signIn(user);
});

afterEach(() => sessionStore.clearSession());

test('stays connected until the last subscriber leaves', async () => {
  const unsubscribeFirst = realtime.subscribe({});
  const unsubscribeSecond = realtime.subscribe({});
  await waitUntil(realtime.isConnected);

  unsubscribeFirst();
  expect(realtime.isConnected()).toBe(true);
  unsubscribeSecond();
  expect(realtime.isConnected()).toBe(false);
});

test('refreshes an expired access token', async () => {
  const expiredToken = sessionStore.getSession().accessToken;
  server.clock.advance(DAY_MS);

  realtime.subscribe({});
  await waitUntil(realtime.isConnected);

  expect(sessionStore.getSession().accessToken).not.toBe(expiredToken);
});

test('follows the network state', async () => {
  const events = [];
  realtime.subscribe({
    connect: () => events.push('connect'),
    disconnect: () => events.push('disconnect'),
  });
  await waitUntil(realtime.isConnected);

  network.setState({ isOnline: false });
  network.setState({ isOnline: true });
  await waitUntil(realtime.isConnected);

  expect(events).toEqual(['connect', 'disconnect', 'connect']);
});

test('reconnects as the new user after an account switch', async () => {
  realtime.subscribe({});
  await waitUntil(realtime.isConnected);
  const otherUser = await server.createUser();

  await signIn(otherUser);
  await waitUntil(() => realtime.isConnected() && !listConnectedUserIds().includes(user.id));

  expect(listConnectedUserIds()).toContain(otherUser.id);
});

test('signs out when the server revokes the session', async () => {
  realtime.subscribe({});
  await waitUntil(realtime.isConnected);

  await server.services.sessions.endUserSessions(user.id);
  await waitUntil(() => !sessionStore.getSession());

  expect(realtime.isConnected()).toBe(false);
});

test('rejects a request while disconnected', async () => {
  await expect(realtime.request('join', {})).rejects.toMatchObject({ code: 'offline' });
});
