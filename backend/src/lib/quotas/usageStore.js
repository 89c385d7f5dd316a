// The counters of each user and day. A `use` is `{ userId, date, kind, key }`; `key` may be null.
import { QUOTA_COUNT_FIELDS } from '@rookscout/core/contracts/quota.js';
import { and, eq, exists, sql } from 'drizzle-orm';
import { countedUses, dailyQuotas } from '../../../db/schema/quotas.js';

const NO_USAGE = { searchCount: 0, prepCount: 0, dbQueryCount: 0, isCounted: false };
const UNIQUE_VIOLATION = '23505';
const KEY = sql`${sql.placeholder('key')}::text`;

const matchUserAndDate = (table) =>
  and(eq(table.userId, sql.placeholder('userId')), eq(table.date, sql.placeholder('date')));

function prepareSelect(db) {
  const { searchCount, prepCount, dbQueryCount } = dailyQuotas;
  const isCounted = exists(
    db
      .select()
      .from(countedUses)
      .where(and(matchUserAndDate(countedUses), eq(countedUses.key, KEY))),
  );
  return db
    .select({ searchCount, prepCount, dbQueryCount, isCounted })
    .from(dailyQuotas)
    .where(matchUserAndDate(dailyQuotas))
    .prepare('select_quota_usage');
}

/** One atomic statement: it returns no row at the limit, and a repeated key fails it whole. */
function prepareIncrement(db, countField) {
  const count = dailyQuotas[countField];
  const increment = db.$with('increment').as(
    db
      .insert(dailyQuotas)
      .values({ userId: sql.placeholder('userId'), date: sql.placeholder('date'), [countField]: 1 })
      .onConflictDoUpdate({
        target: [dailyQuotas.userId, dailyQuotas.date],
        set: { [countField]: sql`${count} + 1` },
        setWhere: sql`${count} < ${sql.placeholder('limit')}`,
      })
      .returning({ userId: dailyQuotas.userId, date: dailyQuotas.date }),
  );
  const keyInsertion = db
    .$with('key_insertion')
    .as(
      db
        .insert(countedUses)
        .select(sql`SELECT user_id, date, ${KEY} FROM ${increment} WHERE ${KEY} IS NOT NULL`),
    );
  return db
    .with(increment, keyInsertion)
    .select()
    .from(increment)
    .prepare(`increment_${countField}`);
}

export function createUsageStore(db) {
  const select = prepareSelect(db);
  const increments = Object.fromEntries(
    Object.entries(QUOTA_COUNT_FIELDS).map(([kind, field]) => [kind, prepareIncrement(db, field)]),
  );

  /** Returns the day's counts, and whether `key` is among them as `isCounted`. */
  async function readUsage({ userId, date, key = null }) {
    const [usage = NO_USAGE] = await select.execute({ userId, date, key });
    return usage;
  }

  /** Returns false if `limit` forbids the use. */
  async function countUse(use, limit) {
    try {
      const rows = await increments[use.kind].execute({ ...use, limit });
      if (rows.length > 0) return true;
    } catch (error) {
      if (error.cause?.code !== UNIQUE_VIOLATION) throw error;
    }
    // A simultaneous call with the same key may have counted it.
    return (await readUsage(use)).isCounted;
  }

  return { readUsage, countUse };
}
