// The worker thread's task. Each new `revision` starts with a fresh listing and empty caches.
import { parseBoard } from '@rookscout/core/board/boardFen.js';
import { createSyzygyReader } from './syzygyReader.js';
import { findTableFiles } from './tableDirectory.js';

let current = { revision: null, reader: null };

export function probeFen({ fen, pageChecksums, revision, syzygyPath }) {
  const skipMessages = [];
  if (current.revision !== revision) {
    const filePaths = findTableFiles(syzygyPath, (message) => skipMessages.push(message));
    current = { revision, reader: createSyzygyReader(filePaths) };
  }
  return { ...current.reader.probeWithMoves(parseBoard(fen), pageChecksums), skipMessages };
}
