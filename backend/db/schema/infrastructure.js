// Tables through which the server's processes coordinate.
import { bigint, bigserial, integer, pgTable, text, varchar } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../columns.js';

// @socket.io/postgres-adapter: events that are too large for NOTIFY.
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamptz().defaultNow(),
  payload: bytea(),
});

// rate-limiter-flexible, which inserts by column position.
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const workerHeartbeats = pgTable('worker_heartbeats', {
  workerId: text().primaryKey(),
  seenAt: timestamptz().notNull().defaultNow(),
});
