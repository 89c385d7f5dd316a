// Moves the files that were made without an account into the library of the signed-in user.
import { nanoid } from '@reduxjs/toolkit';
import { requireStorage } from '@rookscout/core/contracts/tiers.js';
import { readStoredGame } from '@rookscout/core/library/storedGame.js';
import { insertFile, insertFolder, listFiles, listFolders } from './containers.js';
import { getUsedBytes, listGameIds } from './gameQueries.js';
import { prepareGameContent } from './gameRows.js';
import { insertGames, requireGameRow } from './gameWrites.js';
import { readState, selectRow, writeState } from './rows.js';
import { deleteItems } from './selections.js';

const GAMES_PER_WRITE = 200;

/** Returns 0 once the user has declined, until the guest's files change again. */
export async function countAdoptableGames(guestStore, accountStore) {
  const { lastEditSequence } = await readState(guestStore.database);
  const { declinedGuestSequence } = await readState(accountStore.database);
  if (declinedGuestSequence === lastEditSequence) return 0;
  return (await listFiles(guestStore.database)).reduce((sum, file) => sum + file.gameCount, 0);
}

export async function declineAdoption(guestStore, accountStore) {
  const { lastEditSequence } = await readState(guestStore.database);
  await writeState(accountStore.database, { declinedGuestSequence: lastEditSequence });
  accountStore.notifyListeners({ isEdit: false });
}

async function copyGames(edit, guestEdit, { fileId, importId }) {
  const gameIds = await listGameIds(guestEdit, { fileId });
  while (gameIds.length > 0) {
    const contents = [];
    for (const id of gameIds.splice(0, GAMES_PER_WRITE)) {
      const { pgn, review } = await requireGameRow(guestEdit, id);
      // The ids are kept, so an adoption that a crash interrupted can be repeated without duplicates.
      const earlierCopy = await selectRow(edit, 'SELECT pgn FROM games WHERE id = ?', [id]);
      if (earlierCopy?.pgn === pgn) continue;
      const content = await prepareGameContent(readStoredGame(pgn));
      contents.push({ ...content, review, id: earlierCopy ? undefined : id });
    }
    await insertGames(edit, fileId, contents, importId);
  }
}

/** It is one edit of the guest's library, so a background import adds no game between copy and deletion. */
export function adoptGuestLibrary(guestStore, accountStore, limitBytes) {
  return guestStore.runEdit(async (guestEdit) => {
    const folders = await listFolders(guestEdit);
    const files = await listFiles(guestEdit);
    const guestBytes = await getUsedBytes(guestEdit);
    await accountStore.runEdit(async (edit) => {
      requireStorage((await getUsedBytes(edit)) + guestBytes, limitBytes);
      for (const folder of folders) await insertFolder(edit, folder);
      for (const file of files) {
        // Each file syncs as an import: whole or not at all.
        const importId = nanoid();
        await insertFile(edit, { ...file, importId });
        await copyGames(edit, guestEdit, { fileId: file.id, importId });
      }
    });
    const [folderIds, fileIds] = [folders, files].map((items) => items.map((item) => item.id));
    await deleteItems(guestEdit, { folderIds, fileIds });
  });
}
