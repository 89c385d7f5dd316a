// Probes the operator's Syzygy files on worker threads.
import { MINUTE_MS } from '@rookscout/core/time.js';
import { createThreadPool } from '../../threadPool.js';
import { listDamagedFileNames } from './verifyFiles.js';

export function createSyzygySource({ db, settings: { syzygyPath }, clock, logger }) {
  const threadPool = createThreadPool(new URL('./probeWorker.js', import.meta.url));
  let catalog = null;

  /** The revision changes every minute, so that new files and verdicts need no restart. */
  async function loadCatalog() {
    const revision = Math.floor(clock.now() / MINUTE_MS);
    if (catalog?.revision !== revision) {
      catalog = { revision, syzygyPath, damagedFileNames: await listDamagedFileNames(db) };
    }
    return catalog;
  }

  /** Returns the result of the reader's probeWithMoves, or null if there is no answer. */
  async function probeWithMoves(fen) {
    if (!syzygyPath) return null;
    const task = { fen, catalog: await loadCatalog() };
    return threadPool.run(task, { name: 'probeFen' }).catch((error) => {
      logger.error('Probing the files in SYZYGY_PATH failed', error);
      return null;
    });
  }

  return { probeWithMoves, close: () => threadPool.destroy() };
}
