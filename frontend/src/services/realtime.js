// The app's one Socket.IO connection. It is open only while it has a subscriber, the user is signed
// in and the device is online.
//   const unsubscribe = realtime.subscribe({ connect: joinRoom, board: applyBoard });
import { io } from 'socket.io-client';
import { ApiError } from './apiError.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const MIN_RECONNECTION_DELAY_MS = 500;
const MAX_RECONNECTION_DELAY_MS = 15_000;

export function createRealtime({ apiUrl, apiClient, sessionStore, network }) {
  let subscriberCount = 0;
  let isOnline = true;
  let connectedUserId = null;
  let refusalCount = 0;
  let retryTimer;

  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: MIN_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    // Without a token the server refuses the handshake, which schedules a retry.
    auth: async (sendCredentials) =>
      sendCredentials({ token: await apiClient.getAccessToken().catch(() => '') }),
  });

  function updateConnection() {
    const isNeeded = subscriberCount > 0 && isOnline;
    const userId = (isNeeded && sessionStore.getSession()?.user.id) || null;
    if (userId === connectedUserId) return;
    connectedUserId = userId;
    refusalCount = 0;
    clearTimeout(retryTimer);
    socket.disconnect();
    if (userId) socket.connect();
  }

  // Socket.IO backs off after a transport failure, but gives up when the server refuses or closes.
  function retryAfterRefusal({ isTokenExpired }) {
    if (socket.active || !connectedUserId) return;
    const delayMs = MIN_RECONNECTION_DELAY_MS * (2 ** refusalCount - 1);
    refusalCount += 1;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(
      async () => {
        // After a failed refresh the server refuses again, unless the session has been cleared.
        if (isTokenExpired) await apiClient.refreshAccessToken().catch(() => {});
        if (connectedUserId && !socket.active) socket.connect();
      },
      Math.min(delayMs, MAX_RECONNECTION_DELAY_MS),
    );
  }

  socket.on('connect', () => {
    refusalCount = 0;
  });
  socket.on('connect_error', (error) => {
    retryAfterRefusal({ isTokenExpired: error.data?.error === 'unauthenticated' });
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') retryAfterRefusal({ isTokenExpired: false });
  });
  sessionStore.subscribe(updateConnection);
  network.subscribe((state) => {
    isOnline = state.isOnline;
    updateConnection();
  });

  /**
   * `listeners` maps event names to functions. `connect` runs after every connection, and at once
   * if the socket is already connected. Rooms do not survive a disconnection, so join them there.
   */
  function subscribe(listeners) {
    const entries = Object.entries(listeners);
    for (const [event, listener] of entries) socket.on(event, listener);
    subscriberCount += 1;
    updateConnection();
    if (socket.connected) listeners.connect?.();

    return () => {
      for (const [event, listener] of entries) socket.off(event, listener);
      subscriberCount -= 1;
      updateConnection();
    };
  }

  /** Emits `event` and resolves to its acknowledgement. Rejects with an ApiError. */
  async function request(event, payload) {
    if (!socket.connected) throw new ApiError('offline', 'The socket is not connected.');
    const reply = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(event, payload)
      .catch((error) => {
        throw new ApiError(socket.connected ? 'timeout' : 'offline', error.message);
      });
    const { error: code, message, ...details } = reply;
    if (code) throw new ApiError(code, message, { details });
    return reply;
  }

  /** Emits `event` without an acknowledgement. Nothing is buffered while disconnected. */
  function send(event, payload) {
    if (socket.connected) socket.emit(event, payload);
  }

  return { subscribe, request, send, isConnected: () => socket.connected };
}
