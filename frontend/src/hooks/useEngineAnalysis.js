// Live engine analysis for a screen. The screen holds the handle, and only the parts that read the
// engine's output re-render with it.
//   const engine = useEngineAnalysis({ game, nodeId });
//   <EnginePanel engine={engine} onPlayMoves={addMoves} />
import { getNode } from '@rookscout/core/chess/game.js';
import { getEnginePosition } from '@rookscout/core/engine/enginePosition.js';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { createLiveAnalysis, DEFAULT_DEPTH } from '../services/engine/liveAnalysis.js';
import { selectSettings } from '../store/settingsSlice.js';
import { toArrow } from '../utils/toArrow.js';
import { useIsScreenFocused } from './useIsScreenFocused.js';
import { useKeepAwake } from './useKeepAwake.js';
import { useObservable } from './useObservable.js';
import { useServices } from './useServices.js';

function useLiveAnalysis({ game, nodeId, fen, multiPv }) {
  const services = useServices();
  // Keyed by content, so that a comment or a new sideline does not restart the search.
  const positionKey = useMemo(
    () => JSON.stringify(getEnginePosition(game, nodeId)),
    [game, nodeId],
  );
  return useMemo(
    () => createLiveAnalysis(services, { position: JSON.parse(positionKey), fen, multiPv }),
    [services, positionKey, fen, multiPv],
  );
}

export function useEngineAnalysis({ game, nodeId, isInitiallyOn = false }) {
  const { cloudEngine } = useServices();
  const isFocused = useIsScreenFocused();
  const isCloud = useObservable(cloudEngine, (state) => state.isUsable);
  const multiPv = useSelector((state) => selectSettings(state).engineLineCount);
  const [isOn, setIsOn] = useState(isInitiallyOn);
  const [isThreatShown, setIsThreatShown] = useState(false);
  const [deepenedAnalysis, setDeepenedAnalysis] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  const { variant } = game;
  const { fen } = getNode(game, nodeId);
  const analysis = useLiveAnalysis({ game, nodeId, fen, multiPv });
  const targetDepth = isCloud || deepenedAnalysis === analysis ? undefined : DEFAULT_DEPTH;
  const shouldRun = isOn && isFocused;
  // The screen lock would pause a long search, and end a cloud session.
  useKeepAwake(shouldRun && targetDepth === undefined);

  useEffect(() => {
    if (!shouldRun) return undefined;
    const controller = new AbortController();
    // In a task of its own, so that the move or the switch is drawn first.
    const timer = setTimeout(() =>
      analysis.runAnalysis({ targetDepth, isThreatShown, signal: controller.signal }),
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [analysis, shouldRun, targetDepth, isThreatShown, retryCount]);

  return useMemo(
    () => ({
      analysis,
      fen,
      variant,
      multiPv,
      targetDepth,
      isOn,
      setIsOn,
      isThreatShown,
      setIsThreatShown,
      removeDepthLimit: () => setDeepenedAnalysis(analysis),
      retrySearch: () => setRetryCount((count) => count + 1),
    }),
    [analysis, fen, variant, multiPv, targetDepth, isOn, isThreatShown],
  );
}

export function useEngineScore({ analysis, isOn }) {
  return useObservable(analysis, ({ lines }) => (isOn && lines[0]) || null);
}

export function useEngineArrows({ analysis, isOn, isThreatShown }) {
  const bestUci = useObservable(analysis, ({ lines }) => isOn && lines[0]?.pv[0]);
  const threatUci = useObservable(analysis, ({ threat }) => isOn && isThreatShown && threat?.pv[0]);
  return useMemo(
    () =>
      [bestUci && toArrow(bestUci, 'best'), threatUci && toArrow(threatUci, 'threat')].filter(
        Boolean,
      ),
    [bestUci, threatUci],
  );
}
