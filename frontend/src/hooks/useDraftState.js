import { createContext, useContext, useEffect } from 'react';
import { useMapBackedState } from './useMapBackedState.js';

/** `{ drafts, releaseDraft(name) }` of the screen's error boundary, whose Map outlives a crash. */
export const ScreenDraftsContext = createContext(null);

/** Returns the screen's drafts. `draftName` is deleted on unmount, unless a crash caused that. */
export function useScreenDrafts(draftName) {
  const { drafts, releaseDraft } = useContext(ScreenDraftsContext);
  useEffect(() => () => releaseDraft(draftName), [releaseDraft, draftName]);
  return drafts;
}

/** useState for unsaved input. After a crash, Retry restores the last value that rendered. */
export function useDraftState(draftName, initialState) {
  return useMapBackedState(useScreenDrafts(draftName), draftName, initialState);
}
