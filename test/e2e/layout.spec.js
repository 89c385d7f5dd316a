// Quick checks of rotation and large text. `npm run tour` covers every screen.
import { pasteAnalysis } from './support/analysis.js';
import { playMoves } from './support/board.js';
import { getButton, holdUntil, listOverlappedControls, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { inspectTextLayout } from './support/textLayout.js';

const listLayoutFaults = async (page) =>
  (await inspectTextLayout(page)).filter(({ fault }) => fault);

// Only the analysis screen's landscape layout has this tab.
const getMovesTab = (page) => page.getByText('Moves', { exact: true });

async function rotateToLandscape(page) {
  await page.setViewportSize({ width: 844, height: 390 });
  await getMovesTab(page).waitFor();
}

test('rotating keeps a board panel’s dialog open, with its main button in view', async ({
  app,
  server,
}) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await pressButton(page, 'New analysis');
  await pressButton(page, 'Local');
  await page.getByRole('radio', { name: 'Cloud' }).click();

  await rotateToLandscape(page);

  await expect(getButton(page, 'Start cloud engine')).toBeInViewport({ ratio: 1 });
});

test('the time control dialog keeps its main button in view in landscape', async ({ app }) => {
  const { page } = app;
  await page.setViewportSize({ width: 640, height: 360 });
  await app.open();
  await pressButton(page, 'Clock');
  await page.getByRole('button', { name: 'Time control' }).click();
  await expect(getButton(page, 'Custom time control')).toBeInViewport({ ratio: 1 });

  await pressButton(page, 'Custom time control');
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('a snackbar with Undo covers no control in either orientation', async ({ app }) => {
  const { page } = app;
  await app.open();
  await pasteAnalysis(page, '1. e4 e5 *');
  await holdUntil(getButton(page, '1... e5'), () => page.getByRole('dialog').waitFor());
  await pressButton(page, 'Delete from here');
  const snackbar = page.getByRole('status').filter({ hasText: 'Undo' });
  expect(await listOverlappedControls(snackbar)).toEqual([]);

  await rotateToLandscape(page);
  expect(await listOverlappedControls(snackbar)).toEqual([]);
});

test('rotating there and back keeps the explorer sheet open', async ({ app }) => {
  const { page } = app;
  await app.open();
  await pressButton(page, 'New analysis');
  await pressButton(page, 'Explorer');

  await rotateToLandscape(page);
  await page.setViewportSize({ width: 390, height: 844 });
  await getMovesTab(page).waitFor({ state: 'detached' });

  await expect(page.getByText('See what masters play')).toBeInViewport();
});

test('rotating keeps the scroll position of a tab’s screen', async ({ app }) => {
  const { page } = app;
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open();
  await app.openTab('More');
  await pressButton(page, 'Settings');
  const firstRow = page.getByRole('button', { name: 'Language' });
  await firstRow.hover();
  await page.mouse.wheel(0, 2000);
  await expect(firstRow).not.toBeInViewport();

  await page.setViewportSize({ width: 640, height: 360 });
  // The tab bar has become the rail once its last tab is at the left edge.
  const lastTab = page.getByRole('tab', { name: 'More' });
  await expect.poll(async () => (await lastTab.boundingBox()).x).toBe(0);

  await expect(firstRow).not.toBeInViewport();
});

test.describe('with text at 130% on a small phone in landscape', () => {
  test.use({ isMobile: true, viewport: { width: 640, height: 360 } });

  test('the analysis panel cuts no German label', async ({ app }) => {
    const { page } = app;
    await app.open({ fontScale: 1.3, settings: { locale: 'de' } });
    await pressButton(page, 'Neue Analyse');
    await playMoves(page, ['e2e4']);

    await expect(getButton(page, 'Partieanalyse')).toBeVisible();
    expect(await listLayoutFaults(page)).toEqual([]);
  });
});

test.describe('with text at 200% on a small phone', () => {
  test.use({ isMobile: true, viewport: { width: 360, height: 640 } });

  test('Settings cuts and breaks no Russian label', async ({ app }) => {
    const { page } = app;
    await app.open({ fontScale: 2, settings: { locale: 'ru' } });
    await app.openTab('Ещё');
    await pressButton(page, 'Настройки');

    await expect(page.getByText('Оформление')).toHaveCSS('font-size', '30px');
    expect(await listLayoutFaults(page)).toEqual([]);
  });

  test('the analysis board leaves room for its controls and moves', async ({ app }) => {
    const { page } = app;
    await app.open({ fontScale: 2 });
    await pasteAnalysis(page, '1. e4 e5 2. Nf3 Nc6 3. Bb5 a6 *');

    await expect(page.getByRole('button', { name: '3... a6' })).toBeInViewport({ ratio: 1 });
    expect(await listLayoutFaults(page)).toEqual([]);
  });
});
