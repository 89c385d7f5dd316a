// Groups a player's games by opening.
//   opening = { eco, family: 'Sicilian Defense', name: 'Sicilian Defense: Najdorf Variation' }
import { groupByKey } from '../../groupByKey.js';
import { createOpeningClassifier } from '../openingClassifier.js';
import { isCountedGame, summarizeResults } from './playerGames.js';
import { createAssessor } from './weakSpots.js';

/** Later positions mostly name sub-variations, which are not told apart here. */
const MAX_NAMED_PLY = 24;

/** Returns copies of `games` with the `opening` of their last named position, or null. */
export function classifyGames(games, openingIndex) {
  const findOpening = createOpeningClassifier(openingIndex, MAX_NAMED_PLY);
  return games.map((game) => ({ ...game, opening: findOpening(game.bytes) }));
}

/** Returns `[value, games]` for each value of an opening's `field`, the largest group first. */
function groupByOpening(games, field) {
  const groups = groupByKey(games, ({ opening }) => opening[field]);
  return [...groups].sort((left, right) => right[1].length - left[1].length);
}

/**
 * Returns the opening families of classified `games`, most played first, as
 * `{ name, eco, results, isWeakSpot, variations }`. Variations have the first four fields.
 */
export function listTopOpenings(games) {
  const countedGames = games.filter((game) => isCountedGame(game) && game.opening);
  const assessGames = createAssessor(countedGames);
  const summarizeGroup = (name, groupGames) => ({
    name,
    eco: groupByOpening(groupGames, 'eco')[0][0],
    results: summarizeResults(groupGames),
    isWeakSpot: assessGames(groupGames).isClear,
  });
  return groupByOpening(countedGames, 'family').map(([family, familyGames]) => ({
    ...summarizeGroup(family, familyGames),
    variations: groupByOpening(familyGames, 'name')
      .filter(([name]) => name !== family)
      .map(([name, variationGames]) => summarizeGroup(name, variationGames)),
  }));
}
