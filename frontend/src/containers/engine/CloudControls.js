import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MinuteRing from '../../components/engine/MinuteRing.js';
import Section from '../../components/Section.js';
import SegmentPicker from '../../components/SegmentPicker.js';
import Typography from '../../components/Typography.js';
import { useCloudMeter } from '../../hooks/useCloudMeter.js';
import { useFormatters } from '../../i18n/formatters.js';
import { SPACING } from '../../theme/metrics.js';
import { useTextScale } from '../../theme/TextScaleContext.js';

const CAP_MINUTES = [10, 30, 60];
const MIN_FIGURES_WIDTH = 120;
const MIN_CAP_PICKER_WIDTH = 240;

function SpendingCapPicker({ status: { ratePerMinuteCents, currency }, value, onChange }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { fontScale } = useTextScale();
  const capOptions = CAP_MINUTES.map((minutes) => ({
    value: minutes,
    label: formatMoney(minutes * ratePerMinuteCents, currency),
  }));
  return (
    <Section
      title={t('cloud.spendingCap')}
      style={[styles.capPicker, { flexBasis: MIN_CAP_PICKER_WIDTH * fontScale }]}
    >
      <SegmentPicker
        label={t('cloud.spendingCap')}
        options={[{ value: null, label: t('cloud.noCap') }, ...capOptions]}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}

function SessionFigures({ meter }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { state, maxMinutes, ratePerMinuteCents, currency } = meter.session;
  return (
    <>
      <Typography variant="label" color={meter.isBilled ? 'accent' : 'muted'}>
        {t(`cloud.states.${state}`)}
      </Typography>
      <Typography testID="cloud-cost" variant="title">
        {meter.cost}
      </Typography>
      {meter.isBilled && (
        <Typography variant="detail" color="muted">
          {t('cloud.stopsAt', { cost: formatMoney(maxMinutes * ratePerMinuteCents, currency) })}
        </Typography>
      )}
    </>
  );
}

function EngineOffer({ engine }) {
  const { t } = useTranslation();
  return (
    <>
      <Typography variant="label" color={engine ? 'accent' : 'warning'}>
        {engine ? t('cloud.available') : t('cloud.busy')}
      </Typography>
      <Typography variant="heading">{t('cloud.noDepthLimit')}</Typography>
      {engine && (
        <Typography variant="detail" color="muted">
          {t('cloud.resources', engine)}
        </Typography>
      )}
    </>
  );
}

/** The minute ring, cost and rate, the next session's cap, and the terms below `children`. */
export default function CloudControls({ status, capMinutes, onChangeCap, children }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { fontScale } = useTextScale();
  const meter = useCloudMeter();
  const { ratePerMinuteCents, currency } = meter?.isBilled ? meter.session : status;
  return (
    <View style={styles.controls}>
      <View style={styles.summary}>
        <MinuteRing
          elapsedMs={meter?.elapsedMs}
          billedMinutes={meter?.billedMinutes}
          isRunning={meter?.isBilled}
        />
        <View style={[styles.figures, { flexBasis: MIN_FIGURES_WIDTH * fontScale }]}>
          {meter ? <SessionFigures meter={meter} /> : <EngineOffer engine={status.engine} />}
          <Typography variant="row">
            {t('cloud.rate', { rate: formatMoney(ratePerMinuteCents, currency) })}
          </Typography>
        </View>
        {!meter?.isBilled && (
          <SpendingCapPicker status={status} value={capMinutes} onChange={onChangeCap} />
        )}
      </View>
      {children}
      <Typography variant="detail" color="muted">
        {t('cloud.terms')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.gutter },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.gutter },
  capPicker: { flexGrow: 1, flexShrink: 1 },
  figures: { flexGrow: 2, flexShrink: 1, gap: 2 },
});
