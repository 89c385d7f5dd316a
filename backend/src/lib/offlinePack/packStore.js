import { AppError } from '@rookscout/core/contracts/errors.js';
import { countGames, FORMAT_VERSION } from '@rookscout/core/masters/index/manifest.js';
import { sumChunkBytes } from '@rookscout/core/masters/pack/packFormat.js';
import { eq } from 'drizzle-orm';
import { offlinePackChunks, offlinePacks } from '../../../db/schema/offlinePack.js';
import { formatUtcDate } from '../time.js';

/** Lists the chunks of a pack's `contents` in the order in which a device applies them. */
export function listChunks({ baseSegments, updateSegments, tables }) {
  const segments = [...baseSegments, ...updateSegments];
  return [
    ...segments.flatMap(({ gameChunks, indexChunks }) => [...gameChunks, ...indexChunks]),
    ...tables.chunks,
  ];
}

const toManifestEntry = ({ gameChunks, indexChunks, storedGameCount, ...entry }) => entry;

/** Returns the `pack` of OfflinePackReplySchema. */
export async function readPack(db) {
  const { number, builtAt, contents } = offlinePacks;
  const [row] = await db.select({ number, builtAt, contents }).from(offlinePacks);
  if (!row) return null;
  const { baseId, baseSegments, updateSegments, hasSampleGames } = row.contents;
  const segments = [...baseSegments, ...updateSegments].map(toManifestEntry);
  const chunks = listChunks(row.contents);
  return {
    version: `${formatUtcDate(row.builtAt)}.${row.number}`,
    formatVersion: FORMAT_VERSION,
    baseId,
    gameCount: countGames(segments),
    sizeBytes: sumChunkBytes(chunks),
    manifest: {
      revision: row.number,
      nextGameId: segments.at(-1).lastId + 1,
      hasSampleGames,
      segments,
    },
    chunks,
  };
}

export async function readChunk(db, chunkId) {
  const [chunk] = await db
    .select()
    .from(offlinePackChunks)
    .where(eq(offlinePackChunks.id, chunkId));
  if (!chunk) throw new AppError('not_found', `The current pack has no chunk with id ${chunkId}`);
  return chunk.data;
}
