import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';
import { referenceUser } from './accounts.js';

export const engineWorkers = pgTable('engine_workers', {
  id: uuid().primaryKey(),
  slotCount: integer().notNull(),
  threads: integer().notNull(),
  hashMb: integer().notNull(),
  lastSeenAt: timestamptz().notNull(),
});

export const cloudSessions = pgTable(
  'cloud_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceUser(),
    // Set only while the session holds one of the worker's slots.
    workerId: uuid().references(() => engineWorkers.id),
    state: text().notNull(),
    startedAt: timestamptz().notNull(),
    // The end of billing, which for a lost app or worker is its last heartbeat.
    stoppedAt: timestamptz(),
    stopReason: text(),
    billedMinutes: integer().notNull().default(0),
    ratePerMinuteCents: integer().notNull(),
    currency: text().notNull(),
    maxMinutes: integer().notNull(),
    // Which limit set maxMinutes: 'spending_cap' or 'credit_limit'.
    limitReason: text().notNull(),
    lastRequestAt: timestamptz().notNull(),
    lastHeartbeatAt: timestamptz().notNull(),
    // When the app's socket closed, if there has been no heartbeat since.
    disconnectedAt: timestamptz(),
    // The newest request, `{ socketId, sequence, search }`, for the worker to run.
    request: jsonb(),
  },
  (table) => [
    index('cloud_sessions_user_index').on(table.userId, table.startedAt),
    index('cloud_sessions_worker_index')
      .on(table.workerId)
      .where(sql`worker_id IS NOT NULL`),
    uniqueIndex('cloud_sessions_one_per_user_index')
      .on(table.userId)
      .where(sql`state IN ('starting', 'running')`),
  ],
);
