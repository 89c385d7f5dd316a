import { readFileSync } from 'node:fs';
import { loadGameFiles } from '../../backend/src/lib/masters/sources.js';
import { buildPack } from '../../backend/src/lib/offlinePack/buildPack.js';
import { hasCorpus, resolveCorpusPath } from '../support/corpus.js';
import { fillField, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

// Real games and a real opponent where the corpus is at hand, and otherwise the sample's.
test.use({ serverOptions: { seed: hasCorpus ? [] : ['players', 'games'] } });

const [SAMPLE_PLAYER] = JSON.parse(
  readFileSync(new URL('../../dev/sample/players.json', import.meta.url)),
);
const SURNAME = hasCorpus ? 'Carlsen' : SAMPLE_PLAYER.name.split(',')[0];

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function publishPack({ services }) {
  if (hasCorpus) {
    const filePaths = [resolveCorpusPath('games', 'twic-1318-1382.pgn.zst')];
    await loadGameFiles(services.pool, { filePaths, threadCount: 2 });
  }
  return (await buildPack(services, { threadCount: 2 })).pack;
}

test('a subscriber resumes an interrupted download, and then prepares offline', async ({
  app,
  server,
}) => {
  test.slow();
  const { page } = app;
  const { chunks } = await publishPack(server);
  await app.open({ user: await server.createUser({ tier: 'subscriber' }) });
  await app.openTab('More');
  await page.getByRole('button', { name: 'Offline database' }).click();

  const fetchedUrls = [];
  page.on(
    'response',
    (response) => response.url().includes('/chunks/') && fetchedUrls.push(response.url()),
  );
  const loseConnection = (route) => app.goOffline().then(() => route.abort());
  await page.route(`**/chunks/${chunks[chunks.length >> 1].id}`, loseConnection, { times: 1 });
  await pressButton(page, 'Download');
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await app.goOnline();
  await expect(page.getByText('This is the latest version.')).toBeVisible({ timeout: 120_000 });
  expect(fetchedUrls).toHaveLength(chunks.length);

  await app.goOffline();
  await page.reload();
  await app.openTab('Prepare');
  await fillField(page, 'Name or FIDE ID', SURNAME);
  await page
    .getByRole('button', { name: `Prepare against ${SURNAME}` })
    .first()
    .click();
  await expect(page.getByTestId('likely-card')).toBeVisible();

  await app.openTab('Database');
  await page.getByTestId('game-row').filter({ visible: true }).first().click();
  await expect(getVisibleText(page, /1 of 4/)).toBeVisible();
});
