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
    // The once-a-day keys counted so far. In this row, one statement checks and counts them.
    countedKeys: text().array().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);
