// Throwaway databases on the PostgreSQL server that DATABASE_URL names.
import { createHash, randomBytes } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { connectDatabase } from '../../backend/db/connection.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../backend/db/migrate.js';
import { getDefaultDatabaseUrl } from '../../backend/src/settings.js';
import {
  dropDatabase,
  ensureDatabase,
  getDatabaseName,
  hasDatabase,
  replaceDatabaseName,
  withMaintenanceClient,
} from '../../dev/server/databases.js';

const SERVER_URL = process.env.DATABASE_URL || getDefaultDatabaseUrl(process.env);

/** Named after the migrations, so that checkouts with different schemas can share a server. */
function getTemplateName() {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const digest = createHash('sha256').update(JSON.stringify(migrations));
  return `rookscout_template_${digest.digest('hex').slice(0, 12)}`;
}

async function ensureTemplate(client, templateName) {
  // Held until `client` disconnects.
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
  if (await hasDatabase(client, templateName)) return;

  // Renamed only when complete, so that an interrupted run leaves no half-migrated template.
  const draftName = `${templateName}_draft`;
  await client.query(`DROP DATABASE IF EXISTS ${draftName} WITH (FORCE)`);
  await client.query(`CREATE DATABASE ${draftName}`);
  const databaseUrl = replaceDatabaseName(SERVER_URL, draftName);
  const { pool } = connectDatabase({ databaseUrl }, console);
  await migrateDatabase(pool).finally(() => pool.end());
  await client.query(`ALTER DATABASE ${draftName} RENAME TO ${templateName}`);
}

function describeNewDatabase() {
  const url = replaceDatabaseName(SERVER_URL, `rookscout_test_${randomBytes(6).toString('hex')}`);
  return { url, drop: () => dropDatabase(url) };
}

/** Returns `{ url, drop }` of a new, migrated database without rows. */
export async function createTestDatabase() {
  const database = describeNewDatabase();
  const templateName = getTemplateName();
  await withMaintenanceClient(SERVER_URL, async (client) => {
    await ensureTemplate(client, templateName);
    await client.query(`CREATE DATABASE ${getDatabaseName(database.url)} TEMPLATE ${templateName}`);
  });
  return database;
}

/** Returns `{ url, drop }` of a new database without tables. */
export async function createEmptyTestDatabase() {
  const database = describeNewDatabase();
  await ensureDatabase(database.url);
  return database;
}
