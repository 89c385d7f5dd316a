import { chooseMenuAction, copyMovetext, expectCurrentMove } from './support/analysis.js';
import { dragPiece, getSquare, playMoves } from './support/board.js';
import { getButton, pressButton } from './support/controls.js';
import { getGameRows, openImportedFile } from './support/files.js';
import { expect, test } from './support/fixtures.js';

test('a swipe beside the board changes game, and a drag on it moves a piece', async ({ app }) => {
  const page = await openImportedFile(app);
  await getGameRows(page).first().click();
  const moveTree = page.getByTestId('move-tree');
  await moveTree.dragTo(moveTree, {
    sourcePosition: { x: 350, y: 20 },
    targetPosition: { x: 150, y: 20 },
    steps: 5,
    force: true,
  });
  await expect(getButton(page, '1. Ra2')).toBeVisible();

  await dragPiece(page, 'a1', 'd1');
  await expectCurrentMove(page, '1. Rd1');
  await expect(page.getByRole('heading', { name: 'Adler – Brandt' })).toBeVisible();
});

async function changeGame(page, actionName, expectedMoveLabel) {
  await chooseMenuAction(page, actionName);
  await getButton(page, expectedMoveLabel).waitFor();
}

test('an edit can be undone after a visit to a distant game', async ({ app }) => {
  const page = await openImportedFile(app);
  await getGameRows(page).first().click();
  await playMoves(page, ['a2a3']);
  await changeGame(page, 'Next game', '1. Ra2');
  await changeGame(page, 'Next game', '1. c4');
  await changeGame(page, 'Previous game', '1. Ra2');
  await changeGame(page, 'Previous game', '1. a3');

  await pressButton(page, 'Undo last change');

  expect(await copyMovetext(page)).not.toContain('a3');
});

test('a flipped board stays flipped in the next game', async ({ app }) => {
  const page = await openImportedFile(app);
  await getGameRows(page).first().click();
  await pressButton(page, 'Flip board');

  await changeGame(page, 'Next game', '1. Ra2');

  const getSquareTop = async (square) => (await getSquare(page, square).boundingBox()).y;
  expect(await getSquareTop('a1')).toBeLessThan(await getSquareTop('a8'));
});
