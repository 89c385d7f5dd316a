import { findPositionMatches, locateMatch } from '@rookscout/core/library/positionSearch.js';
import { createPositionStore } from './positionStore.js';

export async function searchPosition({ db }, user, { fen, cursor }) {
  const store = createPositionStore(db, user.id);
  const { matches, nextCursor } = await findPositionMatches(store, fen, cursor);
  const hits = matches.map((match) => ({
    gameId: match.row.id,
    fileId: match.row.fileId,
    ...locateMatch(match),
    headers: match.game.headers,
  }));
  return { hits, nextCursor };
}
