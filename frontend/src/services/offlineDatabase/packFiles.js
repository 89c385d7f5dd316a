// The SQLite files on the device, one per base. A base is recorded before its file is created and
// forgotten after it is deleted, so that a killed app never leaves gigabytes that nothing lists.
import { openPackDatabase } from './packDatabase.js';

export function createPackFiles({ openDatabase }, state) {
  const databaseByBaseId = new Map();

  function getDatabase(baseId) {
    if (!databaseByBaseId.has(baseId)) {
      databaseByBaseId.set(baseId, openPackDatabase(openDatabase, baseId));
    }
    return databaseByBaseId.get(baseId);
  }

  /** Keeps the installed base, and `pendingBaseId`. */
  async function deleteUnusedBases(pendingBaseId = state.getState().pending?.baseId) {
    const { baseIds, installed } = state.getState();
    for (const baseId of baseIds) {
      if (baseId === installed?.baseId || baseId === pendingBaseId) continue;
      await getDatabase(baseId).deleteFile();
      databaseByBaseId.delete(baseId);
      await state.saveState({ baseIds: state.getState().baseIds.filter((id) => id !== baseId) });
    }
  }

  async function prepareBase(baseId) {
    await deleteUnusedBases(baseId);
    await state.saveState({ baseIds: [...new Set([...state.getState().baseIds, baseId])] });
    return getDatabase(baseId);
  }

  return { getDatabase, prepareBase, deleteUnusedBases };
}
