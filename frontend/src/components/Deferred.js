import { useTransitionValue } from './useTransitionValue.js';

/** Mounts costly children after their surroundings are drawn, and shows `fallback` until then. */
export default function Deferred({ fallback = null, children }) {
  const isMounted = useTransitionValue(true, false);
  return isMounted ? children : fallback;
}
