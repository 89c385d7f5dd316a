import { Option } from 'commander';
import { expandDirectories } from '../lib/files/expandDirectories.js';
import { loadRatingLists } from '../lib/players/loadRatingLists.js';
import { replacePublicLinks } from '../lib/players/playerLinks.js';
import { RATING_TYPES } from '../lib/players/ratingListFormat.js';
import { withFileProgressBar } from './progressBar.js';

async function loadPlayers({ db }, inputPaths, { type }) {
  const filePaths = await expandDirectories(inputPaths, '.txt');
  const reports = await withFileProgressBar('Reading players', filePaths, (onBytesRead) =>
    loadRatingLists(db, { filePaths, ratingType: type, onBytesRead }),
  );
  for (const { name, playerCount, changedCount, unreadableLines } of reports) {
    console.log(`${name}: ${playerCount} players, ${changedCount} new or changed`);
    if (unreadableLines.length > 0) {
      console.log(`  Skipped lines that do not fit the columns: ${unreadableLines.join(', ')}`);
    }
  }
}

async function loadLinks({ db }, filePath) {
  console.log(`Public links: ${await replacePublicLinks(db, filePath)}`);
}

export function registerPlayerCommands(program, withServices) {
  const command = program.command('players').description('load rating lists and linked accounts');
  command
    .command('load <files...>')
    .description("load FIDE's TXT rating lists, separate or combined (.txt, .zip, .gz, .zst)")
    .addOption(
      new Option('--type <type>', 'the time control, if the file name does not say').choices(
        RATING_TYPES,
      ),
    )
    .action(withServices(loadPlayers));
  command
    .command('load-links <file>')
    .description('replace the public linked accounts with CSV rows of FIDE id, site and handle')
    .action(withServices(loadLinks));
}
