import { zodResolver } from '@hookform/resolvers/zod';
import { GameSearchQuerySchema } from '@rookscout/core/contracts/gameSearch.js';
import { toLatinDigits } from '@rookscout/core/numbers.js';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { z } from 'zod';
import { useDraftForm } from '../../hooks/useDraftForm.js';

const EMPTY_VALUES = { player: '', opponent: '', color: '', event: '', opening: '' };

const FormSchema = z.preprocess(
  (values) => ({
    ...values,
    fromYear: toLatinDigits(values.fromYear),
    toYear: toLatinDigits(values.toYear),
  }),
  // The schema splits `speeds`, which a request must send comma-separated.
  GameSearchQuerySchema.transform((query) => ({ ...query, speeds: query.speeds?.join(',') })),
);

const omitEmptyValues = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value));

const toFormValues = ({ fromYear = '', toYear = '', ...criteria }) => ({
  ...EMPTY_VALUES,
  ...criteria,
  fromYear: String(fromYear),
  toYear: String(toYear),
});

/** Calls `onEdit` when a value changes, and `onSearch(criteria)` when valid values are submitted. */
export function useGameSearchForm({ initialCriteria = {}, onEdit, onSearch }) {
  const { control, handleSubmit, setValue, subscribe } = useDraftForm('gameSearch', {
    resolver: zodResolver(FormSchema),
    defaultValues: toFormValues(initialCriteria),
  });
  const handleEdit = useLatestCallback(onEdit);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: handleEdit }),
    [subscribe, handleEdit],
  );
  const submitForm = useLatestCallback(
    handleSubmit((criteria) => onSearch(omitEmptyValues(criteria))),
  );
  const changeValues = useLatestCallback((changes) =>
    Object.entries(changes).forEach(([name, value]) => setValue(name, value)),
  );
  return { control, changeValues, submitForm };
}
