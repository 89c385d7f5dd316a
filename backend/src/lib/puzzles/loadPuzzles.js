import { AppError } from '@rookscout/core/contracts/errors.js';
import { sql } from 'drizzle-orm';
import { puzzles } from '../../../db/schema/puzzles.js';
import { upsertRows } from '../../../db/upsertRows.js';
import { openInputStreams } from '../files/inputStreams.js';
import { readPuzzleRows } from './puzzleCsv.js';

const ROWS_PER_STATEMENT = 5000;
const MAX_REPORTED_PROBLEMS = 10;

async function loadInput(transaction, input) {
  const report = { name: input.name, loadedCount: 0, skippedCount: 0, problems: [] };
  // Keyed by id, because one statement cannot update a row twice.
  const pendingPuzzles = new Map();
  let pendingWrite = null;

  // PostgreSQL stores one batch while the next is read.
  async function flushPuzzles() {
    await pendingWrite;
    pendingWrite = upsertRows(transaction, puzzles, {
      rows: [...pendingPuzzles.values()],
      target: puzzles.id,
    });
    // A rejection surfaces at the next await, not as an unhandled one before that.
    pendingWrite.catch(() => {});
    report.loadedCount += pendingPuzzles.size;
    pendingPuzzles.clear();
  }

  for await (const { rowNumber, puzzle, problem } of readPuzzleRows(input)) {
    if (puzzle) {
      pendingPuzzles.set(puzzle.id, puzzle);
      if (pendingPuzzles.size === ROWS_PER_STATEMENT) await flushPuzzles();
    } else {
      report.skippedCount++;
      if (report.problems.length < MAX_REPORTED_PROBLEMS) {
        report.problems.push(`row ${rowNumber}: ${problem}`);
      }
    }
  }
  await flushPuzzles();
  await pendingWrite;

  if (report.loadedCount === 0) {
    throw new AppError(
      'invalid_request',
      `${input.name} holds no puzzle (${report.problems[0] ?? 'it has no rows'})`,
    );
  }
  return report;
}

/** Adds or updates the puzzles of CSV files in one transaction, and returns a report per input. */
export function loadPuzzleFiles(db, { filePaths, isReplacement = false, onBytesRead }) {
  return db.transaction(async (transaction) => {
    if (isReplacement) await transaction.delete(puzzles);
    const reports = [];
    for (const filePath of filePaths) {
      for await (const input of openInputStreams(filePath, {
        entryPattern: /\.csv$/i,
        onBytesRead,
      })) {
        reports.push(await loadInput(transaction, input));
      }
    }
    await transaction.execute(sql`ANALYZE ${puzzles}`);
    return reports;
  });
}
