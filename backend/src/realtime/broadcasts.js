import { BroadcastRoomSchema } from '@rookscout/core/contracts/broadcasts.js';

export function createBroadcastRoomEvents({ broadcastEvents }) {
  return [
    {
      event: 'join',
      payload: BroadcastRoomSchema,
      handler: ({ socket, payload }) => broadcastEvents.joinBroadcast(socket, payload),
    },
    {
      event: 'leave',
      payload: BroadcastRoomSchema,
      handler: ({ socket, payload }) => broadcastEvents.leaveBroadcast(socket, payload),
    },
  ];
}
