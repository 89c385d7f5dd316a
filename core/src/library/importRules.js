// Sync rules for an import, which arrives in many batches and is accepted or refused as a whole.
// Each of its edits has the `importId`, and `importBytes`: the import's size from that edit on.
// The first addition reserves that much, and the games then draw on the reservation.

function isStored(snapshot, { type, id }) {
  const record = snapshot.getRecord(type, id);
  return record !== undefined && !record.deleted;
}

function admitImport(snapshot, { importId, importBytes }) {
  // The later edits of a refused import ask for less, and must not be let in for that.
  const requestedBytes = snapshot.requestedImportBytes.get(importId) ?? importBytes;
  snapshot.requestedImportBytes.set(importId, requestedBytes);
  snapshot.storage.reserveBytes(requestedBytes, importId);
}

/** Calls `applyEdit(snapshot, edit)`, or throws storage_exceeded if the import does not fit. */
export function applyImportEdit(snapshot, edit, applyEdit) {
  const { storage } = snapshot;
  const isAddition = !edit.deleted && !isStored(snapshot, edit);
  if (isAddition) admitImport(snapshot, edit);
  storage.shrinkReservation(edit.importBytes, edit.importId);
  applyEdit(snapshot, edit);
  if (isAddition && isStored(snapshot, edit)) {
    storage.updateReservation(edit.importId, { isStarted: true });
  }
}
