// A user's storage while a batch of edits is applied: the bytes in use, and those reserved for imports.
// A reservation is `{ id, sizeBytes, isStarted }`, under the id of its import.
import { requireStorage } from '../contracts/tiers.js';
import { computeSum } from '../numbers.js';

export class StorageLedger {
  constructor({ usedBytes, limitBytes, reservations }) {
    this.usedBytes = usedBytes;
    this.limitBytes = limitBytes;
    this.reservations = new Map(reservations.map((reservation) => [reservation.id, reservation]));
    this.reservedBytes = computeSum(reservations.map(({ sizeBytes }) => sizeBytes));
    this.changedReservations = new Map();
    this.addedBytes = 0;
    // The part of `addedBytes` that was taken from reservations.
    this.redeemedBytes = 0;
  }

  getReservation(importId) {
    return this.reservations.get(importId) ?? { id: importId, sizeBytes: 0, isStarted: false };
  }

  updateReservation(importId, fields) {
    const previous = this.getReservation(importId);
    const reservation = { ...previous, ...fields };
    this.reservedBytes += reservation.sizeBytes - previous.sizeBytes;
    this.reservations.set(importId, reservation);
    this.changedReservations.set(importId, reservation);
  }

  /** What is reserved for `importId` counts as free for it, also if the limit has since dropped. */
  requireFreeBytes(byteCount, importId) {
    const unreservedBytes = byteCount - this.getReservation(importId).sizeBytes;
    const takenBytes = this.usedBytes + this.addedBytes + this.reservedBytes;
    if (unreservedBytes > 0) requireStorage(takenBytes + unreservedBytes, this.limitBytes);
  }

  addBytes(byteCount, importId) {
    const { sizeBytes } = this.getReservation(importId);
    const redeemedBytes = Math.min(sizeBytes, byteCount);
    this.addedBytes += byteCount;
    if (redeemedBytes <= 0) return;
    this.redeemedBytes += redeemedBytes;
    this.updateReservation(importId, { sizeBytes: sizeBytes - redeemedBytes });
  }

  /** A started import's reservation never grows, so a late duplicate of a request holds nothing. */
  reserveBytes(sizeBytes, importId) {
    if (this.getReservation(importId).isStarted) return;
    this.requireFreeBytes(sizeBytes, importId);
    this.updateReservation(importId, { sizeBytes });
  }

  shrinkReservation(sizeBytes, importId) {
    if (sizeBytes >= this.getReservation(importId).sizeBytes) return;
    this.updateReservation(importId, { sizeBytes });
  }
}
