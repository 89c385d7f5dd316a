import { withMigrations } from '../migrateDatabase.js';

const MIGRATIONS = [
  {
    id: 'create-engine-tables',
    statements: [
      // `lines` is JSON, `[{ scoreCp, mate, pv }]`. A write takes a new `id`, so ids order by age.
      `CREATE TABLE engine_evals (
        id INTEGER PRIMARY KEY,
        fen_key TEXT NOT NULL,
        variant TEXT NOT NULL,
        multi_pv INTEGER NOT NULL,
        depth INTEGER NOT NULL,
        nodes INTEGER NOT NULL,
        source TEXT NOT NULL,
        lines TEXT NOT NULL,
        UNIQUE (fen_key, variant, multi_pv)
      )`,
      `CREATE TABLE reviews (
        id INTEGER PRIMARY KEY,
        line_key TEXT NOT NULL UNIQUE,
        owner_id TEXT,
        review TEXT NOT NULL
      )`,
    ],
  },
];

export function openEngineDatabase({ openDatabase }) {
  return withMigrations(openDatabase('engine.sqlite'), MIGRATIONS);
}
