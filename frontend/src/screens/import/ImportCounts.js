import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FigureTile from '../../components/FigureTile.js';
import { useFormatters } from '../../i18n/formatters.js';
import { SPACING } from '../../theme/metrics.js';

/** The three figures of a preview or a report. `savedLabel` names the first. */
export default function ImportCounts({ outcome, savedLabel }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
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
        <FigureTile
          isCompact
          key={name}
          testID={`import-${name}`}
          value={formatNumber(count)}
          label={label}
          color={count > 0 ? color : 'muted'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: SPACING.small },
});
