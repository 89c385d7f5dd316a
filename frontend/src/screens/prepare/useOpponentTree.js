import { lruMemoize } from '@reduxjs/toolkit';
import { getOppositeColor } from '@rookscout/core/chess/fen.js';
import { buildOpeningTree } from '@rookscout/core/masters/preparation/openingTree.js';
import { filterGames } from '@rookscout/core/masters/preparation/playerGames.js';
import { useMemo } from 'react';

// The tree screen reuses the dossier's tree, and the dossier that of the other colour.
const getOpponentTree = lruMemoize(
  (games, masterBook, userColor, filter) => ({
    tree: buildOpeningTree(filterGames(games, filter), getOppositeColor(userColor)),
    masterBook,
  }),
  { maxSize: 2 },
);

/** Returns `{ tree, masterBook }` for the opponent's games against a user who has `userColor`. */
export function useOpponentTree({ games, masterBook }, userColor, filter) {
  return useMemo(
    () => getOpponentTree(games, masterBook, userColor, filter),
    [games, masterBook, userColor, filter],
  );
}
