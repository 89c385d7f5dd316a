import { loadPuzzleFiles } from '../../backend/src/lib/puzzles/loadPuzzles.js';
import { describeWithCorpus, resolveCorpusPath } from '../support/corpus.js';
import { useTestServer } from '../support/testServer.js';

describeWithCorpus('Lichess puzzle files', () => {
  const server = useTestServer();

  test.each([
    ['lichess-9col.csv', 5000],
    ['lichess-10col.csv', 1992],
    ['lichess-10col-noheader.csv', 2691],
    ['lichess-11col-dailydate.csv', 1499],
  ])('%s loads %i puzzles', async (fileName, loadedCount) => {
    const filePaths = [resolveCorpusPath('puzzles', fileName)];
    expect(await loadPuzzleFiles(server.db, { filePaths })).toMatchObject([
      { loadedCount, problems: [] },
    ]);
  });
});
