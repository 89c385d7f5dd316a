// Every event that a client may send over its socket.
import { createBroadcastRoomEvents } from './broadcasts.js';
import { createCloudEvents } from './cloud.js';

const EVENT_FACTORIES = [createCloudEvents, createBroadcastRoomEvents];

export function createEventTable(services) {
  return EVENT_FACTORIES.flatMap((createEvents) => createEvents(services));
}
