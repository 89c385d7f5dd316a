import { copyMovetext, pasteAnalysis } from './support/analysis.js';
import { playMoves } from './support/board.js';
import { pressButton } from './support/controls.js';
import { getEngineLines, getEngineSwitch, readEngineDepth } from './support/engine.js';
import { expect, test } from './support/fixtures.js';

const MATE_IN_ONE_FEN = '7k/6pp/8/8/8/8/8/R5K1 w - - 0 1';
const ONE_LEGAL_MOVE_FEN = 'R6k/6p1/8/8/8/8/8/K7 b - - 0 1';

async function startEngineOn(app, text, settings) {
  await app.open({ settings: { notation: 'letters', ...settings } });
  await pasteAnalysis(app.page, text);
  await getEngineSwitch(app.page).click();
}

test('Acceptance 2: Offline engine', async ({ app }) => {
  const { page } = app;
  await app.open();
  await app.goOffline();
  await pressButton(page, 'New analysis');
  await getEngineSwitch(page).click();

  const firstDepth = await readEngineDepth(page);
  await expect.poll(() => readEngineDepth(page)).toBeGreaterThan(firstDepth);
  await expect(page.getByTestId('engine-score')).toHaveText(/^\+0\.\d\d$/);
  await expect(getEngineLines(page)).toHaveCount(3);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a position with one legal move shows one line', async ({ app }) => {
  await startEngineOn(app, ONE_LEGAL_MOVE_FEN);
  await expect(getEngineLines(app.page)).toHaveText([/1\.\.\.Kh7/]);
});

test('a small phone shows one line until the others are asked for', async ({ app }) => {
  await app.page.setViewportSize({ width: 360, height: 640 });
  await startEngineOn(app, MATE_IN_ONE_FEN);
  await expect(getEngineLines(app.page)).toHaveCount(1);

  await pressButton(app.page, 'Show all lines');

  await expect(getEngineLines(app.page)).toHaveCount(3);
});

test('tapping a line plays its first move, and no line stays on the mate', async ({ app }) => {
  await startEngineOn(app, MATE_IN_ONE_FEN);
  await getEngineLines(app.page).filter({ hasText: '1.Ra8#' }).click();
  await expect(app.page.getByTestId('engine-score')).toHaveText('1-0');
  await expect(getEngineLines(app.page)).toHaveCount(0);
});

test('the search stops at depth 22 until Go deeper', async ({ app }) => {
  await startEngineOn(app, MATE_IN_ONE_FEN, { engineLineCount: 1 });
  await app.page.getByRole('button', { name: /Depth \W?22\W? Go deeper/ }).click();
  await expect.poll(() => readEngineDepth(app.page)).toBeGreaterThan(22);
});

test('Show threat names the threat, which can be played after a pass', async ({ app }) => {
  const { page } = app;
  await app.open({ settings: { notation: 'letters' } });
  await pressButton(page, 'New analysis');
  await playMoves(page, ['e2e4', 'e7e5', 'f1c4', 'b8c6', 'd1h5']);
  await getEngineSwitch(page).click();
  await page.getByRole('checkbox', { name: 'Show threat' }).click();
  await page.getByTestId('engine-threat').filter({ hasText: '4.Qxf7#' }).click();
  expect(await copyMovetext(page)).toBe('1. e4 e5 2. Bc4 Nc6 3. Qh5 -- 4. Qxf7# 1-0');
});

test('impossible material opens on the board, and the engine says why it cannot run', async ({
  app,
}) => {
  await startEngineOn(app, 'rnbqkbnr/pppppppp/8/8/3Q4/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1');
  await expect(app.page.getByText('no game can have these pieces')).toBeVisible();
});
