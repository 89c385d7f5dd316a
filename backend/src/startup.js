// Start-up and shutdown steps that the entry points share.
import { migrateDatabase } from '../db/migrate.js';
import { SettingsError } from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

export function createConnectionError(cause) {
  return new SettingsError(
    `Cannot connect to PostgreSQL: ${cause.message || cause.code}.\n` +
      'Start it, or set DATABASE_URL, for example postgresql://user:password@localhost:5432/rookscout',
  );
}

/** Checks the connection, so that a failure names the setting, and applies pending migrations. */
export async function prepareDatabase(pool) {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    throw createConnectionError(error);
  }
  await migrateDatabase(pool);
}

function exitWithError(error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}

function waitForStopSignal() {
  // The listeners stay, because npm forwards a second copy of the terminal's Ctrl-C.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Runs `start`, and on SIGINT or SIGTERM the function that it resolves to. */
export async function runUntilStopped(start) {
  try {
    const stop = await start();
    await waitForStopSignal();
    const timeoutError = new Error(`Shutdown took over ${SHUTDOWN_TIMEOUT_MS} ms`);
    setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, timeoutError);
    await stop();
    process.exit(0);
  } catch (error) {
    exitWithError(error);
  }
}
