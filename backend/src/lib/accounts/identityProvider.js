// Verifies OpenID Connect ID tokens from the issuer named in the settings.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';

const DISCOVERY_TIMEOUT_MS = 5000;
const TOKEN_RULES = {
  algorithms: ['RS256', 'PS256', 'ES256', 'EdDSA'],
  requiredClaims: ['sub', 'exp'],
  // The app sends a token as soon as it has it, so an older one is a replay.
  maxTokenAge: '10m',
  clockTolerance: '30s',
};
const ISSUER_FAULT_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

async function discoverKeySet(issuer) {
  const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`OpenID discovery answered status ${response.status}`);
  const configuration = await response.json();
  return createRemoteJWKSet(new URL(configuration.jwks_uri));
}

function isTokenFault(error) {
  return error instanceof errors.JOSEError && !ISSUER_FAULT_CODES.includes(error.code);
}

/** Returns null when no issuer is set. */
export function createIdentityProvider({ settings, clock, logger }) {
  const { oidcIssuer: issuer, oidcClientId: clientId, oidcProviderName } = settings;
  if (!issuer) return null;
  let keySet;

  async function verifyIdToken(idToken) {
    try {
      keySet ??= await discoverKeySet(issuer);
      const rules = { ...TOKEN_RULES, issuer, audience: clientId, currentDate: clock.now() };
      return (await jwtVerify(idToken, keySet, rules)).payload;
    } catch (error) {
      if (isTokenFault(error)) {
        throw new AppError('invalid_provider_token', `idToken is invalid: ${error.message}`);
      }
      logger.error('Cannot read the keys of OIDC_ISSUER', error);
      throw new AppError('provider_unavailable', 'The identity provider cannot be reached');
    }
  }

  const name = oidcProviderName ?? new URL(issuer).hostname;
  return { description: { name, issuer, clientId }, verifyIdToken };
}
