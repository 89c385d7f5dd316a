// The ids of imports that are not saved yet. The server may still hold storage under the id of one that
// was cancelled or killed, so the next import takes that id over instead of competing with it.
import { nanoid } from '@reduxjs/toolkit';
import { selectRow, upsertRows } from './rows.js';

export async function acquireImportId(transaction) {
  const abandoned = await selectRow(transaction, 'SELECT * FROM unsavedImports WHERE isAbandoned');
  const importId = abandoned?.importId ?? nanoid();
  await upsertRows(transaction, 'unsavedImports', [{ importId, isAbandoned: false }]);
  return importId;
}

export function markImportSaved({ execute }, importId) {
  return execute('DELETE FROM unsavedImports WHERE importId = ?', [importId]);
}

export function markImportAbandoned({ execute }, importId) {
  return execute('UPDATE unsavedImports SET isAbandoned = 1 WHERE importId = ?', [importId]);
}

/** At launch, any unsaved import is one that a crash interrupted. */
export function markAllImportsAbandoned({ execute }) {
  return execute('UPDATE unsavedImports SET isAbandoned = 1');
}
