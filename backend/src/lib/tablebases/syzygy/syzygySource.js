// Probes the operator's Syzygy files on worker threads.
import { MINUTE_MS } from '@rookscout/core/time.js';
import { createThreadPool } from '../../threadPool.js';

const NO_ANSWER = { values: null, isPreparing: false };

export function createSyzygySource({ settings: { syzygyPath }, syzygyVerifier, clock, logger }) {
  const threadPool = createThreadPool(new URL('./probeWorker.js', import.meta.url));

  async function reportDamage(damagedFiles) {
    for (const { message } of damagedFiles) logger.error(message);
    const changedPaths = damagedFiles
      .filter((file) => file.hasChanged)
      .map((file) => file.filePath);
    if (changedPaths.length > 0) await syzygyVerifier.verifyChangedFiles(changedPaths);
  }

  /** A thread names the files that it needs to open, and is then given their page checksums. */
  async function probeVerifiedFiles(fen) {
    // The revision changes every minute, so that new files and verdicts need no restart.
    const revision = Math.floor(clock.now() / MINUTE_MS);
    const task = { fen, pageChecksums: new Map(), revision, syzygyPath };
    for (;;) {
      const { values, neededPaths, damagedFiles, skipMessages } = await threadPool.run(task, {
        name: 'probeFen',
      });
      for (const message of skipMessages) logger.error(message);
      await reportDamage(damagedFiles);
      if (neededPaths.length === 0) return { values, isPreparing: false };
      const pageChecksums = await syzygyVerifier.loadPageChecksums(neededPaths);
      if (pageChecksums.size === 0) return { values, isPreparing: true };
      task.pageChecksums = new Map([...task.pageChecksums, ...pageChecksums]);
    }
  }

  /** Returns `{ values, isPreparing }`, with the values of the reader's probeWithMoves. */
  async function probeWithMoves(fen) {
    if (!syzygyPath) return NO_ANSWER;
    return probeVerifiedFiles(fen).catch((error) => {
      logger.error('Probing the files in SYZYGY_PATH failed', error);
      return NO_ANSWER;
    });
  }

  return { probeWithMoves, close: () => threadPool.destroy() };
}
