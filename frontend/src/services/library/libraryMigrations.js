// The schema of a library on the device. Columns are named as the code names the fields.

// A row with an `editSequence` has an edit that the server has not acknowledged. `changedAt` holds
// the time of each field that the edit changed, and `refusal` the server's reason for refusing it.
// `isUnconfirmed` marks the rows that a full listing has not mentioned yet.
const SYNC_COLUMNS = `
  id TEXT PRIMARY KEY,
  deleted INTEGER NOT NULL DEFAULT 0,
  deletionId TEXT,
  fieldsUpdatedAt INTEGER NOT NULL,
  editSequence INTEGER,
  changedAt TEXT NOT NULL DEFAULT '{}',
  refusal TEXT,
  isUnconfirmed INTEGER NOT NULL DEFAULT 0`;

const addToFileTotals = (game, sign) => `
  INSERT INTO fileTotals (fileId, gameCount, sizeBytes)
  SELECT ${game}.fileId, ${sign}(${game}.conflictOf IS NULL), ${sign}${game}.sizeBytes WHERE NOT ${game}.deleted
  ON CONFLICT (fileId) DO UPDATE
  SET gameCount = gameCount + excluded.gameCount, sizeBytes = sizeBytes + excluded.sizeBytes;`;

export const LIBRARY_MIGRATIONS = [
  {
    id: 'library',
    statements: [
      `CREATE TABLE state (
        lastEditSequence INTEGER NOT NULL DEFAULT 0,
        nextIndexEntry INTEGER NOT NULL DEFAULT 0,
        syncCursor TEXT NOT NULL DEFAULT '',
        isListingAll INTEGER NOT NULL DEFAULT 0,
        clockOffsetMs INTEGER NOT NULL DEFAULT 0,
        lastSyncedAt INTEGER,
        declinedGuestSequence INTEGER)`,
      'INSERT INTO state DEFAULT VALUES',
      `CREATE TABLE folders (${SYNC_COLUMNS}, parentId TEXT, name TEXT NOT NULL)`,
      `CREATE TABLE files (${SYNC_COLUMNS}, folderId TEXT, name TEXT NOT NULL, repertoireColor TEXT)`,
      // `revision` is the server's, on which an edit is based. `version` counts the changes of
      // the PGN on this device. The long columns come last, so lists skip them.
      `CREATE TABLE games (${SYNC_COLUMNS},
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
        pgn TEXT NOT NULL)`,
      'CREATE INDEX gamesByFile ON games (fileId, sortKey, id)',
      'CREATE INDEX gamesByEntry ON games (indexEntry)',
      'CREATE INDEX gamesByWhite ON games (whiteKey)',
      'CREATE INDEX gamesByBlack ON games (blackKey)',
      'CREATE INDEX editedGames ON games (refusal, editSequence) WHERE editSequence IS NOT NULL',
      'CREATE INDEX conflictGames ON games (conflictOf) WHERE conflictOf IS NOT NULL',
      'CREATE INDEX deletedGames ON games (deletionId) WHERE deleted',
      // Apart from `files`, because sync may deliver a game before its file.
      'CREATE TABLE fileTotals (fileId TEXT PRIMARY KEY, gameCount INTEGER, sizeBytes INTEGER)',
      `CREATE TRIGGER countInsertedGame AFTER INSERT ON games
        BEGIN ${addToFileTotals('new', '+')} END`,
      `CREATE TRIGGER countUpdatedGame AFTER UPDATE OF fileId, sizeBytes, deleted, conflictOf ON games
        BEGIN ${addToFileTotals('old', '-')} ${addToFileTotals('new', '+')} END`,
      'CREATE TABLE positionEntries (entry INTEGER PRIMARY KEY, positionKeys BLOB NOT NULL)',
      `CREATE TABLE positionBuckets (
        bucket INTEGER, segment INTEGER, postings BLOB NOT NULL, PRIMARY KEY (bucket, segment))`,
    ],
  },
  {
    id: 'stagedEdits',
    statements: [
      // Imports that are being written. Their games are not listed, counted or sent yet.
      'CREATE TABLE stagedEdits (sequence INTEGER PRIMARY KEY)',
      'DROP TRIGGER countInsertedGame',
      `CREATE TRIGGER countInsertedGame AFTER INSERT ON games
        WHEN NOT EXISTS (SELECT 1 FROM stagedEdits WHERE sequence = new.editSequence)
        BEGIN ${addToFileTotals('new', '+')} END`,
    ],
  },
  {
    id: 'importsAndCheckpoints',
    statements: [
      // The import that added a row, until the server has stored that row.
      'ALTER TABLE folders ADD COLUMN importId TEXT',
      'ALTER TABLE files ADD COLUMN importId TEXT',
      'ALTER TABLE games ADD COLUMN importId TEXT',
      'CREATE INDEX importedGames ON games (importId, deleted, sizeBytes) WHERE importId IS NOT NULL',
      "ALTER TABLE state ADD COLUMN checkpoint TEXT NOT NULL DEFAULT ''",
      'ALTER TABLE state ADD COLUMN hasUnfetchedChanges INTEGER NOT NULL DEFAULT 0',
      'UPDATE state SET hasUnfetchedChanges = lastSyncedAt IS NULL',
    ],
  },
  {
    id: 'unsavedImports',
    statements: [
      'CREATE TABLE unsavedImports (importId TEXT PRIMARY KEY, isAbandoned INTEGER NOT NULL)',
    ],
  },
  {
    id: 'gameChangeIndex',
    statements: ['CREATE INDEX gamesByChange ON games (fileId, MAX(updatedAt, fieldsUpdatedAt))'],
  },
];
