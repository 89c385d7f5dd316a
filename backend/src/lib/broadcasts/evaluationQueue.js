// The positions that wait for an engine worker. A lease gives each to one worker at a time.
import { MINUTE_MS } from '@rookscout/core/time.js';
import { and, desc, eq, gte, isNull, lt, or } from 'drizzle-orm';
import {
  broadcastEvaluations as evaluations,
  broadcastGames as games,
  broadcastRounds as rounds,
} from '../../../db/schema/broadcasts.js';
import { addMilliseconds } from '../time.js';

export const PASS = { NONE: 0, QUICK: 1, DEEP: 2 };
const LEASE_MS = MINUTE_MS;

function isUnleased(now) {
  return or(isNull(evaluations.leaseExpiresAt), lt(evaluations.leaseExpiresAt, now));
}

function selectLivePosition(db, now) {
  return db
    .select({ id: evaluations.id })
    .from(evaluations)
    .innerJoin(games, and(eq(games.id, evaluations.gameId), eq(games.ply, evaluations.ply)))
    .innerJoin(rounds, and(eq(rounds.id, games.roundId), eq(rounds.status, 'live')))
    .where(and(eq(games.result, '*'), lt(evaluations.pass, PASS.DEEP), isUnleased(now)))
    .orderBy(evaluations.pass, desc(evaluations.id));
}

function selectEarlierPosition(db, now) {
  return db
    .select({ id: evaluations.id })
    .from(evaluations)
    .where(and(eq(evaluations.pass, PASS.NONE), isUnleased(now)))
    .orderBy(desc(evaluations.id));
}

async function leasePosition({ db, clock }, selectPosition) {
  const now = clock.now();
  const nextId = selectPosition(db, now)
    .limit(1)
    .for('update', { of: evaluations, skipLocked: true });
  const { id, gameId, ply, pass } = evaluations;
  const { roundId, revision, startFen, variant, moves } = games;
  const [task] = await db
    .update(evaluations)
    .set({ leaseExpiresAt: addMilliseconds(now, LEASE_MS) })
    .from(games)
    .where(and(eq(id, nextId), eq(games.id, gameId)))
    .returning({ id, gameId, ply, pass, roundId, revision, startFen, variant, moves });
  return task;
}

/**
 * Leases the most urgent position: a live board without a score, then a live board with only a
 * quick score, then any earlier position without one. The newest comes first in each group.
 */
export async function leaseNextPosition(services) {
  return (
    (await leasePosition(services, selectLivePosition)) ??
    (await leasePosition(services, selectEarlierPosition))
  );
}

/** Returns an evaluation of the same position in any game, from `minimumPass` or a later one. */
export async function findEvaluation({ db }, positionDigest, minimumPass) {
  const { pass, evalCp, mate } = evaluations;
  const [evaluation] = await db
    .select({ pass, evalCp, mate })
    .from(evaluations)
    .where(and(eq(evaluations.positionDigest, positionDigest), gte(pass, minimumPass)))
    .limit(1);
  return evaluation;
}

/** Ends the lease and stores `fields`. The row is gone if its move was withdrawn meanwhile. */
export async function releasePosition({ db }, id, fields) {
  await db
    .update(evaluations)
    .set({ ...fields, leaseExpiresAt: null })
    .where(eq(evaluations.id, id));
}
