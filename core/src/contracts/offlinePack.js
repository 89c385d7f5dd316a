// The offline pack: the master database and the players, as chunks for a device's SQLite.
import { z } from 'zod';

const ChunkSchema = z.object({
  id: z.number().int(),
  kind: z.string(),
  sizeBytes: z.number().int(),
  sha256: z.string(),
});

/**
 * Versions with the same `baseId` share their chunks, so a device fetches only the ids that it
 * lacks. `manifest` becomes the manifest of the device's index once it has every chunk.
 */
const PackSchema = z.object({
  version: z.string(),
  formatVersion: z.number().int(),
  baseId: z.uuid(),
  gameCount: z.number().int(),
  sizeBytes: z.number().int(),
  manifest: z.looseObject({}),
  chunks: z.array(ChunkSchema),
});

/** `pack` is null until the operator has built one. */
export const OfflinePackReplySchema = z.object({ pack: PackSchema.nullable() });

export const ChunkParamsSchema = z.object({ id: z.coerce.number().pipe(z.int32().positive()) });
