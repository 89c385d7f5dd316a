// The Socket.IO rooms of broadcasts, and the events sent to them.
import { getBroadcastRoom } from '@rookscout/core/contracts/broadcasts.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { sql } from 'drizzle-orm';
import { broadcastRounds } from '../../../db/schema/broadcasts.js';
import { readBroadcastReply, readBroadcasts, toBroadcastReply } from './broadcastList.js';
import { updateRound } from './rounds.js';

const HEARTBEAT_INTERVAL_MS = 10_000;
const MAX_ROOMS_PER_SOCKET = 20;

export function createBroadcastEvents(services) {
  const { db, io, logger } = services;
  const joinedBroadcastIds = new Set();
  let heartbeatTimer;

  /**
   * Tells this process's viewers each round's sequence number and staleness. That reveals an event
   * lost between processes even when no later event follows it.
   */
  async function emitHeartbeats() {
    for (const id of joinedBroadcastIds) {
      if (!io.sockets.adapter.rooms.has(getBroadcastRoom(id))) joinedBroadcastIds.delete(id);
    }
    if (joinedBroadcastIds.size === 0) return;
    for (const broadcast of await readBroadcasts(services, [...joinedBroadcastIds])) {
      const reply = toBroadcastReply(services, broadcast);
      io.local.to(getBroadcastRoom(broadcast.id)).emit('broadcast', reply);
    }
  }

  function startHeartbeats() {
    heartbeatTimer ??= setInterval(() => {
      emitHeartbeats().catch((error) => logger.error('Cannot send broadcast heartbeats', error));
    }, HEARTBEAT_INTERVAL_MS);
  }

  /** Joins before reading, so that every event after the returned state reaches the socket. */
  async function joinBroadcast(socket, broadcastId) {
    if (socket.rooms.size >= MAX_ROOMS_PER_SOCKET) {
      throw new AppError('invalid_request', `A socket joins at most ${MAX_ROOMS_PER_SOCKET} rooms`);
    }
    socket.join(getBroadcastRoom(broadcastId));
    joinedBroadcastIds.add(broadcastId);
    startHeartbeats();
    return readBroadcastReply(services, broadcastId);
  }

  function leaveBroadcast(socket, broadcastId) {
    socket.leave(getBroadcastRoom(broadcastId));
  }

  async function emitBroadcast(broadcastId) {
    const reply = await readBroadcastReply(services, broadcastId);
    io.to(getBroadcastRoom(broadcastId)).emit('broadcast', reply);
    return reply;
  }

  async function emitUpdate({ broadcastId, boardEvents, isBroadcastChanged }) {
    for (const event of boardEvents) io.to(getBroadcastRoom(broadcastId)).emit('board', event);
    if (isBroadcastChanged) await emitBroadcast(broadcastId);
  }

  async function emitEvaluations(roundId, evaluations) {
    const round = await updateRound(db, roundId, {
      sequence: sql`${broadcastRounds.sequence} + 1`,
    });
    if (!round) return;
    const event = { roundId, sequence: round.sequence, evaluations };
    io.to(getBroadcastRoom(round.broadcastId)).emit('evaluations', event);
  }

  return {
    joinBroadcast,
    leaveBroadcast,
    emitBroadcast,
    emitUpdate,
    emitEvaluations,
    emitHeartbeats,
    close: () => clearInterval(heartbeatTimer),
  };
}
