import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Typography from '../../components/Typography.js';
import { useFormatters } from '../../i18n/formatters.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../theme/metrics.js';

/** The three figures of a preview or a report. `savedLabel` names the first. */
export default function ImportCounts({ outcome, savedLabel }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles(createStyles);
  const tiles = [
    { name: 'saved', label: savedLabel, count: outcome.saved, color: 'accent' },
    {
      name: 'flagged',
      label: t('import.flaggedCount'),
      count: outcome.flagged.length,
      color: 'warning',
    },
    {
      name: 'skipped',
      label: t('import.skippedCount'),
      count: outcome.skipped.length,
      color: 'danger',
    },
  ];
  return (
    <View style={styles.counts}>
      {tiles.map(({ name, label, count, color }) => (
        <View key={name} accessible testID={`import-${name}`} style={styles.tile}>
          <Typography variant="figure" align="center" color={count > 0 ? color : 'muted'}>
            {formatNumber(count)}
          </Typography>
          <Typography variant="detail" align="center" color="secondary">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    counts: { flexDirection: 'row', borderRadius: RADII.card, backgroundColor: colors.fill },
    tile: { flex: 1, paddingVertical: SPACING.gap, paddingHorizontal: SPACING.tight },
  });
