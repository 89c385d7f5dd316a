// Notices that a restore from a backup has lost changes that a device has seen.
//
// A checkpoint is a library's change number and the time of its last commit. After a restore the
// lost numbers are used again, but at later times, which the log of commits shows.
import { DAY_MS, MINUTE_MS } from '@rookscout/core/time.js';
import { and, desc, eq, lte } from 'drizzle-orm';
import { libraries, libraryCommits } from '../../../db/schema/library.js';

const COMMIT_LIFETIME_MS = 30 * DAY_MS;
// The first commit after a restore follows a pause, so those are kept for devices away for longer.
const MIN_PAUSE_MS = 5 * MINUTE_MS;

export const formatCheckpoint = ({ changeNumber, committedAt }) => `${changeNumber}-${committedAt}`;

export async function isCheckpointLost(transaction, library, checkpoint) {
  if (!checkpoint || checkpoint === formatCheckpoint(library)) return false;
  const [changeNumber, committedAt] = checkpoint.split('-').map(Number);
  if (changeNumber > library.changeNumber) return true;

  const { userId, firstChangeNumber } = libraryCommits;
  const [commit] = await transaction
    .select()
    .from(libraryCommits)
    .where(and(eq(userId, library.userId), lte(firstChangeNumber, changeNumber)))
    .orderBy(desc(firstChangeNumber))
    .limit(1);
  return commit !== undefined && commit.committedAt > committedAt;
}

/** Advances the locked `library` to `changeNumber`, and returns its new checkpoint. */
export async function recordCommit(transaction, library, { changeNumber, now }) {
  if (changeNumber === library.changeNumber) return formatCheckpoint(library);
  const { userId } = library;
  const committedAt = Math.max(now, library.committedAt + 1);
  const followsPause = committedAt - library.committedAt >= MIN_PAUSE_MS;
  await transaction.insert(libraryCommits).values({
    userId,
    firstChangeNumber: library.changeNumber + 1,
    committedAt,
    expiresAt: followsPause ? null : now + COMMIT_LIFETIME_MS,
  });
  await transaction
    .update(libraries)
    .set({ changeNumber, committedAt })
    .where(eq(libraries.userId, userId));
  return formatCheckpoint({ changeNumber, committedAt });
}
