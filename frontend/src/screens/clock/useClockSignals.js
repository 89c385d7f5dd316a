import { isLowOnTime } from '@rookscout/core/clock/chessClock.js';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useServices } from '../../hooks/useServices.js';
import { selectChessClock } from '../../store/chessClockSlice.js';

const BEEP = { frequencyHz: 880, seconds: 0.1 };
const LOW_TIME_SIGNAL = { haptic: 'warning', tones: [BEEP, BEEP] };
const FLAG_SIGNAL = {
  haptic: 'error',
  tones: [BEEP, { frequencyHz: 660, seconds: 0.1 }, { frequencyHz: 523, seconds: 0.7 }],
};

/** Returns 1 or 2, or null before the start. */
function getPeriod({ hasStarted, moveCounts, control: { secondPeriod } }, color) {
  if (!hasStarted) return null;
  return secondPeriod && moveCounts[color] >= secondPeriod.afterMoves ? 2 : 1;
}

/**
 * Gives `signal` when `isDue` turns true, at most once in a `period`: an increment can lift a
 * player out of low time at every move.
 */
function useSignal(signal, { isDue, period }) {
  const { tonePlayer } = useServices();
  const { isMuted } = useSelector(selectChessClock);
  const triggerHaptic = useHaptics();
  const signalledPeriodRef = useRef(isDue ? period : null);

  useEffect(() => {
    if (period === null) signalledPeriodRef.current = null;
    if (!isDue || signalledPeriodRef.current === period) return;
    signalledPeriodRef.current = period;
    triggerHaptic(signal.haptic);
    if (!isMuted) tonePlayer.playTones(signal.tones).catch(console.warn);
  }, [isDue, isMuted, period, signal, tonePlayer, triggerHaptic]);
}

/** Signals low time and a fallen flag, by touch and by sound. */
export function useClockSignals(clock, { nowMs, status }) {
  const describeLowTime = (color) => ({
    isDue: status !== 'flagged' && isLowOnTime(clock, color, nowMs),
    period: getPeriod(clock, color),
  });
  useSignal(LOW_TIME_SIGNAL, describeLowTime('white'));
  useSignal(LOW_TIME_SIGNAL, describeLowTime('black'));
  useSignal(FLAG_SIGNAL, { isDue: status === 'flagged', period: getPeriod(clock, clock.turn) });
}
