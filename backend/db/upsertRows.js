import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/**
 * Inserts `rows`, replacing those that match on the `target` columns. Each column travels as one
 * array, so thousands of rows cost one short statement and stay under the parameter limit.
 */
export async function upsertRows(db, table, { rows, target }) {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const arrays = columns.map(([key, column]) => {
    const values = rows.map(({ [key]: value = null }) =>
      value === null ? null : column.mapToDriverValue(value),
    );
    return sql`${sql.param(values)}::${sql.raw(column.getSQLType())}[]`;
  });
  const assignments = columns.map(([key]) => [
    key,
    sql`excluded.${sql.identifier(toSnakeCase(key))}`,
  ]);
  await db
    .insert(table)
    .select(sql`select * from unnest(${sql.join(arrays, sql`, `)})`)
    .onConflictDoUpdate({ target, set: Object.fromEntries(assignments) });
}
