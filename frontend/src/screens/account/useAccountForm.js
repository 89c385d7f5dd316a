import { zodResolver } from '@hookform/resolvers/zod';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';

// A password or a code must not outlive its form.
const selectEmail = ({ email }) => (email === undefined ? {} : { email });

/** A form validated by `schema`, in which a rejection of `onSubmit` becomes `errorMessage`. */
export function useAccountForm({ schema, defaultValues, onSubmit }) {
  const getErrorMessage = useErrorMessage();
  const form = useDraftForm(
    'account',
    { resolver: zodResolver(schema), defaultValues },
    selectEmail,
  );
  const { errors, isSubmitting } = form.formState;

  const submitForm = useSingleFlight(
    form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        form.setError('root', { message: getErrorMessage(error) });
      }
    }),
  );

  return { ...form, submitForm, isSubmitting, errorMessage: errors.root?.message };
}
