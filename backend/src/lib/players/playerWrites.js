// Every write to `players` goes through this module, which keeps the search index in step.
import { getIdentityKey } from '@rookscout/core/players/nameIdentity.js';
import { buildSearchTerms } from '@rookscout/core/players/searchProbes.js';
import { sql } from 'drizzle-orm';

/** Serialises rating list loads and name linking until the transaction ends. */
export function lockPlayers(transaction) {
  return transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('players'))`);
}

/** Runs an INSERT or UPDATE of `players` and reindexes the changed rows; returns their keys. */
async function writePlayers(db, statement) {
  const { rows } = await db.execute(sql`
    WITH changed AS (${statement}
      RETURNING players.id, players.strength, players.search_terms, players.identity_key
    ), removed AS (
      DELETE FROM player_name_keys WHERE player_id = ANY(ARRAY(SELECT id FROM changed))
    ), added AS (
      INSERT INTO player_name_keys (key, strength, search_terms, player_id)
      SELECT DISTINCT key, strength, search_terms, id
      FROM changed, unnest(string_to_array(search_terms, ' ')) AS key
      WHERE key ~ '^[a-z0-9]+$'
    )
    SELECT identity_key FROM changed`);
  return rows.map((row) => row.identity_key);
}

function toRecordSet(records) {
  const rows = records.map((record) => ({
    ...record,
    identityKey: getIdentityKey(record.name),
    searchTerms: buildSearchTerms(record),
  }));
  return sql`json_to_recordset(${JSON.stringify(rows)}) AS incoming(
    id integer, name text, "identityKey" text, "searchTerms" text, federation text, title text,
    "womensTitle" text, "birthYear" smallint, standard smallint, rapid smallint, blitz smallint,
    "gameCount" integer, "peakRating" smallint)`;
}

/** Saves rows of a rating list, with distinct ids. Ratings not in `ratingTypes` stay as they are. */
export function saveListedPlayers(db, records, ratingTypes) {
  const columns = [
    ...[
      'name',
      'identity_key',
      'search_terms',
      'federation',
      'title',
      'womens_title',
      'birth_year',
    ],
    ...ratingTypes.map((ratingType) => `${ratingType}_rating`),
  ];
  const listColumns = (prefix) => sql.raw(columns.map((column) => prefix + column).join());
  return writePlayers(
    db,
    sql`INSERT INTO players (id, ${listColumns('')})
      SELECT id, name, "identityKey", "searchTerms", federation, title, "womensTitle", "birthYear",
        ${sql.raw(ratingTypes.join())}
      FROM ${toRecordSet(records)}
      ON CONFLICT (id) DO UPDATE SET (${listColumns('')}) = (${listColumns('excluded.')})
      WHERE (${listColumns('players.')}) IS DISTINCT FROM (${listColumns('excluded.')})`,
  );
}

/** Adds players found in games. Until a rating list names one, the fullest spelling is kept. */
export function saveUnlistedPlayers(db, records) {
  return writePlayers(
    db,
    sql`INSERT INTO players (id, name, identity_key, search_terms, game_count, peak_game_rating)
      SELECT DISTINCT ON (id) id, name, "identityKey", "searchTerms",
        sum("gameCount") OVER spellings, max("peakRating") OVER spellings
      FROM ${toRecordSet(records)}
      WINDOW spellings AS (PARTITION BY id)
      ORDER BY id, length(name) DESC
      ON CONFLICT (id) DO UPDATE
      SET (name, identity_key, search_terms) =
        (excluded.name, excluded.identity_key, excluded.search_terms)
      WHERE players.federation IS NULL AND length(excluded.name) > length(players.name)`,
  );
}

export function recountGames(db, playerIds) {
  return writePlayers(
    db,
    sql`UPDATE players SET game_count = totals.game_count, peak_game_rating = totals.peak_rating
      FROM (
        SELECT player_id, coalesce(sum(game_count), 0) AS game_count, max(peak_rating) AS peak_rating
        FROM unnest(${sql.param(playerIds)}::integer[]) AS player_id
        LEFT JOIN player_names USING (player_id)
        LEFT JOIN master_names ON master_names.id = name_id
        GROUP BY player_id
      ) AS totals
      WHERE players.id = totals.player_id
        AND (players.game_count, peak_game_rating)
          IS DISTINCT FROM (totals.game_count, totals.peak_rating)`,
  );
}
