import { useState } from 'react';
import { useWindowLayout } from '../../theme/layout.js';

/** The open panel and the engine's switch, which carry over from game to game on one screen. */
export function useWorkspace({ panel: initialPanel = 'moves', startsEngine = false }) {
  const { isTablet } = useWindowLayout();
  const [panel, setPanel] = useState(initialPanel);
  const [isEngineOn, setIsEngineOn] = useState(startsEngine);

  // A tablet shows the moves beside the open panel; on a phone the panel covers them.
  function revealMoves() {
    if (!isTablet) setPanel('moves');
  }

  return { panel, setPanel, revealMoves, isEngineOn, setIsEngineOn };
}
