import { startTransition, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

// Every store update restarts a transition, and an engine or a live round never stops updating.
const TRANSITION_TIMEOUT_MS = 300;

/**
 * Returns `value` from a later render that a tap can interrupt, so that the cheap part of an update
 * is drawn before the costly part. It is useDeferredValue with a timeout.
 */
export function useTransitionValue(value, initialValue = value) {
  const [renderedValue, setRenderedValue] = useState(initialValue);
  const isCurrent = renderedValue === value;
  const renderLatestValue = useLatestCallback(() => setRenderedValue(value));

  useEffect(() => {
    if (!isCurrent) startTransition(() => setRenderedValue(value));
  }, [value, isCurrent]);

  useEffect(() => {
    if (isCurrent) return undefined;
    const timer = setTimeout(renderLatestValue, TRANSITION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [renderedValue, isCurrent, renderLatestValue]);

  return renderedValue;
}
