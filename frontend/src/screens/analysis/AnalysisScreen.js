import { createGame } from '@rookscout/core/chess/game.js';
import AnalysisPage from './AnalysisPage.js';
import GamePager from './GamePager.js';
import { useWorkspace } from './useWorkspace.js';

/** Opened through hooks/useOpenAnalysis.js, with one analysis or a sequence of games. */
export default function AnalysisScreen({ route }) {
  const { analysisId, isNewGame, sequence, positionFen, orientation } = route.params;
  const workspace = useWorkspace(route.params);

  if (!sequence) {
    // An untouched new game is not stored, so Retry after a crash has to start it again.
    const origin = isNewGame ? { game: createGame() } : undefined;
    return <AnalysisPage analysisId={analysisId} origin={origin} workspace={workspace} />;
  }

  function renderPage(paging) {
    const gameId = sequence.ids[paging.index];
    const nodePath = paging.index === sequence.index ? sequence.nodePath : undefined;
    return (
      <AnalysisPage
        analysisId={`${route.key}:${gameId}`}
        origin={{ source: sequence.source, gameId, nodePath, positionFen, orientation }}
        workspace={workspace}
        paging={paging}
      />
    );
  }

  return (
    <GamePager count={sequence.ids.length} initialIndex={sequence.index} renderPage={renderPage} />
  );
}
