// Finds the operator's Syzygy files.
import { readdirSync } from 'node:fs';
import path from 'node:path';

export const FILE_NAME_PATTERN = /K[QRBNP]{0,5}vK[QRBNP]{0,5}\.rtb[wz]/;

const isTableFileName = (fileName) => fileName.match(FILE_NAME_PATTERN)?.[0] === fileName;

/**
 * Returns a Map from file name to path. `syzygyPath` lists directories as PATH does, and their
 * subdirectories are searched too.
 */
export function findTableFiles(syzygyPath = '') {
  const filePaths = syzygyPath
    .split(path.delimiter)
    .filter(Boolean)
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((entry) => path.join(directory, entry)),
    );
  const entries = filePaths.map((filePath) => [path.basename(filePath), filePath]);
  return new Map(entries.filter(([fileName]) => isTableFileName(fileName)));
}
