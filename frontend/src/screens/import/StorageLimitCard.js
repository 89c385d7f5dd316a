import { useNavigation } from '@react-navigation/native';
import { TIER_LIMITS } from '@rookscout/core/contracts/tiers.js';
import { useTranslation } from 'react-i18next';
import AccessCard from '../../components/AccessCard.js';
import { useFormatters } from '../../i18n/formatters.js';

/** Refuses an import of `sizeBytes` that does not fit, and offers the subscription's storage. */
export default function StorageLimitCard({ sizeBytes, usedBytes, limitBytes }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatBytes } = useFormatters();
  const subscriberBytes = TIER_LIMITS.subscriber.storageBytes;
  const canUpgrade = limitBytes < subscriberBytes;
  const sentences = [
    t('import.storageMessage', {
      size: formatBytes(sizeBytes),
      free: formatBytes(Math.max(0, limitBytes - usedBytes)),
    }),
    canUpgrade && t('import.storageUpsell', { size: formatBytes(subscriberBytes) }),
  ];
  return (
    <AccessCard
      isInline
      icon="database-alert-outline"
      title={t('import.storageTitle')}
      message={sentences.filter(Boolean).join(' ')}
      action={canUpgrade && { label: t('quota.seePlans'), onPress: () => navigate('Subscription') }}
    />
  );
}
