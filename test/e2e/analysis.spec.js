import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { generateRepertoire } from '../support/generateRepertoire.js';
import {
  chooseMenuAction,
  copyMovetext,
  expectCurrentMove,
  getCurrentMove,
  pasteAnalysis,
  writeComment,
} from './support/analysis.js';
import { dragPiece, expectPiece, getSquare, playMoves, tapSquare } from './support/board.js';
import {
  chooseMenuItem,
  fillField,
  getButton,
  holdUntil,
  pressButton,
} from './support/controls.js';
import { expect, test } from './support/fixtures.js';

async function openGame(app, text) {
  await app.open();
  await pasteAnalysis(app.page, text);
  return app.page;
}

async function chooseMoveAction(page, moveLabel, actionName) {
  await holdUntil(getButton(page.getByTestId('move-tree'), moveLabel), () =>
    page.getByRole('dialog').waitFor(),
  );
  await chooseMenuItem(page, actionName);
}

test('plays moves by tap and by drag, refuses an illegal drop, and names the opening', async ({
  app,
}) => {
  const { page } = app;
  await app.open();
  await pressButton(page, 'New analysis');

  await tapSquare(page, 'e2');
  await expect(page.getByRole('button', { name: 'legal move' })).toHaveCount(2);
  await tapSquare(page, 'e4');
  await dragPiece(page, 'c7', 'c4');
  await dragPiece(page, 'c7', 'c5');

  await expect(page.getByTestId('position-caption')).toHaveText('B20 Sicilian Defense');
  expect(await copyMovetext(page)).toBe('1. e4 c5 *');
});

test('promotes to the chosen piece after a cancelled promotion', async ({ app }) => {
  const page = await openGame(app, '8/4P1k1/8/8/8/8/7P/K7 w - - 0 1');
  await dragPiece(page, 'e7', 'e8');
  await getButton(page, 'Cancel promotion').click({ position: { x: 10, y: 10 } });
  await playMoves(page, ['e7e8n']);

  await expectCurrentMove(page, '1. e8=N+');
  await expect(getSquare(page, 'g7')).toHaveAccessibleName('g7, black king, in check');
});

test('castles in Chess960 by taking the king to its rook', async ({ app }) => {
  const page = await openGame(app, '4k3/8/8/8/8/8/8/5K1R w H - 0 1');
  await dragPiece(page, 'f1', 'h1');

  await expectCurrentMove(page, '1. O-O');
  await expectPiece(page, 'g1', 'wk');
  await expectPiece(page, 'f1', 'wr');
});

test('adds a variation, offers it at the branch, and makes it the main line', async ({ app }) => {
  const page = await openGame(app, '1. e4 e5 2. Nf3');
  await pressButton(page, 'Next move');
  await playMoves(page, ['c7c5']);
  await pressButton(page, 'Previous move');
  await expect(page.getByTestId('branch')).toHaveText(['1... e5', '1... c5']);
  await chooseMoveAction(page, '1... c5', 'Make main line');

  expect(await copyMovetext(page)).toBe('1. e4 c5 (1... e5 2. Nf3) *');
});

test('deletes a line, then undoes and redoes that', async ({ app }) => {
  const page = await openGame(app, '1. e4 e5 2. Nf3');
  await pressButton(page, '2. Nf3');
  await chooseMoveAction(page, '1... e5', 'Delete from here');
  await expectCurrentMove(page, '1. e4');

  await pressButton(page, 'Undo');
  await expectCurrentMove(page, '2. Nf3');

  await chooseMenuAction(page, 'Redo');
  expect(await copyMovetext(page)).toBe('1. e4 *');
});

test('stores symbols, a comment, an arrow and a mark on a move', async ({ app }) => {
  const page = await openGame(app, '1. c4 {flank} {[%clk 1:29:50]}');
  await pressButton(page, 'Next move');
  await pressButton(page, 'Annotate');
  await page.getByRole('checkbox', { name: 'Good move' }).click();
  await fillField(page, 'Comment', 'The English');
  await pressButton(page, 'Done');
  await pressButton(page, 'Draw arrows');
  await dragPiece(page, 'b1', 'c3');
  await page.getByRole('radio', { name: 'Red' }).click();
  await tapSquare(page, 'd5');

  await expect(page.getByTestId('arrow-green-b1c3')).toBeVisible();
  expect(await copyMovetext(page)).toBe(
    '1. c4 $1 {[%clk 1:29:50] [%csl Rd5] [%cal Gb1c3] The English} *',
  );
});

test('edits the headers, and explains an invalid date', async ({ app }) => {
  const page = await openGame(app, '1. d4');
  await chooseMenuAction(page, 'Game details');
  await fillField(page, 'White', 'Tal, Mikhail');
  await fillField(page, 'Black', 'Keres, Paul');
  await page.getByRole('radio', { name: '1–0' }).click();
  await fillField(page, 'Date', '14 March');
  await pressButton(page, 'Done');
  await expect(page.getByRole('alert')).toHaveText('Write it like 2026.03.14.');
  await fillField(page, 'Date', '1959-9');
  await pressButton(page, 'Done');

  await expect(page.getByRole('heading', { name: 'Tal – Keres' })).toBeVisible();
  expect(await copyMovetext(page)).toBe('1. d4 1-0');
});

test('keeps unsaved work when another game is opened and the app restarts', async ({ app }) => {
  const page = await openGame(app, '[Event "First"] 1. e4');
  await pressButton(page, 'Next move');
  await writeComment(page, 'keep');
  await chooseMenuAction(page, 'Paste PGN or FEN');
  await fillField(page, 'Game or position', '[Event "Second"] 1. d4');
  await pressButton(page, 'Open on the board');
  await expect(page.getByRole('heading', { name: 'Second' })).toBeVisible();
  await pressButton(page, 'Back');
  await expectCurrentMove(page, '1. e4');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('recent-analysis')).toHaveCount(2);

  await page.reload();
  await page.getByRole('button', { name: 'First' }).click();

  await expectCurrentMove(page, '1. e4');
  await expect(page.getByTestId('move-comment')).toHaveText('keep');
});

test('asks before deleting a draft', async ({ app }) => {
  const page = await openGame(app, '[Event "First"] 1. e4');
  await playMoves(page, ['d2d4']);
  await pressButton(page, 'Back');
  await pasteAnalysis(page, '[Event "Second"] 1. c4');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Show all' }).click();
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expect(page.getByRole('button', { name: /First|Second/ })).toHaveText([/Second/]);
});

test('folds a variation, and unfolds it when the current move enters it', async ({ app }) => {
  const page = await openGame(app, '1. e4 (1. d4 {closed} d5) e5');
  await pressButton(page, 'Fold variation');
  await expect(page.getByTestId('move-comment')).toBeHidden();

  await playMoves(page, ['d2d4']);
  await expect(page.getByTestId('move-comment')).toHaveText('closed');
});

test('replaces a wrong move and keeps the rest of the game', async ({ app }) => {
  const page = await openGame(app, '1. e4 e5 2. Nc3 Nc6 3. Bb5 a6');
  await chooseMoveAction(page, '2. Nc3', 'Replace this move');
  await playMoves(page, ['g1f3']);

  expect(await copyMovetext(page)).toBe('1. e4 e5 2. Nf3 Nc6 3. Bb5 a6 *');
});

test('inserts the moves whose absence made a later move illegal', async ({ app }) => {
  const page = await openGame(app, '1. e4 e5 2. Bb5 a6 3. O-O Nf6');
  await chooseMoveAction(page, '2. Bb5', 'Insert moves before it');
  await playMoves(page, ['g1f3', 'g8f6']);
  await pressButton(page, 'Previous move');
  await playMoves(page, ['b8c6']);
  await pressButton(page, 'Done');

  expect(await copyMovetext(page)).toBe('1. e4 e5 2. Nf3 Nc6 3. Bb5 a6 4. O-O Nf6 *');
});

test('holding Next runs to the end of a large tree, with the current move in view', async ({
  app,
}) => {
  const page = await openGame(app, writePgn(generateRepertoire(1500)));
  const nextButton = getButton(page, 'Next move');
  await holdUntil(nextButton, () => expect(nextButton).toBeDisabled());

  await expect(getCurrentMove(page)).toHaveAccessibleName(/^15\.\.\./);
  await expect(getCurrentMove(page)).toBeInViewport({ ratio: 1 });
});

test('names the cause when a pasted position is illegal', async ({ app }) => {
  const page = await openGame(app, '4k3/8/8/8/8/8/8/K3R3 w - - 0 1');

  await expect(page.getByRole('alert')).toHaveText('The side that is not to move is in check.');
});

test('asks for the variant of a FEN whose castling rights need Chess960', async ({ app }) => {
  const page = await openGame(app, '1r2k2r/pppppppp/8/8/8/8/PPPPPPPP/1R2K2R w KQkq - 0 1');

  await pressButton(page.getByRole('dialog'), 'Chess960');
  await playMoves(page, ['e1b1']);

  await expectCurrentMove(page, '1. O-O-O');
});

test('keeps a1 at the bottom left in Arabic', async ({ app }) => {
  const { page } = app;
  await app.open({ settings: { locale: 'ar' } });
  await pressButton(page, 'تحليل جديد');
  await playMoves(page, ['a2a4']);

  await expectCurrentMove(page, '1. a4');
  const board = await page.getByTestId('board').boundingBox();
  const rook = await page.getByTestId('piece-a1').boundingBox();
  expect([rook.x, rook.y + rook.height]).toEqual([board.x, board.y + board.height]);
});

test('a comment worded like an import flag stays editable text', async ({ app }) => {
  const page = await openGame(app, '1. e4');
  await writeComment(page, 'Illegal move: he castled twice');
  await pressButton(page, 'Annotate');
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue(/he castled twice/);
});
