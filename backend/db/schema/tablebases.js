import { bigint, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../columns.js';

// A distance-to-mate table, such as KRvK. It is inserted together with all its blocks.
export const dtmTables = pgTable('dtm_tables', {
  name: text().primaryKey(),
});

// lib/tablebases/dtm/TableLayout.js describes the entries, which `data` holds in zlib format.
export const dtmBlocks = pgTable(
  'dtm_blocks',
  {
    tableName: text()
      .notNull()
      .references(() => dtmTables.name, { onDelete: 'cascade' }),
    blockIndex: integer().notNull(),
    data: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tableName, table.blockIndex] })],
);

// Verified Syzygy files. Each page is compared with its CRC-32 here when it is read, so a row
// holds for every copy of its file.
export const intactSyzygyFiles = pgTable('intact_syzygy_files', {
  fileName: text().primaryKey(),
  size: bigint({ mode: 'number' }).notNull(),
  pageChecksums: bytea().notNull(),
});

// Files that failed verification. A row holds while the file's ctime equals `changedAt`.
export const damagedSyzygyFiles = pgTable('damaged_syzygy_files', {
  fileName: text().primaryKey(),
  changedAt: timestamptz(),
});
