import { createContext, useContext, useEffect, useState } from 'react';

/** A Map that the screen's error boundary holds, so that it outlives a crash. */
export const ScreenDraftsContext = createContext(null);

/**
 * useState for unsaved input. After a crash, Retry restores the last value that rendered. The third
 * element deletes the draft, for a dialog that closes.
 */
export function useDraftState(draftName, initialState) {
  const drafts = useContext(ScreenDraftsContext);
  const [draft, setDraft] = useState(drafts.get(draftName) ?? initialState);
  useEffect(() => {
    drafts.set(draftName, draft);
  }, [drafts, draftName, draft]);
  return [draft, setDraft, () => drafts.delete(draftName)];
}
