// Rate limits of sign-in. The tight ones are per e-mail address and are checked first; those per
// network address are wide, because a tournament hotel shares one.
import { SECONDS_PER_HOUR } from '@rookscout/core/time.js';
import { createRateLimiter } from '../rateLimiter.js';

const PASSWORD_RULES = [
  { name: 'passwords per client', keys: ['email', 'ipAddress'], points: 10, durationSeconds: 900 },
  {
    name: 'passwords per account',
    keys: ['email'],
    points: 100,
    durationSeconds: SECONDS_PER_HOUR,
  },
  { name: 'passwords per network', keys: ['ipAddress'], points: 1000, durationSeconds: 900 },
];

const CODE_RULES = [
  { name: 'codes per address', keys: ['email'], points: 6, durationSeconds: SECONDS_PER_HOUR },
  {
    name: 'codes per network',
    keys: ['ipAddress'],
    points: 1000,
    durationSeconds: SECONDS_PER_HOUR,
  },
];

function createLimiters(services, rules) {
  return rules.map((rule) => {
    const limiter = createRateLimiter(services, rule);
    const getSubject = (client) => rule.keys.map((key) => client[key]).join(' ');
    return {
      consume: (client) => limiter.consume(getSubject(client)),
      refund: (client) => limiter.refund(getSubject(client)),
    };
  });
}

/** A `client` is `{ email, ipAddress }`. */
export function createAttemptLimits(services) {
  const passwordLimiters = createLimiters(services, PASSWORD_RULES);
  const codeLimiters = createLimiters(services, CODE_RULES);

  return {
    async countCodeRequest(client) {
      for (const limiter of codeLimiters) await limiter.consume(client);
    },

    /** Counts before `verify` runs, so that parallel guesses count too, and refunds a success. */
    async limitPasswordCheck(client, verify) {
      for (const limiter of passwordLimiters) await limiter.consume(client);
      const isValid = await verify();
      if (isValid) await Promise.all(passwordLimiters.map((limiter) => limiter.refund(client)));
      return isValid;
    },
  };
}
