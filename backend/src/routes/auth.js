import {
  PasswordLoginSchema,
  RefreshTokenRequestSchema,
  SessionReplySchema,
} from '@rookscout/core/contracts/accounts.js';
import { EmptyReplySchema } from '@rookscout/core/contracts/common.js';

export function createAuthRoutes({ signIn, sessions }) {
  return [
    {
      method: 'post',
      path: '/auth/login',
      summary: 'Sign in',
      access: 'public',
      body: PasswordLoginSchema,
      reply: SessionReplySchema,
      handler: ({ body }) => signIn.signInWithPassword(body),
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
  ];
}
