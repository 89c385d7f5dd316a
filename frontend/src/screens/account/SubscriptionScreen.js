import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmblemHeading from '../../components/EmblemHeading.js';
import Button from '../../components/Button.js';
import IconTile from '../../components/IconTile.js';
import Notice from '../../components/Notice.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import { useSnackbar } from '../../components/Snackbar.js';
import TopBar from '../../components/TopBar.js';
import OfflineBanner from '../../containers/OfflineBanner.js';
import SignInGate from '../../containers/SignInGate.js';
import { useServices } from '../../hooks/useServices.js';
import { useFormatters } from '../../i18n/formatters.js';
import { selectSubscriptionStatus, selectUser } from '../../store/sessionSlice.js';
import PlanComparison from './PlanComparison.js';
import { usePendingAction } from './usePendingAction.js';

function StoreActions({ status }) {
  const { t } = useTranslation();
  const { subscription } = useServices();
  const showSnackbar = useSnackbar();
  const { runAction, pendingName, errorMessage } = usePendingAction();
  const mainAction = status === 'none' ? 'purchase' : 'manage';

  async function restorePurchase() {
    const { tier } = await subscription.restore();
    const isRestored = tier === 'subscriber';
    showSnackbar({
      message: isRestored ? t('subscription.restored') : t('subscription.nothingToRestore'),
    });
  }

  return (
    <>
      {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant={status === 'active' ? 'tonal' : 'solid'}
        label={t(`subscription.actions.${mainAction}`)}
        isBusy={pendingName === mainAction}
        onPress={() => runAction(mainAction, subscription[mainAction])}
      />
      <Button
        variant="text"
        label={t('subscription.actions.restore')}
        isBusy={pendingName === 'restore'}
        onPress={() => runAction('restore', restorePurchase)}
      />
    </>
  );
}

export default function SubscriptionScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = useSelector(selectSubscriptionStatus);
  const periodEnd = useSelector(selectUser)?.subscription.periodEnd;

  return (
    <ScreenFrame>
      <TopBar title={t('subscription.title')} onBack={navigation.goBack} />
      <OfflineBanner />
      <ScrollContent isForm>
        <EmblemHeading
          emblem={
            <IconTile icon="crown-outline" tone={status === 'past_due' ? 'warning' : 'accent'} />
          }
          title={t(`subscription.headings.${status}`)}
          message={t(`subscription.messages.${status}`, {
            date: periodEnd && formatDate(periodEnd),
          })}
        />
        <PlanComparison />
        <SignInGate
          isInline
          title={t('subscription.actions.purchase')}
          message={t('subscription.guestMessage')}
        >
          <StoreActions status={status} />
        </SignInGate>
      </ScrollContent>
    </ScreenFrame>
  );
}
