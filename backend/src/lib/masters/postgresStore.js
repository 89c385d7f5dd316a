// The master reader's store on PostgreSQL. `connection` is a pool or a client.
// These are the server's hottest queries, so they are prepared statements that bypass Drizzle.
import { GAMES_PER_BLOCK } from '@rookscout/core/masters/pack/packFormat.js';

// The sub-select hides the array from the planner, which then keeps one generic plan instead of
// planning each call.
const matchIds = (parameter, type) => `id = ANY((SELECT ${parameter}::${type}[])::${type}[])`;

const SELECT_INDEX_ROWS = `SELECT id::float8, data FROM master_index WHERE ${matchIds('$1', 'bigint')}`;
const SELECT_GAMES = `
  SELECT game_id, (
    SELECT games[game_id % ${GAMES_PER_BLOCK}] FROM master_games WHERE id = game_id / ${GAMES_PER_BLOCK}
  ) FROM unnest((SELECT $1::int[])) AS game_id`;
const SELECT_LABELS = `
  SELECT id, name, fide_id, NULL AS site FROM master_names WHERE ${matchIds('$1', 'int')}
  UNION ALL
  SELECT id, name, NULL, site FROM master_events WHERE ${matchIds('$2', 'int')}`;

export function createPostgresStore(connection) {
  async function selectRows(name, text, idLists) {
    if (idLists.every((ids) => ids.length === 0)) return [];
    const values = idLists.map((ids) => `{${ids.join()}}`);
    return (await connection.query({ name, text, values, rowMode: 'array' })).rows;
  }

  return {
    async readIndexRows(keys) {
      return new Map(await selectRows('select_master_index', SELECT_INDEX_ROWS, [keys]));
    },

    async readGames(ids) {
      const rows = await selectRows('select_master_games', SELECT_GAMES, [ids]);
      return rows.filter(([, bytes]) => bytes !== null).map(([id, bytes]) => ({ id, bytes }));
    },

    async readLabels({ nameIds, eventIds }) {
      const rows = await selectRows('select_master_labels', SELECT_LABELS, [nameIds, eventIds]);
      const labels = { names: [], events: [] };
      for (const [id, name, fideId, site] of rows) {
        if (site === null) labels.names.push({ id, name, fideId });
        else labels.events.push({ id, name, site });
      }
      return labels;
    },

    async findEventIds(patterns) {
      const text = 'SELECT id FROM master_events WHERE search_text LIKE ALL($1)';
      return (await connection.query(text, [patterns])).rows.map(({ id }) => id);
    },
  };
}
