import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import Meter from '../../components/Meter.js';
import Notice from '../../components/Notice.js';
import Typography from '../../components/Typography.js';
import { useErrorMessage, useShowError } from '../../hooks/useErrorMessage.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { useServices } from '../../hooks/useServices.js';
import { useFormatters } from '../../i18n/formatters.js';
import { getWaitReason } from '../../services/offlineDatabase/offlineState.js';
import { SPACING } from '../../theme/metrics.js';
import VersionCard from './VersionCard.js';

const WAIT_ICONS = {
  paused: 'pause',
  connection: 'cloud-off-outline',
  wifi: 'wifi-off',
  subscription: 'lock-outline',
};

function formatTimeLeft(t, seconds) {
  if (seconds < 60) return t('offlineDatabase.secondsLeft', { seconds });
  return t('offlineDatabase.minutesLeft', { minutes: Math.ceil(seconds / 60) });
}

function DownloadProgress({ pending: { totalBytes, remainingBytes }, secondsLeft, isRunning }) {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatters();
  const fraction = totalBytes === 0 ? 1 : 1 - remainingBytes / totalBytes;
  const sizes = {
    completed: formatBytes(totalBytes - remainingBytes),
    total: formatBytes(totalBytes),
  };
  return (
    <View style={styles.progress}>
      <Meter
        label={t('offlineDatabase.states.downloading')}
        fraction={fraction}
        height={8}
        color={isRunning ? 'accent' : 'muted'}
      />
      <View style={styles.captions}>
        <Typography variant="detail" color="secondary">
          {t('offlineDatabase.progress', sizes)}
        </Typography>
        <Typography variant="detail" weight={600}>
          {secondsLeft ? formatTimeLeft(t, secondsLeft) : formatPercent(fraction)}
        </Typography>
      </View>
    </View>
  );
}

function DownloadError({ error }) {
  const { formatBytes } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const details = { size: formatBytes(error.details.missingBytes ?? 0) };
  return <Notice tone="danger" message={getErrorMessage({ code: error.code, details })} />;
}

function describeDownload(t, error, waitReason) {
  if (error) {
    return {
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: t('offlineDatabase.states.failed'),
    };
  }
  if (!waitReason) return { icon: 'download', title: t('offlineDatabase.states.downloading') };
  return {
    icon: WAIT_ICONS[waitReason],
    tone: 'warning',
    title: t(`offlineDatabase.waiting.${waitReason}`),
  };
}

/** The pending download: running, waiting or failed. */
export default function DownloadCard({ state }) {
  const { t } = useTranslation();
  const { offlineDatabase } = useServices();
  const showError = useShowError();
  const [isConfirming, setIsConfirming] = useState(false);
  const { pending, error, isPaused, isRetrying, isSubscriber, secondsLeft } = state;
  const waitReason = getWaitReason(state) ?? (isRetrying ? 'connection' : null);
  const isRunning = !error && !waitReason;
  useKeepAwake(isRunning);

  const mainAction =
    error || isPaused
      ? {
          label: error ? t('common.retry') : t('offlineDatabase.resume'),
          onPress: () => offlineDatabase.resumeDownload().catch(showError),
        }
      : {
          label: t('offlineDatabase.pause'),
          variant: 'tonal',
          onPress: () => offlineDatabase.pauseDownload().catch(showError),
        };
  return (
    <VersionCard pack={pending} {...describeDownload(t, error, waitReason)}>
      <DownloadProgress pending={pending} secondsLeft={secondsLeft} isRunning={isRunning} />
      {error && <DownloadError error={error} />}
      <View style={styles.actions}>
        <Button
          variant="outline"
          label={t('common.cancel')}
          style={styles.action}
          onPress={() => setIsConfirming(true)}
        />
        {isSubscriber && <Button style={styles.action} {...mainAction} />}
      </View>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('offlineDatabase.discardTitle')}
          message={t('offlineDatabase.discardMessage')}
          confirmLabel={t('offlineDatabase.discard')}
          onConfirm={() => offlineDatabase.cancelDownload().catch(showError)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </VersionCard>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.small },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  action: { flexGrow: 1 },
});
