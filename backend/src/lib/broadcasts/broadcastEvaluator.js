// Evaluates broadcast positions with this worker's engine, once for all viewers.
import { playUciLine } from '@rookscout/core/chess/rules.js';
import { toEnginePosition } from '@rookscout/core/engine/enginePosition.js';
import { createUciClient } from '@rookscout/core/engine/uciClient.js';
import { computeDigest } from '../crypto.js';
import { findEvaluation, leaseNextPosition, PASS, releasePosition } from './evaluationQueue.js';

const ENGINE_RETRY_DELAY_MS = 30_000;
const UNEVALUABLE = { pass: PASS.DEEP, evalCp: null, mate: null };

function getTaskPosition(task) {
  const ucis = task.moves.slice(0, task.ply).map((move) => move.uci);
  return toEnginePosition(task, playUciLine(task.startFen, ucis, task.variant));
}

export function createBroadcastEvaluator(services) {
  const { settings, startEngineProcess, broadcastEvents } = services;
  const engine = createUciClient({ startProcess: startEngineProcess });
  const nodeCounts = {
    [PASS.QUICK]: settings.broadcastQuickNodes,
    [PASS.DEEP]: settings.broadcastDeepNodes,
  };
  const unsentByRoundId = new Map();
  let engineRetryTime = 0;

  /** Resolves to null if the worker is stopping. */
  async function searchPosition(position, pass, signal) {
    try {
      const { lines, isStopped } = await engine.search({
        position,
        nodes: nodeCounts[pass],
        signal,
      });
      if (isStopped) return null;
      return lines[0] ? { pass, evalCp: lines[0].scoreCp, mate: lines[0].mate } : UNEVALUABLE;
    } catch (error) {
      if (error.code === 'invalid_position') return UNEVALUABLE;
      engineRetryTime = performance.now() + ENGINE_RETRY_DELAY_MS;
      throw error;
    }
  }

  async function evaluateTask(task, signal) {
    const { id, roundId, gameId, revision, ply } = task;
    const position = getTaskPosition(task);
    const positionDigest = computeDigest(JSON.stringify(position));
    const pass = task.pass + 1;
    let evaluation;
    try {
      evaluation =
        (await findEvaluation(services, positionDigest, pass)) ??
        (await searchPosition(position, pass, signal));
    } finally {
      await releasePosition(services, id, { ...evaluation, positionDigest });
    }
    if (!evaluation) return;
    if (!unsentByRoundId.has(roundId)) unsentByRoundId.set(roundId, []);
    const { evalCp, mate } = evaluation;
    unsentByRoundId.get(roundId).push({ gameId, revision, ply, evalCp, mate });
  }

  async function evaluatePendingPositions(signal) {
    while (!signal.aborted && performance.now() >= engineRetryTime) {
      const task = await leaseNextPosition(services);
      if (!task) return;
      await evaluateTask(task, signal);
    }
  }

  /** An event costs the same whatever its size, so the scores of a round are sent together. */
  async function sendEvaluations() {
    const batches = [...unsentByRoundId];
    unsentByRoundId.clear();
    for (const [roundId, evaluations] of batches) {
      await broadcastEvents.emitEvaluations(roundId, evaluations);
    }
  }

  return { evaluatePendingPositions, sendEvaluations, close: engine.terminate };
}
