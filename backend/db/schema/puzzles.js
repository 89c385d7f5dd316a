import { PUZZLE_THEMES } from '@rookscout/core/puzzles/themes.js';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';
import { referenceUser } from './accounts.js';

export const puzzles = pgTable(
  'puzzles',
  {
    id: text().primaryKey(),
    previousFen: text().notNull(),
    // Space-separated UCI: the opponent's move from previousFen, then the solution.
    moves: text().notNull(),
    rating: smallint().notNull(),
    ratingDeviation: smallint().notNull(),
    themes: jsonb().notNull(),
  },
  (table) => [
    index('puzzles_rating_index').on(table.rating),
    // One partial index per theme keeps a rare theme as fast to find as a common one.
    ...PUZZLE_THEMES.map((theme) =>
      index(`puzzles_${toSnakeCase(theme)}_index`)
        .on(table.rating)
        .where(sql.raw(`themes @> '["${theme}"]'`)),
    ),
  ],
);

export const puzzleAttempts = pgTable(
  'puzzle_attempts',
  {
    userId: referenceUser(),
    // No foreign key, so that attempts outlive a replacement of the puzzles.
    puzzleId: text().notNull(),
    solved: boolean().notNull(),
    at: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.puzzleId] })],
);

export const puzzleProgress = pgTable('puzzle_progress', {
  userId: referenceUser().primaryKey(),
  rating: doublePrecision().notNull(),
  deviation: doublePrecision().notNull(),
  volatility: doublePrecision().notNull(),
  attemptCount: integer().notNull(),
  solvedCount: integer().notNull(),
});
