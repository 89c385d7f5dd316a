// Drives the app in one browser context, which stands for one device.
import { expect } from '@playwright/test';

// Runs in the page before the app. Items that the app has since changed survive a reload.
function preparePage({ apiUrl, storageItems }) {
  window.rookscoutApiUrl = apiUrl;
  if (localStorage.getItem('isPrepared')) return;
  localStorage.setItem('isPrepared', 'true');
  for (const [key, value] of Object.entries(storageItems)) {
    if (value) localStorage.setItem(key, JSON.stringify(value));
  }
}

async function forwardRequest(route) {
  await route.fulfill({ response: await route.fetch() });
}

export async function createAppDriver(context, server) {
  const appUrl = process.env.E2E_APP_URL;
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack));

  async function createStoredSession(userId) {
    const { refreshToken, user } = await server.services.sessions.startSession(userId);
    return { refreshToken, user };
  }

  return {
    page,

    /** With a `user`, the app starts signed in. `fontScale` needs the `isMobile` option. */
    async open({ user, settings, fontScale } = {}) {
      const storageItems = {
        session: user && (await createStoredSession(user.id)),
        settings: { engineThreads: 1, ...settings },
      };
      await page.addInitScript(preparePage, { apiUrl: server.url, storageItems });
      await page.goto(fontScale ? `${appUrl}?fontScale=${fontScale}` : appUrl);
      await expect(page.getByRole('tablist')).toBeVisible();
    },

    openTab: (name) => page.getByRole('tab', { name, exact: true }).click(),

    async goOffline() {
      // The app's own files are on a phone's disk, so they stay available.
      await context.route(`${appUrl}**`, forwardRequest);
      await context.setOffline(true);
    },

    goOnline: () => context.setOffline(false),

    async finish() {
      // Removing the routes fails the requests that are still in flight.
      page.removeAllListeners('pageerror');
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      expect(pageErrors).toEqual([]);
    },
  };
}
