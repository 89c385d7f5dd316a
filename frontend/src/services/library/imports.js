// Imports go into the device's library, so they work offline. Sync then uploads them in small parts.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { requireStorage } from '@rookscout/core/contracts/tiers.js';
import { prepareImport } from '@rookscout/core/library/prepareImport.js';
import { insertFile } from './containers.js';
import { getUsedBytes } from './gameQueries.js';
import { loadGameDescriber } from './gameRows.js';
import { insertGames } from './gameWrites.js';
import { createWorkSlicer } from './workSlicer.js';

const GAMES_PER_WRITE = 500;

function throwIfCanceled(signal) {
  if (signal?.aborted) throw new AppError('canceled', 'The import was canceled');
}

/** Reads `text` without writing anything, and lets the screen redraw while it does. */
export async function previewImport(text, { signal, onProgress } = {}) {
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

/** Stores a preview in the file `fileId`, or in a new file. `limitBytes` is null for a guest. */
export async function importGames(edit, preview, { limitBytes, signal, onProgress, ...target }) {
  const { contents, saved, flagged, skipped, sizeBytes } = preview;
  if (contents.length === 0) throw new AppError('no_games', 'The preview holds no game');
  requireStorage((await getUsedBytes(edit)) + sizeBytes, limitBytes ?? Infinity);

  const fileId = target.fileId ?? (await insertFile(edit, target)).id;
  const gameIds = [];
  while (gameIds.length < contents.length) {
    const chunk = contents.slice(gameIds.length, gameIds.length + GAMES_PER_WRITE);
    gameIds.push(...(await insertGames(edit, fileId, chunk)));
    onProgress?.(gameIds.length / contents.length);
    throwIfCanceled(signal);
  }

  const idsByNumber = new Map(
    contents.map(({ gameNumber }, index) => [gameNumber, gameIds[index]]),
  );
  const flaggedGames = flagged.map((entry) => ({ ...entry, gameId: idsByNumber.get(entry.game) }));
  return { file: { id: fileId }, saved, flagged: flaggedGames, skipped };
}
