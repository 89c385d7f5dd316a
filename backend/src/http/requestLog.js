import morgan from 'morgan';

/** Logs the route's pattern and not the URL, since a query names whom a player prepares for. */
export function createRequestLog(logger) {
  return morgan((tokens, request, response) => {
    logger.info('request', {
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      durationMs: Number(tokens['total-time'](request, response)),
    });
  });
}
