// One user with data of every kind, and a reader that finds their rows by walking the schema.
import { randomUUID } from 'node:crypto';
import { positionBuckets } from '../../../backend/db/schema/library.js';
import { players } from '../../../backend/db/schema/players.js';
import { puzzles } from '../../../backend/db/schema/puzzles.js';
import { createScriptedEngine } from '../../support/scriptedEngine.js';
import { useTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

/** Appears in all of the owner's private data. */
export const SECRET = 'OwnerSecret';
export const OWNER_PASSWORD = 'owner password';
export const PLAYER_ID = '1000001';
export const PUZZLE_ID = 'backRank';
export const PGN_HEADERS = { 'content-type': 'application/x-chess-pgn' };

export function buildPgn(event) {
  return `[Event "${event}"]\n[White "Doe, Ada"]\n[Black "Roe, Ben"]\n\n1. e4 e5 *\n`;
}

export function buildReceipt(purchaseId) {
  const dates = { periodEnd: '2030-01-01T00:00:00Z', issuedAt: '2026-03-14T00:00:00Z' };
  return JSON.stringify({ purchaseId, status: 'active', ...dates });
}

export const SERVER_OPTIONS = {
  startEngineProcess: (listeners) => createScriptedEngine().startProcess(listeners),
  environment: { CLOUD_ENGINE_SLOTS: '1000' },
};

/** Adds what an owner's data refers to: a player, a puzzle and an engine worker. */
export async function insertSharedData(server) {
  const names = { name: 'Doe, Ada', identityKey: 'doe ada', searchTerms: 'doe ada' };
  await server.db.insert(players).values({ id: Number(PLAYER_ID), ...names });
  await server.db.insert(puzzles).values({
    id: PUZZLE_ID,
    previousFen: '6k1/6pp/8/8/8/8/8/R5K1 b - - 0 1',
    moves: 'g8h8 a1a8',
    rating: 1500,
    ratingDeviation: 80,
    themes: [],
  });
  await server.runJob('runCloudSessions');
}

export function useAccessTestServer() {
  const server = useTestServer(SERVER_OPTIONS);
  beforeAll(() => insertSharedData(server));
  return server;
}

/** Has every privilege, so that only ownership can refuse it a call. */
export function createPrivilegedUser(server, options) {
  return server.createUser({ role: 'organiser', tier: 'subscriber', ...options });
}

async function createLibrary(owner) {
  const folderId = randomUUID();
  await owner.post('/sync', {
    edits: [{ type: 'folder', id: folderId, name: SECRET, updatedAt: 1 }],
  });
  const query = { name: SECRET, folderId, importId: randomUUID() };
  await owner.post('/import', buildPgn(SECRET), { query, headers: PGN_HEADERS });
  await owner.put(`/imports/${query.importId}/reservation`, { sizeBytes: 1000 });
  const [game] = (await owner.get('/sync')).body.games;
  return { folderId, importId: query.importId, fileId: game.fileId, gameId: game.id };
}

async function createBroadcast(owner) {
  const { broadcast } = (await owner.post('/broadcasts', { name: 'Open' })).body;
  const newRound = { name: 'Round 1', startsAt: '2026-03-14T11:00:00Z' };
  const { round } = (await owner.post(`/broadcasts/${broadcast.id}/rounds`, newRound)).body;
  await owner.post(`/broadcast-rounds/${round.id}/pgn`, buildPgn('Open'), { headers: PGN_HEADERS });
  const [board] = (await owner.get(`/broadcast-rounds/${round.id}/boards`)).body.boards;
  await owner.patch(`/broadcasts/${broadcast.id}`, { delaySeconds: 900 });
  await owner.post(`/broadcast-rounds/${round.id}/pgn`, buildPgn('Late'), { headers: PGN_HEADERS });
  return { broadcastId: broadcast.id, roundId: round.id, board };
}

async function startCloudSession(owner) {
  const { session } = (await owner.post('/cloud/start', {})).body;
  await waitUntil(async () => (await owner.get('/cloud')).body.sessions[0].state === 'running');
  return session.id;
}

/** Returns the owner's client as `owner`, beside the ids of what they own. */
export async function createOwnerData(server) {
  const owner = await createPrivilegedUser(server, { password: OWNER_PASSWORD });
  const idToken = await server.issuer.buildIdToken({ sub: owner.id, email: owner.email });
  await server.guest.post('/auth/login', { idToken });
  await owner.post('/me/receipts', { receipt: buildReceipt(owner.id) });
  await owner.get('/players', { query: { name: 'Doe' }, headers: { 'idempotency-key': '1' } });
  await owner.post(`/players/${PLAYER_ID}/links`, { site: 'lichess', handle: SECRET });
  await owner.put(`/followed-players/${PLAYER_ID}`);
  const attempt = { puzzleId: PUZZLE_ID, solved: true, at: server.clock.now() };
  await owner.post('/puzzles/attempts', { attempts: [attempt] });
  // Only a library of thousands of games fills this table by itself.
  const emptyBucket = { bucket: 0, segment: 1000, postings: Buffer.alloc(0) };
  await server.db.insert(positionBuckets).values({ userId: owner.id, ...emptyBucket });
  return {
    owner,
    ...(await createLibrary(owner)),
    ...(await createBroadcast(owner)),
    cloudSessionId: await startCloudSession(owner),
  };
}

async function listForeignKeys(pool) {
  const listColumns = (table, numbers) => `(
    SELECT string_agg(quote_ident(attname), ', ' ORDER BY array_position(${numbers}, attnum))
    FROM pg_attribute WHERE attrelid = ${table} AND attnum = ANY(${numbers}))`;
  const { rows } = await pool.query(`
    SELECT conrelid::regclass::text AS child, ${listColumns('conrelid', 'conkey')} AS "childColumns",
      confrelid::regclass::text AS parent, ${listColumns('confrelid', 'confkey')} AS "parentColumns"
    FROM pg_constraint WHERE contype = 'f' AND conrelid <> confrelid`);
  return rows;
}

function buildRowQueries(foreignKeys, table, condition) {
  const childQueries = foreignKeys
    .filter(({ parent }) => parent === table)
    .flatMap(({ child, childColumns, parentColumns }) => {
      const parentRows = `SELECT ${parentColumns} FROM ${table} WHERE ${condition}`;
      return buildRowQueries(foreignKeys, child, `(${childColumns}) IN (${parentRows})`);
    });
  const rows = `SELECT owned::text FROM ${table} owned WHERE ${condition} ORDER BY 1`;
  return [`SELECT '${table}' AS "table", ARRAY(${rows}) AS "rows"`, ...childQueries];
}

/** Returns `{ table, rows }` for every path of foreign keys that leads to the user. */
export async function readOwnedRows({ services: { pool } }, userId) {
  const queries = buildRowQueries(await listForeignKeys(pool), 'users', 'id = $1');
  return (await pool.query(`${queries.join(' UNION ALL ')} ORDER BY 1, 2`, [userId])).rows;
}
