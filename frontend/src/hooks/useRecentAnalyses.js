import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOpenAnalysisCount, selectRecentAnalyses } from '../store/analysisSlice.js';
import { loadRecentAnalyses } from '../store/analysisStorage.js';
import { selectUserId } from '../store/sessionSlice.js';
import { useShowError } from './useErrorMessage.js';

/** Returns the summaries of recent analyses, newest first, or null until they are loaded. */
export function useRecentAnalyses() {
  const dispatch = useDispatch();
  const showError = useShowError();
  const isFocused = useIsFocused();
  const userId = useSelector(selectUserId);
  // An analysis is saved for the last time when it closes, which is after this screen's focus.
  const openAnalysisCount = useSelector(selectOpenAnalysisCount);

  useEffect(() => {
    if (isFocused) dispatch(loadRecentAnalyses()).catch(showError);
  }, [dispatch, showError, isFocused, userId, openAnalysisCount]);

  const recent = useSelector(selectRecentAnalyses);
  return recent?.userId === userId ? recent.summaries : null;
}
