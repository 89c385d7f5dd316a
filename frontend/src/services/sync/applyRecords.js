// Writes the server's records into the device's library. A row with an unsent edit is left alone:
// the reply to that edit brings the outcome.
import { indexGames } from '@rookscout/core/library/positionIndex.js';
import { listPositionKeys } from '@rookscout/core/library/positionKeys.js';
import { countUtf8Bytes, readStoredGame } from '@rookscout/core/library/storedGame.js';
import { SYNCED_FIELDS } from '@rookscout/core/library/syncedFields.js';
import { loadGameDescriber } from '../library/gameRows.js';
import { toContentColumns } from '../library/gameWrites.js';
import { createPositionStore } from '../library/positionStore.js';
import {
  formatAssignments,
  IN_JSON_LIST,
  IS_PUBLISHED,
  readState,
  selectRows,
  TABLES,
  upsertRows,
  writeState,
} from '../library/rows.js';
import { createWorkSlicer } from '../library/workSlicer.js';

const ACKNOWLEDGED = { editSequence: null, changedAt: '{}', refusal: null, isUnconfirmed: false };

/** Adds `content` to each game record that has a PGN. It runs before the transaction, being slow. */
export async function parseGameRecords(records) {
  const yieldIfBusy = createWorkSlicer();
  const recordsWithPgn = records.filter((record) => record.pgn);
  const describeGame = recordsWithPgn.length > 0 && (await loadGameDescriber());
  for (const record of recordsWithPgn) {
    const game = readStoredGame(record.pgn);
    const positionKeys = listPositionKeys(game);
    record.content = { pgn: record.pgn, positionKeys, description: describeGame(game) };
    await yieldIfBusy();
  }
}

async function pairWithRows(transaction, type, records) {
  if (records.length === 0) return [];
  const sql = `SELECT * FROM ${TABLES[type]} WHERE id ${IN_JSON_LIST}`;
  const rows = await selectRows(transaction, sql, [JSON.stringify(records.map(({ id }) => id))]);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return records.map((record) => ({ record, row: rowsById.get(record.id) }));
}

// A deleted row stays part of its import, so that an undo does not send that import piecemeal.
const getAcknowledgement = (deleted) =>
  deleted ? ACKNOWLEDGED : { ...ACKNOWLEDGED, importId: null };

function toContainerRow({ updatedAt, gameCount, sizeBytes, ...fields }) {
  return { ...fields, fieldsUpdatedAt: updatedAt, ...getAcknowledgement(fields.deleted) };
}

function toGameColumns({ deleted, revision, updatedAt, fieldsUpdatedAt, ...record }) {
  const columns = {
    deleted,
    revision,
    updatedAt,
    fieldsUpdatedAt,
    isPgnEdited: false,
    ...getAcknowledgement(deleted),
  };
  // A tombstone leaves the rest of the row as it is, for undo.
  if (deleted) return columns;
  const { fileId, sortKey, conflictOf, review } = record;
  return { ...columns, fileId, sortKey, conflictOf, review: review && JSON.stringify(review) };
}

async function replaceGames(transaction, pairs) {
  const indexEntries = await indexGames(
    createPositionStore(transaction),
    pairs.map(({ record, row }) => ({ ...record.content, indexEntry: row?.indexEntry })),
  );
  const rows = pairs.map(({ record, row }, index) => {
    const columns = toGameColumns(record);
    const version = row ? row.version + 1 : 0;
    const contentColumns = toContentColumns(record.content, columns.review);
    return {
      id: record.id,
      ...columns,
      ...contentColumns,
      indexEntry: indexEntries[index],
      version,
    };
  });
  await upsertRows(transaction, 'games', rows);
}

function hasColumns(row, columns) {
  const toStored = (value) => (typeof value === 'boolean' ? Number(value) : value);
  return Object.entries(columns).every(([name, value]) => row?.[name] === toStored(value));
}

/** Returns whether any row changed. The server also lists a device's own edits, which change none. */
async function storeRecords(transaction, type, pairs) {
  if (type !== 'game') {
    const changedPairs = pairs.filter(
      ({ record, row }) => !hasColumns(row, toContainerRow(record)),
    );
    await upsertRows(
      transaction,
      TABLES[type],
      changedPairs.map(({ record }) => toContainerRow(record)),
    );
    return changedPairs.length > 0;
  }

  const hasNewPgn = ({ record, row }) => record.content && record.pgn !== row?.pgn;
  const replacedPairs = pairs.filter(hasNewPgn);
  await replaceGames(transaction, replacedPairs);
  let isChanged = replacedPairs.length > 0;
  for (const { record, row } of pairs.filter((pair) => pair.row && !hasNewPgn(pair))) {
    const columns = { review: row.review, ...toGameColumns(record) };
    if (hasColumns(row, columns)) continue;
    columns.sizeBytes = countUtf8Bytes(row.pgn) + countUtf8Bytes(columns.review);
    await updateRow(transaction, 'game', row.id, columns);
    isChanged = true;
  }
  return isChanged;
}

function updateRow(transaction, type, id, columns) {
  const sql = `UPDATE ${TABLES[type]} SET ${formatAssignments(columns)} WHERE id = ?`;
  return transaction.execute(sql, [...Object.values(columns), id]);
}

async function updateAllTables(transaction, assignment) {
  for (const table of Object.values(TABLES)) {
    await transaction.execute(`UPDATE ${table} SET ${assignment}`);
  }
}

/** Marks every row as edited at its own times. The server's rules then keep the newer of each. */
async function requeueAllRows(transaction) {
  const editSequence = (await readState(transaction)).lastEditSequence + 1;
  await writeState(transaction, { lastEditSequence: editSequence });
  for (const [type, table] of Object.entries(TABLES)) {
    const fieldTimes = SYNCED_FIELDS[type].map((name) => `'${name}', fieldsUpdatedAt`);
    await transaction.execute(
      `UPDATE ${table} SET editSequence = ?, changedAt = json_object(${fieldTimes.join()})
       WHERE ${IS_PUBLISHED}`,
      [editSequence],
    );
  }
  await transaction.execute('UPDATE games SET isPgnEdited = 1, revision = 0');
}

/** Applies a page of `GET /sync` together with its cursor. Returns whether the library changed. */
export async function applyPage(transaction, page, { isListingAll }) {
  if (page.isRestored) await requeueAllRows(transaction);
  if (page.isReset) await updateAllTables(transaction, 'isUnconfirmed = 1');
  let isChanged = false;
  for (const [type, table] of Object.entries(TABLES)) {
    const pairs = await pairWithRows(transaction, type, page[table]);
    const uneditedPairs = pairs.filter(({ row }) => !row?.editSequence);
    if (await storeRecords(transaction, type, uneditedPairs)) isChanged = true;
  }

  // What a full listing left out was deleted so long ago that its tombstone is gone.
  const isFullListing = page.isReset || isListingAll;
  if (isFullListing && !page.hasMore) {
    const condition = 'isUnconfirmed AND editSequence IS NULL';
    await updateAllTables(transaction, `deleted = 1, isUnconfirmed = 0 WHERE ${condition}`);
  }
  await writeState(transaction, {
    syncCursor: page.cursor,
    checkpoint: page.checkpoint,
    hasUnfetchedChanges: page.hasMore,
    isListingAll: isFullListing && page.hasMore,
  });
  return isChanged || isFullListing || page.isRestored;
}

/** Stores those of a search's `records` that the device lacks. Returns whether there were any. */
export async function addMissingRecords(transaction, records) {
  // Sync has overtaken the search, and may have passed the deletion of one of them.
  const { syncCursor } = await readState(transaction);
  if (Number.parseInt(syncCursor, 10) >= records.changeNumber) return false;
  let isChanged = false;
  for (const type of ['file', 'game']) {
    const pairs = await pairWithRows(transaction, type, records[TABLES[type]]);
    // Oldest first, since the device's search lists the games that it stored last first.
    const missingPairs = pairs.filter(({ row }) => !row).reverse();
    if (await storeRecords(transaction, type, missingPairs)) isChanged = true;
  }
  return isChanged;
}

/** Applies the server's `{ edit, error }` or `{ edit, record }` for each sent edit. */
export async function applyOutcomes(transaction, outcomes) {
  for (const type of Object.keys(TABLES)) {
    const typeOutcomes = outcomes.filter(({ edit }) => edit.type === type);
    const pairs = await pairWithRows(
      transaction,
      type,
      typeOutcomes.map(({ edit }) => edit),
    );
    const acknowledgedPairs = [];
    for (const [index, { edit, record, error }] of typeOutcomes.entries()) {
      const { row } = pairs[index];
      const isEditedAgain = row.editSequence !== edit.sequence;
      if (!isEditedAgain && error) {
        await updateRow(transaction, type, row.id, { refusal: error });
      } else if (!isEditedAgain) {
        acknowledgedPairs.push({ record, row });
      } else if (type === 'game' && record && !record.pgn && record.deleted === edit.deleted) {
        // The server holds what was sent, so the newer edit is based on that revision.
        await updateRow(transaction, type, row.id, { revision: record.revision });
      }
    }
    await storeRecords(transaction, type, acknowledgedPairs);
  }
}
