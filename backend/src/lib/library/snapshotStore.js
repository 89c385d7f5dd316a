// Loads the rows that a batch of edits can touch, and writes back those that the sync rules changed.
import { TIER_LIMITS } from '@rookscout/core/contracts/tiers.js';
import { LibrarySnapshot } from '@rookscout/core/library/librarySnapshot.js';
import { indexGames } from '@rookscout/core/library/positionIndex.js';
import { and, eq, inArray, or } from 'drizzle-orm';
import { users } from '../../../db/schema/accounts.js';
import {
  libraries,
  libraryFiles,
  libraryFolders,
  libraryGames,
} from '../../../db/schema/library.js';
import { upsertRows } from '../../../db/upsertRows.js';
import { changeStorageUsage } from '../quotas/storage.js';
import { recordCommit } from './checkpoints.js';
import { createPositionStore } from './positionStore.js';
import { loadReservations, saveReservations } from './reservationStore.js';

async function lockLibrary(transaction, userId) {
  const [library] = await transaction
    .insert(libraries)
    .values({ userId })
    .onConflictDoUpdate({ target: libraries.userId, set: { userId } })
    .returning();
  // A second statement, so that it sees what the previous holder of the lock committed.
  const [usage] = await transaction
    .select({
      usedBytes: users.storageUsedBytes,
      fileCount: transaction.$count(libraryFiles, eq(libraryFiles.userId, userId)),
    })
    .from(users)
    .where(eq(users.id, userId));
  return { library, ...usage };
}

/** Locks the user's library until `transaction` ends. Folders are few, so all of them are loaded. */
export async function loadSnapshot(
  transaction,
  user,
  { now, gameIds = [], fileIds = [], deletedFolderIds = [], importIds = [] },
) {
  const selectOwnRows = (table, ...alternatives) =>
    transaction
      .select()
      .from(table)
      .where(and(eq(table.userId, user.id), or(...alternatives)));

  const { library, usedBytes, fileCount } = await lockLibrary(transaction, user.id);
  const folders = await selectOwnRows(libraryFolders);
  const games = await selectOwnRows(libraryGames, inArray(libraryGames.id, gameIds)).unionAll(
    selectOwnRows(libraryGames, inArray(libraryGames.conflictOf, gameIds)),
  );
  const files = await selectOwnRows(
    libraryFiles,
    inArray(libraryFiles.id, [...new Set([...fileIds, ...games.map((game) => game.fileId)])]),
    inArray(libraryFiles.folderId, deletedFolderIds),
  );
  const reservations = await loadReservations(transaction, user, { importIds, now });
  const storage = { usedBytes, limitBytes: TIER_LIMITS[user.tier].storageBytes, reservations };
  const containerCount = folders.length + fileCount;
  return new LibrarySnapshot({ folders, files, games, library, storage, containerCount, now });
}

async function assignIndexEntries(transaction, userId, games) {
  const indexedGames = games.filter((game) => game.positionKeys && !game.conflictOf);
  const entries = await indexGames(createPositionStore(transaction, userId), indexedGames);
  indexedGames.forEach((game, index) => {
    game.indexEntry = entries[index];
  });
  for (const game of games) if (game.deleted) game.indexEntry = null;
}

/** Returns the library's new checkpoint. */
export async function saveSnapshot(transaction, user, snapshot) {
  const tables = { folder: libraryFolders, file: libraryFiles, game: libraryGames };
  await assignIndexEntries(transaction, user.id, snapshot.listChangedRecords('game'));
  for (const [type, table] of Object.entries(tables)) {
    const rows = snapshot
      .listChangedRecords(type)
      .map((record) => ({ ...record, userId: user.id }));
    await upsertRows(transaction, table, { rows, target: [table.userId, table.id] });
  }
  await saveReservations(transaction, user, snapshot);
  const { addedBytes, redeemedBytes } = snapshot.storage;
  if (addedBytes !== 0) await changeStorageUsage(transaction, user, addedBytes, redeemedBytes);
  return recordCommit(transaction, snapshot.library, snapshot);
}
