import { chooseMenuAction, expectCurrentMove, pasteAnalysis } from './support/analysis.js';
import { expectPiece, playMoves } from './support/board.js';
import { fillField, getButton, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const getCrashHeading = (page) =>
  page.getByRole('heading', { name: 'This screen stopped working' });

/** Runs `action` while translating `translationKey` throws, which i18next starts by splitting. */
async function runWithFailingText(page, translationKey, action) {
  const restoreSplit = await page.evaluateHandle((failingKey) => {
    const { split } = String.prototype;
    Object.assign(String.prototype, {
      split(...args) {
        if (String(this) === failingKey) throw new Error(`Injected error for ${failingKey}`);
        return split.apply(this, args);
      },
    });
    return () => Object.assign(String.prototype, { split });
  }, translationKey);
  await action();
  await restoreSplit.evaluate((restore) => restore() && undefined);
}

/** Crashes the component that shows `translationKey`, in the render that a resize causes. */
function crashComponent(page, translationKey) {
  return runWithFailingText(page, translationKey, async () => {
    await page.setViewportSize({ width: 400, height: 860 });
    await expect(getCrashHeading(page)).toBeVisible();
  });
}

test.beforeEach(({ app }) => app.open());

test.describe('after a crash in the comment dialog', () => {
  test.beforeEach(async ({ app: { page } }) => {
    await pressButton(page, 'New analysis');
    await playMoves(page, ['e2e4']);
    await pressButton(page, 'Annotate');
    await fillField(page, 'Comment', 'Best by test');
    await crashComponent(page, 'analysis.nagGroups.move');
  });

  test('Retry restores the moves and the typed comment', async ({ app: { page } }) => {
    await pressButton(page, 'Retry');
    await expectCurrentMove(page, '1. e4');
    await expect(page.getByTestId('move-comment')).toHaveText('Best by test');
  });

  test('Back leaves, and the analysis is there after a restart', async ({ app: { page } }) => {
    await pressButton(page, 'Back');
    await expect(page.getByTestId('recent-analysis')).toContainText('1. e4');
    await page.reload();
    await page.getByTestId('recent-analysis').click();
    await expect(page.getByTestId('move-comment')).toHaveText('Best by test');
  });
});

test('a clock keeps running through a crash', async ({ app: { page } }) => {
  await page.clock.setFixedTime(Date.UTC(2026, 2, 14, 12, 0, 0));
  await pressButton(page, 'Clock');
  await pressButton(page, 'Start the clock');
  await crashComponent(page, 'clock.swapSides');
  await page.clock.setFixedTime(Date.UTC(2026, 2, 14, 12, 0, 20));
  await pressButton(page, 'Retry');
  await expect(getButton(page, 'White, 4:40')).toBeVisible();
});

test('Retry restores the position in the editor', async ({ app: { page } }) => {
  await pressButton(page, 'Editor');
  await playMoves(page, ['d1d5']);
  await crashComponent(page, 'board.pieces.wq');
  await pressButton(page, 'Retry');
  await expectPiece(page, 'd5', 'wq');
});

test('game details that were being typed are there again after a crash', async ({
  app: { page },
}) => {
  await pressButton(page, 'New analysis');
  await chooseMenuAction(page, 'Game details');
  await fillField(page, 'White', 'Adler');
  await crashComponent(page, 'common.close');
  await pressButton(page, 'Retry');
  await chooseMenuAction(page, 'Game details');
  await pressButton(page, 'Close');
  await expect(page.getByRole('heading', { name: 'Adler' })).toBeVisible();
});

test('text in the paste dialog is there again after a crash', async ({ app: { page } }) => {
  await pressButton(page, 'Paste PGN or FEN');
  await fillField(page, 'Game or position', '1. e4 e5');
  await crashComponent(page, 'common.close');
  await pressButton(page, 'Retry');
  await pressButton(page, 'Paste PGN or FEN');
  await expect(page.getByRole('textbox')).toHaveValue('1. e4 e5');
});

test('a file name is there again after a crash', async ({ app: { page } }) => {
  await pressButton(page, 'Import');
  await fillField(page, 'PGN text', '1. e4 e5 *');
  await fillField(page, 'Name of the new file', 'Club games');
  await runWithFailingText(page, 'import.firstGames', async () => {
    await fillField(page, 'PGN text', '1. d4 d5 *');
    await expect(getCrashHeading(page)).toBeVisible();
  });
  await pressButton(page, 'Retry');
  await expect(page.getByRole('textbox', { name: 'Name of the new file' })).toHaveValue(
    'Club games',
  );
});

test.describe('after a crash in an account form', () => {
  const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

  async function fillCredentials(page) {
    await fillField(page, 'Email', 'anna@example.test');
    await fillField(page, 'Password', 'a long passphrase');
  }

  test.beforeEach(async ({ app: { page, openTab } }) => {
    await openTab('Broadcasts');
    await pressButton(page, 'Sign in');
  });

  test('Retry restores the address but not the password', async ({ app: { page } }) => {
    await fillCredentials(page);
    await runWithFailingText(page, 'account.welcomeTitle', async () => {
      await pressButton(page, 'Sign in');
      await expect(getCrashHeading(page)).toBeVisible();
    });
    await pressButton(page, 'Retry');
    await expect(getField(page, 'Email')).toHaveValue('anna@example.test');
    await expect(getField(page, 'Password')).toHaveValue('');
  });

  test('Retry restores the address that a code was sent to', async ({ app: { page } }) => {
    await pressButton(page, 'Create account');
    await getButton(page, 'Email me a code').waitFor();
    await fillCredentials(page);
    await pressButton(page, 'Email me a code');
    await getButton(page, 'Confirm').waitFor();
    await runWithFailingText(page, 'account.codeHeading', async () => {
      await pressButton(page, 'Confirm');
      await expect(getCrashHeading(page)).toBeVisible();
    });
    await pressButton(page, 'Retry');
    await expect(getField(page, 'Email')).toHaveValue('anna@example.test');
  });
});

test('the paste dialog keeps no draft of text that it opened', async ({ app: { page } }) => {
  await pasteAnalysis(page, '1. e4 e5');
  await pressButton(page, 'Back');
  await pressButton(page, 'Paste PGN or FEN');
  await expect(page.getByRole('textbox')).toHaveValue('');
});

test('a crash in one tab leaves the others usable', async ({ app: { page, openTab } }) => {
  await runWithFailingText(page, 'files.emptyMessage', async () => {
    await openTab('Files');
    await expect(getCrashHeading(page)).toBeVisible();
  });
  await openTab('Analyse');
  await expect(getButton(page, 'New analysis')).toBeVisible();
});

test('unreadable storage at start-up gives a message', async ({ app: { page } }) => {
  await page.evaluate(() => localStorage.setItem('settings', '{'));
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Rookscout could not start' })).toBeVisible();
});

test('Retry restores the text typed into Import, which Back then asks about', async ({
  app: { page },
}) => {
  await pressButton(page, 'Import');
  await runWithFailingText(page, 'import.firstGames', async () => {
    await fillField(page, 'PGN text', '1. e4 e5 *');
    await expect(getCrashHeading(page)).toBeVisible();
  });
  await pressButton(page, 'Retry');
  await expect(page.getByRole('textbox', { name: 'PGN text' })).toHaveValue('1. e4 e5 *');
  await pressButton(page, 'Back');
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});
