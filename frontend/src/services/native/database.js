import { createDatabaseHandle } from '../createDatabaseHandle.js';

// Relative to op-sqlite's default directory.
const NO_BACKUP_LOCATION = 'NoBackup';

function convertBlobs(rows) {
  for (const row of rows) {
    for (const column in row) {
      if (row[column] instanceof ArrayBuffer) row[column] = new Uint8Array(row[column]);
    }
  }
  return rows;
}

function toConnection(database) {
  return {
    async execute(sql, params) {
      const { rows, rowsAffected } = await database.execute(sql, params);
      return { rows: convertBlobs(rows), rowsAffected };
    },
    async executeBatch(statements) {
      // op-sqlite throws on an empty batch.
      if (statements.length === 0) return;
      // It takes params that start with a blob for a list of param lists, so always pass that form.
      await database.executeBatch(statements.map(([sql, params = []]) => [sql, [params]]));
    },
    close: () => database.close(),
    delete: () => database.delete(),
  };
}

/**
 * Returns `openDatabase(name, { isBackedUp })` on op-sqlite. Apple refuses apps that put data
 * into iCloud backups that can be downloaded again: open such data with `isBackedUp: false`.
 */
export function createNativeDatabaseOpener({ sqlite, fs }) {
  function excludeFromBackup(databasePath) {
    const directory = databasePath.slice(0, databasePath.lastIndexOf('/'));
    fs.mkdir(directory, { NSURLIsExcludedFromBackupKey: true }).catch((error) =>
      console.warn(`Could not exclude ${directory} from backups.`, error),
    );
  }

  return function openDatabase(name, { isBackedUp = true } = {}) {
    const database = sqlite.open(isBackedUp ? { name } : { name, location: NO_BACKUP_LOCATION });
    if (!isBackedUp) excludeFromBackup(database.getDbPath());
    return createDatabaseHandle(toConnection(database));
  };
}
