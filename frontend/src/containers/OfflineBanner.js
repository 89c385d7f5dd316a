import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Icon from '../components/Icon.js';
import Typography from '../components/Typography.js';
import { useHasUsablePack } from '../hooks/useOfflineDatabase.js';
import { useFormatters } from '../i18n/formatters.js';
import { selectIsOnline } from '../store/deviceSlice.js';
import { useStyles } from '../theme/AppearanceContext.js';
import { SPACING } from '../theme/metrics.js';
import { joinDetails } from '../utils/joinDetails.js';

/** The strip above content that is not live. Renders nothing when online with fresh data. */
export default function OfflineBanner({ cachedAt, isDisconnected = false, usesPack = false }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const styles = useStyles(createStyles);
  const isOffline = !useSelector(selectIsOnline) || isDisconnected;
  const hasPack = useHasUsablePack();
  if (!isOffline && !cachedAt) return null;

  const parts = [
    isOffline && t('offline.banner'),
    usesPack && hasPack && !cachedAt && t('offline.usingPack'),
    cachedAt && t('offline.savedAt', { date: formatDateTime(cachedAt) }),
  ];
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <Typography variant="detail" weight={600} style={styles.text}>
        {joinDetails(...parts)}
      </Typography>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    banner: {
      minHeight: 32,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.small,
      paddingHorizontal: SPACING.gutter,
      backgroundColor: colors.warningTint,
    },
    text: { flexShrink: 1 },
  });
