import MiniBoard from '../../components/board/MiniBoard.js';
import ListRow from '../../components/ListRow.js';
import { useAnalysisPreview } from '../../hooks/useAnalysisPreview.js';

/** A stored analysis, which reopens where the user left it. Other props go to ListRow. */
export default function RecentAnalysisRow({ summary, boardSize, ...rowProps }) {
  const createPreview = useAnalysisPreview();
  const { boardProps, ...previewProps } = createPreview(summary);
  return (
    <ListRow
      testID="recent-analysis"
      leading={<MiniBoard {...boardProps} size={boardSize} />}
      {...previewProps}
      {...rowProps}
    />
  );
}
