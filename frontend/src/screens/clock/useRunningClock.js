import { getClockStatus, isLowOnTime } from '@rookscout/core/clock/chessClock.js';
import { useEffect, useState } from 'react';
import { useHaptics } from '../../hooks/useHaptics.js';

const REDRAW_INTERVAL_MS = 100;

/** Returns the time and status to draw, and signals low time and a fallen flag by touch. */
export function useRunningClock(clock) {
  const triggerHaptic = useHaptics();
  const [nowMs, setNowMs] = useState(Date.now);
  const status = getClockStatus(clock, nowMs);
  const isWhiteLow = isLowOnTime(clock, 'white', nowMs);
  const isBlackLow = isLowOnTime(clock, 'black', nowMs);

  useEffect(() => {
    if (status === 'flagged') triggerHaptic('error');
    if (status !== 'running') return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), REDRAW_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [status, triggerHaptic]);

  useEffect(() => {
    if (isWhiteLow) triggerHaptic('warning');
  }, [isWhiteLow, triggerHaptic]);

  useEffect(() => {
    if (isBlackLow) triggerHaptic('warning');
  }, [isBlackLow, triggerHaptic]);

  return { nowMs, status };
}
