import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';

/** A form validated by `schema`, in which a rejection of `onSubmit` becomes `errorMessage`. */
export function useAccountForm({ schema, defaultValues, onSubmit }) {
  const getErrorMessage = useErrorMessage();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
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
