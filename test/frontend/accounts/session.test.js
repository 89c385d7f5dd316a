import { jest } from '@jest/globals';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { QuotaReplySchema } from '@rookscout/core/contracts/quota.js';
import { FIXED_QUOTA, FIXED_USER } from '../../support/fixedRecords.js';
import { useSignedInDevice } from './accountServices.js';

const device = useSignedInDevice();

const requestQuota = () => device.apiClient.request({ url: '/quota', schema: QuotaReplySchema });
const getUser = () => device.sessionStore.getSession()?.user;

function recordSessionChanges() {
  const changes = [];
  device.sessionStore.subscribe((change) => changes.push(change));
  return changes;
}

/** Resolves to the Express response of `call`, which the test then answers, or never does. */
function holdCall(call) {
  return new Promise((resolve) =>
    device.server.overrides.set(call, (_, response) => resolve(response)),
  );
}

test('the refresh token is stored and the access token is not', async () => {
  const { accessToken, refreshToken } = device.sessionStore.getSession();

  const storedSession = await device.storage.getItem('session');

  expect(storedSession).toContain(refreshToken);
  expect(storedSession).not.toContain(accessToken);
});

test('simultaneous 401s share one refresh, and each call is retried once', async () => {
  device.server.state.accessTokens.clear();

  const replies = await Promise.all([requestQuota(), requestQuota(), requestQuota()]);

  expect(replies).toEqual(Array(3).fill({ quota: FIXED_QUOTA }));
  expect(device.server.calls.sort()).toEqual([
    ...Array(6).fill('GET /quota'),
    'POST /auth/refresh',
  ]);
});

test('a 401 after the retry expires the session', async () => {
  const changes = recordSessionChanges();
  device.server.overrides.set('GET /quota', () =>
    Promise.reject(new AppError('unauthenticated', '')),
  );

  await expect(requestQuota()).rejects.toMatchObject({ status: 401 });

  expect(device.server.calls).toEqual(['GET /quota', 'POST /auth/refresh', 'GET /quota']);
  expect(changes.at(-1)).toMatchObject({ user: null, hasExpired: true });
});

test('a refused refresh expires the session', async () => {
  const changes = recordSessionChanges();
  device.server.state.accessTokens.clear();
  device.server.state.refreshTokens.clear();

  await expect(requestQuota()).rejects.toMatchObject({ code: 'session_expired' });

  expect(changes).toMatchObject([{ user: null, hasExpired: true }]);
});

test.each([
  ['a dropped connection', 'offline', (request) => request.socket.destroy()],
  ["a captive portal's page", 'invalid_reply', (_, response) => response.send('<html>')],
  ['a server of another version', 'incompatible_reply', (_, response) => response.json({})],
  ["a captive portal's 401", 'service_unavailable', (_, response) => response.sendStatus(401)],
])('starting behind %s keeps the user signed in', async (_, code, handleRefresh) => {
  device.server.overrides.set('POST /auth/refresh', handleRefresh);
  await device.restart();

  await expect(requestQuota()).rejects.toMatchObject({ code });

  expect(getUser()).toEqual(FIXED_USER);
});

test('an unanswered call times out after 15 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const heldCall = holdCall('GET /quota');
  const outcome = requestQuota().catch((error) => error.code);
  await heldCall;

  jest.advanceTimersByTime(15_000);

  expect(await outcome).toBe('timeout');
});

test('signing out works without the server, and empties the cache', async () => {
  device.server.overrides.set('POST /auth/logout', (request) => request.socket.destroy());
  await device.responseCache.writeEntry('quota', FIXED_QUOTA);

  await device.account.signOut();

  await device.restart();
  expect(getUser()).toBeUndefined();
  expect(await device.responseCache.readEntry('quota')).toBeNull();
});

test('a reply that arrives after sign-out does not sign the user in again', async () => {
  const heldCall = holdCall('GET /me');
  const refresh = device.account.refreshUser();
  const response = await heldCall;

  await device.account.signOut();
  response.json({ user: FIXED_USER });
  await refresh;

  expect(getUser()).toBeUndefined();
});

test('deleting the account tells the listeners whose data to erase', async () => {
  const changes = recordSessionChanges();

  await device.account.deleteAccount();

  expect(changes).toEqual([{ user: null, hasExpired: false, deletedUserId: FIXED_USER.id }]);
});
