// One account's sync: sends the queued edits, then fetches what other devices changed. Every step is
// one transaction and safe to repeat, so a round may be cut off anywhere.
import { Mutex } from 'async-mutex';
import { IS_PUBLISHED, readState, selectRow, TABLES, writeState } from '../library/rows.js';
import { applyOutcomes, applyPage, parseGameRecords } from './applyRecords.js';

function buildCountSql(condition) {
  return Object.values(TABLES)
    .map(
      (table) => `(SELECT COUNT(*) FROM ${table} WHERE editSequence IS NOT NULL AND ${condition})`,
    )
    .join(' + ');
}

const SUMMARY_SQL = `
  SELECT ${buildCountSql(`refusal IS NULL AND ${IS_PUBLISHED}`)} AS pendingCount,
    ${buildCountSql('refusal IS NOT NULL')} AS refusedCount,
    (SELECT COUNT(*) FROM games WHERE conflictOf IS NOT NULL AND NOT deleted) AS conflictCount,
    lastSyncedAt
  FROM state`;

export function createSyncEngine({ store, editQueue, transport }) {
  const { database } = store;
  const mutex = new Mutex();

  /** Returns whether a game was deleted, which may have freed storage for refused edits. */
  async function pushQueuedEdits() {
    let hasDeleted = false;
    for (;;) {
      const edits = await editQueue.peekEdits(transport.getPushPageBytes());
      if (edits.length === 0) return hasDeleted;

      const results = await transport.pushEdits(edits);
      const outcomes = results.map(({ error, folder, file, game }, index) => ({
        edit: edits[index],
        record: folder ?? file ?? game,
        error,
      }));
      await parseGameRecords(results.flatMap(({ game }) => game ?? []));
      await database.transaction((transaction) => applyOutcomes(transaction, outcomes));
      await editQueue.removeEdits(edits.slice(0, results.length));
      store.notifyListeners({ isEdit: false });
      hasDeleted ||= results.some(({ game }) => game?.deleted);
    }
  }

  async function pullChanges() {
    let hasMore = true;
    while (hasMore) {
      const { syncCursor, isListingAll } = await readState(database);
      const page = await transport.pullPage(syncCursor);
      if (!page) continue;

      const clockOffsetMs = page.serverTime - store.getTime();
      await parseGameRecords(page.games);
      const isChanged = await database.transaction(async (transaction) => {
        await writeState(transaction, { clockOffsetMs });
        return applyPage(transaction, page, { isListingAll: Boolean(isListingAll) });
      });
      if (isChanged) store.notifyListeners({ isEdit: false });
      hasMore = page.hasMore;
    }
  }

  /** Runs one round. It rejects with an ApiError if the server cannot be reached. */
  function synchronize({ retriesRefusedEdits = false } = {}) {
    return mutex.runExclusive(async () => {
      const hasDeleted = await pushQueuedEdits();
      if (retriesRefusedEdits || hasDeleted) {
        await editQueue.requeueRefusedEdits();
        await pushQueuedEdits();
      }
      await pullChanges();
      await writeState(database, { lastSyncedAt: store.getTime() });
    });
  }

  return { synchronize, getSummary: () => selectRow(database, SUMMARY_SQL) };
}
