// Signed list cursors. Further pages cost no quota, so a cursor is valid only for the user, the
// query (`scope`, any JSON value) and the UTC day that it was issued for.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { areSecretsEqual, computeSignature, deriveKey } from './crypto.js';
import { formatUtcDate } from './time.js';

export function createCursors({ settings, clock }) {
  const key = deriveKey(settings.authSecret, 'list cursor');

  function signPayload({ user, scope }, payload) {
    const signedValues = [user.id, scope, formatUtcDate(clock.now()), payload];
    return `${payload}.${computeSignature(key, JSON.stringify(signedValues))}`;
  }

  return {
    encode(binding, position) {
      return signPayload(binding, Buffer.from(JSON.stringify(position)).toString('base64url'));
    },

    decode(binding, cursor) {
      const [payload] = cursor.split('.');
      if (!areSecretsEqual(cursor, signPayload(binding, payload))) {
        throw new AppError('invalid_cursor', 'cursor was not issued for this user, query and day');
      }
      return JSON.parse(Buffer.from(payload, 'base64url').toString());
    },
  };
}
