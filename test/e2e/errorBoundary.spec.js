import { expectCurrentMove } from './support/analysis.js';
import { playMoves } from './support/board.js';
import { pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

// Runs in the page. Rendering any price throws.
function injectCurrencyError() {
  const { NumberFormat } = Intl;
  Intl.NumberFormat = function createNumberFormat(locale, options) {
    if (options?.style === 'currency') throw new Error('Injected rendering error');
    return new NumberFormat(locale, options);
  };
}

test.beforeEach(async ({ app, server }) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await pressButton(page, 'New analysis');
  await playMoves(page, ['e2e4']);
  await page.evaluate(injectCurrencyError);
  await pressButton(page, 'Local');
  await page.getByRole('radio', { name: 'Cloud' }).click();
  await expect(page.getByText('This screen stopped working')).toBeVisible();
});

test('Retry restores a crashed screen with its moves', async ({ app: { page } }) => {
  await pressButton(page, 'Retry');
  await expectCurrentMove(page, '1. e4');
});

test('Back leaves a crashed screen, and its moves are kept', async ({ app: { page } }) => {
  await pressButton(page, 'Back');
  await expect(page.getByTestId('recent-analysis')).toContainText('1. e4');
});
