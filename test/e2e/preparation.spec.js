import { readFileSync } from 'node:fs';
import { DAY_MS } from '@rookscout/core/time.js';
import { createTestBroadcast } from '../support/broadcasts.js';
import { formatGame } from '../support/opponentGames.js';
import { fillField, pressButton } from './support/controls.js';
import { createUserWithFile, getEntryRow } from './support/files.js';
import { expect, test } from './support/fixtures.js';

test.use({ serverOptions: { seed: ['players', 'games'] } });

const ENTRANTS = JSON.parse(
  readFileSync(new URL('../../dev/sample/players.json', import.meta.url)),
).slice(0, 3);
const [OPPONENT] = ENTRANTS;

const getPlayerRow = (page, name) =>
  page.getByTestId('player-row').filter({ hasText: name, visible: true });
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

async function pasteEntryList(app) {
  const { page } = app;
  await app.openTab('Prepare');
  await page.getByRole('button', { name: 'New tournament pack' }).click();
  const rows = ENTRANTS.map(({ title, name, federation, ratings }, index) =>
    [index + 1, title, name, federation, ratings.standard].join('\t'),
  );
  await fillField(
    page,
    'Entry list',
    ['Starting rank', 'No.\t\tName\tFED\tRtg', ...rows].join('\n'),
  );
  await pressButton(page, 'Find players');
}

async function openProfile(app, searchText, name) {
  await app.openTab('Prepare');
  await fillField(app.page, 'Name or FIDE ID', searchText);
  await getPlayerRow(app.page, name).click();
}

test('offline, an opponent from a pasted entry list shows a move that my repertoire does not answer', async ({
  app,
  server,
}) => {
  const { page } = app;
  await app.open({ user: await createUserWithFile(server, '1. d4 Nf6 2. c4 g6 3. Nc3 *') });
  await app.openTab('Files');
  await getEntryRow(page, 'Games').waitFor();
  await pasteEntryList(app);
  await expect(page.getByText('Uses 3 of today’s preparations (20 left)')).toBeVisible();
  await pressButton(page, 'Save for offline');
  await expect(getVisibleText(page, '3 players · Saved for offline')).toBeVisible();

  await app.goOffline();
  await page.reload();
  await app.openTab('Prepare');
  await page.getByRole('button', { name: '3 players' }).click();
  await getPlayerRow(page, OPPONENT.name).click();
  await pressButton(page, 'Choose my White repertoire');
  await page.getByRole('checkbox', { name: 'Games' }).click();
  await pressButton(page, 'Done');

  await expect(page.getByTestId('gap-card')).toContainText('You have no answer to 2...e6.');
  await page.getByTestId('gap-card').click();
  await pressButton(page, 'Previous move');
  await expect(
    page.getByRole('button', { name: /^e6 .* of master games · no answer in my repertoire$/ }),
  ).toBeVisible();
});

test('one tap saves the preparation as an annotated game', async ({ app, server }) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await openProfile(app, OPPONENT.fideId, OPPONENT.name);
  await pressButton(page, 'Prepare');
  await pressButton(page, 'Save as annotated game');
  await pressButton(page, 'Open');
  await expect(getVisibleText(page, /^Meets 1\.d4 with 1\.\.\.Nf6 /)).toBeVisible();
});

test("a misspelt name leads to the player's filtered games, which open on the board", async ({
  app,
  server,
}) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await openProfile(app, 'eirik valdresnes', OPPONENT.name);
  const openingRow = page.getByTestId('opening-row').first();
  const [, gameCount] = /(\d+) games/.exec(await openingRow.innerText());
  await openingRow.click();
  await page.getByTestId('history-row').nth(1).click();
  await expect(getVisibleText(page, `2 of ${gameCount}`).first()).toBeVisible();
});

test("a club opponent's dossier joins the games under their name and their linked handle", async ({
  app,
  server,
}) => {
  const { page } = app;
  const pgn =
    formatGame('1. e4 e6', { Black: 'Pawnworthy, Ned' }) +
    formatGame('1. e4 c6', { Black: 'RookLift' });
  await app.open({ user: await createUserWithFile(server, pgn) });
  await openProfile(app, 'Pawnworthy', 'Pawnworthy, Ned');
  await page.getByRole('tab', { name: 'Accounts' }).click();
  await pressButton(page, 'Link an account');
  await fillField(page, 'Username or profile link', 'rooklift');
  await pressButton(page, 'Save');
  await pressButton(page, 'Prepare');
  await pressButton(page, 'Their tree · 2 games');
  await page.getByTestId('opponent-move').click();
  await expect(page.getByTestId('opponent-move')).toContainText(['e6', 'c6']);
});

test('a followed player heads the Prepare tab', async ({ app, server }) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await openProfile(app, OPPONENT.name, OPPONENT.name);
  await pressButton(page, 'Follow');
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear');
  await expect(page.getByRole('group', { name: 'Following' })).toContainText(OPPONENT.name);
});

test('a pack that costs more than is left today is saved as far as the limit', async ({
  app,
  server,
}) => {
  const { page } = app;
  const user = await server.createUser();
  for (let count = 0; count < 18; count++) {
    await server.services.quotas.spend({ ...user, tier: 'free' }, 'prep', () => {});
  }
  await app.open({ user });
  await pasteEntryList(app);
  await expect(page.getByText('Preparations needed: 3. Left today: 2.')).toBeVisible();
  await pressButton(page, 'Save for offline');
  await expect(getVisibleText(page, 'Daily limit reached')).toBeVisible();
  await expect(getVisibleText(page, '3 players · 2 of 3 saved')).toBeVisible();
});

test('a pack that the limit stopped spends nothing of the next day', async ({ app, server }) => {
  const { page } = app;
  const user = await server.createUser();
  for (let count = 0; count < 18; count++) {
    await server.services.quotas.spend({ ...user, tier: 'free' }, 'prep', () => {});
  }
  await page.clock.install();
  await app.open({ user });
  await pasteEntryList(app);
  await pressButton(page, 'Save for offline');
  await getVisibleText(page, 'Daily limit reached').waitFor();

  server.clock.advance(DAY_MS);
  await page.clock.fastForward(DAY_MS);

  await expect(getVisibleText(page, 'Uses 1 of today’s preparations (20 left)')).toBeVisible();
  await page.clock.runFor(2000);
  await expect(getVisibleText(page, 'Uses 1 of today’s preparations (20 left)')).toBeVisible();
});

test('a pack resumes after one dropped request', async ({ app, server }) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await pasteEntryList(app);
  await page.route(`**/players/${OPPONENT.fideId}/dossier`, (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Save for offline');
  await expect(getVisibleText(page, '3 players · Saved for offline').first()).toBeVisible();
});

test('a saved search is shown with its date until a slow reply replaces it', async ({
  app,
  server,
}) => {
  const { page } = app;
  const searchOpponent = async () => {
    await app.openTab('Prepare');
    await fillField(page, 'Name or FIDE ID', OPPONENT.name);
    await getPlayerRow(page, OPPONENT.name).waitFor();
  };
  await app.open({ user: await server.createUser() });
  await searchOpponent();
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();
  const heldRoutes = [];
  await page.route('**/players?*', (route) => heldRoutes.push(route));
  await searchOpponent();
  await expect(getVisibleText(page, /Players · Saved/)).toBeVisible();

  await heldRoutes[0].continue();

  await expect(getVisibleText(page, /Players · Saved/)).toBeHidden();
});

test('two letters start a search without Enter', async ({ app, server }) => {
  await app.open({ user: await server.createUser() });
  await app.openTab('Prepare');
  await fillField(app.page, 'Name or FIDE ID', OPPONENT.name.slice(0, 2));
  await expect(getPlayerRow(app.page, OPPONENT.name)).toBeVisible();
});

test('an interrupted pack resumes when it is opened after a restart', async ({ app, server }) => {
  const { page } = app;
  const dossierUrl = `**/players/${OPPONENT.fideId}/dossier`;
  await app.open({ user: await server.createUser() });
  await pasteEntryList(app);
  await page.route(dossierUrl, () => {});
  await pressButton(page, 'Save for offline');
  await getVisibleText(page, '3 players · 2 of 3 saved').first().waitFor();

  await page.reload();
  await page.unroute(dossierUrl);
  await app.openTab('Prepare');
  await page.getByRole('button', { name: '3 players' }).click();

  await expect(getVisibleText(page, '3 players · Saved for offline')).toBeVisible();
});

test('a broadcast player without a FIDE id is found by name', async ({ app, server }) => {
  const { page } = app;
  const round = await (await createTestBroadcast(server)).addRound();
  await round.pushGames({ White: 'Eirik Valdersnes', moves: '1. e4' });
  await app.open({ user: await server.createUser() });
  await app.openTab('Broadcasts');
  await page.getByRole('button', { name: /Test Open/ }).click();
  await page.getByTestId('board-card').getByText('Valdersnes').click();
  await page.getByRole('button', { name: 'Games in the database' }).click();
  await expect(getVisibleText(page, OPPONENT.fideId)).toBeVisible();
});

test('a slowly typed name costs one search', async ({ app, server }) => {
  const { page } = app;
  const user = await server.createUser();
  await app.open({ user });
  await app.openTab('Prepare');
  await page.getByRole('textbox').pressSequentially('Vald', { delay: 800 });
  await expect(page.getByTestId('player-row').first()).toContainText('Valdersnes');
  expect((await user.get('/quota')).body.quota.searchCount).toBe(1);
});
