import { downloadChunk } from '../../dev/browser/adapters/fileSystem.js';

/** `platform.fileSystem` for Node: real downloads, and a disk with `freeBytes` free. */
export function createTestFileSystem({ freeBytes = Number.MAX_SAFE_INTEGER } = {}) {
  return { getFreeBytes: async () => freeBytes, downloadChunk };
}
