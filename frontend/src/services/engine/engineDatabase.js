import { withMigrations } from '../migrateDatabase.js';

const MIGRATIONS = [
  {
    id: 'create-engine-tables',
    statements: [
      // A write takes a new `id`, so ids order by age.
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
  {
    id: 'add-best-line-columns',
    statements: [
      'ALTER TABLE engine_evals ADD COLUMN score_cp INTEGER',
      'ALTER TABLE engine_evals ADD COLUMN mate INTEGER',
      "ALTER TABLE engine_evals ADD COLUMN pv TEXT NOT NULL DEFAULT '[]'",
      `UPDATE engine_evals SET
        score_cp = lines ->> '$[0].scoreCp', mate = lines ->> '$[0].mate', pv = lines -> '$[0].pv',
        lines = json_remove(lines, '$[0]')`,
      'ALTER TABLE engine_evals RENAME COLUMN lines TO other_lines',
    ],
  },
];

export function openEngineDatabase({ openDatabase }) {
  return withMigrations(openDatabase('engine.sqlite'), MIGRATIONS);
}
