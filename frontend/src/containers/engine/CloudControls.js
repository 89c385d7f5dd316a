import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import MinuteRing from '../../components/engine/MinuteRing.js';
import Notice from '../../components/Notice.js';
import Section from '../../components/Section.js';
import SegmentPicker from '../../components/SegmentPicker.js';
import Typography from '../../components/Typography.js';
import { useCloudMeter } from '../../hooks/useCloudMeter.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useServices } from '../../hooks/useServices.js';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';
import { useFormatters } from '../../i18n/formatters.js';
import { useStartCloudSessionMutation } from '../../store/cloudApi.js';
import { SPACING } from '../../theme/metrics.js';
import { useTextScale } from '../../theme/TextScaleContext.js';

const CAP_MINUTES = [10, 30, 60];
const MIN_FIGURES_WIDTH = 120;

function StartForm({ status, onStarted }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const [capMinutes, setCapMinutes] = useState(null);
  const [startCloudSession, { isLoading, error }] = useStartCloudSessionMutation();
  const { ratePerMinuteCents, currency } = status;
  const capOptions = CAP_MINUTES.map((minutes) => ({
    value: minutes,
    label: formatMoney(minutes * ratePerMinuteCents, currency),
  }));

  const handleStart = useSingleFlight(async () => {
    const result = await startCloudSession({
      capCents: capMinutes && capMinutes * ratePerMinuteCents,
      acceptedRateCents: ratePerMinuteCents,
    });
    if (!result.error) onStarted?.();
  });

  return (
    <>
      <Section title={t('cloud.spendingCap')}>
        <SegmentPicker
          label={t('cloud.spendingCap')}
          options={[{ value: null, label: t('cloud.noCap') }, ...capOptions]}
          value={capMinutes}
          onChange={setCapMinutes}
        />
      </Section>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button icon="play" label={t('cloud.start')} isBusy={isLoading} onPress={handleStart} />
    </>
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

/** The minute ring, cost and rate, over the start form or the Stop button. */
export default function CloudControls({ status, onStarted }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { cloudEngine } = useServices();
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
        <View style={[styles.figures, { minWidth: MIN_FIGURES_WIDTH * fontScale }]}>
          {meter ? <SessionFigures meter={meter} /> : <EngineOffer engine={status.engine} />}
          <Typography variant="row">
            {t('cloud.rate', { rate: formatMoney(ratePerMinuteCents, currency) })}
          </Typography>
        </View>
      </View>
      {meter?.isBilled ? (
        <Button
          variant="danger"
          icon="stop"
          label={t('cloud.stop')}
          onPress={() => cloudEngine.stopSession()}
        />
      ) : (
        <StartForm status={status} onStarted={onStarted} />
      )}
      <Typography variant="detail" color="muted">
        {t('cloud.terms')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.gutter },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.gutter },
  figures: { flex: 1, gap: 2 },
});
