// The browser's Back stands in for Android's: see dev/browser/adapters/backButton.js.
import { pasteAnalysis } from './support/analysis.js';
import { playMoves } from './support/board.js';
import { fillField, getButton, holdUntil, pressButton } from './support/controls.js';
import { getEntryRow } from './support/files.js';
import { expect, test } from './support/fixtures.js';

/** Presses Back once, and expects that to close `locator`. */
async function expectBackToClose(locator) {
  await expect(locator).toBeVisible();
  await locator.page().goBack();
  await expect(locator).toBeHidden();
}

test.beforeEach(async ({ app, server }) => {
  // The page that leaving the app returns to.
  await app.page.goto(`${server.url}/health`);
  await app.open();
});

test('Back closes what was opened last on the analysis board', async ({ app: { page } }) => {
  await pasteAnalysis(page, '4k3/P7/8/8/8/8/8/4K3 w - - 0 1');
  await pressButton(page, 'Draw arrows');
  await expectBackToClose(page.getByRole('radiogroup', { name: 'Colour' }));

  await pressButton(page, 'Explorer');
  await playMoves(page, ['a7a8']);
  await pressButton(page, 'More actions');
  await expectBackToClose(page.getByRole('dialog'));
  await expectBackToClose(getButton(page, 'white queen'));
  await expectBackToClose(page.getByRole('tab', { name: 'In my files' }));
  await expectBackToClose(getButton(page, 'Annotate'));
});

test('Back leaves a selection, a folder, a tab and then the app', async ({ app }) => {
  const { page } = app;
  async function createFolder(name) {
    await pressButton(page, 'Add');
    await pressButton(page, 'New folder');
    await fillField(page, 'Name', name);
    await pressButton(page, 'Save');
    return getEntryRow(page, name);
  }
  await app.openTab('Files');
  await (await createFolder('Openings')).click();
  await holdUntil(await createFolder('Sicilian'), () => page.getByText('1 selected').waitFor());

  await expectBackToClose(page.getByText('1 selected'));
  await expectBackToClose(page.getByRole('heading', { name: 'Openings' }));
  await expectBackToClose(page.getByRole('heading', { name: 'Files' }));
  await page.goBack();
  await page.waitForURL('**/health');
});

test('Back asks before it discards typed text', async ({ app: { page } }) => {
  await pressButton(page, 'Paste PGN or FEN');
  await fillField(page, 'Game or position', '1. e4');
  await page.goBack();
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('textbox')).toHaveValue('1. e4');
  await page.goBack();
  await pressButton(page, 'Discard');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Back asks before it leaves a running clock', async ({ app: { page } }) => {
  await pressButton(page, 'Clock');
  await pressButton(page, 'Start the clock');
  await page.goBack();
  await expectBackToClose(page.getByRole('dialog', { name: 'Leave the clock?' }));
  await page.goBack();
  await pressButton(page, 'Leave');
  await expect(getButton(page, 'Editor')).toBeVisible();
});
