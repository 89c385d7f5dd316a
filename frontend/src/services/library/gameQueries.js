// Reads games and lists of games.
import { normalizeName, transliterate } from '@rookscout/core/players/names.js';
import { readStoredGame } from '@rookscout/core/library/storedGame.js';
import { IS_LISTED_GAME, SUMMARY_COLUMNS, toGameSummary } from './gameRows.js';
import { IN_JSON_LIST, selectRow, selectRows } from './rows.js';

const DEFAULT_PAGE_SIZE = 100;
const SORT_EXPRESSIONS = { file: [], date: ["replace(date, '?', '0')"], updated: ['updatedAt'] };
const TEXT_SORT_COLUMNS = ['white', 'black', 'event'];
const ACCENTED_TEXT_GLOB = '*[À-ɏḀ-ỿ]*';
const NO_LIMIT = -1;

const listNameKeys = (playerNames) => playerNames.map(normalizeName).filter(Boolean);

function buildCondition({ fileId, filterText = '', playerNames }) {
  const conditions = [[IS_LISTED_GAME]];
  if (fileId) conditions.push(['fileId = ?', fileId]);
  for (const word of transliterate(filterText).match(/[a-z0-9]+/g) ?? []) {
    conditions.push(['instr(searchText, ?)', word]);
  }
  if (playerNames) {
    const keys = JSON.stringify(listNameKeys(playerNames));
    conditions.push([`(whiteKey ${IN_JSON_LIST} OR blackKey ${IN_JSON_LIST})`, keys, keys]);
  }
  return {
    where: conditions.map(([condition]) => condition).join(' AND '),
    params: conditions.flatMap(([, ...params]) => params),
  };
}

/**
 * Builds a query that adds the column `sortText`. SQLite would sort accented Latin letters after Z,
 * so the rows that have any get their text transliterated here.
 */
async function buildTextSortQuery(database, columns, textColumn, { where, params }) {
  const accentedRows = await selectRows(
    database,
    `SELECT id, ${textColumn} AS text FROM games WHERE ${where} AND ${textColumn} GLOB ?`,
    [...params, ACCENTED_TEXT_GLOB],
  );
  const sortTexts = accentedRows.map(({ id, text }) => [id, transliterate(text)]);
  return {
    sql: `SELECT ${columns}, sortKey, ${textColumn} AS sortText FROM games
      WHERE ${where} AND ${textColumn} NOT GLOB ?
      UNION ALL SELECT ${columns}, sortKey, sortText
      FROM (SELECT value ->> 0 AS gameId, value ->> 1 AS sortText FROM json_each(?))
      CROSS JOIN games ON id = gameId`,
    params: [...params, ACCENTED_TEXT_GLOB, JSON.stringify(sortTexts)],
  };
}

async function selectGames(database, columns, criteria) {
  const { sort = 'file', isDescending, offset = 0, limit = NO_LIMIT } = criteria;
  const condition = buildCondition(criteria);
  const isTextSort = TEXT_SORT_COLUMNS.includes(sort);
  const { sql, params } = isTextSort
    ? await buildTextSortQuery(database, columns, sort, condition)
    : { sql: `SELECT ${columns} FROM games WHERE ${condition.where}`, params: condition.params };
  const expressions = isTextSort ? ['sortText COLLATE NOCASE'] : SORT_EXPRESSIONS[sort];
  const order = [...expressions, 'sortKey', 'id'].map((expression) =>
    isDescending ? `${expression} DESC` : expression,
  );
  const pageSql = `${sql} ORDER BY ${order.join()} LIMIT ? OFFSET ?`;
  return selectRows(database, pageSql, [...params, limit, offset]);
}

export async function listGames(database, { limit = DEFAULT_PAGE_SIZE, ...criteria }) {
  const rows = await selectGames(database, `${SUMMARY_COLUMNS}, whiteKey`, { ...criteria, limit });
  if (!criteria.playerNames) return rows.map(toGameSummary);

  const nameKeys = listNameKeys(criteria.playerNames);
  return rows.map((row) => ({
    ...toGameSummary(row),
    playerColor: nameKeys.includes(row.whiteKey) ? 'white' : 'black',
  }));
}

export async function listGameIds(database, criteria) {
  return (await selectGames(database, 'id', criteria)).map((row) => row.id);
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
