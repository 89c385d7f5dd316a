import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useScreenDrafts } from './useDraftState.js';

/** useForm whose typed values are restored after a crash. */
export function useDraftForm(draftName, formOptions) {
  const drafts = useScreenDrafts(draftName);
  const form = useForm(formOptions);
  const { reset, subscribe } = form;
  useEffect(() => {
    if (drafts.has(draftName)) reset(drafts.get(draftName), { keepDefaultValues: true });
    // Restored only once, in case these values caused the crash.
    drafts.delete(draftName);
    const saveDraft = ({ values }) => drafts.set(draftName, values);
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [drafts, draftName, reset, subscribe]);
  return form;
}
