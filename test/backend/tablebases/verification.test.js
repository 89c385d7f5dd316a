import { mkdtempSync } from 'node:fs';
import { copyFile, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MINUTE_MS } from '@rookscout/core/time.js';
import { damagedSyzygyFiles, intactSyzygyFiles } from '../../../backend/db/schema/tablebases.js';
import { createSyzygySource } from '../../../backend/src/lib/tablebases/syzygy/syzygySource.js';
import { runAdmin } from '../../support/runAdmin.js';
import { useTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { BLOCK_SIZE, ROOK_WIN_FEN, writeRookTable } from './rookTable.js';

const LARGE_TABLE = { blockCount: 600 };

const directory = mkdtempSync(path.join(tmpdir(), 'rookscout-syzygy-'));
const tablePath = path.join(directory, 'KRvK.rtbw');
const environment = { SYZYGY_PATH: directory };
let loggedErrors;
let source;
const server = useTestServer({
  environment,
  logger: { info() {}, error: (message) => loggedErrors.push(message) },
});

const probeResult = async () => (await source.probeWithMoves(ROOK_WIN_FEN)).values[0].wdl;
const runCommand = (...command) =>
  runAdmin(server.databaseUrl, ['tablebases', ...command], environment);

/** Turns every win into a draw, and leaves the file's structure valid. */
async function damageValues() {
  const bytes = await readFile(tablePath);
  await writeFile(tablePath, bytes.fill(0, bytes.length - 16 - BLOCK_SIZE, bytes.length - 16));
}

beforeEach(async () => {
  loggedErrors = [];
  source ??= createSyzygySource(server.services);
  await server.db.delete(intactSyzygyFiles);
  await server.db.delete(damagedSyzygyFiles);
  await writeRookTable(directory);
  server.clock.advance(MINUTE_MS);
});
afterAll(() => Promise.all([source.close(), rm(directory, { recursive: true })]));

test('a small intact file answers the first request', async () => {
  expect(await probeResult()).toBe(2);
});

test('a directory that cannot be read is logged, and the others still answer', async () => {
  const missingDirectory = path.join(directory, 'unmounted');
  const settings = { syzygyPath: [missingDirectory, directory].join(path.delimiter) };
  const partialSource = createSyzygySource({ ...server.services, settings });
  const { values } = await partialSource.probeWithMoves(ROOK_WIN_FEN).finally(partialSource.close);

  expect(values[0].wdl).toBe(2);
  expect(loggedErrors).toEqual([expect.stringContaining(`skipped ${missingDirectory}`)]);
});

test('a damaged file gives no result, and is logged', async () => {
  await damageValues();

  expect(await probeResult()).toBeNull();
  expect(loggedErrors).toEqual([`${tablePath} is damaged: its checksum or name does not match`]);
});

test('damage after verification gives no result, and withdraws the file', async () => {
  await server.runJob('verifyNewSyzygyFiles');
  await damageValues();

  expect(await probeResult()).toBeNull();
  expect(loggedErrors[0]).toBe(`${tablePath} is damaged: page 0 changed after verification`);
  await waitUntil(async () => (await server.db.$count(damagedSyzygyFiles)) === 1);
});

test('a file that is downloaded again, with its old size and time, returns to service', async () => {
  await damageValues();
  await utimes(tablePath, 1, 1);
  await probeResult();
  await writeRookTable(directory);
  await utimes(tablePath, 1, 1);
  server.clock.advance(MINUTE_MS);

  expect(await probeResult()).toBe(2);
});

test('a large file is reported as being prepared until it is verified', async () => {
  await writeRookTable(directory, LARGE_TABLE);

  expect((await server.services.tablebases.lookUpPosition(ROOK_WIN_FEN)).isPreparing).toBe(true);
  await waitUntil(async () => (await probeResult()) === 2);
});

test('a large damaged file stops being prepared, and gives no result', async () => {
  await writeRookTable(directory, LARGE_TABLE);
  await damageValues();
  await waitUntil(async () => !(await source.probeWithMoves(ROOK_WIN_FEN)).isPreparing);

  expect(await probeResult()).toBeNull();
});

test('the worker verifies a large file ahead of the first request', async () => {
  await writeRookTable(directory, LARGE_TABLE);
  await server.runJob('verifyNewSyzygyFiles');

  expect(await probeResult()).toBe(2);
});

describe('tablebases verify', () => {
  test('names a damaged file without a list, and leaves it out of the coverage', async () => {
    await damageValues();
    const { exitCode, stdout } = await runCommand('verify');

    expect(exitCode).toBe(1);
    expect(stdout).toContain('Damaged, and no longer used: KRvK.rtbw');
    expect(stdout).toContain('3 pieces, Syzygy results: 0 of 5');
  });

  test('names a file that holds another table', async () => {
    const misnamedPath = path.join(directory, 'KQvK.rtbw');
    await copyFile(tablePath, misnamedPath);
    const { stdout } = await runCommand('verify').finally(() => rm(misnamedPath));

    expect(stdout).toContain('Damaged, and no longer used: KQvK.rtbw');
  });

  test('withdraws a file that differs from the list, until it passes', async () => {
    const listPath = path.join(directory, 'MD5SUMS');
    await writeFile(listPath, `${'0'.repeat(32)}  KRvK.rtbw`);
    await runCommand('verify', listPath);
    expect(await probeResult()).toBeNull();

    await runCommand('verify');
    server.clock.advance(MINUTE_MS);
    expect(await probeResult()).toBe(2);
  });
});
