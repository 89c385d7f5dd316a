import { readFile, stat } from 'node:fs/promises';
import { AppError } from '@rookscout/core/contracts/errors.js';

const MAX_FILE_BYTES = 8 * 1024 * 1024;

/** Reads an input that is held in memory whole, and refuses a large file that was named by mistake. */
export async function readSmallFile(filePath) {
  const stats = await stat(filePath);
  if (stats.isDirectory()) {
    throw new AppError('invalid_request', `${filePath} is a directory; expected a file`);
  }
  const { size } = stats;
  if (size <= MAX_FILE_BYTES) return readFile(filePath);
  throw new AppError(
    'payload_too_large',
    `${filePath} has ${size} bytes; the limit for this input is ${MAX_FILE_BYTES}`,
  );
}
