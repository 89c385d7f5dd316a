// The worker process: mail, engines and scheduled clean-up.
import './installTextDecoder.js';
import { startWorker } from './jobs/startWorker.js';
import { runProductionProcess } from './runProductionProcess.js';

await runProductionProcess('Worker', startWorker);
