// Sessions and their rotating refresh tokens.
//
// Exchanging a token issues a child of it. The parent stays valid until one of its children is
// used, so a client that lost the reply can repeat the exchange. Any other token of the session
// proves that two parties hold its tokens, and revokes it.
import { randomBytes } from 'node:crypto';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { DAY_MS } from '@rookscout/core/time.js';
import { and, eq, gt, inArray, isNull, ne, sql } from 'drizzle-orm';
import { refreshTokens, sessions, users } from '../../../db/schema/accounts.js';
import { computeDigest } from '../crypto.js';
import { getSessionRoom } from '../sockets/rooms.js';
import { addMilliseconds } from '../time.js';
import { buildUser, readUser, selectUsers } from './users.js';

const REFRESH_TOKEN_BYTES = 32;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

async function issueRefreshToken(transaction, { sessionId, parentHash, expiresAt }) {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  await transaction
    .insert(refreshTokens)
    .values({ hash: computeDigest(refreshToken), sessionId, parentHash, expiresAt });
  return refreshToken;
}

export function createSessions({ db, clock, io, accessTokens }) {
  const selectSessionUser = selectUsers(db)
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), isNull(users.deletedAt)))
    .prepare('select_session_user');

  const computeExpiry = () => addMilliseconds(clock.now(), REFRESH_TOKEN_LIFETIME_MS);

  async function issueTokens(transaction, session) {
    const { id: sessionId, userId, lastUsedTokenHash: parentHash, expiresAt } = session;
    return {
      accessToken: accessTokens.signToken(sessionId),
      refreshToken: await issueRefreshToken(transaction, { sessionId, parentHash, expiresAt }),
      user: await readUser({ db: transaction, clock }, userId),
    };
  }

  async function revokeSessions(transaction, condition) {
    const revoked = await transaction.delete(sessions).where(condition).returning();
    // An empty list of rooms would address every socket.
    if (revoked.length === 0) return;
    io.in(revoked.map(({ id }) => getSessionRoom(id))).disconnectSockets(true);
  }

  async function exchangeToken(transaction, hash) {
    const [session] = await transaction
      .update(sessions)
      .set({ lastUsedTokenHash: hash, expiresAt: computeExpiry() })
      .from(refreshTokens)
      .where(
        and(
          eq(refreshTokens.hash, hash),
          eq(refreshTokens.sessionId, sessions.id),
          gt(refreshTokens.expiresAt, clock.now()),
          sql`(${sessions.lastUsedTokenHash} = ${hash}
            OR ${sessions.lastUsedTokenHash} IS NOT DISTINCT FROM ${refreshTokens.parentHash})`,
        ),
      )
      .returning();
    return session && issueTokens(transaction, session);
  }

  async function startSession(userId, { transaction = db } = {}) {
    const [session] = await transaction
      .insert(sessions)
      .values({ userId, expiresAt: computeExpiry() })
      .returning();
    return issueTokens(transaction, session);
  }

  async function refreshSession(refreshToken) {
    const hash = computeDigest(refreshToken);
    const tokens = await db.transaction((transaction) => exchangeToken(transaction, hash));
    if (tokens) return tokens;
    await endSession(refreshToken);
    throw new AppError('session_expired', 'refreshToken is unknown, expired or already replaced');
  }

  function endSession(refreshToken) {
    const tokenSessionIds = db
      .select({ sessionId: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.hash, computeDigest(refreshToken)));
    return revokeSessions(db, inArray(sessions.id, tokenSessionIds));
  }

  function endUserSessions(userId, { exceptSessionId, transaction = db } = {}) {
    const isOtherSession = exceptSessionId && ne(sessions.id, exceptSessionId);
    return revokeSessions(transaction, and(eq(sessions.userId, userId), isOtherSession));
  }

  /** Reads the database on each call, so that a sign-out or a tier change applies at once. */
  async function authenticateToken(accessToken) {
    const sessionId = accessTokens.verifyToken(accessToken);
    const [row] = await selectSessionUser.execute({ sessionId });
    if (!row) throw new AppError('unauthenticated', 'The session has ended');
    return { ...buildUser(row, clock.now()), sessionId };
  }

  /** Covers a revocation that raced with a handshake, or whose event was lost in an outage. */
  async function disconnectRevokedSockets() {
    const sockets = await io.local.fetchSockets();
    const sessionIds = sockets.map((socket) => socket.data.user.sessionId);
    const rows = await db
      .select({ id: sessions.id })
      .from(sessions)
      .where(sql`${sessions.id} = ANY(${sql.param(sessionIds)})`);
    const liveIds = new Set(rows.map(({ id }) => id));
    for (const socket of sockets) {
      if (!liveIds.has(socket.data.user.sessionId)) socket.disconnect(true);
    }
  }

  return {
    startSession,
    refreshSession,
    endSession,
    endUserSessions,
    authenticateToken,
    disconnectRevokedSockets,
  };
}
