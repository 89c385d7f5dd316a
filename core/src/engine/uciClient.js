// The one UCI client, for the phone's native module, the WASM build and the server's programs.
//
//   const engine = createUciClient({ startProcess });
//   const analysis = await engine.search({ position, depth: 22, multiPv: 3, signal, onUpdate });
//
// `startProcess({ onLine, onExit })` resolves to `{ sendLine, terminate }`. It is called at the
// first search, and again after the process has died.
import { Mutex } from 'async-mutex';
import { createAnalysisCollector, createEmptyAnalysis } from './analysisCollector.js';
import { EngineError } from './engineError.js';
import { resolveEnginePosition } from './enginePosition.js';
import { UciConnection } from './uciConnection.js';
import { assertPositiveInteger, formatGoCommand, formatPositionCommand } from './uciProtocol.js';

const MAX_ATTEMPTS_PER_SEARCH = 2;
// The first dozen depths arrive within milliseconds, faster than a screen should redraw.
const UPDATE_INTERVAL_MS = 150;

function toResourceOptions({ threads, hashMb }) {
  assertPositiveInteger('threads', threads);
  assertPositiveInteger('hashMb', hashMb);
  return { Threads: threads, Hash: hashMb };
}

export function createUciClient({ startProcess, threads = 1, hashMb = 16 }) {
  const mutex = new Mutex();
  const pendingControllers = new Set();
  let resourceOptions = toResourceOptions({ threads, hashMb });
  let connection = null;
  let shouldClearHash = false;

  async function prepareConnection(options) {
    if (!connection || connection.isClosed) {
      connection = new UciConnection();
      await connection.open(startProcess);
    }
    await connection.setOptions({ ...resourceOptions, ...options });
    if (shouldClearHash) {
      shouldClearHash = false;
      await connection.clearHash();
    }
  }

  async function runWithRestart({ options, ...search }) {
    for (let attempt = 1; !search.signal.aborted; attempt += 1) {
      try {
        await prepareConnection(options);
        if (!search.signal.aborted) await connection.runSearch(search);
        return;
      } catch (error) {
        connection.close(error.message);
        if (attempt === MAX_ATTEMPTS_PER_SEARCH && !search.signal.aborted) {
          throw new EngineError('engine_unavailable', error.message, { cause: error });
        }
      }
    }
  }

  /**
   * Searches `position` until the first of `depth`, `nodes` and `movetimeMs` is reached or `signal`
   * aborts. An abort resolves with what was found. `onUpdate` gets the newest analysis at most
   * every UPDATE_INTERVAL_MS, and never after the abort or the result.
   */
  async function search({ position, multiPv = 1, signal, onUpdate, ...limits }) {
    assertPositiveInteger('multiPv', multiPv);
    const goCommand = formatGoCommand(limits);
    const { fen, history, legalMoveCount, finalScore } = resolveEnginePosition(position);
    if (finalScore) return { ...createEmptyAnalysis(fen), lines: [{ ...finalScore, pv: [] }] };

    const controller = new AbortController();
    const abortSearch = () => controller.abort();
    let updateTimer = null;
    const collector = createAnalysisCollector({
      fen,
      lineCount: Math.min(multiPv, legalMoveCount),
      onChange: () => {
        updateTimer ??= setTimeout(() => {
          updateTimer = null;
          if (!controller.signal.aborted) onUpdate?.(collector.getAnalysis());
        }, UPDATE_INTERVAL_MS);
      },
    });
    if (signal?.aborted) abortSearch();
    signal?.addEventListener('abort', abortSearch);
    pendingControllers.add(controller);
    try {
      const request = {
        options: { MultiPV: multiPv, UCI_Chess960: position.variant === 'chess960' },
        positionCommand: formatPositionCommand(history),
        goCommand,
        signal: controller.signal,
        onLine: collector.addLine,
      };
      await mutex.runExclusive(() => runWithRestart(request));
      const analysis = { ...collector.getAnalysis(), isStopped: controller.signal.aborted };
      if (analysis.isStopped || analysis.lines.length > 0) return analysis;
      throw new EngineError('engine_unavailable', `The engine gave no line for "${fen}"`);
    } finally {
      clearTimeout(updateTimer);
      pendingControllers.delete(controller);
      signal?.removeEventListener('abort', abortSearch);
    }
  }

  return {
    search,
    /** Takes effect at the next search. */
    configure(resources) {
      resourceOptions = toResourceOptions(resources);
    },
    /** Makes the next search independent of the earlier ones. */
    clearHash() {
      shouldClearHash = true;
    },
    /** Stops every pending search and ends the process. A later search starts a new one. */
    terminate() {
      for (const controller of pendingControllers) controller.abort();
      connection?.close('The engine was terminated');
    },
  };
}
