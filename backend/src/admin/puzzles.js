import { expandDirectories } from '../lib/files/expandDirectories.js';
import { loadPuzzleFiles } from '../lib/puzzles/loadPuzzles.js';
import { withFileProgressBar } from './progressBar.js';

async function loadPuzzles({ db }, inputPaths, { replace }) {
  const filePaths = await expandDirectories(inputPaths, '.csv');
  const reports = await withFileProgressBar('Reading puzzles', filePaths, (onBytesRead) =>
    loadPuzzleFiles(db, { filePaths, isReplacement: replace, onBytesRead }),
  );
  for (const { name, loadedCount, skippedCount, problems } of reports) {
    console.log(`${name}: ${loadedCount} puzzles, ${skippedCount} rows skipped`);
    for (const problem of problems) console.log(`  ${problem}`);
  }
}

export function registerPuzzleCommands(program, withServices) {
  program
    .command('puzzles')
    .description('manage the puzzles')
    .command('load <files...>')
    .description("add or update puzzles from Lichess's CSV (.csv, .zst, .gz, .zip)")
    .option('--replace', 'remove the puzzles that these files do not contain')
    .action(withServices(loadPuzzles));
}
