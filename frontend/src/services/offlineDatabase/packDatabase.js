// The SQLite file of one pack base. Chunks add rows that the current manifest does not refer to,
// so the installed version keeps answering until `activateVersion` swaps the manifest.
import { encodeManifest } from '@rookscout/core/masters/index/manifest.js';
import {
  getFirstSegmentKey,
  MANIFEST_KEY,
  MAX_SEGMENT_ID,
} from '@rookscout/core/masters/index/rowKeys.js';
import { createPackReader } from './packReader.js';
import { CHUNK_STATEMENTS, PACK_SCHEMA } from './packSchema.js';

/** Deletes the key ranges between the segments that are in use. */
function deleteUnusedSegments(segments) {
  const usedIds = segments.map(({ id }) => id).sort((left, right) => left - right);
  return [...usedIds, MAX_SEGMENT_ID + 1].map((id, index) => [
    'DELETE FROM index_rows WHERE id >= ? AND id < ?',
    [getFirstSegmentKey((usedIds[index - 1] ?? 0) + 1), getFirstSegmentKey(id)],
  ]);
}

export function openPackDatabase(openDatabase, baseId) {
  const database = openDatabase(`masters-${baseId}.sqlite`, { isBackedUp: false });

  return {
    reader: createPackReader(database),

    /** Creates the tables on first use. */
    async listMissingChunks(pack) {
      for (const statement of PACK_SCHEMA) await database.execute(statement);
      const { rows } = await database.execute('SELECT id FROM applied_chunks');
      const appliedIds = new Set(rows.map(({ id }) => id));
      return pack.chunks.filter(({ id }) => !appliedIds.has(id));
    },

    /** Takes chunks of one kind. Their rows and ids commit together, so a killed app resumes exactly. */
    applyChunks: (chunks) =>
      database.executeBatch([
        ...CHUNK_STATEMENTS[chunks[0].kind](chunks),
        ...chunks.map(({ id }) => ['INSERT INTO applied_chunks VALUES (?)', [id]]),
      ]),

    activateVersion: ({ manifest }) =>
      database.executeBatch([
        [
          'INSERT OR REPLACE INTO index_rows VALUES (?, ?)',
          [MANIFEST_KEY, encodeManifest(manifest)],
        ],
        ...deleteUnusedSegments(manifest.segments),
      ]),

    deleteFile: () => database.delete(),
  };
}
