// Answers tablebase look-ups from our distance-to-mate tables and the operator's Syzygy files.
import { parseBoard } from '@rookscout/core/board/boardFen.js';
import { generateLegalMoves } from '@rookscout/core/board/legalMoves.js';
import { getHalfmoveClock } from '@rookscout/core/chess/fen.js';
import { requireValidFen } from '@rookscout/core/chess/fenValidation.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { isTablebasePosition, MAX_TABLEBASE_PIECES } from '@rookscout/core/contracts/tablebase.js';
import { buildAnswer } from './buildAnswer.js';
import { listBuiltNames } from './dtm/blockStore.js';
import { MAX_AUTOMATIC_PIECES, queueRequestedTable } from './dtm/buildQueue.js';
import { createDtmSource } from './dtm/dtmSource.js';
import { NO_ENTRY } from './dtm/entries.js';
import { describeMaterial, listTableNames, MIN_TABLE_PIECES } from './material.js';
import { readPlacement } from './positions.js';
import { createSyzygySource } from './syzygy/syzygySource.js';

function requireTablebaseFen(text) {
  const fen = requireValidFen(text);
  if (!isTablebasePosition(fen)) {
    const rule = `at most ${MAX_TABLEBASE_PIECES} pieces and no castling rights`;
    throw new AppError('invalid_request', `fen: must have ${rule}`);
  }
  return fen;
}

export function createTablebases(services) {
  const { db, jobs, tableBuilder } = services;
  const dtmSource = createDtmSource(services);
  const syzygySource = createSyzygySource(services);
  let smallestTablesBuild = null;

  /** They take under a second, so a request that precedes the worker's job waits for them. */
  function buildSmallestTables() {
    smallestTablesBuild ??= tableBuilder
      .buildTables(listTableNames(MIN_TABLE_PIECES))
      .finally(() => {
        smallestTablesBuild = null;
      });
    return smallestTablesBuild;
  }

  async function readEntries(board, legalMoves) {
    const entries = await dtmSource.readEntries(board, legalMoves);
    if (entries[0] !== NO_ENTRY || board.pieceCount > MAX_AUTOMATIC_PIECES) {
      return { entries, isPreparing: false };
    }
    await buildSmallestTables();
    const { name } = describeMaterial(readPlacement(board).pieces);
    const isPreparing = !(await listBuiltNames(db)).has(name);
    if (isPreparing) await queueRequestedTable(jobs, name);
    return { entries: await dtmSource.readEntries(board, legalMoves), isPreparing };
  }

  async function lookUpPosition(fenText) {
    const fen = requireTablebaseFen(fenText);
    const board = parseBoard(fen);
    const legalMoves = generateLegalMoves(board);
    const [syzygy, { entries, isPreparing }] = await Promise.all([
      syzygySource.probeWithMoves(fen),
      readEntries(board, legalMoves),
    ]);
    const halfmoveClock = getHalfmoveClock(fen);
    const syzygyValues = syzygy.values;
    const answer = buildAnswer({ board, halfmoveClock, legalMoves, entries, syzygyValues });
    return { ...answer, isPreparing: isPreparing || syzygy.isPreparing };
  }

  return { lookUpPosition, close: syzygySource.close };
}
