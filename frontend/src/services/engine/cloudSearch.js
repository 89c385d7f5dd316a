// Searches on the cloud engine, with the same interface as the UCI client's `search`.
import { CLOUD_EVENTS, CloudAnalysisEventSchema } from '@rookscout/core/contracts/cloud.js';
import { resolveEnginePosition } from '@rookscout/core/engine/enginePosition.js';
import { ApiError } from '../apiError.js';

export function createCloudSearch(realtime) {
  let lastSequence = 0;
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
    }
  }

  /** Resolves to null once `signal` aborts. */
  async function search(sessionId, { signal, onUpdate, ...request }) {
    // Throws the same EngineError as the local engine would.
    resolveEnginePosition(request.position);
    const cancelSearch = () => {
      lastSequence += 1;
      realtime.send(CLOUD_EVENTS.search, { sessionId, sequence: lastSequence, search: null });
      pendingSearch.resolve(null);
      pendingSearch = null;
    };
    lastSequence += 1;
    const sequence = lastSequence;
    signal.addEventListener('abort', cancelSearch);
    try {
      return await new Promise((resolve, reject) => {
        pendingSearch = { sequence, onUpdate, resolve, reject };
        realtime
          .request(CLOUD_EVENTS.search, { sessionId, sequence, search: request })
          .catch(reject);
      });
    } finally {
      signal.removeEventListener('abort', cancelSearch);
    }
  }

  return { search, handleAnalysisEvent };
}
