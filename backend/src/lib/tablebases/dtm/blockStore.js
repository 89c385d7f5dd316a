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

/** Returns `[blockIndex, data]` pairs in shared memory, which a worker thread reads uncopied. */
function copyToSharedMemory(rows) {
  const memory = new SharedArrayBuffer(rows.reduce((sum, { data }) => sum + data.length, 0));
  let offset = 0;
  return rows.map(({ blockIndex, data }) => {
    const sharedData = new Uint8Array(memory, offset, data.length);
    sharedData.set(data);
    offset += data.length;
    return [blockIndex, sharedData];
  });
}

/** Returns a Map of all the table's compressed blocks by index. */
export async function readTable(db, name) {
  const blocks = [];
  for (;;) {
    const lastIndex = blocks.at(-1)?.[0] ?? -1;
    const rows = await db
      .select()
      .from(dtmBlocks)
      .where(and(eq(dtmBlocks.tableName, name), gt(dtmBlocks.blockIndex, lastIndex)))
      .orderBy(dtmBlocks.blockIndex)
      .limit(BLOCKS_PER_STATEMENT);
    blocks.push(...copyToSharedMemory(rows));
    if (rows.length < BLOCKS_PER_STATEMENT) return new Map(blocks);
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
