// Every write to `players` goes through this module, which keeps the search index in step.
import { getIdentityKey } from '@rookscout/core/players/nameIdentity.js';
import { buildGameNameTerms, buildSearchTerms } from '@rookscout/core/players/searchProbes.js';
import { sql } from 'drizzle-orm';

/** Serialises rating list loads and name linking until the transaction ends. */
export function lockPlayers(transaction) {
  return transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('players'))`);
}

/** Runs an INSERT or UPDATE of `players` and reindexes the changed rows; returns their keys. */
async function writePlayers(db, statement) {
  const { rows } = await db.execute(sql`
    WITH changed AS (${statement}
      RETURNING players.id, players.strength, players.identity_key,
        players.search_terms || players.game_name_terms AS search_terms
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

/** Updates what the players' rows say of their games: the count, the peak rating and the names. */
export async function updateGameSummaries(db, playerIds) {
  const { rows } = await db.execute(sql`
    SELECT player_id AS id, coalesce(sum(game_count), 0) AS count, max(peak_rating) AS rating,
      coalesce(array_agg(DISTINCT name) FILTER (WHERE game_count > 0), '{}') AS names
    FROM unnest(${sql.param(playerIds)}::integer[]) AS player_id
    LEFT JOIN player_names USING (player_id)
    LEFT JOIN master_names ON master_names.id = name_id
    GROUP BY player_id`);
  const summaries = rows.map((row) => ({ ...row, terms: buildGameNameTerms(row.names) }));
  await writePlayers(
    db,
    sql`UPDATE players
      SET (game_count, peak_game_rating, game_names, game_name_terms) = (count, rating, names, terms)
      FROM json_to_recordset(${JSON.stringify(summaries)})
        AS summary(id integer, count integer, rating integer, names text[], terms text)
      WHERE players.id = summary.id
        AND (game_count, peak_game_rating, game_names, game_name_terms)
          IS DISTINCT FROM (count, rating, names, terms)`,
  );
}
