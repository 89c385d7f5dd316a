import { getClockStatus } from '@rookscout/core/clock/chessClock.js';
import { useEffect, useState } from 'react';

const REDRAW_INTERVAL_MS = 100;

/** Returns the time and status to draw. */
export function useRunningClock(clock) {
  const [nowMs, setNowMs] = useState(Date.now);
  const status = getClockStatus(clock, nowMs);

  useEffect(() => {
    if (status !== 'running') return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), REDRAW_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [status]);

  return { nowMs, status };
}
