import { readManifest } from '../../backend/src/lib/masters/updateDatabase.js';
import { buildPack } from '../../backend/src/lib/offlinePack/buildPack.js';
import { readPack } from '../../backend/src/lib/offlinePack/packStore.js';

/** Packs the freshly seeded sample. After loading real games, run `pack build`. */
export async function seedOfflinePack(services) {
  const { revision, hasSampleGames } = await readManifest(services.pool);
  if (revision === 1 && hasSampleGames && !(await readPack(services.db))) {
    await buildPack(services, { threadCount: 1 });
  }
}
