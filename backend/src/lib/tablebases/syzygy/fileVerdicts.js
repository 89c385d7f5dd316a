// Which Syzygy files are intact. The verdicts are in PostgreSQL, for all processes.
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { eq, inArray } from 'drizzle-orm';
import { damagedSyzygyFiles, intactSyzygyFiles } from '../../../../db/schema/tablebases.js';
import { upsertRows } from '../../../../db/upsertRows.js';

async function describeFile(filePath) {
  const { size, ctime } = await stat(filePath);
  return { fileName: path.basename(filePath), filePath, size, changedAt: ctime };
}

async function readColumnByFileName(db, column, files) {
  const { fileName } = column.table;
  const fileNames = files.map((file) => file.fileName);
  const rows = await db
    .select({ fileName, value: column })
    .from(column.table)
    .where(inArray(fileName, fileNames));
  return new Map(rows.map((row) => [row.fileName, row.value]));
}

/**
 * Returns `{ fileName, filePath, size, changedAt, verdict }` for each of `filePaths` that still
 * exists. A verdict is 'intact', 'damaged' or 'unverified'.
 */
export async function readVerdicts(db, filePaths) {
  const results = await Promise.allSettled([...filePaths].map(describeFile));
  const files = results.flatMap(({ value }) => value ?? []);
  const damageTimes = await readColumnByFileName(db, damagedSyzygyFiles.changedAt, files);
  const intactSizes = await readColumnByFileName(db, intactSyzygyFiles.size, files);

  function getVerdict({ fileName, size, changedAt }) {
    if (damageTimes.get(fileName)?.getTime() === changedAt.getTime()) return 'damaged';
    return intactSizes.get(fileName) === size ? 'intact' : 'unverified';
  }
  return files.map((file) => ({ ...file, verdict: getVerdict(file) }));
}

export const selectByVerdict = (files, verdict) => files.filter((file) => file.verdict === verdict);

/** Returns a Map of page checksums by file name, for the intact ones of `files`. */
export const readPageChecksums = (db, files) =>
  readColumnByFileName(db, intactSyzygyFiles.pageChecksums, selectByVerdict(files, 'intact'));

/** `pageChecksums` is the result of scanFile. */
export async function storeVerdict(db, file, pageChecksums) {
  const table = pageChecksums ? intactSyzygyFiles : damagedSyzygyFiles;
  await upsertRows(db, table, { rows: [{ ...file, pageChecksums }], target: table.fileName });
  if (!pageChecksums) return;
  await db.delete(damagedSyzygyFiles).where(eq(damagedSyzygyFiles.fileName, file.fileName));
}
