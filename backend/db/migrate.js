import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';

export const MIGRATIONS_DIRECTORY = path.join(fileURLToPath(import.meta.url), '../migrations');

/** Applies pending migrations. Processes that start together take turns. */
export async function migrateDatabase(pool) {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('rookscout migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue({ pgPool: pool });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
