import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { bytea } from '../columns.js';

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

// Files that failed `tablebases verify`. No process reads them until they pass it.
export const damagedSyzygyFiles = pgTable('damaged_syzygy_files', {
  fileName: text().primaryKey(),
});
