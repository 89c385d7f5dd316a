// Finds the operator's Syzygy files.
import { readdirSync } from 'node:fs';
import path from 'node:path';

export const FILE_NAME_PATTERN = /K[QRBNP]{0,5}vK[QRBNP]{0,5}\.rtb[wz]/;

const isTableFileName = (fileName) => fileName.match(FILE_NAME_PATTERN)?.[0] === fileName;

function listTablePaths(directory, onSkip) {
  try {
    return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      if (isTableFileName(entry.name)) return [entryPath];
      return entry.isFile() ? [] : listTablePaths(entryPath, onSkip);
    });
  } catch (error) {
    if (!error.syscall) throw error;
    onSkip?.(
      `SYZYGY_PATH: skipped ${directory}, which is not a readable directory (${error.code})`,
    );
    return [];
  }
}

/**
 * Returns a Map from file name to path. `syzygyPath` lists directories as PATH does, and their
 * subdirectories are searched too. `onSkip(message)` is called for each directory that cannot be
 * read, such as lost+found or one on an unmounted disk.
 */
export function findTableFiles(syzygyPath, onSkip) {
  const filePaths = (syzygyPath ?? '')
    .split(path.delimiter)
    .filter(Boolean)
    .flatMap((directory) => listTablePaths(directory, onSkip));
  return new Map(filePaths.map((filePath) => [path.basename(filePath), filePath]));
}
