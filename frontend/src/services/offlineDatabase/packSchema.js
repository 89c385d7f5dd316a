// The SQLite tables of an offline pack, and the statements that apply each kind of chunk.
import { readChunkRows } from '@rookscout/core/masters/pack/packFormat.js';

export const PACK_SCHEMA = [
  // Rows average 800 bytes, so the default 4 KiB pages would be a tenth empty.
  'PRAGMA page_size = 32768',
  'CREATE TABLE IF NOT EXISTS applied_chunks (id INTEGER PRIMARY KEY)',
  'CREATE TABLE IF NOT EXISTS game_blocks (id INTEGER PRIMARY KEY, data BLOB NOT NULL)',
  'CREATE TABLE IF NOT EXISTS index_rows (id INTEGER PRIMARY KEY, data BLOB NOT NULL)',
  'CREATE TABLE IF NOT EXISTS names (id INTEGER PRIMARY KEY, name TEXT, fideId INTEGER)',
  'CREATE TABLE IF NOT EXISTS events (id INTEGER PRIMARY KEY, name TEXT, site TEXT, searchText TEXT)',
  `CREATE TABLE IF NOT EXISTS players (
    id INTEGER PRIMARY KEY, name TEXT, federation TEXT, title TEXT, womensTitle TEXT,
    birthYear INTEGER, standardRating INTEGER, rapidRating INTEGER, blitzRating INTEGER,
    gameCount INTEGER, strength INTEGER, searchTerms TEXT, nameIds TEXT, links TEXT)`,
  'CREATE INDEX IF NOT EXISTS players_by_federation ON players (federation, strength)',
  'CREATE INDEX IF NOT EXISTS titled_players ON players (strength) WHERE title IS NOT NULL',
  `CREATE TABLE IF NOT EXISTS player_keys (
    key TEXT, playerId INTEGER, PRIMARY KEY (key, playerId)) WITHOUT ROWID`,
];

const SEARCH_TERMS_COLUMN = 11;

// SQLite parses the JSON chunks itself, off the JavaScript thread.
const JSON_ROWS = 'json_each(CAST(? AS TEXT)) AS entry';

// The keys are the lower-case search terms. A key left over from an earlier name only adds a
// candidate that the ranking rejects.
const INSERT_PLAYER_KEYS = `
  INSERT OR IGNORE INTO player_keys
  SELECT term.value, entry.value ->> 0
  FROM ${JSON_ROWS},
    json_each('["' || replace(trim(entry.value ->> ${SEARCH_TERMS_COLUMN}), ' ', '","') || '"]') AS term
  WHERE term.value NOT GLOB '*[^a-z0-9]*'`;

function insertBlobRows(tableName, bytes) {
  const statement = `INSERT OR REPLACE INTO ${tableName} VALUES (?, ?)`;
  return readChunkRows(bytes).map((row) => [statement, row]);
}

function insertJsonRows(tableName, columnCount, bytes) {
  const columns = Array.from({ length: columnCount }, (_, index) => `entry.value ->> ${index}`);
  return [
    `INSERT OR REPLACE INTO ${tableName} SELECT ${columns.join()} FROM ${JSON_ROWS}`,
    [bytes],
  ];
}

/** For each kind of chunk, `(bytes) => statements`. */
export const CHUNK_STATEMENTS = {
  games: (bytes) => insertBlobRows('game_blocks', bytes),
  index: (bytes) => insertBlobRows('index_rows', bytes),
  names: (bytes) => [insertJsonRows('names', 3, bytes)],
  events: (bytes) => [insertJsonRows('events', 4, bytes)],
  players: (bytes) => [insertJsonRows('players', 14, bytes), [INSERT_PLAYER_KEYS, [bytes]]],
  removedPlayers: (bytes) => [
    [`DELETE FROM players WHERE id IN (SELECT entry.value ->> 0 FROM ${JSON_ROWS})`, [bytes]],
  ],
};
