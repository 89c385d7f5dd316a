import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import { useServices } from '../../hooks/useServices.js';
import { useGetProviderQuery } from '../../store/providerApi.js';
import { usePendingAction } from './usePendingAction.js';

/** Renders nothing unless the server has an OpenID Connect provider. */
export default function ProviderButton({ onSignedIn }) {
  const { t, i18n } = useTranslation();
  const { account } = useServices();
  const { data: provider } = useGetProviderQuery();
  const { runAction, pendingName, errorMessage } = usePendingAction();
  if (!provider) return null;

  async function signIn() {
    if (await account.signInWithProvider(provider, i18n.language)) onSignedIn();
  }

  return (
    <>
      <Button
        variant="outline"
        icon="shield-account-outline"
        label={t('account.continueWith', { provider: provider.name })}
        isBusy={pendingName === 'signIn'}
        onPress={() => runAction('signIn', signIn)}
      />
      {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
    </>
  );
}
