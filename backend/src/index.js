// The API process: HTTP and Socket.IO.
import './installTextDecoder.js';
import { startApi } from './app.js';
import { runProductionProcess } from './runProductionProcess.js';

await runProductionProcess('API', startApi);
