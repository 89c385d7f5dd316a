// Named, run-once migrations for a SQLite database on the device.

function applyMigrations(database, migrations) {
  return database.transaction(async ({ execute }) => {
    await execute('CREATE TABLE IF NOT EXISTS applied_migrations (id TEXT PRIMARY KEY)');
    const { rows } = await execute('SELECT id FROM applied_migrations');
    const appliedIds = new Set(rows.map((row) => row.id));
    for (const { id, statements } of migrations) {
      if (appliedIds.has(id)) continue;
      for (const statement of statements) await execute(statement);
      await execute('INSERT INTO applied_migrations (id) VALUES (?)', [id]);
    }
  });
}

/** Wraps `database` so that its first query applies `migrations`, each `{ id, statements }`. */
export function withMigrations(database, migrations) {
  let migrationPromise = null;

  function waitForMigrations() {
    migrationPromise ??= applyMigrations(database, migrations).catch((error) => {
      migrationPromise = null;
      throw error;
    });
    return migrationPromise;
  }

  return {
    ...database,
    execute: (sql, params) => waitForMigrations().then(() => database.execute(sql, params)),
    executeBatch: (commands) => waitForMigrations().then(() => database.executeBatch(commands)),
    transaction: (callback) => waitForMigrations().then(() => database.transaction(callback)),
  };
}
