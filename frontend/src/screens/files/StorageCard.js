import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import Meter from '../../components/Meter.js';
import Typography from '../../components/Typography.js';
import { useStorageUsage } from '../../hooks/useStorageUsage.js';
import { useSync } from '../../hooks/useSync.js';
import { useFormatters } from '../../i18n/formatters.js';
import { SPACING } from '../../theme/metrics.js';

const NEARLY_FULL_FRACTION = 0.9;
// Fewer edits are sent before their count could be read.
const MIN_PROGRESS_EDIT_COUNT = 10;
const STATUS_STYLES = {
  guest: { icon: 'cellphone', color: 'secondary' },
  offline: { icon: 'cloud-off-outline', color: 'warning' },
  pending: { icon: 'cloud-upload-outline', color: 'secondary' },
  syncing: { icon: 'cloud-sync-outline', color: 'secondary' },
  failed: { icon: 'cloud-alert-outline', color: 'danger' },
  partial: { icon: 'cloud-alert-outline', color: 'warning' },
  synced: { icon: 'cloud-check-outline', color: 'accent' },
};

/** Storage in use and the sync status. Tapping it syncs now, or takes a guest to sign-in. */
export default function StorageCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatBytes } = useFormatters();
  const { isLoading, usedBytes, limitBytes } = useStorageUsage();
  const { status: syncStatus, pendingCount, refusedCount, syncNow } = useSync();
  const status = syncStatus === 'synced' && refusedCount > 0 ? 'partial' : syncStatus;
  const { icon, color } = STATUS_STYLES[status];
  const isGuest = status === 'guest';
  const isStalled = status === 'offline' || status === 'failed';
  const usedFraction = isGuest ? 0 : usedBytes / limitBytes;
  const usedText = isLoading ? '…' : formatBytes(usedBytes);
  const usageText = isGuest
    ? usedText
    : t('files.storageUsage', { used: usedText, limit: formatBytes(limitBytes) });

  return (
    <Card
      testID="storage-card"
      accessibilityHint={isGuest ? undefined : t('sync.syncNow')}
      onPress={() => (isGuest ? navigate('SignIn') : syncNow())}
      style={styles.card}
    >
      <View style={styles.summary}>
        <Typography weight={600}>{usageText}</Typography>
        <View style={styles.status}>
          <Icon name={icon} size={18} color={color} />
          <Typography
            testID="sync-status"
            variant="detail"
            weight={600}
            color={color}
            style={styles.statusText}
          >
            {t(`sync.statuses.${status}`)}
          </Typography>
        </View>
      </View>
      {isGuest ? (
        <Typography variant="detail" weight={600} color="accent">
          {t('sync.signInToSync')}
        </Typography>
      ) : (
        <Meter
          label={t('files.storage')}
          fraction={usedFraction}
          color={usedFraction >= NEARLY_FULL_FRACTION ? 'danger' : 'accent'}
        />
      )}
      {pendingCount >= (isStalled ? 1 : MIN_PROGRESS_EDIT_COUNT) && (
        <Typography variant="detail" color="muted">
          {t('sync.pendingCount', { total: pendingCount })}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, paddingVertical: SPACING.gap },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flexShrink: 1 },
});
