// Users' folders, files and games. Ids are made on devices, so they are unique only within a user.
// Times are milliseconds since the Unix epoch, as in core/src/contracts/library.js.
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { bytea } from '../columns.js';
import { referenceUser } from './accounts.js';

const bigNumber = () => bigint({ mode: 'number' });

const syncedColumns = () => ({
  userId: referenceUser(),
  id: text().notNull(),
  changeNumber: bigNumber().notNull(),
  fieldTimes: jsonb().notNull(),
  deleted: boolean().notNull(),
  // By the server's clock, so that a tombstone lasts its full time whatever a device claims.
  deletedAt: bigNumber(),
});

const syncedIndexes = (table, tableName) => [
  primaryKey({ columns: [table.userId, table.id] }),
  index(`${tableName}_changes`).on(table.userId, table.changeNumber),
  index(`${tableName}_tombstones`).on(table.deletedAt).where(isNotNull(table.deletedAt)),
];

// Every write locks this row first, so one user's change numbers commit in order.
export const libraries = pgTable('libraries', {
  userId: referenceUser().primaryKey(),
  changeNumber: bigNumber().notNull().default(0),
  // The time of the last commit. Each is later than the one before.
  committedAt: bigNumber().notNull().default(0),
  // The newest purged tombstone. A device whose cursor is older has missed a deletion.
  purgedChangeNumber: bigNumber().notNull().default(0),
  nextIndexEntry: integer().notNull().default(0),
});

// The history against which checkpoints are verified: see backend/src/lib/library/checkpoints.js.
export const libraryCommits = pgTable(
  'library_commits',
  {
    userId: referenceUser(),
    firstChangeNumber: bigNumber().notNull(),
    committedAt: bigNumber().notNull(),
    expiresAt: bigNumber(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.firstChangeNumber] }),
    index('library_commits_expiry').on(table.expiresAt).where(isNotNull(table.expiresAt)),
  ],
);

export const libraryFolders = pgTable(
  'library_folders',
  { ...syncedColumns(), parentId: text(), name: text().notNull() },
  (table) => syncedIndexes(table, 'library_folders'),
);

export const libraryFiles = pgTable(
  'library_files',
  {
    ...syncedColumns(),
    folderId: text(),
    name: text().notNull(),
    repertoireColor: text(),
    gameCount: integer().notNull(),
    sizeBytes: bigNumber().notNull(),
  },
  (table) => syncedIndexes(table, 'library_files'),
);

export const libraryGames = pgTable(
  'library_games',
  {
    ...syncedColumns(),
    fileId: text(),
    sortKey: bigNumber().notNull(),
    conflictOf: text(),
    revision: bigNumber().notNull(),
    updatedAt: bigNumber().notNull(),
    writerId: text(),
    writerSequence: bigNumber(),
    indexEntry: integer(),
    sizeBytes: integer().notNull(),
    review: text(),
    pgn: text(),
  },
  (table) => [
    ...syncedIndexes(table, 'library_games'),
    index('library_games_by_file').on(table.userId, table.fileId, table.sortKey, table.id),
    index('library_games_conflicts')
      .on(table.userId, table.conflictOf)
      .where(isNotNull(table.conflictOf)),
    index('library_games_by_entry').on(table.userId, table.indexEntry),
  ],
);

// The two parts of the position index: see core/src/library/positionIndex.js.
export const positionEntries = pgTable(
  'position_entries',
  { userId: referenceUser(), entry: integer().notNull(), positionKeys: bytea().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.entry] })],
);

export const positionBuckets = pgTable(
  'position_buckets',
  {
    userId: referenceUser(),
    bucket: smallint().notNull(),
    segment: integer().notNull(),
    postings: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.bucket, table.segment] })],
);

export const libraryImports = pgTable(
  'library_imports',
  {
    userId: referenceUser(),
    id: text().notNull(),
    reply: json().notNull(),
    createdAt: bigNumber().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

// Storage held for imports that devices upload in parts: see core/src/library/importRules.js.
export const importReservations = pgTable(
  'import_reservations',
  {
    userId: referenceUser(),
    id: text().notNull(),
    sizeBytes: bigNumber().notNull(),
    isStarted: boolean().notNull(),
    expiresAt: bigNumber().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
