import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Meter from '../../components/Meter.js';
import Notice from '../../components/Notice.js';
import Section from '../../components/Section.js';
import Typography from '../../components/Typography.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { countRemaining, useQuota } from '../../hooks/useQuota.js';
import { useFormatters } from '../../i18n/formatters.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../theme/metrics.js';

const QUOTA_KINDS = ['search', 'prep', 'dbQuery'];
const LOW_FRACTION = 0.1;

function QuotaTile({ quota, kind }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles(createStyles);
  const label = t(`quota.kinds.${kind}`);
  const remaining = quota ? countRemaining(quota, kind) : 0;
  const fraction = quota ? remaining / quota.limits[kind] : 0;
  const isLow = Boolean(quota) && fraction <= LOW_FRACTION;
  return (
    <View accessible testID={`quota-${kind}`} style={styles.tile}>
      <Typography variant="figure" color={isLow ? 'danger' : 'text'}>
        {quota ? formatNumber(remaining) : '–'}
      </Typography>
      <Typography variant="detail" color="secondary" style={styles.label}>
        {label}
      </Typography>
      <Meter label={label} fraction={fraction} height={4} color={isLow ? 'danger' : 'accent'} />
    </View>
  );
}

export default function QuotaTiles() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles(createStyles);
  const { data, error, refetch } = useQuota();
  const quota = data?.quota;
  return (
    <Section
      title={t('quota.leftToday')}
      detail={quota && t('quota.resetsAt', { time: formatTime(quota.resetsAt) })}
    >
      {error && !quota ? (
        <Notice
          tone="warning"
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      ) : (
        <View style={styles.row}>
          {QUOTA_KINDS.map((kind) => (
            <QuotaTile key={kind} quota={quota} kind={kind} />
          ))}
        </View>
      )}
    </Section>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.small },
    tile: { flex: 1, padding: SPACING.gap, borderRadius: RADII.card, backgroundColor: colors.fill },
    label: { flexGrow: 1, marginBottom: SPACING.small },
  });
