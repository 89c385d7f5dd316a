// Sync rules for folders and files, the two kinds of container.
import { SYNCED_FIELDS } from './syncedFields.js';

const INITIAL_TOTALS = { folder: {}, file: { gameCount: 0, sizeBytes: 0 } };

export function applyContainerEdit(snapshot, edit) {
  const { type, id } = edit;
  const stored = snapshot.getRecord(type, id);
  if (!stored) snapshot.reserveContainer();
  const record = stored ?? { id, ...INITIAL_TOTALS[type] };
  snapshot.putRecord(type, snapshot.mergeFields(record, edit, SYNCED_FIELDS[type]));
}

/** Tells whether `folderId` is `ancestorId` or lies inside it. `getFolder` looks a folder up by id. */
export function isWithinFolder(getFolder, folderId, ancestorId) {
  const visitedIds = new Set();
  for (let id = folderId; id && !visitedIds.has(id); id = getFolder(id)?.parentId) {
    if (id === ancestorId) return true;
    visitedIds.add(id);
  }
  return false;
}

function restoreAncestors(snapshot, folderId) {
  let folder = snapshot.getRecord('folder', folderId);
  for (; folder?.deleted; folder = snapshot.getRecord('folder', folder.parentId)) {
    snapshot.putRecord('folder', { ...folder, deleted: false });
  }
}

/**
 * Makes the containers a tree again after a batch of edits, which devices made without seeing each
 * other's. A container that still has contents is not deleted, and one whose parent is unknown or
 * is its own descendant goes to the top level.
 */
export function repairContainers(snapshot) {
  const getFolder = (id) => snapshot.getRecord('folder', id);
  for (const folder of snapshot.listChangedRecords('folder')) {
    const { id, parentId } = folder;
    if (parentId && (!getFolder(parentId) || isWithinFolder(getFolder, parentId, id))) {
      snapshot.putRecord('folder', { ...folder, parentId: null });
    }
  }
  for (const file of snapshot.listChangedRecords('file')) {
    const folderId = getFolder(file.folderId) ? file.folderId : null;
    const deleted = file.deleted && file.gameCount === 0;
    if (folderId !== file.folderId || deleted !== file.deleted) {
      snapshot.putRecord('file', { ...file, folderId, deleted });
    }
  }
  for (const { deleted, folderId } of snapshot.listRecords('file')) {
    if (!deleted) restoreAncestors(snapshot, folderId);
  }
  for (const { deleted, parentId } of snapshot.listRecords('folder')) {
    if (!deleted) restoreAncestors(snapshot, parentId);
  }
}
