// Pages through what changed in a user's library, in the order in which the server applied it.
//
// A cursor is the last change number delivered. During a full listing it also carries the library's
// change number from when the listing began, since tombstones older than that no longer matter.
import { MAX_SYNC_RECORD_COUNT } from '@rookscout/core/contracts/library.js';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import {
  libraries,
  libraryFiles,
  libraryFolders,
  libraryGames,
} from '../../../db/schema/library.js';
import { formatCheckpoint, isCheckpointLost } from './checkpoints.js';
import { formatFile, formatFolder, formatGame } from './records.js';

const RECORD_OVERHEAD_BYTES = 250;
const EMPTY_LIBRARY = { changeNumber: 0, committedAt: 0, purgedChangeNumber: 0 };

function resolveCursor(since, library, hasLostCheckpoint) {
  const [position, listingStart = 0] = since.split('.').map(Number);
  const isReset = Math.max(position, listingStart) < library.purgedChangeNumber;
  // After a restore from a backup the device gets everything again, but no reset, which would
  // delete the games that only it still has.
  const isRestored = hasLostCheckpoint || position > library.changeNumber;
  if (isReset || isRestored || position === 0) {
    return { position: 0, listingStart: library.changeNumber, isReset, isRestored };
  }
  return { position, listingStart, isReset, isRestored };
}

async function findPageEnd(transaction, userId, position, maxBytes) {
  const selectSizes = (table, sizeBytes) =>
    transaction
      .select({ changeNumber: table.changeNumber, sizeBytes })
      .from(table)
      .where(and(eq(table.userId, userId), gt(table.changeNumber, position)))
      .orderBy(table.changeNumber)
      .limit(MAX_SYNC_RECORD_COUNT);
  const changes = await selectSizes(libraryGames, libraryGames.sizeBytes)
    .unionAll(selectSizes(libraryFiles, sql`0`))
    .unionAll(selectSizes(libraryFolders, sql`0`));
  changes.sort((left, right) => left.changeNumber - right.changeNumber);

  let pageBytes = 0;
  for (const [index, { changeNumber, sizeBytes }] of changes.entries()) {
    pageBytes += sizeBytes + RECORD_OVERHEAD_BYTES;
    if (pageBytes >= maxBytes || index + 1 === MAX_SYNC_RECORD_COUNT) return changeNumber;
  }
  return null;
}

async function readPage(transaction, userId, { since, maxBytes, writerId, checkpoint }) {
  const [library = EMPTY_LIBRARY] = await transaction
    .select()
    .from(libraries)
    .where(eq(libraries.userId, userId));
  const hasLostCheckpoint = await isCheckpointLost(transaction, library, checkpoint);
  const { position, listingStart, ...flags } = resolveCursor(since, library, hasLostCheckpoint);
  const status = { ...flags, checkpoint: formatCheckpoint(library) };
  if (position === library.changeNumber) {
    return {
      folders: [],
      files: [],
      games: [],
      cursor: String(position),
      hasMore: false,
      ...status,
    };
  }

  const pageEnd =
    (await findPageEnd(transaction, userId, position, maxBytes)) ?? library.changeNumber;
  const selectPage = (table) =>
    transaction
      .select()
      .from(table)
      .where(
        and(
          eq(table.userId, userId),
          gt(table.changeNumber, position),
          lte(table.changeNumber, pageEnd),
        ),
      )
      .orderBy(table.changeNumber);
  return {
    folders: (await selectPage(libraryFolders)).map(formatFolder),
    files: (await selectPage(libraryFiles)).map(formatFile),
    games: (await selectPage(libraryGames)).map((game) =>
      formatGame(game, { isPgnKnown: game.writerId === writerId }),
    ),
    cursor: pageEnd < listingStart ? `${pageEnd}.${listingStart}` : String(pageEnd),
    hasMore: pageEnd < library.changeNumber,
    ...status,
  };
}

export async function listChanges({ db, clock }, user, query) {
  const page = await db.transaction((transaction) => readPage(transaction, user.id, query), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
  return { ...page, serverTime: clock.now().getTime() };
}
