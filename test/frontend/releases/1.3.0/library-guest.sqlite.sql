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
INSERT INTO state VALUES (2, 1, '', 0, 0, NULL, NULL, '', 1);
CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  deleted INTEGER NOT NULL DEFAULT 0,
  deletionId TEXT,
  fieldsUpdatedAt INTEGER NOT NULL,
  editSequence INTEGER,
  changedAt TEXT NOT NULL DEFAULT '{}',
  refusal TEXT,
  isUnconfirmed INTEGER NOT NULL DEFAULT 0, parentId TEXT, name TEXT NOT NULL, importId TEXT);
CREATE TABLE files (
  id TEXT PRIMARY KEY,
  deleted INTEGER NOT NULL DEFAULT 0,
  deletionId TEXT,
  fieldsUpdatedAt INTEGER NOT NULL,
  editSequence INTEGER,
  changedAt TEXT NOT NULL DEFAULT '{}',
  refusal TEXT,
  isUnconfirmed INTEGER NOT NULL DEFAULT 0, folderId TEXT, name TEXT NOT NULL, repertoireColor TEXT, importId TEXT);
INSERT INTO files VALUES ('F0Cd1SRpxx24u6UQgZvcN', 0, NULL, 1799620497900, 2, '{"name":1799620497900,"folderId":1799620497900,"repertoireColor":1799620497900,"deleted":1799620497900}', NULL, 0, NULL, 'Guest', NULL, 'PkSK1ln72NbyQYpkdw-An');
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
INSERT INTO games VALUES ('5KTY46m34S-OFH3M1mS11-0', 0, NULL, 1799620497898, 1, '{"fileId":1799620497898,"sortKey":1799620497898,"review":1799620497898}', NULL, 0, 'F0Cd1SRpxx24u6UQgZvcN', 1, NULL, 1799620497898, 1, 0, 0, 0, 102, '', '', NULL, NULL, '', '', '*', 'A01', 'Nimzo-Larsen Attack', 1, 0, '', '', '   a01 nimzo-larsen attack  ', NULL, '[Event "?"]
[Site "?"]
[Date "????.??.??"]
[Round "?"]
[White "?"]
[Black "?"]
[Result "*"]

1. b3 *

', 'PkSK1ln72NbyQYpkdw-An');
CREATE TABLE fileTotals (fileId TEXT PRIMARY KEY, gameCount INTEGER, sizeBytes INTEGER);
INSERT INTO fileTotals VALUES ('F0Cd1SRpxx24u6UQgZvcN', 1, 102);
CREATE TABLE positionEntries (entry INTEGER PRIMARY KEY, positionKeys BLOB NOT NULL);
INSERT INTO positionEntries VALUES (0, X'DE182DF71379FD29');
CREATE TABLE positionBuckets (
        bucket INTEGER, segment INTEGER, postings BLOB NOT NULL, PRIMARY KEY (bucket, segment));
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
