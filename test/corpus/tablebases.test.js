import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseBoard } from '@rookscout/core/board/boardFen.js';
import { getGameStatus, playUci } from '@rookscout/core/chess/rules.js';
import fc from 'fast-check';
import { countTablePieces, listTableNames } from '../../backend/src/lib/tablebases/material.js';
import { createSyzygyReader } from '../../backend/src/lib/tablebases/syzygy/syzygyReader.js';
import { findTableFiles } from '../../backend/src/lib/tablebases/syzygy/tableDirectory.js';
import { describeWithCorpus, resolveCorpusPath } from '../support/corpus.js';
import { listDifferences, readExpectedEndings } from '../support/expectedEndings.js';
import { runAdmin } from '../support/runAdmin.js';
import { useTestServer } from '../support/testServer.js';

const BUILD_TIMEOUT_MS = 20 * 60_000;

describeWithCorpus('tablebases', () => {
  const syzygyPath = resolveCorpusPath('tablebase/syzygy');
  const checksumPath = resolveCorpusPath('tablebase/SHA256SUMS');
  const endings = readExpectedEndings();
  const rookBishopEndings = endings.filter(({ table }) => table === 'KRBvKR');
  const server = useTestServer({ environment: { SYZYGY_PATH: syzygyPath } });
  const lookUpPosition = (fen) => server.services.tablebases.lookUpPosition(fen);
  let directory;

  beforeEach(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'rookscout-syzygy-'));
  });
  afterEach(() => rm(directory, { recursive: true }));

  async function compareEndings(expectedEndings, fields) {
    const differences = [];
    for (const ending of expectedEndings) {
      differences.push(...listDifferences(ending, await lookUpPosition(ending.fen), fields));
    }
    return differences;
  }

  /** Returns the wdl of each KRBvKR position, read from a copy that `damage(bytes)` returns. */
  async function probeDamagedTable(damage, positions = rookBishopEndings) {
    const filePaths = findTableFiles(syzygyPath);
    const copyPath = path.join(directory, 'KRBvKR.rtbw');
    await writeFile(copyPath, damage(await readFile(filePaths.get('KRBvKR.rtbw'))));
    const reader = createSyzygyReader(filePaths.set('KRBvKR.rtbw', copyPath));
    return positions.map(({ fen }) => reader.probeWithMoves(parseBoard(fen))?.[0].wdl ?? null);
  }

  const findLongWin = () => rookBishopEndings.find(({ wdl, dtz }) => wdl === 2 && dtz > 90);

  test('results and distances to zeroing agree for every move of all 1,532 positions', async () => {
    expect(endings).toHaveLength(1532);
    expect(await compareEndings(endings, ['wdl', 'dtz'])).toEqual([]);
  });

  test(
    'generated distances to mate agree for every move with up to 4 pieces',
    async () => {
      await server.services.tableBuilder.buildTables(listTableNames(4));
      const smallEndings = endings.filter(({ table }) => countTablePieces(table) <= 4);

      expect(smallEndings).toHaveLength(1097);
      expect(await compareEndings(smallEndings, ['wdl', 'dtz', 'dtm'])).toEqual([]);
    },
    BUILD_TIMEOUT_MS,
  );

  test.each(['cursed-win', 'blessed-loss'])('names a %s', async (category) => {
    const { fen } = endings.find(({ tags }) => tags.includes(category));

    expect(await lookUpPosition(fen)).toMatchObject({ category, isDtmExact: false });
  });

  test('the halfmove clock turns a long win into a cursed one', async () => {
    const fen = findLongWin().fen.replace(/0 1$/, '20 60');

    expect(await lookUpPosition(fen)).toMatchObject({ category: 'cursed-win', wdl: 2 });
  });

  test('the best moves of both sides end a long win in checkmate', async () => {
    let { fen } = findLongWin();
    while (getGameStatus(fen) === 'ongoing') {
      fen = playUci(fen, (await lookUpPosition(fen)).moves[0].uci).fen;
    }

    expect(getGameStatus(fen)).toBe('checkmate');
  });

  test('a table without its distance file still gives the result', async () => {
    const answer = await lookUpPosition('8/8/8/4k3/8/8/8/KQRR4 b - - 0 1');

    expect(answer).toMatchObject({ category: 'loss', wdl: -2, dtz: null });
  });

  test.each([
    ['is empty', (bytes) => bytes.subarray(0, 0)],
    ['is truncated', (bytes) => bytes.subarray(0, 1_000_016)],
    ['has a zeroed tail', (bytes) => bytes.fill(0, 1_000_000)],
    ['has a zeroed middle', (bytes) => bytes.fill(0, 500_000, 1_500_000)],
    ['is an error page', () => '<html>Not found</html>'],
  ])('a file that %s gives unknown results and no wrong one', async (_, damage) => {
    const results = await probeDamagedTable(damage);
    const isWrong = (wdl, index) => wdl !== null && wdl !== rookBishopEndings[index].wdl;

    expect(results).toContain(null);
    expect(results.filter(isWrong)).toEqual([]);
  });

  test('no damaged header byte makes the reader throw or leave the range of results', async () => {
    const damageByte = async (offset, value) => {
      const damage = (bytes) => bytes.fill(value, offset, offset + 1);
      const [wdl] = await probeDamagedTable(damage, [findLongWin()]);
      expect([null, -2, -1, 0, 1, 2]).toContain(wdl);
    };
    await fc.assert(fc.asyncProperty(fc.nat(80), fc.nat(255), damageByte), {
      seed: 8,
      numRuns: 40,
    });
  });

  test('a file is out of service from a failed verification until a passed one', async () => {
    async function verifyDirectory(tableDirectory) {
      const environment = { SYZYGY_PATH: tableDirectory };
      await runAdmin(server.databaseUrl, ['tablebases', 'verify', checksumPath], environment);
      server.clock.advance(60_000);
      return (await lookUpPosition(findLongWin().fen)).category;
    }
    await copyFile(path.join(syzygyPath, 'KRvK.rtbw'), path.join(directory, 'KRBvKR.rtbw'));

    expect(await verifyDirectory(directory)).toBeNull();
    expect(await verifyDirectory(syzygyPath)).toBe('win');
  });
});
