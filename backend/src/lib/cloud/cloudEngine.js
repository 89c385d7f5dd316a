// The API's side of the cloud engine. It only writes session records: workers run the engines.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { isSessionBilled } from '@rookscout/core/engine/cloudBilling.js';
import { EngineError } from '@rookscout/core/engine/engineError.js';
import { resolveEnginePosition } from '@rookscout/core/engine/enginePosition.js';
import { and, desc, eq, sql } from 'drizzle-orm';
import { cloudSessions } from '../../../db/schema/cloud.js';
import { readMonthCost } from './charges.js';
import { isBilledSessionOf, openSession } from './openSession.js';
import { createSessionRecords } from './sessionRecords.js';
import { findFreeWorker } from './workerRegistry.js';

const MAX_LISTED_SESSION_COUNT = 30;

/** Returns `search` with its position rewritten by the rules, so that no client text is stored. */
function validateSearch(search) {
  try {
    const { history } = resolveEnginePosition(search.position);
    return { ...search, position: { ...history, variant: search.position.variant } };
  } catch (error) {
    throw error instanceof EngineError ? new AppError('invalid_request', error.message) : error;
  }
}

export function createCloudEngine(services) {
  const { db, clock, settings, cloudWorker } = services;
  const records = createSessionRecords(services);

  /** Newest first. A session that has not stopped sorts before one that started with it. */
  function selectSessions(userId, sessionId) {
    return db
      .select()
      .from(cloudSessions)
      .where(and(eq(cloudSessions.userId, userId), sessionId && eq(cloudSessions.id, sessionId)))
      .orderBy(desc(cloudSessions.startedAt), desc(cloudSessions.stoppedAt));
  }

  /** Returns the user's session `sessionId`, or their newest, after applying the expiry rules. */
  async function readSettledSession(userId, sessionId) {
    await records.settleSessions(userId);
    const [session] = await selectSessions(userId, sessionId).limit(1);
    if (sessionId && !session) throw new AppError('not_found', `No session has id ${sessionId}`);
    return session;
  }

  function updateBilledSession({ userId, id }, changes, condition) {
    return db
      .update(cloudSessions)
      .set(changes)
      .where(and(eq(cloudSessions.id, id), isBilledSessionOf(userId), condition));
  }

  const createHeartbeat = () => ({ lastHeartbeatAt: clock.now(), disconnectedAt: null });

  return {
    async readStatus(user) {
      await records.settleSessions(user.id);
      const [rows, endedCostCents, worker] = await Promise.all([
        selectSessions(user.id).limit(MAX_LISTED_SESSION_COUNT),
        readMonthCost(db, user.id, clock.now()),
        findFreeWorker(db, clock.now()),
      ]);
      const sessions = rows.map(records.serializeSession);
      return {
        ratePerMinuteCents: settings.cloudRateCents,
        currency: settings.cloudCurrency,
        month: {
          costCents: endedCostCents + (sessions.find(isSessionBilled)?.costCents ?? 0),
          limitCents: settings.cloudMonthlyLimitCents,
        },
        engine: worker ? { threads: worker.threads, hashMb: worker.hashMb } : null,
        sessions,
      };
    },

    async startSession(user, options) {
      await records.settleSessions(user.id);
      const session = await openSession(services, user.id, options);
      await cloudWorker.notifyWorker(session.workerId);
      return records.serializeSession(session);
    },

    async stopSession(user, { sessionId, reason }) {
      const session = await readSettledSession(user.id, sessionId);
      if (!session) return null;
      if (isSessionBilled(session)) {
        await records.endBilling(session, { reason });
        await cloudWorker.notifyWorker(session.workerId);
      }
      return records.serializeSession(await readSettledSession(user.id, session.id));
    },

    async recordHeartbeat(user, sessionId) {
      const session = await readSettledSession(user.id, sessionId);
      await updateBilledSession(session, createHeartbeat());
      return records.serializeSession(session);
    },

    async recordDisconnection(user, sessionId) {
      await updateBilledSession(
        { userId: user.id, id: sessionId },
        { disconnectedAt: clock.now() },
      );
    },

    /** Replaces the session's search. The worker sends the results to the socket `socketId`. */
    async requestSearch(user, { sessionId, socketId, sequence, search }) {
      const session = await readSettledSession(user.id, sessionId);
      if (!isSessionBilled(session)) {
        throw new AppError('cloud_session_ended', `Session ${sessionId} is ${session.state}`);
      }
      const changes = {
        ...createHeartbeat(),
        ...(search && { lastRequestAt: clock.now() }),
        request: { socketId, sequence, search: search && validateSearch(search) },
      };
      // A socket's events are handled concurrently, so an earlier one can get here later.
      const isNewest = sql`(${cloudSessions.request}->>'socketId' IS DISTINCT FROM ${socketId}
        OR (${cloudSessions.request}->>'sequence')::int < ${sequence})`;
      await updateBilledSession(session, changes, isNewest);
      await cloudWorker.notifyWorker(session.workerId);
    },
  };
}
