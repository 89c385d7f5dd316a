import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from './useServices.js';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useHardwareBack(isEnabled, onBack) {
  const { backButton } = useServices();
  const handleBack = useLatestCallback(() => onBack());
  useFocusEffect(
    useCallback(
      () => (isEnabled ? backButton.subscribe(handleBack) : undefined),
      [backButton, isEnabled, handleBack],
    ),
  );
}
