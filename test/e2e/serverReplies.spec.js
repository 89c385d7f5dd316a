import { getButton, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const EXPLORER_URL = /\/explorer\?/;

test('a query whose reply is lost costs one query after Retry', async ({ app, server }) => {
  const { page } = app;
  const user = await server.createUser();
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(EXPLORER_URL, loseReply, { times: 1 });
  await app.open({ user });
  await app.openTab('Database');

  const reply = page.waitForResponse(EXPLORER_URL);
  await pressButton(page, 'Retry');

  expect((await reply).status()).toBe(200);
  expect((await user.get('/quota')).body.quota.dbQueryCount).toBe(1);
});

test('a server of another version is named as that', async ({ app, server }) => {
  const { page } = app;
  await page.route(EXPLORER_URL, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { total: 3 } }),
  );
  await app.open({ user: await server.createUser() });

  await app.openTab('Database');

  await expect(page.getByText('The app and the server are different versions')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
});
