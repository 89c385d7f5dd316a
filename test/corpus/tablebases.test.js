import { getGameStatus, playUci } from '@rookscout/core/chess/rules.js';
import { describeWithCorpus, resolveCorpusPath } from '../support/corpus.js';
import { listDifferences, readExpectedEndings } from '../support/expectedEndings.js';
import { runAdmin } from '../support/runAdmin.js';
import { useTestServer } from '../support/testServer.js';

const BUILD_TIMEOUT_MS = 20 * 60_000;
// The benchmark compares all tables, which takes minutes.
const GENERATED_TABLES = ['KPvK', 'KBNvK', 'KQvKR', 'KRvKP'];

describeWithCorpus('tablebases', () => {
  const syzygyPath = resolveCorpusPath('tablebase/syzygy');
  const endings = readExpectedEndings();
  const rookBishopEndings = endings.filter(({ table }) => table === 'KRBvKR');
  const server = useTestServer({ environment: { SYZYGY_PATH: syzygyPath } });
  const lookUpPosition = (fen) => server.services.tablebases.lookUpPosition(fen);

  async function compareEndings(expectedEndings, fields) {
    const differences = [];
    for (const ending of expectedEndings) {
      differences.push(...listDifferences(ending, await lookUpPosition(ending.fen), fields));
    }
    return differences;
  }

  const findLongWin = () => rookBishopEndings.find(({ wdl, dtz }) => wdl === 2 && dtz > 90);

  test('results and distances to zeroing agree for every move of all 1,532 positions', async () => {
    expect(endings).toHaveLength(1532);
    expect(await compareEndings(endings, ['wdl', 'dtz'])).toEqual([]);
  });

  test(
    'generated distances to mate agree for every move of four endings',
    async () => {
      await server.services.tableBuilder.buildTables(GENERATED_TABLES);
      const smallEndings = endings.filter(({ table }) => GENERATED_TABLES.includes(table));

      expect(smallEndings).toHaveLength(138);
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

  test('tablebases verify accepts every file, by its own checksum and by the list', async () => {
    const command = ['tablebases', 'verify', resolveCorpusPath('tablebase/SHA256SUMS')];
    const result = await runAdmin(server.databaseUrl, command, { SYZYGY_PATH: syzygyPath });

    expect(result).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Intact files: 81'),
    });
  });
});
