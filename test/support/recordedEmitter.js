// A stand-in for the app's `realtime` service that replays recorded server events.
import { EventEmitter } from 'node:events';

/** `recording` is `{ joinReply, events }`, with events as `{ name, payload }` by label. */
export function createRecordedEmitter({ joinReply, events }) {
  const emitter = new EventEmitter();
  const sentEvents = [];

  const realtime = {
    subscribe(listeners) {
      const entries = Object.entries(listeners);
      for (const [name, listener] of entries) emitter.on(name, listener);
      listeners.connect?.();
      return () => entries.forEach(([name, listener]) => emitter.off(name, listener));
    },
    async request(name, payload) {
      sentEvents.push([name, payload]);
      return joinReply;
    },
    send: (name, payload) => sentEvents.push([name, payload]),
  };

  return {
    realtime,
    sentEvents,
    /** Delivers the labelled events in the given order, so a test can drop, swap or repeat them. */
    replayEvents(...labels) {
      for (const label of labels) emitter.emit(events[label].name, events[label].payload);
    },
    reconnect() {
      emitter.emit('disconnect');
      emitter.emit('connect');
    },
  };
}
