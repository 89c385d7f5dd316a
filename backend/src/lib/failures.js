// Turns whatever a route or socket handler throws into the AppError that the caller receives.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { unwrapQueryError } from './logger.js';

// SQLSTATE: text with a NUL character, in a text or a JSON value; a number out of range.
const UNSTORABLE_VALUE_CODES = ['22021', '22P05', '22003'];
// SQLSTATE classes (connection, resources, operator intervention) and socket errors.
const OUTAGE_CODE_PATTERN = /^(08|53|57P|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EAI_AGAIN)/;
// node-postgres reports these without a code.
const OUTAGE_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded|Client .* not queryable)/;

function isDatabaseOutage({ code, message }) {
  return OUTAGE_CODE_PATTERN.test(code) || OUTAGE_MESSAGE_PATTERN.test(message);
}

/** Unexpected errors are logged, and their messages are withheld from the caller. */
export function convertToAppError(error, logger) {
  if (error instanceof AppError) return error;
  const cause = unwrapQueryError(error);
  if (UNSTORABLE_VALUE_CODES.includes(cause.code)) {
    return new AppError('invalid_request', 'A value has a NUL character or is out of range');
  }
  logger.error('A request failed', cause);
  return isDatabaseOutage(cause)
    ? new AppError('service_unavailable', 'The database is unavailable; retry shortly')
    : new AppError('internal_error', 'Internal server error');
}
