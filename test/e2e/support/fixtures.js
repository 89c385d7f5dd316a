// Playwright fixtures: a real server on its own database per worker, and a device per test.
import { test as baseTest } from '@playwright/test';
import { startTestServer } from '../../support/testServer.js';
import { createAppDriver } from './appDriver.js';

/** Real time plus an offset that a test can advance. */
function createOffsetClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(milliseconds) {
      offsetMs += milliseconds;
    },
    reset() {
      offsetMs = 0;
    },
  };
}

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  serverOptions: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverOptions }, use) => {
      const server = await startTestServer({
        clock: createOffsetClock(),
        hasWorker: true,
        ...serverOptions,
      });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  app: async ({ context, server }, use) => {
    server.clock.reset();
    const app = await createAppDriver(context, server);
    await use(app);
    await app.finish();
  },

  /** Creates a further device. */
  createApp: async ({ browser, server }, use) => {
    const apps = [];
    await use(async () => {
      apps.push(await createAppDriver(await browser.newContext(), server));
      return apps.at(-1);
    });
    for (const app of apps) await app.finish().finally(() => app.page.context().close());
  },
});
