import { isPackUsable } from '../services/offlineDatabase/offlineState.js';
import { useObservable } from './useObservable.js';
import { useServices } from './useServices.js';

/** The state of services/offlineDatabase/offlineState.js, or the selected part of it. */
export function useOfflineDatabase(selectPart) {
  return useObservable(useServices().offlineDatabase, selectPart);
}

export const useHasUsablePack = () => useOfflineDatabase(isPackUsable);
