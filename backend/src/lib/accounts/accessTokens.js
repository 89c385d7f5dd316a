import { AppError } from '@rookscout/core/contracts/errors.js';
import jwt from 'jsonwebtoken';
import { deriveKey } from '../crypto.js';
import { getUnixSeconds } from '../time.js';

const ALGORITHM = 'HS256';
const LIFETIME = '15m';

export function createAccessTokens({ settings, clock }) {
  const key = deriveKey(settings.authSecret, 'access token');

  return {
    signToken(sessionId) {
      const claims = { sid: sessionId, iat: getUnixSeconds(clock.now()) };
      return jwt.sign(claims, key, { algorithm: ALGORITHM, expiresIn: LIFETIME });
    },

    /** Returns the token's session id, or throws unauthenticated. */
    verifyToken(token) {
      try {
        const clockTimestamp = getUnixSeconds(clock.now());
        return jwt.verify(token, key, { algorithms: [ALGORITHM], clockTimestamp }).sid;
      } catch {
        throw new AppError('unauthenticated', 'The access token is missing, invalid or expired');
      }
    },
  };
}
