import { pasteAnalysis } from './support/analysis.js';
import { expectPiece, playMoves, tapSquare } from './support/board.js';
import { pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const MATE_IN_TWO_FEN = 'k7/8/2K5/8/8/8/8/7R w - - 0 1';

// The tests run the queued jobs themselves.
test.use({ serverOptions: { hasWorker: false } });

const getVerdict = (page) => page.getByTestId('tablebase-verdict');
const getMoves = (page) => page.getByTestId('tablebase-move');
const getFeedback = (page) => page.getByTestId('ending-feedback');

async function exploreEnding({ app, server }, fenOrPgn) {
  await app.open({ user: await server.createUser() });
  await pasteAnalysis(app.page, fenOrPgn);
  await pressButton(app.page, 'Explorer');
  return app.page;
}

async function playOutEnding(fixtures, fen) {
  const page = await exploreEnding(fixtures, fen);
  await pressButton(page, 'Play it out');
  await expect(getFeedback(page)).toContainText('Your move');
  return page;
}

test('Acceptance 4: Tablebase', async ({ app, server }) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await pressButton(page, 'Editor');
  await pressButton(page, 'Clear board');
  const placements = { 'white king': 'e1', 'white rook': 'h1', 'black king': 'e8' };
  for (const [name, square] of Object.entries(placements)) {
    await page.getByRole('radio', { name }).click();
    await tapSquare(page, square);
  }
  await pressButton(page, 'Done');
  await pressButton(page, 'Explorer');

  await expect(getVerdict(page)).toHaveText('White mates in 11');
  await expect(getMoves(page)).toHaveText(Array(14).fill(/Mate in 1\d$/));
});

test('counts the distance to mate in moves, and spends no database query', async ({
  app,
  server,
}) => {
  const requestUrls = [];
  app.page.on('request', (request) => requestUrls.push(request.url()));
  const page = await exploreEnding({ app, server }, MATE_IN_TWO_FEN);

  await expect(getMoves(page).nth(0)).toHaveAccessibleName('Kb6, Winning, Mate in 2');
  await expect(getMoves(page).nth(1)).toHaveAccessibleName('Kc7, Winning, Mate in 2');
  expect(requestUrls.filter((url) => url.includes('/explorer?'))).toEqual([]);
});

test('says when the fifty-move rule draws', async ({ app, server }) => {
  const page = await exploreEnding({ app, server }, '8/8/8/4k3/8/8/8/KR6 w - - 99 120');

  await expect(getVerdict(page)).toContainText('Draw by the fifty-move rule');
});

test('gives the distance of a mate that comes too late, without Syzygy files', async ({
  app,
  server,
}) => {
  const page = await exploreEnding({ app, server }, '8/8/8/4k3/8/8/8/KR6 w - - 72 90');

  await expect(getMoves(page).first()).toContainText('Capture, pawn move or mate in 15');
});

test('answers in a Chess960 game', async ({ app, server }) => {
  const pgn = `[Variant "Chess960"]\n[FEN "${MATE_IN_TWO_FEN}"]\n\n1. Kb6 *`;
  const page = await exploreEnding({ app, server }, pgn);

  await expect(getVerdict(page)).toContainText('White mates in');
});

test('fills in by itself once the table is prepared', async ({ app, server }) => {
  const page = await exploreEnding({ app, server }, '8/8/8/4k3/8/8/8/KNN5 w - - 0 1');
  await expect(page.getByText('Preparing this ending')).toBeVisible();
  await server.runQueuedJobs();

  await expect(getVerdict(page)).toHaveText('Draw');
});

test('offers master games where no table is available', async ({ app, server }) => {
  const page = await exploreEnding({ app, server }, '4k3/pp6/8/8/8/8/PPP5/4K3 w - - 0 1');
  await expect(page.getByText('Tablebase not available')).toBeVisible();
  const gamesRequest = page.waitForRequest(/\/master-games\?fen=4k3/);
  await pressButton(page, 'Master games');

  expect((await (await gamesRequest).response()).status()).toBe(200);
});

test('shows earlier answers offline, after a restart', async ({ app, server }) => {
  const page = await exploreEnding({ app, server }, MATE_IN_TWO_FEN);
  await getMoves(page).first().click();
  await expect(getVerdict(page)).toHaveText('White mates in 1');
  await app.goOffline();
  await page.reload();
  await pasteAnalysis(page, MATE_IN_TWO_FEN);
  await pressButton(page, 'Explorer');

  await expect(getVerdict(page)).toHaveText('White mates in 2');
});

test('Play it out defends until it is mated', async ({ app, server }) => {
  const page = await playOutEnding({ app, server }, MATE_IN_TWO_FEN);
  await playMoves(page, ['c6b6']);
  await expectPiece(page, 'b8', 'bk');
  await playMoves(page, ['h1h8']);

  await expect(getFeedback(page)).toContainText('You won');
});

test('Play it out flags a move that loses the win, and takes it back', async ({ app, server }) => {
  const page = await playOutEnding({ app, server }, '8/4k3/8/4K3/8/4P3/8/8 w - - 0 1');
  await playMoves(page, ['e5e4']);
  await expect(getFeedback(page)).toContainText('The win is gone');
  await expectPiece(page, 'e6', 'bk');
  await pressButton(page, 'Take back');
  await pressButton(page, 'Show the best move');

  await expect(page.getByText(/^Best is .?e4/)).toBeVisible();
});

test('Play it out waits offline, and replies on reconnecting', async ({ app, server }) => {
  const page = await playOutEnding({ app, server }, MATE_IN_TWO_FEN);
  await app.goOffline();
  await playMoves(page, ['c6b6']);
  await expect(getFeedback(page)).toContainText('Waiting for a connection');
  await app.goOnline();

  await expectPiece(page, 'b8', 'bk');
});

test('Play it out replies when the server returns without a network event', async ({
  app,
  server,
}) => {
  const page = await playOutEnding({ app, server }, MATE_IN_TWO_FEN);
  await page.route('**/tablebase?*', (route) => route.abort());
  await playMoves(page, ['c6b6']);
  await expect(getFeedback(page)).toContainText('Waiting for a connection');
  await page.unrouteAll();

  await expectPiece(page, 'b8', 'bk');
});
