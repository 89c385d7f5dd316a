// One JSON object a line. Usage: logger.error('Cannot send mail', error).
import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper lists the query's parameters in its message, so only its cause is shown. */
export function unwrapQueryError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function describeError(error) {
  const { message, code, stack } = unwrapQueryError(error);
  return { message, code, stack };
}

/** With `isQuiet`, only errors are written. */
export function createLogger({ stream = process.stdout, isQuiet = false } = {}) {
  function writeEntry(level, message, fields) {
    stream.write(`${JSON.stringify({ time: new Date(), level, message, ...fields })}\n`);
  }

  return {
    info(message, fields) {
      if (!isQuiet) writeEntry('info', message, fields);
    },
    error(message, error) {
      writeEntry('error', message, error && { error: describeError(error) });
    },
  };
}
