import { fileURLToPath } from 'node:url';
import { loadGameFiles } from '../../backend/src/lib/masters/sources.js';
import { readManifest, SAMPLE_SOURCE } from '../../backend/src/lib/masters/updateDatabase.js';

const SAMPLE_PATH = fileURLToPath(new URL('../sample/games.pgn', import.meta.url));

/** Seeds only a database that never had games, so that an unloaded sample stays unloaded. */
export async function seedGames({ pool }) {
  if ((await readManifest(pool)).revision > 0) return;
  await loadGameFiles(pool, { filePaths: [SAMPLE_PATH], source: SAMPLE_SOURCE, threadCount: 1 });
}
