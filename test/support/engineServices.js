// The app's real engine services on in-memory storage, without a cloud session.
import { createObservable } from '../../frontend/src/services/createObservable.js';
import { openEngineDatabase } from '../../frontend/src/services/engine/engineDatabase.js';
import { createEngineScheduler } from '../../frontend/src/services/engine/engineScheduler.js';
import { createEvaluationCache } from '../../frontend/src/services/engine/evaluationCache.js';
import { openTestDatabase } from './openTestDatabase.js';

export function createEngineServices(startEngineProcess) {
  const cloudEngine = createObservable({ isUsable: false });
  const engineDatabase = openEngineDatabase({ openDatabase: () => openTestDatabase() });
  return {
    cloudEngine,
    engineDatabase,
    engineScheduler: createEngineScheduler({ startEngineProcess, cloudEngine }),
    evaluationCache: createEvaluationCache({ engineDatabase }),
  };
}
