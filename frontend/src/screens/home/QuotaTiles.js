import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FigureTile from '../../components/FigureTile.js';
import Meter from '../../components/Meter.js';
import Notice from '../../components/Notice.js';
import Section from '../../components/Section.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { countRemaining, useQuota } from '../../hooks/useQuota.js';
import { useFormatters } from '../../i18n/formatters.js';
import { useHasRoomForColumns } from '../../theme/layout.js';
import { SPACING } from '../../theme/metrics.js';

const QUOTA_KINDS = ['search', 'prep', 'dbQuery'];
const LOW_FRACTION = 0.1;
const MIN_ROW_WIDTH = 270;

function QuotaTile({ quota, kind }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label = t(`quota.kinds.${kind}`);
  const remaining = quota ? countRemaining(quota, kind) : 0;
  const fraction = quota ? remaining / quota.limits[kind] : 0;
  const isLow = Boolean(quota) && fraction <= LOW_FRACTION;
  return (
    <FigureTile
      testID={`quota-${kind}`}
      value={quota ? formatNumber(remaining) : '–'}
      color={isLow ? 'danger' : 'text'}
      label={label}
    >
      <Meter label={label} fraction={fraction} height={4} color={isLow ? 'danger' : 'accent'} />
    </FigureTile>
  );
}

export default memo(function QuotaTiles() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useQuota();
  const isSideBySide = useHasRoomForColumns(MIN_ROW_WIDTH);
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
        <View style={styles.tiles}>
          {QUOTA_KINDS.map((kind) => (
            <View key={kind} style={[styles.cell, !isSideBySide && styles.fullWidth]}>
              <QuotaTile quota={quota} kind={kind} />
            </View>
          ))}
        </View>
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  cell: { flexDirection: 'row', flexBasis: '30%', flexGrow: 1 },
  fullWidth: { flexBasis: '100%' },
});
