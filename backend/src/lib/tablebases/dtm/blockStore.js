// Distance-to-mate tables in PostgreSQL.
import { and, eq, gt, sql } from 'drizzle-orm';
import { dtmBlocks, dtmTables } from '../../../../db/schema/tablebases.js';

const BLOCKS_PER_STATEMENT = 2000;

export async function listBuiltNames(db) {
  const rows = await db.select({ name: dtmTables.name }).from(dtmTables);
  return new Set(rows.map((row) => row.name));
}

/** `blocks` is a Map of compressed blocks by index. Call this in a transaction. */
export async function insertTable(transaction, name, blocks) {
  const rows = [...blocks].map(([blockIndex, data]) => ({ tableName: name, blockIndex, data }));
  await transaction.insert(dtmTables).values({ name });
  for (let start = 0; start < rows.length; start += BLOCKS_PER_STATEMENT) {
    await transaction.insert(dtmBlocks).values(rows.slice(start, start + BLOCKS_PER_STATEMENT));
  }
}

/** Yields the rows of all the table's blocks, in order. */
export async function* readTableInBatches(db, name) {
  let lastIndex = -1;
  for (;;) {
    const rows = await db
      .select()
      .from(dtmBlocks)
      .where(and(eq(dtmBlocks.tableName, name), gt(dtmBlocks.blockIndex, lastIndex)))
      .orderBy(dtmBlocks.blockIndex)
      .limit(BLOCKS_PER_STATEMENT);
    yield rows;
    if (rows.length < BLOCKS_PER_STATEMENT) return;
    lastIndex = rows.at(-1).blockIndex;
  }
}

/** Each of `keys` is `{ tableName, blockIndex }`. Returns the rows that exist. */
export function readBlocks(db, keys) {
  const tableNames = sql.param(keys.map((key) => key.tableName));
  const blockIndexes = sql.param(keys.map((key) => key.blockIndex));
  const isRequested = sql`(${dtmBlocks.tableName}, ${dtmBlocks.blockIndex})
    IN (SELECT * FROM unnest(${tableNames}::text[], ${blockIndexes}::integer[]))`;
  return db.select().from(dtmBlocks).where(isRequested);
}
