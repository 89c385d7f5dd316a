import { expectPiece, getSquare, playMoves } from './support/board.js';
import { fillField, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

async function enterPositionNumber(app, numberText, user) {
  await app.open({ user });
  await app.page.getByRole('button', { name: 'New game', exact: true }).click();
  await app.page.getByRole('radio', { name: 'Chess960' }).click();
  await app.page.getByLabel('Position number').fill(numberText);
}

test('Acceptance 8: Chess960', async ({ app }) => {
  await enterPositionNumber(app, '518');
  await app.page.getByRole('button', { name: 'Start game' }).click();
  for (const [fileIndex, pieceType] of [...'rnbqkbnr'].entries()) {
    await expectPiece(app.page, `${'abcdefgh'[fileIndex]}1`, `w${pieceType}`);
    await expectPiece(app.page, `${'abcdefgh'[fileIndex]}8`, `b${pieceType}`);
  }
});

test('position number 960 is refused', async ({ app }) => {
  await enterPositionNumber(app, '960');
  await expect(app.page.getByRole('alert')).toHaveText('Enter a whole number from 0 to 959.');
  await expect(app.page.getByRole('button', { name: 'Start game' })).toBeDisabled();
});

test('position 3 allows castling on the first move', async ({ app }) => {
  await enterPositionNumber(app, '3');
  await app.page.getByRole('button', { name: 'Start game' }).click();
  await playMoves(app.page, ['f1g1']);
  await expectPiece(app.page, 'g1', 'wk');
  await expectPiece(app.page, 'f1', 'wr');
});

test('one tap on Home opens a Chess960 board, and names its position', async ({ app }) => {
  await app.open();
  await app.page.getByRole('button', { name: 'Chess960' }).click();
  await expect(getSquare(app.page, 'a1')).toHaveAccessibleName(/white/);
  await expect(app.page.getByText(/^Chess960 no\. \d+$/)).toBeVisible();
});

test('a saved Chess960 game syncs, and exports with its castling', async ({ app, server }) => {
  const user = await server.createUser();
  await enterPositionNumber(app, '3', user);
  await pressButton(app.page, 'Start game');
  await playMoves(app.page, ['f1g1']);
  await pressButton(app.page, 'Save to file');
  await pressButton(app.page, 'New file');
  await fillField(app.page, 'Name', 'Games');
  await pressButton(app.page, 'Save');

  const fen = 'bqnnrkrb/pppppppp/8/8/8/8/PPPPPPPP/BQNNRRKB b kq - 1 1';
  const searchFiles = async () => (await user.post('/positions/search', { fen })).body.hits;
  await expect.poll(searchFiles).toHaveLength(1);
  const [{ fileId }] = await searchFiles();
  const { text: pgn } = await user.get(`/files/${fileId}/export`);
  expect(pgn).toContain('[Variant "Chess960"]');
  expect(pgn).toContain('1. O-O *');
});
