import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectSettings } from '../store/settingsSlice.js';
import { useServices } from './useServices.js';

/** Returns `triggerHaptic(kind)`, which does nothing when haptics are off in Settings. */
export function useHaptics() {
  const { haptics } = useServices();
  const isEnabled = useSelector((state) => selectSettings(state).isHapticsEnabled);
  return useCallback(
    (kind) => {
      if (isEnabled) haptics.trigger(kind);
    },
    [haptics, isEnabled],
  );
}
