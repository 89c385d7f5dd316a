// Reads games and lists of games.
import { normalizeName, transliterate } from '@rookscout/core/players/names.js';
import { readStoredGame } from '@rookscout/core/library/storedGame.js';
import { IS_LISTED_GAME, SUMMARY_COLUMNS, toGameSummary } from './gameRows.js';
import { IN_JSON_LIST, selectRow, selectRows } from './rows.js';

const DEFAULT_PAGE_SIZE = 100;
const SORT_COLUMNS = {
  file: [],
  date: ["replace(date, '?', '0')"],
  white: ['white COLLATE NOCASE'],
  black: ['black COLLATE NOCASE'],
  event: ['event COLLATE NOCASE'],
  updated: ['updatedAt'],
};

const listNameKeys = (playerNames) => playerNames.map(normalizeName).filter(Boolean);

function buildGameQuery(
  columns,
  { fileId, filterText = '', playerNames, sort = 'file', isDescending },
) {
  const conditions = [[IS_LISTED_GAME]];
  if (fileId) conditions.push(['fileId = ?', fileId]);
  for (const word of transliterate(filterText).match(/[a-z0-9]+/g) ?? []) {
    conditions.push(['instr(searchText, ?)', word]);
  }
  if (playerNames) {
    const keys = JSON.stringify(listNameKeys(playerNames));
    conditions.push([`(whiteKey ${IN_JSON_LIST} OR blackKey ${IN_JSON_LIST})`, keys, keys]);
  }
  const order = [...SORT_COLUMNS[sort], 'sortKey', 'id'].map((column) =>
    isDescending ? `${column} DESC` : column,
  );
  const where = conditions.map(([condition]) => condition).join(' AND ');
  return {
    sql: `SELECT ${columns} FROM games WHERE ${where} ORDER BY ${order.join()}`,
    params: conditions.flatMap(([, ...params]) => params),
  };
}

export async function listGames(database, { offset = 0, limit = DEFAULT_PAGE_SIZE, ...criteria }) {
  const { sql, params } = buildGameQuery(`${SUMMARY_COLUMNS}, whiteKey`, criteria);
  const rows = await selectRows(database, `${sql} LIMIT ? OFFSET ?`, [...params, limit, offset]);
  if (!criteria.playerNames) return rows.map(toGameSummary);

  const nameKeys = listNameKeys(criteria.playerNames);
  return rows.map((row) => ({
    ...toGameSummary(row),
    playerColor: nameKeys.includes(row.whiteKey) ? 'white' : 'black',
  }));
}

export async function listGameIds(database, criteria) {
  const { sql, params } = buildGameQuery('id', criteria);
  return (await selectRows(database, sql, params)).map((row) => row.id);
}

/** Lists the players of real games. A repertoire's "players" are the names of its lines. */
export function listPlayerNames(database) {
  return selectRows(
    database,
    `WITH played AS (
       SELECT white, whiteKey, black, blackKey FROM games WHERE ${IS_LISTED_GAME}
       AND fileId NOT IN (SELECT id FROM files WHERE repertoireColor IS NOT NULL))
     SELECT MIN(name) AS name, COUNT(*) AS gameCount
     FROM (SELECT white AS name, whiteKey AS nameKey FROM played
           UNION ALL SELECT black, blackKey FROM played)
     WHERE nameKey <> '' GROUP BY nameKey ORDER BY gameCount DESC, name`,
  );
}

export async function getGame(database, id) {
  const row = await selectRow(database, 'SELECT * FROM games WHERE id = ? AND NOT deleted', [id]);
  if (!row) return null;
  const { version, pgn, review } = row;
  return { ...toGameSummary(row), version, game: readStoredGame(pgn), review: JSON.parse(review) };
}

/** Returns the game's `version` without parsing it, or null if the game is gone. */
export async function getGameVersion(database, id) {
  const sql = 'SELECT version FROM games WHERE id = ? AND NOT deleted';
  return (await selectRow(database, sql, [id]))?.version ?? null;
}

export async function getUsedBytes(connection) {
  const sql = 'SELECT TOTAL(sizeBytes) AS usedBytes FROM fileTotals';
  return (await selectRow(connection, sql)).usedBytes;
}

/** Returns the size of the deleted games that the server still stores. */
export async function getUnsentDeletionBytes(connection) {
  const sql = `SELECT TOTAL(sizeBytes) AS sizeBytes FROM games
    WHERE deleted AND editSequence IS NOT NULL AND importId IS NULL AND revision > 0`;
  return (await selectRow(connection, sql)).sizeBytes;
}
