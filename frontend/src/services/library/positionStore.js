// The SQLite side of the position index in core/src/library/positionIndex.js.
import { SLOT_BITS } from '@rookscout/core/library/positionIndex.js';
import { IS_LISTED_GAME, SUMMARY_COLUMNS } from './gameRows.js';
import { IN_JSON_LIST, readState, selectRows, upsertRows, writeState } from './rows.js';
import { createWorkSlicer } from './workSlicer.js';

export function createPositionStore(connection) {
  return {
    yieldIfBusy: createWorkSlicer(),
    readNextEntry: async () => (await readState(connection)).nextIndexEntry,
    writeNextEntry: (nextIndexEntry) => writeState(connection, { nextIndexEntry }),
    takeOpenEntries: () => selectRows(connection, 'DELETE FROM positionEntries RETURNING *'),
    writeOpenEntries: (entries) => upsertRows(connection, 'positionEntries', entries),

    writeSegment(segment, buckets) {
      const rows = buckets.map((bucket) => ({ segment, ...bucket }));
      return upsertRows(connection, 'positionBuckets', rows);
    },

    async findOpenEntries(keyBytes) {
      const sql = 'SELECT entry FROM positionEntries WHERE instr(positionKeys, ?)';
      return (await selectRows(connection, sql, [keyBytes])).map((row) => row.entry);
    },

    readBucket: (bucket, { keyBytes, maxSegment, limit }) =>
      selectRows(
        connection,
        `SELECT segment, postings FROM positionBuckets
         WHERE bucket = ? AND segment <= ? AND instr(postings, ?) ORDER BY segment DESC LIMIT ?`,
        [bucket, maxSegment, keyBytes, limit],
      ),

    readGames: (entries) =>
      selectRows(
        connection,
        `SELECT ${SUMMARY_COLUMNS}, indexEntry, pgn,
           (SELECT name FROM files WHERE files.id = fileId) AS fileName
         FROM games WHERE indexEntry ${IN_JSON_LIST} AND ${IS_LISTED_GAME}`,
        [JSON.stringify(entries)],
      ),
  };
}

export async function purgeUnusedIndexRows({ execute }) {
  await execute(
    'DELETE FROM positionEntries WHERE NOT EXISTS (SELECT 1 FROM games WHERE indexEntry = entry)',
  );
  await execute(
    `DELETE FROM positionBuckets WHERE NOT EXISTS (SELECT 1 FROM games
       WHERE indexEntry >= segment << ${SLOT_BITS} AND indexEntry < (segment + 1) << ${SLOT_BITS})`,
  );
}
