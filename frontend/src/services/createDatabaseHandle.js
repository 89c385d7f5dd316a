/**
 * Builds the handle that `platform.openDatabase` returns from one SQLite connection.
 * All calls share that connection, so they run one at a time: otherwise an unrelated query
 * would become part of an open transaction and be rolled back with it.
 */
import { Mutex } from 'async-mutex';

async function configureConnection({ execute }) {
  await execute('PRAGMA foreign_keys = ON');
  // On Android, SQLite may find no writable directory for the temporary file of a large sort.
  await execute('PRAGMA temp_store = MEMORY');
}

async function runTransaction({ execute }, callback) {
  async function executeBatch(statements) {
    for (const [sql, params] of statements) await execute(sql, params);
  }

  await execute('BEGIN IMMEDIATE');
  try {
    const value = await callback({ execute, executeBatch });
    await execute('COMMIT');
    return value;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
    await execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

/**
 * @param connection `{ execute(sql, params), executeBatch(statements), close(), delete() }`;
 *   `executeBatch` must be atomic.
 */
export function createDatabaseHandle(connection) {
  const mutex = new Mutex();
  let isConfigured = false;

  function runExclusive(operation) {
    return mutex.runExclusive(async () => {
      if (!isConfigured) await configureConnection(connection);
      isConfigured = true;
      return operation();
    });
  }

  return {
    execute: (sql, params) => runExclusive(() => connection.execute(sql, params)),
    executeBatch: (statements) => runExclusive(() => connection.executeBatch(statements)),
    transaction: (callback) => runExclusive(() => runTransaction(connection, callback)),
    close: () => mutex.runExclusive(() => connection.close()),
    delete: () => mutex.runExclusive(() => connection.delete()),
  };
}
