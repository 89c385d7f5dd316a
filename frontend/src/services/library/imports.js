// Imports go into the device's library, so they work offline. Sync then uploads them in small parts.
import { nanoid } from '@reduxjs/toolkit';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { requireStorage } from '@rookscout/core/contracts/tiers.js';
import { prepareImport } from '@rookscout/core/library/prepareImport.js';
import { createImportReservation } from '../sync/importReservation.js';
import { insertFile } from './containers.js';
import { getUnsentDeletionBytes, getUsedBytes } from './gameQueries.js';
import { loadGameDescriber } from './gameRows.js';
import { acquireImportId, markImportAbandoned, markImportSaved } from './importIds.js';
import { discardStage, openStage, publishStage, stageGames } from './stagedGames.js';
import { createWorkSlicer } from './workSlicer.js';

function throwIfCanceled(signal) {
  if (signal?.aborted) throw new AppError('canceled', 'The import was canceled');
}

/** Reads `text` without writing anything, and lets the screen redraw while it does. */
export async function previewImport(text, { signal, onProgress } = {}) {
  throwIfCanceled(signal);
  const describeGame = await loadGameDescriber();
  const { games: contents, ...report } = await prepareImport(text, {
    describeGame,
    onProgress: createWorkSlicer((fraction) => {
      throwIfCanceled(signal);
      onProgress?.(fraction);
    }),
  });
  return { ...report, contents, games: contents.map((content) => content.description) };
}

function createReport({ contents, saved, flagged, skipped }, fileId, gameIds) {
  const idsByNumber = new Map(
    contents.map(({ gameNumber }, index) => [gameNumber, gameIds[index]]),
  );
  const flaggedGames = flagged.map((entry) => ({ ...entry, gameId: idsByNumber.get(entry.game) }));
  return { file: { id: fileId }, saved, flagged: flaggedGames, skipped };
}

async function requireFreeBytes(connection, sizeBytes, limitBytes) {
  requireStorage((await getUsedBytes(connection)) + sizeBytes, limitBytes ?? Infinity);
}

async function storePreview(
  store,
  preview,
  { importId, limitBytes, signal, onProgress, ...target },
) {
  function reportProgress(fraction) {
    onProgress?.(fraction);
    throwIfCanceled(signal);
  }

  throwIfCanceled(signal);
  const { contents, sizeBytes } = preview;
  const fileId = target.fileId ?? nanoid();
  const stage = await store.runEdit((edit) => openStage(edit, { fileId, importId }));
  try {
    const gameIds = await stageGames(store.database, stage, {
      contents,
      onProgress: reportProgress,
    });
    await store.runEdit(async (edit) => {
      await requireFreeBytes(edit, sizeBytes, limitBytes);
      if (!target.fileId) await insertFile(edit, { ...target, id: fileId, importId });
      await publishStage(edit, stage, { gameCount: contents.length, sizeBytes });
      await markImportSaved(edit, importId);
      throwIfCanceled(signal);
    });
    return createReport(preview, fileId, gameIds);
  } catch (error) {
    await store.database.transaction((transaction) => discardStage(transaction, stage));
    throw error;
  }
}

/** Stores a preview in the file `options.fileId`, or in a new file. A guest has no `apiClient`. */
export async function importGames({ store, apiClient, limitBytes }, preview, options) {
  if (preview.contents.length === 0) throw new AppError('no_games', 'The preview holds no game');
  await requireFreeBytes(store.database, preview.sizeBytes, limitBytes);

  const freedBytes = await getUnsentDeletionBytes(store.database);
  const importId = await store.database.transaction(acquireImportId);
  const reservation = apiClient && createImportReservation(apiClient, importId);
  try {
    await reservation?.reserveBytes(preview.sizeBytes, { freedBytes, signal: options.signal });
    return await storePreview(store, preview, { ...options, importId, limitBytes });
  } catch (error) {
    reservation?.releaseBytes();
    await markImportAbandoned(store.database, importId);
    throw error;
  }
}
