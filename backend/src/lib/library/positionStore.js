// The PostgreSQL side of the position index in core/src/library/positionIndex.js.
import { and, desc, eq, inArray, lte, sql } from 'drizzle-orm';
import {
  libraries,
  libraryGames,
  positionBuckets,
  positionEntries,
} from '../../../db/schema/library.js';
import { upsertRows } from '../../../db/upsertRows.js';

const containsBytes = (column, bytes) => sql`position(${bytes}::bytea in ${column}) > 0`;

export function createPositionStore(db, userId) {
  const isOwnLibrary = eq(libraries.userId, userId);
  const isOwnEntry = eq(positionEntries.userId, userId);

  return {
    async readNextEntry() {
      const [library] = await db.select().from(libraries).where(isOwnLibrary);
      return library.nextIndexEntry;
    },

    writeNextEntry: (nextIndexEntry) =>
      db.update(libraries).set({ nextIndexEntry }).where(isOwnLibrary),

    takeOpenEntries: () => db.delete(positionEntries).where(isOwnEntry).returning(),

    writeOpenEntries: (entries) =>
      upsertRows(db, positionEntries, {
        rows: entries.map((entry) => ({ userId, ...entry })),
        target: [positionEntries.userId, positionEntries.entry],
      }),

    writeSegment: (segment, buckets) =>
      upsertRows(db, positionBuckets, {
        rows: buckets.map((bucket) => ({ userId, segment, ...bucket })),
        target: [positionBuckets.userId, positionBuckets.bucket, positionBuckets.segment],
      }),

    async findOpenEntries(keyBytes) {
      const rows = await db
        .select({ entry: positionEntries.entry })
        .from(positionEntries)
        .where(and(isOwnEntry, containsBytes(positionEntries.positionKeys, keyBytes)));
      return rows.map((row) => row.entry);
    },

    readBucket(bucket, { keyBytes, maxSegment, limit }) {
      const { segment, postings } = positionBuckets;
      const isOwnBucket = and(
        eq(positionBuckets.userId, userId),
        eq(positionBuckets.bucket, bucket),
      );
      return db
        .select({ segment, postings })
        .from(positionBuckets)
        .where(and(isOwnBucket, lte(segment, maxSegment), containsBytes(postings, keyBytes)))
        .orderBy(desc(segment))
        .limit(limit);
    },

    readGames(entries) {
      const { id, fileId, indexEntry, pgn } = libraryGames;
      return db
        .select({ id, fileId, indexEntry, pgn })
        .from(libraryGames)
        .where(and(eq(libraryGames.userId, userId), inArray(indexEntry, entries)));
    },
  };
}
