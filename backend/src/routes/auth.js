import {
  CodeRequestSchema,
  LoginSchema,
  ProviderReplySchema,
  RefreshTokenRequestSchema,
  SessionReplySchema,
  SetPasswordSchema,
} from '@rookscout/core/contracts/accounts.js';
import { EmptyReplySchema } from '@rookscout/core/contracts/common.js';

export function createAuthRoutes({ signIn, signInCodes, sessions, identityProvider }) {
  return [
    {
      method: 'post',
      path: '/auth/login',
      summary: "Sign in with a password, an e-mailed code or a provider's ID token",
      access: 'public',
      body: LoginSchema,
      reply: SessionReplySchema,
      handler: ({ body, request }) => signIn.signInWithCredentials(body, request.ip),
    },
    {
      method: 'get',
      path: '/auth/provider',
      summary: 'Read the OpenID Connect provider, if one is set',
      access: 'public',
      reply: ProviderReplySchema,
      handler: () => ({ provider: identityProvider?.description ?? null }),
    },
    {
      method: 'post',
      path: '/auth/codes',
      summary: 'E-mail a single-use code',
      access: 'public',
      body: CodeRequestSchema,
      reply: EmptyReplySchema,
      handler: ({ body, request }) => signInCodes.requestCode(body, request.ip),
    },
    {
      method: 'post',
      path: '/auth/password',
      summary: 'Register, or reset a password, with an e-mailed code',
      access: 'public',
      body: SetPasswordSchema,
      reply: SessionReplySchema,
      handler: ({ body }) => signIn.setPasswordWithCode(body),
    },
    {
      method: 'post',
      path: '/auth/refresh',
      summary: 'Exchange a refresh token for new tokens',
      access: 'public',
      body: RefreshTokenRequestSchema,
      reply: SessionReplySchema,
      handler: ({ body }) => sessions.refreshSession(body.refreshToken),
    },
    {
      method: 'post',
      path: '/auth/logout',
      summary: 'End the session of a refresh token',
      access: 'public',
      body: RefreshTokenRequestSchema,
      reply: EmptyReplySchema,
      handler: ({ body }) => sessions.endSession(body.refreshToken),
    },
    {
      method: 'post',
      path: '/auth/logout-all',
      summary: 'End every session of the signed-in user',
      access: 'user',
      reply: EmptyReplySchema,
      handler: ({ user }) => sessions.endUserSessions(user.id),
    },
  ];
}
