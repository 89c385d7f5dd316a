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

/** Stores and rates each first attempt at a known puzzle, in order, and returns the progress. */
export function saveAttempts({ db, clock }, userId, attempts) {
  return db.transaction(async (transaction) => {
    await transaction
      .insert(puzzleProgress)
      .values({ userId, ...INITIAL_PROGRESS })
      .onConflictDoNothing();
    let [progress] = await selectProgress(transaction, userId).for('update');
    const puzzleIds = attempts.map((attempt) => attempt.puzzleId);
    const knownPuzzles = await transaction
      .select()
      .from(puzzles)
      .where(inArray(puzzles.id, puzzleIds));

    for (const { puzzleId, solved, at } of attempts) {
      const puzzle = knownPuzzles.find(({ id }) => id === puzzleId);
      if (!puzzle) continue;
      // The time comes from the device's clock, which may be wrong.
      const attemptedAt = new Date(Math.min(Math.max(0, Date.parse(at)), clock.now()));
      const { rowCount } = await transaction
        .insert(puzzleAttempts)
        .values({ userId, puzzleId, solved, at: attemptedAt })
        .onConflictDoNothing();
      if (rowCount === 1) progress = applyAttempt(progress, puzzle, solved);
    }

    await transaction.update(puzzleProgress).set(progress).where(eq(userIdColumn, userId));
    return progress;
  });
}
