import { START_FEN } from '@rookscout/core/chess/fen.js';
import { DAY_MS } from '@rookscout/core/time.js';
import { countedUses } from '../../../backend/db/schema/quotas.js';
import { useTestServer } from '../../support/testServer.js';
import { sendCall } from '../access/calls.js';

const FREE_SEARCH_LIMIT = 50;
const COUNTED_CALLS = [
  ['GET /explorer', { query: { fen: START_FEN } }],
  ['GET /master-games', { query: { event: 'Open' } }],
  ['GET /players', { query: { name: 'Doe' } }],
  ['POST /players/match', { body: { entries: [{ name: 'Doe, Ada' }] } }],
];

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

const buildHeaders = (key) => ({ 'idempotency-key': key });

function searchPlayers(name, key, client = user) {
  return client.get('/players', { query: { name }, headers: buildHeaders(key) });
}

async function readTotalCount(client = user) {
  const { quota } = (await client.get('/quota')).body;
  return quota.searchCount + quota.dbQueryCount;
}

test.each(COUNTED_CALLS)('%s counts once for one idempotency key', async (routeName, call) => {
  await sendCall(user, routeName, { ...call, headers: buildHeaders('a') });
  const { status } = await sendCall(user, routeName, { ...call, headers: buildHeaders('a') });

  expect([status, await readTotalCount()]).toEqual([200, 1]);
});

test.each(COUNTED_CALLS)('%s counts each time without a key', async (routeName, call) => {
  await sendCall(user, routeName, call);
  await sendCall(user, routeName, call);

  expect(await readTotalCount()).toBe(2);
});

test('simultaneous calls with one key are all answered, and count once', async () => {
  const replies = await Promise.all(Array.from({ length: 20 }, () => searchPlayers('Doe', 'a')));

  expect(replies.map(({ status }) => status)).toEqual(Array(20).fill(200));
  expect(await readTotalCount()).toBe(1);
});

test('a key does not pay for another URL', async () => {
  await searchPlayers('Doe', 'a');
  await searchPlayers('Roe', 'a');

  expect(await readTotalCount()).toBe(2);
});

test('a key does not pay for another body', async () => {
  for (const name of ['Doe, Ada', 'Roe, Ben']) {
    await user.post('/players/match', { entries: [{ name }] }, { headers: buildHeaders('a') });
  }

  expect(await readTotalCount()).toBe(2);
});

test('a key does not pay for another user', async () => {
  const otherUser = await server.createUser();
  await searchPlayers('Doe', 'a');

  await searchPlayers('Doe', 'a', otherUser);

  expect(await readTotalCount(otherUser)).toBe(1);
});

test('a key does not pay for another day', async () => {
  await searchPlayers('Doe', 'a');
  server.clock.advance(DAY_MS);

  await searchPlayers('Doe', 'a');

  expect(await readTotalCount()).toBe(1);
});

test("the day's last search can be repeated at the limit, and a new one cannot", async () => {
  const keys = Array.from({ length: FREE_SEARCH_LIMIT }, (_, index) => `key${index}`);
  await Promise.all(keys.map((key) => searchPlayers('Doe', key)));

  const replies = [await searchPlayers('Doe', keys.at(-1)), await searchPlayers('Doe', 'new')];

  expect(replies.map(({ status }) => status)).toEqual([200, 429]);
});

test('a key of over 255 characters is refused', async () => {
  expect((await searchPlayers('Doe', 'a'.repeat(256))).body.error).toBe('invalid_request');
});

test("the purge job removes earlier days' keys", async () => {
  await searchPlayers('Doe', 'a');
  server.clock.advance(DAY_MS);

  await server.runJob('purgeExpiredRows');

  expect(await server.db.$count(countedUses)).toBe(0);
});
