// Builds the next version of the offline pack from one snapshot of the database. A version's
// `contents` is `{ baseId, baseSegments, updateSegments, lastSegmentId, tables, hasSampleGames }`.
import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { flagIdList } from '@rookscout/core/masters/idLists.js';
import { countGames } from '@rookscout/core/masters/index/manifest.js';
import { MAX_SEGMENT_ID } from '@rookscout/core/masters/index/rowKeys.js';
import { masterSources } from '../../../db/schema/masters.js';
import { offlinePackChunks, offlinePacks } from '../../../db/schema/offlinePack.js';
import { withClientTransaction } from '../masters/transaction.js';
import { readManifest } from '../masters/updateDatabase.js';
import { withWorkerPool } from '../masters/workerPool.js';
import { selectGames } from './gameSelection.js';
import { buildBaseSegments, buildUpdateSegments, countFlags } from './packSegments.js';
import { listChunks, readPack } from './packStore.js';
import { buildTableChunks } from './packTables.js';

export const DEFAULT_MAX_GAMES = 10_000_000;

// A new base makes every device download everything again, so it waits for this much change.
const MAX_ADDED_SHARE = 1 / 4;
const MAX_REMOVED_SHARE = 1 / 1000;

// The lock admits readers, and precedes the snapshot, so a second build sees the first one's result.
const BEGIN_BUILD =
  'BEGIN ISOLATION LEVEL REPEATABLE READ; LOCK offline_packs IN EXCLUSIVE MODE; SET LOCAL jit = off';

function isBaseOutdated(
  { storedFlags, manifest },
  { baseSegments, lastSegmentId, hasSampleGames },
) {
  const keptCount = countFlags(storedFlags, {
    firstId: baseSegments[0].firstId,
    lastId: baseSegments.at(-1).lastId,
  });
  const removedCount =
    baseSegments.reduce((sum, segment) => sum + segment.storedGameCount, 0) - keptCount;
  const addedCount = countFlags(storedFlags, {
    firstId: baseSegments.at(-1).lastId + 1,
    lastId: storedFlags.length - 1,
  });
  return (
    addedCount > MAX_ADDED_SHARE * countGames(baseSegments) ||
    removedCount > MAX_REMOVED_SHARE * countGames(baseSegments) ||
    hasSampleGames !== manifest.hasSampleGames ||
    lastSegmentId >= MAX_SEGMENT_ID - 1
  );
}

async function buildBase(build, maxGames) {
  const { client, storedFlags, manifest } = build;
  const selectedFlags =
    countGames(manifest.segments) > maxGames ? await selectGames(build, maxGames) : storedFlags;
  const segments = await buildBaseSegments(build, selectedFlags);
  return { baseId: randomUUID(), ...segments, ...(await buildTableChunks(client, {})) };
}

async function buildUpdate(build, { contents, playerDigests }) {
  const segments = await buildUpdateSegments(build, contents);
  const tables = await buildTableChunks(build.client, { tables: contents.tables, playerDigests });
  return { baseId: contents.baseId, ...segments, ...tables };
}

async function readStoredFlags(db, { nextGameId }) {
  const flags = new Uint8Array(nextGameId);
  for (const { gameIds } of await db.select().from(masterSources)) flagIdList(gameIds, flags);
  return flags;
}

/** Makes `contents` the only version, unless it equals the previous one. Returns the new chunks. */
async function publishVersion({ client, db }, previous, { playerDigests, builtAt, ...contents }) {
  const previousIds = new Set(previous ? listChunks(previous.contents).map(({ id }) => id) : []);
  const chunks = listChunks(contents);
  const newChunks = chunks.filter(({ id }) => !previousIds.has(id));
  if (newChunks.length === 0 && chunks.length === previousIds.size) return [];
  await db.delete(offlinePacks);
  await db.insert(offlinePacks).values({ builtAt, contents, playerDigests });
  await client.query('DELETE FROM offline_pack_chunks WHERE id <> ALL($1)', [
    chunks.map(({ id }) => id),
  ]);
  return newChunks;
}

async function withdrawPack(db, previous) {
  if (!previous) {
    throw new AppError('not_found', 'The master database has no games; run "games load" first');
  }
  await db.delete(offlinePacks);
  await db.delete(offlinePackChunks);
  return { pack: null, newChunks: [], isNewBase: false };
}

/**
 * Resolves to `{ pack, newChunks, isNewBase }`. `maxGames` applies to a new base. A database
 * without games withdraws the published version, and `pack` is then null.
 */
export function buildPack({ pool, clock }, options = {}) {
  const {
    maxGames = DEFAULT_MAX_GAMES,
    threadCount = availableParallelism(),
    onProgress = () => {},
  } = options;
  return withClientTransaction(pool, BEGIN_BUILD, async ({ client, db }) => {
    const manifest = await readManifest(client);
    const [previous] = await db.select().from(offlinePacks);
    if (manifest.segments.length === 0) return withdrawPack(db, previous);
    const snapshot = {
      client,
      db,
      manifest,
      onProgress,
      storedFlags: await readStoredFlags(db, manifest),
    };
    const isNewBase =
      Boolean(options.isRebuild) || !previous || isBaseOutdated(snapshot, previous.contents);
    const built = await withWorkerPool(threadCount, (workers) =>
      isNewBase
        ? buildBase({ ...snapshot, workers }, maxGames)
        : buildUpdate({ ...snapshot, workers }, previous),
    );
    const version = { ...built, hasSampleGames: manifest.hasSampleGames, builtAt: clock.now() };
    const newChunks = await publishVersion(snapshot, previous, version);
    return { pack: await readPack(db), newChunks, isNewBase };
  });
}
