import { once } from 'node:events';
import { gzipSync } from 'node:zlib';
import { rateLimitCounters } from '../../../backend/db/schema/infrastructure.js';
import { getMaxBodyBytes } from '../../../backend/src/http/requestBody.js';
import { createRouteTable } from '../../../backend/src/routes/routeTable.js';
import {
  EVENT_NAMES,
  getRouteName,
  listEventCalls,
  listRouteCalls,
  ROUTE_NAMES,
  sendCall,
} from './calls.js';
import { createOwnerData, useAccessTestServer } from './ownerData.js';

const BAD_TEXTS = ['', 'a\0b', '\ud800', '__proto__', `%_\\'"`, '9'.repeat(10), 'x'.repeat(10_000)];
const BAD_NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 50, 1e308];
const NESTED_JSON = `${'['.repeat(1000)}${']'.repeat(1000)}`;

const server = useAccessTestServer();

let ownerData;

beforeAll(async () => {
  ownerData = await createOwnerData(server);
});

/** Returns copies of `value`, each with one leaf replaced by a bad value. */
function listMutations(value) {
  if (typeof value !== 'object' || value === null) {
    return [null, [{}], ...(typeof value === 'number' ? BAD_NUMBERS : BAD_TEXTS)];
  }
  return Object.entries(value).flatMap(([key, child]) =>
    listMutations(child).map((mutation) =>
      Array.isArray(value) ? value.with(key, mutation) : { ...value, [key]: mutation },
    ),
  );
}

/** Sends `buildBody(route)` to every route of `routes`, and returns the distinct errors. */
async function collectErrors(routes, buildBody) {
  const errors = new Set();
  for (const route of routes) {
    const routeName = getRouteName(route);
    const body = { [route.bodyType ? 'pgn' : 'body']: buildBody(route) };
    const call = { ...listRouteCalls(ownerData)[routeName], ...body };
    errors.add((await sendCall(ownerData.owner, routeName, call)).body.error);
  }
  return [...errors];
}

test.each(ROUTE_NAMES)('no bad value makes %s fail with a server error', async (routeName) => {
  const { isPublic, refusal, ...call } = listRouteCalls(ownerData)[routeName];
  const failedCalls = [];

  for (const mutation of listMutations(call)) {
    const { status } = await sendCall(ownerData.owner, routeName, mutation);
    if (status >= 500) failedCalls.push(mutation);
    if (status === 429) await server.db.delete(rateLimitCounters);
  }

  expect(failedCalls).toEqual([]);
});

test.each(EVENT_NAMES)(
  'no bad value makes the event %s fail with a server error',
  async (event) => {
    const socket = await ownerData.owner.connectSocket();
    const errors = [];

    for (const payload of listMutations(listEventCalls(ownerData)[event].payload)) {
      errors.push((await socket.emitWithAck(event, payload)).error);
    }

    expect(errors).not.toContain('internal_error');
  },
);

test.each([
  ['truncated', '{"name": "a'],
  ['deeply nested', `{"review": ${NESTED_JSON}}`],
])('every route refuses %s JSON', async (_, json) => {
  const routes = createRouteTable(server.services).filter((route) => route.body);

  expect(await collectErrors(routes, () => json)).toEqual(['invalid_request']);
});

test('every route refuses a body one byte over its limit', async () => {
  const routes = createRouteTable(server.services).filter((route) => route.body || route.bodyType);

  const errors = await collectErrors(routes, (route) => Buffer.alloc(getMaxBodyBytes(route) + 1));

  expect(errors).toEqual(['payload_too_large']);
});

test('the size limit applies after decompression', async () => {
  const headers = { 'content-encoding': 'gzip' };

  const reply = await server.guest.post('/auth/login', gzipSync(Buffer.alloc(1e7)), { headers });

  expect(reply.body.error).toBe('payload_too_large');
});

test('a body of another media type is refused', async () => {
  const headers = { 'content-type': 'text/plain' };

  expect((await server.guest.post('/auth/login', '{}', { headers })).body).toEqual({
    error: 'unsupported_media_type',
    message: 'Content-Type must be application/json',
  });
});

test('a path with broken percent-encoding is refused', async () => {
  expect((await ownerData.owner.get('/players/%E0%A4%A')).body.error).toBe('invalid_request');
});

test('a misspelt query parameter is refused by name', async () => {
  expect((await ownerData.owner.get('/master-games?fromyear=2020')).body).toEqual({
    error: 'invalid_request',
    message: 'query: Unrecognized key: "fromyear"',
  });
});

test.each(EVENT_NAMES)('the event %s refuses a deeply nested payload', async (event) => {
  const socket = await ownerData.owner.connectSocket();

  expect(await socket.emitWithAck(event, JSON.parse(NESTED_JSON))).toEqual({
    error: 'invalid_request',
    message: 'payload nests over 32 levels',
  });
});

test('an oversized message closes the socket', async () => {
  const socket = await ownerData.owner.connectSocket();

  socket.emit('join', 'x'.repeat(70_000));

  expect((await once(socket, 'disconnect'))[0]).toBe('transport close');
});

test('a flood of events is refused', async () => {
  const socket = await ownerData.owner.connectSocket();

  const replies = await Promise.all(Array.from({ length: 401 }, () => socket.emitWithAck('leave')));

  expect(replies.map((reply) => reply.error)).toContain('rate_limited');
});
