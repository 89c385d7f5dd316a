// Digests and keys. All digests are base64url text.
import { createHash, createHmac, createSecretKey, hkdfSync, timingSafeEqual } from 'node:crypto';

const KEY_BYTES = 32;

/** Derives a key for one `purpose`, so that a value signed for one use is void in another. */
export function deriveKey(secret, purpose) {
  return createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTES)));
}

export function computeDigest(text) {
  return createHash('sha256').update(text).digest('base64url');
}

export function computeSignature(key, text) {
  return createHmac('sha256', key).update(text).digest('base64url');
}

/** Compares two strings of any length in constant time. */
export function areSecretsEqual(left, right) {
  return timingSafeEqual(Buffer.from(computeDigest(left)), Buffer.from(computeDigest(right)));
}
