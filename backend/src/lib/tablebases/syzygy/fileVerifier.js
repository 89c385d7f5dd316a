// Verifies each Syzygy file on a worker thread before its first use.
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { createThreadPool } from '../../threadPool.js';
import { readPageChecksums, readVerdicts, selectByVerdict, storeVerdict } from './fileVerdicts.js';
import { findTableFiles } from './tableDirectory.js';

/** A request waits for files up to this size, which include all of up to 5 pieces. */
const MAX_AWAITED_BYTES = 32 * 2 ** 20;

export function createFileVerifier({ db, settings: { syzygyPath }, logger }) {
  const requestPool = createThreadPool(new URL('./scanFile.js', import.meta.url));
  const backgroundPool = createThreadPool(new URL('./scanFile.js', import.meta.url));
  const closeController = new AbortController();
  const awaitedVerifications = new Map();
  let backgroundVerification = null;

  /** A file that cannot be read counts as damaged, until it or its permissions change. */
  async function scanOnThread(pool, { filePath }, signal) {
    try {
      const pageChecksums = await pool.run({ filePath }, { name: 'scanFile', signal });
      if (!pageChecksums) {
        logger.error(`${filePath} is damaged: its checksum or name does not match`);
      }
      return pageChecksums;
    } catch (error) {
      if (!error.syscall) throw error;
      logger.error(`${filePath} cannot be read`, error);
      return null;
    }
  }

  function verifySmallFile(file) {
    if (!awaitedVerifications.has(file.filePath)) {
      const verification = scanOnThread(requestPool, file)
        .then((pageChecksums) => storeVerdict(db, file, pageChecksums))
        .finally(() => awaitedVerifications.delete(file.filePath));
      awaitedVerifications.set(file.filePath, verification);
    }
    return awaitedVerifications.get(file.filePath);
  }

  /** Skips a file that another process is verifying, or has verified meanwhile. */
  function verifyUnderLock(file, signal) {
    return db.transaction(async (transaction) => {
      const { rows } = await transaction.execute(
        sql`SELECT pg_try_advisory_xact_lock(hashtext(${`syzygy ${file.fileName}`})) AS "hasLock"`,
      );
      if (!rows[0].hasLock) return;
      const [currentFile] = await readVerdicts(transaction, [file.filePath]);
      if (currentFile?.verdict !== file.verdict) return;
      const pageChecksums = await scanOnThread(backgroundPool, currentFile, signal);
      await storeVerdict(transaction, currentFile, pageChecksums);
    });
  }

  async function verifySmallestFirst(files, signal) {
    for (const file of files.toSorted((left, right) => left.size - right.size)) {
      await verifyUnderLock(file, signal);
    }
  }

  /** Does nothing while it is busy. The app repeats its request, which names the files again. */
  function verifyInBackground(files) {
    const { signal } = closeController;
    backgroundVerification ??= verifySmallestFirst(files, signal)
      .catch((error) => signal.aborted || logger.error('Verifying Syzygy files failed', error))
      .finally(() => {
        backgroundVerification = null;
      });
  }

  /**
   * Returns a Map by file name of page checksums, with null for a damaged or deleted file. It omits
   * the large files whose verification is pending.
   */
  async function loadPageChecksums(filePaths) {
    const unverifiedFiles = selectByVerdict(await readVerdicts(db, filePaths), 'unverified');
    const smallFiles = unverifiedFiles.filter(({ size }) => size <= MAX_AWAITED_BYTES);
    const largeFiles = unverifiedFiles.filter(({ size }) => size > MAX_AWAITED_BYTES);
    if (largeFiles.length > 0) verifyInBackground(largeFiles);
    await Promise.all(smallFiles.map(verifySmallFile));

    const checksums = await readPageChecksums(db, await readVerdicts(db, filePaths));
    const settledNames = filePaths
      .filter((filePath) => !largeFiles.some((file) => file.filePath === filePath))
      .map((filePath) => path.basename(filePath));
    return new Map(settledNames.map((fileName) => [fileName, checksums.get(fileName) ?? null]));
  }

  return {
    loadPageChecksums,

    async verifyChangedFiles(filePaths) {
      verifyInBackground(selectByVerdict(await readVerdicts(db, filePaths), 'intact'));
    },

    async verifyNewFiles(signal) {
      if (!syzygyPath) return;
      const logSkip = (message) => logger.error(message);
      const files = await readVerdicts(db, findTableFiles(syzygyPath, logSkip).values());
      await verifySmallestFirst(selectByVerdict(files, 'unverified'), signal);
    },

    async close() {
      closeController.abort();
      await backgroundVerification;
      await Promise.all([requestPool.destroy(), backgroundPool.destroy()]);
    },
  };
}
