import { getOppositeColor } from '@rookscout/core/chess/fen.js';
import { buildOpeningTree } from '@rookscout/core/masters/preparation/openingTree.js';
import { filterGames } from '@rookscout/core/masters/preparation/playerGames.js';
import { useMemo } from 'react';

/** Returns `{ tree, masterBook }` for the opponent's games against a user who has `userColor`. */
export function useOpponentTree({ games, masterBook }, userColor, filter) {
  return useMemo(
    () => ({
      tree: buildOpeningTree(filterGames(games, filter), getOppositeColor(userColor)),
      masterBook,
    }),
    [games, masterBook, userColor, filter],
  );
}
