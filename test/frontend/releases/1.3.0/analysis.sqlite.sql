CREATE TABLE applied_migrations (id TEXT PRIMARY KEY);
INSERT INTO applied_migrations VALUES ('create_analyses');
CREATE TABLE analyses (
        id TEXT PRIMARY KEY,
        owner_id TEXT,
        library_game_id TEXT,
        is_draft INTEGER NOT NULL,
        view TEXT NOT NULL,
        updated_at INTEGER NOT NULL
      );
INSERT INTO analyses VALUES ('draft', 'd931d723-bc50-4991-a16b-64eda1ea40b3', NULL, 1, '{"headers":{},"fen":"rnbqkbnr/pppppppp/8/8/8/5N2/PPPPPPPP/RNBQKB1R b KQkq - 1 1","lastMove":"g1f3","moveText":"1. Nf3","path":[0],"orientation":"black"}', 1799620498185);
CREATE TABLE analysis_games (
        analysis_id TEXT PRIMARY KEY REFERENCES analyses ON DELETE CASCADE,
        pgn TEXT NOT NULL
      );
INSERT INTO analysis_games VALUES ('draft', '[Event "?"]
[Site "?"]
[Date "????.??.??"]
[Round "?"]
[White "?"]
[Black "?"]
[Result "*"]

1. Nf3 {draft} *

');
