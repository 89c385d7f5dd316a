import { fillField, getButton, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test.use({ serverOptions: { seed: ['players', 'games', 'pack'] } });

test('a tournament pack from the offline database needs neither quota nor server', async ({
  app,
  server,
}) => {
  const { page } = app;
  await app.open({ user: await server.createUser({ tier: 'subscriber' }) });
  await app.openTab('More');
  await page.getByRole('button', { name: 'Offline database' }).click();
  await pressButton(page, 'Download');
  await page.getByText('This is the latest version.').waitFor();
  await app.openTab('Prepare');
  await page.getByRole('button', { name: 'New tournament pack' }).click();
  await fillField(page, 'Entry list', 'Valdersnes, Eirik');
  await pressButton(page, 'Find players');
  await getButton(page, 'Save for offline').waitFor();
  await expect(page.getByText('of today’s preparations')).toBeHidden();

  await page.route('**/dossier', () => {});
  await pressButton(page, 'Save for offline');

  const status = page.getByRole('status').filter({ hasText: '1 player · Saved for offline' });
  await expect(status).toBeVisible({ timeout: 10_000 });
});
