import { findPositionMatches } from '@rookscout/core/library/positionSearch.js';
import { createPositionStore } from './positionStore.js';

export async function searchPosition({ db, pgnParser }, user, { fen, cursor }) {
  const store = createPositionStore(db, user.id);
  const options = { cursor, matchRows: pgnParser.findHits };
  const { matches, nextCursor } = await findPositionMatches(store, fen, options);
  return { hits: matches.map(({ hit }) => hit), nextCursor };
}
