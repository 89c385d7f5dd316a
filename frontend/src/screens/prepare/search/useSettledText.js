import { useEffect, useRef, useState } from 'react';

const MIN_DELAY_MS = 600;
const MAX_DELAY_MS = 2000;

/** Returns `text` once typing has paused for twice this typist's longest interval between keys. */
export function useSettledText(text) {
  const [settledText, setSettledText] = useState(text);
  const typingRef = useRef({ keyTime: 0, delayMs: MIN_DELAY_MS });

  useEffect(() => {
    const intervalMs = Date.now() - typingRef.current.keyTime;
    const slowestDelayMs = Math.max(typingRef.current.delayMs, 2 * intervalMs);
    const isFirstKey = intervalMs > MAX_DELAY_MS;
    const delayMs = isFirstKey ? MIN_DELAY_MS : Math.min(slowestDelayMs, MAX_DELAY_MS);
    typingRef.current = { keyTime: text === '' ? 0 : Date.now(), delayMs };
    const timer = setTimeout(() => setSettledText(text), delayMs);
    return () => clearTimeout(timer);
  }, [text]);

  return settledText;
}
