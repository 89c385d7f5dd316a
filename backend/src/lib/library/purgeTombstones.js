import { SLOT_BITS } from '@rookscout/core/library/positionIndex.js';
import { DAY_MS } from '@rookscout/core/time.js';
import { and, eq, lte, notExists, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import {
  libraries,
  libraryCommits,
  libraryFiles,
  libraryFolders,
  libraryGames,
  libraryImports,
  positionBuckets,
  positionEntries,
} from '../../../db/schema/library.js';
import { purgeReservations } from './reservationStore.js';

const TOMBSTONE_LIFETIME_MS = 30 * DAY_MS;
const SYNCED_TABLES = [libraryFolders, libraryFiles, libraryGames];

async function purgeUnusedIndexRows(transaction, userId) {
  const isOwnGame = eq(libraryGames.userId, userId);
  const gameOfEntry = transaction
    .select({ id: libraryGames.id })
    .from(libraryGames)
    .where(and(isOwnGame, eq(libraryGames.indexEntry, positionEntries.entry)));
  await transaction
    .delete(positionEntries)
    .where(and(eq(positionEntries.userId, userId), notExists(gameOfEntry)));

  const gameOfSegment = transaction
    .select({ id: libraryGames.id })
    .from(libraryGames)
    .where(
      and(isOwnGame, sql`${libraryGames.indexEntry} >> ${SLOT_BITS} = ${positionBuckets.segment}`),
    );
  await transaction
    .delete(positionBuckets)
    .where(and(eq(positionBuckets.userId, userId), notExists(gameOfSegment)));
}

async function purgeLibrary(transaction, userId, expiryTime) {
  const isOwnLibrary = eq(libraries.userId, userId);
  let [{ purgedChangeNumber }] = await transaction
    .select()
    .from(libraries)
    .where(isOwnLibrary)
    .for('update');
  for (const table of SYNCED_TABLES) {
    const tombstones = await transaction
      .delete(table)
      .where(and(eq(table.userId, userId), lte(table.deletedAt, expiryTime)))
      .returning({ changeNumber: table.changeNumber });
    for (const { changeNumber } of tombstones) {
      purgedChangeNumber = Math.max(purgedChangeNumber, changeNumber);
    }
  }
  await transaction.update(libraries).set({ purgedChangeNumber }).where(isOwnLibrary);
  await purgeUnusedIndexRows(transaction, userId);
}

/** Removes expired tombstones, import replies, reservations and commits, and unused index rows. */
export async function purgeTombstones({ db, clock }) {
  const now = clock.now().getTime();
  const expiryTime = now - TOMBSTONE_LIFETIME_MS;
  const owners = await union(
    ...SYNCED_TABLES.map((table) =>
      db.select({ userId: table.userId }).from(table).where(lte(table.deletedAt, expiryTime)),
    ),
  );
  for (const { userId } of owners) {
    await db.transaction((transaction) => purgeLibrary(transaction, userId, expiryTime));
  }
  await db.delete(libraryImports).where(lte(libraryImports.createdAt, expiryTime));
  await db.delete(libraryCommits).where(lte(libraryCommits.expiresAt, now));
  await purgeReservations(db, now);
}
