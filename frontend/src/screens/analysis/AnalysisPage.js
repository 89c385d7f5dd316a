import { startTransition, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { analysisActions } from '../../store/analysisSlice.js';
import AnalysisPlaceholder from './AnalysisPlaceholder.js';
import AnalysisView from './AnalysisView.js';
import { useLoadedAnalysis } from './useLoadedAnalysis.js';

/** The selected page of a sequence sets its orientation, and the pages beside it follow. */
function useSharedOrientation(analysis, paging = {}) {
  const dispatch = useDispatch();
  const { id: analysisId, orientation } = analysis ?? {};
  const { isSelected, orientation: sharedOrientation, setOrientation } = paging;
  useEffect(() => {
    if (!orientation || !sharedOrientation || orientation === sharedOrientation) return;
    if (isSelected) startTransition(() => setOrientation(orientation));
    else dispatch(analysisActions.flipBoard({ analysisId }));
  }, [dispatch, analysisId, orientation, isSelected, sharedOrientation, setOrientation]);
}

/** One game of the screen. The pages beside the selected one load ahead, and show a diagram. */
export default function AnalysisPage({ analysisId, origin, workspace, paging }) {
  const { analysis, error, retry } = useLoadedAnalysis(analysisId, origin, {
    keepsEditHistory: Boolean(paging),
  });
  useSharedOrientation(analysis, paging);
  const isSelected = paging?.isSelected ?? true;
  if (analysis === undefined || !isSelected) {
    return (
      <AnalysisPlaceholder analysis={analysis} paging={paging} error={error} onRetry={retry} />
    );
  }
  // A reloaded game has new node ids, which no open dialog may outlive.
  return (
    <AnalysisView
      key={analysis.reloadCount}
      analysis={analysis}
      workspace={workspace}
      paging={paging}
    />
  );
}
