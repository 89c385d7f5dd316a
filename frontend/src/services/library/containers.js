// Folders and files: listing, creating, renaming and moving.
import { nanoid } from '@reduxjs/toolkit';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { LibraryNameSchema } from '@rookscout/core/contracts/library.js';
import { isWithinFolder } from '@rookscout/core/library/containerRules.js';
import { selectRows, upsertRows } from './rows.js';

// Between two syncs, this device's edits and another's can leave a parent missing or make a cycle.
// The server then repairs the tree; until it has, such items are listed at the top level.
export async function listFolders(connection) {
  const folders = await selectRows(
    connection,
    `SELECT id, parentId, name, fieldsUpdatedAt AS updatedAt FROM folders WHERE NOT deleted
     ORDER BY name COLLATE NOCASE, id`,
  );
  const foldersById = new Map(folders.map((folder) => [folder.id, folder]));
  const getFolder = (id) => foldersById.get(id);
  return folders.map((folder) => {
    const hasParent =
      getFolder(folder.parentId) && !isWithinFolder(getFolder, folder.parentId, folder.id);
    return hasParent ? folder : { ...folder, parentId: null };
  });
}

// The expression is that of the index gamesByChange, so this reads one row of each file.
const LATEST_GAME_CHANGE = `SELECT MAX(games.updatedAt, games.fieldsUpdatedAt) AS changeTime
  FROM games WHERE games.fileId = files.id ORDER BY changeTime DESC LIMIT 1`;

/** A file that another device deleted stays listed for as long as it has games here. */
export function listFiles(connection) {
  return selectRows(
    connection,
    `SELECT files.id, folders.id AS folderId, files.name, repertoireColor,
       MAX(files.fieldsUpdatedAt, IFNULL((${LATEST_GAME_CHANGE}), 0)) AS updatedAt,
       IFNULL(gameCount, 0) AS gameCount, IFNULL(sizeBytes, 0) AS sizeBytes
     FROM files
     LEFT JOIN fileTotals ON fileTotals.fileId = files.id
     LEFT JOIN folders ON folders.id = files.folderId AND NOT folders.deleted
     WHERE NOT files.deleted OR gameCount > 0
     ORDER BY files.name COLLATE NOCASE, files.id`,
  );
}

function validateFields(fields) {
  const givenFields = Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );
  if (fields.name === undefined) return givenFields;
  const { data: name, error } = LibraryNameSchema.safeParse(fields.name);
  if (error) throw new AppError('invalid_name', error.message);
  return { ...givenFields, name };
}

async function insertContainer(edit, table, { id = nanoid(), importId = null, ...fields }) {
  const syncedFields = { ...validateFields(fields), deleted: false };
  const syncColumns = edit.stampNewRow(Object.keys(syncedFields));
  await upsertRows(edit, table, [{ id, importId, ...syncedFields, ...syncColumns }]);
  return { id };
}

export function insertFolder(edit, { id, name, parentId = null }) {
  return insertContainer(edit, 'folders', { id, name, parentId });
}

/** With an `importId`, the file reaches the server only if the games of that import do. */
export function insertFile(edit, { id, importId, name, folderId = null, repertoireColor = null }) {
  return insertContainer(edit, 'files', { id, importId, name, folderId, repertoireColor });
}

export async function updateFolder(edit, id, { name, parentId }) {
  const foldersById = new Map((await listFolders(edit)).map((folder) => [folder.id, folder]));
  if (isWithinFolder((folderId) => foldersById.get(folderId), parentId, id)) {
    throw new AppError('folder_cycle', `Folder ${parentId} is within folder ${id}`);
  }
  await edit.updateFields('folders', validateFields({ name, parentId }), 'id = ?', [id]);
}

export async function updateFile(edit, id, { name, folderId, repertoireColor }) {
  const fields = validateFields({ name, folderId, repertoireColor });
  await edit.updateFields('files', fields, 'id = ?', [id]);
}
