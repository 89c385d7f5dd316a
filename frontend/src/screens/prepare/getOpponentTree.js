import { weakMapMemoize } from '@reduxjs/toolkit';
import { getOppositeColor } from '@rookscout/core/chess/fen.js';
import { buildOpeningTree } from '@rookscout/core/masters/preparation/openingTree.js';
import { filterGames } from '@rookscout/core/masters/preparation/playerGames.js';

const buildOpponentTree = weakMapMemoize((games, masterBook, userColor, filter) => ({
  tree: buildOpeningTree(filterGames(games, filter), getOppositeColor(userColor)),
  masterBook,
}));

/**
 * Returns `{ tree, masterBook }` for the opponent's games against a user who has `userColor`.
 * Memoised, so that the dossier and the tree screen share one tree.
 */
export function getOpponentTree({ games, masterBook }, userColor, filter) {
  return buildOpponentTree(games, masterBook, userColor, filter);
}
