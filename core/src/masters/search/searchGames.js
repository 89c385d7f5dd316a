import { getOppositeColor } from '../../chess/fen.js';
import { MAX_SEARCHED_YEAR, MIN_SEARCHED_YEAR } from '../../contracts/gameSearch.js';
import { summarizeGame } from '../gameSummary.js';
import { findOccurrences, summarizeOccurrence } from '../positionGames.js';
import {
  createCategoryCondition,
  createEcoCondition,
  createEventCondition,
  createNameCondition,
  createOpeningCondition,
  createPairingCondition,
  createPositionCondition,
  createYearCondition,
} from './conditions.js';
import { listEventSearchPatterns } from './eventSearchText.js';
import { findGames } from './findGames.js';

const PAGE_SIZE = 40;

async function buildConditions(store, index, criteria) {
  const { playerNameIds, opponentNameIds, color, event, position, opening } = criteria;
  const { fromYear, toYear, ecoRange, minRating, maxRating, speeds, result } = criteria;
  const category = { minRating, maxRating, speeds, result };

  return [
    playerNameIds && createNameCondition(playerNameIds, color),
    opponentNameIds && createNameCondition(opponentNameIds, color && getOppositeColor(color)),
    playerNameIds && opponentNameIds && createPairingCondition(playerNameIds, opponentNameIds),
    event && createEventCondition(await store.findEventIds(listEventSearchPatterns(event))),
    (fromYear || toYear) &&
      createYearCondition([fromYear ?? MIN_SEARCHED_YEAR, toYear ?? MAX_SEARCHED_YEAR]),
    position && (await createPositionCondition(index, position)),
    opening && (await createOpeningCondition(index, opening)),
    ecoRange && createEcoCondition(ecoRange),
    Object.values(category).some((value) => value !== undefined) &&
      createCategoryCondition(category),
  ].filter(Boolean);
}

/** Resolves to `{ games, nextBeforeId }`. With a `position`, each game has its `ply` and `san`. */
export async function searchGames({ store, readIndex, readLabels }, criteria) {
  const { position, beforeId = Infinity } = criteria;
  const { games, nextBeforeId } = await readIndex(async (index) => {
    const conditions = await buildConditions(store, index, criteria);
    return findGames(store, index, { conditions, beforeId, pageSize: PAGE_SIZE });
  });
  const labels = await readLabels(games);
  const summaries = position
    ? findOccurrences(games, position).map((game) => summarizeOccurrence(game, position, labels))
    : games.map((game) => summarizeGame(game, labels));
  return { games: summaries, nextBeforeId };
}
