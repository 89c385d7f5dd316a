// Answers from a set of Syzygy files, in bounded memory: a cache of open tables, and one of pages.
import path from 'node:path';
import { generateLegalMoves } from '@rookscout/core/board/legalMoves.js';
import { LRUCache } from 'lru-cache';
import { evaluateAfterMove } from '../positions.js';
import { createProber } from './prober.js';
import { SyzygyTable } from './SyzygyTable.js';
import {
  ChangedFileError,
  DamagedFileError,
  PAGE_SIZE,
  TableFile,
  UnavailableTableError,
} from './TableFile.js';

const PAGE_CACHE_BYTES = 64 * 2 ** 20;
const TABLE_CACHE_BYTES = 96 * 2 ** 20;
const MAX_PARSED_HEADER_BYTES = 2 ** 18;

/** `filePaths` maps file names to paths, as findTableFiles returns it. */
export function createSyzygyReader(filePaths) {
  const pageCache = new LRUCache({ max: PAGE_CACHE_BYTES / PAGE_SIZE });
  const tables = new LRUCache({
    maxSize: TABLE_CACHE_BYTES,
    sizeCalculation: ({ file }) => MAX_PARSED_HEADER_BYTES + file.pageChecksums.length,
    memoMethod: (fileName, _staleTable, { context }) => openTable(fileName, context),
  });
  const damagedFileNames = new Set();

  function openTable(fileName, { pageChecksums, neededPaths }) {
    const filePath = filePaths.get(fileName);
    const checksums = pageChecksums.get(fileName);
    if (checksums === null) damagedFileNames.add(fileName);
    if (checksums === undefined) neededPaths.add(filePath);
    if (!checksums) throw new UnavailableTableError(`${fileName} has not passed verification`);
    return new SyzygyTable(new TableFile(filePath, checksums, pageCache), ...fileName.split('.'));
  }

  function getTable(fileName, context) {
    if (!filePaths.has(fileName) || damagedFileNames.has(fileName)) {
      throw new UnavailableTableError(`${fileName} is missing or damaged`);
    }
    return tables.memo(fileName, { context });
  }

  /**
   * `pageChecksums` is a Map by file name, with null for a damaged file. Returns:
   * - `values`: `{ wdl, dtz, isDtzRounded }` for `board` and then for the position after each of
   *   its legal moves, with null where a table is unavailable;
   * - `neededPaths`: the files that stayed closed for lack of page checksums;
   * - `damagedFiles`: `{ filePath, message, hasChanged }` for the damage that this call found.
   */
  function probeWithMoves(board, pageChecksums) {
    const context = { pageChecksums, neededPaths: new Set() };
    const damagedFiles = [];
    const prober = createProber((name, extension) => getTable(`${name}.${extension}`, context));

    function recordDamage(error) {
      const { filePath, message } = error;
      damagedFileNames.add(path.basename(filePath));
      damagedFiles.push({ filePath, message, hasChanged: error instanceof ChangedFileError });
    }

    function probePosition(position) {
      const values = { wdl: null, dtz: null, isDtzRounded: false };
      try {
        values.wdl = prober.probeResult(position);
        Object.assign(values, prober.probeDtz(position, values.wdl));
      } catch (error) {
        if (!(error instanceof UnavailableTableError) && !error.syscall) throw error;
        if (error instanceof DamagedFileError) recordDamage(error);
      }
      return values;
    }

    const moves = generateLegalMoves(board);
    const children = moves.map((move) => evaluateAfterMove(board, move, probePosition));
    const values = [probePosition(board), ...children];
    return { values, neededPaths: [...context.neededPaths], damagedFiles };
  }

  return { probeWithMoves };
}
