import { useState } from 'react';
import AnalysisPage from './AnalysisPage.js';
import GamePager from './GamePager.js';

/** Opened through hooks/useOpenAnalysis.js, with one analysis or a sequence of games. */
export default function AnalysisScreen({ route }) {
  const { analysisId, sequence, positionFen, orientation } = route.params;
  const [panel, setPanel] = useState(route.params.panel ?? 'moves');
  const [isEngineOn, setIsEngineOn] = useState(route.params.startsEngine ?? false);
  // Held here, so that it carries over from game to game.
  const workspace = { panel, setPanel, isEngineOn, setIsEngineOn };

  if (!sequence) return <AnalysisPage analysisId={analysisId} workspace={workspace} />;

  function renderPage(paging) {
    const gameId = sequence.ids[paging.index];
    return (
      <AnalysisPage
        analysisId={`${route.key}:${gameId}`}
        origin={{ source: sequence.source, gameId, positionFen, orientation }}
        workspace={workspace}
        paging={paging}
      />
    );
  }

  return (
    <GamePager count={sequence.ids.length} initialIndex={sequence.index} renderPage={renderPage} />
  );
}
