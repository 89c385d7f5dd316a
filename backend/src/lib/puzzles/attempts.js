import { applyAttempt, INITIAL_PROGRESS } from '@rookscout/core/puzzles/progress.js';
import { eq, getTableColumns, inArray } from 'drizzle-orm';
import { puzzleAttempts, puzzleProgress, puzzles } from '../../../db/schema/puzzles.js';

const { userId: userIdColumn, ...progressColumns } = getTableColumns(puzzleProgress);

function selectProgress(db, userId) {
  return db.select(progressColumns).from(puzzleProgress).where(eq(userIdColumn, userId));
}

export async function readProgress(db, userId) {
  const [progress = INITIAL_PROGRESS] = await selectProgress(db, userId);
  return progress;
}

async function readPuzzles(db, attempts) {
  const puzzleIds = attempts.map((attempt) => attempt.puzzleId);
  const rows = await db.select().from(puzzles).where(inArray(puzzles.id, puzzleIds));
  return new Map(rows.map((puzzle) => [puzzle.id, puzzle]));
}

/** Returns the Set of the ids of the puzzles that had no attempt before. */
async function insertAttempts(db, { userId, attempts, now }) {
  if (attempts.length === 0) return new Set();
  // The time comes from the device's clock, which may be wrong.
  const clampTime = (at) => new Date(Math.min(Math.max(0, Date.parse(at)), now));
  const rows = await db
    .insert(puzzleAttempts)
    .values(
      attempts.map(({ puzzleId, solved, at }) => ({ userId, puzzleId, solved, at: clampTime(at) })),
    )
    .onConflictDoNothing()
    .returning({ puzzleId: puzzleAttempts.puzzleId });
  return new Set(rows.map(({ puzzleId }) => puzzleId));
}

/** Stores and rates each first attempt at a known puzzle, in order, and returns the progress. */
export function saveAttempts({ db, clock }, userId, attempts) {
  return db.transaction(async (transaction) => {
    await transaction
      .insert(puzzleProgress)
      .values({ userId, ...INITIAL_PROGRESS })
      .onConflictDoNothing();
    let [progress] = await selectProgress(transaction, userId).for('update');
    const puzzleById = await readPuzzles(transaction, attempts);
    const knownAttempts = attempts.filter(({ puzzleId }) => puzzleById.has(puzzleId));
    const newIds = await insertAttempts(transaction, {
      userId,
      attempts: knownAttempts,
      now: clock.now(),
    });

    for (const { puzzleId, solved } of knownAttempts) {
      const isFirstAttempt = newIds.delete(puzzleId);
      if (isFirstAttempt) progress = applyAttempt(progress, puzzleById.get(puzzleId), solved);
    }

    await transaction.update(puzzleProgress).set(progress).where(eq(userIdColumn, userId));
    return progress;
  });
}
