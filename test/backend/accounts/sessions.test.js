import { DAY_MS, MINUTE_MS } from '@rookscout/core/time.js';
import { eq } from 'drizzle-orm';
import { refreshTokens, sessions } from '../../../backend/db/schema/accounts.js';
import { useTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = useTestServer();

const refreshSession = (refreshToken) => server.guest.post('/auth/refresh', { refreshToken });
const rotateToken = async (refreshToken) => (await refreshSession(refreshToken)).body.refreshToken;

test('an access token expires after 15 minutes', async () => {
  const user = await server.createUser();
  const accessToken = user.getAccessToken();
  const client = server.createClient(() => accessToken);

  server.clock.advance(14 * MINUTE_MS);
  expect((await client.get('/me')).status).toBe(200);
  server.clock.advance(MINUTE_MS);
  expect((await client.get('/me')).body.error).toBe('unauthenticated');
});

test('a refresh returns a new refresh token and a working access token', async () => {
  const user = await server.createUser();

  const { body } = await refreshSession(user.refreshToken);

  expect(body.refreshToken).not.toBe(user.refreshToken);
  const reply = await server.createClient(() => body.accessToken).get('/me');
  expect(reply.body.user.id).toBe(user.id);
});

test('refresh tokens are stored hashed', async () => {
  const user = await server.createUser();

  const rows = await server.db.select().from(refreshTokens);

  expect(JSON.stringify(rows)).not.toContain(user.refreshToken);
});

test('a refresh whose reply was lost can be repeated days later', async () => {
  const user = await server.createUser();
  await refreshSession(user.refreshToken);
  server.clock.advance(3 * DAY_MS);

  const nextToken = await rotateToken(user.refreshToken);

  expect((await refreshSession(nextToken)).status).toBe(200);
});

test('a delayed duplicate of a refresh leaves the received token valid', async () => {
  const user = await server.createUser();
  const receivedToken = await rotateToken(user.refreshToken);

  await refreshSession(user.refreshToken);

  expect((await refreshSession(receivedToken)).status).toBe(200);
});

test('reusing a token after its successor was used revokes the session', async () => {
  const user = await server.createUser();
  const newestToken = await rotateToken(await rotateToken(user.refreshToken));

  expect((await refreshSession(user.refreshToken)).body.error).toBe('session_expired');
  expect((await refreshSession(newestToken)).status).toBe(401);
  expect((await user.get('/me')).status).toBe(401);
});

test('two parties that both continue from one token lose the session', async () => {
  const user = await server.createUser();
  const firstChild = await rotateToken(user.refreshToken);
  const secondChild = await rotateToken(user.refreshToken);
  const grandchild = await rotateToken(firstChild);

  expect((await refreshSession(secondChild)).status).toBe(401);
  expect((await refreshSession(grandchild)).status).toBe(401);
});

test('a refresh token expires after 90 days', async () => {
  const user = await server.createUser();

  server.clock.advance(90 * DAY_MS);

  expect((await refreshSession(user.refreshToken)).body.error).toBe('session_expired');
});

test('signing out ends the access token at once', async () => {
  const user = await server.createUser();

  await server.guest.post('/auth/logout', { refreshToken: user.refreshToken });

  expect((await user.get('/me')).status).toBe(401);
});

test("signing out disconnects that session's socket and no other", async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const [socket, otherSocket] = [await user.connectSocket(), await otherUser.connectSocket()];

  await server.guest.post('/auth/logout', { refreshToken: 'unknown' });
  await server.guest.post('/auth/logout', { refreshToken: user.refreshToken });

  await waitUntil(() => socket.disconnected);
  expect(otherSocket.connected).toBe(true);
});

test('a socket without a token is refused', async () => {
  await expect(server.guest.connectSocket()).rejects.toMatchObject({
    data: { error: 'unauthenticated' },
  });
});

test('a socket that missed its revocation is disconnected by the periodic check', async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const [otherSocket, socket] = [await otherUser.connectSocket(), await user.connectSocket()];
  await server.db.delete(sessions).where(eq(sessions.userId, user.id));

  await server.services.sessions.disconnectRevokedSockets();

  await waitUntil(() => socket.disconnected);
  expect(otherSocket.connected).toBe(true);
});

test('the purge removes expired sessions and keeps the others', async () => {
  await server.createUser();
  server.clock.advance(91 * DAY_MS);
  const recentUser = await server.createUser();

  await server.runJob('purgeExpiredRows');

  expect(await server.db.select().from(sessions)).toMatchObject([{ userId: recentUser.id }]);
});
