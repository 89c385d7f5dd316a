// An organiser's HTTP client. It signs in on first use and renews its session when that expires.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { PGN_MIME_TYPE } from '@rookscout/core/contracts/library.js';

const REQUEST_TIMEOUT_MS = 15_000;

const toJsonContent = (value) => ({ type: 'application/json', body: JSON.stringify(value) });

/** Every method rejects with an AppError; an unreachable server is `service_unavailable`. */
export function createOrganiserClient({ serverUrl, email, password }) {
  let session = null;

  async function sendRequest(method, path, { type, body } = {}) {
    let reply;
    try {
      const response = await fetch(serverUrl.replace(/\/$/, '') + path, {
        method,
        body,
        headers: {
          ...(type && { 'content-type': type }),
          ...(session && { authorization: `Bearer ${session.accessToken}` }),
        },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      reply = await response.json();
    } catch (error) {
      const reason = error.cause?.code ?? error.message;
      throw new AppError('service_unavailable', `No reply from ${serverUrl}: ${reason}`);
    }
    if (reply.error) throw new AppError(reply.error, reply.message);
    return reply;
  }

  async function renewSession() {
    const [path, credentials] = session
      ? ['/auth/refresh', { refreshToken: session.refreshToken }]
      : ['/auth/login', { email, password }];
    session = await sendRequest('POST', path, toJsonContent(credentials));
  }

  async function request(method, path, content) {
    if (!session) await renewSession();
    try {
      return await sendRequest(method, path, content);
    } catch (error) {
      if (error.code !== 'unauthenticated') throw error;
      await renewSession();
      return sendRequest(method, path, content);
    }
  }

  return {
    listBroadcasts: () => request('GET', '/broadcasts'),
    createBroadcast: (fields) => request('POST', '/broadcasts', toJsonContent(fields)),
    deleteBroadcast: (id) => request('DELETE', `/broadcasts/${encodeURIComponent(id)}`),
    createRound: (id, fields) =>
      request('POST', `/broadcasts/${encodeURIComponent(id)}/rounds`, toJsonContent(fields)),
    pushPgn: (roundId, body) =>
      request('POST', `/broadcast-rounds/${encodeURIComponent(roundId)}/pgn`, {
        type: PGN_MIME_TYPE,
        body,
      }),
  };
}
