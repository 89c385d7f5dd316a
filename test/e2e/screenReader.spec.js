// Uses only the accessibility tree: elements by role and name, activation without a pointer, and
// the announcements that the browser's stand-in writes to its log.
import { puzzles } from '../../backend/db/schema/puzzles.js';
import { createPuzzleRow } from '../support/puzzleRows.js';
import { pasteAnalysis } from './support/analysis.js';
import { getButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

async function activate(page, ...names) {
  for (const name of names) await getButton(page, name).press('Enter');
}

const expectAnnouncements = (page, texts) =>
  expect(page.getByRole('log').getByRole('paragraph')).toHaveText(texts);

test.beforeEach(({ app }) =>
  app.page.addInitScript(() => localStorage.setItem('screenReader', 'on')),
);

test('a game is played and heard: castling, promotion and a step back', async ({ app }) => {
  const { page } = app;
  await app.open();
  await pasteAnalysis(page, '1n2k3/P7/8/8/8/8/8/4K2R w K - 0 30');
  await expect(page.getByRole('img', { name: /to move/ })).toHaveAccessibleName(
    'White to move; white king e1; white rook h1; white pawn a7; black king e8; black knight b8',
  );

  await activate(page, 'e1, white king', 'g1, legal move', 'e8, black king', 'd8, legal move');
  await activate(page, 'a7, white pawn', 'b8, black knight, legal move');
  await expect(getButton(page, 'white queen')).toBeFocused();
  await activate(page, 'white queen');
  await expect(getButton(page, '31. a takes b8 promotes to queen, check')).toBeVisible();
  await activate(page, 'Previous move');

  await expectAnnouncements(page, [
    'Can move to d1, d2, e2, f1, f2, g1, h1',
    'White: castles kingside',
    'Can move to d7, d8, e7',
    'Black: king d8',
    'Can move to a8, b8',
    'White: a takes b8 promotes to queen, check',
    'Back to move 30. Black: king d8',
  ]);
});

test('a puzzle announces the opponent’s move and the verdict', async ({ app, server }) => {
  const { page } = app;
  await server.db.insert(puzzles).values(createPuzzleRow('first')).onConflictDoNothing();
  await app.open({ user: await server.createUser() });
  await activate(page, 'Puzzles');
  await expect(page.getByRole('log')).toContainText('Black: king h8');
  await activate(page, 'a1, white rook', 'a8, legal move');
  await expectAnnouncements(page, [
    'White to move. Find White’s best move.',
    'Black: king h8',
    /^Can move to a2/,
    'White: rook a8, checkmate',
    'Solved. Well played.',
  ]);
});

test('the editor announces each placement and the reason for a refusal', async ({ app }) => {
  const { page } = app;
  await app.open();
  await activate(page, 'Editor', 'Clear board');
  await page.getByRole('radio', { name: 'white king' }).press('Enter');
  await activate(page, 'e1', 'Done');
  await expectAnnouncements(page, ['e1, white king', /king/]);
});

test.describe('in drawing mode', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await activate(app.page, 'New analysis', 'Draw arrows');
  });

  test('two squares give an arrow, and one square twice a mark', async ({ app: { page } }) => {
    await activate(page, 'e2, white pawn', 'e4', 'd5', 'd5');
    await expect(page.getByTestId('arrow-green-e2e4')).toBeAttached();
    await expect(page.getByTestId(/^mark-/)).toHaveAttribute('data-testid', 'mark-green-d5');
    await expect(page.getByRole('log')).toHaveText(/From e2.*Arrow from e2 to e4.*Mark on d5$/);
  });

  test('drawing an arrow again announces its removal', async ({ app: { page } }) => {
    await activate(page, 'a3', 'a5', 'a3', 'a5');
    await expect(page.getByRole('log')).toHaveText(/Removed from the board$/);
  });

  test('Done discards an unfinished arrow', async ({ app: { page } }) => {
    await activate(page, 'a3', 'Done', 'Draw arrows', 'e4', 'd5');
    await expect(page.getByTestId(/^arrow-/)).toHaveAttribute('data-testid', 'arrow-green-e4d5');
  });
});
