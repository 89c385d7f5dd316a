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

const selectJsonColumn = (index) => `json_rows.data ->> '$[${index}]'`;

// The keys are the lower-case search terms. A key left over from an earlier name only adds a
// candidate that the ranking rejects. In key order, a batch writes each page once, whatever the
// size of the cache.
const INSERT_PLAYER_KEYS = `
  INSERT OR IGNORE INTO player_keys
  SELECT term.value, ${selectJsonColumn(0)}
  FROM json_rows,
    json_each('["' || replace(trim(${selectJsonColumn(SEARCH_TERMS_COLUMN)}), ' ', '","') || '"]') AS term
  WHERE term.value NOT GLOB '*[^a-z0-9]*'
  ORDER BY 1, 2`;

const DELETE_PLAYERS = `DELETE FROM players WHERE id IN (SELECT ${selectJsonColumn(0)} FROM json_rows)`;

function insertBlobRows(tableName, chunks) {
  const statement = `INSERT OR REPLACE INTO ${tableName} VALUES (?, ?)`;
  return chunks.flatMap(({ bytes }) => readChunkRows(bytes)).map((row) => [statement, row]);
}

function insertJsonRows(tableName, columnCount) {
  const columns = Array.from({ length: columnCount }, (_, index) => selectJsonColumn(index));
  return `INSERT OR REPLACE INTO ${tableName} SELECT ${columns.join()} FROM json_rows`;
}

/**
 * Runs `statements` with the rows of `chunks` in the table json_rows. SQLite parses them off the
 * JavaScript thread, and once: json_each would serialise a row again for each column read.
 */
function withJsonRows(chunks, ...statements) {
  const insertChunk = 'INSERT INTO json_rows SELECT jsonb(value) FROM json_each(CAST(? AS TEXT))';
  return [
    ['CREATE TEMP TABLE json_rows (data BLOB)'],
    ...chunks.map(({ bytes }) => [insertChunk, [bytes]]),
    ...statements.map((statement) => [statement]),
    ['DROP TABLE json_rows'],
  ];
}

/** For each kind of chunk, `(chunks) => statements`. Each chunk has its `bytes`. */
export const CHUNK_STATEMENTS = {
  games: (chunks) => insertBlobRows('game_blocks', chunks),
  index: (chunks) => insertBlobRows('index_rows', chunks),
  names: (chunks) => withJsonRows(chunks, insertJsonRows('names', 3)),
  events: (chunks) => withJsonRows(chunks, insertJsonRows('events', 4)),
  players: (chunks) => withJsonRows(chunks, insertJsonRows('players', 14), INSERT_PLAYER_KEYS),
  removedPlayers: (chunks) => withJsonRows(chunks, DELETE_PLAYERS),
};
