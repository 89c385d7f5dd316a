import { useSyncExternalStore } from 'react';

/** Re-renders when the selected part of a createObservable state changes identity. */
export function useObservable(observable, selectPart = (state) => state) {
  return useSyncExternalStore(observable.subscribe, () => selectPart(observable.getState()));
}
