// Converts between a SQLite database and SQL text.
import Database from 'better-sqlite3';
import { selectRows } from '../../../frontend/src/services/library/rows.js';
import { openTestDatabase } from '../../support/openTestDatabase.js';

async function listInserts(database, tableName) {
  const columns = await selectRows(database, 'SELECT name FROM pragma_table_info(?)', [tableName]);
  const literals = columns.map(({ name }) => `quote("${name}")`);
  const rows = await selectRows(database, `SELECT ${literals.join()} FROM ${tableName}`);
  return rows.map((row) => `INSERT INTO ${tableName} VALUES (${Object.values(row).join(', ')})`);
}

/** Triggers come after the rows, so that restoring does not fire them. */
export async function dumpDatabase(database) {
  const objects = await selectRows(
    database,
    "SELECT * FROM sqlite_schema WHERE name NOT LIKE 'sqlite_%' ORDER BY type <> 'table', rowid",
  );
  const statements = [];
  for (const { type, name, sql } of objects) {
    statements.push(sql, ...(type === 'table' ? await listInserts(database, name) : []));
  }
  return statements.map((statement) => `${statement};\n`).join('');
}

export function restoreDatabase(dump) {
  return openTestDatabase(new Database(':memory:').exec(dump).serialize());
}
