import { AppError } from '@rookscout/core/contracts/errors.js';
import { SPEEDS } from '@rookscout/core/masters/facets.js';
import { countGames } from '@rookscout/core/masters/index/manifest.js';
import { Option } from 'commander';
import { z } from 'zod';
import { expandDirectories } from '../lib/files/expandDirectories.js';
import {
  getDefaultSource,
  listSources,
  loadGameFiles,
  unloadSource,
} from '../lib/masters/sources.js';
import { readManifest } from '../lib/masters/updateDatabase.js';
import { parseInput } from '../lib/validation.js';
import { withProgressBar } from './progressBar.js';

const ThreadCountSchema = z.coerce.number().int().min(1).max(256);
const SourceNameSchema = z.string().min(1).max(255);

export const createThreadsOption = () =>
  new Option('--threads <count>', 'worker threads (default: one per core)').argParser((value) =>
    parseInput(ThreadCountSchema, value, '--threads'),
  );

export const formatCount = (count) => count.toLocaleString('en-US');

async function printTotal(pool) {
  const { segments } = await readManifest(pool);
  console.log(`Games in the database: ${formatCount(countGames(segments))}`);
}

function printLoadReport({ added, removed, duplicates, skipped, problems, emptyInputNames }) {
  console.log(`Added: ${formatCount(added)}`);
  if (removed > 0) console.log(`Removed: ${formatCount(removed)}`);
  console.log(`Duplicates dropped: ${formatCount(duplicates)}`);
  console.log(`Skipped: ${formatCount(skipped)}`);
  for (const name of emptyInputNames) console.log(`No games in ${name}`);
  for (const [code, { count, examples }] of Object.entries(problems)) {
    console.log(`  ${code.replaceAll('_', ' ')}: ${formatCount(count)}`);
    for (const { fileName, gameNumber, text } of examples) {
      console.log(`    ${fileName}, game ${gameNumber}${text ? `: ${JSON.stringify(text)}` : ''}`);
    }
    if (count > examples.length) {
      console.log(`    and ${formatCount(count - examples.length)} more`);
    }
  }
}

function printSharedSources(filePaths, previousSources) {
  const sourceNames = new Set(previousSources.map(({ name }) => name));
  for (const filePath of filePaths) {
    const name = getDefaultSource(filePath);
    if (sourceNames.has(name)) {
      console.log(
        `${filePath} joined the existing source ${name}, which is unloaded as a whole. --source names a separate one.`,
      );
    }
    sourceNames.add(name);
  }
}

async function loadGames({ db, pool }, inputPaths, { source, speed, replace, threads }) {
  const filePaths = await expandDirectories(inputPaths, '.pgn');
  if (replace && !source) throw new AppError('invalid_request', '--replace requires --source');
  const options = { filePaths, source, speed, isReplacement: replace, threadCount: threads };
  const previousSources = await listSources(db);
  printLoadReport(
    await withProgressBar((onProgress) => loadGameFiles(pool, { ...options, onProgress })),
  );
  if (!source) printSharedSources(filePaths, previousSources);
  await printTotal(pool);
}

async function unloadGames({ pool }, source, { threads }) {
  const removedCount = await withProgressBar((onProgress) =>
    unloadSource(pool, { source, threadCount: threads, onProgress }),
  );
  console.log(`Removed: ${formatCount(removedCount)}`);
  await printTotal(pool);
}

async function printSources({ db, pool }) {
  for (const { name, gameCount } of await listSources(db)) {
    console.log(`${formatCount(gameCount).padStart(12)}  ${name}`);
  }
  await printTotal(pool);
}

export function registerGameCommands(program, withServices) {
  const command = program.command('games').description('manage the master database');
  command
    .command('load <files...>')
    .description('add the games of .pgn, .zst, .gz or .zip files, without duplicates')
    .option(
      '--source <name>',
      "the games' source (default: each file's name, without its directory)",
      (value) => parseInput(SourceNameSchema, value, '--source'),
    )
    .option('--replace', "remove the source's games that these files do not contain")
    .addOption(new Option('--speed <speed>', "override the games' speed").choices(SPEEDS))
    .addOption(createThreadsOption())
    .action(withServices(loadGames));
  command
    .command('unload <source>')
    .description('remove a source, and its games that no other source contains')
    .addOption(createThreadsOption())
    .action(withServices(unloadGames));
  command
    .command('sources')
    .description('list the sources and their game counts')
    .action(withServices(printSources));
}
