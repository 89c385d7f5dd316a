import { MAX_SYNC_PAGE_BYTES } from '@rookscout/core/contracts/library.js';
import { findPositionMatches } from '@rookscout/core/library/positionSearch.js';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { libraries, libraryFiles, libraryGames } from '../../../db/schema/library.js';
import { createPositionStore } from './positionStore.js';
import { formatFile, formatGame } from './records.js';

function takePageOfGames(games) {
  let bytesBefore = 0;
  return games.filter(({ sizeBytes }) => {
    const isWithinPage = bytesBefore < MAX_SYNC_PAGE_BYTES;
    bytesBefore += sizeBytes;
    return isWithinPage;
  });
}

/** Adds the hits' games and files to a page, and ends it early if they are large. */
async function addRecords(db, userId, { hits, nextCursor }) {
  const selectOwnRows = (table, ids) =>
    db
      .select()
      .from(table)
      .where(and(eq(table.userId, userId), inArray(table.id, ids), eq(table.deleted, false)));
  const [library] = await db.select().from(libraries).where(eq(libraries.userId, userId));
  const gameIds = hits.map(({ gameId }) => gameId);
  const allGames = await selectOwnRows(libraryGames, gameIds).orderBy(
    desc(libraryGames.indexEntry),
  );
  const games = takePageOfGames(allGames);
  const fileIds = games.map(({ fileId }) => fileId);
  return {
    hits: hits.filter(({ gameId }) => games.some(({ id }) => id === gameId)),
    nextCursor: games.length < allGames.length ? games.at(-1).indexEntry : nextCursor,
    records: {
      files: (await selectOwnRows(libraryFiles, fileIds)).map(formatFile),
      games: games.map((game) => formatGame(game, { isPgnKnown: false })),
      changeNumber: library?.changeNumber ?? 0,
    },
  };
}

export async function searchPosition({ db, pgnParser }, user, { fen, cursor, includesRecords }) {
  const store = createPositionStore(db, user.id);
  const options = { cursor, matchRows: pgnParser.findHits };
  const { matches, nextCursor } = await findPositionMatches(store, fen, options);
  const page = { hits: matches.map(({ hit }) => hit), nextCursor };
  return includesRecords ? addRecords(db, user.id, page) : page;
}
