// Fixed-window rate limits, counted in PostgreSQL so that all API processes share them.
// A rule is `{ name, points, durationSeconds }`.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimitCounters } from '../../db/schema/infrastructure.js';
import { computeSignature, deriveKey } from './crypto.js';
import { SECOND_MS } from './time.js';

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
    /** Counts one attempt by `subject`, or throws rate_limited. */
    async consume(subject) {
      try {
        await limiter.consume(hashSubject(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new AppError(
          'rate_limited',
          `Exceeded ${points} attempts in ${durationSeconds} seconds (${name})`,
          { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / SECOND_MS) },
        );
      }
    },

    refund: (subject) => limiter.reward(hashSubject(subject)),
  };
}
