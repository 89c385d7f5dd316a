// An HTTP client for server tests. It holds every JSON reply to the contract of its route.
import { ErrorReplySchema } from '@rookscout/core/contracts/common.js';
import { z } from 'zod';

function findRoute(routes, method, pathname) {
  return routes.find(
    (route) =>
      route.method === method &&
      new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(pathname),
  );
}

function buildUrl(baseUrl, path, query = {}) {
  const url = new URL(path, baseUrl);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, value);
  }
  return url;
}

function encodeBody(body) {
  const isRaw = body === undefined || typeof body === 'string' || ArrayBuffer.isView(body);
  return isRaw ? body : JSON.stringify(body);
}

async function readReply(response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const text = bytes.toString();
  const headers = Object.fromEntries(response.headers);
  const isJson = headers['content-type']?.startsWith('application/json');
  return { status: response.status, headers, bytes, text, body: isJson ? JSON.parse(text) : null };
}

export function createTestClient({ baseUrl, routes, getAccessToken }) {
  async function sendRequest(method, path, body, { query, headers } = {}) {
    const url = buildUrl(baseUrl, path, query);
    const response = await fetch(url, {
      method: method.toUpperCase(),
      body: encodeBody(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(getAccessToken && { authorization: `Bearer ${getAccessToken()}` }),
        ...headers,
      },
    });
    const reply = await readReply(response);
    const schema = response.ok ? findRoute(routes, method, url.pathname)?.reply : ErrorReplySchema;
    const error = schema?.safeParse(reply.body).error;
    if (error) throw new Error(`${method} ${path} broke its contract:\n${z.prettifyError(error)}`);
    return reply;
  }

  return {
    sendRequest,
    get: (path, options) => sendRequest('get', path, undefined, options),
    delete: (path, options) => sendRequest('delete', path, options?.body, options),
    post: (path, body, options) => sendRequest('post', path, body, options),
    put: (path, body, options) => sendRequest('put', path, body, options),
    patch: (path, body, options) => sendRequest('patch', path, body, options),
  };
}
