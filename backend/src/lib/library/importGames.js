import { randomUUID } from 'node:crypto';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { applyContainerEdit } from '@rookscout/core/library/containerRules.js';
import { applyGameEdit } from '@rookscout/core/library/gameRules.js';
import { and, eq, max } from 'drizzle-orm';
import { libraryGames, libraryImports } from '../../../db/schema/library.js';
import { formatFile } from './records.js';
import { loadSnapshot, saveSnapshot } from './snapshotStore.js';

function requireLiveRecord(snapshot, type, id) {
  const record = snapshot.getRecord(type, id);
  if (!record || record.deleted) throw new AppError('not_found', `No ${type} has id ${id}`);
}

function createFile(snapshot, { name, folderId = null }) {
  const file = { id: randomUUID(), name, folderId, repertoireColor: null, deleted: false };
  applyContainerEdit(snapshot, { type: 'file', ...file, updatedAt: snapshot.now });
  return file.id;
}

async function storeGames(transaction, user, { snapshot, target, games }) {
  const fileId = target.fileId ?? createFile(snapshot, target);
  const [{ lastSortKey }] = await transaction
    .select({ lastSortKey: max(libraryGames.sortKey) })
    .from(libraryGames)
    .where(and(eq(libraryGames.userId, user.id), eq(libraryGames.fileId, fileId)));

  // A shared prefix keeps an import's ids together in the primary key's index.
  const idPrefix = randomUUID();
  for (const { gameNumber, pgn, positionKeys } of games) {
    applyGameEdit(snapshot, {
      id: `${idPrefix}-${gameNumber}`,
      fileId,
      sortKey: (lastSortKey ?? 0) + gameNumber,
      pgn,
      positionKeys,
      baseRevision: 0,
      updatedAt: snapshot.now,
    });
  }
  await saveSnapshot(transaction, user, snapshot);
  return formatFile(snapshot.getRecord('file', fileId));
}

async function findEarlierReply(transaction, userId, importId) {
  const [earlierImport] = await transaction
    .select()
    .from(libraryImports)
    .where(and(eq(libraryImports.userId, userId), eq(libraryImports.id, importId)));
  return earlierImport?.reply;
}

/** Stores all readable games of the PGN file `bytes`, or none if a limit refuses the import. */
export async function importGames(
  { db, clock, pgnParser },
  user,
  { bytes, encoding, importId, ...target },
) {
  const { games, sizeBytes, ...report } = await pgnParser.parseImport(bytes, encoding);
  if (games.length + report.skipped.length === 0) {
    throw new AppError('no_games', 'The request body holds no PGN game');
  }

  return db.transaction(async (transaction) => {
    const now = clock.now().getTime();
    const fileIds = target.fileId ? [target.fileId] : [];
    const snapshot = await loadSnapshot(transaction, user, { now, fileIds });
    const earlierReply = importId && (await findEarlierReply(transaction, user.id, importId));
    if (earlierReply) return earlierReply;

    if (target.fileId) requireLiveRecord(snapshot, 'file', target.fileId);
    if (target.folderId) requireLiveRecord(snapshot, 'folder', target.folderId);
    snapshot.storage.requireFreeBytes(sizeBytes);
    const file =
      games.length > 0 ? await storeGames(transaction, user, { snapshot, target, games }) : null;
    const reply = { file, ...report };
    if (importId) {
      await transaction
        .insert(libraryImports)
        .values({ userId: user.id, id: importId, reply, createdAt: now });
    }
    return reply;
  });
}
