CREATE TABLE applied_migrations (id TEXT PRIMARY KEY);
INSERT INTO applied_migrations VALUES ('create-engine-tables');
INSERT INTO applied_migrations VALUES ('add-best-line-columns');
CREATE TABLE engine_evals (
        id INTEGER PRIMARY KEY,
        fen_key TEXT NOT NULL,
        variant TEXT NOT NULL,
        multi_pv INTEGER NOT NULL,
        depth INTEGER NOT NULL,
        nodes INTEGER NOT NULL,
        source TEXT NOT NULL,
        other_lines TEXT NOT NULL, score_cp INTEGER, mate INTEGER, pv TEXT NOT NULL DEFAULT '[]',
        UNIQUE (fen_key, variant, multi_pv)
      );
INSERT INTO engine_evals VALUES (1, 'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq -', 'standard', 1, 22, 1000, 'local', '[]', 20, NULL, '["e2e4"]');
CREATE TABLE reviews (
        id INTEGER PRIMARY KEY,
        line_key TEXT NOT NULL UNIQUE,
        owner_id TEXT,
        review TEXT NOT NULL
      );
INSERT INTO reviews VALUES (1, 'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1 g1f3', 'd931d723-bc50-4991-a16b-64eda1ea40b3', '{"startFen":"rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1","moves":["g1f3"],"evaluations":[{"scoreCp":20,"mate":null,"pv":[],"pass":1},{"scoreCp":20,"mate":null,"pv":[],"pass":1}]}');
