import { playMoves } from '../e2e/support/board.js';
import { test } from './support/fixtures.js';

const FREE_QUERY_LIMIT = 200;

test('offline', async ({ tour, app, server }) => {
  await tour.openApp(await server.createUser());
  await tour.openTab('tabs.names.prepare');
  await tour.fillField('players.search.label', 'Valdersnes');
  await tour.getElement('player-row').click();
  await tour.getElement('opening-row').waitFor();
  await tour.openTab('tabs.names.database');
  await tour.getElement('explorer-move').waitFor();

  await app.goOffline();
  await tour.captureStop('offline-explorer', tour.getText('offline.savedAt'));
  await playMoves(app.page, ['b2b3']);
  await tour.captureStop('offline-explorer-uncached', tour.getText('errors.offline'));
  await tour.openTab('tabs.names.prepare');
  await tour.captureStop('offline-profile', tour.getText('offline.savedAt'));
  await tour.goBack();
  await tour.fillField('players.search.label', 'Whitcombe');
  await tour.captureStop('offline-prepare-uncached', tour.getText('errors.offline'));
  await tour.openTab('tabs.names.broadcasts');
  await tour.captureStop('offline-broadcasts-uncached', tour.getText('errors.offline'));
});

test('daily limit', async ({ tour, server }) => {
  const user = { ...(await server.createUser()), tier: 'free' };
  const spendQuery = () => server.services.quotas.spend(user, 'dbQuery', () => {});
  await Promise.all(Array.from({ length: FREE_QUERY_LIMIT }, spendQuery));
  await tour.openApp(user);
  await tour.openTab('tabs.names.database');
  await tour.captureStop('locked-quota', tour.getText('quota.exceededTitle'));
});

test('slow and failing server', async ({ tour, app: { page }, server }) => {
  await tour.openApp(await server.createUser());
  const urlPattern = `${server.url}/broadcasts*`;
  const pendingRoute = new Promise((resolve) => page.route(urlPattern, resolve));
  await tour.openTab('tabs.names.broadcasts');
  await tour.captureStop('loading');
  const route = await pendingRoute;
  await route.fulfill({
    response: await route.fetch(),
    status: 500,
    json: { error: 'internal_error', message: 'Injected server error' },
  });
  await tour.captureStop('server-error', tour.getText('errors.internal_error'));
});
