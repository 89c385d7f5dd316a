// The one place where errors become HTTP statuses.
import { AppError, ERROR_STATUSES } from '@rookscout/core/contracts/errors.js';
import { convertToAppError } from '../lib/failures.js';

export function rejectUnknownRoute(request) {
  throw new AppError('not_found', `No route matches ${request.method} ${request.path}`);
}

export function createErrorHandler(logger) {
  // Express recognises an error handler by its four parameters.
  return (error, request, response, next) => {
    // A client that hangs up during a download is not a fault of the server.
    if (error.code === 'ERR_STREAM_PREMATURE_CLOSE') return;
    const appError =
      error.name === 'URIError'
        ? new AppError('invalid_request', 'The path has invalid percent-encoding')
        : convertToAppError(error, logger);
    if (response.headersSent) {
      // Aborting keeps the client from taking a partial reply for a whole one.
      response.destroy();
      return;
    }
    const { retryAfterSeconds } = appError.details;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.removeHeader('Content-Disposition');
    response.status(ERROR_STATUSES[appError.code]).type('json').json(appError);
  };
}
