import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { generateRepertoire } from '../support/generateRepertoire.js';
import {
  chooseMenuAction,
  copyMovetext,
  expectCurrentMove,
  pasteAnalysis,
} from './support/analysis.js';
import { expectPiece, playMoves } from './support/board.js';
import { getButton, pressButton } from './support/controls.js';
import { getGameRows, importIntoFile } from './support/files.js';
import { expect, test } from './support/fixtures.js';

const SCHOLARS_MATE =
  '[White "Adler, Anna"]\n[Black "Berg, Ben"]\n\n1. e4 e5 2. Bc4 Nc6 3. Qh5 Nf6 {my note} 4. Qxf7# 1-0';
const FOOLS_MATE = '[White "Cole, Cleo"]\n[Black "Dunn, Dev"]\n\n1. f3 e5 2. g4 Qh4# 0-1';

const getBlunderRow = (page) =>
  page.getByTestId('review-mistake').filter({ hasText: /3\.\.\.Nf6\s+Blunder/ });

async function reviewOpenGame(page) {
  await pressButton(page, 'Review');
  await getButton(page, 'Retry my mistakes').waitFor();
}

test.beforeEach(({ app }) => app.open({ settings: { notation: 'letters' } }));

test('offline, an imported game is reviewed and a tap on a mistake shows it', async ({ app }) => {
  const { page } = app;
  await app.goOffline();
  await importIntoFile(page, SCHOLARS_MATE);
  await getGameRows(page).click();
  await reviewOpenGame(page);

  await getBlunderRow(page).click();
  await expectPiece(page, 'f6', 'bn');
  await expectPiece(page, 'h5', 'wq');
  await expect(
    page.getByTestId('review-black').getByRole('img', { name: 'Blunders: 1' }),
  ).toBeVisible();
});

test('dragging the graph moves through the game, and the analysis board follows', async ({
  app: { page },
}) => {
  await pasteAnalysis(page, SCHOLARS_MATE);
  await reviewOpenGame(page);
  const { x, y, width } = await page
    .getByRole('slider', { name: 'Evaluation graph' })
    .boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width - 4, y + 20, { steps: 4 });
  await page.mouse.up();
  await expectPiece(page, 'f7', 'wq');
  await pressButton(page, 'Back');
  await expectCurrentMove(page, '4. Qxf7#');
});

test('a review that is only looked at leaves the board in its sideline', async ({
  app: { page },
}) => {
  await pasteAnalysis(page, '1. e4 e5 (1... c5 2. Nf3) *');
  await pressButton(page, '2. Nf3');
  await pressButton(page, 'Review');
  await page.getByRole('slider', { name: 'Evaluation graph' }).waitFor();

  await pressButton(page, 'Back');

  await expectCurrentMove(page, '2. Nf3');
});

test("Write into the game adds the symbol and a line, and keeps the user's note", async ({
  app: { page },
}) => {
  await pasteAnalysis(page, SCHOLARS_MATE);
  await reviewOpenGame(page);
  await pressButton(page, 'Write into the game');
  await expect(getButton(page, 'Written')).toBeDisabled();
  await page.getByText('Symbols and better lines added.').click();
  await expect(getButton(page, 'Undo')).toBeHidden();
  await pressButton(page, 'Back');
  expect(await copyMovetext(page)).toMatch(/Nf6 \$4 \{ ?my note ?\} \(3\.\.\. (g6|Qe7|Qf6)/);
});

test('Retry my mistakes refutes a move that still loses, and accepts a defence', async ({
  app: { page },
}) => {
  await pasteAnalysis(
    page,
    '[FEN "r1bqkbnr/pppp1ppp/2n5/4p2Q/2B1P3/8/PPPP1PPP/RNB1K1NR b KQkq - 3 3"]\n\n3... Nf6 4. Qxf7# 1-0',
  );
  await reviewOpenGame(page);
  await pressButton(page, 'Retry my mistakes');
  await expect(page.getByText('Find a better move for Black')).toBeVisible();
  await playMoves(page, ['a7a6']);
  await expect(page.getByText('3...a6 4.Qxf7#')).toBeVisible();
  await pressButton(page, 'Try again');
  await playMoves(page, ['g7g6']);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Solved at the first try: 0 of 1.')).toBeVisible();
});

test('a whole file is reviewed, and a game opens on its review', async ({ app: { page } }) => {
  await importIntoFile(page, `${SCHOLARS_MATE}\n\n${FOOLS_MATE}`);
  await chooseMenuAction(page, 'Review all games');
  await page.getByText('The review is finished').waitFor();
  await expect(getGameRows(page).filter({ hasText: 'Accuracy: White' })).toHaveCount(2);
  await getGameRows(page)
    .filter({ hasText: /Adler.*Accuracy/ })
    .click();
  await expect(getBlunderRow(page)).toBeVisible();
});

test("Home stops a file's review that outlives its screen", async ({ app: { page } }) => {
  const longGames = [300, 350, 400].map((plyCount) => generateRepertoire(plyCount, plyCount));
  await importIntoFile(page, longGames.map((game) => writePgn(game)).join(''));
  await chooseMenuAction(page, 'Review all games');
  await getButton(page, 'Stop').waitFor();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Analyse' }).click();
  await expect(page.getByTestId('background-review')).toContainText(/Reviewing game \d of 3/);

  await pressButton(page, 'Stop');

  await expect(page.getByTestId('background-review')).toBeHidden();
});

test('the review marks where the game left the repertoire', async ({ app }) => {
  const { page } = app;
  await importIntoFile(page, '1. e4 e5 2. Bc4 Nf6 3. d3 c6 *');
  await chooseMenuAction(page, /repertoire/i);
  await page.getByRole('dialog').getByRole('button', { name: /Black/ }).click();
  await app.openTab('Analyse');
  await pasteAnalysis(page, SCHOLARS_MATE);
  await chooseMenuAction(page, 'Game review');
  await expect(page.getByText('2...Nc6 left your Black repertoire')).toBeVisible();
  await expect(page.getByText('You had prepared Nf6')).toBeVisible();
});
