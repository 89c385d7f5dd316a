// The worker process: mail, engines, tablebase generation and scheduled clean-up.
import './installTextDecoder.js';
import { startWorker } from './jobs/startWorker.js';
import { queueMissingTables } from './lib/tablebases/dtm/buildQueue.js';
import { runProductionProcess } from './runProductionProcess.js';

await runProductionProcess('Worker', async (services) => {
  await services.cloudWorker.verifyEngine();
  await queueMissingTables(services);
  return startWorker(services);
});
