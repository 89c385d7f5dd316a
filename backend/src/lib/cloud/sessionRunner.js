// One cloud session's own engine process, running the session's newest request.
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { CLOUD_EVENTS } from '@rookscout/core/contracts/cloud.js';
import { createUciClient } from '@rookscout/core/engine/uciClient.js';

const START_UP_SEARCH = { position: { startFen: START_FEN, moves: [] }, depth: 1 };

/** `onStatusChange` runs when the status moves from 'starting' to 'ready', or to 'failed'. */
export function startSessionRunner({ io, logger, settings, startEngineProcess }, onStatusChange) {
  const engine = createUciClient({
    startProcess: startEngineProcess,
    threads: settings.cloudEngineThreads,
    hashMb: settings.cloudEngineHashMb,
  });
  let status = 'starting';
  let current = null;

  function handleReady({ isStopped }) {
    if (isStopped) return;
    status = 'ready';
    onStatusChange();
  }

  function handleFailure(error) {
    logger.error('A cloud engine failed', error);
    status = 'failed';
    onStatusChange();
  }

  async function runSearch({ socketId, sequence, search }, signal) {
    const sendAnalysis = (analysis, isFinal) =>
      io.to(socketId).emit(CLOUD_EVENTS.analysis, { sequence, analysis, isFinal });
    const onUpdate = (analysis) => sendAnalysis(analysis, false);
    const analysis = await engine.search({ ...search, signal, onUpdate });
    const isTakenOver = current !== null && current.socketId !== socketId;
    if (!analysis.isStopped || isTakenOver) sendAnalysis(analysis, true);
  }

  function applyRequest(request) {
    if (request.socketId === current?.socketId && request.sequence === current.sequence) return;
    current?.controller.abort();
    current = { ...request, controller: new AbortController() };
    if (request.search) runSearch(request, current.controller.signal).catch(handleFailure);
  }

  function terminate() {
    current = null;
    engine.terminate();
  }

  engine.search(START_UP_SEARCH).then(handleReady, handleFailure);
  return { getStatus: () => status, applyRequest, terminate };
}
