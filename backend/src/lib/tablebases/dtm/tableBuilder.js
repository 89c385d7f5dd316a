// Builds distance-to-mate tables on a worker thread. Each table is committed by itself, so an
// interrupted build resumes at the table that it was working on.
import { MessageChannel } from 'node:worker_threads';
import { sql } from 'drizzle-orm';
import { withSpillFile } from '../../spillFile.js';
import { createThreadPool } from '../../threadPool.js';
import { countTablePieces, listDependencies } from '../material.js';
import { insertTable, listBuiltNames } from './blockStore.js';
import { spillTable } from './spilledTables.js';

/** Lists `names` and all that they depend on, each table after its dependencies. */
function listBuildOrder(names) {
  const orderedNames = new Set();
  function addTable(name) {
    if (orderedNames.has(name)) return;
    listDependencies(name).forEach(addTable);
    orderedNames.add(name);
  }
  names.forEach(addTable);
  return [...orderedNames].sort((left, right) => countTablePieces(left) - countTablePieces(right));
}

export async function listMissingTables(db, names) {
  const builtNames = await listBuiltNames(db);
  return listBuildOrder(names).filter((name) => !builtNames.has(name));
}

export function createTableBuilder({ db }) {
  const threadPool = createThreadPool(new URL('./generateTable.js', import.meta.url));

  async function generateBlocks(task, { signal, onProgress }) {
    const { port1: receivingPort, port2: progressPort } = new MessageChannel();
    receivingPort.on('message', (progress) => onProgress?.(progress));
    const options = { name: 'generateTable', transferList: [progressPort], signal };
    try {
      return await threadPool.run({ ...task, progressPort }, options);
    } finally {
      receivingPort.close();
    }
  }

  /** Processes that need the same table take turns, and only the first one builds it. */
  function buildTable(name, options) {
    return db.transaction(async (transaction) => {
      await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${`dtm ${name}`}))`);
      if ((await listBuiltNames(transaction)).has(name)) return;
      const blocks = await withSpillFile(async (spillFile) => {
        const dependencies = {};
        for (const dependency of listDependencies(name)) {
          dependencies[dependency] = await spillTable(transaction, dependency, spillFile);
        }
        return generateBlocks({ name, dependencies }, options);
      });
      await insertTable(transaction, name, blocks);
    });
  }

  /** Options are `signal` and `onProgress({ completed, total })`. */
  async function buildTables(names, options = {}) {
    for (const name of await listMissingTables(db, names)) await buildTable(name, options);
  }

  return { buildTables, close: () => threadPool.destroy() };
}
