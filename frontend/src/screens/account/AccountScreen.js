import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import Section from '../../components/Section.js';
import AccountRow from '../../containers/account/AccountRow.js';
import DeleteAccountRow from '../../containers/account/DeleteAccountRow.js';
import SubscriptionRow from '../../containers/account/SubscriptionRow.js';
import { useServices } from '../../hooks/useServices.js';
import { useStorageUsage } from '../../hooks/useStorageUsage.js';
import { useFormatters } from '../../i18n/formatters.js';
import AccountFrame from './AccountFrame.js';
import { usePendingAction } from './usePendingAction.js';

function SecuritySection({ user, navigation }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const { runAction, pendingName, errorMessage } = usePendingAction();
  const [signOutScope, setSignOutScope] = useState(null);

  function openPasswordScreen() {
    if (user.hasPassword) navigation.navigate('ChangePassword');
    else navigation.navigate('EmailCode', { flow: 'reset', email: user.email });
  }

  async function signOut() {
    await (signOutScope === 'everywhere' ? account.signOutEverywhere() : account.signOut());
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Section title={t('account.security')}>
      <Card isFlush>
        <ListRow
          hasChevron
          icon="lock-outline"
          label={user.hasPassword ? t('account.changePassword') : t('account.setPassword')}
          onPress={openPasswordScreen}
        />
        <ListRow
          icon="logout"
          label={t('common.signOut')}
          onPress={() => setSignOutScope('here')}
        />
        <ListRow
          icon="devices"
          label={t('account.signOutEverywhere')}
          trailing={
            pendingName === 'everywhere' && (
              <ActivityIndicator accessibilityLabel={t('common.loading')} />
            )
          }
          onPress={() => setSignOutScope('everywhere')}
        />
      </Card>
      {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
      {signOutScope && (
        <ConfirmDialog
          title={t(`account.signOutQuestions.${signOutScope}`)}
          message={t('account.signOutMessage')}
          confirmLabel={t('common.signOut')}
          onConfirm={() => runAction(signOutScope, signOut)}
          onClose={() => setSignOutScope(null)}
        />
      )}
    </Section>
  );
}

export default function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useFormatters();
  const { usedBytes, limitBytes } = useStorageUsage();
  return (
    <AccountFrame title={t('account.title')}>
      {(user) => (
        <>
          <Card isFlush>
            <AccountRow detail={t('account.memberSince', { date: formatDate(user.createdAt) })} />
            <SubscriptionRow />
            <ListRow
              icon="cloud-outline"
              label={t('subscription.features.storage')}
              value={t('files.storageUsage', {
                used: formatBytes(usedBytes),
                limit: formatBytes(limitBytes),
              })}
            />
          </Card>
          <SecuritySection user={user} navigation={navigation} />
          <Card isFlush>
            <DeleteAccountRow />
          </Card>
        </>
      )}
    </AccountFrame>
  );
}
