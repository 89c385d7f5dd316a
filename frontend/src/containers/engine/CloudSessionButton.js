import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useIsCloudBilled } from '../../hooks/useIsCloudBilled.js';
import { useServices } from '../../hooks/useServices.js';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';
import { useStartCloudSessionMutation } from '../../store/cloudApi.js';

function StartButton({ status: { ratePerMinuteCents }, capMinutes, onStarted }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [startCloudSession, { isLoading, error }] = useStartCloudSessionMutation();

  const handleStart = useSingleFlight(async () => {
    const result = await startCloudSession({
      capCents: capMinutes && capMinutes * ratePerMinuteCents,
      acceptedRateCents: ratePerMinuteCents,
    });
    if (!result.error) onStarted?.();
  });

  return (
    <>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button icon="play" label={t('cloud.start')} isBusy={isLoading} onPress={handleStart} />
    </>
  );
}

/** Stops the billed session, or starts one of at most `capMinutes`, which is null for no cap. */
export default function CloudSessionButton({ status, capMinutes, onStarted }) {
  const { t } = useTranslation();
  const { cloudEngine } = useServices();
  const isBilled = useIsCloudBilled();
  if (!isBilled) {
    return <StartButton status={status} capMinutes={capMinutes} onStarted={onStarted} />;
  }
  return (
    <Button
      variant="danger"
      icon="stop"
      label={t('cloud.stop')}
      onPress={() => cloudEngine.stopSession()}
    />
  );
}
