// The segments of a pack. They are built for it, because a pack may hold a selection of the games
// and must not change whenever the server merges its own segments. Besides its manifest entry, a
// segment has its `gameChunks`, its `indexChunks`, and `storedGameCount`: how many games the
// database had in its id range, so that a later build notices removals.
import { countGames } from '@rookscout/core/masters/index/manifest.js';
import {
  encodeGameBlock,
  GAMES_PER_BLOCK,
  groupIntoBlocks,
} from '@rookscout/core/masters/pack/packFormat.js';
import { scanGames } from '../masters/gameBlocks.js';
import { GameTable } from '../masters/GameTable.js';
import { buildSegment } from '../masters/indexing/buildSegment.js';
import { MAX_SEGMENT_SPAN, planMerge } from '../masters/indexing/segmentPlan.js';
import { writeBlobChunks } from './chunkWriter.js';

export function countFlags(flags, { firstId, lastId }) {
  let count = 0;
  for (let id = firstId; id <= lastId; id++) count += flags[id];
  return count;
}

/** Covers the flagged ids from `minId` on with ranges that each fit a segment and share no block. */
function splitIntoRanges(flags, minId) {
  const ranges = [];
  for (let firstId = flags.indexOf(1, minId); firstId >= 0;) {
    const maxId = firstId - (firstId % GAMES_PER_BLOCK) + MAX_SEGMENT_SPAN - 1;
    const lastId = flags.lastIndexOf(1, maxId);
    ranges.push({ firstId, lastId, gameCount: countFlags(flags, { firstId, lastId }) });
    firstId = flags.indexOf(1, lastId + 1);
  }
  return ranges;
}

/** Only the games of `added` are written, since devices keep the game chunks of `replaced`. */
async function buildPackSegment(
  build,
  { id, added, replaced, range, selectedFlags, packGameCount },
) {
  const { client, storedFlags } = build;
  const table = new GameTable();
  await scanGames(build, range, (gameId, bytes) => {
    if (selectedFlags[gameId] === 1) table.addGame(gameId, bytes);
  });
  const addedBlocks = groupIntoBlocks(
    table.listGames((gameId) => gameId >= added.firstId),
    encodeGameBlock,
  );
  const addedChunks = await writeBlobChunks(client, 'games', [addedBlocks]);

  let indexChunks;
  const segment = await buildSegment(build, {
    plan: { id, ...range },
    games: table.share(range),
    databaseGameCount: packGameCount,
    writeRows: async (rowBatches) => {
      indexChunks = await writeBlobChunks(client, 'index', rowBatches);
    },
  });
  const gameChunks = [...replaced.flatMap((merged) => merged.gameChunks), ...addedChunks];
  return { ...segment, storedGameCount: countFlags(storedFlags, range), gameChunks, indexChunks };
}

export async function buildBaseSegments(build, selectedFlags) {
  // The ranges also span the games left out, so that an update does not take those for new ones.
  const ranges = splitIntoRanges(build.storedFlags, 0).map((range) => ({
    ...range,
    gameCount: countFlags(selectedFlags, range),
  }));
  const packGameCount = countGames(ranges);
  const baseSegments = [];
  for (const range of ranges) {
    const plan = { id: baseSegments.length + 1, added: range, replaced: [], range };
    baseSegments.push(await buildPackSegment(build, { ...plan, selectedFlags, packGameCount }));
  }
  return { baseSegments, updateSegments: [], lastSegmentId: baseSegments.length };
}

/** Adds the games after the base. Update segments that have lost a game are built again. */
export async function buildUpdateSegments(build, previous) {
  const { baseSegments } = previous;
  const selectedFlags = build.storedFlags;
  let updateSegments = [];
  for (const segment of previous.updateSegments) {
    if (countFlags(selectedFlags, segment) !== segment.storedGameCount) break;
    updateSegments.push(segment);
  }

  let { lastSegmentId } = previous;
  const minId = [...baseSegments, ...updateSegments].at(-1).lastId + 1;
  for (const added of splitIntoRanges(selectedFlags, minId)) {
    const plan = { id: ++lastSegmentId, added, ...planMerge(updateSegments, added) };
    const packGameCount = countGames([...baseSegments, ...updateSegments, added]);
    const segment = await buildPackSegment(build, { ...plan, selectedFlags, packGameCount });
    updateSegments = [...updateSegments.filter((kept) => !plan.replaced.includes(kept)), segment];
  }
  return { baseSegments, updateSegments, lastSegmentId };
}
