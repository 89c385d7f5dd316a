// Names a player's games by the positions that they reach, and groups them by opening. ECO tags
// would not do: online games often lack them, and one code can cover unrelated openings.
//   opening = { eco, family: 'Sicilian Defense', name: 'Sicilian Defense: Najdorf Variation' }
import { NO_MOVE } from '../../board/moves.js';
import { listOpenings } from '../../chess/openings.js';
import { GameReplay } from '../GameReplay.js';
import { PositionKeys } from '../PositionKeys.js';
import { isCountedGame, summarizeResults } from './playerGames.js';
import { parsePosition, START_POSITION } from './positions.js';
import { createAssessor } from './weakSpots.js';

/** Later positions mostly name sub-variations, which are not told apart here. */
const MAX_NAMED_PLY = 24;
const INDEX_BATCH_SIZE = 100;

/** Resolves to a Map from position id to opening. `yieldIfBusy` is awaited between batches. */
export async function buildOpeningIndex(yieldIfBusy) {
  const openingIndex = new Map();
  for (const { eco, name, fenKey } of await listOpenings()) {
    const opening = { eco, family: name.split(/[:,]/)[0], name: name.split(',')[0] };
    openingIndex.set(parsePosition(fenKey).id, opening);
    if (openingIndex.size % INDEX_BATCH_SIZE === 0) await yieldIfBusy?.();
  }
  return openingIndex;
}

/** Returns copies of `games` with the `opening` of their last named position, or null. */
export function classifyGames(games, openingIndex) {
  const replay = new GameReplay();
  const keys = new PositionKeys();

  function findOpening({ bytes }) {
    replay.start(bytes);
    keys.copyFrom(START_POSITION.keys);
    let opening = null;
    for (let ply = 0; ply < MAX_NAMED_PLY; ply++) {
      const move = replay.readMove();
      if (move === NO_MOVE) break;
      keys.play(replay.board, move);
      opening = openingIndex.get(keys.getPositionId()) ?? opening;
    }
    return opening;
  }

  return games.map((game) => ({ ...game, opening: game.isFromStart ? findOpening(game) : null }));
}

/** Returns `[value, games]` for each value of an opening's `field`, the largest group first. */
function groupByOpening(games, field) {
  const groups = new Map(games.map(({ opening }) => [opening[field], []]));
  for (const game of games) groups.get(game.opening[field]).push(game);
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
