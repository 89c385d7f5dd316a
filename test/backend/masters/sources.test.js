import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { planMerge } from '../../../backend/src/lib/masters/indexing/segmentPlan.js';
import {
  listSources,
  loadGameFiles,
  replaceSource,
  unloadSource,
} from '../../../backend/src/lib/masters/sources.js';
import { buildPack } from '../../../backend/src/lib/offlinePack/buildPack.js';
import { buildPgn } from '../../support/masterGames.js';
import { runAdmin } from '../../support/runAdmin.js';
import { useTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

// Both hold the text "1. e4 e5 1-0".
const ZSTD_FILE = Buffer.from('KLUv/QRYYQAAMS4gZTQgZTUgMS0wezhHpg==', 'base64');
const ZIP_FILE = Buffer.from(
  'UEsDBBQAAAAIAKNuKF4wWLAFDgAAAAwAAAAFAAAAYS5wZ24z1FNINVFINVUw1DUAAFBLAQIUAxQAAAAIAKNuKF4wWLAFDgAAAAwAAAAFAAAAAAAAAAAAAACAAQAAAABhLnBnblBLBQYAAAAAAQABADMAAAAxAAAAAAA=',
  'base64',
);

const server = useTestServer();
let directory;

const replace = (source, ...pgns) =>
  replaceSource(server.services.pool, { source, pgn: pgns.join('') });
const unload = (source) => unloadSource(server.services.pool, { source, threadCount: 1 });
const listGames = async () => (await server.services.masters.searchGames({ fen: START_FEN })).games;
const listFirstMoves = async () => (await listGames()).map(({ san }) => san).sort();

async function writeInput(fileName, content) {
  await writeFile(path.join(directory, fileName), content);
  return path.join(directory, fileName);
}

async function loadFile(fileName, content) {
  return loadGameFiles(server.services.pool, {
    filePaths: [await writeInput(fileName, content)],
    threadCount: 1,
  });
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'rookscout-test-'));
});
afterEach(async () => {
  for (const { name } of await listSources(server.db)) await unload(name);
});
afterAll(() => rm(directory, { recursive: true }));

test('compressed files are loaded', async () => {
  const filePaths = [
    await writeInput('a.pgn.gz', gzipSync('1. e4 e5 1-0')),
    await writeInput('b.pgn.zst', ZSTD_FILE),
    await writeInput('c.zip', ZIP_FILE),
  ];
  const report = await loadGameFiles(server.services.pool, { filePaths, threadCount: 1 });
  expect(report).toMatchObject({ added: 1, duplicates: 2, skipped: 0 });
});

test('a Windows-1252 file keeps its names', async () => {
  await loadFile('old.pgn', Buffer.from(buildPgn('1. e4', { White: 'Müller' }), 'latin1'));
  expect((await listGames())[0].white.name).toBe('Müller');
});

test('loading a file twice changes nothing, even if hundreds of games share their moves', async () => {
  const pgn = Array.from({ length: 400 }, (_, index) =>
    buildPgn('1. e4', { White: `Player ${index}` }),
  ).join('');
  expect(await loadFile('draws.pgn', pgn)).toMatchObject({ added: 400, duplicates: 0 });
  expect(await loadFile('draws.pgn', pgn)).toMatchObject({ added: 0, duplicates: 400 });
});

test('a game is a duplicate however its names, date and round are written', async () => {
  const spellings = [
    { White: 'Carlsen, Magnus', WhiteFideId: 1503014, Round: '2.1' },
    { White: 'Carlsen,M', Round: '2' },
    { White: 'Magnus Carlsen (NOR)', Date: '2021.??.??' },
    { White: 'Карлсен', WhiteFideId: 1503014 },
  ];
  const report = await replace('test', ...spellings.map((tags) => buildPgn('1. e4', tags)));
  expect(report).toMatchObject({ added: 1, duplicates: 3 });
});

test.each([
  ['Lindqvist, Alexander', 'Lindqvist,Alexa'],
  ['Orlov, Vladimir', 'Orlov,Vl3'],
  ['Vandenberg, Daniel', 'Van den Berg,D'],
])('a game of "%s" is a duplicate of one of "%s"', async (...names) => {
  const report = await replace('test', ...names.map((White) => buildPgn('1. e4', { White })));
  expect(report).toMatchObject({ added: 1, duplicates: 1 });
});

test('the same moves on another day, in another round or by another player are another game', async () => {
  const changes = [
    {},
    { Date: '2021.05.02' },
    { Round: '2' },
    { WhiteFideId: 2 },
    { Black: 'Beta, Carl' },
  ];
  const pgns = changes.map((tags) => buildPgn('1. e4', { Round: '1', WhiteFideId: 1, ...tags }));
  expect(await replace('test', ...pgns)).toMatchObject({ added: 5, duplicates: 0 });
});

test('unloading a source keeps the games that another source contains', async () => {
  await replace('first', buildPgn('1. e4'), buildPgn('1. d4'));
  await replace('second', buildPgn('1. d4'), buildPgn('1. c4'));
  expect(await unload('first')).toBe(1);
  expect(await listFirstMoves()).toEqual(['c4', 'd4']);
});

test('replacing a source applies corrections and keeps the ids of unchanged games', async () => {
  await replace('round', buildPgn('1. e4'), buildPgn('1. d4'), buildPgn('1. c4'));
  const unchanged = (await listGames()).find(({ san }) => san === 'e4');
  await replace('round', buildPgn('1. e4'), buildPgn('1. d4', { WhiteElo: 2500 }));
  expect(await listGames()).toMatchObject([{ san: 'd4', white: { rating: 2500 } }, unchanged]);
});

test('a truncated archive is refused by name', async () => {
  await expect(loadFile('cut.pgn.gz', gzipSync(buildPgn('1. e4')).subarray(0, -9))).rejects.toThrow(
    'cut.pgn.gz is damaged, incomplete or not a .gz file',
  );
});

test('a file without games is refused', async () => {
  await expect(loadFile('notes.pgn', 'Dear arbiter')).rejects.toThrow('Found no game to load');
});

test.each([
  ['empty.pgn', ''],
  ['table.csv', 'id,name\n1,Adler\n'],
])('a replacement is refused if %s has no game', async (fileName, content) => {
  await replace('week', buildPgn('1. e4'), buildPgn('1. d4'));
  const filePaths = [
    await writeInput('a.pgn', buildPgn('1. e4')),
    await writeInput(fileName, content),
  ];
  const options = { filePaths, source: 'week', isReplacement: true, threadCount: 1 };

  await expect(loadGameFiles(server.services.pool, options)).rejects.toThrow(
    `no game in ${fileName}`,
  );
  expect(await listFirstMoves()).toEqual(['d4', 'e4']);
});

test('the command says that a file joins the source of its name', async () => {
  await replace('games.pgn', buildPgn('1. e4'));
  const filePath = await writeInput('games.pgn', buildPgn('1. d4'));
  const { stdout } = await runAdmin(server.databaseUrl, [
    'games',
    'load',
    filePath,
    '--threads',
    '1',
  ]);
  expect(stdout).toContain(`${filePath} joined the existing source games.pgn`);
});

test('a build after the last source is unloaded withdraws the offline pack', async () => {
  await replace('week', buildPgn('1. e4'));
  await buildPack(server.services, { threadCount: 1 });
  await unload('week');

  await buildPack(server.services, { threadCount: 1 });

  expect((await (await server.createUser()).get('/offline-pack')).body).toEqual({ pack: null });
});

test('a load is invisible while it runs, and leaves nothing if its connection dies', async () => {
  const { pool } = server.services;
  await replace('first', buildPgn('1. e4'));
  // The manifest is a load's last write, so locking it holds the load just before its commit.
  const blocker = await pool.connect();
  await blocker.query('BEGIN; SELECT FROM master_index WHERE id = 0 FOR UPDATE');
  const outcome = replace('second', buildPgn('1. d4')).catch(() => 'failed');
  try {
    const blocked = await waitUntil(async () => {
      const text = 'SELECT pid FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))';
      return (await pool.query(text, [blocker.processID])).rows[0];
    });
    expect(await listFirstMoves()).toEqual(['e4']);
    await pool.query('SELECT pg_terminate_backend($1)', [blocked.pid]);
    expect(await outcome).toBe('failed');
  } finally {
    blocker.release(true);
  }
  expect(await listFirstMoves()).toEqual(['e4']);
  expect(await listSources(server.db)).toEqual([{ name: 'first', gameCount: 1 }]);
});

test('the command reports what it skipped, by game number across batches', async () => {
  const longGame = buildPgn(`1. e4 {${'text '.repeat(100_000)}}`);
  const filePath = await writeInput('week.pgn', longGame.repeat(6) + buildPgn('1. d4 d5 2. Ke3'));
  const { stdout } = await runAdmin(server.databaseUrl, [
    'games',
    'load',
    filePath,
    '--threads',
    '1',
  ]);
  expect(stdout.split('\n')).toEqual([
    'Added: 1',
    'Duplicates dropped: 5',
    'Skipped: 1',
    '  illegal move: 1',
    '    week.pgn, game 7: "2. Ke3"',
    'Games in the database: 1',
    '',
  ]);
});

test.each([
  ['a large segment is left alone', [100_000], 8000],
  ['a segment of similar size is absorbed', [1_000_000, 16_000], 24_000],
  ['a merge cascades', [100_000, 16_000], 124_000],
])('merge policy for 8,000 new games: %s', (_, gameCounts, expected) => {
  const segments = gameCounts.map((gameCount) => ({ firstId: 1, gameCount }));
  expect(planMerge(segments, { lastId: 2_000_000, gameCount: 8000 }).range.gameCount).toBe(
    expected,
  );
});
