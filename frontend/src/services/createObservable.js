/** A service's state that changes too often, or lives too briefly, for the Redux store. */
export function createObservable(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      for (const listener of [...listeners]) listener(state);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
