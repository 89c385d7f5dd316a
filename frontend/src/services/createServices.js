import { createAnalysisHistory } from './analysisHistory.js';
import { createAccount } from './account.js';
import { createApiClient } from './apiClient.js';
import { createBroadcastRooms } from './broadcastRooms.js';
import { createCloudEngine } from './engine/cloudEngine.js';
import { openEngineDatabase } from './engine/engineDatabase.js';
import { createEngineScheduler } from './engine/engineScheduler.js';
import { createEvaluationCache } from './engine/evaluationCache.js';
import { createLibraries } from './library/libraries.js';
import { createDossiers } from './preparation/dossiers.js';
import { createOpponents } from './preparation/opponents.js';
import { createPlayerSource } from './preparation/playerSource.js';
import { createPreparationStores } from './preparation/preparationStore.js';
import { createRepertoires } from './preparation/repertoires.js';
import { createPuzzleTrainer } from './puzzleTrainer.js';
import { createRealtime } from './realtime.js';
import { createResponseCache } from './responseCache.js';
import { createFileReviews } from './review/fileReviews.js';
import { createGameReviews } from './review/gameReviews.js';
import { createSessionStore } from './sessionStore.js';
import { createSubscription } from './subscription.js';

/** Builds the app's services on the `platform` adapters that an entry point hands in. */
export function createServices(platform) {
  const services = { ...platform };
  services.sessionStore = createSessionStore(services);
  services.apiClient = createApiClient(services);
  services.responseCache = createResponseCache(services);
  services.account = createAccount(services);
  services.subscription = createSubscription(services);
  services.libraries = createLibraries(services);
  services.playerSource = createPlayerSource(services);
  services.preparationStores = createPreparationStores(services);
  services.dossiers = createDossiers(services);
  services.opponents = createOpponents(services);
  services.repertoires = createRepertoires();
  services.realtime = createRealtime(services);
  services.broadcastRooms = createBroadcastRooms(services);
  services.analysisHistory = createAnalysisHistory(services);
  services.cloudEngine = createCloudEngine(services);
  services.engineScheduler = createEngineScheduler(services);
  services.engineDatabase = openEngineDatabase(services);
  services.evaluationCache = createEvaluationCache(services);
  services.gameReviews = createGameReviews(services);
  services.fileReviews = createFileReviews(services);
  services.puzzleTrainer = createPuzzleTrainer(services);
  return services;
}
