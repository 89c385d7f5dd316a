import { saveReservations } from './reservationStore.js';
import { loadSnapshot } from './snapshotStore.js';

function changeReservation({ db, clock }, user, importId, change) {
  return db.transaction(async (transaction) => {
    const now = clock.now().getTime();
    const snapshot = await loadSnapshot(transaction, user, { now, importIds: [importId] });
    change(snapshot.storage);
    await saveReservations(transaction, user, snapshot);
    return { sizeBytes: snapshot.storage.getReservation(importId).sizeBytes };
  });
}

/** Holds `sizeBytes` of the user's storage for an import, or throws storage_exceeded. */
export function reserveImport(services, user, { id, sizeBytes }) {
  return changeReservation(services, user, id, (storage) => storage.reserveBytes(sizeBytes, id));
}

export function releaseImport(services, user, { id }) {
  return changeReservation(services, user, id, (storage) => storage.shrinkReservation(0, id));
}
