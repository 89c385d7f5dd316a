import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { io as createSocket } from 'socket.io-client';
import { createDevEnvironment } from '../../../dev/server/devEnvironment.js';
import { startInbox } from '../../../dev/server/inbox.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { createTestClient } from '../../support/testClient.js';
import { createEmptyTestDatabase } from '../../support/testDatabase.js';
import { waitUntil } from '../../support/waitUntil.js';

const METRICS_TOKEN = 'metrics-token-0123456789-abcdefghij';

let database;
let inbox;
let environment;
let processes = [];

// Two API processes and a worker start at once on an empty database, so all three migrate it.
beforeAll(async () => {
  database = await createEmptyTestDatabase();
  inbox = await startInbox();
  environment = {
    ...createDevEnvironment(),
    DATABASE_URL: database.url,
    SMTP_URL: inbox.smtpUrl,
    METRICS_TOKEN,
  };
  processes = await Promise.all(
    ['index.js', 'index.js', 'worker.js'].map((entry) => startServerProcess(entry, environment)),
  );
});

afterAll(async () => {
  await Promise.all(processes.map((child) => child.stop()));
  await Promise.all([inbox.close(), database.drop()]);
});

function createClient(api, token) {
  return createTestClient({ baseUrl: api.url, routes: [], getAccessToken: token && (() => token) });
}

async function signInByCode(email) {
  await createClient(processes[0]).post('/auth/codes', { email, purpose: 'sign_in' });
  const code = await waitUntil(() => inbox.findLatestCode(email));
  return (await createClient(processes[1]).post('/auth/login', { email, code })).body;
}

test.each([
  ['AUTH_SECRET', 'changeme'.repeat(5)],
  ['SMTP_URL', ''],
])('the API refuses to start with %s set to %p', async (name, value) => {
  await expect(startServerProcess('index.js', { ...environment, [name]: value })).rejects.toThrow(
    name,
  );
});

test('a code requested on one API and mailed by the worker signs in on the other', async () => {
  const { user } = await signInByCode('first@example.test');

  expect(user.email).toBe('first@example.test');
});

test('signing out on one API closes the socket on the other', async () => {
  const { accessToken: token, refreshToken } = await signInByCode('second@example.test');
  const socket = createSocket(processes[0].url, { transports: ['websocket'], auth: { token } });
  await waitUntil(() => socket.connected);
  const disconnection = once(socket, 'disconnect');

  await createClient(processes[1]).post('/auth/logout', { refreshToken });

  expect((await disconnection)[0]).toBe('io server disconnect');
});

test('receipts are refused', async () => {
  const { accessToken } = await signInByCode('third@example.test');

  const reply = await createClient(processes[0], accessToken).post('/me/receipts', {
    receipt: '{}',
  });

  expect(reply.body.error).toBe('billing_unavailable');
});

test('no provider is offered without OIDC_ISSUER', async () => {
  expect((await createClient(processes[0]).get('/auth/provider')).body).toEqual({ provider: null });
});

test('metrics need METRICS_TOKEN', async () => {
  const refusal = await createClient(processes[0], 'another token').get('/metrics');
  const reply = await createClient(processes[0], METRICS_TOKEN).get('/metrics');

  expect(refusal.status).toBe(401);
  expect(reply.text).toContain('seconds_count{method="GET",route="/metrics",status="401"} 1');
});

test('on SIGTERM the API answers the request in progress, then exits with code 0', async () => {
  const api = await startServerProcess('index.js', environment);
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const request = createRequest(`${api.url}/auth/logout`, { method: 'POST', headers });
  await once(request, 'continue');

  const exitCode = api.stop('SIGTERM');
  await waitUntil(() =>
    createClient(api)
      .get('/health')
      .then(
        () => false,
        () => true,
      ),
  );
  request.end(JSON.stringify({ refreshToken: 'unknown' }));

  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});
