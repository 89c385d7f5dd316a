import { fillField, getButton, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test.use({ serverOptions: { seed: ['players', 'games', 'pack'] } });

test('a tournament pack from the offline database shows no quota cost', async ({ app, server }) => {
  const { page } = app;
  const quotaCost = page.getByText('Uses 1 of today’s preparations');
  await app.open({ user: await server.createUser({ tier: 'subscriber' }) });
  await app.openTab('More');
  await page.getByRole('button', { name: 'Offline database' }).click();
  await pressButton(page, 'Download');
  await page.getByText('This is the latest version.').waitFor();
  await app.openTab('Prepare');
  await page.getByRole('button', { name: 'New tournament pack' }).click();
  await fillField(page, 'Entry list', 'Valdersnes, Eirik');
  await pressButton(page, 'Find players');
  await expect(quotaCost).toBeVisible();

  await app.goOffline();

  await expect(quotaCost).toBeHidden();
  await expect(getButton(page, 'Save for offline')).toBeEnabled();
});
