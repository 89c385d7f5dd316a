// Applies the edits that a device sends. The rules themselves are in core/src/library.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { applyContainerEdit, repairContainers } from '@rookscout/core/library/containerRules.js';
import { applyGameEdit } from '@rookscout/core/library/gameRules.js';
import { applyImportEdit } from '@rookscout/core/library/importRules.js';
import { isCheckpointLost } from './checkpoints.js';
import { formatFile, formatFolder, formatGame } from './records.js';
import { loadSnapshot, saveSnapshot } from './snapshotStore.js';

function prepareEdit(edit, writerId) {
  if (edit.type !== 'game') return edit;
  const review = edit.review && JSON.stringify(edit.review);
  return { ...edit, pgn: edit.deleted ? null : edit.pgn, review, writerId };
}

// Games are parsed before the library is locked.
async function prepareEdits(pgnParser, edits, writerId) {
  const preparedEdits = edits.map((edit) => prepareEdit(edit, writerId));
  const editsWithPgn = preparedEdits.filter(({ pgn }) => typeof pgn === 'string');
  const contents = await pgnParser.parseGames(editsWithPgn.map(({ pgn }) => pgn));
  editsWithPgn.forEach((edit, index) => Object.assign(edit, contents[index]));
  return preparedEdits;
}

function listTouchedIds(edits) {
  const listIds = (matches) => edits.filter(matches).map((edit) => edit.id);
  return {
    gameIds: listIds(({ type }) => type === 'game'),
    fileIds: [
      ...listIds(({ type }) => type === 'file'),
      ...edits.flatMap(({ fileId }) => fileId ?? []),
    ],
    deletedFolderIds: listIds(({ type, deleted }) => type === 'folder' && deleted),
    importIds: [...new Set(edits.flatMap(({ importId }) => importId ?? []))],
  };
}

/** Returns the AppError that refuses `edit`, if any. */
function tryEdit(snapshot, edit) {
  if (edit.error) return edit.error;
  const applyEdit = edit.type === 'game' ? applyGameEdit : applyContainerEdit;
  try {
    if (edit.importId) applyImportEdit(snapshot, edit, applyEdit);
    else applyEdit(snapshot, edit);
    return null;
  } catch (error) {
    if (error instanceof AppError) return error;
    throw error;
  }
}

function formatResult(snapshot, edit) {
  const record = snapshot.getRecord(edit.type, edit.id);
  if (edit.type === 'folder') return { folder: formatFolder(record) };
  if (edit.type === 'file') return { file: formatFile(record) };
  const isPgnKnown =
    record.pgn === edit.pgn || (!edit.pgn && record.revision === edit.baseRevision);
  return { game: formatGame(record, { isPgnKnown }) };
}

/** `results` has each edit's record as it now stands, or an AppError. A refusal blocks no other edit. */
export async function applyEdits({ db, clock, pgnParser }, user, { writerId, checkpoint, edits }) {
  const preparedEdits = await prepareEdits(pgnParser, edits, writerId);

  return db.transaction(async (transaction) => {
    const now = clock.now().getTime();
    const snapshot = await loadSnapshot(transaction, user, { now, ...listTouchedIds(edits) });
    // The edits' base revisions would be mistaken for those of other changes.
    if (await isCheckpointLost(transaction, snapshot.library, checkpoint)) {
      throw new AppError('conflict', `Checkpoint ${checkpoint} is lost; call GET /sync first`);
    }
    const errors = preparedEdits.map((edit) => tryEdit(snapshot, edit));
    repairContainers(snapshot);
    return {
      checkpoint: await saveSnapshot(transaction, user, snapshot),
      results: edits.map((edit, index) => errors[index] ?? formatResult(snapshot, edit)),
    };
  });
}

export async function applySingleGameEdit(services, user, { writerId, checkpoint, ...edit }) {
  const edits = [{ updatedAt: services.clock.now().getTime(), ...edit, type: 'game' }];
  const reply = await applyEdits(services, user, { writerId, checkpoint, edits });
  const [result] = reply.results;
  if (result instanceof AppError) throw result;
  return { ...result, checkpoint: reply.checkpoint };
}
