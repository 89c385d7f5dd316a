import { getNode } from '@rookscout/core/chess/game.js';
import { ScrollView } from 'react-native';
import BoardLayout from '../../components/board/BoardLayout.js';
import { TOOLBAR_HEIGHT } from '../../components/board/boardLayoutMetrics.js';
import EvaluationBar from '../../components/board/EvaluationBar.js';
import MiniBoard from '../../components/board/MiniBoard.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import QueryError from '../../containers/QueryError.js';
import AnalysisHeader from './AnalysisHeader.js';
import { MIN_PANEL_HEIGHT } from './analysisLayout.js';

const EMPTY_BOARD = { fen: '8/8/8/8/8/8/8/8', uci: null };

/** Holds the screen's layout for a game that is loading, failed to load, or is being swiped in. */
export default function AnalysisPlaceholder({ analysis, paging, error, onRetry }) {
  const { fen, uci } = analysis ? getNode(analysis.game, analysis.nodeId) : EMPTY_BOARD;
  return (
    <BoardLayout
      header={<AnalysisHeader game={analysis?.game} paging={paging} />}
      minPanelHeight={MIN_PANEL_HEIGHT + TOOLBAR_HEIGHT}
      renderBoard={(size) => (
        <MiniBoard fen={fen} lastMove={uci} orientation={analysis?.orientation} size={size} />
      )}
      renderEvaluationBar={({ isVertical }) => <EvaluationBar isVertical={isVertical} />}
    >
      <ScrollView>
        {error ? (
          <QueryError error={error} isCompact onRetry={onRetry} />
        ) : (
          <SkeletonRows isBlock rowCount={3} rowHeight={24} />
        )}
      </ScrollView>
    </BoardLayout>
  );
}
