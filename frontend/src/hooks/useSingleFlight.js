import { useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * Returns a function that runs the async `action`, unless an earlier call is still pending. A busy
 * state cannot do that: the second tap of a double tap may arrive before it has been rendered.
 */
export function useSingleFlight(action) {
  const isPendingRef = useRef(false);
  return useLatestCallback(async (...args) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await action(...args);
    } finally {
      isPendingRef.current = false;
    }
  });
}
