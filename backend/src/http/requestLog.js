import { SECOND_MS } from '@rookscout/core/time.js';
import morgan from 'morgan';

/** Records the route's pattern and not the URL, since a query names whom a player prepares for. */
export function createRequestLog({ logger, metrics }) {
  return morgan((tokens, request, response) => {
    const labels = {
      method: request.method,
      route: request.route?.path ?? 'none',
      status: tokens.status(request, response) ?? 'aborted',
    };
    const durationMs = Number(tokens['total-time'](request, response) ?? 0);
    logger.info('request', { ...labels, durationMs });
    metrics?.requestDuration.observe(labels, durationMs / SECOND_MS);
  });
}
