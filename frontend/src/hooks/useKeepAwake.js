import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices.js';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(isEnabled = true) {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake, isEnabled]),
  );
}
