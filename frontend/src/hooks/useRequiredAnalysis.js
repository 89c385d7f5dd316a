import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectAnalysis, selectHasOtherOwner } from '../store/analysisSlice.js';

/** Returns an open analysis. The calling screen closes if it is released or is another account's. */
export function useRequiredAnalysis(analysisId) {
  const navigation = useNavigation();
  const analysis = useSelector((state) =>
    selectHasOtherOwner(state, analysisId) ? undefined : selectAnalysis(state, analysisId),
  );
  const isUnavailable = analysisId !== undefined && analysis === undefined;

  useFocusEffect(
    useCallback(() => {
      if (isUnavailable) navigation.goBack();
    }, [navigation, isUnavailable]),
  );

  return analysis;
}
