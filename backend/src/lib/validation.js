import { AppError } from '@rookscout/core/contracts/errors.js';

const MAX_NESTING_DEPTH = 32;
const MAX_MESSAGE_LENGTH = 300;

function exceedsDepth(value, remainingDepth) {
  if (typeof value !== 'object' || value === null) return false;
  if (remainingDepth === 0) return true;
  return Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1));
}

/** Returns `value` as parsed by `schema`, or throws invalid_request naming the first bad field. */
export function parseInput(schema, value, inputName) {
  if (exceedsDepth(value, MAX_NESTING_DEPTH)) {
    throw new AppError('invalid_request', `${inputName} nests over ${MAX_NESTING_DEPTH} levels`);
  }
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const description = `${[inputName, ...path].join('.')}: ${message}`;
  throw new AppError('invalid_request', description.slice(0, MAX_MESSAGE_LENGTH));
}
