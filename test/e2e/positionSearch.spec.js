import { chooseMenuAction, expectCurrentMove, pasteAnalysis } from './support/analysis.js';
import { pressButton } from './support/controls.js';
import { createUserWithFile, getGameRows, openImportedFile, THREE_GAMES } from './support/files.js';
import { expect, test } from './support/fixtures.js';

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
