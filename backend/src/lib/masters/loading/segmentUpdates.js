// Adds games to the database or removes them, and rebuilds the segments that this concerns.
import { FIELDS, readField } from '@rookscout/core/masters/gameHeader.js';
import { countGames } from '@rookscout/core/masters/index/manifest.js';
import { getFirstSegmentKey } from '@rookscout/core/masters/index/rowKeys.js';
import { GAMES_PER_BLOCK, getBlockId } from '@rookscout/core/masters/pack/packFormat.js';
import { copyRows } from '../binaryCopy.js';
import { deleteBlocks, insertGames, scanGames } from '../gameBlocks.js';
import { GameTable } from '../GameTable.js';
import { buildSegment } from '../indexing/buildSegment.js';
import { allocateSegmentId, planMerge } from '../indexing/segmentPlan.js';

/** Numbers the games by date with a counting sort, so that descending ids list the newest first. */
function assignIdsByDate(table, firstId) {
  const dates = new Uint32Array(table.rowCount);
  const nextIdByDate = new Map();
  for (let row = 0; row < table.rowCount; row++) {
    dates[row] = readField(table.getBytes(row), FIELDS.date);
    nextIdByDate.set(dates[row], (nextIdByDate.get(dates[row]) ?? 0) + 1);
  }
  let nextId = firstId;
  for (const [date, gameCount] of [...nextIdByDate].sort(([left], [right]) => left - right)) {
    nextIdByDate.set(date, nextId);
    nextId += gameCount;
  }
  dates.forEach((date, row) => {
    table.ids.set(row, nextIdByDate.get(date));
    nextIdByDate.set(date, nextIdByDate.get(date) + 1);
  });
}

async function dropSegments({ client, manifest }, segments) {
  for (const { id } of segments) {
    const keyRange = [getFirstSegmentKey(id), getFirstSegmentKey(id + 1)];
    await client.query('DELETE FROM master_index WHERE id >= $1 AND id < $2', keyRange);
  }
  manifest.segments = manifest.segments.filter((segment) => !segments.includes(segment));
}

/** `pendingWrite` is a statement in progress on the connection, which the rows must wait for. */
async function replaceSegments(update, { replaced, range, games, pendingWrite }) {
  const { client, manifest } = update;
  const segment = await buildSegment(update, {
    plan: { id: allocateSegmentId(manifest.segments), ...range },
    games,
    databaseGameCount: countGames(manifest.segments) - countGames(replaced) + range.gameCount,
    async writeRows(rowBatches) {
      await pendingWrite;
      await copyRows(client, { target: 'master_index (id, data)', idLength: 8 }, rowBatches);
    },
  });
  await dropSegments(update, replaced);
  manifest.segments = [...manifest.segments, segment].sort(
    (left, right) => left.firstId - right.firstId,
  );
}

/** Stores and indexes the games of `table`, and writes their new ids into it. */
export async function appendGames(update, table) {
  const { client, manifest, nameTotals } = update;
  if (table.rowCount === 0) return;
  const firstId = manifest.nextGameId;
  const added = { firstId, lastId: firstId + table.rowCount - 1, gameCount: table.rowCount };
  // The next load starts a block of its own.
  manifest.nextGameId = (getBlockId(added.lastId) + 1) * GAMES_PER_BLOCK;
  assignIdsByDate(table, firstId);

  const { replaced, range } = planMerge(manifest.segments, added);
  for (const segment of replaced) {
    await scanGames(update, segment, (id, bytes) => table.addGame(id, bytes));
  }
  const games = table.share(range);

  function* listAddedGames() {
    for (let id = added.firstId; id <= added.lastId; id++) {
      const bytes = table.getBytes(games.rowByLocalId[id - range.firstId]);
      nameTotals.countGame(bytes, 1);
      yield { id, bytes };
    }
  }
  // PostgreSQL takes in the games while the workers index them.
  const pendingWrite = insertGames(client, listAddedGames());
  await Promise.all([
    pendingWrite,
    replaceSegments(update, { replaced, range, games, pendingWrite }),
  ]);
}

async function removeFromSegment(update, segment, removedFlags) {
  const { client, nameTotals } = update;
  const remaining = new GameTable();
  const changedBlockIds = new Set();
  await scanGames(update, segment, (id, bytes) => {
    if (removedFlags[id] === 1) {
      changedBlockIds.add(getBlockId(id));
      nameTotals.countGame(bytes, -1);
    } else {
      remaining.addGame(id, bytes);
    }
  });
  await deleteBlocks(client, changedBlockIds);
  await insertGames(
    client,
    remaining.listGames((id) => changedBlockIds.has(getBlockId(id))),
  );

  const range = { firstId: segment.firstId, lastId: segment.lastId, gameCount: remaining.rowCount };
  if (remaining.rowCount === 0) await dropSegments(update, [segment]);
  else await replaceSegments(update, { replaced: [segment], range, games: remaining.share(range) });
}

/** `removedFlags[id]` is 1 for each game to remove. Returns their number. */
export async function removeGames(update, removedFlags) {
  const { segments } = update.manifest;
  for (const segment of segments) {
    const isAffected = removedFlags.subarray(segment.firstId, segment.lastId + 1).includes(1);
    if (isAffected) await removeFromSegment(update, segment, removedFlags);
  }
  return countGames(segments) - countGames(update.manifest.segments);
}
