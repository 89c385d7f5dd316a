// The part of a user's library that a batch of edits touches, held in memory while the sync rules
// change it. The server loads it and writes back what changed, in one transaction.
import { AppError } from '../contracts/errors.js';
import { MAX_CONTAINER_COUNT } from '../contracts/library.js';
import { StorageLedger } from './storageLedger.js';

// A device's corrected clock may still be a little ahead of the server's.
const CLOCK_TOLERANCE_MS = 60_000;

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

export class LibrarySnapshot {
  constructor({ folders, files, games, library, storage, containerCount, now }) {
    this.records = { folder: indexById(folders), file: indexById(files), game: indexById(games) };
    // The library's own row, as it was loaded.
    this.library = library;
    this.changeNumber = library.changeNumber;
    this.storage = new StorageLedger(storage);
    this.requestedImportBytes = new Map();
    this.comparedLength = 0;
    this.containerCount = containerCount;
    this.now = now;
  }

  getRecord(type, id) {
    return this.records[type].get(id);
  }

  listRecords(type) {
    return [...this.records[type].values()];
  }

  listChangedRecords(type) {
    return this.listRecords(type).filter(
      (record) => record.changeNumber > this.library.changeNumber,
    );
  }

  /** Stores `record` under the next change number, by which devices find it. */
  putRecord(type, record) {
    const deletedAt = record.deleted ? (record.deletedAt ?? this.now) : null;
    this.records[type].set(record.id, { ...record, deletedAt, changeNumber: ++this.changeNumber });
  }

  reserveContainer() {
    if (this.containerCount >= MAX_CONTAINER_COUNT) {
      throw new AppError('too_many_files', `The limit is ${MAX_CONTAINER_COUNT} files and folders`);
    }
    this.containerCount++;
  }

  /** Keeps a time from the future from winning every later conflict. */
  clampTime(time) {
    return Math.min(time, this.now + CLOCK_TOLERANCE_MS);
  }

  /**
   * Returns `record` with those of `fieldNames` that `edit` changed more recently. Each field has
   * its own time, so a rename on one device and a move on another both take effect.
   */
  mergeFields(record, edit, fieldNames) {
    const merged = { ...record, fieldTimes: { ...record.fieldTimes } };
    for (const name of fieldNames) {
      if (edit[name] === undefined) continue;
      if (merged[name] === undefined) merged[name] = edit[name];
      const time = edit.changedAt ? edit.changedAt[name] : edit.updatedAt;
      if (time === undefined || this.clampTime(time) < (merged.fieldTimes[name] ?? 0)) continue;
      merged[name] = edit[name];
      merged.fieldTimes[name] = this.clampTime(time);
    }
    return merged;
  }
}

export function getLatestFieldTime({ fieldTimes }) {
  return Math.max(0, ...Object.values(fieldTimes));
}
