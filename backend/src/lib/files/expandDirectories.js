import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { AppError } from '@rookscout/core/contracts/errors.js';

const ARCHIVE_EXTENSIONS = ['.zst', '.gz', '.zip'];

async function listInputFiles(directory, extensions) {
  const fileNames = (await readdir(directory, { recursive: true })).filter((fileName) =>
    extensions.includes(path.extname(fileName).toLowerCase()),
  );
  if (fileNames.length === 0) {
    throw new AppError('invalid_request', `${directory} holds no ${extensions.join(', ')} file`);
  }
  return fileNames.sort().map((fileName) => path.join(directory, fileName));
}

/** Replaces each directory in `inputPaths` with the archives and `extension` files under it. */
export async function expandDirectories(inputPaths, extension) {
  const extensions = [extension, ...ARCHIVE_EXTENSIONS];
  const pathLists = await Promise.all(
    inputPaths.map(async (inputPath) =>
      (await stat(inputPath)).isDirectory() ? listInputFiles(inputPath, extensions) : [inputPath],
    ),
  );
  return pathLists.flat();
}
