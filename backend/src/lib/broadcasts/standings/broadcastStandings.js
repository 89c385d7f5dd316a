// Reads an event's games and ranks its players and teams.
import { eq, sql } from 'drizzle-orm';
import {
  broadcastGames as games,
  broadcastRounds as rounds,
  broadcasts,
} from '../../../../db/schema/broadcasts.js';
import { selectGamesWithPlayers } from '../boards.js';
import { createNotFoundError } from '../rounds.js';
import { memoizeByVersion } from '../versionCache.js';
import { computePlayerStandings, DEFAULT_TIE_BREAKS } from './playerStandings.js';
import { computeTeamStandings, TEAM_TIE_BREAKS_BY_FORMAT } from './teamStandings.js';

/** Returns everything that the standings depend on. */
async function readVersion(db, broadcastId) {
  const [version] = await db
    .select({
      broadcastId: broadcasts.id,
      format: broadcasts.format,
      tieBreaks: broadcasts.tieBreaks,
      revisions: sql`string_agg(${rounds.id} || ':' || ${rounds.resultRevision}, ',' ORDER BY ${rounds.id})`,
    })
    .from(broadcasts)
    .leftJoin(rounds, eq(rounds.broadcastId, broadcasts.id))
    .where(eq(broadcasts.id, broadcastId))
    .groupBy(broadcasts.id);
  if (!version) throw createNotFoundError('broadcast', broadcastId);
  return version;
}

async function computeStandings(db, version) {
  const { broadcastId, format } = version;
  const tieBreaks = version.tieBreaks ?? DEFAULT_TIE_BREAKS[format];
  const eventGames = await selectGamesWithPlayers(db, {
    roundId: games.roundId,
    result: games.result,
  })
    .innerJoin(rounds, eq(rounds.id, games.roundId))
    .where(eq(rounds.broadcastId, broadcastId));
  return {
    tieBreaks,
    players: computePlayerStandings(eventGames, { format, tieBreaks }),
    teamTieBreaks: TEAM_TIE_BREAKS_BY_FORMAT[format],
    teams: computeTeamStandings(eventGames, format),
  };
}

export function createBroadcastStandings({ db }) {
  const computeVersion = memoizeByVersion((version) => computeStandings(db, version));
  return {
    readStandings: async (broadcastId) => computeVersion(await readVersion(db, broadcastId)),
  };
}
