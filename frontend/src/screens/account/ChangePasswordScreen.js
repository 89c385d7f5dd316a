import { ChangePasswordSchema } from '@rookscout/core/contracts/accounts.js';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import { useSnackbar } from '../../components/Snackbar.js';
import Typography from '../../components/Typography.js';
import { useServices } from '../../hooks/useServices.js';
import AccountFrame from './AccountFrame.js';
import PasswordField from './PasswordField.js';
import SubmitButton from './SubmitButton.js';
import { useAccountForm } from './useAccountForm.js';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const showSnackbar = useSnackbar();
  const form = useAccountForm({
    schema: ChangePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: changePassword,
  });

  async function changePassword(passwords) {
    await account.changePassword(passwords);
    showSnackbar({ message: t('account.passwordChanged') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <AccountFrame title={t('account.changePassword')}>
      {({ email }) => (
        <>
          <Typography color="secondary">{t('account.changePasswordMessage')}</Typography>
          <PasswordField
            control={form.control}
            name="currentPassword"
            label={t('account.currentPassword')}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <PasswordField
            isNew
            control={form.control}
            name="newPassword"
            label={t('account.newPassword')}
            onSubmitEditing={form.submitForm}
          />
          <SubmitButton form={form} label={t('common.save')} />
          <Button
            variant="text"
            label={t('account.forgotPassword')}
            onPress={() => navigation.replace('EmailCode', { flow: 'reset', email })}
          />
        </>
      )}
    </AccountFrame>
  );
}
