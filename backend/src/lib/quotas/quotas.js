// Daily limits. Usage: return quotas.spend(user, 'dbQuery', () => explorer.query(filters)).
import { AppError } from '@rookscout/core/contracts/errors.js';
import { QUOTA_COUNT_FIELDS } from '@rookscout/core/contracts/quota.js';
import { TIER_LIMITS } from '@rookscout/core/contracts/tiers.js';
import { and, eq, sql } from 'drizzle-orm';
import { dailyQuotas } from '../../../db/schema/quotas.js';
import { formatUtcDate, getNextUtcMidnight } from '../time.js';

const NO_USAGE = { searchCount: 0, prepCount: 0, dbQueryCount: 0, countedKeys: [] };
// A disk flush takes longer than most counted queries. Without it, a PostgreSQL crash forgets the
// counts of its last moments, which favours the user.
const COMMIT_ASYNCHRONOUSLY = sql`set_config('synchronous_commit', 'off', true)`;

/** One atomic statement that counts a use, and returns no row when the limit forbids it. */
function prepareIncrement(db, countField) {
  const count = dailyQuotas[countField];
  const keys = sql`${sql.placeholder('keys')}::text[]`;
  const isCounted = sql`${dailyQuotas.countedKeys} && ${keys}`;
  return db
    .insert(dailyQuotas)
    .values({
      userId: sql.placeholder('userId'),
      date: sql.placeholder('date'),
      [countField]: 1,
      countedKeys: keys,
    })
    .onConflictDoUpdate({
      target: [dailyQuotas.userId, dailyQuotas.date],
      set: {
        [countField]: sql`${count} + CASE WHEN ${isCounted} THEN 0 ELSE 1 END`,
        countedKeys: sql`${dailyQuotas.countedKeys} || CASE WHEN ${isCounted} THEN '{}' ELSE ${keys} END`,
      },
      setWhere: sql`${count} < ${sql.placeholder('limit')} OR ${isCounted}`,
    })
    .returning({ count, commitMode: COMMIT_ASYNCHRONOUSLY })
    .prepare(`increment_${countField}`);
}

function createQuotaError(kind, limit, now) {
  return new AppError('quota_exceeded', `The daily ${kind} limit of ${limit} is reached`, {
    kind,
    limit,
    resetsAt: getNextUtcMidnight(now),
  });
}

export function createQuotas({ db, clock }) {
  const increments = Object.fromEntries(
    Object.entries(QUOTA_COUNT_FIELDS).map(([kind, field]) => [kind, prepareIncrement(db, field)]),
  );
  const selectUsage = db
    .select()
    .from(dailyQuotas)
    .where(
      and(
        eq(dailyQuotas.userId, sql.placeholder('userId')),
        eq(dailyQuotas.date, sql.placeholder('date')),
      ),
    )
    .prepare('select_quota_usage');

  async function readUsage(userId, date) {
    const [usage = NO_USAGE] = await selectUsage.execute({ userId, date });
    return usage;
  }

  return {
    async getQuota(user) {
      const now = clock.now();
      const date = formatUtcDate(now);
      const { searchCount, prepCount, dbQueryCount } = await readUsage(user.id, date);
      const { storageBytes, ...limits } = TIER_LIMITS[user.tier];
      const resetsAt = getNextUtcMidnight(now);
      return { date, searchCount, prepCount, dbQueryCount, limits, resetsAt };
    },

    /**
     * Returns the result of `operation` for one use of `kind`. Uses with the same `onceKey` count
     * once a day. Counting comes last, so a failure or a crash never needs a refund.
     */
    async spend(user, kind, operation, { onceKey } = {}) {
      const now = clock.now();
      const date = formatUtcDate(now);
      const limit = TIER_LIMITS[user.tier][kind];
      const keys = onceKey === undefined ? [] : [`${kind}:${onceKey}`];

      const usage = await readUsage(user.id, date);
      if (keys.some((key) => usage.countedKeys.includes(key))) return operation();
      if (usage[QUOTA_COUNT_FIELDS[kind]] >= limit) throw createQuotaError(kind, limit, now);

      const result = await operation();
      const [granted] = await increments[kind].execute({ userId: user.id, date, keys, limit });
      if (!granted) throw createQuotaError(kind, limit, now);
      return result;
    },
  };
}
