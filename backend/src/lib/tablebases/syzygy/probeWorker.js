// The worker thread's task: probes the files of a catalog, which lists the usable ones.
import { parseBoard } from '@rookscout/core/board/boardFen.js';
import { createSyzygyReader } from './syzygyReader.js';
import { findTableFiles } from './tableDirectory.js';

let current = { revision: null, reader: null };

export function probeFen({ fen, catalog: { revision, syzygyPath, damagedFileNames } }) {
  if (current.revision !== revision) {
    const filePaths = findTableFiles(syzygyPath, damagedFileNames);
    current = { revision, reader: createSyzygyReader(filePaths) };
  }
  return current.reader.probeWithMoves(parseBoard(fen));
}
