// Shares the socket's broadcast rooms between the screens that watch them.
import {
  BoardEventSchema,
  BroadcastReplySchema,
  EvaluationsEventSchema,
  getBroadcastRoom,
} from '@rookscout/core/contracts/broadcasts.js';

// Long enough that going from one screen of an event to the next keeps the room and the socket.
const LEAVE_DELAY_MS = 3000;

// A malformed event is dropped. The gap that it leaves causes a refetch.
function withValidation(schema, listener) {
  return (payload) => {
    const event = listener && schema.safeParse(payload).data;
    if (event) listener(event);
  };
}

export function createBroadcastRooms({ realtime }) {
  const watcherCounts = new Map();

  function retainRoom(room) {
    watcherCounts.set(room, (watcherCounts.get(room) ?? 0) + 1);
    const releaseConnection = realtime.subscribe({});
    return () => {
      watcherCounts.set(room, watcherCounts.get(room) - 1);
      if (watcherCounts.get(room) === 0) realtime.send('leave', room);
      releaseConnection();
    };
  }

  /**
   * Joins the broadcast's room now and after every reconnection, and returns a function that stops.
   * The listeners are optional. `onBoard` and `onEvaluations` get the events of every round.
   */
  function watchBroadcast(
    broadcastId,
    { onJoin, onDisconnect, onBroadcast, onBoard, onEvaluations },
  ) {
    const room = getBroadcastRoom(broadcastId);
    let isWatching = true;
    const receiveBroadcast = withValidation(BroadcastReplySchema, (reply) => {
      if (reply.broadcast.id === broadcastId) onBroadcast?.(reply);
    });

    async function joinRoom() {
      // Without a reply, the next heartbeat or reconnection brings the same state.
      const reply = await realtime.request('join', room).catch(() => null);
      if (!isWatching) return;
      onJoin?.();
      receiveBroadcast(reply);
    }

    const releaseRoom = retainRoom(room);
    const unsubscribe = realtime.subscribe({
      connect: joinRoom,
      disconnect: () => onDisconnect?.(),
      connect_error: (error) => {
        // An expired token is refreshed at once, which is no outage.
        if (error.data?.error !== 'unauthenticated') onDisconnect?.();
      },
      broadcast: receiveBroadcast,
      board: withValidation(BoardEventSchema, onBoard),
      evaluations: withValidation(EvaluationsEventSchema, onEvaluations),
    });

    return () => {
      isWatching = false;
      unsubscribe();
      setTimeout(releaseRoom, LEAVE_DELAY_MS);
    };
  }

  return { watchBroadcast };
}
