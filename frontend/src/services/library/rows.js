// Small SQL helpers. `connection` is a database handle or one of its transactions.

export const TABLES = { folder: 'folders', file: 'files', game: 'games' };

/** Follows a column, and takes one parameter: a JSON array. So a list of any length is one value. */
export const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

/** False for the rows of an import that is still being written. */
export const IS_PUBLISHED = 'IFNULL(editSequence, 0) NOT IN stagedEdits';

// Each call to the database is a thread hop, so rows are written many at a time.
const ROWS_PER_STATEMENT = 100;

export async function selectRows(connection, sql, params) {
  return (await connection.execute(sql, params)).rows;
}

export async function selectRow(connection, sql, params) {
  return (await selectRows(connection, sql, params))[0] ?? null;
}

/** Inserts `rows`, which all have the same columns, or updates those columns where the key exists. */
export async function upsertRows(connection, table, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join();
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
    const params = [];
    for (const row of chunk) for (const column of columns) params.push(row[column]);
    await connection.execute(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${chunk.map(() => placeholders).join()}
       ON CONFLICT DO UPDATE SET ${assignments}`,
      params,
    );
  }
}

export function formatAssignments(fields) {
  return Object.keys(fields)
    .map((column) => `${column} = ?`)
    .join();
}

export function readState(connection) {
  return selectRow(connection, 'SELECT * FROM state');
}

export function writeState(connection, fields) {
  return connection.execute(`UPDATE state SET ${formatAssignments(fields)}`, Object.values(fields));
}
