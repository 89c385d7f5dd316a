// Searches on the cloud engine, one at a time, with the interface of the UCI client's `search`.
import { CLOUD_EVENTS, CloudAnalysisEventSchema } from '@rookscout/core/contracts/cloud.js';
import { resolveEnginePosition } from '@rookscout/core/engine/enginePosition.js';
import { ApiError } from '../apiError.js';

// A search and its cancellation are two events, and a socket may send 200 in ten seconds.
const MIN_SEARCH_INTERVAL_MS = 120;

export function createCloudSearch(realtime) {
  let lastSequence = 0;
  let lastSentAt = 0;
  let pendingSearch = null;

  function handleAnalysisEvent(event) {
    const { data } = CloudAnalysisEventSchema.safeParse(event);
    if (!data || data.sequence !== pendingSearch?.sequence) return;
    if (!data.isFinal) {
      pendingSearch.onUpdate(data.analysis);
    } else if (data.analysis.isStopped) {
      pendingSearch.reject(new ApiError('cloud_engine_in_use', 'Another device sent a search.'));
    } else {
      pendingSearch.resolve(data.analysis);
      pendingSearch = null;
    }
  }

  function createEvent(sessionId, search) {
    lastSequence += 1;
    return { sessionId, sequence: lastSequence, search };
  }

  function sendSearch(sessionId, request, handlers) {
    const event = createEvent(sessionId, request);
    lastSentAt = Date.now();
    pendingSearch = { ...handlers, sequence: event.sequence };
    realtime.request(CLOUD_EVENTS.search, event).catch(handlers.reject);
  }

  /** Resolves to null once `signal` aborts. */
  async function search(sessionId, { signal, onUpdate, ...request }) {
    // Throws the same EngineError as the local engine would.
    resolveEnginePosition(request.position);
    const handlers = { onUpdate };
    const result = new Promise((resolve, reject) => Object.assign(handlers, { resolve, reject }));
    const delayMs = MIN_SEARCH_INTERVAL_MS - Math.abs(Date.now() - lastSentAt);
    const sendTimer = setTimeout(
      () => sendSearch(sessionId, request, handlers),
      Math.max(0, delayMs),
    );

    function cancelSearch() {
      clearTimeout(sendTimer);
      if (pendingSearch) realtime.send(CLOUD_EVENTS.search, createEvent(sessionId, null));
      pendingSearch = null;
      handlers.resolve(null);
    }

    signal.addEventListener('abort', cancelSearch);
    try {
      return await result;
    } finally {
      signal.removeEventListener('abort', cancelSearch);
    }
  }

  return { search, handleAnalysisEvent };
}
