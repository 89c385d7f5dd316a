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
import { MAX_DENSE_FONT_SCALE } from '../theme/TextScaleContext.js';
import { joinDetails } from '../utils/joinDetails.js';

/** Returns when the server sent the data that an RTK `query` holds. */
function getReceivedTime(query) {
  return query?.currentData && (query.currentData.receivedAt ?? query.fulfilledTimeStamp);
}

/**
 * The strip above content that is not live. Renders nothing when online with fresh data. The
 * content is dated by `cachedAt`, or else by the `query` that loaded it.
 */
export default function OfflineBanner({
  query,
  cachedAt = query?.currentData?.cachedAt,
  isDisconnected = false,
  usesPack = false,
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const styles = useStyles(createStyles);
  const isOffline = !useSelector(selectIsOnline) || isDisconnected;
  const hasPack = useHasUsablePack();
  if (!isOffline && !cachedAt) return null;

  const isFromPack = usesPack && hasPack && !cachedAt;
  const savedAt = cachedAt ?? getReceivedTime(query);
  const parts = [
    isOffline && t('offline.banner'),
    isFromPack && t('offline.usingPack'),
    !isFromPack && savedAt && t('offline.savedAt', { date: formatDateTime(savedAt) }),
  ];
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <Typography
        variant="detail"
        weight={600}
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={styles.text}
      >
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
