import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Meter from '../../components/Meter.js';
import Typography from '../../components/Typography.js';
import { useFormatters } from '../../i18n/formatters.js';
import { SPACING } from '../../theme/metrics.js';
import { useTextScale } from '../../theme/TextScaleContext.js';

/** A progress bar with Stop while `isRunning`, and Resume otherwise. */
export default function ReviewProgress({ label, fraction, isRunning, onStop, onResume }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { hasVeryLargeText } = useTextScale();
  return (
    <View style={hasVeryLargeText ? styles.column : styles.row}>
      <View style={[styles.progress, !hasVeryLargeText && styles.fill]}>
        <View style={styles.labels}>
          <Typography variant="detail" weight={600} color="secondary" style={styles.fill}>
            {label}
          </Typography>
          <Typography variant="detail" color="muted">
            {formatPercent(fraction)}
          </Typography>
        </View>
        <Meter label={label} fraction={fraction} />
      </View>
      {isRunning ? (
        <Button isCompact variant="outline" label={t('review.stop')} onPress={onStop} />
      ) : (
        <Button isCompact label={t('review.resume')} onPress={onResume} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  column: { gap: SPACING.gap },
  progress: { gap: SPACING.tight },
  labels: { flexDirection: 'row', gap: SPACING.small },
  fill: { flex: 1 },
});
