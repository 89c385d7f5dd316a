import { readFileSync } from 'node:fs';
import { MINUTE_MS } from '@rookscout/core/time.js';
import { createTestBroadcast } from '../support/broadcasts.js';
import { expectPiece, playMoves } from './support/board.js';
import { fillField, getButton, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const OPENING = '1. e4 {[%clk 1:30:00]} c5 {[%clk 1:20:00]}';
const SECOND_BOARD = { White: 'Costa, Carla', Black: 'Dahl, David', moves: '1. d4' };

test.use({ serverOptions: { seed: ['players'] } });

let broadcast, round;

const getCards = (page) => page.getByTestId('board-card');
const getGameRows = (page) => page.getByTestId('event-game');

async function openEvent(app, user) {
  await app.open({ user });
  await app.openTab('Broadcasts');
  await app.page.getByRole('button', { name: /Test Open/ }).click();
  await expect(app.page.getByTestId('running-clock')).toBeVisible();
}

async function openFirstGame(app, user) {
  await openEvent(app, user);
  await pressButton(app.page, 'Open Adler, Anna against Brandt, Boris');
  await expectPiece(app.page, 'c5', 'bp');
}

test.beforeEach(async ({ server, app }) => {
  broadcast = await createTestBroadcast(server);
  const firstRound = await broadcast.addRound();
  await firstRound.pushGames({
    White: 'Dahl, David',
    Black: 'Adler, Anna',
    moves: '1. f3 e5 2. g4 Qh4#',
    Result: '0-1',
  });
  round = await broadcast.addRound();
  await round.pushGames({ moves: OPENING }, SECOND_BOARD);
});

test.afterEach(() => broadcast.organiser.delete(`/broadcasts/${broadcast.id}`));

test('Acceptance 10: Broadcast', async ({ app, server }) => {
  const { page } = app;
  await openEvent(app, await server.createUser());

  await expect(getCards(page)).toHaveCount(2);
  for (const bar of await getCards(page).getByTestId('evaluation-bar').all()) {
    await expect(bar).toHaveAttribute('aria-valuetext', /\d\.\d\d/);
  }
  await pressButton(page, 'Games of Adler, Anna');

  await expect(getGameRows(page)).toHaveText([/Brandt, Boris.*Live/, /Dahl, David.*Round 1/]);
});

test('players who share a surname have initials on their cards', async ({ app, server }) => {
  await round.pushGames({ moves: OPENING }, SECOND_BOARD, {
    White: 'Adler, Tom',
    Black: 'Evans, Eve',
    moves: '',
  });
  await openEvent(app, await server.createUser());

  await expect(getButton(app.page, 'Games of Adler, Anna')).toContainText('A. Adler');
  await expect(getButton(app.page, 'Games of Adler, Tom')).toContainText('T. Adler');
});

test("a player's finished game is among their games in the database", async ({ app, server }) => {
  const { page } = app;
  const user = await server.createUser({ tier: 'subscriber' });
  const countPlayers = async () =>
    (await user.get('/players', { query: { name: 'Adler, Anna' } })).body.players.filter(
      ({ name, gameCount }) => name === 'Adler, Anna' && gameCount === 1,
    ).length;
  await openFirstGame(app, user);
  await expect.poll(countPlayers).toBe(1);

  await pressButton(page, 'Games of Adler, Anna');
  await pressButton(page, 'Games in the database');

  await expect(page.getByRole('button', { name: /Dahl, David.*Test Open/ })).toBeVisible();
});

test('a move redraws only its own mini board', async ({ app, server }) => {
  const { page } = app;
  await openEvent(app, await server.createUser());
  const boards = getCards(page).getByTestId('mini-board');
  await boards.evaluateAll((elements) => {
    window.redrawnIndexes = new Set();
    elements.forEach((element, index) => {
      const observer = new MutationObserver(() => window.redrawnIndexes.add(index));
      observer.observe(element, { subtree: true, childList: true, attributes: true });
    });
  });

  await round.pushGames({ moves: OPENING }, { ...SECOND_BOARD, moves: '1. d4 d5' });

  await expect.poll(() => page.evaluate(() => [...window.redrawnIndexes])).toEqual([1]);
});

test('the clock of the side to move counts down', async ({ app, server }) => {
  await openEvent(app, await server.createUser());
  const clock = app.page.getByTestId('running-clock');
  await expect(clock).not.toHaveText(await clock.textContent());
  await expect(app.page.getByTestId('clock')).toHaveText('1:20:00');
});

test('offline, the boards stay and the clocks stop; online again, the round catches up', async ({
  app,
  server,
}) => {
  const { page } = app;
  await openEvent(app, await server.createUser());

  await app.goOffline();
  await expect(page.getByRole('status').filter({ hasText: 'Offline · Saved' })).toBeVisible();
  await expect(page.getByTestId('running-clock')).toHaveCount(0);
  await expect(getCards(page)).toHaveCount(2);

  await round.pushGames({ moves: OPENING, Result: '1/2-1/2' });
  await app.goOnline();
  await expect(page.getByTestId('result')).toHaveText(['½', '½']);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toHaveCount(0);
});

test('offline, a game that was never opened shows the position from the grid', async ({
  app,
  server,
}) => {
  const { page } = app;
  await openEvent(app, await server.createUser());
  await app.goOffline();

  await pressButton(page, 'Open Adler, Anna against Brandt, Boris');

  await expect(page.getByRole('heading', { name: 'Adler – Brandt' })).toBeVisible();
  await expect(page.getByTestId('diagram-pieces').last()).toBeVisible();
});

test('a stale feed says so', async ({ app, server }) => {
  await openEvent(app, await server.createUser());
  server.clock.advance(4 * MINUTE_MS);
  await server.services.broadcastEvents.emitHeartbeats();
  await expect(app.page.getByText(/No signal from the venue/)).toBeVisible();
});

test('the standings follow a result', async ({ app, server }) => {
  const { page } = app;
  await openEvent(app, await server.createUser());
  await app.openTab('Standings');
  await expect(getButton(page, 'Rank 1, Adler, Anna, points: 1')).toBeVisible();

  await round.pushGames({ moves: OPENING, Result: '1-0' });

  await expect(getButton(page, 'Rank 1, Adler, Anna, points: 2')).toBeVisible();
});

test('saved standings have their own date, not that of newer boards', async ({ app, server }) => {
  const { page } = app;
  await page.clock.setSystemTime('2030-03-01T12:00:00Z');
  await openEvent(app, await server.createUser());
  await app.openTab('Standings');
  await getButton(page, 'Rank 1, Adler, Anna, points: 1').waitFor();
  await app.openTab('Boards');
  await page.clock.setSystemTime('2030-03-02T12:00:00Z');
  await round.pushGames({ moves: OPENING, Result: '1-0' });
  await page.getByTestId('running-clock').waitFor({ state: 'detached' });
  await app.goOffline();
  await page.reload();

  await app.openTab('Broadcasts');
  await page.getByRole('button', { name: /Test Open/ }).click();
  await app.openTab('Standings');

  await expect(page.getByRole('status').filter({ hasText: 'Saved', visible: true })).toContainText(
    '1 Mar 2030',
  );
});

test('search narrows the boards', async ({ app, server }) => {
  await openEvent(app, await server.createUser());
  await pressButton(app.page, 'Search');
  await fillField(app.page, 'Player or team', 'dáh');
  await expect(getCards(app.page)).toHaveText([/Costa/]);
});

test("a followed player's board comes first", async ({ app, server }) => {
  const [{ fideId, name }] = JSON.parse(
    readFileSync(new URL('../../dev/sample/players.json', import.meta.url)),
  );
  await round.pushGames({ White: name, WhiteFideId: fideId, Black: 'Evans, Eve' });
  await openEvent(app, await server.createUser());

  await pressButton(app.page, `Games of ${name}`);
  await pressButton(app.page, 'Follow');
  await pressButton(app.page, 'Back');

  await expect(getCards(app.page)).toHaveCount(3);
  const getOffset = async (name) => {
    const { x, y } = await getCards(app.page).filter({ hasText: name }).boundingBox();
    return x + y;
  };
  await expect.poll(async () => (await getOffset('Evans')) < (await getOffset('Adler'))).toBe(true);
});

test('a viewer on the last move follows a correction', async ({ app, server }) => {
  await openFirstGame(app, await server.createUser());

  await round.pushGames({ moves: '1. e4 c6 2. d4' });

  await expect(app.page.getByTestId('current-move')).toHaveAccessibleName('2. d4');
  await expect(getButton(app.page, '1... c5')).toHaveCount(0);
});

test("the user's own line survives new moves, and Back to live returns to them", async ({
  app,
  server,
}) => {
  const { page } = app;
  await openFirstGame(app, await server.createUser());
  await playMoves(page, ['c2c3']);

  await round.pushGames({ moves: `${OPENING} 2. d4 cxd4` });
  await expect(getButton(page, '2... cxd4')).toBeVisible();
  await expect(page.getByTestId('current-move')).toHaveAccessibleName('2. c3');

  await pressButton(page, 'Back to live');
  await expectPiece(page, 'd4', 'bp');
  await expect(getButton(page, '2. c3')).toBeVisible();
});

test("the user's own line is there again when they return to the game", async ({ app, server }) => {
  const { page } = app;
  await openFirstGame(app, await server.createUser());
  await playMoves(page, ['c2c3']);
  await pressButton(page, 'Back');
  await round.pushGames({ moves: `${OPENING} 2. d4` });

  await pressButton(page, 'Open Adler, Anna against Brandt, Boris');

  await expect(page.getByTestId('current-move')).toHaveAccessibleName('2. d4');
  await expect(getButton(page, '2. c3')).toBeVisible();
});

test('a live game that is saved to a file keeps receiving its moves', async ({ app, server }) => {
  const { page } = app;
  const user = await server.createUser();
  await openFirstGame(app, user);
  await pressButton(page, 'Save to file');
  await pressButton(page, 'New file');
  await fillField(page, 'Name', 'Watched');
  await pressButton(page, 'Save');

  await round.pushGames({ moves: `${OPENING} 2. d4` });

  const [{ fen }] = await round.readBoards();
  const searchFiles = async () => (await user.post('/positions/search', { fen })).body.hits;
  await expect.poll(searchFiles).toMatchObject([{ ply: 3 }]);
});

test('in Arabic, the first board is on the right', async ({ app, server }) => {
  await app.open({ user: await server.createUser(), settings: { locale: 'ar' } });
  await app.page.getByRole('tab').nth(3).click();
  await app.page.getByRole('button', { name: /Test Open/ }).click();
  const readLeftEdge = async (hasText) =>
    (await getCards(app.page).filter({ hasText }).boundingBox()).x;
  await expect
    .poll(async () => (await readLeftEdge('Adler')) - (await readLeftEdge('Costa')))
    .toBeGreaterThan(0);
});

test('rotating keeps the grid at the same board', async ({ app, server }) => {
  const { page } = app;
  const otherBoards = Array.from({ length: 60 }, (_, index) => ({
    White: `White${index}`,
    Black: `Black${index}`,
  }));
  await round.pushGames({ moves: OPENING }, SECOND_BOARD, ...otherBoards);
  await openEvent(app, await server.createUser());
  await getCards(page).first().hover();
  await page.mouse.wheel(0, 2000);
  const visibleCard = getButton(page, 'Open White14 against Black14');
  await expect(visibleCard).toBeInViewport();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(getButton(page, 'Open White17 against Black17')).toBeInViewport();
  await expect(visibleCard).toBeInViewport();
});
