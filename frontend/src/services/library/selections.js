// What is done to a selection of `{ folderIds, fileIds, gameIds }`: deleting with undo, and export.
import { nanoid } from '@reduxjs/toolkit';
import { listFiles, listFolders } from './containers.js';
import { IS_LISTED_GAME } from './gameRows.js';
import { markAllImportsAbandoned } from './importIds.js';
import { purgeUnusedIndexRows } from './positionStore.js';
import { IN_JSON_LIST, selectRows } from './rows.js';
import { discardAllStages } from './stagedGames.js';

const EXPORT_PAGE_SIZE = 100;

/** Adds the folders and files that lie within the selected folders. */
async function expandSelection(connection, { folderIds = [], fileIds = [], gameIds = [] }) {
  const folders = await listFolders(connection);
  const allFolderIds = new Set(folderIds);
  // The iteration also visits the ids that are added during it.
  for (const folderId of allFolderIds) {
    for (const { id, parentId } of folders) if (parentId === folderId) allFolderIds.add(id);
  }
  const files = (await listFiles(connection)).filter((file) => allFolderIds.has(file.folderId));
  const allFileIds = new Set([...fileIds, ...files.map((file) => file.id)]);
  return { folderIds: [...allFolderIds], fileIds: [...allFileIds], gameIds };
}

/** Each game is deleted by itself, so one that another device has added meanwhile survives. */
export async function deleteItems(edit, selection) {
  const { folderIds, fileIds, gameIds } = await expandSelection(edit, selection);
  const deletion = { id: nanoid(), folderIds, fileIds };
  await edit.updateContent(
    { deleted: true, deletionId: deletion.id },
    `(id ${IN_JSON_LIST} OR fileId ${IN_JSON_LIST}) AND ${IS_LISTED_GAME}`,
    [JSON.stringify(gameIds), JSON.stringify(fileIds)],
  );
  await setContainersDeleted(edit, deletion, true);
  return deletion;
}

async function setContainersDeleted(edit, { folderIds, fileIds }, deleted) {
  const condition = `id ${IN_JSON_LIST}`;
  await edit.updateFields('folders', { deleted }, condition, [JSON.stringify(folderIds)]);
  await edit.updateFields('files', { deleted }, condition, [JSON.stringify(fileIds)]);
}

export async function undoDeletion(edit, deletion) {
  await setContainersDeleted(edit, deletion, false);
  await edit.updateContent({ deleted: false }, 'deleted AND deletionId = ?', [deletion.id]);
}

/** Drops half-written imports, and the deleted games, kept for undo, that sync no longer needs. */
export function purgeDeletedGames(database, { isSynced }) {
  return database.transaction(async (transaction) => {
    await discardAllStages(transaction);
    await markAllImportsAbandoned(transaction);
    const condition = isSynced ? 'deleted AND editSequence IS NULL' : 'deleted';
    const { rowsAffected } = await transaction.execute(`DELETE FROM games WHERE ${condition}`);
    if (rowsAffected > 0) await purgeUnusedIndexRows(transaction);
  });
}

async function* readFilePages(database, fileId) {
  let rows = [{ sortKey: -1, id: '' }];
  do {
    const { sortKey, id } = rows[rows.length - 1];
    rows = await selectRows(
      database,
      `SELECT id, sortKey, pgn FROM games
       WHERE fileId = ? AND (sortKey, id) > (?, ?) AND ${IS_LISTED_GAME}
       ORDER BY sortKey, id LIMIT ${EXPORT_PAGE_SIZE}`,
      [fileId, sortKey, id],
    );
    yield rows;
  } while (rows.length === EXPORT_PAGE_SIZE);
}

/** Yields the selection's PGN a page of games at a time, so memory does not grow with its size. */
export async function* exportPgn(database, selection) {
  const joinPgns = (rows) => rows.map((row) => row.pgn).join('');
  const { fileIds, gameIds } = await expandSelection(database, selection);
  for (const fileId of fileIds) {
    for await (const rows of readFilePages(database, fileId)) yield joinPgns(rows);
  }
  for (let start = 0; start < gameIds.length; start += EXPORT_PAGE_SIZE) {
    const rows = await selectRows(
      database,
      `SELECT pgn FROM json_each(?) AS item JOIN games ON games.id = item.value
       WHERE NOT deleted AND fileId NOT ${IN_JSON_LIST} ORDER BY item.key`,
      [JSON.stringify(gameIds.slice(start, start + EXPORT_PAGE_SIZE)), JSON.stringify(fileIds)],
    );
    yield joinPgns(rows);
  }
}
