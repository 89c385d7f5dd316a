/** SQLite on the origin private file system, whose synchronous handles exist only in workers. */
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

const POOL_LOCK_NAME = 'rookscout-sqlite-pool';
const POOL_LOCK_TIMEOUT_MS = 15_000;
// Each database needs one file, and another for its journal.
const POOL_FILE_COUNT = 16;

/** Resolves once the worker of a reloaded page has exited, and holds the lock until this one does. */
function acquirePoolLock() {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(POOL_LOCK_NAME, { signal: AbortSignal.timeout(POOL_LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch((cause) =>
        reject(new Error('The device database is open in another tab.', { cause })),
      );
  });
}

async function openPool() {
  const [sqlite] = await Promise.all([initializeSqlite(), acquirePoolLock()]);
  const pool = await sqlite.installOpfsSAHPoolVfs();
  // Unlike `initialCapacity`, this also completes a pool whose creation a reload interrupted.
  await pool.reserveMinimumCapacity(POOL_FILE_COUNT);
  return pool;
}

const poolPromise = openPool();
const databases = new Map();

async function getDatabase(name) {
  const pool = await poolPromise;
  if (!databases.has(name)) databases.set(name, new pool.OpfsSAHPoolDb(`/${name}`));
  return databases.get(name);
}

function bindParams(statement, params = []) {
  if (params.length > 0) statement.bind(params.map((param) => param ?? null));
}

async function execute(name, sql, params) {
  const database = await getDatabase(name);
  const statement = database.prepare(sql);
  try {
    bindParams(statement, params);
    const rows = [];
    while (statement.step()) rows.push(statement.get({}));
    return { rows, rowsAffected: database.changes() };
  } finally {
    statement.finalize();
  }
}

async function executeBatch(name, statements) {
  const database = await getDatabase(name);
  const preparedBySql = new Map();
  try {
    database.transaction(() => {
      for (const [sql, params] of statements) {
        if (!preparedBySql.has(sql)) preparedBySql.set(sql, database.prepare(sql));
        const statement = preparedBySql.get(sql);
        bindParams(statement, params);
        statement.stepReset();
      }
    });
  } finally {
    for (const statement of preparedBySql.values()) statement.finalize();
  }
}

function closeDatabase(name) {
  databases.get(name)?.close();
  databases.delete(name);
}

async function deleteDatabase(name) {
  closeDatabase(name);
  (await poolPromise).unlink(`/${name}`);
}

expose({ execute, executeBatch, closeDatabase, deleteDatabase });
