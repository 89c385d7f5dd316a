// The device's side of core/src/library/importRules.js, by which an import syncs whole or not at all.
import { selectRow } from '../library/rows.js';

const IS_UNSENT_IMPORT_ROW = 'importId = ? AND deleted = 0';
const IMPORT_REFUSAL = 'storage_exceeded';

/** Adds `importId` and `importBytes` to the edit of each `{ edit, row }` that is part of an import. */
export async function addImportFields(connection, pairs) {
  const sql = `SELECT TOTAL(sizeBytes) AS importBytes FROM games WHERE ${IS_UNSENT_IMPORT_ROW}`;
  for (const importId of new Set(pairs.flatMap(({ row }) => row.importId ?? []))) {
    let { importBytes } = await selectRow(connection, sql, [importId]);
    for (const { edit, row } of pairs.filter((pair) => pair.row.importId === importId)) {
      Object.assign(edit, { importId, importBytes });
      if (edit.type === 'game' && !edit.deleted) importBytes -= row.sizeBytes;
    }
  }
}

/** Extends the server's decision on the sent part of each import to all of its unsent rows. */
export async function applyImportDecisions(transaction, outcomes) {
  const refusalsByImportId = new Map();
  for (const { edit, error } of outcomes) {
    if (!edit.importId || edit.deleted) continue;
    refusalsByImportId.set(edit.importId, error === IMPORT_REFUSAL ? IMPORT_REFUSAL : null);
  }
  for (const [importId, refusal] of refusalsByImportId) {
    const outdatedRefusal = refusal ? null : IMPORT_REFUSAL;
    for (const table of ['files', 'games']) {
      await transaction.execute(
        `UPDATE ${table} SET refusal = ? WHERE ${IS_UNSENT_IMPORT_ROW} AND refusal IS ?`,
        [refusal, importId, outdatedRefusal],
      );
    }
  }
}
