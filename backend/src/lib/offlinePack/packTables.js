// The names, events and players of a pack. Each build adds only the rows that are new or changed.
// The order of the columns is that of frontend/src/services/offlineDatabase/packSchema.js.
import { crc32 } from 'node:zlib';
import { writeJsonChunks } from './chunkWriter.js';

const PAGE_SIZE = 20_000;
const MIN_INTEGER = -(2 ** 31);
const DIGEST_ENTRY_BYTES = 8;

const SELECT_NAMES = 'SELECT id, name, fide_id FROM master_names';
const SELECT_EVENTS = 'SELECT id, name, site, search_text FROM master_events';
const SELECT_PLAYERS = `
  SELECT id, name, federation, title, womens_title, birth_year, standard_rating, rapid_rating,
    blitz_rating, game_count, strength, search_terms || game_name_terms,
    (SELECT array_agg(name_id ORDER BY name_id) FROM player_names WHERE player_id = id),
    (SELECT json_agg(json_build_object('site', site, 'handle', handle) ORDER BY site, handle)
      FROM player_links WHERE player_id = id::text AND user_id IS NULL)
  FROM players`;

/** Yields `{ id, json }` for each row whose id is above `afterId`. */
async function* selectRows(client, select, afterId) {
  for (let lastId = afterId; lastId !== undefined;) {
    const text = `${select} WHERE id > $1 ORDER BY id LIMIT ${PAGE_SIZE}`;
    const { rows } = await client.query({ text, values: [lastId], rowMode: 'array' });
    yield* rows.map((row) => ({ id: row[0], json: JSON.stringify(row) }));
    lastId = rows.at(-1)?.[0];
  }
}

/** Names and events never change, so their last packed id is all that a build remembers. */
async function writeNewLabels(client, kind, select, afterId) {
  let lastId = afterId;
  async function* listJsonRows() {
    for await (const { id, json } of selectRows(client, select, afterId)) {
      lastId = id;
      yield json;
    }
  }
  const chunks = await writeJsonChunks(client, kind, listJsonRows());
  return { chunks, lastId };
}

function decodeDigests(buffer) {
  const digests = new Map();
  for (let offset = 0; offset < buffer.length; offset += DIGEST_ENTRY_BYTES) {
    digests.set(buffer.readInt32LE(offset), buffer.readUInt32LE(offset + 4));
  }
  return digests;
}

function encodeDigests(digests) {
  const buffer = Buffer.alloc(digests.size * DIGEST_ENTRY_BYTES);
  let offset = 0;
  for (const [id, digest] of digests) {
    offset = buffer.writeUInt32LE(digest, buffer.writeInt32LE(id, offset));
  }
  return buffer;
}

async function writeChangedPlayers(client, previousDigests) {
  const digests = new Map();
  async function* listChangedRows() {
    for await (const { id, json } of selectRows(client, SELECT_PLAYERS, MIN_INTEGER)) {
      digests.set(id, crc32(json));
      if (digests.get(id) !== previousDigests.get(id)) yield json;
    }
  }
  const changedChunks = await writeJsonChunks(client, 'players', listChangedRows());
  const removedRows = [...previousDigests.keys()]
    .filter((id) => !digests.has(id))
    .map((id) => `[${id}]`);
  const removedChunks = await writeJsonChunks(client, 'removedPlayers', removedRows);
  return { chunks: [...changedChunks, ...removedChunks], digests };
}

const NO_TABLES = { chunks: [], lastNameId: 0, lastEventId: 0 };

/** Takes and returns `{ tables, playerDigests }`; a new base starts from an empty object. */
export async function buildTableChunks(
  client,
  { tables = NO_TABLES, playerDigests = Buffer.alloc(0) },
) {
  const names = await writeNewLabels(client, 'names', SELECT_NAMES, tables.lastNameId);
  const events = await writeNewLabels(client, 'events', SELECT_EVENTS, tables.lastEventId);
  const players = await writeChangedPlayers(client, decodeDigests(playerDigests));
  const chunks = [...tables.chunks, ...names.chunks, ...events.chunks, ...players.chunks];
  return {
    tables: { chunks, lastNameId: names.lastId, lastEventId: events.lastId },
    playerDigests: encodeDigests(players.digests),
  };
}
