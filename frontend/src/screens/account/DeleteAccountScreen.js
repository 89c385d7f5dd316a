import { EmailSchema } from '@rookscout/core/contracts/accounts.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import EmblemHeading from '../../components/EmblemHeading.js';
import IconTile from '../../components/IconTile.js';
import Notice from '../../components/Notice.js';
import { useSnackbar } from '../../components/Snackbar.js';
import { useServices } from '../../hooks/useServices.js';
import { selectSubscriptionStatus } from '../../store/sessionSlice.js';
import AccountFrame from './AccountFrame.js';
import EmailField from './EmailField.js';
import SubmitButton from './SubmitButton.js';
import { useAccountForm } from './useAccountForm.js';

const RENEWING_STATUSES = ['active', 'past_due'];

function DeletionForm({ user, navigation }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const showSnackbar = useSnackbar();
  const isRenewing = RENEWING_STATUSES.includes(useSelector(selectSubscriptionStatus));
  const form = useAccountForm({
    schema: z.object({ email: EmailSchema.pipe(z.literal(user.email)) }),
    defaultValues: { email: '' },
    onSubmit: deleteAccount,
  });

  async function deleteAccount() {
    await account.deleteAccount();
    showSnackbar({ message: t('account.deleted') });
    navigation.reset({ routes: [{ name: 'MainTabs' }] });
  }

  return (
    <>
      <EmblemHeading
        emblem={<IconTile icon="delete-forever-outline" tone="danger" />}
        title={t('account.deleteHeading')}
        message={t('account.deleteMessage')}
      />
      <Notice message={t('account.deleteExportHint')} />
      {isRenewing && <Notice tone="warning" message={t('account.deleteSubscriptionHint')} />}
      <EmailField
        control={form.control}
        label={t('account.deleteConfirmLabel')}
        hint={user.email}
        errorText={t('account.deleteConfirmRule', { email: user.email })}
        autoComplete="off"
      />
      <SubmitButton form={form} variant="danger" label={t('account.deleteConfirm')} />
    </>
  );
}

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <AccountFrame title={t('account.delete')}>
      {(user) => <DeletionForm user={user} navigation={navigation} />}
    </AccountFrame>
  );
}
