import { date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';

export const dailyQuotas = pgTable(
  'daily_quotas',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    searchCount: integer().notNull().default(0),
    prepCount: integer().notNull().default(0),
    dbQueryCount: integer().notNull().default(0),
    // The once-a-day keys counted so far. In this row, one statement checks and counts them.
    countedKeys: text().array().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);
