// One account's sync: sends the queued edits, then fetches what other devices changed. Every step is
// one transaction and safe to repeat, so a round may be cut off anywhere.
import { Mutex } from 'async-mutex';
import { IS_PUBLISHED, readState, selectRow, TABLES, writeState } from '../library/rows.js';
import { addMissingRecords, applyOutcomes, applyPage, parseGameRecords } from './applyRecords.js';
import { applyImportDecisions } from './importEdits.js';

function selectEditedRows(column, condition) {
  return Object.values(TABLES)
    .map(
      (table) => `SELECT ${column} FROM ${table} WHERE editSequence IS NOT NULL AND ${condition}`,
    )
    .join(' UNION ALL ');
}

const PENDING_EDITS_SQL = selectEditedRows('1', `refusal IS NULL AND ${IS_PUBLISHED}`);
// A refused import counts once.
const REFUSED_EDITS_SQL = selectEditedRows('IFNULL(importId, id) AS id', 'refusal IS NOT NULL');
const SUMMARY_SQL = `
  SELECT (SELECT COUNT(*) FROM (${PENDING_EDITS_SQL})) AS pendingCount,
    (SELECT COUNT(DISTINCT id) FROM (${REFUSED_EDITS_SQL})) AS refusedCount,
    (SELECT COUNT(*) FROM games WHERE conflictOf IS NOT NULL AND NOT deleted) AS conflictCount,
    hasUnfetchedChanges, lastSyncedAt
  FROM state`;

/** A new or restored record also sets `deleted`, which a rename leaves alone. */
const isDiscardedRename = ({ edit: { changedAt }, record }) =>
  record?.deleted && changedAt?.name !== undefined && changedAt.deleted === undefined;

export function createSyncEngine({ store, editQueue, transport }) {
  const { database } = store;
  const mutex = new Mutex();

  /** Returns whether a game was deleted, which may have freed storage for refused edits. */
  async function pushQueuedEdits() {
    let hasDeleted = false;
    for (;;) {
      const edits = await editQueue.peekEdits(transport.getPushPageBytes());
      if (edits.length === 0) return hasDeleted;

      const state = await readState(database);
      const { results, checkpoint, isCheckpointLost } = await transport.pushEdits(
        edits,
        state.checkpoint,
      );
      if (isCheckpointLost) return false;

      const outcomes = results.map(({ error, folder, file, game }, index) => ({
        edit: edits[index],
        record: folder ?? file ?? game,
        error,
      }));
      await parseGameRecords(results.flatMap(({ game }) => game ?? []));
      await database.transaction(async (transaction) => {
        await applyOutcomes(transaction, outcomes);
        await applyImportDecisions(transaction, outcomes);
        await writeState(transaction, { checkpoint });
      });
      await editQueue.removeEdits(edits.slice(0, results.length));
      const discardedName = outcomes.find(isDiscardedRename)?.edit.name;
      store.notifyListeners({ isEdit: false, discardedName });
      hasDeleted ||= results.some(({ game }) => game?.deleted);
    }
  }

  /** Returns whether the server was restored from a backup, which queues every record again. */
  async function pullChanges() {
    let isRestored = false;
    let hasMore = true;
    while (hasMore) {
      const { syncCursor, checkpoint, isListingAll } = await readState(database);
      const page = await transport.pullPage(syncCursor, checkpoint);
      if (!page) continue;

      const clockOffsetMs = page.serverTime - store.getTime();
      await parseGameRecords(page.games);
      const isChanged = await database.transaction(async (transaction) => {
        await writeState(transaction, { clockOffsetMs });
        return applyPage(transaction, page, { isListingAll: Boolean(isListingAll) });
      });
      if (isChanged) store.notifyListeners({ isEdit: false });
      hasMore = page.hasMore;
      isRestored ||= page.isRestored;
    }
    return isRestored;
  }

  /** Runs one round. It rejects with an ApiError if the server cannot be reached. */
  function synchronize({ retriesRefusedEdits = false } = {}) {
    return mutex.runExclusive(async () => {
      const hasDeleted = await pushQueuedEdits();
      if (retriesRefusedEdits || hasDeleted) {
        await editQueue.requeueRefusedEdits();
        await pushQueuedEdits();
      }
      while (await pullChanges()) await pushQueuedEdits();
      await writeState(database, { lastSyncedAt: store.getTime() });
    });
  }

  /** Fetches a page of the server's games that reach `fen`, ahead of their turn in sync. */
  async function fetchPositionGames(fen, cursor) {
    const { records, nextCursor } = await transport.searchPosition(fen, cursor);
    await parseGameRecords(records.games);
    const isChanged = await database.transaction((transaction) =>
      addMissingRecords(transaction, records),
    );
    if (isChanged) store.notifyListeners({ isEdit: false });
    return { gameIds: records.games.map(({ id }) => id), nextCursor };
  }

  return { synchronize, fetchPositionGames, getSummary: () => selectRow(database, SUMMARY_SQL) };
}
