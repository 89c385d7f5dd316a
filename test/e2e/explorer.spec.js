import { pasteAnalysis } from './support/analysis.js';
import { playMoves } from './support/board.js';
import { fillField, getButton, holdUntil, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test.use({ serverOptions: { seed: ['games'] } });

async function openDatabase(app, server) {
  const user = await server.createUser();
  await app.open({ user });
  await app.openTab('Database');
  await expect(getMoveRow(app.page, 'e4')).toBeEnabled();
  return user;
}

function getMoveRow(page, san) {
  return page.getByRole('button', { name: new RegExp(`^${san}: `) });
}

async function countQueries(user) {
  return (await user.get('/quota')).body.quota.dbQueryCount;
}

test('Acceptance 3: Database explorer', async ({ app, server }) => {
  const { page } = app;
  await openDatabase(app, server);
  await playMoves(page, ['e2e4']);
  await page.getByRole('button', { name: 'Rating', exact: true }).click();
  const filteredReply = page.waitForResponse(/minRating=2000&maxRating=2200/);
  await page.getByRole('checkbox', { name: '2000–2200' }).click();
  const { games } = await (await filteredReply).json();
  await expect(page.getByTestId('explorer-total')).toHaveAccessibleName(
    new RegExp(`^Total: ${games} games`),
  );

  const barTexts = await page
    .getByTestId('explorer-move')
    .getByTestId('result-bar')
    .allInnerTexts();
  const rowTotals = barTexts.map((text) =>
    text.match(/\d+/g).reduce((sum, percent) => sum + Number(percent), 0),
  );
  expect(new Set(rowTotals)).toEqual(new Set([100]));
});

test('a guest is asked to sign in', async ({ app }) => {
  await app.open();
  await app.openTab('Database');
  await expect(app.page.getByText('See what masters play in any position')).toBeVisible();
});

test('returning to a position costs no further query', async ({ app, server }) => {
  const { page } = app;
  const user = await openDatabase(app, server);
  await getMoveRow(page, 'e4').click();
  await expect(getMoveRow(page, 'c5')).toBeEnabled();
  await page.getByRole('button', { name: 'Previous move' }).click();
  await expect(getMoveRow(page, 'e4')).toBeEnabled();
  expect(await countQueries(user)).toBe(2);
});

test('a tablet spends no query until the explorer is opened', async ({ app, server }) => {
  const { page } = app;
  const user = await server.createUser();
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.open({ user });
  await pasteAnalysis(page, '1. e4 c5');
  await pressButton(page, '1. e4');
  await pressButton(page, 'Show statistics');
  await expect(getMoveRow(page, 'c5')).toBeEnabled();
  expect(await countQueries(user)).toBe(1);
});

test('offline, a position that was never loaded shows the offline message', async ({
  app,
  server,
}) => {
  await openDatabase(app, server);
  await app.goOffline();
  await getMoveRow(app.page, 'e4').click();
  await expect(app.page.getByRole('heading', { name: 'No connection' })).toBeVisible();
});

test('a position that failed offline loads when the connection returns', async ({
  app,
  server,
}) => {
  await openDatabase(app, server);
  await app.goOffline();
  await getMoveRow(app.page, 'e4').click();
  await app.page.getByRole('heading', { name: 'No connection' }).waitFor();
  await app.goOnline();
  await expect(getMoveRow(app.page, 'c5')).toBeEnabled();
});

test('a position that no game reached offers the engine', async ({ app, server }) => {
  await openDatabase(app, server);
  await playMoves(app.page, ['h2h4', 'a7a5', 'h1h3']);
  await expect(app.page.getByRole('button', { name: 'Ask the engine' })).toBeVisible();
});

test('statistics that are open when the connection drops get a date', async ({ app, server }) => {
  await openDatabase(app, server);
  await app.goOffline();
  await expect(app.page.getByText(/^Offline · Saved \d+ \w+ \d{4}/)).toBeVisible();
});

test('signing in spends no query on a Database tab that is out of view', async ({
  app,
  server,
}) => {
  const { page } = app;
  const user = await server.createUser({ password: 'first password' });
  await app.open();
  await app.openTab('Database');
  await page.getByTestId('square-e2').waitFor();
  await app.openTab('Analyse');
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', user.email);
  await fillField(page, 'Password', 'first password');
  await pressButton(page, 'Sign in');
  await pasteAnalysis(page, '1. e4');
  await expect(getButton(page, '1. e4')).toBeVisible();
  expect(await countQueries(user)).toBe(0);
});

test('result bars write percentages as the language does', async ({ app, server }) => {
  await app.open({ user: await server.createUser(), settings: { locale: 'de' } });
  await app.openTab('Datenbank');
  await expect(app.page.getByTestId('result-bar').first()).toHaveText(/^(\d+\s%)+$/);
});

test('holding Previous runs back through the line', async ({ app, server }) => {
  const { page } = app;
  await openDatabase(app, server);
  await playMoves(page, ['e2e4', 'c7c5', 'g1f3']);
  const previousButton = getButton(page, 'Previous move');
  await holdUntil(previousButton, () => expect(previousButton).toBeDisabled());
  await expect(getMoveRow(page, 'e4')).toBeEnabled();
});

test('rotating the analysis screen keeps the explorer’s open filter dialog and game list', async ({
  app,
  server,
}) => {
  const { page } = app;
  const recentGamesTab = page.getByRole('tab', { name: 'Recent games' });
  await app.open({ user: await server.createUser() });
  await pressButton(page, 'New analysis');
  await pressButton(page, 'Explorer');
  await recentGamesTab.click();
  await pressButton(page, 'Rating');

  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByText('Moves', { exact: true }).waitFor();
  await page.getByRole('checkbox', { name: '2000–2200' }).click();

  await expect(page.getByRole('button', { name: /^Rating: .*2000–2200/ })).toBeVisible();
  await expect(recentGamesTab).toHaveAttribute('aria-selected', 'true');
});

/** Opens the analysis screen's explorer on a phone on its side, and scrolls to its games. */
async function scrollLandscapeExplorer(app, server) {
  const { page } = app;
  const recentGamesTab = page.getByRole('tab', { name: 'Recent games' });
  await page.setViewportSize({ width: 640, height: 360 });
  await app.open({ user: await server.createUser() });
  await pressButton(page, 'New analysis');
  await page.getByRole('tab', { name: 'Explorer' }).click();
  await recentGamesTab.waitFor();
  await recentGamesTab.evaluate((tab) => tab.scrollIntoView());
  await expect(getMoveRow(page, 'e4')).not.toBeInViewport();
  return recentGamesTab;
}

test('rotating the analysis screen keeps the explorer’s scroll offset', async ({ app, server }) => {
  const recentGamesTab = await scrollLandscapeExplorer(app, server);

  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.page.getByRole('tab', { name: 'Moves' }).waitFor({ state: 'detached' });

  await expect(recentGamesTab).toBeInViewport();
  await expect(getMoveRow(app.page, 'e4')).not.toBeInViewport();
});

test('a move scrolls the explorer to its top', async ({ app, server }) => {
  await scrollLandscapeExplorer(app, server);

  await playMoves(app.page, ['e2e4']);

  await expect(getMoveRow(app.page, 'c5')).toBeInViewport();
});
