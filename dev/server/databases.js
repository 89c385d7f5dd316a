// Creates and drops development and test databases.
import pg from 'pg';
import { createConnectionError } from '../../backend/src/startup.js';

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `operation(client)` on the `postgres` database of the server that `databaseUrl` names. */
export async function withMaintenanceClient(databaseUrl, operation) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
  } catch (error) {
    throw createConnectionError(error);
  }
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client, databaseName) {
  const result = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return result.rowCount > 0;
}

export function ensureDatabase(databaseUrl) {
  const databaseName = getDatabaseName(databaseUrl);
  return withMaintenanceClient(databaseUrl, async (client) => {
    if (await hasDatabase(client, databaseName)) return;
    await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  });
}

export function dropDatabase(databaseUrl) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return withMaintenanceClient(databaseUrl, async (client) => {
    await client.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
  });
}
