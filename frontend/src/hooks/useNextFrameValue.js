import { useEffect, useState } from 'react';

/**
 * Returns `value` one frame late, so that the cheap part of an update is drawn before the costly
 * part. Unlike useDeferredValue's render, this one is not restarted by each engine or round update.
 */
export function useNextFrameValue(value, initialValue = value) {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return delayedValue;
}
