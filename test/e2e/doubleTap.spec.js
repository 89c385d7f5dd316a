import { chooseMenuAction } from './support/analysis.js';
import { fillField, getButton, pressButton } from './support/controls.js';
import { getEntryRow } from './support/files.js';
import { expect, test } from './support/fixtures.js';

/** Delivers two taps with no render between them, as a busy phone does. */
function doubleTap(page, name) {
  return getButton(page, name).evaluate((button) => {
    button.click();
    button.click();
  });
}

test.beforeEach(({ app }) => app.open());

test('a double tap opens one screen', async ({ app: { page } }) => {
  await doubleTap(page, 'New analysis');
  await pressButton(page, 'Back');
  await expect(getButton(page, 'New analysis')).toBeVisible();
});

test('a double tap on Back closes one screen', async ({ app: { page } }) => {
  await pressButton(page, 'New analysis');
  await chooseMenuAction(page, 'Edit position');
  await getButton(page, 'Clear board').waitFor();
  await doubleTap(page, 'Back');
  await expect(getButton(page, 'Annotate')).toBeVisible();
});

test('a double tap submits a form once', async ({ app: { page, openTab } }) => {
  await openTab('Files');
  await pressButton(page, 'Add');
  await pressButton(page, 'New folder');
  await fillField(page, 'Name', 'Openings');
  await doubleTap(page, 'Save');
  await getEntryRow(page, 'Openings').first().waitFor();
  await page.reload();
  await openTab('Files');
  await expect(getEntryRow(page, 'Openings')).toHaveCount(1);
});
