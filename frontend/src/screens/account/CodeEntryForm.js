import { CODE_LENGTH, CodeLoginSchema } from '@rookscout/core/contracts/accounts.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmblemHeading from '../../components/EmblemHeading.js';
import Button from '../../components/Button.js';
import FormField from '../../components/FormField.js';
import IconTile from '../../components/IconTile.js';
import Notice from '../../components/Notice.js';
import { useSnackbar } from '../../components/Snackbar.js';
import SubmitButton from './SubmitButton.js';
import { useAccountForm } from './useAccountForm.js';
import { usePendingAction } from './usePendingAction.js';

const CodeFormSchema = CodeLoginSchema.pick({ code: true });

export default function CodeEntryForm({ email, onSubmit, onResend, onChangeEmail }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const form = useAccountForm({ schema: CodeFormSchema, defaultValues: { code: '' }, onSubmit });
  const { runAction, pendingName, errorMessage } = usePendingAction();

  async function resendCode() {
    await onResend();
    showSnackbar({ message: t('account.codeResent') });
  }

  return (
    <>
      <EmblemHeading
        emblem={<IconTile icon="email-check-outline" />}
        title={t('account.codeHeading')}
        message={t('account.codeMessage', { email })}
      />
      <FormField
        control={form.control}
        name="code"
        label={t('account.code')}
        hint={t('account.codeHint')}
        errorText={t('account.codeRule', { length: CODE_LENGTH })}
        autoFocus
        isLtr
        inputMode="numeric"
        autoComplete="one-time-code"
        placeholder={'•'.repeat(CODE_LENGTH)}
        inputStyle={styles.code}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('account.confirmCode')} />
      <Button
        variant="text"
        label={t('account.resendCode')}
        isBusy={pendingName === 'resend'}
        onPress={() => runAction('resend', resendCode)}
      />
      {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
      {onChangeEmail && (
        <Button variant="text" label={t('account.changeEmail')} onPress={onChangeEmail} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, letterSpacing: 6, textAlign: 'center' },
});
