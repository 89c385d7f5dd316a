/** Files in the cache directory that bytes pass through on their way into or out of the app. */
import { fromBase64 } from '@exodus/bytes/base64.js';

export function createTemporaryFiles(fs) {
  const directory = `${fs.CachesDirectoryPath}/transfers`;
  let cleanupPromise = null;
  let pathCount = 0;

  async function removePath(path) {
    if (await fs.exists(path)) await fs.unlink(path);
  }

  /** The first call also removes what the previous launch left behind. */
  async function createPath() {
    cleanupPromise ??= removePath(directory);
    await cleanupPromise;
    // The system may empty the cache directory at any time.
    await fs.mkdir(directory);
    pathCount += 1;
    return `${directory}/${pathCount}`;
  }

  // fs.read() could read in parts, but its iOS signature fails under the New Architecture.
  async function readBytes(path) {
    return fromBase64(await fs.readFile(path, 'base64'));
  }

  /** Calls `operation(path)`, and then removes whatever it wrote there. */
  async function withPath(operation) {
    const path = await createPath();
    try {
      return await operation(path);
    } finally {
      await removePath(path);
    }
  }

  return { createPath, readBytes, withPath };
}
