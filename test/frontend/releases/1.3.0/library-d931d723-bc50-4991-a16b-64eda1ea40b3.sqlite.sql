CREATE TABLE applied_migrations (id TEXT PRIMARY KEY);
INSERT INTO applied_migrations VALUES ('library');
INSERT INTO applied_migrations VALUES ('stagedEdits');
INSERT INTO applied_migrations VALUES ('importsAndCheckpoints');
INSERT INTO applied_migrations VALUES ('unsavedImports');
INSERT INTO applied_migrations VALUES ('gameChangeIndex');
CREATE TABLE state (
        lastEditSequence INTEGER NOT NULL DEFAULT 0,
        nextIndexEntry INTEGER NOT NULL DEFAULT 0,
        syncCursor TEXT NOT NULL DEFAULT '',
        isListingAll INTEGER NOT NULL DEFAULT 0,
        clockOffsetMs INTEGER NOT NULL DEFAULT 0,
        lastSyncedAt INTEGER,
        declinedGuestSequence INTEGER, checkpoint TEXT NOT NULL DEFAULT '', hasUnfetchedChanges INTEGER NOT NULL DEFAULT 0);
INSERT INTO state VALUES (5, 2049, '6', 0, -26130898180, 1799620498182, NULL, '6-1773489600000', 0);
CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  deleted INTEGER NOT NULL DEFAULT 0,
  deletionId TEXT,
  fieldsUpdatedAt INTEGER NOT NULL,
  editSequence INTEGER,
  changedAt TEXT NOT NULL DEFAULT '{}',
  refusal TEXT,
  isUnconfirmed INTEGER NOT NULL DEFAULT 0, parentId TEXT, name TEXT NOT NULL, importId TEXT);
INSERT INTO folders VALUES ('aad2enByXxbhP7F5TeVlX', 0, NULL, 1773489660000, NULL, '{}', NULL, 0, NULL, 'Openings', NULL);
CREATE TABLE files (
  id TEXT PRIMARY KEY,
  deleted INTEGER NOT NULL DEFAULT 0,
  deletionId TEXT,
  fieldsUpdatedAt INTEGER NOT NULL,
  editSequence INTEGER,
  changedAt TEXT NOT NULL DEFAULT '{}',
  refusal TEXT,
  isUnconfirmed INTEGER NOT NULL DEFAULT 0, folderId TEXT, name TEXT NOT NULL, repertoireColor TEXT, importId TEXT);
INSERT INTO files VALUES ('owifTdn0t0ITzO6knWETk', 0, NULL, 1773489660000, NULL, '{}', NULL, 0, 'aad2enByXxbhP7F5TeVlX', 'White', 'white', NULL);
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
        pgn TEXT NOT NULL, importId TEXT);
INSERT INTO games VALUES ('4E7jorgXPbXmJjQHr8Fo4-0', 0, NULL, 1773489660000, NULL, '{}', NULL, 0, 'owifTdn0t0ITzO6knWETk', 1, NULL, 1773489660000, 0, 5, 0, 2047, 370, '', '', NULL, NULL, '', '', '*', 'C20', 'King''s Pawn Game', 2, 0, '', '', '   c20 king''s pawn game  ', '{"startFen":"rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1","moves":["e2e4","e7e5"],"evaluations":[{"scoreCp":20,"mate":null,"pv":[],"pass":1},{"scoreCp":20,"mate":null,"pv":[],"pass":1},{"scoreCp":20,"mate":null,"pv":[],"pass":1}]}', '[Event "?"]
[Site "?"]
[Date "????.??.??"]
[Round "?"]
[White "?"]
[Black "?"]
[Result "*"]

1. e4 {main} 1... e5 (1... c5) *

', NULL);
INSERT INTO games VALUES ('4E7jorgXPbXmJjQHr8Fo4-1', 0, NULL, 1773489660000, 5, '{}', NULL, 0, 'owifTdn0t0ITzO6knWETk', 2, NULL, 1773489660001, 1, 3, 1, 2048, 114, '', '', NULL, NULL, '', '', '*', 'B20', 'Sicilian Defense', 2, 0, '', '', '   b20 sicilian defense  ', NULL, '[Event "?"]
[Site "?"]
[Date "????.??.??"]
[Round "?"]
[White "?"]
[Black "?"]
[Result "*"]

1. e4 c5 {unsent} *

', NULL);
CREATE TABLE fileTotals (fileId TEXT PRIMARY KEY, gameCount INTEGER, sizeBytes INTEGER);
INSERT INTO fileTotals VALUES ('owifTdn0t0ITzO6knWETk', 2, 484);
CREATE TABLE positionEntries (entry INTEGER PRIMARY KEY, positionKeys BLOB NOT NULL);
INSERT INTO positionEntries VALUES (2048, X'DE182DF79D0A1715EBF05F75');
CREATE TABLE positionBuckets (
        bucket INTEGER, segment INTEGER, postings BLOB NOT NULL, PRIMARY KEY (bucket, segment));
INSERT INTO positionBuckets VALUES (84, 0, X'FFEF54B8');
INSERT INTO positionBuckets VALUES (469, 0, X'FF5F87FF');
INSERT INTO positionBuckets VALUES (972, 0, X'FF277D73');
INSERT INTO positionBuckets VALUES (988, 0, X'FFF7C668');
CREATE TABLE stagedEdits (sequence INTEGER PRIMARY KEY);
CREATE TABLE unsavedImports (importId TEXT PRIMARY KEY, isAbandoned INTEGER NOT NULL);
CREATE INDEX gamesByFile ON games (fileId, sortKey, id);
CREATE INDEX gamesByEntry ON games (indexEntry);
CREATE INDEX gamesByWhite ON games (whiteKey);
CREATE INDEX gamesByBlack ON games (blackKey);
CREATE INDEX editedGames ON games (refusal, editSequence) WHERE editSequence IS NOT NULL;
CREATE INDEX conflictGames ON games (conflictOf) WHERE conflictOf IS NOT NULL;
CREATE INDEX deletedGames ON games (deletionId) WHERE deleted;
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
CREATE TRIGGER countInsertedGame AFTER INSERT ON games
        WHEN NOT EXISTS (SELECT 1 FROM stagedEdits WHERE sequence = new.editSequence)
        BEGIN 
  INSERT INTO fileTotals (fileId, gameCount, sizeBytes)
  SELECT new.fileId, +(new.conflictOf IS NULL), +new.sizeBytes WHERE NOT new.deleted
  ON CONFLICT (fileId) DO UPDATE
  SET gameCount = gameCount + excluded.gameCount, sizeBytes = sizeBytes + excluded.sizeBytes; END;
CREATE INDEX importedGames ON games (importId, deleted, sizeBytes) WHERE importId IS NOT NULL;
CREATE INDEX gamesByChange ON games (fileId, MAX(updatedAt, fieldsUpdatedAt));
