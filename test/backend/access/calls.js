// A valid call of every route and socket event, aimed at the data that createOwnerData returns.
// `refusal` is the error that another user gets; without one, the call acts on that user's own data.
import { START_FEN } from '@rookscout/core/chess/fen.js';
import {
  buildPgn,
  buildReceipt,
  OWNER_PASSWORD,
  PGN_HEADERS,
  PLAYER_ID,
  PUZZLE_ID,
  SECRET,
} from './ownerData.js';

const FAR_FUTURE_MS = Date.parse('2030-01-01T00:00:00Z');
const OTHER_PGN = buildPgn('Other');

function listAccountCalls({ owner: { id, email } }) {
  const passwordReset = { email, code: '00000000', password: 'other password' };
  return {
    'GET /health': { isPublic: true },
    'GET /metrics': { refusal: 'unauthenticated' },
    'GET /openapi.json': { isPublic: true },
    'GET /auth/provider': { isPublic: true },
    'POST /auth/login': {
      isPublic: true,
      body: { email, password: 'other password' },
      refusal: 'invalid_credentials',
    },
    'POST /auth/codes': { isPublic: true, body: { email, purpose: 'sign_in', locale: 'de' } },
    'POST /auth/password': { isPublic: true, body: passwordReset, refusal: 'invalid_code' },
    'POST /auth/refresh': {
      isPublic: true,
      body: { refreshToken: id },
      refusal: 'session_expired',
    },
    'POST /auth/logout': { isPublic: true, body: { refreshToken: id } },
    'POST /auth/logout-all': {},
    'GET /me': {},
    'PATCH /me': { body: { id, locale: 'de' } },
    'DELETE /me': {},
    'PUT /me/password': {
      body: { currentPassword: OWNER_PASSWORD, newPassword: 'other password' },
      refusal: 'wrong_password',
    },
    'POST /me/receipts': { body: { receipt: buildReceipt(id) }, refusal: 'receipt_in_use' },
    'GET /quota': {},
  };
}

function listLibraryCalls({ folderId, fileId, gameId, importId }) {
  const gameEdit = {
    fileId,
    pgn: OTHER_PGN,
    sortKey: 1,
    baseRevision: 1,
    updatedAt: FAR_FUTURE_MS,
  };
  const edits = [
    { type: 'folder', id: folderId, name: 'Other', deleted: true, updatedAt: FAR_FUTURE_MS },
    { type: 'file', id: fileId, folderId, name: 'Other', updatedAt: FAR_FUTURE_MS },
    { type: 'game', id: gameId, ...gameEdit },
  ];
  return {
    'GET /sync': { query: { since: '0' } },
    'POST /sync': { body: { edits } },
    'PUT /games/:id': { params: { id: gameId }, body: { ...gameEdit, fileName: 'Other' } },
    'DELETE /games/:id': { params: { id: gameId }, body: { updatedAt: FAR_FUTURE_MS } },
    'POST /import': { query: { fileId, importId }, pgn: OTHER_PGN, refusal: 'not_found' },
    'PUT /imports/:id/reservation': { params: { id: importId }, body: { sizeBytes: 1 } },
    'DELETE /imports/:id/reservation': { params: { id: importId } },
    'GET /files/:id/export': { params: { id: fileId }, refusal: 'not_found' },
    'POST /positions/search': { body: { fen: START_FEN, cursor: null, includesRecords: true } },
  };
}

function listPlayerCalls() {
  const params = { id: PLAYER_ID };
  return {
    'GET /players': { query: { name: 'Doe', country: 'DEU', title: 'GM', cursor: undefined } },
    'POST /players/match': { body: { entries: [{ name: 'Doe, Ada', fideId: '1', rating: 2000 }] } },
    'GET /players/:id': { params },
    'GET /players/:id/dossier': { params },
    'GET /players/:id/links': { params },
    'POST /players/:id/links': { params, body: { site: 'lichess', handle: 'other' } },
    'DELETE /players/:id/links/:site/:handle': {
      params: { ...params, site: 'lichess', handle: SECRET },
    },
    'GET /followed-players': {},
    'PUT /followed-players/:id': { params },
    'DELETE /followed-players/:id': { params },
  };
}

function listBroadcastCalls({ broadcastId, roundId, board }) {
  const read = (id) => ({ params: { id } });
  const change = (id, body) => ({ params: { id }, body, refusal: 'not_found' });
  const round = { name: 'Other', startsAt: '2026-03-15T11:00:00Z' };
  return {
    'GET /broadcasts': {},
    'GET /broadcasts/:id': read(broadcastId),
    'GET /broadcasts/:id/standings': read(broadcastId),
    'GET /broadcast-rounds/:id/boards': read(roundId),
    'GET /broadcast-games/:id': read(board.gameId),
    'GET /broadcast-players/:id': read(board.white.id),
    'POST /broadcasts': { body: { name: 'Other', delaySeconds: 0 } },
    'PATCH /broadcasts/:id': change(broadcastId, { name: 'Other' }),
    'DELETE /broadcasts/:id': change(broadcastId),
    'POST /broadcasts/:id/rounds': change(broadcastId, round),
    'PATCH /broadcast-rounds/:id': change(roundId, round),
    'DELETE /broadcast-rounds/:id': change(roundId),
    'POST /broadcast-rounds/:id/pgn': { ...change(roundId), pgn: OTHER_PGN },
    'DELETE /broadcast-games/:id': change(board.gameId),
  };
}

function listCloudCalls({ cloudSessionId: sessionId }) {
  return {
    'GET /cloud': {},
    'POST /cloud/start': { body: { capCents: 100 } },
    'POST /cloud/stop': { body: { sessionId }, refusal: 'not_found' },
    'POST /cloud/heartbeat': { body: { sessionId }, refusal: 'not_found' },
  };
}

function listReferenceCalls() {
  return {
    'GET /explorer': { query: { fen: START_FEN, minRating: 2000, speeds: 'rapid' } },
    'GET /tablebase': { query: { fen: '4k3/8/8/8/8/8/8/4K3 w - - 0 1' } },
    'GET /master-games': {
      query: { player: 'Doe', event: 'Open', opening: 'B20', fromYear: 2000, cursor: undefined },
    },
    'GET /master-games/:id': { params: { id: 1 }, refusal: 'not_found' },
    'GET /offline-pack': {},
    'GET /offline-pack/chunks/:id': { params: { id: 1 }, refusal: 'not_found' },
    'GET /puzzles': { query: { theme: 'fork' } },
    'POST /puzzles/attempts': {
      body: { attempts: [{ puzzleId: PUZZLE_ID, solved: false, at: '2026-03-14T11:00:00Z' }] },
    },
  };
}

export function listRouteCalls(ownerData) {
  return {
    ...listAccountCalls(ownerData),
    ...listLibraryCalls(ownerData),
    ...listPlayerCalls(),
    ...listBroadcastCalls(ownerData),
    ...listCloudCalls(ownerData),
    ...listReferenceCalls(),
  };
}

export function listEventCalls({ broadcastId, cloudSessionId: sessionId }) {
  const position = { startFen: START_FEN, moves: ['e2e4'], variant: 'standard' };
  return {
    join: { payload: `broadcast:${broadcastId}` },
    leave: { payload: `broadcast:${broadcastId}` },
    'cloud:attach': { payload: { sessionId } },
    'cloud:search': {
      payload: { sessionId, sequence: 1, search: { position, depth: 1 } },
      refusal: 'not_found',
    },
  };
}

// Jest needs the names before any data exists.
const PLACEHOLDER_DATA = { owner: {}, board: { white: {} } };
export const ROUTE_NAMES = Object.keys(listRouteCalls(PLACEHOLDER_DATA));
export const EVENT_NAMES = Object.keys(listEventCalls(PLACEHOLDER_DATA));

export const getRouteName = ({ method, path }) => `${method.toUpperCase()} ${path}`;

export function sendCall(client, routeName, { params, query, body, pgn, headers }) {
  const [method, pattern] = routeName.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const options = { query, headers: { ...(pgn !== undefined && PGN_HEADERS), ...headers } };
  return client.sendRequest(method.toLowerCase(), path, pgn ?? body, options);
}
