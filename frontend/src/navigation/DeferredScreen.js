import { useNextFrameValue } from '../hooks/useNextFrameValue.js';

/** Mounts a screen one frame after its route, so that the transition runs while it renders. */
export default function DeferredScreen({ children }) {
  const isReady = useNextFrameValue(true, false);
  return isReady ? children : null;
}
