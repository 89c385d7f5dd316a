// Keeps each round's finished games in the master database, as a source that corrections replace.
import { createLiveGame } from '@rookscout/core/broadcasts/liveGame.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { and, eq, gt, inArray } from 'drizzle-orm';
import {
  broadcastGames as games,
  broadcastRounds as rounds,
  broadcasts,
} from '../../../db/schema/broadcasts.js';
import { replaceSource } from '../masters/sources.js';
import { readGames } from './games.js';

export const MASTER_UPDATE_JOB = 'updateBroadcastSource';
const PLAYED_RESULTS = ['1-0', '0-1', '1/2-1/2'];

/** Requests for one round collapse into one job, and the jobs run one at a time. */
export function queueMasterUpdate(jobs, transaction, roundId) {
  const jobKey = `${MASTER_UPDATE_JOB}:${roundId}`;
  const options = { transaction, jobKey, queueName: MASTER_UPDATE_JOB };
  return jobs.add(MASTER_UPDATE_JOB, { roundId }, options);
}

/** A deleted round has no games, which removes its source. */
export async function updateMasterSource({ db, pool }, roundId) {
  const [broadcast] = await db
    .select({ speed: broadcasts.speed })
    .from(broadcasts)
    .innerJoin(rounds, eq(rounds.broadcastId, broadcasts.id))
    .where(eq(rounds.id, roundId));
  const finishedGames = await readGames(
    db,
    and(eq(games.roundId, roundId), inArray(games.result, PLAYED_RESULTS), gt(games.ply, 0)),
  );
  const pgn = finishedGames.map((game) => writePgn(createLiveGame(game).game)).join('');
  await replaceSource(pool, { source: `broadcast:${roundId}`, pgn, speed: broadcast?.speed });
}
