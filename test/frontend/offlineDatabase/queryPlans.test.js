// A test database is too small to be slow, so these tests read SQLite's query plans.
import { PACK_SCHEMA } from '../../../frontend/src/services/offlineDatabase/packSchema.js';
import { createSqlitePlayerStore } from '../../../frontend/src/services/offlineDatabase/sqliteStores.js';
import { openTestDatabase } from '../../support/openTestDatabase.js';

async function explainQueries(operation) {
  const database = openTestDatabase();
  for (const statement of PACK_SCHEMA) await database.execute(statement);
  const steps = [];
  async function execute(sql, params) {
    const { rows } = await database.execute(`EXPLAIN QUERY PLAN ${sql}`, params);
    steps.push(...rows.map(({ detail }) => detail));
    return { rows: [] };
  }
  await operation(createSqlitePlayerStore({ execute }));
  return steps.join('\n');
}

test('a short prefix reads the index of strong players', async () => {
  const probe = { keyPrefix: 's', termGroups: [], isStrongOnly: true };
  expect(await explainQueries((store) => store.findPlayers([probe]))).toMatch(/strong_players/);
});

test('any other prefix lists its ids before it reads their players', async () => {
  const probe = { keyPrefix: 'mar', termGroups: [] };
  expect(await explainQueries((store) => store.findPlayers([probe]))).toMatch(
    /LIST SUBQUERY \d+\nSEARCH player_keys/,
  );
});

test("a federation's title holders come from the index of titled players", async () => {
  const filters = { federations: ['NOR'], title: 'WCM', offset: 0, limit: 40 };
  expect(await explainQueries((store) => store.listPlayers(filters))).toMatch(/title_holders/);
});
