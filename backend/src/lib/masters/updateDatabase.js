// Every change to the master database is one transaction, and changes run one at a time. Readers
// see the previous state until it commits, and a killed process leaves nothing behind.
import { decodeManifest, encodeManifest } from '@rookscout/core/masters/index/manifest.js';
import { MANIFEST_KEY } from '@rookscout/core/masters/index/rowKeys.js';
import { eq } from 'drizzle-orm';
import { masterIndex, masterSources } from '../../../db/schema/masters.js';
import { linkNames } from '../players/linkNames.js';
import { NameTotals } from './loading/NameTotals.js';
import { createPostgresStore } from './postgresStore.js';
import { withClientTransaction } from './transaction.js';
import { withWorkerPool } from './workerPool.js';

/** While a source has this name, the app says that the database includes invented games. */
export const SAMPLE_SOURCE = 'sample';

const BEGIN_UPDATE =
  "BEGIN; SELECT pg_advisory_xact_lock(hashtext('master_database')); SET LOCAL jit = off";

export async function readManifest(connection) {
  const rows = await createPostgresStore(connection).readIndexRows([MANIFEST_KEY]);
  return decodeManifest(rows.get(MANIFEST_KEY));
}

async function finishUpdate({ client, db, manifest, nameTotals }) {
  const hasSampleGames =
    (await db.$count(masterSources, eq(masterSources.name, SAMPLE_SOURCE))) > 0;
  const data = encodeManifest({ ...manifest, revision: manifest.revision + 1, hasSampleGames });
  await db
    .insert(masterIndex)
    .values({ id: MANIFEST_KEY, data })
    .onConflictDoUpdate({ target: masterIndex.id, set: { data } });
  const nameIds = await nameTotals.save(client);
  // New statistics make running servers replan queries that they prepared for smaller tables.
  await client.query(`SET LOCAL default_statistics_target = 2;
    ANALYZE master_games (id), master_index (id), master_names, master_events;
    RESET default_statistics_target`);
  await linkNames(db, nameIds);
}

/** `operation(update)` changes the tables through `update.client`, and `update.manifest` in place. */
export function updateDatabase(pool, { threadCount, onProgress = () => {} }, operation) {
  return withClientTransaction(pool, BEGIN_UPDATE, ({ client, db }) =>
    withWorkerPool(threadCount, async (workers) => {
      const storedManifest = await readManifest(client);
      const update = {
        client,
        db,
        workers,
        onProgress,
        store: createPostgresStore(client),
        manifest: { ...storedManifest },
        nameTotals: new NameTotals(),
      };
      const result = await operation(update);
      if (update.manifest.segments !== storedManifest.segments) await finishUpdate(update);
      return result;
    }),
  );
}
