// A small master database, built by the real loader and held in memory, whose blobs can be replaced.
import pg from 'pg';
import { replaceSource } from '../../../backend/src/lib/masters/sources.js';
import { createPostgresStore } from '../../../backend/src/lib/masters/postgresStore.js';
import { readSamplePgns } from '../masterGames.js';
import { createTestDatabase } from '../testDatabase.js';

// Enough for the start position to be hot.
const GAME_COUNT = 400;

async function readTables(pool) {
  const store = createPostgresStore(pool);
  const listIds = async (table) =>
    (await pool.query(`SELECT id::float8 FROM ${table}`)).rows.map(({ id }) => id);
  const games = await store.readGames(Array.from({ length: GAME_COUNT }, (_, index) => index + 1));
  return {
    index: await store.readIndexRows(await listIds('master_index')),
    games: new Map(games.map(({ id, bytes }) => [id, bytes])),
    labels: await store.readLabels({
      nameIds: await listIds('master_names'),
      eventIds: await listIds('master_events'),
    }),
  };
}

/** Resolves to `{ index, games, labels }`; the first two map ids to blobs. */
export async function buildMasterTables() {
  const { url, drop } = await createTestDatabase();
  const pool = new pg.Pool({ connectionString: url });
  try {
    const pgn = readSamplePgns().slice(0, GAME_COUNT).join('');
    await replaceSource(pool, { source: 'sample', pgn });
    return await readTables(pool);
  } finally {
    await pool.end();
    await drop();
  }
}

/** The master reader's store. Every blob passes through `mapBlob(bytes)`. */
export function createMemoryStore({ index, games, labels }, mapBlob) {
  const readBlobs = (table, ids) =>
    ids.filter((id) => table.has(id)).map((id) => [id, mapBlob(table.get(id))]);
  return {
    readIndexRows: async (keys) => new Map(readBlobs(index, keys)),
    readGames: async (ids) => readBlobs(games, ids).map(([id, bytes]) => ({ id, bytes })),
    readLabels: async ({ nameIds, eventIds }) => ({
      names: labels.names.filter(({ id }) => nameIds.includes(id)),
      events: labels.events.filter(({ id }) => eventIds.includes(id)),
    }),
  };
}
