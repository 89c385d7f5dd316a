import { writeFile } from 'node:fs/promises';
import { leaveFreeBytes } from '../support/serverLibrary.js';
import { copyMovetext, expectCurrentMove, writeClipboard } from './support/analysis.js';
import { playMoves } from './support/board.js';
import { chooseMenuItem, fillField, getButton, pressButton } from './support/controls.js';
import { getGameRows, submitImport } from './support/files.js';
import { expect, test } from './support/fixtures.js';

const THREE_GAMES = `
[White "Adler"] [Black "Brandt"] 1. e4 e5 2. Nf3 1-0

[White "Costa"] [Black "Duran"] 1. d4 d5 2. Ke3 Nf6 1-0

[White "Evans"] [Black "Fabre"] 1. c4 e5 0-1`;

async function openImport(app, user) {
  await app.open({ user });
  await pressButton(app.page, 'Import');
  return app.page;
}

const createFile = (name, buffer) => ({ name, mimeType: 'text/plain', buffer });

/** `file` is a path, or the result of createFile. */
async function chooseFile(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await chooserPromise).setFiles(file);
}

test('Acceptance 1: Import errors', async ({ app, server }) => {
  const user = await server.createUser();
  const page = await openImport(app, user);
  await writeClipboard(page, THREE_GAMES);
  await pressButton(page, 'Paste');
  await pressButton(page, 'Import 3 games');

  await expect(page.getByTestId('import-saved')).toHaveText('3Saved');
  await expect(page.getByTestId('import-flagged')).toHaveText('1Flagged');
  await expect(page.getByRole('button', { name: 'Game 2: flagged' })).toContainText(
    'Illegal move: 2. Ke3',
  );
  await pressButton(page, 'Open file');
  await expect(getGameRows(page)).toHaveText([/Adler/, /Costa.*Flagged/, /Evans/]);
  await expect.poll(async () => (await user.get('/sync')).body.games).toHaveLength(3);
});

test('repairs a flagged game from the report', async ({ app }) => {
  const page = await openImport(app);
  await fillField(page, 'PGN text', THREE_GAMES);
  await submitImport(page);
  await page.getByRole('button', { name: 'Game 2: flagged' }).click();
  await expectCurrentMove(page, '1... d5');
  await pressButton(page, 'Repair');
  await chooseMenuItem(page, 'Correct the illegal move');
  await playMoves(page, ['e2e3']);

  expect(await copyMovetext(page)).toBe('1. d4 d5 2. e3 Nf6 1-0');
});

test('reads a file in the encoding that the user picks', async ({ app }) => {
  const page = await openImport(app);
  await chooseFile(page, createFile('Moscow.pgn', Buffer.from('1. e4 {\xd5\xee\xe4} *', 'latin1')));
  await expect(page.getByTestId('encoding-sample')).toHaveText('Õîä');
  await pressButton(page, 'Encoding');
  await pressButton(page, 'Cyrillic (Windows-1251)');
  await expect(page.getByTestId('encoding-sample')).toHaveText('Ход');
  await submitImport(page);
  await pressButton(page, 'Open file');
  await expect(page.getByRole('heading', { name: 'Moscow' })).toBeVisible();
  await getGameRows(page).click();

  await expect(page.getByTestId('move-comment')).toHaveText('Ход');
});

test('refuses more than 5,000 games before anything is written', async ({ app }) => {
  const page = await openImport(app);
  await chooseFile(
    page,
    createFile('large.pgn', Buffer.from('[Event "Open"]\n\n1. e4 *\n\n'.repeat(5001))),
  );

  await expect(page.getByRole('alert')).toContainText('5,000');
  await expect(page.getByRole('button', { name: /^Import \d/ })).toBeHidden();
});

test('refuses an import that exceeds the storage, and offers the subscription', async ({
  app,
  server,
}) => {
  const page = await openImport(app, await server.createUser());
  const path = test.info().outputPath('large.pgn');
  const megabyteGame = `1. e4 {${'x'.repeat(1024 * 1024)}} *\n\n`;
  await writeFile(path, megabyteGame.repeat(51));
  await chooseFile(page, path);

  await expect(page.getByText(/51 MB.*50 MB/)).toBeVisible();
  await expect(getButton(page, 'See Rookscout Pro')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Import \d/ })).toBeHidden();
});

test('previews a file that another app opens with Rookscout', async ({ app }) => {
  const { page } = app;
  await app.open();
  await page.evaluate((pgn) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([pgn], 'Round 3.pgn'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, THREE_GAMES);

  await expect(page.getByRole('textbox', { name: 'Name of the new file' })).toHaveValue('Round 3');
  await expect(page.getByTestId('import-saved')).toHaveText('3To import');
});

test.describe('an import whose screen is left', () => {
  const GAME = '1. e4 e5 2. Nf3 Nc6 3. Bb5 a6 4. Ba4 Nf6 5. O-O Be7 6. Re1 b5 7. Bb3 d6';
  const SHUFFLES = ' Kh1 Rb8 Kg1 Ra8'.repeat(100);
  const pgn = `[Event "Open"]\n\n${GAME}${SHUFFLES} *\n\n`.repeat(1000);

  test.beforeEach(async ({ app }) => {
    await chooseFile(await openImport(app), createFile('Open.pgn', Buffer.from(pgn)));
  });

  test('goes on, and is announced when its preview is ready', async ({ app: { page } }) => {
    await page.getByRole('progressbar', { name: 'Reading games' }).waitFor();
    await pressButton(page, 'Back');
    await page.getByTestId('background-import').getByText('ready to import').waitFor();
    await pressButton(page, 'View');

    await expect(page.getByTestId('import-saved')).toHaveText('1,000To import');
  });

  test('can be cancelled from its card', async ({ app: { page } }) => {
    await page.getByRole('progressbar', { name: 'Reading games' }).waitFor();
    await pressButton(page, 'Back');
    await page.getByTestId('background-import').getByRole('button', { name: 'Cancel' }).click();

    await expect(page.getByTestId('background-import')).toBeHidden();
  });
});

test.describe('with storage for one import', () => {
  const FREE_BYTES = 600;
  let user;

  async function previewGames(app) {
    await fillField(await openImport(app, user), 'PGN text', THREE_GAMES);
    await app.page.getByTestId('import-saved').waitFor();
    return app.page;
  }

  test.beforeEach(async ({ server }) => {
    user = await server.createUser();
    await leaveFreeBytes(server, user, FREE_BYTES);
  });

  test('of two racing devices, one is refused and offered the subscription', async ({
    app,
    createApp,
  }) => {
    const pages = await Promise.all([app, await createApp()].map(previewGames));
    await Promise.all(pages.map(submitImport));
    const outcomes = await Promise.all(
      pages.map((page) => page.getByText(/^(Import finished|See Rookscout Pro)$/).textContent()),
    );

    expect(outcomes.sort()).toEqual(['Import finished', 'See Rookscout Pro']);
    await expect
      .poll(async () => (await user.get('/sync')).body.files)
      .toMatchObject([{ gameCount: 3 }]);
  });

  test('an offline import that no longer fits is shown as one refusal', async ({ app, server }) => {
    const page = await previewGames(app);
    await app.goOffline();
    await submitImport(page);
    await pressButton(page, 'Open file');
    await expect(getGameRows(page)).toHaveCount(3);
    await leaveFreeBytes(server, user, FREE_BYTES / 2);
    await app.goOnline();
    await app.openTab('Files');
    await pressButton(page, 'Review');

    await expect(page.getByText('Import into “Imported games”: 3 games')).toBeVisible();
    expect((await user.get('/sync')).body).toMatchObject({ files: [], games: [] });
  });

  test('an import that is refused in the background keeps its file name', async ({
    app,
    server,
  }) => {
    const page = await previewGames(app);
    await leaveFreeBytes(server, user, 0);
    await page.route('**/reservation', async (route) => {
      await page.getByTestId('background-import').waitFor();
      await route.continue();
    });
    await fillField(page, 'Name of the new file', 'Round 3');
    await submitImport(page);
    await pressButton(page, 'Back');
    await pressButton(page, 'View');

    await expect(page.getByRole('textbox', { name: 'Name of the new file' })).toHaveValue(
      'Round 3',
    );
  });

  test('an import that the server never answers ends in the background', async ({ app }) => {
    const page = await previewGames(app);
    await page.route('**/reservation', () => {});
    await submitImport(page);
    await pressButton(page, 'Back');
    await page.getByTestId('background-import').getByText('Import finished').click();

    await expect(page.getByTestId('import-saved')).toHaveText('3Saved');
  });

  test('signing out withdraws the announcement of an import', async ({ app }) => {
    const page = await previewGames(app);
    await page.route('**/reservation', () => {});
    await submitImport(page);
    await pressButton(page, 'Back');
    await app.openTab('More');
    await page.getByRole('button', { name: user.email }).click();
    await pressButton(page, 'Sign out');
    const announcement = page.locator('[role="status"]', { hasText: 'Import finished' });
    await announcement.waitFor();
    await pressButton(page.getByRole('dialog'), 'Sign out');
    await expect(page.getByText(user.email)).toHaveCount(0);

    expect(await announcement.count()).toBe(0);
  });
});
