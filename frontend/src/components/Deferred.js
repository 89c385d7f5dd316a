import { useScreenReader } from './ScreenReaderContext.js';
import { useTransitionValue } from './useTransitionValue.js';

/** Mounts costly children after their surroundings are drawn, and shows `fallback` until then. */
export default function Deferred({ fallback = null, children }) {
  // A screen reader moves its focus when a screen or dialog opens, and needs the content by then.
  const isMountedAtOnce = useScreenReader().isEnabled;
  const isMounted = useTransitionValue(true, isMountedAtOnce);
  return isMounted ? children : fallback;
}
