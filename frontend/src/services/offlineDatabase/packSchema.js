// The SQLite tables of an offline pack, and the statements that apply each kind of chunk.
import { readChunkRows } from '@rookscout/core/masters/pack/packFormat.js';
import { STRONG_RATING } from '@rookscout/core/players/searchProbes.js';

export const PACK_SCHEMA = [
  // Rows average 800 bytes, so the default 4 KiB pages would be a tenth empty.
  'PRAGMA page_size = 32768',
  // 16 MB. op-sqlite's default would hold only 62 of these pages.
  'PRAGMA cache_size = -16000',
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
  // These two hold the columns that queries filter by, since each row read costs a whole page.
  `CREATE INDEX IF NOT EXISTS title_holders ON players (strength, id, title, womensTitle, federation)
    WHERE title IS NOT NULL`,
  `CREATE INDEX IF NOT EXISTS strong_players ON players (strength, searchTerms)
    WHERE strength >= ${STRONG_RATING}`,
  // Files of earlier releases have this index in place of title_holders.
  'DROP INDEX IF EXISTS titled_players',
  `CREATE TABLE IF NOT EXISTS player_keys (
    key TEXT, playerId INTEGER, PRIMARY KEY (key, playerId)) WITHOUT ROWID`,
];

const SEARCH_TERMS_COLUMN = 11;

// SQLite parses the JSON chunks itself, off the JavaScript thread.
const JSON_ROWS = 'json_each(CAST(? AS TEXT)) AS entry';

// The keys are the lower-case search terms. A key left over from an earlier name only adds a
// candidate that the ranking rejects. In key order, a chunk writes each page once, whatever the
// size of the cache.
const INSERT_PLAYER_KEYS = `
  INSERT OR IGNORE INTO player_keys
  SELECT term.value, entry.value ->> 0
  FROM ${JSON_ROWS},
    json_each('["' || replace(trim(entry.value ->> ${SEARCH_TERMS_COLUMN}), ' ', '","') || '"]') AS term
  WHERE term.value NOT GLOB '*[^a-z0-9]*'
  ORDER BY 1, 2`;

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
