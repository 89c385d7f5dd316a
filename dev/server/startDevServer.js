// The real API and worker in one process, with the dev stand-ins handed in.
import '../../backend/src/installTextDecoder.js';
import { startApi } from '../../backend/src/app.js';
import { createBaseServices } from '../../backend/src/baseServices.js';
import { startWorker } from '../../backend/src/jobs/startWorker.js';
import { createLogger } from '../../backend/src/lib/logger.js';
import { systemClock } from '../../backend/src/lib/time.js';
import { closeServices, createServices } from '../../backend/src/services.js';
import { parseServerSettings } from '../../backend/src/settings.js';
import { prepareDatabase } from '../../backend/src/startup.js';
import { createDevEngineTransport } from '../serverEngine.js';
import { localReceiptVerifier } from '../billing/localReceiptVerifier.js';
import { ensureDatabase } from './databases.js';
import { createDevEnvironment } from './devEnvironment.js';
import { startInbox } from './inbox.js';
import { startMockIssuer } from './mockIssuer.js';
import { SEED_STEPS } from './seedSteps.js';

/** `seed` names the seed steps to run, and `environment` overrides the dev settings. */
export async function startDevServer({
  databaseUrl,
  port = 0,
  clock = systemClock,
  seed = SEED_STEPS.map((step) => step.name),
  environment = {},
  hasWorker = true,
  startEngineProcess = createDevEngineTransport(),
  logger = createLogger({ isQuiet: true }),
}) {
  await ensureDatabase(databaseUrl);
  const inbox = await startInbox();
  const issuer = await startMockIssuer(clock);
  const settings = parseServerSettings({
    ...createDevEnvironment(),
    ...issuer.environment,
    SMTP_URL: inbox.smtpUrl,
    ...environment,
    DATABASE_URL: databaseUrl,
    PORT: port,
  });
  const baseServices = createBaseServices({ settings, clock, logger });
  await prepareDatabase(baseServices.pool);
  const services = createServices({
    ...baseServices,
    startEngineProcess,
    receiptVerifier: localReceiptVerifier,
  });

  for (const step of SEED_STEPS) {
    if (seed.includes(step.name)) await step.run(services);
  }
  const worker = hasWorker ? startWorker(services) : null;
  const api = await startApi(services);

  return {
    url: `http://127.0.0.1:${api.port}`,
    services,
    db: services.db,
    inbox,
    issuer,
    async stop() {
      await Promise.all([api.stop(), worker?.stop()]);
      await closeServices(services);
      await Promise.all([inbox.close(), issuer.close()]);
    },
  };
}
