// What users owe for cloud sessions. A session belongs to the UTC month in which it started.
import { and, count, eq, gt, gte, lt, sql, sum } from 'drizzle-orm';
import { users } from '../../../db/schema/accounts.js';
import { cloudSessions } from '../../../db/schema/cloud.js';

const costCents =
  sql`coalesce(sum(${cloudSessions.billedMinutes} * ${cloudSessions.ratePerMinuteCents}), 0)`.mapWith(
    Number,
  );

function isInMonthOf(date) {
  const getMonthStart = (offset) =>
    new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + offset));
  return and(
    gte(cloudSessions.startedAt, getMonthStart(0)),
    lt(cloudSessions.startedAt, getMonthStart(1)),
  );
}

/** Returns the cost in cents of the user's ended sessions in the month of `date`. */
export async function readMonthCost(db, userId, date) {
  const [total] = await db
    .select({ costCents })
    .from(cloudSessions)
    .where(and(eq(cloudSessions.userId, userId), isInMonthOf(date)));
  return total.costCents;
}

/** Lists one row for each user and currency with billed minutes in the month of `date`. */
export function listMonthCharges(db, date) {
  return db
    .select({
      userId: users.id,
      email: users.email,
      sessionCount: count(),
      billedMinutes: sum(cloudSessions.billedMinutes).mapWith(Number),
      costCents,
      currency: cloudSessions.currency,
    })
    .from(cloudSessions)
    .innerJoin(users, eq(users.id, cloudSessions.userId))
    .where(and(isInMonthOf(date), gt(cloudSessions.billedMinutes, 0)))
    .groupBy(users.id, cloudSessions.currency)
    .orderBy(users.email);
}
