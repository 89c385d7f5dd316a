import { DAY_MS } from '@rookscout/core/time.js';
import { chooseMenuAction, expectCurrentMove, pasteAnalysis } from './support/analysis.js';
import { expectPiece, getSquare, playMoves } from './support/board.js';
import { getButton, listOverlappedControls, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test.use({ serverOptions: { seed: ['games'] } });

const getProBoardLock = (page) => page.getByText('The Pro Board is part of Rookscout Pro');

async function openExplorerAtLimit(app, server) {
  const user = { ...(await server.createUser()), tier: 'free' };
  const spendQuery = () => server.services.quotas.spend(user, 'dbQuery', () => {});
  await Promise.all(Array.from({ length: 200 }, spendQuery));
  await app.open({ user });
  await expect(app.page.getByTestId('quota-dbQuery')).toHaveText('0Queries');
  await app.openTab('Database');
}

async function openFromMore(app, name) {
  await app.openTab('More');
  await app.page.getByRole('button', { name }).click();
}

async function subscribeAndCancel(app) {
  await openFromMore(app, 'Subscription');
  await pressButton(app.page, 'Subscribe');
  await pressButton(app.page, 'Manage subscription');
  await expect(app.page.getByText('Your subscription is cancelled')).toBeVisible();
  await pressButton(app.page, 'Back');
}

async function advanceClocks(app, server, milliseconds) {
  server.clock.advance(milliseconds);
  await app.page.clock.fastForward(milliseconds);
}

/** In two steps, because the browser's fake clock takes 32-bit durations. */
async function advancePastPeriodEnd(app, server) {
  await advanceClocks(app, server, 16 * DAY_MS);
  await advanceClocks(app, server, 15 * DAY_MS);
}

test('Acceptance 5: Query limit', async ({ app, server }) => {
  await app.page.clock.install();
  await openExplorerAtLimit(app, server);

  await expect(app.page.getByText('Queries: you have used all 200 for today.')).toBeVisible();
  await expect(getButton(app.page, 'See Rookscout Pro')).toBeVisible();
  await advanceClocks(app, server, DAY_MS);

  await expect(app.page.getByTestId('explorer-move').first()).toBeVisible();
});

test('subscribing from the upsell answers the refused query', async ({ app, server }) => {
  await openExplorerAtLimit(app, server);

  await pressButton(app.page, 'See Rookscout Pro');
  await pressButton(app.page, 'Subscribe');
  await expect(app.page.getByText('You have Rookscout Pro')).toBeVisible();
  await pressButton(app.page, 'Back');

  await expect(app.page.getByTestId('explorer-move').first()).toBeVisible();
});

test('Acceptance 11: Subscription features', async ({ app, server }) => {
  const { page } = app;
  await page.clock.install();
  await app.open({ user: await server.createUser() });
  await openFromMore(app, 'Pro Board');
  await pressButton(page, 'See Rookscout Pro');
  await pressButton(page, 'Subscribe');
  await expect(page.getByText('You have Rookscout Pro')).toBeVisible();
  await pressButton(page, 'Back');

  await playMoves(page, ['e2e4']);
  await expectPiece(page, 'e4', 'wp');
  const square = await getSquare(page, 'e4').boundingBox();
  expect(page.viewportSize().width - 8 * square.width).toBeLessThan(8);
  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(getButton(page, 'Close')).toBeHidden();

  await getButton(page, 'Show controls').click({ position: { x: 10, y: 120 } });
  await pressButton(page, 'Close');
  await openFromMore(app, 'Subscription');
  await pressButton(page, 'Manage subscription');
  await expect(page.getByText('Your subscription is cancelled')).toBeVisible();
  await pressButton(page, 'Back');
  await openFromMore(app, 'Pro Board');
  await expect(page.getByTestId('pro-board')).toBeVisible();

  await advancePastPeriodEnd(app, server);
  await expect(getProBoardLock(page)).toBeVisible();
});

test('the Pro Board locks after a cancelled period without a connection', async ({
  app,
  server,
}) => {
  await app.open({ user: await server.createUser() });
  await subscribeAndCancel(app);
  await app.goOffline();

  await app.page.clock.install({ time: Date.now() + 31 * DAY_MS });
  await app.page.reload();
  await openFromMore(app, 'Pro Board');

  await expect(getProBoardLock(app.page)).toBeVisible();
});

test('moves on the Pro Board continue the open analysis', async ({ app, server }) => {
  await app.open({ user: await server.createUser({ tier: 'subscriber' }) });
  await pasteAnalysis(app.page, '1. d4 *');
  await chooseMenuAction(app.page, 'Pro Board');
  // The analysis screen has a Next button too, and is visible until the Pro Board covers it.
  await app.page.getByTestId('pro-board').waitFor();

  await pressButton(app.page, 'Next move');
  await playMoves(app.page, ['g8f6']);
  await getButton(app.page, 'Show controls').click({ position: { x: 10, y: 120 } });
  await pressButton(app.page, 'Close');

  await expectCurrentMove(app.page, /Nf6/);
});

test('the Pro Board’s hint covers only the background in landscape', async ({ app, server }) => {
  await app.page.setViewportSize({ width: 844, height: 390 });
  await app.open({ user: await server.createUser({ tier: 'subscriber' }) });
  await openFromMore(app, 'Pro Board');
  await getButton(app.page, 'e8, black king').waitFor();

  const hint = app.page.getByText('Tap outside the board');
  expect(await listOverlappedControls(hint)).toEqual(['Hide controls']);
});
