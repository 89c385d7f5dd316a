// Answers the opening explorer. Hot segments give stored statistics; in the others, the candidate
// games are fetched and replayed.
import { formatUci, NO_MOVE } from '../board/moves.js';
import { createFacetFilter } from './facets.js';
import {
  FIELDS,
  isCountedInStatistics,
  readFacet,
  readField,
  readRatingSum,
} from './gameHeader.js';
import { addHotCounts, addHotGroups } from './index/hotStatistics.js';
import { countGames } from './index/manifest.js';
import { lookUpPositions } from './index/positionLookup.js';
import { formatStoredMove } from './moveCodec.js';
import { toWholePercentages } from './percentages.js';
import { createPositionFinder } from './positionFinder.js';
import { findOccurrences, summarizeOccurrence } from './positionGames.js';
import { PositionStatistics } from './PositionStatistics.js';

function summarizeCounts(counts) {
  const [white, draw, black] = toWholePercentages([counts.white, counts.draw, counts.black]);
  const games = counts.white + counts.draw + counts.black;
  const avgRating = counts.ratedCount
    ? Math.round(counts.ratingSum / (2 * counts.ratedCount))
    : null;
  return { games, white, draw, black, avgRating };
}

function sumCounts(moveCounts) {
  const total = { white: 0, draw: 0, black: 0, ratedCount: 0, ratingSum: 0 };
  for (const field of Object.keys(total)) {
    for (const counts of moveCounts) total[field] += counts[field];
  }
  return total;
}

function listMoves(moveCounts, position) {
  return moveCounts
    .filter(({ move }) => move !== NO_MOVE)
    .map((counts) => ({
      san: formatStoredMove(position, counts.move),
      uci: formatUci(counts.move),
      ...summarizeCounts(counts),
    }))
    .sort((left, right) => right.games - left.games || (left.san < right.san ? -1 : 1));
}

/** Returns the position's statistics, and the candidates that count in them. */
function collectStatistics({ position, hotSegments, candidates, acceptsFacet }) {
  const statistics = new PositionStatistics();
  for (const { segment, groups } of hotSegments) {
    addHotGroups(statistics, groups, segment, acceptsFacet);
  }
  const accepted = candidates.filter(({ bytes }) => acceptsFacet(readFacet(bytes)));
  const occurrences = findOccurrences(accepted, position);
  for (const { id, bytes, move } of occurrences) {
    const ratingSum = readRatingSum(bytes);
    statistics.countGame(move, readField(bytes, FIELDS.result), ratingSum);
    statistics.rankGame(id, ratingSum, readField(bytes, FIELDS.date));
  }
  return { statistics, occurrences };
}

async function listRankedGames({ store, readLabels }, statistics, position, knownOccurrences) {
  const missingIds = new Set(
    [...statistics.topGames, ...statistics.recentGames].map(({ id }) => id),
  );
  const occurrences = knownOccurrences.filter(({ id }) => missingIds.has(id));
  for (const { id } of occurrences) missingIds.delete(id);
  occurrences.push(...findOccurrences(await store.readGames([...missingIds]), position));

  const labels = await readLabels(occurrences);
  const summaries = occurrences.map((game) => summarizeOccurrence(game, position, labels));
  // A game that was unloaded between the two round trips has no summary.
  const pickSummaries = (games) =>
    games.map(({ id }) => summaries.find((summary) => summary.id === id)).filter(Boolean);
  return {
    topGames: pickSummaries(statistics.topGames),
    recentGames: pickSummaries(statistics.recentGames),
  };
}

/** `position` is a Board, or null for a position that no game can reach. */
export async function explorePosition(database, position, filters) {
  const { lookups, segments, hasSampleGames } = await database.readIndex(async (index) => ({
    ...index,
    lookups: await lookUpPositions(index, position ? [position] : []),
  }));
  const { hotSegments = [], candidateIds = [] } = lookups[0] ?? {};
  const { statistics, occurrences } = collectStatistics({
    position,
    hotSegments,
    candidates: await database.store.readGames(candidateIds),
    acceptsFacet: createFacetFilter(filters),
  });

  const moveCounts = [...statistics.moves.values()];
  return {
    ...summarizeCounts(sumCounts(moveCounts)),
    moves: listMoves(moveCounts, position),
    ...(await listRankedGames(database, statistics, position, occurrences)),
    databaseGames: countGames(segments),
    hasSampleGames,
  };
}

/** Like collectStatistics, without a filter and without ranking any game. */
function countAllMoves(position, hotSegments, candidates) {
  const statistics = new PositionStatistics();
  for (const { groups } of hotSegments) addHotCounts(statistics, groups);
  const findPosition = createPositionFinder(position);
  for (const bytes of candidates) {
    const found = findPosition(bytes);
    if (found) {
      statistics.countGame(found.move, readField(bytes, FIELDS.result), readRatingSum(bytes));
    }
  }
  return [...statistics.moves.values()];
}

/**
 * Returns the unfiltered move table of each of `positions`, in two round trips for all.
 * `yieldIfBusy` is awaited between positions.
 */
export async function listMovesOfPositions({ store, readIndex }, positions, yieldIfBusy) {
  const lookups = await readIndex((index) => lookUpPositions(index, positions));
  const games = await store.readGames([
    ...new Set(lookups.flatMap((lookup) => lookup.candidateIds)),
  ]);
  const bytesById = new Map(
    games.filter(({ bytes }) => isCountedInStatistics(bytes)).map(({ id, bytes }) => [id, bytes]),
  );
  const moveTables = [];
  for (const [index, position] of positions.entries()) {
    await yieldIfBusy?.();
    const { hotSegments, candidateIds } = lookups[index];
    const candidates = candidateIds.map((id) => bytesById.get(id)).filter(Boolean);
    moveTables.push(listMoves(countAllMoves(position, hotSegments, candidates), position));
  }
  return moveTables;
}
