import { eq, sql } from 'drizzle-orm';
import { dtmBlocks, dtmTables } from '../../../backend/db/schema/tablebases.js';
import { listBuiltNames } from '../../../backend/src/lib/tablebases/dtm/blockStore.js';
import { queueMissingTables } from '../../../backend/src/lib/tablebases/dtm/buildQueue.js';
import { listDependencies, listTableNames } from '../../../backend/src/lib/tablebases/material.js';
import { runAdmin } from '../../support/runAdmin.js';
import { useTestServer } from '../../support/testServer.js';

const TWO_KNIGHTS_FEN = 'k7/3N4/1K6/3N4/8/8/8/8 w - - 0 1';

const loggedErrors = [];
const server = useTestServer({
  logger: { info() {}, error: (message) => loggedErrors.push(message) },
});
const lookUpPosition = (fen) => server.services.tablebases.lookUpPosition(fen);
const buildTables = (names, options) => server.services.tableBuilder.buildTables(names, options);

async function listQueuedNames() {
  const { rows } = await server.db.execute(
    sql`SELECT key FROM graphile_worker.jobs ORDER BY priority, run_at`,
  );
  return rows.map(({ key }) => key.split(' ')[1]);
}

beforeEach(() => server.db.delete(dtmTables));

test('there are as many tables of each size as Syzygy has', () => {
  const counts = [3, 4, 5, 6, 7].map((pieceCount) => listTableNames(pieceCount).length);

  expect(counts).toEqual([5, 30, 110, 365, 1001]);
});

test('a table depends on its captures, its promotions and its capturing promotions', () => {
  expect(listDependencies('KRvKP').sort().join(' ')).toBe(
    'KBvK KNvK KPvK KQvK KQvKR KRvK KRvKB KRvKN KRvKR',
  );
});

test('start-up queues each table of up to 4 pieces once, those of 3 first', async () => {
  await queueMissingTables(server.services);
  await queueMissingTables(server.services);
  const names = await listQueuedNames();

  expect(names).toHaveLength(35);
  expect(names.slice(0, 5)).toEqual(['KQvK', 'KRvK', 'KBvK', 'KNvK', 'KPvK']);
});

test('a requested table is reported as being prepared, and goes first in the queue', async () => {
  await queueMissingTables(server.services);

  expect(await lookUpPosition(TWO_KNIGHTS_FEN)).toMatchObject({ dtm: null, isPreparing: true });
  expect((await listQueuedNames())[0]).toBe('KNNvK');
});

test('the job makes its table available', async () => {
  await server.runJob('buildDtmTable', { name: 'KNNvK' });

  expect(await lookUpPosition(TWO_KNIGHTS_FEN)).toMatchObject({ dtm: 1, isPreparing: false });
});

test('concurrent builds generate a table once', async () => {
  const generatingBuilds = new Set();
  await Promise.all(
    [1, 2].map((id) => buildTables(['KRvK'], { onProgress: () => generatingBuilds.add(id) })),
  );

  expect(generatingBuilds.size).toBe(1);
});

test('an aborted build stores nothing of its table', async () => {
  await buildTables(['KBvK']);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(buildTables(['KBBvK'], options)).rejects.toThrow('aborted');
  expect([...(await listBuiltNames(server.db))]).toEqual(['KBvK']);
});

test('a damaged block gives no answer, and is logged', async () => {
  await buildTables(listTableNames(3));
  const data = sql`set_byte(data, 40, get_byte(data, 40) # 1)`;
  await server.db.update(dtmBlocks).set({ data }).where(eq(dtmBlocks.tableName, 'KQvK'));

  expect((await lookUpPosition('8/8/8/4k3/8/8/8/KQ6 w - - 0 1')).category).toBeNull();
  expect(loggedErrors).toContain('Block 0 of the table KQvK is damaged');
});

describe('tablebases build', () => {
  const runBuild = (selection) => runAdmin(server.databaseUrl, ['tablebases', 'build', selection]);

  test('resumes with the missing tables, and shows progress', async () => {
    await buildTables(['KQvK', 'KRvK']);
    const { stdout, stderr } = await runBuild('kvkp');

    expect(stdout).toBe('Tables built: 3\n');
    expect(stderr).toContain('KPvK (3/3)');
  });

  test('refuses more than 5 pieces', async () => {
    expect(await runBuild('KRPPvKR')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Cannot build "KRPPvKR"'),
    });
  });
});
