import { SetPasswordSchema } from '@rookscout/core/contracts/accounts.js';
import { useTranslation } from 'react-i18next';
import EmblemHeading from '../../components/EmblemHeading.js';
import IconTile from '../../components/IconTile.js';
import EmailField from './EmailField.js';
import PasswordField from './PasswordField.js';
import SubmitButton from './SubmitButton.js';
import { useAccountForm } from './useAccountForm.js';

const AddressSchema = SetPasswordSchema.pick({ email: true });
const AddressAndPasswordSchema = SetPasswordSchema.pick({ email: true, password: true });
const FLOW_ICONS = {
  register: 'account-plus-outline',
  reset: 'lock-reset',
  signIn: 'email-fast-outline',
};

export default function CodeRequestForm({ flow, defaultValues, isEmailFixed, onSubmit }) {
  const { t } = useTranslation();
  const hasPassword = flow !== 'signIn';
  const schema = hasPassword ? AddressAndPasswordSchema : AddressSchema;
  const form = useAccountForm({ schema, defaultValues, onSubmit });

  return (
    <>
      <EmblemHeading
        emblem={<IconTile icon={FLOW_ICONS[flow]} />}
        title={t(`account.flows.${flow}.heading`)}
        message={t(`account.flows.${flow}.message`)}
      />
      <EmailField
        control={form.control}
        readOnly={isEmailFixed}
        enterKeyHint={hasPassword ? 'next' : 'go'}
        submitBehavior="submit"
        onSubmitEditing={hasPassword ? () => form.setFocus('password') : form.submitForm}
      />
      {hasPassword && (
        <PasswordField
          isNew
          control={form.control}
          label={flow === 'reset' ? t('account.newPassword') : t('account.password')}
          onSubmitEditing={form.submitForm}
        />
      )}
      <SubmitButton form={form} label={t('account.sendCode')} />
    </>
  );
}
