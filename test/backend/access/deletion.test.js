import { waitUntil } from '../../support/waitUntil.js';
import {
  createOwnerData,
  OWNER_PASSWORD,
  readOwnedRows,
  SECRET,
  useAccessTestServer,
} from './ownerData.js';

const server = useAccessTestServer();

/** Searches every table of every schema, whether or not it has a foreign key. */
async function findTablesContaining(texts) {
  const { pool } = server.services;
  const { rows: tables } = await pool.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const queries = tables.map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} entry WHERE entry::text ILIKE ANY($1)`,
  );
  const { rows } = await pool.query(queries.join(' UNION '), [texts.map((text) => `%${text}%`)]);
  return rows.map(({ name }) => name);
}

describe('an account with data of every kind', () => {
  let owner;

  beforeAll(async () => {
    ({ owner } = await createOwnerData(server));
    await server.runJob('sendSignInCode', { email: owner.email, purpose: 'sign_in', locale: 'en' });
  });

  test('has a row in every table that refers to a user', async () => {
    const tables = await readOwnedRows(server, owner.id);

    expect(tables.filter(({ rows }) => rows.length === 0)).toEqual([]);
  });

  test('leaves no trace once it is deleted and the job has run', async () => {
    await owner.delete('/me');
    await server.runQueuedJobs();

    expect(await findTablesContaining([owner.id, owner.email, SECRET])).toEqual([]);
  });
});

test("deleting an account leaves another user's rows as they were", async () => {
  const { owner } = await createOwnerData(server);
  const { owner: otherOwner } = await createOwnerData(server);
  const otherRows = await readOwnedRows(server, otherOwner.id);

  await owner.delete('/me');
  await server.runQueuedJobs();

  expect(await readOwnedRows(server, otherOwner.id)).toEqual(otherRows);
});

test('deletion closes every way in before the job runs', async () => {
  const user = await server.createUser({ password: OWNER_PASSWORD });
  const socket = await user.connectSocket();

  await user.delete('/me');

  const replies = await Promise.all([
    user.get('/me'),
    server.guest.post('/auth/refresh', { refreshToken: user.refreshToken }),
    server.guest.post('/auth/login', { email: user.email, password: OWNER_PASSWORD }),
  ]);
  expect(replies.map((reply) => reply.status)).toEqual([401, 401, 401]);
  await waitUntil(() => socket.disconnected);
});

test('the same identity gets a new account right after a deletion', async () => {
  const signIn = async () =>
    (await server.guest.post('/auth/login', { idToken: await server.issuer.buildIdToken() })).body;
  const { accessToken, user } = await signIn();

  await server.createClient(() => accessToken).delete('/me');

  expect((await signIn()).user.id).not.toBe(user.id);
});
