import { createGame } from '@rookscout/core/chess/game.js';
import AnalysisPage from './AnalysisPage.js';
import GameSequence from './GameSequence.js';
import { useWorkspace } from './useWorkspace.js';

/** Opened through hooks/useOpenAnalysis.js, with one analysis or a sequence of games. */
export default function AnalysisScreen({ route }) {
  const { analysisId, isNewGame, sequence } = route.params;
  const workspace = useWorkspace(route.params);
  if (sequence) return <GameSequence route={route} workspace={workspace} />;

  // An untouched new game is not stored, so Retry after a crash has to start it again.
  const origin = isNewGame ? { game: createGame() } : undefined;
  return <AnalysisPage analysisId={analysisId} origin={origin} workspace={workspace} />;
}
