import { expect, test } from './support/fixtures.js';

test('Home invites a guest to sign in', async ({ app }) => {
  await app.open();
  await app.page.getByRole('button', { name: 'Sign in' }).click();
  await expect(app.page.getByLabel('Password', { exact: true })).toBeVisible();
});

test('Home shows what is left of each daily limit', async ({ app, server }) => {
  await app.open({ user: await server.createUser() });
  await expect(app.page.getByTestId('quota-search')).toHaveText('50Searches');
  await expect(app.page.getByTestId('quota-prep')).toHaveText('20Preparations');
  await expect(app.page.getByTestId('quota-dbQuery')).toHaveText('200Queries');
});

test('Home shows the cached limits when the app starts offline', async ({ app, server }) => {
  await app.open({ user: await server.createUser({ tier: 'subscriber' }) });
  await expect(app.page.getByTestId('quota-dbQuery')).toContainText('5,000');
  await app.goOffline();
  await app.page.reload();
  await expect(app.page.getByTestId('quota-dbQuery')).toContainText('5,000');
});

test('Arabic puts the first tab on the right', async ({ app }) => {
  await app.open({ settings: { locale: 'ar' } });
  const firstTab = await app.page.getByRole('tab').first().boundingBox();
  const lastTab = await app.page.getByRole('tab').last().boundingBox();
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
});

test('a recreated Android activity keeps the services of the first', async ({ app, server }) => {
  const { page } = app;
  const refreshUrls = [];
  page.on('request', (request) => {
    const isRefresh = request.method() === 'POST' && request.url().endsWith('/auth/refresh');
    if (isRefresh) refreshUrls.push(request.url());
  });
  await app.open({ user: await server.createUser() });
  await expect(page.getByTestId('quota-search')).toContainText('50');

  const quotaReply = page.waitForResponse('**/quota');
  await page.evaluate(() => window.recreateActivity());
  await quotaReply;

  expect(refreshUrls).toHaveLength(1);
});
