// The stores behind core's master reader and player directory, on a pack's SQLite tables.
import { getBlockId, readBlockGame } from '@rookscout/core/masters/pack/packFormat.js';
import { NO_TITLE } from '@rookscout/core/players/player.js';
import { PROBE_LIMIT, STRONG_RATING } from '@rookscout/core/players/searchProbes.js';
import { IN_JSON_LIST } from '../library/rows.js';

/** `conditions` are `[sql, ...params]`; falsy ones are left out. Returns the same shape. */
function joinConditions(conditions, operator = 'AND') {
  const present = conditions.filter(Boolean);
  const sql = present.map(([text]) => `(${text})`).join(` ${operator} `);
  return [sql, ...present.flatMap(([, ...params]) => params)];
}

const isInList = (column, values) => [`${column} ${IN_JSON_LIST}`, JSON.stringify(values)];

function createSelect(database) {
  return async (source, [condition, ...params], suffix = '') =>
    (await database.execute(`SELECT ${source} WHERE ${condition} ${suffix}`, params)).rows;
}

export function createSqliteMasterStore(database) {
  const select = createSelect(database);
  const selectByIds = async (source, ids) =>
    ids.length > 0 ? select(source, isInList('id', ids)) : [];

  async function readBlobs(tableName, ids) {
    const rows = await selectByIds(`id, data FROM ${tableName}`, ids);
    return new Map(rows.map(({ id, data }) => [id, data]));
  }

  return {
    readIndexRows: (keys) => readBlobs('index_rows', keys),

    async readGames(ids) {
      const blocks = await readBlobs('game_blocks', ids.map(getBlockId));
      return ids
        .filter((id) => blocks.has(getBlockId(id)))
        .map((id) => ({ id, bytes: readBlockGame(blocks.get(getBlockId(id)), id) }))
        .filter(({ bytes }) => bytes !== null);
    },

    readLabels: async ({ nameIds, eventIds }) => ({
      names: await selectByIds('id, name, fideId FROM names', nameIds),
      events: await selectByIds('id, name, site FROM events', eventIds),
    }),

    async findEventIds(patterns) {
      const condition = joinConditions(patterns.map((pattern) => ['searchText LIKE ?', pattern]));
      return (await select('id FROM events', condition)).map(({ id }) => id);
    },
  };
}

/** Unlike a join, IN visits the players in id order, and so reads each of their pages once. */
function buildKeyCondition({ keys, keyPrefix }) {
  const [condition, ...params] = keys
    ? isInList('key', keys)
    : ['key BETWEEN ? AND ?', keyPrefix, `${keyPrefix}~`];
  return [`id IN (SELECT playerId FROM player_keys WHERE ${condition})`, ...params];
}

/** instr is used because SQLite's LIKE ignores case, which tells a name from a federation. */
function buildProbeCondition({ keys, keyPrefix, termGroups, isStrongOnly }) {
  return joinConditions([
    // SQLite uses a partial index only for the literal of its definition.
    isStrongOnly
      ? [`strength >= ${STRONG_RATING} AND instr(searchTerms, ?)`, ` ${keyPrefix}`]
      : buildKeyCondition({ keys, keyPrefix }),
    ...termGroups.map((terms) =>
      joinConditions(
        terms.map((term) => ['instr(searchTerms, ?)', term]),
        'OR',
      ),
    ),
  ]);
}

function buildTitleCondition(title) {
  if (title === NO_TITLE) return ['title IS NULL'];
  return ['title IS NOT NULL AND ? IN (title, womensTitle)', title];
}

export function createSqlitePlayerStore(database) {
  const select = createSelect(database);
  const selectPlayers = (ids) => select('* FROM players', isInList('id', ids));

  async function addGameNames(records) {
    const listNameIds = ({ nameIds }) => JSON.parse(nameIds ?? '[]');
    const rows = await select('id, name FROM names', isInList('id', records.flatMap(listNameIds)));
    const nameById = new Map(rows.map(({ id, name }) => [id, name]));
    return records.map((record) => ({
      ...record,
      gameNames: listNameIds(record).map((id) => nameById.get(id)),
    }));
  }

  async function readJsonColumn(playerId, column) {
    const [record] = await selectPlayers([playerId]);
    return JSON.parse(record?.[column] ?? '[]');
  }

  return {
    readPlayers: async (ids) => addGameNames(await selectPlayers(ids)),

    async findPlayers(probes) {
      const recordById = new Map();
      for (const probe of probes) {
        const records = await select(
          '* FROM players',
          buildProbeCondition(probe),
          `ORDER BY strength DESC LIMIT ${PROBE_LIMIT}`,
        );
        for (const record of records) recordById.set(record.id, record);
      }
      return addGameNames([...recordById.values()]);
    },

    listPlayers({ federations, title, offset, limit }) {
      // The unary plus makes SQLite choose the smaller index, that of titled players.
      const federationColumn = title && title !== NO_TITLE ? '+federation' : 'federation';
      const condition = joinConditions([
        federations && isInList(federationColumn, federations),
        !title && !federations && ['title IS NOT NULL'],
        title && buildTitleCondition(title),
      ]);
      return select(
        '* FROM players',
        [...condition, limit, offset],
        'ORDER BY strength DESC, id DESC LIMIT ? OFFSET ?',
      );
    },

    readNameIds: (playerId) => readJsonColumn(playerId, 'nameIds'),
    readPublicLinks: (playerId) => readJsonColumn(playerId, 'links'),
  };
}
