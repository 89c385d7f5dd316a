// An organiser's HTTP client. It signs in on first use and renews its session when that expires.
import { AppError, ERROR_STATUSES } from '@rookscout/core/contracts/errors.js';
import { PGN_MIME_TYPE } from '@rookscout/core/contracts/library.js';

const REQUEST_TIMEOUT_MS = 15_000;

const getRoundPath = (id) => `/broadcast-rounds/${encodeURIComponent(id)}`;
const toJsonContent = (value) => ({ type: 'application/json', body: JSON.stringify(value) });

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function readReply({ ok, status, url }, text) {
  const reply = parseJson(text);
  if (ok && reply) return reply;
  if (reply?.error === 'session_expired') {
    throw new AppError(
      reply.error,
      'This session was signed out. Run the command again to sign in, with the new ROOKSCOUT_PASSWORD if that has changed.',
    );
  }
  if (ERROR_STATUSES[reply?.error] === status) throw new AppError(reply.error, reply.message);
  // Any other reply comes from a proxy or a wifi login page.
  if (status === ERROR_STATUSES.payload_too_large) {
    throw new AppError(
      'payload_too_large',
      "A proxy refused the file as too large (HTTP 413). Ask the server's operator to allow 4 MiB.",
    );
  }
  throw new AppError('service_unavailable', `No Rookscout reply from ${url}: HTTP ${status}`);
}

/** Every method rejects with an AppError; an unreachable server is `service_unavailable`. */
export function createOrganiserClient({ serverUrl, email, password }) {
  let session = null;

  async function sendRequest(method, path, { type, body } = {}) {
    let response, text;
    try {
      response = await fetch(serverUrl.replace(/\/$/, '') + path, {
        method,
        body,
        headers: {
          ...(type && { 'content-type': type }),
          ...(session && { authorization: `Bearer ${session.accessToken}` }),
        },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      text = await response.text();
    } catch (error) {
      const reason = error.cause?.code ?? error.message;
      throw new AppError('service_unavailable', `No reply from ${serverUrl}: ${reason}`);
    }
    return readReply(response, text);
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
    changeBroadcast: (id, fields) =>
      request('PATCH', `/broadcasts/${encodeURIComponent(id)}`, toJsonContent(fields)),
    deleteBroadcast: (id) => request('DELETE', `/broadcasts/${encodeURIComponent(id)}`),
    createRound: (id, fields) =>
      request('POST', `/broadcasts/${encodeURIComponent(id)}/rounds`, toJsonContent(fields)),
    changeRound: (id, fields) => request('PATCH', getRoundPath(id), toJsonContent(fields)),
    deleteRound: (id) => request('DELETE', getRoundPath(id)),
    readBoards: (roundId) => request('GET', `${getRoundPath(roundId)}/boards`),
    deleteGame: (id) => request('DELETE', `/broadcast-games/${encodeURIComponent(id)}`),
    pushPgn: (roundId, body) =>
      request('POST', `${getRoundPath(roundId)}/pgn`, { type: PGN_MIME_TYPE, body }),
  };
}
