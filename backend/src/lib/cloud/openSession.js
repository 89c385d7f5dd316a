import { AppError } from '@rookscout/core/contracts/errors.js';
import { BILLED_STATES } from '@rookscout/core/engine/cloudBilling.js';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { cloudSessions } from '../../../db/schema/cloud.js';
import { readMonthCost } from './charges.js';
import { findFreeWorker } from './workerRegistry.js';

export function isBilledSessionOf(userId) {
  return and(eq(cloudSessions.userId, userId), inArray(cloudSessions.state, BILLED_STATES));
}

function computeTerms(settings, { capCents, acceptedRateCents }, monthCostCents) {
  const ratePerMinuteCents = settings.cloudRateCents;
  const creditCents = settings.cloudMonthlyLimitCents - monthCostCents;
  const limitCents = Math.min(capCents ?? Infinity, creditCents);
  if (acceptedRateCents !== undefined && acceptedRateCents < ratePerMinuteCents) {
    throw new AppError(
      'cloud_rate_changed',
      `The rate is now ${ratePerMinuteCents} cents a minute`,
    );
  }
  if (creditCents < ratePerMinuteCents) {
    throw new AppError(
      'cloud_credit_exhausted',
      `This month's sessions cost ${monthCostCents} of ${settings.cloudMonthlyLimitCents} cents`,
    );
  }
  if (limitCents < ratePerMinuteCents) {
    throw new AppError('invalid_request', `capCents must be at least ${ratePerMinuteCents}`);
  }
  return {
    ratePerMinuteCents,
    currency: settings.cloudCurrency,
    maxMinutes: Math.floor(limitCents / ratePerMinuteCents),
    limitReason: limitCents === capCents ? 'spending_cap' : 'credit_limit',
  };
}

/** Assigns a worker's slot to a new session, or returns the session that the user already has. */
export function openSession({ db, clock, settings }, userId, options) {
  return db.transaction(async (transaction) => {
    // Starts are rare, so one lock can guard every slot and every user's credit.
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('rookscout cloud start'))`);
    const [existingSession] = await transaction
      .select()
      .from(cloudSessions)
      .where(isBilledSessionOf(userId));
    if (existingSession) return existingSession;

    const now = clock.now();
    const terms = computeTerms(settings, options, await readMonthCost(transaction, userId, now));
    const worker = await findFreeWorker(transaction, now);
    if (!worker) throw new AppError('cloud_unavailable', 'No engine worker has a free slot');
    const times = { startedAt: now, lastRequestAt: now, lastHeartbeatAt: now };
    const [session] = await transaction
      .insert(cloudSessions)
      .values({ userId, workerId: worker.id, state: 'starting', ...terms, ...times })
      .returning();
    return session;
  });
}
