// The PostgreSQL queries behind core's player directory.
import { NO_TITLE } from '@rookscout/core/players/player.js';
import { PROBE_LIMIT, STRONG_RATING } from '@rookscout/core/players/searchProbes.js';
import { and, desc, eq, inArray, isNotNull, isNull, like, or, sql } from 'drizzle-orm';
import { playerNameKeys, playerNames, players } from '../../../db/schema/players.js';

/** Keys and terms never contain `%`, `_` or a backslash, so they need no escaping in LIKE. */
function buildProbeQuery({ keys, keyPrefix, termGroups, isStrongOnly }) {
  const { key, strength, searchTerms, playerId } = playerNameKeys;
  const condition = and(
    // The sub-select spares the planner an estimate for each of several hundred keys.
    keys
      ? sql`${key} = ANY((SELECT ${sql.param(keys)}::text[])::text[])`
      : like(key, `${keyPrefix}%`),
    isStrongOnly ? sql`${strength} >= ${STRONG_RATING}` : undefined,
    ...termGroups.map((terms) => or(...terms.map((term) => like(searchTerms, `%${term}%`)))),
  );
  return sql`(
    SELECT ${playerId} FROM ${playerNameKeys} WHERE ${condition}
    ORDER BY ${strength} DESC LIMIT ${PROBE_LIMIT})`;
}

function buildTitleCondition(title) {
  if (title === NO_TITLE) return isNull(players.title);
  // The first condition lets the planner use the partial index of titled players.
  return and(
    isNotNull(players.title),
    or(eq(players.title, title), eq(players.womensTitle, title)),
  );
}

export function createPlayerStore(db) {
  const selectByIds = db
    .select()
    .from(players)
    .where(sql`${players.id} = ANY(${sql.placeholder('ids')})`)
    .prepare('select_players');

  return {
    readPlayers: (ids) => selectByIds.execute({ ids }),

    findPlayers(probes) {
      const candidateIds = sql.join(probes.map(buildProbeQuery), sql` UNION ALL `);
      return db
        .select()
        .from(players)
        .where(sql`${players.id} = ANY(ARRAY(${candidateIds}))`);
    },

    listPlayers({ federations, title, offset, limit }) {
      const condition = and(
        federations && inArray(players.federation, federations),
        // With no filter at all, the list is that of the titled players.
        title || federations ? undefined : isNotNull(players.title),
        title && buildTitleCondition(title),
      );
      return db
        .select()
        .from(players)
        .where(condition)
        .orderBy(desc(players.strength), desc(players.id))
        .offset(offset)
        .limit(limit);
    },

    async readNameIds(playerId) {
      const rows = await db.select().from(playerNames).where(eq(playerNames.playerId, playerId));
      return rows.map(({ nameId }) => nameId);
    },
  };
}
