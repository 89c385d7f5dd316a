import { createEmitter } from './createEmitter.js';

/** A service's state that changes too often, or lives too briefly, for the Redux store. */
export function createObservable(initialState) {
  const emitter = createEmitter();
  let state = initialState;
  return {
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      emitter.emit();
    },
    // Each listener gets the newest state, also if an earlier listener has just changed it.
    subscribe: (listener) => emitter.subscribe(() => listener(state)),
  };
}
