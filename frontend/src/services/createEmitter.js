/** Listeners to one kind of event. `subscribe` returns a function that unsubscribes. */
export function createEmitter() {
  const listeners = new Set();

  return {
    emit(event) {
      for (const listener of [...listeners]) listener(event);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
