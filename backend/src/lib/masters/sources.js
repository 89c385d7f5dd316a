// Loading, replacing and unloading the sources of the master database.
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { masterSources } from '../../../db/schema/masters.js';
import { createReadProgress, openInputStreams } from '../files/inputStreams.js';
import { loadInputs } from './loading/loadInputs.js';
import { removeGames } from './loading/segmentUpdates.js';
import { detachSource } from './loading/sourceLists.js';
import { updateDatabase } from './updateDatabase.js';

export const getDefaultSource = (filePath) => path.basename(filePath);

async function* openGameFiles({ filePaths, source, onProgress }) {
  const onBytesRead = await createReadProgress(filePaths, 'Reading games', onProgress);
  for (const filePath of filePaths) {
    for await (const input of openInputStreams(filePath, {
      entryPattern: /\.pgn$/i,
      onBytesRead,
    })) {
      yield { ...input, source: source ?? getDefaultSource(filePath) };
    }
  }
}

/**
 * A file's name is its source, unless `source` names one for all. With `isReplacement`,
 * that source loses the games that the files do not contain.
 * Resolves to `{ added, removed, duplicates, skipped, problems, emptyInputNames }`.
 */
export function loadGameFiles(pool, options) {
  const { filePaths, source, speed, isReplacement, threadCount = availableParallelism() } = options;
  return updateDatabase(pool, { threadCount, onProgress: options.onProgress }, async (update) => {
    const inputs = openGameFiles({ filePaths, source, onProgress: update.onProgress });
    const report = await loadInputs(update, inputs, {
      speed,
      replacedSource: isReplacement && source,
    });
    if (report.added + report.duplicates === 0) {
      const causes = Object.keys(report.problems).join(', ') || 'no PGN games';
      throw new AppError(
        'invalid_request',
        `Found no game to load in ${filePaths.join(', ')}: ${causes}`,
      );
    }
    if (isReplacement && report.emptyInputNames.length > 0) {
      throw new AppError(
        'invalid_request',
        `Found no game in ${report.emptyInputNames.join(', ')}, so ${source} was not replaced`,
      );
    }
    return report;
  });
}

/** Makes `pgn` the whole content of a source. Unchanged games keep their ids. */
export function replaceSource(pool, { source, pgn, speed }) {
  const inputs = [{ source, name: source, stream: [Buffer.from(pgn)] }];
  return updateDatabase(pool, { threadCount: 1 }, (update) =>
    loadInputs(update, inputs, { speed, replacedSource: source }),
  );
}

/** Removes a source and the games that no other source contains, and resolves to their number. */
export function unloadSource(pool, { source, threadCount = availableParallelism(), onProgress }) {
  return updateDatabase(pool, { threadCount, onProgress }, async (update) => {
    const removedFlags = await detachSource(update, source);
    if (!removedFlags) throw new AppError('not_found', `No source is named ${source}`);
    return removeGames(update, removedFlags);
  });
}

export function listSources(db) {
  const { name, gameCount } = masterSources;
  return db.select({ name, gameCount }).from(masterSources).orderBy(name);
}
