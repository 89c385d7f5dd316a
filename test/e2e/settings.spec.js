import { chooseMenuItem } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

async function openSettings(app) {
  await app.openTab('More');
  await app.page.getByRole('button', { name: 'Settings' }).click();
}

async function chooseSetting(page, settingName, choice) {
  await page.getByRole('button', { name: settingName }).click();
  await chooseMenuItem(page, choice);
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await openSettings(app);
});

test('choosing Arabic translates and mirrors the screen at once', async ({ app: { page } }) => {
  await chooseSetting(page, 'Language', 'العربية');

  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toHaveCSS('direction', 'rtl');
});

test('piece letters follow the language', async ({ app: { page } }) => {
  await chooseSetting(page, 'Notation', 'Letters');
  await chooseSetting(page, 'Language', 'Deutsch');

  await expect(page.getByRole('button', { name: 'Notation' })).toContainText('Sf3 Sc6');
});

test('settings survive a restart', async ({ app }) => {
  await app.page.getByRole('radio', { name: 'Blue' }).click();
  await chooseSetting(app.page, 'Appearance', 'Dark');
  await chooseSetting(app.page, 'Hash', '32 MB');

  await app.page.reload();
  await openSettings(app);

  await expect(app.page.getByRole('radio', { name: 'Blue' })).toBeChecked();
  await expect(app.page.getByRole('button', { name: 'Appearance' })).toContainText('Dark');
  await expect(app.page.getByRole('button', { name: 'Hash' })).toContainText('32 MB');
});

test("About shows the text of Stockfish's licence", async ({ app: { page } }) => {
  await page.getByRole('button', { name: 'About' }).click();
  await page.getByRole('button', { name: 'Stockfish' }).click();

  await expect(page.getByRole('dialog')).toContainText('GNU GENERAL PUBLIC LICENSE Version 3');
});
