import { integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../columns.js';

// Holds only the latest version. lib/offlinePack/buildPack.js describes `contents`.
export const offlinePacks = pgTable('offline_packs', {
  number: integer().primaryKey().generatedAlwaysAsIdentity(),
  builtAt: timestamptz().notNull(),
  contents: jsonb().notNull(),
  playerDigests: bytea().notNull(),
});

export const offlinePackChunks = pgTable('offline_pack_chunks', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  data: bytea().notNull(),
});
