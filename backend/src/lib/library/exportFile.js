import { AppError } from '@rookscout/core/contracts/errors.js';
import { and, eq, isNull, lt, not, sql } from 'drizzle-orm';
import { libraryFiles, libraryGames } from '../../../db/schema/library.js';

const PAGE_GAME_COUNT = 500;
const PAGE_BYTES = 1024 * 1024;

function readPage(db, file, previousGame) {
  const { userId, fileId, id, sortKey, sizeBytes, pgn, deleted, conflictOf } = libraryGames;
  const bytesBefore = sql`sum(${sizeBytes}) over (order by ${sortKey}, ${id}) - ${sizeBytes}`;
  const isUnread = sql`(${sortKey}, ${id}) > (${previousGame.sortKey}, ${previousGame.id})`;
  const page = db
    .select({ id, sortKey, pgn, bytesBefore: bytesBefore.as('bytes_before') })
    .from(libraryGames)
    .where(
      and(eq(userId, file.userId), eq(fileId, file.id), isUnread, not(deleted), isNull(conflictOf)),
    )
    .orderBy(sortKey, id)
    .limit(PAGE_GAME_COUNT)
    .as('page');
  return db
    .select()
    .from(page)
    .where(lt(page.bytesBefore, PAGE_BYTES))
    .orderBy(page.sortKey, page.id);
}

// No connection is held between pages, so a slow download does not starve the pool.
async function* readPgnChunks(db, file) {
  let games = await readPage(db, file, { sortKey: -1, id: '' });
  while (games.length > 0) {
    yield games.map((game) => game.pgn).join('');
    games = await readPage(db, file, games.at(-1));
  }
}

/** Returns the file's name, and its PGN as an async iterable of bounded chunks. */
export async function exportFile({ db }, user, fileId) {
  const [file] = await db
    .select()
    .from(libraryFiles)
    .where(and(eq(libraryFiles.userId, user.id), eq(libraryFiles.id, fileId)));
  if (!file || file.deleted) throw new AppError('not_found', `No file has id ${fileId}`);
  return { name: file.name, chunks: readPgnChunks(db, file) };
}
