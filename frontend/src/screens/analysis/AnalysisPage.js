import AnalysisPlaceholder from './AnalysisPlaceholder.js';
import AnalysisView from './AnalysisView.js';
import { useLoadedAnalysis } from './useLoadedAnalysis.js';

/** One game of the screen. The pages beside the selected one load ahead, and show a diagram. */
export default function AnalysisPage({ analysisId, origin, workspace, paging }) {
  const { analysis, error, retry } = useLoadedAnalysis(analysisId, origin);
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
