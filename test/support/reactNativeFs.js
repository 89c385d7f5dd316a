/**
 * The calls that the native adapters make to react-native-fs, on a temporary directory. Written
 * from that library's source: it shows that the adapters handle its results, not that it runs.
 */
import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync } from 'node:fs';
import nodeFs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Call at the top of a test file. A test that downloads sets `downloadFile` and `stopDownload`. */
export function useReactNativeFs() {
  const fs = {
    exists: async (filePath) => existsSync(filePath),
    mkdir: (directory) => nodeFs.mkdir(directory, { recursive: true }),
    unlink: (filePath) => nodeFs.rm(filePath, { recursive: true }),
    stat: nodeFs.stat,
    copyFile: nodeFs.copyFile,
    readFile: nodeFs.readFile,
    writeFile: nodeFs.writeFile,
    appendFile: nodeFs.appendFile,
    async hash(filePath, algorithm) {
      const bytes = await nodeFs.readFile(filePath);
      return createHash(algorithm).update(bytes).digest('hex');
    },
  };
  beforeEach(() => {
    fs.CachesDirectoryPath = mkdtempSync(path.join(tmpdir(), 'rookscout-caches-'));
  });
  afterEach(() => fs.unlink(fs.CachesDirectoryPath));
  return fs;
}
