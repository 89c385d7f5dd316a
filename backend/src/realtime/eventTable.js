// Every event that a client may send over its socket.

const EVENT_FACTORIES = [];

export function createEventTable(services) {
  return EVENT_FACTORIES.flatMap((createEvents) => createEvents(services));
}
