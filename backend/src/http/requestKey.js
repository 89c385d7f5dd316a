import { IDEMPOTENCY_HEADER, IdempotencyHeadersSchema } from '@rookscout/core/contracts/quota.js';
import { computeDigest } from '../lib/crypto.js';
import { parseInput } from '../lib/validation.js';

/**
 * Returns a value that a request shares only with its retries, or undefined if it has no
 * idempotency key. The URL and `body` are part of it, so a key pays for no other query.
 */
export function computeRequestKey(request, body) {
  const headers = parseInput(IdempotencyHeadersSchema, request.headers, 'headers');
  const idempotencyKey = headers[IDEMPOTENCY_HEADER];
  return idempotencyKey && computeDigest(JSON.stringify([idempotencyKey, request.url, body]));
}
