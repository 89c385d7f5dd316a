import { STRONG_RATING } from '@rookscout/core/players/searchProbes.js';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';
import { referenceUser, users } from './accounts.js';

export const players = pgTable(
  'players',
  {
    // The FIDE id, or a negative number for a player known only by a name in the games.
    id: integer().primaryKey(),
    name: text().notNull(),
    // Null until a rating list has named the player.
    federation: text(),
    title: text(),
    womensTitle: text(),
    birthYear: smallint(),
    standardRating: smallint(),
    rapidRating: smallint(),
    blitzRating: smallint(),
    peakGameRating: smallint(),
    gameCount: integer().notNull().default(0),
    // The rating that search ranks by. It is capped without a FIDE id, or engines would come first.
    strength: smallint()
      .notNull()
      .generatedAlwaysAs(
        sql`coalesce(standard_rating, rapid_rating, blitz_rating,
          CASE WHEN id < 0 AND peak_game_rating > 2400 THEN 2400 ELSE peak_game_rating END, 0)`,
      ),
    identityKey: text().notNull(),
    searchTerms: text().notNull(),
    // The names that the player's games carry, and the search terms that those add.
    gameNames: text().array().notNull().default([]),
    gameNameTerms: text().notNull().default(''),
  },
  (table) => [
    index().on(table.identityKey),
    index().on(table.federation, table.strength, table.id),
    index('players_titled_index')
      .on(table.strength, table.id)
      .where(sql`title IS NOT NULL`),
  ],
);

// text_pattern_ops lets LIKE use the index whatever the database's collation.
const listCoveredColumns = (table) => [
  table.key.op('text_pattern_ops'),
  table.strength,
  table.searchTerms,
  table.playerId,
];

/** The search index of core's players/searchProbes.js. Its indexes answer a probe on their own. */
export const playerNameKeys = pgTable(
  'player_name_keys',
  {
    key: text().notNull(),
    strength: smallint().notNull(),
    searchTerms: text().notNull(),
    playerId: integer().notNull(),
  },
  (table) => [
    index('player_name_keys_all_index').on(...listCoveredColumns(table)),
    index('player_name_keys_strong_index')
      .on(...listCoveredColumns(table))
      .where(sql.raw(`strength >= ${STRONG_RATING}`)),
    index().on(table.playerId),
  ],
);

/** Ties a name of the master games to a player. */
export const playerNames = pgTable(
  'player_names',
  {
    nameId: integer().primaryKey(),
    // Null while the name could stand for several players.
    playerId: integer(),
    // For a name without a FIDE id: the keys of the players whose arrival could change the link.
    identityKeys: text().array(),
  },
  (table) => [index().on(table.playerId), index().using('gin', table.identityKeys)],
);

// In the tables below, `playerId` is the API's id, since a club opponent has no row in `players`.

export const playerLinks = pgTable(
  'player_links',
  {
    // Null for a public link.
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    playerId: text().notNull(),
    site: text().notNull(),
    handle: text().notNull(),
    lowerCaseHandle: text().generatedAlwaysAs(sql`lower(handle)`),
  },
  (table) => [
    unique('player_links_unique')
      .on(table.playerId, table.userId, table.site, table.lowerCaseHandle)
      .nullsNotDistinct(),
    index().on(table.userId),
  ],
);

export const followedPlayers = pgTable(
  'followed_players',
  {
    userId: referenceUser(),
    playerId: text().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.playerId] })],
);
