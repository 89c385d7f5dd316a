import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';

/** The button of a `useAccountForm` form, under the form's inline error. */
export default function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      {Boolean(form.errorMessage) && <Notice tone="danger" message={form.errorMessage} />}
      <Button isBusy={form.isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}
