import { date, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { referenceUser } from './accounts.js';

export const dailyQuotas = pgTable(
  'daily_quotas',
  {
    userId: referenceUser(),
    date: date().notNull(),
    searchCount: integer().notNull().default(0),
    prepCount: integer().notNull().default(0),
    dbQueryCount: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);

/** The uses that are free to repeat for the rest of the day: at most one for each count. */
export const countedUses = pgTable(
  'counted_uses',
  {
    userId: referenceUser(),
    date: date().notNull(),
    key: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date, table.key] })],
);
