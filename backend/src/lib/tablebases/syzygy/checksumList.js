// The checksum lists that mirrors publish beside Syzygy files.
import { createHash } from 'node:crypto';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { ensureString } from 'ensure-string';
import { readSmallFile } from '../../files/readSmallFile.js';
import { FILE_NAME_PATTERN } from './tableDirectory.js';

const ALGORITHMS_BY_DIGEST_LENGTH = { 32: 'md5', 40: 'sha1', 64: 'sha256', 128: 'sha512' };
const DIGEST_PATTERN = /\b[0-9a-f]{32,128}\b/i;

/** Reads the output of md5sum, sha1sum, sha256sum or sha512sum into a Map of digests by file name. */
export async function readChecksumList(listPath) {
  const digests = new Map();
  for (const line of ensureString(await readSmallFile(listPath)).split(/[\r\n]+/)) {
    const [fileName] = line.match(FILE_NAME_PATTERN) ?? [];
    if (!fileName) continue;
    // These are as long as MD5 digests, and every intact file would fail against them.
    if (line.startsWith(`${fileName}: `)) {
      const problem = "holds the generator's internal hashes; use an MD5 or SHA list, or none";
      throw new AppError('invalid_request', `${listPath} ${problem}`);
    }
    const [digest = ''] = line.match(DIGEST_PATTERN) ?? [];
    if (!ALGORITHMS_BY_DIGEST_LENGTH[digest.length]) {
      throw new AppError('invalid_request', `${listPath} has no valid checksum for ${fileName}`);
    }
    digests.set(fileName, digest.toLowerCase());
  }
  if (digests.size === 0) {
    throw new AppError('invalid_request', `${listPath} lists no .rtbw or .rtbz file`);
  }
  return digests;
}

/** Returns a hash of the algorithm that gives digests as long as `digest`. */
export const createHashForDigest = (digest) =>
  createHash(ALGORITHMS_BY_DIGEST_LENGTH[digest.length]);
