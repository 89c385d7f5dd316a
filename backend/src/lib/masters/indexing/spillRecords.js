// Step 2 of a segment build: turn each game into index records.
//   postings:     local id, key
//   hot records:  local id, exact key, check value, move
//   list entries: row kind << 24 | local id, hash of the term
import { getBand } from '@rookscout/core/masters/facets.js';
import {
  FIELDS,
  getYear,
  isCountedInStatistics,
  readFacet,
  readField,
  readRatingSum,
} from '@rookscout/core/masters/gameHeader.js';
import { mixInt32 } from '@rookscout/core/masters/hash.js';
import { LOCAL_ID_BITS } from '@rookscout/core/masters/index/manifest.js';
import { makeCategoryTerm, ROW_KINDS } from '@rookscout/core/masters/index/rowKeys.js';
import { computeCheckValue, EXACT_KEY, KEY_COUNT } from '@rookscout/core/masters/PositionKeys.js';
import { computeLooseFingerprint, computeStrictFingerprint } from '../fingerprints.js';
import { forEachSharedGame } from '../GameTable.js';
import { getKeyCount } from './countKeys.js';
import { GameKeys } from './GameKeys.js';
import { HOT_RECORD_WORDS, PAIR_WORDS, RecordBuffer } from './spillFiles.js';

// A thread runs one task at a time, and reuses these buffers for each.
const gameKeys = new GameKeys();
const postings = new RecordBuffer(PAIR_WORDS);
const hotRecords = new RecordBuffer(HOT_RECORD_WORDS);
const listEntries = new RecordBuffer(PAIR_WORDS);

function addListEntry(localId, kind, term) {
  listEntries.addWords((kind << LOCAL_ID_BITS) | localId, mixInt32(term));
}

function addListEntries(localId, bytes) {
  const category = makeCategoryTerm(
    getBand(readRatingSum(bytes)),
    readField(bytes, FIELDS.speed),
    readField(bytes, FIELDS.result),
  );
  addListEntry(localId, ROW_KINDS.nameGames, readField(bytes, FIELDS.whiteNameId));
  addListEntry(localId, ROW_KINDS.nameGames, readField(bytes, FIELDS.blackNameId));
  addListEntry(localId, ROW_KINDS.eventGames, readField(bytes, FIELDS.eventId));
  addListEntry(localId, ROW_KINDS.ecoGames, readField(bytes, FIELDS.eco));
  addListEntry(localId, ROW_KINDS.yearGames, getYear(readField(bytes, FIELDS.date)));
  addListEntry(localId, ROW_KINDS.categoryGames, category);
}

function addFingerprint(localId, bytes, { counters, maxKeyCount }) {
  const loose = computeLooseFingerprint(bytes);
  const isRare = getKeyCount(counters, loose) <= maxKeyCount;
  postings.addWords(localId, isRare ? loose : computeStrictFingerprint(bytes, loose));
}

/** Covers each ply with the rare key that lasts longest; a position with no rare key is hot. */
function addPositions(localId, { counters, maxKeyCount }) {
  const { keys, moves, positionCount } = gameKeys;
  for (let ply = 0; ply < positionCount;) {
    const keyOffset = ply * KEY_COUNT;
    let bestKey = 0;
    let bestRunEnd = ply;
    for (let keyIndex = KEY_COUNT - 1; keyIndex >= 0; keyIndex--) {
      const runEnd = gameKeys.findRunEnd(ply, keyIndex);
      if (runEnd > bestRunEnd && getKeyCount(counters, keys[keyOffset + keyIndex]) <= maxKeyCount) {
        bestKey = keys[keyOffset + keyIndex];
        bestRunEnd = runEnd;
      }
    }
    if (bestRunEnd > ply) {
      postings.addWords(localId, bestKey);
      ply = bestRunEnd;
    } else {
      hotRecords.addWords(localId, keys[keyOffset + EXACT_KEY]);
      hotRecords.addWords(computeCheckValue(keys, keyOffset), moves[ply]);
      ply++;
    }
  }
}

function writeHeaderColumns(localId, bytes, { facets, ratingSums, dates, results }) {
  facets[localId] = readFacet(bytes);
  ratingSums[localId] = readRatingSum(bytes);
  dates[localId] = readField(bytes, FIELDS.date);
  results[localId] = readField(bytes, FIELDS.result);
}

export function spillRecords(task) {
  const { games, range, headerColumns, spillFile, partitionBits } = task;
  forEachSharedGame(games, range, (localId, bytes) => {
    addListEntries(localId, bytes);
    addFingerprint(localId, bytes, task);
    if (!isCountedInStatistics(bytes)) return;
    writeHeaderColumns(localId, bytes, headerColumns);
    gameKeys.readGame(bytes);
    addPositions(localId, task);
  });
  return {
    postings: postings.spill(spillFile, partitionBits),
    hotRecords: hotRecords.spill(spillFile, partitionBits),
    listEntries: listEntries.spill(spillFile, partitionBits),
  };
}
