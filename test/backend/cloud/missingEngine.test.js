import { createChildProcessTransport } from '../../../backend/src/lib/engine/childProcessTransport.js';
import { createCloudWorker } from '../../../backend/src/lib/cloud/cloudWorker.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer({ logger: { info() {}, error() {} } });

test('a worker whose engine cannot start is given no session', async () => {
  const startEngineProcess = createChildProcessTransport({ command: '/missing/engine' });
  const worker = createCloudWorker({ ...server.services, startEngineProcess });
  await worker.verifyEngine();
  await worker.runCycle();

  const { body } = await (await server.createUser()).post('/cloud/start');
  await worker.close();

  expect(body.error).toBe('cloud_unavailable');
});
