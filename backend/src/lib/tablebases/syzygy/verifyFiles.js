// Checks Syzygy files against a checksum list, and withdraws those that fail from service.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { eq } from 'drizzle-orm';
import { ensureString } from 'ensure-string';
import { damagedSyzygyFiles } from '../../../../db/schema/tablebases.js';
import { FILE_NAME_PATTERN } from './tableDirectory.js';

const ALGORITHMS_BY_DIGEST_LENGTH = { 32: 'md5', 40: 'sha1', 64: 'sha256', 128: 'sha512' };
const DIGEST_PATTERN = /\b[0-9a-f]{32,128}\b/i;
const READ_BUFFER_BYTES = 2 ** 20;

/** Reads the output of md5sum, sha1sum, sha256sum or sha512sum into a Map of digests by file name. */
export async function readChecksumList(listPath) {
  const digests = new Map();
  for (const line of ensureString(await readFile(listPath)).split(/[\r\n]+/)) {
    const [fileName] = line.match(FILE_NAME_PATTERN) ?? [];
    if (!fileName) continue;
    // These are as long as MD5 digests, and every intact file would fail against them.
    if (line.startsWith(`${fileName}: `)) {
      const problem = "holds the generator's internal hashes; use an MD5 or SHA list";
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

export async function listDamagedFileNames(db) {
  const rows = await db.select().from(damagedSyzygyFiles);
  return rows.map((row) => row.fileName);
}

/** Returns whether the file has `digest`, and records that for all processes. */
export async function verifyFile(db, { fileName, filePath, digest }, onBytesRead) {
  const hash = createHash(ALGORITHMS_BY_DIGEST_LENGTH[digest.length]);
  for await (const chunk of createReadStream(filePath, { highWaterMark: READ_BUFFER_BYTES })) {
    hash.update(chunk);
    onBytesRead(chunk.length);
  }
  const isIntact = hash.digest('hex') === digest;
  if (isIntact) {
    await db.delete(damagedSyzygyFiles).where(eq(damagedSyzygyFiles.fileName, fileName));
  } else await db.insert(damagedSyzygyFiles).values({ fileName }).onConflictDoNothing();
  return isIntact;
}
