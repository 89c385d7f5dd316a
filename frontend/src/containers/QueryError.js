import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AccessCard from '../components/AccessCard.js';
import StatusMessage from '../components/StatusMessage.js';
import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { useQuotaRetry } from '../hooks/useQuotaRetry.js';
import { useFormatters } from '../i18n/formatters.js';
import { isUnreachableError } from '../services/apiError.js';
import { selectUser } from '../store/sessionSlice.js';

function QuotaExceededCard({ kind, limit, resetsAt, onRetry }) {
  useQuotaRetry(resetsAt, onRetry);
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const canUpgrade = useSelector(selectUser)?.tier === 'free';
  const sentences = [
    t('quota.exceededMessage', {
      name: t(`quota.kinds.${kind}`),
      limit,
      time: formatTime(resetsAt),
    }),
    canUpgrade && t('quota.upsell'),
  ];
  return (
    <AccessCard
      icon="timer-sand"
      title={t('quota.exceededTitle')}
      message={sentences.filter(Boolean).join(' ')}
      action={
        canUpgrade && {
          label: t('quota.seePlans'),
          onPress: () => navigation.navigate('Subscription'),
        }
      }
    />
  );
}

/** A failed query as the upsell card, the offline message or an error with Retry. */
export default function QueryError({ error, onRetry, isCompact }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error.code === 'quota_exceeded') {
    return <QuotaExceededCard {...error.details} onRetry={onRetry} />;
  }

  const isUnreachable = isUnreachableError(error);
  const retryAction = { label: t('common.retry'), icon: 'refresh', onPress: () => onRetry() };
  return (
    <StatusMessage
      isCompact={isCompact}
      icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isUnreachable ? t('offline.title') : t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={error.code === 'not_found' ? undefined : retryAction}
    />
  );
}
