import { createBaseServices } from './baseServices.js';
import { loadEnvironment } from './environment.js';
import { createChildProcessTransport } from './lib/engine/childProcessTransport.js';
import { closeServices, createServices } from './services.js';
import { parseServerSettings } from './settings.js';
import { prepareDatabase, runUntilStopped } from './startup.js';

/** Reads the settings, builds the production services and runs `start(services)` until a signal. */
export function runProductionProcess(name, start) {
  return runUntilStopped(async () => {
    const baseServices = createBaseServices({ settings: parseServerSettings(loadEnvironment()) });
    await prepareDatabase(baseServices.pool);
    const services = createServices({
      ...baseServices,
      startEngineProcess: createChildProcessTransport({
        command: baseServices.settings.enginePath,
      }),
    });
    const { port, stop } = await start(services);
    services.logger.info(`${name} started`, { port });

    return async () => {
      await stop();
      await closeServices(services);
      services.logger.info(`${name} stopped`);
    };
  });
}
