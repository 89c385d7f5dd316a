import { useState } from 'react';

/** The open panel and the engine switch. A screen holds them, so they carry over between games. */
export function useWorkspace({ panel: initialPanel = 'moves', startsEngine = false }) {
  const [panel, setPanel] = useState(initialPanel);
  const [isEngineOn, setIsEngineOn] = useState(startsEngine);
  return { panel, setPanel, isEngineOn, setIsEngineOn };
}
