import { readFileSync } from 'node:fs';
import { fillField, getButton, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test.use({ serverOptions: { seed: ['players', 'games'] } });

const [PLAYER] = JSON.parse(
  readFileSync(new URL('../../dev/sample/players.json', import.meta.url)),
);

const getGameRows = (page) => page.getByTestId('game-row').filter({ visible: true });

test('a game found by player and year opens on the board', async ({ app, server }) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await app.openTab('Database');
  await pressButton(page, 'Search games');
  await fillField(page, 'Player', PLAYER.name.toLowerCase());
  await fillField(page, 'To year', '2020');
  await pressButton(page, 'Search');

  await expect(getGameRows(page).first()).toContainText(PLAYER.name);
  await expect(getGameRows(page).first()).toContainText('2020');
  await getGameRows(page).first().click();
  await expect(page.getByText(/1 of \d+/).filter({ visible: true })).toBeVisible();
});

test('the form’s filter chips reach the search request', async ({ app, server }) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await app.openTab('Database');
  await pressButton(page, 'Search games');
  await pressButton(page, 'Result');
  await pressButton(page, 'Draw');
  await pressButton(page, 'Rating');
  await page.getByRole('checkbox', { name: '2000–2200' }).click();
  await pressButton(page, 'Time control');
  await pressButton(page, 'Rapid + Blitz');
  await getButton(page, 'Time control: Rapid + Blitz').waitFor();

  const request = page.waitForRequest(/\/master-games\?/);
  await pressButton(page, 'Search');

  expect(Object.fromEntries(new URL((await request).url()).searchParams)).toEqual({
    result: '1/2-1/2',
    minRating: '2000',
    maxRating: '2200',
    speeds: 'rapid,blitz',
  });
});

test('rotating to portrait keeps the found games in view', async ({ app, server }) => {
  const { page } = app;
  await page.setViewportSize({ width: 844, height: 390 });
  await app.open({ user: await server.createUser() });
  await app.openTab('Database');
  await pressButton(page, 'Search games');
  await fillField(page, 'Player', PLAYER.name);
  await pressButton(page, 'Search');
  await expect(getGameRows(page).first()).toContainText(PLAYER.name);

  await page.setViewportSize({ width: 390, height: 844 });

  await expect(getButton(page, 'Search')).toBeHidden();
  await expect(getGameRows(page).first()).toContainText(PLAYER.name);
});

test('Back leads from the games to a form that has their filters', async ({ app, server }) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await app.openTab('Database');
  await pressButton(page, 'Search games');
  await pressButton(page, 'Search');
  await getGameRows(page).first().waitFor();
  await pressButton(page, 'Result');
  await pressButton(page, 'Draw');
  await getButton(page, 'Result: Draw').waitFor();

  await pressButton(page, 'Back');

  await expect(getButton(page, 'Search')).toBeVisible();
  await expect(getButton(page, 'Result: Draw')).toBeVisible();
});

test('the games of a position load page by page', async ({ app, server }) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await app.openTab('Database');
  await page.getByRole('button', { name: /^All games/ }).click();
  const summary = page.getByText('Games that reached this position').filter({ visible: true });
  await expect(summary).toBeVisible();

  const nextPage = page.waitForResponse(/\/master-games\?.*cursor=/);
  await getGameRows(page).first().hover();
  await page.mouse.wheel(0, 5000);
  expect((await (await nextPage).json()).games).toHaveLength(40);
});

test('correcting the first year clears the error of the last', async ({ app, server }) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await app.openTab('Database');
  await pressButton(page, 'Search games');
  await fillField(page, 'From year', '2020');
  await fillField(page, 'To year', '2010');
  await pressButton(page, 'Search');
  await expect(page.getByRole('alert')).toHaveText('This is before the first year.');

  await fillField(page, 'From year', '2005');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
