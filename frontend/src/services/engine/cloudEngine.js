// This device's cloud engine session: start, stop, heartbeats and searches.
// State: `session`, `receivedAt` (the device time of `session.elapsedMs`) and `isUsable`.
import {
  CLOUD_EVENTS,
  CLOUD_HEARTBEAT_INTERVAL_MS,
  CLOUD_HEARTBEAT_TIMEOUT_MS,
  CLOUD_SESSION_STATES,
  CloudSessionReplySchema,
} from '@rookscout/core/contracts/cloud.js';
import { isSessionBilled } from '@rookscout/core/engine/cloudBilling.js';
import { createObservable } from '../createObservable.js';
import { createCloudSearch } from './cloudSearch.js';

const getStateRank = (session) => CLOUD_SESSION_STATES.indexOf(session.state);

export function createCloudEngine({ apiClient, realtime, sessionStore }) {
  const { getState, updateState, subscribe } = createObservable({
    session: null,
    receivedAt: 0,
    isUsable: false,
  });
  const cloudSearch = createCloudSearch(realtime);
  let closeConnection = null;

  async function postCommand(name, data) {
    const request = { method: 'post', url: `/cloud/${name}`, data };
    return (await apiClient.request({ ...request, schema: CloudSessionReplySchema })).session;
  }

  function openConnection(sessionId) {
    const heartbeatTimer = setInterval(sendHeartbeat, CLOUD_HEARTBEAT_INTERVAL_MS);
    const unsubscribe = realtime.subscribe({
      connect: () => {
        realtime.send(CLOUD_EVENTS.attach, { sessionId });
        sendHeartbeat();
      },
      disconnect: () => updateState({ isUsable: false }),
      [CLOUD_EVENTS.analysis]: cloudSearch.handleAnalysisEvent,
      [CLOUD_EVENTS.session]: (event) =>
        receiveSession(CloudSessionReplySchema.safeParse(event).data?.session),
    });
    return () => {
      clearInterval(heartbeatTimer);
      unsubscribe();
    };
  }

  function setSession(session) {
    const previousSession = getState().session;
    const isUsable = session?.state === 'running' && realtime.isConnected();
    updateState({ session, receivedAt: Date.now(), isUsable });
    // A subscriber may have stopped the session in the meantime.
    const isBilled = isSessionBilled(getState().session);
    if (!isBilled || session.id !== previousSession?.id) {
      closeConnection?.();
      closeConnection = null;
    }
    if (isBilled) closeConnection ??= openConnection(session.id);
  }

  // Replies and events can overtake one another, and a session's state only moves forwards.
  function receiveSession(session) {
    const current = getState().session;
    const isCurrent = session && session.id === current?.id;
    if (isCurrent && getStateRank(session) >= getStateRank(current)) setSession(session);
  }

  async function sendHeartbeat() {
    const { session } = getState();
    try {
      receiveSession(await postCommand('heartbeat', { sessionId: session.id }));
    } catch {
      const hasExpired = Date.now() - getState().receivedAt >= CLOUD_HEARTBEAT_TIMEOUT_MS;
      if (hasExpired) receiveSession({ ...session, state: 'stopped', stopReason: 'no_heartbeat' });
    }
  }

  async function startSession({ capCents, acceptedRateCents }) {
    setSession(await postCommand('start', { capCents, acceptedRateCents }));
  }

  /** Never rejects: without heartbeats the server ends the session itself, billed to the last one. */
  async function stopSession(reason = 'user') {
    const { session, receivedAt } = getState();
    if (!isSessionBilled(session)) return;
    const elapsedMs = session.elapsedMs + Date.now() - receivedAt;
    setSession({ ...session, elapsedMs, state: 'stopping', stopReason: reason });
    const bill = await postCommand('stop', { sessionId: session.id, reason }).catch(() => session);
    // The bill is final even while the worker is still ending the engine process.
    const state = bill.state === 'failed' ? 'failed' : 'stopped';
    receiveSession({ ...bill, state, stopReason: bill.stopReason ?? reason });
  }

  async function search(request) {
    try {
      return await cloudSearch.search(getState().session.id, request);
    } catch (error) {
      // Learning that the session has ended moves the search to the local engine.
      if (error.code === 'cloud_session_ended') await sendHeartbeat();
      throw error;
    }
  }

  sessionStore.subscribe(({ user }) => {
    const { session } = getState();
    if (session && session.userId !== user?.id) setSession(null);
  });

  return { getState, subscribe, startSession, stopSession, search };
}
