import { chooseMenuAction, copyMovetext, pasteAnalysis } from './support/analysis.js';
import { dragBetween, dragPiece, expectPiece, getSquare, tapSquare } from './support/board.js';
import { fillField, getButton, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const getTool = (page, name) => page.getByRole('radio', { name });

async function openEditor(app) {
  await app.open();
  await pressButton(app.page, 'Editor');
  return app.page;
}

test('Acceptance 9: Position editor', async ({ app }) => {
  const page = await openEditor(app);
  await getTool(page, 'white king').click();
  await tapSquare(page, 'e4');
  await pressButton(page, 'Done');

  await expect(page.getByRole('alert')).toHaveText(/White can have only one king\./);
  await expect(page.getByRole('heading', { name: 'Position editor' })).toBeVisible();
  await expect(getButton(page, 'Next move')).toBeHidden();
});

test('sets up a position by tapping and dragging, and opens it', async ({ app }) => {
  const page = await openEditor(app);
  await pressButton(page, 'Clear board');
  await dragBetween(getTool(page, 'black king'), getSquare(page, 'e8'));
  await dragBetween(getTool(page, 'black queen'), getSquare(page, 'd8'));
  await getTool(page, 'white king').click();
  await tapSquare(page, 'a1');
  await dragPiece(page, 'a1', 'c3');
  await dragBetween(getSquare(page, 'd8'), page.getByRole('heading', { name: 'Position editor' }));
  await page.getByRole('radio', { name: 'Black to move' }).click();
  await expect(page.getByTestId('editor-fen')).toContainText('4k3/8/8/8/8/2K5/8/8 b - - 0 1');
  await pressButton(page, 'Done');

  await expect(page.getByTestId('position-caption')).toHaveText('Draw: insufficient material');
});

test('the start position is standard chess, also after a Chess960 FEN', async ({ app }) => {
  const page = await openEditor(app);
  await page.getByTestId('editor-fen').click();
  await fillField(page, 'FEN', 'nrbkqbrn/pppppppp/8/8/8/8/PPPPPPPP/NRBKQBRN w GBgb - 0 1');
  await pressButton(page, 'Set up position');
  await expect(page.getByRole('switch', { name: 'Chess960' })).toBeChecked();

  await pressButton(page, 'Start position');

  await expect(page.getByRole('switch', { name: 'Chess960' })).not.toBeChecked();
});

test('asks for the variant of a FEN whose castling rights need Chess960', async ({ app }) => {
  const page = await openEditor(app);
  await page.getByTestId('editor-fen').click();
  await fillField(page, 'FEN', '1r3kr1/8/8/8/8/8/8/1R3KR1 w KQkq - 0 1');
  await pressButton(page, 'Set up position');

  await pressButton(page.getByRole('dialog'), 'Chess960');

  await expect(page.getByTestId('editor-fen')).toContainText('w KQkq');
});

test('offers only the castling rights and en passant squares that a FEN allows', async ({
  app,
}) => {
  const page = await openEditor(app);
  await page.getByTestId('editor-fen').click();
  await fillField(page, 'FEN', 'r3k3/8/8/3pP3/8/8/8/4K2R w - - 0 1');
  await pressButton(page, 'Set up position');

  await expect(page.getByRole('checkbox')).toHaveText(['O-O', 'O-O-O', 'd6']);
});

test('opens an edited position as a new game, and leaves the original unchanged', async ({
  app,
}) => {
  const { page } = app;
  await app.open();
  await pasteAnalysis(page, '1. e4 {keep} e5');
  await chooseMenuAction(page, 'Edit position');
  await getTool(page, 'Remove pieces').click();
  await tapSquare(page, 'a2');
  await pressButton(page, 'Done');
  await expect(getButton(page, 'Next move')).toBeDisabled();
  await expectPiece(page, 'a2', null);

  await pressButton(page, 'Back');
  await expect(getButton(page, 'Clear board')).toBeVisible();
  await pressButton(page, 'Back');
  expect(await copyMovetext(page)).toBe('1. e4 {keep} 1... e5 *');
});
