// The real server on a database of its own, for the tests of one file.
// Usage: const server = useTestServer(); then, in a test, const alice = await server.createUser().
import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import { io as createSocket } from 'socket.io-client';
import { createJobTable } from '../../backend/src/jobs/jobTable.js';
import { buildRunnerOptions } from '../../backend/src/jobs/startWorker.js';
import { createRouteTable } from '../../backend/src/routes/routeTable.js';
import { insertAccount } from '../../dev/server/accounts.js';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { createTestClient } from './testClient.js';
import { createTestClock } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';

function createClientFactory({ url, services }, sockets) {
  const routes = createRouteTable(services);

  function connectSocket(token) {
    const options = { transports: ['websocket'], forceNew: true, reconnection: false };
    const socket = createSocket(url, { ...options, auth: { token } });
    sockets.push(socket);
    return new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(socket)).once('connect_error', reject);
    });
  }

  return (getAccessToken) => ({
    ...createTestClient({ baseUrl: url, routes, getAccessToken }),
    getAccessToken,
    connectSocket: () => connectSocket(getAccessToken?.()),
  });
}

function createHelpers(devServer, sockets) {
  const { services } = devServer;
  const createClient = createClientFactory(devServer, sockets);
  const jobs = createJobTable(services);

  return {
    createClient,
    guest: createClient(),

    /** Returns a signed-in client. It signs a token for each call, so it outlives clock jumps. */
    async createUser({ email = `${randomUUID()}@example.test`, ...account } = {}) {
      const id = await insertAccount(services, { email, ...account });
      const { accessToken, refreshToken } = await services.sessions.startSession(id);
      const sessionId = services.accessTokens.verifyToken(accessToken);
      const client = createClient(() => services.accessTokens.signToken(sessionId));
      return { id, email, refreshToken, ...client };
    },

    runJob(name, payload = {}) {
      const { signal } = new AbortController();
      return jobs.find((job) => job.name === name).run(payload, { signal });
    },

    runQueuedJobs: () => runOnce({ ...buildRunnerOptions(services, jobs), concurrency: 1 }),
  };
}

/** `options` are those of startDevServer. `stop` also drops the database. */
export async function startTestServer({
  clock = createTestClock(),
  createDatabase = createTestDatabase,
  ...options
} = {}) {
  const sockets = [];
  const database = await createDatabase();
  const defaults = { databaseUrl: database.url, clock, seed: [], hasWorker: false };
  const devServer = await startDevServer({ ...defaults, ...options });
  return {
    ...devServer,
    ...createHelpers(devServer, sockets),
    clock,
    databaseUrl: database.url,
    stop() {
      sockets.forEach((socket) => socket.close());
      return devServer.stop().finally(database.drop);
    },
  };
}

/** Runs a test server around a Jest file. The result is filled in before the first test. */
export function useTestServer(options = {}) {
  const server = { clock: createTestClock() };
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ clock: server.clock, ...options }));
  });
  afterAll(() => server.stop?.());
  return server;
}
