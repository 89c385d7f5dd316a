/** `platform.network` for Node, with `setState` for the test to change the connection. */
export function createTestNetwork(initialState = {}) {
  let state = { isOnline: true, isWifi: true, ...initialState };
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    setState(changes) {
      state = { ...state, ...changes };
      for (const listener of listeners) listener(state);
    },
  };
}
