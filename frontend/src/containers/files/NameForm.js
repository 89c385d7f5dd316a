import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import FormField from '../../components/FormField.js';
import Notice from '../../components/Notice.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';
import { useNameForm } from './useNameForm.js';

/** Asks for the name of a file or folder, and shows the error if `onSubmit(name)` rejects. */
export default function NameForm({ initialName = '', submitLabel, onSubmit, onDirtyChange }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { form, fieldProps } = useNameForm(initialName);
  const { errors, isDirty, isSubmitting } = form.formState;
  useEffect(() => onDirtyChange(isDirty), [onDirtyChange, isDirty]);
  const submitForm = useSingleFlight(
    form.handleSubmit(({ name }) =>
      onSubmit(name).catch((error) => form.setError('root', { message: getErrorMessage(error) })),
    ),
  );
  return (
    <>
      <FormField {...fieldProps} label={t('files.name')} autoFocus onSubmitEditing={submitForm} />
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
