import { TIER_LIMITS } from '@rookscout/core/contracts/tiers.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import Typography from '../../components/Typography.js';
import { useFormatters } from '../../i18n/formatters.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import { TextScaleProvider } from '../../theme/TextScaleContext.js';

const VALUE_COLUMN_WIDTH = 84;

/** `value` is a text, or whether the plan includes the feature. */
function PlanCell({ value, isPro = false }) {
  const styles = useStyles(createStyles);
  const color = isPro ? 'accent' : 'secondary';
  return (
    <View style={[styles.valueCell, isPro && styles.proCell]}>
      {typeof value === 'boolean' ? (
        <Icon name={value ? 'check' : 'minus'} size={20} color={color} />
      ) : (
        <Typography
          align="center"
          color={color}
          weight={isPro ? 700 : 400}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Typography>
      )}
    </View>
  );
}

function FeatureRow({ feature, free, pro }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const name = t(`subscription.features.${feature}`);

  function describeValue(value) {
    if (typeof value !== 'boolean') return value;
    return value ? t('subscription.included') : t('subscription.notIncluded');
  }

  const values = { name, free: describeValue(free), pro: describeValue(pro) };
  return (
    <View
      accessible
      role="group"
      aria-label={t('subscription.featureLabel', values)}
      style={[styles.row, styles.featureRow]}
    >
      <Typography style={styles.name}>{name}</Typography>
      <PlanCell value={free} />
      <PlanCell value={pro} isPro />
    </View>
  );
}

export default function PlanComparison() {
  const { t } = useTranslation();
  const { formatBytes, formatNumber } = useFormatters();
  const styles = useStyles(createStyles);
  const formatLimits = (limitName, format) => ({
    free: format(TIER_LIMITS.free[limitName]),
    pro: format(TIER_LIMITS.subscriber[limitName]),
  });

  return (
    <TextScaleProvider isDense>
      <Card isFlush>
        <View aria-hidden style={styles.row}>
          <PlanCell value={t('subscription.statuses.none')} />
          <PlanCell value={t('subscription.pro')} isPro />
        </View>
        <FeatureRow feature="proBoard" free={false} pro />
        <FeatureRow feature="offlineDatabase" free={false} pro />
        <FeatureRow feature="dbQuery" {...formatLimits('dbQuery', formatNumber)} />
        <FeatureRow feature="prep" {...formatLimits('prep', formatNumber)} />
        <FeatureRow feature="search" {...formatLimits('search', formatNumber)} />
        <FeatureRow feature="storage" {...formatLimits('storageBytes', formatBytes)} />
      </Card>
    </TextScaleProvider>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'flex-end', minHeight: MIN_TOUCH_SIZE },
    featureRow: { borderTopWidth: 1, borderTopColor: colors.border },
    name: { flex: 1, alignSelf: 'center', padding: SPACING.small, paddingStart: SPACING.gutter },
    valueCell: {
      width: VALUE_COLUMN_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.tight,
    },
    proCell: { backgroundColor: colors.accentTint },
  });
