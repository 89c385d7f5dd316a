import { AppError } from '@rookscout/core/contracts/errors.js';

const TIMEOUT_MS = 3000;

/** For monitoring, which must answer while the database does not. Other queries have no timeout. */
export function queryWithTimeout(pool, text) {
  const timeoutError = new AppError(
    'service_unavailable',
    `The database did not answer within ${TIMEOUT_MS} ms`,
  );
  return new Promise((resolve, reject) => {
    // The timer also covers the wait for a connection. query_timeout discards a silent one.
    const timer = setTimeout(reject, TIMEOUT_MS, timeoutError);
    pool
      .query({ text, query_timeout: TIMEOUT_MS })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
