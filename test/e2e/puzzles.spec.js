import { eq } from 'drizzle-orm';
import { puzzleAttempts, puzzles } from '../../backend/db/schema/puzzles.js';
import { createPuzzleRow } from '../support/puzzleRows.js';
import { dragPiece, expectPiece, getSquare, playMoves } from './support/board.js';
import { pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const PUZZLE_ROWS = [createPuzzleRow('first'), createPuzzleRow('second', { rating: 1700 })];

/** Opens the first puzzle, and returns a function that reads the user's stored attempts. */
async function openPuzzle(app, server) {
  await server.db.insert(puzzles).values(PUZZLE_ROWS).onConflictDoNothing();
  const user = await server.createUser();
  await app.open({ user });
  await app.page.getByRole('button', { name: 'Puzzles' }).click();
  await expectPiece(app.page, 'h8', 'bk');
  const { puzzleId, solved, userId } = puzzleAttempts;
  return () =>
    server.db
      .select({ puzzleId, solved })
      .from(puzzleAttempts)
      .where(eq(userId, user.id))
      .orderBy(puzzleId);
}

async function reopenPuzzles(page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Puzzles');
}

test('Acceptance 12: Puzzles', async ({ app, server }) => {
  const readAttempts = await openPuzzle(app, server);
  await playMoves(app.page, ['b1b7']);
  await expect(app.page.getByRole('heading', { name: 'Failed' })).toBeVisible();
  await expect.poll(readAttempts).toEqual([{ puzzleId: 'first', solved: false }]);
});

test('an illegal drop is not an attempt', async ({ app, server }) => {
  const readAttempts = await openPuzzle(app, server);
  await dragPiece(app.page, 'a1', 'c3');
  await playMoves(app.page, ['b1b8']);
  await expect.poll(readAttempts).toEqual([{ puzzleId: 'first', solved: true }]);
});

test('a drag that begins during the opponent’s move is played', async ({ app, server }) => {
  const { page } = app;
  await openPuzzle(app, server);
  await playMoves(page, ['a1a8']);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await pressButton(page, 'Retry');
  await expectPiece(page, 'h8', null);
  await getSquare(page, 'b1').hover();
  await page.mouse.down();

  await page.clock.resume();
  await expectPiece(page, 'h8', 'bk');
  await expect(getSquare(page, 'b1')).toHaveAttribute('aria-label', /selected/);
  await getSquare(page, 'b8').hover();
  await page.mouse.up();

  await expectPiece(page, 'b8', 'wr');
});

test('a solution found on retry is not rated', async ({ app, server }) => {
  await openPuzzle(app, server);
  await playMoves(app.page, ['b1b7']);
  await app.page.getByRole('button', { name: 'Retry' }).click();
  await playMoves(app.page, ['a1a8']);
  await expect(app.page.getByText('Only the first try is rated.')).toBeVisible();
});

test('showing the solution plays it on the board', async ({ app, server }) => {
  await openPuzzle(app, server);
  await app.page.getByRole('button', { name: 'Show the solution' }).click();
  await expectPiece(app.page, 'a8', 'wr');
});

test('a puzzle restarts after its solution was shown', async ({ app, server }) => {
  await openPuzzle(app, server);
  await app.page.getByRole('button', { name: 'Show the solution' }).click();
  await expectPiece(app.page, 'a1', null);
  await app.page.getByRole('button', { name: 'Retry' }).click();
  await expectPiece(app.page, 'a1', 'wr');
});

test('attempts made offline survive a restart and are sent on reconnect', async ({
  app,
  server,
}) => {
  const readAttempts = await openPuzzle(app, server);
  await app.goOffline();
  await playMoves(app.page, ['a1a8']);
  await app.page.getByRole('button', { name: 'Next' }).click();
  await expectPiece(app.page, 'a1', 'wr');
  await expectPiece(app.page, 'h8', 'bk');
  await playMoves(app.page, ['b1b7']);
  await app.page.getByText('Solved of 2').waitFor();
  await app.page.reload();
  await app.goOnline();
  await expect.poll(readAttempts).toEqual([
    { puzzleId: 'first', solved: true },
    { puzzleId: 'second', solved: false },
  ]);
});

test.describe('with a second device', () => {
  /** Opens the first puzzle, and then fails `puzzleIds` on the other device. */
  async function failElsewhere({ app, server }, puzzleIds) {
    await server.db.insert(puzzles).values(PUZZLE_ROWS).onConflictDoNothing();
    const user = await server.createUser();
    await app.open({ user });
    await pressButton(app.page, 'Puzzles');
    await expectPiece(app.page, 'h8', 'bk');
    const at = new Date().toISOString();
    const attempts = puzzleIds.map((puzzleId) => ({ puzzleId, solved: false, at }));
    await user.post('/puzzles/attempts', { attempts });
  }

  test('stored puzzles that were played there do not repeat', async ({ app, server }) => {
    await failElsewhere({ app, server }, ['first', 'second']);
    await reopenPuzzles(app.page);

    await expect(app.page.getByRole('heading', { name: 'No new puzzles' })).toBeVisible();
  });

  test('a server that does not answer leaves stored puzzles playable', async ({ app, server }) => {
    await failElsewhere({ app, server }, ['first']);
    await app.page.route(`${server.url}/puzzles`, () => {});
    await reopenPuzzles(app.page);

    await expect(app.page.getByText('Solved of 0')).toBeVisible();
  });
});

test('an attempt that the server does not rate leaves the rating unchanged', async ({
  app,
  server,
}) => {
  await openPuzzle(app, server);
  await server.db.delete(puzzles).where(eq(puzzles.id, 'first'));
  const attemptResponse = app.page.waitForResponse('**/puzzles/attempts');
  await playMoves(app.page, ['a1a8']);
  await (await attemptResponse).finished();
  await reopenPuzzles(app.page);

  await expect(app.page.getByText('1500', { exact: true })).toBeVisible();
});

test('without stored puzzles, the first one appears on reconnecting', async ({ app, server }) => {
  await server.db.insert(puzzles).values(PUZZLE_ROWS).onConflictDoNothing();
  await app.open({ user: await server.createUser() });
  await app.goOffline();
  await app.page.getByRole('button', { name: 'Puzzles' }).click();
  await expect(app.page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await app.goOnline();
  await expectPiece(app.page, 'h8', 'bk');
});
