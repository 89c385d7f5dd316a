import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { selectAnalysis, selectHasOtherOwner } from '../../store/analysisSlice.js';
import { loadAnalysis, releaseAnalysis } from '../../store/analysisStorage.js';

/** Keeps an analysis in the store while the caller is mounted, loading it if need be. */
export function useLoadedAnalysis(analysisId, origin, { keepsEditHistory } = {}) {
  const dispatch = useDispatch();
  const showError = useLatestCallback(useShowError());
  const analysis = useSelector((state) => selectAnalysis(state, analysisId));
  const hasOtherOwner = useSelector((state) => selectHasOtherOwner(state, analysisId));
  const [error, setError] = useState(null);
  const shouldLoad = analysis === undefined && error === null;
  const load = useLatestCallback(() => dispatch(loadAnalysis(analysisId, origin)).catch(setError));

  useEffect(() => {
    if (shouldLoad) load();
  }, [shouldLoad, load]);

  useEffect(
    () => () => {
      dispatch(releaseAnalysis(analysisId, { keepsEditHistory })).catch(showError);
    },
    [dispatch, showError, analysisId, keepsEditHistory],
  );

  const retry = () => setError(null);
  if (hasOtherOwner) return { error: { code: 'not_found' }, retry };
  return { analysis, error, retry };
}
