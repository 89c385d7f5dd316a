import { changeStorageUsage } from '../../../backend/src/lib/quotas/storage.js';
import { useTestServer } from '../../support/testServer.js';

const FREE_STORAGE_BYTES = 52_428_800;

const server = useTestServer();

beforeEach(() => server.clock.set('2026-03-14T23:59:00Z'));

function spendQuota({ id }, kind, { operation = async () => 'answer', onceKey } = {}) {
  return server.services.quotas.spend({ id, tier: 'free' }, kind, operation, { onceKey });
}

async function countGranted(callCount, spend) {
  const calls = Array.from({ length: callCount }, (_, index) => spend(index));
  const outcomes = await Promise.allSettled(calls);
  return outcomes.filter(({ status }) => status === 'fulfilled').length;
}

const readQuota = async (user) => (await user.get('/quota')).body.quota;

function changeStorage({ id }, deltaBytes, tier = 'free') {
  return server.db.transaction((transaction) =>
    changeStorageUsage(transaction, { id, tier }, deltaBytes),
  );
}

test('GET /quota reports the counts, the limits and the next UTC midnight', async () => {
  const user = await server.createUser();
  await spendQuota(user, 'search');

  expect(await readQuota(user)).toEqual({
    date: '2026-03-14',
    searchCount: 1,
    prepCount: 0,
    dbQueryCount: 0,
    limits: { search: 50, prep: 20, dbQuery: 200 },
    resetsAt: '2026-03-15T00:00:00.000Z',
  });
});

test('a subscriber has the higher limits', async () => {
  const user = await server.createUser({ tier: 'subscriber' });

  expect((await readQuota(user)).limits).toEqual({ search: 500, prep: 200, dbQuery: 5000 });
});

test('300 simultaneous queries from a free user are granted exactly 200', async () => {
  const user = await server.createUser();

  expect(await countGranted(300, () => spendQuota(user, 'dbQuery'))).toBe(200);
  expect((await readQuota(user)).dbQueryCount).toBe(200);
});

test('a failed operation costs nothing', async () => {
  const user = await server.createUser();
  const operation = () => Promise.reject(new Error('query failed'));

  await expect(spendQuota(user, 'search', { operation })).rejects.toThrow('query failed');

  expect((await readQuota(user)).searchCount).toBe(0);
});

test('the limit resets at 00:00 UTC', async () => {
  const user = await server.createUser();
  await countGranted(20, () => spendQuota(user, 'prep'));

  server.clock.set('2026-03-14T23:59:59.999Z');
  await expect(spendQuota(user, 'prep')).rejects.toMatchObject({
    code: 'quota_exceeded',
    details: { kind: 'prep', limit: 20, resetsAt: new Date('2026-03-15T00:00:00Z') },
  });
  server.clock.advance(1);
  expect(await spendQuota(user, 'prep')).toBe('answer');
});

test('simultaneous uses of one once-a-day key count once', async () => {
  const user = await server.createUser();

  expect(await countGranted(30, () => spendQuota(user, 'prep', { onceKey: 7 }))).toBe(30);
  expect((await readQuota(user)).prepCount).toBe(1);
});

test('at the limit, a counted key stays free and a new key is refused', async () => {
  const user = await server.createUser();
  await countGranted(20, (index) => spendQuota(user, 'prep', { onceKey: index }));

  expect(await spendQuota(user, 'prep', { onceKey: 0 })).toBe('answer');
  await expect(spendQuota(user, 'prep', { onceKey: 20 })).rejects.toMatchObject({
    code: 'quota_exceeded',
  });
});

test('one byte over the storage limit is refused and not recorded', async () => {
  const user = await server.createUser();
  await changeStorage(user, FREE_STORAGE_BYTES);

  await expect(changeStorage(user, 1)).rejects.toMatchObject({
    code: 'storage_exceeded',
    details: { limitBytes: 52_428_800, requiredBytes: 52_428_801 },
  });
  expect((await user.get('/me')).body.user.storageUsedBytes).toBe(52_428_800);
});

test('a lapsed subscriber over the free limit can still free storage', async () => {
  const user = await server.createUser();
  await changeStorage(user, 100_000_000, 'subscriber');

  await changeStorage(user, -1);

  expect((await user.get('/me')).body.user.storageUsedBytes).toBe(99_999_999);
});
