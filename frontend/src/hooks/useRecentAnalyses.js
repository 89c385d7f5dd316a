import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectOpenAnalysisIds, selectRecentAnalyses } from '../store/analysisSlice.js';
import { loadRecentAnalyses } from '../store/analysisStorage.js';
import { selectUserId } from '../store/sessionSlice.js';
import { watchSelector } from '../store/watchSelector.js';
import { useShowError } from './useErrorMessage.js';

// An analysis is saved for the last time when it closes, which is after this screen's focus.
const selectReloadKey = (state) => `${selectUserId(state)}:${selectOpenAnalysisIds(state).length}`;

/** Returns the summaries of recent analyses, newest first, or null until they are loaded. */
export function useRecentAnalyses() {
  const store = useStore();
  const showError = useShowError();
  const userId = useSelector(selectUserId);

  useFocusEffect(
    useCallback(() => {
      const loadSummaries = () => store.dispatch(loadRecentAnalyses()).catch(showError);
      loadSummaries();
      return watchSelector(store, selectReloadKey, loadSummaries);
    }, [store, showError]),
  );

  const recent = useSelector(selectRecentAnalyses);
  return recent?.userId === userId ? recent.summaries : null;
}
