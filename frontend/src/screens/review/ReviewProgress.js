import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Meter from '../../components/Meter.js';
import Typography from '../../components/Typography.js';
import { useFormatters } from '../../i18n/formatters.js';
import { SPACING } from '../../theme/metrics.js';

/** A progress bar with Stop while `isRunning`, and Resume otherwise. */
export default function ReviewProgress({ label, fraction, isRunning, onStop, onResume }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <View style={styles.labels}>
          <Typography variant="detail" weight={600} color="secondary" style={styles.label}>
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
  progress: { flex: 1, gap: SPACING.tight },
  labels: { flexDirection: 'row', gap: SPACING.small },
  label: { flex: 1 },
});
