// Answers from a set of Syzygy files, in bounded memory: a cache of parsed headers, which take up
// to 260 KB each, and a cache of file pages.
import path from 'node:path';
import { generateLegalMoves } from '@rookscout/core/board/legalMoves.js';
import { LRUCache } from 'lru-cache';
import { evaluateAfterMove } from '../positions.js';
import { createProber } from './prober.js';
import { SyzygyTable } from './SyzygyTable.js';
import { DamagedFileError, PAGE_SIZE, TableFile, UnavailableTableError } from './TableFile.js';

const MAX_OPEN_TABLES = 256;
const PAGE_CACHE_BYTES = 32 * 2 ** 20;

/** The best move must have the position's own result, unless some move's result is unknown. */
function isConsistent([position, ...children]) {
  if (position.wdl === null || children.length === 0) return true;
  if (children.some(({ wdl }) => wdl === null)) return true;
  const bestResult = -Math.min(...children.map(({ wdl }) => wdl));
  return Math.sign(bestResult) === Math.sign(position.wdl);
}

/** `filePaths` maps file names to paths, as findTableFiles returns it. */
export function createSyzygyReader(filePaths) {
  const pageCache = new LRUCache({ max: PAGE_CACHE_BYTES / PAGE_SIZE });
  const tables = new LRUCache({ max: MAX_OPEN_TABLES, memoMethod: openTable });
  const damagedFileNames = new Set();
  const prober = createProber(getTable);

  function openTable(fileName) {
    const file = new TableFile(filePaths.get(fileName), pageCache);
    return new SyzygyTable(file, ...fileName.split('.'));
  }

  function getTable(name, extension) {
    const fileName = `${name}.${extension}`;
    if (!filePaths.has(fileName) || damagedFileNames.has(fileName)) {
      throw new UnavailableTableError(`${fileName} is missing or damaged`);
    }
    return tables.memo(fileName);
  }

  function probePosition(board) {
    const values = { wdl: null, dtz: null, isDtzRounded: false };
    try {
      values.wdl = prober.probeResult(board);
      Object.assign(values, prober.probeDtz(board, values.wdl));
    } catch (error) {
      if (!(error instanceof UnavailableTableError) && !error.syscall) throw error;
      if (error instanceof DamagedFileError) damagedFileNames.add(path.basename(error.filePath));
    }
    return values;
  }

  /**
   * Returns `{ wdl, dtz, isDtzRounded }` for `board` and then for the position after each of its
   * legal moves, with null where a table is unavailable. Returns null if the files contradict
   * themselves.
   */
  function probeWithMoves(board) {
    const damagedFileCount = damagedFileNames.size;
    const moves = generateLegalMoves(board);
    const children = moves.map((move) => evaluateAfterMove(board, move, probePosition));
    const values = [probePosition(board), ...children];
    // Values that were read before a file's damage showed cannot be trusted either.
    if (damagedFileNames.size > damagedFileCount) return probeWithMoves(board);
    return isConsistent(values) ? values : null;
  }

  return { probeWithMoves };
}
