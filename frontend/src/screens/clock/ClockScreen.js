import { getOppositeColor } from '@rookscout/core/chess/fen.js';
import {
  createClock,
  pauseClock,
  pressClock,
  startClock,
} from '@rookscout/core/clock/chessClock.js';
import { formatTimeControl } from '@rookscout/core/clock/timeControls.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import IconButton from '../../components/IconButton.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import LeaveGuard from '../../containers/LeaveGuard.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { selectChessClock, setClock, swapSides, toggleMute } from '../../store/chessClockSlice.js';
import { useWindowLayout } from '../../theme/layout.js';
import { SPACING } from '../../theme/metrics.js';
import ClockFace from './ClockFace.js';
import TimeControlDialog from './TimeControlDialog.js';
import { useClockSignals } from './useClockSignals.js';
import { useRunningClock } from './useRunningClock.js';

// The longest preset's. A longer control would push the strip into the players' halves.
const MAX_CONTROL_TEXT_LENGTH = 12;

export default function ClockScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const triggerHaptic = useHaptics();
  const { isLandscape } = useWindowLayout();
  const { clock, nearColor, isMuted } = useSelector(selectChessClock);
  const { nowMs, status } = useRunningClock(clock);
  const [openDialog, setOpenDialog] = useState(null);
  const isRunning = status === 'running';
  useKeepAwake();
  useClockSignals(clock, { nowMs, status });

  function pressFace(color) {
    const pressedClock = pressClock(clock, color, Date.now());
    if (pressedClock === clock) return;
    dispatch(setClock(pressedClock));
    triggerHaptic('move');
  }

  const togglePause = () =>
    dispatch(setClock((isRunning ? pauseClock : startClock)(clock, Date.now())));
  const resetClock = (control) => dispatch(setClock(createClock(control)));
  const closeDialog = () => setOpenDialog(null);

  function showDialog(dialogName) {
    if (isRunning) togglePause();
    setOpenDialog(dialogName);
  }

  const renderFace = (color, isUpsideDown) => (
    <ClockFace
      clock={clock}
      color={color}
      status={status}
      nowMs={nowMs}
      isUpsideDown={isUpsideDown}
      onPress={() => pressFace(color)}
    />
  );
  const controlText = formatTimeControl(clock.control);
  const controlButtonProps = { icon: 'tune-variant', onPress: () => showDialog('timeControl') };

  return (
    <ScreenFrame hasBottomInset>
      <View style={[styles.clock, isLandscape && styles.row]}>
        {renderFace(getOppositeColor(nearColor), !isLandscape)}
        <View style={[styles.controls, !isLandscape && styles.row]}>
          <IconButton
            icon="arrow-left"
            isDirectional
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <IconButton
            icon={isLandscape ? 'swap-horizontal' : 'swap-vertical'}
            label={t('clock.swapSides')}
            disabled={isRunning}
            onPress={() => dispatch(swapSides())}
          />
          {isLandscape || controlText.length > MAX_CONTROL_TEXT_LENGTH ? (
            <IconButton label={t('clock.timeControl')} {...controlButtonProps} />
          ) : (
            <Button
              variant="outline"
              isCompact
              label={t('clock.controlText', { text: controlText })}
              aria-label={t('clock.timeControl')}
              style={styles.controlButton}
              {...controlButtonProps}
            />
          )}
          <IconButton
            icon={isRunning ? 'pause' : 'play'}
            label={isRunning ? t('clock.pause') : t('clock.start')}
            disabled={status === 'flagged'}
            onPress={togglePause}
          />
          <IconButton
            icon="restart"
            label={t('clock.reset')}
            disabled={status === 'ready'}
            onPress={() => showDialog('reset')}
          />
          <IconButton
            icon={isMuted ? 'volume-off' : 'volume-high'}
            label={isMuted ? t('clock.unmute') : t('clock.mute')}
            onPress={() => dispatch(toggleMute())}
          />
        </View>
        {renderFace(nearColor, false)}
      </View>
      {isRunning && (
        <LeaveGuard
          title={t('clock.leave.title')}
          message={t('clock.leave.message')}
          confirmLabel={t('clock.leave.confirm')}
          isDestructive={false}
        />
      )}
      {openDialog === 'reset' && (
        <ConfirmDialog
          title={t('clock.resetTitle')}
          message={t('clock.resetMessage')}
          confirmLabel={t('clock.reset')}
          isDestructive
          onConfirm={() => resetClock(clock.control)}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'timeControl' && (
        <TimeControlDialog
          currentControl={clock.control}
          isGameInProgress={status === 'paused'}
          onSelect={resetClock}
          onClose={closeDialog}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  clock: { flex: 1, gap: SPACING.small, padding: SPACING.small },
  row: { flexDirection: 'row' },
  controls: { alignItems: 'center', justifyContent: 'space-around' },
  controlButton: { flexShrink: 1, paddingHorizontal: SPACING.small },
});
