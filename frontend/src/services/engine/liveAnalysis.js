// The engine panel's state for one position. Each position gets an instance of its own, so output
// for an earlier position cannot show on a later one.
import { getThreatPosition } from '@rookscout/core/engine/enginePosition.js';
import { createObservable } from '../createObservable.js';
import { listEvaluationLines } from './evaluationCache.js';

export const DEFAULT_DEPTH = 22;

const THREAT_DEPTH = 14;
// A shallower result is found again sooner than it is read back.
const MIN_CACHED_DEPTH = 12;

export function createLiveAnalysis(
  { engineScheduler, evaluationCache },
  { position, fen, multiPv },
) {
  const { getState, updateState, subscribe } = createObservable({
    isSearching: true,
    depth: 0,
    nodesPerSecond: 0,
    lines: [],
    threat: null,
    error: null,
  });

  // A restarted search begins at depth 1, and must not replace a deeper result.
  function showAnalysis({ depth, lines, nodesPerSecond = 0 }) {
    updateState(depth >= getState().depth ? { depth, lines, nodesPerSecond } : { nodesPerSecond });
  }

  async function searchThreat(signal) {
    const threatPosition = getThreatPosition(fen, position.variant);
    if (!threatPosition || getState().threat) return;
    const request = { position: threatPosition, depth: THREAT_DEPTH, signal };
    const analysis = await engineScheduler.search(request);
    if (analysis) updateState({ threat: analysis.lines[0] });
  }

  async function searchPosition(depth, signal) {
    let latestAnalysis = null;
    const onUpdate = (analysis) => {
      latestAnalysis = analysis;
      showAnalysis(analysis);
    };
    const result = await engineScheduler.search({ position, multiPv, depth, signal, onUpdate });
    if (result) onUpdate(result);
    if (latestAnalysis?.depth >= MIN_CACHED_DEPTH) {
      await evaluationCache.writeEvaluation({ position, multiPv }, latestAnalysis);
    }
  }

  /** Searches to `targetDepth`, or without limit if it is undefined, until `signal` aborts. */
  async function runAnalysis({ targetDepth, isThreatShown, signal }) {
    updateState({ isSearching: true, error: null });
    try {
      const cached = await evaluationCache.readEvaluation({ position, multiPv });
      if (cached) showAnalysis({ depth: cached.depth, lines: listEvaluationLines(cached) });
      if (isThreatShown) await searchThreat(signal);
      if (getState().depth < (targetDepth ?? Infinity)) await searchPosition(targetDepth, signal);
      if (!signal.aborted) updateState({ isSearching: false });
    } catch (error) {
      if (!signal.aborted) updateState({ isSearching: false, error });
    }
  }

  return { getState, subscribe, runAnalysis };
}
