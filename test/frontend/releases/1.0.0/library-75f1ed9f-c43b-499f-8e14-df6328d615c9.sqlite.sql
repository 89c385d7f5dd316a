CREATE TABLE applied_migrations (id TEXT PRIMARY KEY);
INSERT INTO applied_migrations VALUES ('library');
CREATE TABLE state (
        lastEditSequence INTEGER NOT NULL DEFAULT 0,
        nextIndexEntry INTEGER NOT NULL DEFAULT 0,
        syncCursor TEXT NOT NULL DEFAULT '',
        isListingAll INTEGER NOT NULL DEFAULT 0,
        clockOffsetMs INTEGER NOT NULL DEFAULT 0,
        lastSyncedAt INTEGER,
        declinedGuestSequence INTEGER);
INSERT INTO state VALUES (4, 2049, '6', 0, -25930129213, 1799419729214, NULL);
CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  deleted INTEGER NOT NULL DEFAULT 0,
  deletionId TEXT,
  fieldsUpdatedAt INTEGER NOT NULL,
  editSequence INTEGER,
  changedAt TEXT NOT NULL DEFAULT '{}',
  refusal TEXT,
  isUnconfirmed INTEGER NOT NULL DEFAULT 0, parentId TEXT, name TEXT NOT NULL);
INSERT INTO folders VALUES ('aqYmnYCIMVS-ZmxUQfGd5', 0, NULL, 1773489660000, NULL, '{}', NULL, 0, NULL, 'Openings');
CREATE TABLE files (
  id TEXT PRIMARY KEY,
  deleted INTEGER NOT NULL DEFAULT 0,
  deletionId TEXT,
  fieldsUpdatedAt INTEGER NOT NULL,
  editSequence INTEGER,
  changedAt TEXT NOT NULL DEFAULT '{}',
  refusal TEXT,
  isUnconfirmed INTEGER NOT NULL DEFAULT 0, folderId TEXT, name TEXT NOT NULL, repertoireColor TEXT);
INSERT INTO files VALUES ('0AW8FRffQ9Au7wRJqIswx', 0, NULL, 1773489660000, NULL, '{}', NULL, 0, 'aqYmnYCIMVS-ZmxUQfGd5', 'White', 'white');
CREATE TABLE games (
  id TEXT PRIMARY KEY,
  deleted INTEGER NOT NULL DEFAULT 0,
  deletionId TEXT,
  fieldsUpdatedAt INTEGER NOT NULL,
  editSequence INTEGER,
  changedAt TEXT NOT NULL DEFAULT '{}',
  refusal TEXT,
  isUnconfirmed INTEGER NOT NULL DEFAULT 0,
        fileId TEXT NOT NULL,
        sortKey INTEGER NOT NULL,
        conflictOf TEXT,
        updatedAt INTEGER NOT NULL,
        isPgnEdited INTEGER NOT NULL DEFAULT 0,
        revision INTEGER NOT NULL DEFAULT 0,
        version INTEGER NOT NULL DEFAULT 0,
        indexEntry INTEGER,
        sizeBytes INTEGER NOT NULL,
        white TEXT, black TEXT, whiteElo INTEGER, blackElo INTEGER, event TEXT, date TEXT,
        result TEXT, eco TEXT, opening TEXT, plyCount INTEGER, isFlagged INTEGER,
        whiteKey TEXT, blackKey TEXT, searchText TEXT,
        review TEXT,
        pgn TEXT NOT NULL);
INSERT INTO games VALUES ('vaHblYnBGQvR_nyqK4CUb-0', 0, NULL, 1773489660000, NULL, '{}', NULL, 0, '0AW8FRffQ9Au7wRJqIswx', 1, NULL, 1773489660000, 0, 5, 0, 2047, 370, '', '', NULL, NULL, '', '', '*', 'C20', 'King''s Pawn Game', 2, 0, '', '', '   c20 king''s pawn game ', '{"startFen":"rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1","moves":["e2e4","e7e5"],"evaluations":[{"scoreCp":20,"mate":null,"pv":[],"pass":1},{"scoreCp":20,"mate":null,"pv":[],"pass":1},{"scoreCp":20,"mate":null,"pv":[],"pass":1}]}', '[Event "?"]
[Site "?"]
[Date "????.??.??"]
[Round "?"]
[White "?"]
[Black "?"]
[Result "*"]

1. e4 {main} 1... e5 (1... c5) *

');
INSERT INTO games VALUES ('vaHblYnBGQvR_nyqK4CUb-1', 0, NULL, 1773489660000, 4, '{}', NULL, 0, '0AW8FRffQ9Au7wRJqIswx', 2, NULL, 1773489660001, 1, 3, 1, 2048, 114, '', '', NULL, NULL, '', '', '*', 'B20', 'Sicilian Defense', 2, 0, '', '', '   b20 sicilian defense ', NULL, '[Event "?"]
[Site "?"]
[Date "????.??.??"]
[Round "?"]
[White "?"]
[Black "?"]
[Result "*"]

1. e4 c5 {unsent} *

');
CREATE TABLE fileTotals (fileId TEXT PRIMARY KEY, gameCount INTEGER, sizeBytes INTEGER);
INSERT INTO fileTotals VALUES ('0AW8FRffQ9Au7wRJqIswx', 2, 484);
CREATE TABLE positionEntries (entry INTEGER PRIMARY KEY, positionKeys BLOB NOT NULL);
INSERT INTO positionEntries VALUES (2048, X'DE182DF79D0A1715EBF05F75');
CREATE TABLE positionBuckets (
        bucket INTEGER, segment INTEGER, postings BLOB NOT NULL, PRIMARY KEY (bucket, segment));
INSERT INTO positionBuckets VALUES (84, 0, X'FFEF54B8');
INSERT INTO positionBuckets VALUES (469, 0, X'FF5F87FF');
INSERT INTO positionBuckets VALUES (972, 0, X'FF277D73');
INSERT INTO positionBuckets VALUES (988, 0, X'FFF7C668');
CREATE INDEX gamesByFile ON games (fileId, sortKey, id);
CREATE INDEX gamesByEntry ON games (indexEntry);
CREATE INDEX gamesByWhite ON games (whiteKey);
CREATE INDEX gamesByBlack ON games (blackKey);
CREATE INDEX editedGames ON games (refusal, editSequence) WHERE editSequence IS NOT NULL;
CREATE INDEX conflictGames ON games (conflictOf) WHERE conflictOf IS NOT NULL;
CREATE INDEX deletedGames ON games (deletionId) WHERE deleted;
CREATE TRIGGER countInsertedGame AFTER INSERT ON games
        BEGIN 
  INSERT INTO fileTotals (fileId, gameCount, sizeBytes)
  SELECT new.fileId, +(new.conflictOf IS NULL), +new.sizeBytes WHERE NOT new.deleted
  ON CONFLICT (fileId) DO UPDATE
  SET gameCount = gameCount + excluded.gameCount, sizeBytes = sizeBytes + excluded.sizeBytes; END;
CREATE TRIGGER countUpdatedGame AFTER UPDATE OF fileId, sizeBytes, deleted, conflictOf ON games
        BEGIN 
  INSERT INTO fileTotals (fileId, gameCount, sizeBytes)
  SELECT old.fileId, -(old.conflictOf IS NULL), -old.sizeBytes WHERE NOT old.deleted
  ON CONFLICT (fileId) DO UPDATE
  SET gameCount = gameCount + excluded.gameCount, sizeBytes = sizeBytes + excluded.sizeBytes; 
  INSERT INTO fileTotals (fileId, gameCount, sizeBytes)
  SELECT new.fileId, +(new.conflictOf IS NULL), +new.sizeBytes WHERE NOT new.deleted
  ON CONFLICT (fileId) DO UPDATE
  SET gameCount = gameCount + excluded.gameCount, sizeBytes = sizeBytes + excluded.sizeBytes; END;
