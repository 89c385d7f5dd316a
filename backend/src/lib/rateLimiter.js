// Fixed-window rate limits. A rule is `{ name, points, durationSeconds }`, and a limiter's
// `consume(subject)` counts one attempt or throws rate_limited.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { SECOND_MS } from '@rookscout/core/time.js';
import { getTableName } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimitCounters } from '../../db/schema/infrastructure.js';
import { computeSignature, deriveKey } from './crypto.js';

async function consumePoint(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new AppError(
      'rate_limited',
      `Exceeded ${limiter.points} attempts in ${limiter.duration} seconds (${limiter.keyPrefix})`,
      { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / SECOND_MS) },
    );
  }
}

/** Counts in this process, for a subject that stays with one process. */
export function createLocalRateLimiter({ name, points, durationSeconds }) {
  const limiter = new RateLimiterMemory({ keyPrefix: name, points, duration: durationSeconds });
  return { consume: (subject) => consumePoint(limiter, subject) };
}

/** Counts in PostgreSQL, so that all API processes share the limit. */
export function createRateLimiter({ pool, settings }, { name, points, durationSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: durationSeconds,
  });
  // Subjects are e-mail and network addresses, which the table should not hold.
  const subjectKey = deriveKey(settings.authSecret, 'rate limit');
  const hashSubject = (subject) => computeSignature(subjectKey, subject);

  return {
    consume: (subject) => consumePoint(limiter, hashSubject(subject)),
    refund: (subject) => limiter.reward(hashSubject(subject)),
  };
}
