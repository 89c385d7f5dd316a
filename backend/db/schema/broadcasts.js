import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';
import { users } from './accounts.js';

const serialNumber = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
const parentId = (table) =>
  uuid()
    .notNull()
    .references(() => table.id, { onDelete: 'cascade' });

export const broadcasts = pgTable(
  'broadcasts',
  {
    id: uuid().primaryKey().defaultRandom(),
    // An event is a public record, so it outlives its organiser's account.
    organiserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    location: text(),
    format: text().notNull().default('swiss'),
    speed: text().notNull().default('classical'),
    // Null selects the usual tie-breaks of the format.
    tieBreaks: text().array(),
    delaySeconds: integer().notNull().default(0),
  },
  (table) => [index().on(table.organiserId)],
);

export const broadcastRounds = pgTable(
  'broadcast_rounds',
  {
    id: uuid().primaryKey().defaultRandom(),
    broadcastId: parentId(broadcasts),
    name: text().notNull(),
    startsAt: timestamptz().notNull(),
    ordinal: serialNumber(),
    status: text().notNull().default('upcoming'),
    sequence: integer().notNull().default(0),
    resultRevision: integer().notNull().default(0),
    delayedPushCount: integer().notNull().default(0),
    pushedAt: timestamptz(),
  },
  (table) => [index().on(table.broadcastId), index().on(table.status)],
);

export const broadcastPlayers = pgTable(
  'broadcast_players',
  {
    id: uuid().primaryKey(),
    broadcastId: parentId(broadcasts),
    // The feed of this round may correct the player's details. Later rounds only fill gaps.
    firstRoundId: uuid().notNull(),
    name: text().notNull(),
    // Every spelling seen in the feed, normalised.
    nameKeys: json().notNull(),
    fideId: text(),
    title: text(),
    rating: integer(),
    team: text(),
  },
  (table) => [index().on(table.broadcastId)],
);

export const broadcastGames = pgTable(
  'broadcast_games',
  {
    id: uuid().primaryKey(),
    roundId: parentId(broadcastRounds),
    whiteId: parentId(broadcastPlayers),
    blackId: parentId(broadcastPlayers),
    boardNumber: integer(),
    ordinal: serialNumber(),
    // Of the game's text in the feed. A game whose digest is unchanged is not parsed again.
    digest: text().notNull(),
    headers: json().notNull(),
    startFen: text().notNull(),
    variant: text().notNull(),
    // [{ uci, clockSeconds }]
    moves: json().notNull(),
    ply: integer().notNull(),
    fen: text().notNull(),
    result: text().notNull(),
    hasIllegalMove: boolean().notNull(),
    revision: integer().notNull(),
    movedAt: timestamptz(),
  },
  (table) => [index().on(table.roundId), index().on(table.whiteId), index().on(table.blackId)],
);

// One row for each ply of each game: the engine workers' queue, and their results.
export const broadcastEvaluations = pgTable(
  'broadcast_evaluations',
  {
    id: serialNumber().primaryKey(),
    gameId: parentId(broadcastGames),
    ply: integer().notNull(),
    // The last completed search: 0 none, 1 quick, 2 deep.
    pass: smallint().notNull().default(0),
    evalCp: integer(),
    mate: integer(),
    // Of the position with its history, so that another game that reaches it reuses the score.
    positionDigest: text(),
    leaseExpiresAt: timestamptz(),
  },
  (table) => [
    uniqueIndex().on(table.gameId, table.ply),
    index().on(table.positionDigest, table.pass),
    index('broadcast_evaluations_pending_index')
      .on(table.id)
      .where(sql`pass = 0`),
  ],
);

// Pushes that wait out the broadcast's delay. No viewer's query reads this table.
export const broadcastDelayedPushes = pgTable(
  'broadcast_delayed_pushes',
  {
    id: serialNumber().primaryKey(),
    roundId: parentId(broadcastRounds),
    receivedAt: timestamptz().notNull(),
    // [{ digest, game? }]; `game` is left out if the previous push had the same digest.
    entries: json().notNull(),
  },
  (table) => [index().on(table.roundId, table.receivedAt)],
);
