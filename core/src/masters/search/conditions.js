// The conditions of a game search. Each has `matchesGame(bytes)`, which decides, and may have lists in
// the index that narrow the candidates first:
//   listKeys(segment, window) → keys of id lists whose union holds every match, or null
import { parseBoard } from '../../board/boardFen.js';
import { BAND_COUNT, createFacetFilter, makeFacet, SPEEDS } from '../facets.js';
import { FIELDS, getYear, readFacet, readField, RESULTS } from '../gameHeader.js';
import { lookUpPositions } from '../index/positionLookup.js';
import { makeCategoryTerm, makeListKey, makeRowKey, ROW_KINDS } from '../index/rowKeys.js';
import { findOccurrences } from '../positionGames.js';

// A condition with more terms than this matches so many games that reading its lists would not pay.
const MAX_LIST_TERMS = 2000;

const listRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

function createTermCondition(kind, terms, matchesGame) {
  const listKeys = (segment, window) =>
    terms.length > MAX_LIST_TERMS
      ? null
      : terms.map((term) => makeListKey(segment.id, term, kind, window));
  return { listKeys, matchesGame };
}

function createRangeCondition(kind, [first, last], readValue) {
  const matchesGame = (bytes) => readValue(bytes) >= first && readValue(bytes) <= last;
  return createTermCondition(kind, listRange(first, last), matchesGame);
}

/** Without `color`, the name may have either side. */
export function createNameCondition(nameIds, color) {
  const hasName = (bytes, field) => nameIds.includes(readField(bytes, field));
  const matchesGame = (bytes) =>
    (color !== 'black' && hasName(bytes, FIELDS.whiteNameId)) ||
    (color !== 'white' && hasName(bytes, FIELDS.blackNameId));
  return createTermCondition(ROW_KINDS.nameGames, nameIds, matchesGame);
}

/** Matches the games with the two on opposite sides, even if their name ids overlap. */
export function createPairingCondition(playerNameIds, opponentNameIds) {
  const matchesSides = (bytes, playerField, opponentField) =>
    playerNameIds.includes(readField(bytes, playerField)) &&
    opponentNameIds.includes(readField(bytes, opponentField));
  const matchesGame = (bytes) =>
    matchesSides(bytes, FIELDS.whiteNameId, FIELDS.blackNameId) ||
    matchesSides(bytes, FIELDS.blackNameId, FIELDS.whiteNameId);
  return { listKeys: () => null, matchesGame };
}

export function createEventCondition(eventIds) {
  const idSet = new Set(eventIds);
  return createTermCondition(ROW_KINDS.eventGames, eventIds, (bytes) =>
    idSet.has(readField(bytes, FIELDS.eventId)),
  );
}

export const createYearCondition = (range) =>
  createRangeCondition(ROW_KINDS.yearGames, range, (bytes) =>
    getYear(readField(bytes, FIELDS.date)),
  );

export const createEcoCondition = (range) =>
  createRangeCondition(ROW_KINDS.ecoGames, range, (bytes) => readField(bytes, FIELDS.eco));

export function createCategoryCondition({ result, ...filters }) {
  const acceptsFacet = createFacetFilter(filters);
  const resultIndexes = result ? [RESULTS.indexOf(result)] : [...RESULTS.keys()];
  const terms = listRange(0, BAND_COUNT - 1).flatMap((band) =>
    [...SPEEDS.keys()]
      .filter((speedIndex) => acceptsFacet(makeFacet(band, speedIndex, 0)))
      .flatMap((speedIndex) =>
        resultIndexes.map((index) => makeCategoryTerm(band, speedIndex, index)),
      ),
  );
  const matchesGame = (bytes) =>
    acceptsFacet(readFacet(bytes)) && resultIndexes.includes(readField(bytes, FIELDS.result));
  return createTermCondition(ROW_KINDS.categoryGames, terms, matchesGame);
}

/** Selects the games that may reach any position of `lookups`. `candidateIds` add to the lists. */
function listPositionCandidates(lookups) {
  const isHotIn = (segment, { hotSegments }) => hotSegments.some((hot) => hot.segment === segment);
  return {
    candidateIds: lookups.flatMap((lookup) => lookup.candidateIds),
    listKeys: (segment, window) =>
      lookups
        .filter((lookup) => isHotIn(segment, lookup))
        .map(({ exactKey }) => makeRowKey(segment.id, exactKey, ROW_KINDS.hotGames, window)),
  };
}

export async function createPositionCondition(index, position) {
  return {
    ...listPositionCandidates(await lookUpPositions(index, [position])),
    matchesGame: (bytes) => findOccurrences([{ bytes }], position).length > 0,
  };
}

/** `positions` are `{ name, fenKey }`. A game has one opening: the last that it reaches. */
export async function createOpeningCondition(index, { positions, findGameOpening }) {
  const boards = positions.map(({ fenKey }) => parseBoard(fenKey));
  const fullNames = new Set(positions.map(({ name }) => name));
  return {
    ...listPositionCandidates(await lookUpPositions(index, boards)),
    matchesGame: (bytes) => fullNames.has(findGameOpening(bytes)?.fullName),
  };
}
