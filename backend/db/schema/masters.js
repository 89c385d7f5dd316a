// The master database. docs/master-database.md describes the blobs.
import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { bytea } from '../columns.js';

// A row is a block of games with consecutive ids: see lib/masters/gameBlocks.js.
export const masterGames = pgTable('master_games', {
  id: integer().primaryKey(),
  games: bytea().array().notNull(),
});

export const masterIndex = pgTable('master_index', {
  id: bigint({ mode: 'number' }).primaryKey(),
  data: bytea().notNull(),
});

// One row per name as written and FIDE id. Rows are never deleted, so that readers may cache them.
export const masterNames = pgTable(
  'master_names',
  {
    id: integer().primaryKey(),
    name: text().notNull(),
    fideId: integer(),
    gameCount: integer().notNull(),
    peakRating: integer(),
  },
  (table) => [index('master_names_name').on(table.name)],
);

export const masterEvents = pgTable(
  'master_events',
  {
    id: integer().primaryKey(),
    name: text().notNull(),
    site: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('master_events_name').on(table.name)],
);

// A game that several sources contain is stored once and listed by each of them.
export const masterSources = pgTable('master_sources', {
  name: text().primaryKey(),
  gameCount: integer().notNull(),
  firstId: integer().notNull(),
  lastId: integer().notNull(),
  gameIds: bytea().notNull(),
});
