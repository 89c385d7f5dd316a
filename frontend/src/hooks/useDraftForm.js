import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useScreenDrafts } from './useDraftState.js';

const selectAllValues = (values) => values;

/**
 * useForm whose typed values are restored after a crash. `selectDraft(values)`, a stable function,
 * returns those that may be kept.
 */
export function useDraftForm(draftName, formOptions, selectDraft = selectAllValues) {
  const drafts = useScreenDrafts(draftName);
  const form = useForm(formOptions);
  const { getValues, reset, subscribe } = form;
  useEffect(() => {
    if (drafts.has(draftName)) {
      reset({ ...getValues(), ...drafts.get(draftName) }, { keepDefaultValues: true });
    }
    // Restored only once, in case these values caused the crash.
    drafts.delete(draftName);
    const saveDraft = ({ values }) => drafts.set(draftName, selectDraft(values));
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [drafts, draftName, selectDraft, getValues, reset, subscribe]);
  return form;
}
