// Sync rules for games. An edit names the revision that it was based on. If the game has changed
// since, the newer `updatedAt` wins and the other version is kept as a conflict copy: a game whose
// `conflictOf` names the original, and which syncs like any other.
import { applyContainerEdit } from './containerRules.js';
import { extendsGame } from './mergeGames.js';
import { hashText } from './positionKeys.js';
import { countUtf8Bytes, readStoredGame } from './storedGame.js';
import { SYNCED_FIELDS } from './syncedFields.js';

const COPY_ID_PREFIX_LENGTH = 40;
// Comparing versions parses them while the library is locked, so one batch compares only this much.
const MAX_COMPARED_LENGTH = 1_000_000;

// An edit with a base revision for a game that is not stored comes from a device that was away for
// longer than tombstones last. It loses to the deletion, and is kept as a conflict copy.
function createAbsentGame({ id, baseRevision, updatedAt, conflictOf = null }) {
  const deletedTime = baseRevision > 0 ? updatedAt + 1 : 0;
  return {
    id,
    conflictOf,
    pgn: null,
    deleted: true,
    sizeBytes: 0,
    revision: 0,
    updatedAt: deletedTime,
  };
}

/** Returns `{ winner, loser }`, each a version `{ pgn, updatedAt }` of the game. */
function resolveContent(stored, edit, incoming) {
  const isSameWriter = edit.writerId !== undefined && edit.writerId === stored.writerId;
  const isRepeated = isSameWriter && edit.sequence <= stored.writerSequence;
  if (incoming.pgn === undefined || isRepeated) return { winner: stored };

  // A writer's edit builds on its own last one, even if it never received the reply to that.
  if (isSameWriter || (edit.baseRevision ?? 0) === stored.revision) {
    const updatedAt = Math.max(incoming.updatedAt, stored.updatedAt);
    const writer = { writerId: edit.writerId, writerSequence: edit.sequence };
    return { winner: { ...incoming, ...writer, updatedAt } };
  }
  if (incoming.pgn === stored.pgn) return { winner: stored };
  if (incoming.updatedAt < stored.updatedAt) return { winner: stored, loser: incoming };
  // After a lost reply, a device has the stored version without knowing its revision.
  const isDeletionOfStored =
    incoming.pgn === null &&
    (edit.baseRevision === undefined || edit.deletedPgnHash === hashText(stored.pgn));
  return { winner: incoming, loser: isDeletionOfStored ? null : stored };
}

function measureGame(game) {
  const deleted = game.pgn === null;
  const review = deleted ? null : (game.review ?? null);
  const sizeBytes = countUtf8Bytes(game.pgn) + countUtf8Bytes(review);
  return { sortKey: 0, ...game, deleted, review, sizeBytes };
}

function isKnownExtension(snapshot, pgn, earlierPgn) {
  snapshot.comparedLength += pgn.length + earlierPgn.length;
  if (snapshot.comparedLength > MAX_COMPARED_LENGTH) return false;
  return extendsGame(readStoredGame(pgn), readStoredGame(earlierPgn));
}

function createConflictCopy(snapshot, game, loser) {
  if (!loser?.pgn) return null;
  if (game.pgn && isKnownExtension(snapshot, game.pgn, loser.pgn)) return null;

  // The id follows from the losing version, so a repeated request makes no second copy.
  const { pgn, updatedAt } = loser;
  const suffixes = [hashText(game.id + pgn) >>> 0, updatedAt].map((number) => number.toString(36));
  const id = [game.id.slice(0, COPY_ID_PREFIX_LENGTH), ...suffixes].join('-');
  if (snapshot.getRecord('game', id)) return null;
  const revision = snapshot.changeNumber + 1;
  const { fileId } = game;
  return measureGame({ id, conflictOf: game.id, fileId, pgn, updatedAt, revision, fieldTimes: {} });
}

const isListedInFile = (game) => !game.deleted && !game.conflictOf;

function addToFileTotals(snapshot, game, sign) {
  if (!isListedInFile(game)) return;
  const file = snapshot.getRecord('file', game.fileId);
  const sizeBytes = file.sizeBytes + sign * game.sizeBytes;
  snapshot.putRecord('file', { ...file, gameCount: file.gameCount + sign, sizeBytes });
}

// The fields get no time, so that the file's own edit overrides them if it arrives later.
function ensureFile(snapshot, id, name) {
  if (snapshot.getRecord('file', id)) return;
  const fields = { name, folderId: null, repertoireColor: null, deleted: false };
  applyContainerEdit(snapshot, { type: 'file', id, ...fields, changedAt: {} });
}

/**
 * Applies `edit`, or throws an AppError and leaves the game as it was. `edit.pgn` is canonical PGN
 * with its `positionKeys`, null to delete the game, or undefined to change only its other fields.
 */
export function applyGameEdit(snapshot, edit) {
  const stored = snapshot.getRecord('game', edit.id) ?? createAbsentGame(edit);
  const { winner, loser } = resolveContent(stored, edit, {
    pgn: edit.pgn,
    positionKeys: edit.positionKeys,
    updatedAt: snapshot.clampTime(edit.updatedAt),
    revision: snapshot.changeNumber + 1,
    writerId: null,
  });
  // A tombstone has no review, so a restored game takes the edit's whatever its time.
  const clearedFields = stored.deleted && edit.pgn ? { review: undefined } : {};
  const merged = snapshot.mergeFields(
    { ...stored, ...winner, ...clearedFields },
    edit,
    SYNCED_FIELDS.game,
  );
  const game = measureGame({ ...merged, fileId: merged.fileId ?? edit.fileId ?? null });
  const conflictCopy = createConflictCopy(snapshot, game, loser);

  const addedBytes = game.sizeBytes - stored.sizeBytes + (conflictCopy?.sizeBytes ?? 0);
  snapshot.storage.requireFreeBytes(addedBytes, edit.importId);
  if (isListedInFile(game)) ensureFile(snapshot, game.fileId, edit.fileName ?? game.fileId);
  snapshot.storage.addBytes(addedBytes, edit.importId);
  snapshot.putRecord('game', game);
  if (conflictCopy) snapshot.putRecord('game', conflictCopy);
  addToFileTotals(snapshot, stored, -1);
  addToFileTotals(snapshot, game, 1);
}
