import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { MAX_DENSE_FONT_SCALE } from '../../theme/TextScaleContext.js';
import Pulse from '../Pulse.js';
import Typography from '../Typography.js';

const PULSE_DURATION_MS = 800;

export default function LiveBadge() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.badge}>
      <Pulse durationMs={PULSE_DURATION_MS} style={styles.dot} />
      <Typography variant="label" color="danger" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
        {t('broadcasts.live')}
      </Typography>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingHorizontal: SPACING.small,
      paddingVertical: 3,
      borderRadius: RADII.pill,
      backgroundColor: colors.dangerTint,
    },
    dot: { width: 7, height: 7, borderRadius: RADII.pill, backgroundColor: colors.danger },
  });
