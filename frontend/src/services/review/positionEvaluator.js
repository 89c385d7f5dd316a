// A review's searches, answered from the evaluation cache where it has one deep enough.
import { listEvaluationLines } from '../engine/evaluationCache.js';

// The cloud engine has several threads, so it searches this much more in about the same time.
const CLOUD_NODE_FACTOR = 8;

export function createPositionEvaluator({ engineScheduler, evaluationCache }) {
  /** Resolves to the best line, or to null once `signal` aborts. */
  return async function evaluatePosition({ position, nodes, signal, isBackground }) {
    const nodeFactor = engineScheduler.getSource() === 'cloud' ? CLOUD_NODE_FACTOR : 1;
    const request = { position, nodes: nodes * nodeFactor };
    const cached = await evaluationCache.readEvaluation(request);
    if (cached) return listEvaluationLines(cached)[0];
    const analysis = await engineScheduler.search({ ...request, signal, isBackground });
    if (!analysis) return null;
    // Not awaited: the next search need not wait for the disk.
    evaluationCache.writeEvaluation(request, { ...analysis, nodes: request.nodes });
    return analysis.lines[0];
  };
}
