import { readFile } from 'node:fs/promises';
import {
  chooseMenuAction,
  copyMovetext,
  expectCurrentMove,
  pasteAnalysis,
  writeComment,
} from './support/analysis.js';
import { dragPiece, getSquare, playMoves } from './support/board.js';
import {
  chooseMenuItem,
  fillField,
  getButton,
  holdUntil,
  pressButton,
} from './support/controls.js';
import {
  createUserWithFile,
  getEntryRow,
  getGameRows,
  importIntoFile,
  submitImport,
} from './support/files.js';
import { expect, test } from './support/fixtures.js';

const ONE_GAME = '[White "Adler"] [Black "Brandt"] 1. e4 e5 *';
const THREE_GAMES = `
[White "Costa"] [Black "Duran"] [Event "Riga"] 1. e4 (1. d4 e6 2. c4 Nf6 {my line}) 1... c5 1-0

[White "Adler"] [Black "Brandt"] [FEN "4k3/8/8/8/8/8/8/R3K3 w - - 0 1"] 1. Ra2 *

[White "Evans"] [Black "Fabre"] [Event "Riga"] 1. c4 e5 0-1`;

async function openImportedFile(app) {
  await app.open();
  await importIntoFile(app.page, THREE_GAMES);
  return app.page;
}

async function submitName(page, name) {
  await fillField(page, 'Name', name);
  await pressButton(page, 'Save');
}

async function openFirstGame(page) {
  await getEntryRow(page, 'Games').click();
  await getGameRows(page).first().click();
}

async function returnToFiles(page) {
  await expect(page.getByRole('img', { name: 'Saved in its file' })).toBeVisible();
  await pressButton(page, 'Back');
  await getGameRows(page).first().waitFor();
  await pressButton(page, 'Back');
}

async function openFilesTab(app, user) {
  await app.open({ user });
  await app.openTab('Files');
}

const expectSynced = (page) => expect(page.getByTestId('sync-status')).toHaveText('Synced');

test('Acceptance 7: Sync', async ({ app, createApp, server }) => {
  const user = await createUserWithFile(server, ONE_GAME);
  await openFilesTab(app, user);
  await openFirstGame(app.page);
  await pressButton(app.page, '1... e5');
  await playMoves(app.page, ['g1f3']);
  await writeComment(app.page, 'from device A');
  await returnToFiles(app.page);
  await expectSynced(app.page);

  const otherApp = await createApp();
  await openFilesTab(otherApp, user);
  await openFirstGame(otherApp.page);

  await expect(otherApp.page.getByTestId('move-comment')).toHaveText('from device A');
  await expect(getButton(otherApp.page, '2. Nf3')).toBeVisible();
});

test('announces the version that lost a conflict, and merges it in one tap', async ({
  app,
  createApp,
  server,
}) => {
  const { page } = app;
  const user = await createUserWithFile(server, ONE_GAME);
  await openFilesTab(app, user);
  await openFirstGame(page);
  await app.goOffline();
  await pressButton(page, '1. e4');
  await writeComment(page, 'older');
  await expect(page.getByRole('img', { name: 'Saved in its file' })).toBeVisible();

  const otherApp = await createApp();
  await openFilesTab(otherApp, user);
  await openFirstGame(otherApp.page);
  await playMoves(otherApp.page, ['e2e4', 'c7c5']);
  await expectCurrentMove(otherApp.page, '1... c5');
  await returnToFiles(otherApp.page);
  await expectSynced(otherApp.page);

  await app.goOnline();
  await expect(page.getByText('Two devices changed the same game.')).toBeVisible();
  await pressButton(page, 'Merge');

  await expect(page.getByText('Both versions are merged')).toBeVisible();
  // The merged game reloads, which would close a menu that was opened too early.
  await expect(page.getByTestId('move-tree')).toContainText(/older.*c5/);
  expect(await copyMovetext(page)).toBe('1. e4 {older} 1... e5 (1... c5) *');
});

test('saves a board to a new file, and later edits to the same game', async ({ app }) => {
  const { page } = app;
  await app.open();
  await pasteAnalysis(page, '1. e4');
  await pressButton(page, 'Save to file');
  await pressButton(page, 'New file');
  await submitName(page, 'Games');
  await playMoves(page, ['d2d4']);
  await pressButton(page, 'Back');
  await app.openTab('Files');
  await expect(getEntryRow(page, 'Games')).toContainText('1 game');
  await openFirstGame(page);

  expect(await copyMovetext(page)).toBe('1. e4 (1. d4) *');
});

test('renames a file, marks it as a repertoire and moves it into a new folder', async ({ app }) => {
  const page = await openImportedFile(app);
  await chooseMenuAction(page, 'Rename');
  await submitName(page, 'Openings');
  await chooseMenuAction(page, 'Use as repertoire');
  await page.getByRole('button', { name: 'Black repertoire' }).click();
  await pressButton(page, 'Back');
  await getEntryRow(page, 'Openings').waitFor();
  await pressButton(page, 'Add');
  await pressButton(page, 'New folder');
  await submitName(page, 'Study');
  await pressButton(page, 'Actions for Openings');
  await pressButton(page, 'Move');
  await pressButton(page, 'Study');
  await pressButton(page, 'Move here');

  await expect(page.getByTestId('entry-row').filter({ visible: true })).toHaveText([
    /Study3 games/,
  ]);
  await getEntryRow(page, 'Study').click();
  await expect(getEntryRow(page, 'Openings')).toContainText('Black repertoire');
});

test('filters and sorts the games of a file', async ({ app }) => {
  const page = await openImportedFile(app);
  await pressButton(page, 'Sort');
  await pressButton(page, 'White player');
  await expect(getGameRows(page)).toHaveText([/Adler/, /Costa/, /Evans/]);

  await fillField(page, 'Player, event or opening', 'riga sicilian');
  await expect(getGameRows(page)).toHaveText([/Costa/]);
});

test('deletes selected games, and restores them with Undo', async ({ app }) => {
  const page = await openImportedFile(app);
  await holdUntil(getGameRows(page).first(), () => page.getByText('1 selected').waitFor());
  await getGameRows(page).last().click();
  await pressButton(page, 'Delete');
  await expect(getGameRows(page)).toHaveText([/Adler/]);

  await pressButton(page, 'Undo');
  await expect(getGameRows(page)).toHaveCount(3);
});

test('a new filter clears the selection', async ({ app }) => {
  const page = await openImportedFile(app);
  await holdUntil(getGameRows(page).first(), () => page.getByText('1 selected').waitFor());
  await fillField(page, 'Player, event or opening', 'riga sicilian');
  await expect(page.getByText('0 selected')).toBeVisible();
});

test('Undo restores a deleted line after its board was closed', async ({ app }) => {
  const page = await openImportedFile(app);
  await getGameRows(page).last().click();
  await holdUntil(getButton(page, '1... e5'), () => page.getByRole('dialog').waitFor());
  await chooseMenuItem(page, 'Delete from here');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('move-tree')).toHaveCount(0);
  await page.getByRole('status').getByRole('button', { name: 'Undo' }).click();
  await getGameRows(page).last().click();

  await expect(getButton(page, '1... e5')).toBeVisible();
});

test('exports a file through the share sheet', async ({ app }) => {
  const page = await openImportedFile(app);
  const downloadPromise = page.waitForEvent('download');
  await chooseMenuAction(page, 'Export as PGN');
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe('Games.pgn');
  const pgn = await readFile(await download.path(), 'utf8');
  expect(pgn.match(/(?<=\[White ")\w+/g)).toEqual(['Costa', 'Adler', 'Evans']);
});

test('exports selected games in the order of their list', async ({ app }) => {
  const page = await openImportedFile(app);
  await holdUntil(getGameRows(page).last(), () => page.getByText('1 selected').waitFor());
  await getGameRows(page).first().click();
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export as PGN');

  const pgn = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(pgn.match(/(?<=\[White ")\w+/g)).toEqual(['Costa', 'Evans']);
});

test('a new file from “Import more” goes into the folder of the first', async ({ app }) => {
  const { page } = app;
  await openFilesTab(app);
  await pressButton(page, 'Add');
  await pressButton(page, 'New folder');
  await submitName(page, 'Open');
  await getEntryRow(page, 'Open').click();
  await pressButton(page, 'Import games');
  await fillField(page, 'PGN text', ONE_GAME);
  await submitImport(page);

  await pressButton(page, 'Import more');
  await fillField(page, 'PGN text', ONE_GAME);
  await page.getByRole('button', { name: /^Import into/ }).click();
  await pressButton(page, 'New file');
  await submitImport(page);
  await getButton(page, 'Import more').waitFor();
  await pressButton(page, 'Back');

  await expect(getEntryRow(page, 'Imported games')).toHaveCount(2);
});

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

test('finds a transposition in a sideline, and opens that very move', async ({ app }) => {
  const page = await openImportedFile(app);
  await app.openTab('Analyse');
  await pasteAnalysis(page, '1. c4 e6 2. d4');
  await pressButton(page, '2. d4');
  await chooseMenuAction(page, 'Find position in my files');
  await expect(getGameRows(page)).toHaveText([/Costa.*Games · Move 2 · Variation/]);
  await getGameRows(page).click();

  await expectCurrentMove(page, '2. c4');
});

test('does not call the library empty during the first sync', async ({ app, server }) => {
  await app.page.route('**/sync?*', () => {});
  await openFilesTab(app, await createUserWithFile(server, ONE_GAME));

  await expect(app.page.getByText('Fetching your files')).toBeVisible();
});

test.describe('a position search before the first sync has ended', () => {
  async function searchBeforeSync(app, server) {
    await app.page.route('**/sync?*', () => {});
    await app.open({ user: await createUserWithFile(server, THREE_GAMES) });
    await pasteAnalysis(app.page, '1. c4 e6 2. d4');
    await pressButton(app.page, '2. d4');
    await chooseMenuAction(app.page, 'Find position in my files');
  }

  test('finds and opens a game that only the server has', async ({ app, server }) => {
    await searchBeforeSync(app, server);
    await getGameRows(app.page).click();

    await expectCurrentMove(app.page, '2. c4');
  });

  test('says that games may be missing if the server cannot be reached', async ({
    app,
    server,
  }) => {
    await app.page.route('**/positions/search', (route) => route.abort());
    await searchBeforeSync(app, server);

    await expect(app.page.getByText('Games may be missing')).toBeVisible();
    await expect(app.page.getByText('Not in your files')).toBeHidden();
  });
});

test('shows my own moves and notes beside the explorer', async ({ app }) => {
  const page = await openImportedFile(app);
  await app.openTab('Analyse');
  await pasteAnalysis(page, '1. d4 e6 2. c4');
  await pressButton(page, '2. c4');
  await pressButton(page, 'Explorer');
  await page.getByRole('tab', { name: 'In my files' }).click();
  await expect(page.getByTestId('my-files-move')).toHaveText(/f6my line1 game/);
  await page.getByTestId('my-files-move').click();

  await expectCurrentMove(page, '2... Nf6');
});

test('offers a guest’s files to the account after signing in', async ({ app, server }) => {
  const password = 'a guest signs in';
  const user = await server.createUser({ password });
  const page = await openImportedFile(app);
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'On this device only' }).click();
  await fillField(page, 'Email', user.email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'No files yet' })).toBeVisible();
  await pressButton(page, 'Add to my account');

  await expect(getEntryRow(page, 'Games')).toContainText('3 games');
  await expect.poll(async () => (await user.get('/sync')).body.games).toHaveLength(3);
});

test('signing out closes the account’s open file', async ({ app, server }) => {
  const { page } = app;
  const user = await createUserWithFile(server, ONE_GAME);
  await openFilesTab(app, user);
  await getEntryRow(page, 'Games').click();
  await app.openTab('More');
  await page.getByRole('button', { name: user.email }).click();
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await app.openTab('Files');

  await expect(page.getByRole('heading', { name: 'No files yet' })).toBeVisible();
});
