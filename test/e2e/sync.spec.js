import { copyMovetext, expectCurrentMove, writeComment } from './support/analysis.js';
import { playMoves } from './support/board.js';
import { fillField, getButton, pressButton } from './support/controls.js';
import {
  createUserWithFile,
  getEntryRow,
  getGameRows,
  ONE_GAME,
  openFilesTab,
  openFirstGame,
  openImportedFile,
} from './support/files.js';
import { expect, test } from './support/fixtures.js';

async function returnToFiles(page) {
  await expect(page.getByRole('img', { name: 'Saved in its file' })).toBeVisible();
  await pressButton(page, 'Back');
  await getGameRows(page).first().waitFor();
  await pressButton(page, 'Back');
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

test('does not call the library empty during the first sync', async ({ app, server }) => {
  await app.page.route('**/sync?*', () => {});
  await openFilesTab(app, await createUserWithFile(server, ONE_GAME));

  await expect(app.page.getByText('Fetching your files')).toBeVisible();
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
