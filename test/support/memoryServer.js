// A server without a database, for the app's logic tests. It runs the real router, and parses each
// request and reply with the real contracts.
import { randomUUID } from 'node:crypto';
import {
  LoginSchema,
  ReceiptRequestSchema,
  RefreshTokenRequestSchema,
  SessionReplySchema,
  UserReplySchema,
} from '@rookscout/core/contracts/accounts.js';
import { EmptyReplySchema } from '@rookscout/core/contracts/common.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { ExplorerQuerySchema, ExplorerReplySchema } from '@rookscout/core/contracts/explorer.js';
import { QuotaReplySchema } from '@rookscout/core/contracts/quota.js';
import { getTier } from '@rookscout/core/contracts/tiers.js';
import express from 'express';
import { createErrorHandler, rejectUnknownRoute } from '../../backend/src/http/errorHandler.js';
import { createRouter } from '../../backend/src/http/router.js';
import { listenOnLoopback } from '../../dev/server/listenOnLoopback.js';
import { FIXED_EXPLORER_REPLY, FIXED_PASSWORD, FIXED_QUOTA, FIXED_USER } from './fixedRecords.js';

function createSessionRoutes(state) {
  function issueSession() {
    const session = { accessToken: randomUUID(), refreshToken: randomUUID(), user: state.user };
    state.accessTokens.add(session.accessToken);
    state.refreshTokens.add(session.refreshToken);
    return session;
  }

  function signIn({ body }) {
    if (body.password === FIXED_PASSWORD) return issueSession();
    throw new AppError('invalid_credentials', 'password is not FIXED_PASSWORD');
  }

  function refreshSession({ body }) {
    if (state.refreshTokens.delete(body.refreshToken)) return issueSession();
    throw new AppError('session_expired', 'refreshToken is unknown');
  }

  function signOut({ body }) {
    state.refreshTokens.delete(body.refreshToken);
  }

  const tokenBody = RefreshTokenRequestSchema;
  return [
    { path: '/auth/login', body: LoginSchema, reply: SessionReplySchema, handler: signIn },
    { path: '/auth/refresh', body: tokenBody, reply: SessionReplySchema, handler: refreshSession },
    { path: '/auth/logout', body: tokenBody, reply: EmptyReplySchema, handler: signOut },
  ].map((route) => ({ method: 'post', access: 'public', ...route }));
}

function createUserRoutes(state) {
  function applyReceipt({ body }) {
    const { status, periodEnd } = JSON.parse(body.receipt);
    const subscription = { status, periodEnd };
    state.user = { ...state.user, subscription, tier: getTier(subscription, new Date()) };
    return { user: state.user };
  }

  return [
    { path: '/me', reply: UserReplySchema, handler: () => ({ user: state.user }) },
    {
      method: 'delete',
      path: '/me',
      reply: EmptyReplySchema,
      handler: () => state.refreshTokens.clear(),
    },
    {
      method: 'post',
      path: '/me/receipts',
      body: ReceiptRequestSchema,
      reply: UserReplySchema,
      handler: applyReceipt,
    },
    { path: '/quota', reply: QuotaReplySchema, handler: () => ({ quota: FIXED_QUOTA }) },
    {
      path: '/explorer',
      query: ExplorerQuerySchema,
      reply: ExplorerReplySchema,
      handler: () => FIXED_EXPLORER_REPLY,
    },
  ].map((route) => ({ method: 'get', access: 'user', ...route }));
}

function enforceReplyContract(route) {
  return { ...route, handler: (context) => route.reply.parse(route.handler(context) ?? {}) };
}

/** `overrides` maps a call such as 'GET /quota' to an Express handler that answers it instead. */
export async function startMemoryServer() {
  const state = { user: FIXED_USER, accessTokens: new Set(), refreshTokens: new Set() };
  const routes = [...createSessionRoutes(state), ...createUserRoutes(state)];
  const calls = [];
  const overrides = new Map();

  function authenticateToken(accessToken) {
    if (state.accessTokens.has(accessToken)) return state.user;
    throw new AppError('unauthenticated', 'accessToken is unknown');
  }

  function interceptCall(request, response, next) {
    const call = `${request.method} ${request.path}`;
    calls.push(call);
    return overrides.has(call) ? overrides.get(call)(request, response) : next();
  }

  const app = express().use(
    interceptCall,
    createRouter(routes.map(enforceReplyContract), { sessions: { authenticateToken } }),
    rejectUnknownRoute,
    createErrorHandler(console),
  );
  return { ...(await listenOnLoopback(app)), routes, state, calls, overrides };
}
