import { SEVERITIES } from '@rookscout/core/engine/review/judgement.js';
import { summarizeSide } from '@rookscout/core/engine/review/reviewSummary.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ColorDisc from '../../components/ColorDisc.js';
import Typography from '../../components/Typography.js';
import { useFormatters } from '../../i18n/formatters.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { getSeveritySymbol, SEVERITY_COLORS } from './severityStyles.js';

function SeverityCount({ severity, count }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const color = count > 0 ? SEVERITY_COLORS[severity] : 'muted';
  return (
    <View
      accessible
      role="img"
      aria-label={t(`review.counts.${severity}`, { total: count })}
      style={styles.count}
    >
      <Typography isLtr variant="detail" weight={700} color={color}>
        {getSeveritySymbol(severity)}
      </Typography>
      <Typography variant="detail" weight={600} color={count > 0 ? 'text' : 'muted'}>
        {count}
      </Typography>
    </View>
  );
}

/** One player's accuracy and their numbers of inaccuracies, mistakes and blunders. */
export default memo(function SideTile({ review, color, name }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const styles = useStyles(createStyles);
  const { accuracy, counts } = summarizeSide(review, color);
  return (
    <View testID={`review-${color}`} style={styles.tile}>
      <View style={styles.player}>
        <ColorDisc color={color} />
        <Typography weight={600} numberOfLines={1} style={styles.fill}>
          {name || t(`colors.${color}`)}
        </Typography>
      </View>
      <View style={styles.figures}>
        <View style={styles.fill}>
          <Typography variant="figure">
            {accuracy === null ? '–' : formatPercent(accuracy / 100)}
          </Typography>
          <Typography variant="detail" color="muted" numberOfLines={1}>
            {t('review.accuracy')}
          </Typography>
        </View>
        <View>
          {SEVERITIES.map((severity) => (
            <SeverityCount key={severity} severity={severity} count={counts[severity]} />
          ))}
        </View>
      </View>
    </View>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      paddingHorizontal: SPACING.gap,
      paddingVertical: SPACING.small,
      borderRadius: RADII.input,
      backgroundColor: colors.fill,
    },
    fill: { flex: 1 },
    player: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    figures: { flexDirection: 'row', alignItems: 'center' },
    count: {
      minWidth: 34,
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: SPACING.tight,
    },
  });
