import { useIsFocused } from '@react-navigation/native';
import { MAX_ENGINE_LINE_COUNT } from '@rookscout/core/contracts/engine.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Dialog from '../../components/Dialog.js';
import Section from '../../components/Section.js';
import SegmentPicker from '../../components/SegmentPicker.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import Typography from '../../components/Typography.js';
import { useCloudStatus } from '../../hooks/useCloudStatus.js';
import { useIsCloudBilled } from '../../hooks/useIsCloudBilled.js';
import { useServices } from '../../hooks/useServices.js';
import { selectIsSignedIn } from '../../store/sessionSlice.js';
import { selectSettings, updateSettings } from '../../store/settingsSlice.js';
import QueryBoundary from '../QueryBoundary.js';
import SignInGate from '../SignInGate.js';
import CloudControls from './CloudControls.js';
import CloudSessionButton from './CloudSessionButton.js';

const LINE_COUNT_OPTIONS = Array.from({ length: MAX_ENGINE_LINE_COUNT }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

function LineCountPicker() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { engineLineCount } = useSelector(selectSettings);
  return (
    <Section title={t('engine.lineCount')}>
      <SegmentPicker
        label={t('engine.lineCount')}
        options={LINE_COUNT_OPTIONS}
        value={engineLineCount}
        onChange={(value) => dispatch(updateSettings({ engineLineCount: value }))}
      />
    </Section>
  );
}

function CloudChoice(capProps) {
  const statusQuery = useCloudStatus();
  return (
    <QueryBoundary isCompact query={statusQuery} skeleton={<SkeletonRows isBlock rowCount={3} />}>
      {(status) => <CloudControls status={status} {...capProps} />}
    </QueryBoundary>
  );
}

function CloudFooter(buttonProps) {
  const status = useCloudStatus().currentData;
  return status ? <CloudSessionButton status={status} {...buttonProps} /> : null;
}

/** The Local/Cloud switch. Choosing Local ends the cloud session, so that none runs unseen. */
export default function EngineDialog({ onCloudStarted, onClose }) {
  const { t } = useTranslation();
  const { cloudEngine } = useServices();
  // A modal would cover the sign-in screen that it opens.
  const isFocused = useIsFocused();
  const isBilled = useIsCloudBilled();
  const isSignedIn = useSelector(selectIsSignedIn);
  const [source, setSource] = useState(isBilled ? 'cloud' : 'local');
  const [capMinutes, setCapMinutes] = useState(null);

  function selectSource(nextSource) {
    setSource(nextSource);
    if (nextSource === 'local' && isBilled) {
      cloudEngine.stopSession();
      onClose();
    }
  }

  function handleStarted() {
    onClose();
    onCloudStarted?.();
  }

  const footer = source === 'cloud' && isSignedIn && (
    <CloudFooter capMinutes={capMinutes} onStarted={handleStarted} />
  );

  return (
    <Dialog
      title={t('engine.title')}
      footer={footer}
      hasColumns
      visible={isFocused}
      onClose={onClose}
    >
      <SegmentPicker
        label={t('engine.title')}
        options={['local', 'cloud'].map((value) => ({
          value,
          label: t(`engine.sources.${value}`),
        }))}
        value={source}
        onChange={selectSource}
      />
      {source === 'local' ? (
        <Typography color="secondary">{t('engine.localDescription')}</Typography>
      ) : (
        <SignInGate
          isInline
          icon="cloud-outline"
          title={t('cloud.title')}
          message={t('cloud.guestMessage')}
        >
          <CloudChoice capMinutes={capMinutes} onChangeCap={setCapMinutes} />
        </SignInGate>
      )}
      {(source === 'local' || isBilled) && <LineCountPicker />}
    </Dialog>
  );
}
