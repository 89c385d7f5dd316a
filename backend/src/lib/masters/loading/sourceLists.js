// Which games each source contains. Sets of games are flag arrays, indexed by game id.
import { ByteWriter } from '@rookscout/core/masters/bytes.js';
import { flagIdList, listFlaggedIds, writeIdList } from '@rookscout/core/masters/idLists.js';
import { and, eq, gte, lte } from 'drizzle-orm';
import { masterSources } from '../../../../db/schema/masters.js';

/** Deletes a source's row. Returns the flags of the games that only it had, or null if unknown. */
export async function detachSource({ db, manifest }, name) {
  const [source] = await db.delete(masterSources).where(eq(masterSources.name, name)).returning();
  if (!source) return null;
  const overlapping = await db
    .select({ gameIds: masterSources.gameIds })
    .from(masterSources)
    .where(
      and(lte(masterSources.firstId, source.lastId), gte(masterSources.lastId, source.firstId)),
    );
  const flags = new Uint8Array(manifest.nextGameId);
  flagIdList(source.gameIds, flags);
  for (const { gameIds } of overlapping) flagIdList(gameIds, flags, 0);
  return flags;
}

/** `addedIds` may repeat and come in any order. */
export async function addToSource({ db, manifest }, name, addedIds) {
  const flags = new Uint8Array(manifest.nextGameId);
  const [source] = await db.select().from(masterSources).where(eq(masterSources.name, name));
  if (source) flagIdList(source.gameIds, flags);
  for (const id of addedIds) flags[id] = 1;
  const ids = listFlaggedIds(flags);
  if (ids.length === (source?.gameCount ?? 0)) return;

  const writer = new ByteWriter();
  writeIdList(writer, ids);
  const values = {
    gameCount: ids.length,
    firstId: ids[0],
    lastId: ids.at(-1),
    gameIds: writer.toBytes(),
  };
  await db
    .insert(masterSources)
    .values({ name, ...values })
    .onConflictDoUpdate({ target: masterSources.name, set: values });
}
