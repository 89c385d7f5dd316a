import { sumChunkBytes } from '@rookscout/core/masters/pack/packFormat.js';
import { z } from 'zod';
import { buildPack, DEFAULT_MAX_GAMES } from '../lib/offlinePack/buildPack.js';
import { parseInput } from '../lib/validation.js';
import { createThreadsOption, formatCount } from './games.js';
import { withProgressBar } from './progressBar.js';

const GameCountSchema = z.coerce.number().int().positive();

const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(1)} MB`;

function describeDownload({ newChunks, isNewBase }) {
  if (isNewBase) return 'The base is new: devices download the whole pack.';
  if (newChunks.length === 0) return 'Nothing has changed since this version.';
  return `Devices with the previous version download ${formatMegabytes(sumChunkBytes(newChunks))}.`;
}

async function buildNextVersion(services, { rebuild, maxGames, threads }) {
  const options = { isRebuild: rebuild, maxGames, threadCount: threads };
  const result = await withProgressBar((onProgress) =>
    buildPack(services, { ...options, onProgress }),
  );
  if (!result.pack) {
    console.log('The master database has no games, so the pack is withdrawn.');
    return;
  }
  const { version, gameCount, sizeBytes } = result.pack;
  console.log(`Version ${version}: ${formatCount(gameCount)} games, ${formatMegabytes(sizeBytes)}`);
  console.log(describeDownload(result));
}

export function registerPackCommands(program, withServices) {
  program
    .command('pack')
    .description("manage the subscribers' offline database")
    .command('build')
    .description('publish the games and players added since the last build')
    .option('--rebuild', 'start a new base, which devices download in full')
    .option(
      '--max-games <count>',
      `the most games in a new base (default: ${DEFAULT_MAX_GAMES})`,
      (value) => parseInput(GameCountSchema, value, '--max-games'),
    )
    .addOption(createThreadsOption())
    .action(withServices(buildNextVersion));
}
