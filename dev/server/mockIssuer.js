// A local OpenID Connect issuer that approves every sign-in as one test user.
import cors from 'cors';
import express from 'express';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { getUnixSeconds } from '../../backend/src/lib/time.js';
import { listenOnLoopback } from './listenOnLoopback.js';

const CLIENT_ID = 'rookscout-dev';
const TOKEN_LIFETIME_SECONDS = 300;

export async function startMockIssuer(clock) {
  function buildClaims() {
    const now = getUnixSeconds(clock.now());
    return {
      sub: 'test-user',
      aud: CLIENT_ID,
      email: 'provider@rookscout.test',
      email_verified: true,
      iat: now,
      nbf: now,
      exp: now + TOKEN_LIFETIME_SECONDS,
    };
  }

  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('ES256');
  const service = new OAuth2Service(issuer);
  service.on('beforeTokenSigning', (token) => Object.assign(token.payload, buildClaims()));

  const { url, close } = await listenOnLoopback(
    express()
      // The browser build's redirect target.
      .get('/callback', cors(), (request, response) => response.end())
      .use(service.requestHandler),
  );
  issuer.url = url;

  return {
    environment: { OIDC_ISSUER: url, OIDC_CLIENT_ID: CLIENT_ID, OIDC_PROVIDER_NAME: 'Test ID' },
    buildIdToken: (claims) =>
      issuer.buildToken({
        scopesOrTransform: (header, payload) => Object.assign(payload, buildClaims(), claims),
      }),
    close,
  };
}
