import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  // Null once the account is deleted, so that the address can register again.
  email: text().unique(),
  passwordHash: text(),
  role: text().notNull().default('player'),
  locale: text().notNull().default('en'),
  storageUsedBytes: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: timestamptz().notNull().defaultNow(),
  deletedAt: timestamptz(),
});

/** A required column that names a user. Its row is deleted together with that user. */
export const referenceUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceUser(),
    lastUsedTokenHash: text(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    // The token that was exchanged for this one.
    parentHash: text(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index('refresh_tokens_session_index').on(table.sessionId)],
);

export const providerIdentities = pgTable(
  'provider_identities',
  { issuer: text().notNull(), subject: text().notNull(), userId: referenceUser() },
  (table) => [
    primaryKey({ columns: [table.issuer, table.subject] }),
    index('provider_identities_user_index').on(table.userId),
  ],
);

// Keyed by address, because a user exists only once the address is confirmed.
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    purpose: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index('sign_in_codes_email_index').on(table.email)],
);

export const subscriptions = pgTable('subscriptions', {
  userId: referenceUser().primaryKey(),
  status: text().notNull(),
  periodEnd: timestamptz(),
  // Null when an operator set the subscription.
  purchaseId: text(),
});

// Binds a store purchase to the one account that it serves.
export const purchases = pgTable(
  'purchases',
  {
    id: text().primaryKey(),
    userId: referenceUser(),
    // When the store issued the newest receipt seen, so that an older one cannot be replayed.
    receiptIssuedAt: timestamptz().notNull(),
  },
  (table) => [index('purchases_user_index').on(table.userId)],
);
