// Serves route declarations: authenticate, limit the rate, parse, call the handler, answer.
// docs/api.md lists the fields of a declaration.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { Router } from 'express';
import { createRateLimiter } from '../lib/rateLimiter.js';
import { parseInput } from '../lib/validation.js';
import { createBodyReader } from './requestBody.js';
import { computeRequestKey } from './requestKey.js';

const ACCESS_LEVELS = ['public', 'user', 'subscriber', 'organiser'];

export function readBearerToken(request) {
  return /^Bearer (.+)$/i.exec(request.get('authorization'))?.[1] ?? '';
}

async function authorizeRequest(request, access, sessions) {
  if (access === 'public') return null;
  const user = await sessions.authenticateToken(readBearerToken(request));
  if (access === 'subscriber' && user.tier !== 'subscriber') {
    throw new AppError('subscription_required', 'This route requires the subscriber tier');
  }
  if (access === 'organiser' && user.role !== 'organiser') {
    throw new AppError('forbidden', 'This route requires the organiser role');
  }
  return user;
}

function createRequestHandler(route, services) {
  const name = `${route.method.toUpperCase()} ${route.path}`;
  if (!ACCESS_LEVELS.includes(route.access)) {
    throw new Error(`${name} has access "${route.access}"; expected one of ${ACCESS_LEVELS}`);
  }
  // Strict, because a misspelt filter would otherwise return unfiltered results.
  const querySchema = route.query?.strict();
  const readBody = createBodyReader(route);
  const rateLimiter = route.rateLimit && createRateLimiter(services, { name, ...route.rateLimit });

  return async (request, response) => {
    // Authorisation comes first, so that the server buffers no large body for an unauthorised caller.
    const user = await authorizeRequest(request, route.access, services.sessions);
    await rateLimiter?.consume(user?.id ?? request.ip);
    const params = route.params && parseInput(route.params, request.params, 'params');
    const query = querySchema && parseInput(querySchema, request.query, 'query');
    const body = await readBody(request, response);
    const requestKey = route.hasIdempotencyKey && computeRequestKey(request, body);
    const reply = await route.handler({ user, params, query, body, requestKey, request, response });
    if (!route.replyType) response.json(reply ?? {});
  };
}

export function createRouter(routes, services) {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, createRequestHandler(route, services));
  }
  return router;
}
