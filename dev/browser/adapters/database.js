import { wrap } from 'comlink';
import { createDatabaseHandle } from '../../../frontend/src/services/createDatabaseHandle.js';

/** Returns `openDatabase(name)`. One worker serves all databases, as it locks their shared pool. */
export function createDatabaseOpener() {
  const worker = wrap(
    new Worker(new URL('./databaseWorker.js', import.meta.url), { type: 'module' }),
  );
  return (name) =>
    createDatabaseHandle({
      execute: (sql, params) => worker.execute(name, sql, params),
      executeBatch: (statements) => worker.executeBatch(name, statements),
      close: () => worker.closeDatabase(name),
      delete: () => worker.deleteDatabase(name),
    });
}
