import { clampNumber } from '@rookscout/core/numbers.js';
import { useEffect, useRef, useState } from 'react';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';

const MIN_DELAY_MS = 600;
const MAX_DELAY_MS = 2000;

function adaptDelay(delayMs, intervalMs) {
  const isFirstKey = intervalMs > MAX_DELAY_MS;
  return isFirstKey ? MIN_DELAY_MS : clampNumber(2 * intervalMs, delayMs, MAX_DELAY_MS);
}

/** Returns `text` once typing has paused for twice this typist's longest interval between keys. */
export function useSettledText(text) {
  const [delayMs, setDelayMs] = useState(MIN_DELAY_MS);
  const keyTimeRef = useRef(0);

  useEffect(() => {
    const intervalMs = Date.now() - keyTimeRef.current;
    keyTimeRef.current = text === '' ? 0 : Date.now();
    setDelayMs((previousDelayMs) => adaptDelay(previousDelayMs, intervalMs));
  }, [text]);

  return useDebouncedValue(text, delayMs);
}
