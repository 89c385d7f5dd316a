import { createUserWithFile } from '../e2e/support/files.js';
import { SAMPLE_PLAYERS } from './support/content.js';
import { test } from './support/fixtures.js';

test.beforeEach(async ({ tour, server }) => {
  await tour.openApp(await createUserWithFile(server, '1. d4 Nf6 2. c4 g6 3. Nc3 *'));
  await tour.openTab('tabs.names.prepare');
});

test('player search and profile', async ({ tour }) => {
  await tour.captureStop('prepare-empty', tour.getText('players.welcome.title'));
  await tour.pressButton('players.search.country');
  await tour.captureDialog('prepare-countries');
  await tour.fillField('players.search.label', 'Xyzzyx');
  await tour.captureStop('prepare-no-results', tour.getText('players.search.noResults'));
  await tour.fillField('players.search.label', 'Valdersnes');
  await tour.captureStop('prepare-results', tour.getElement('player-row'));
  await tour.getElement('player-row').click();
  await tour.captureStop('profile', tour.getElement('opening-row'));
  await tour.openTab('profile.tabs.games');
  await tour.captureStop('profile-games', tour.getElement('history-row'));
  await tour.openTab('profile.tabs.accounts');
  await tour.captureStop('profile-accounts', tour.getText('links.add'));
  await tour.pressRow('links.add');
  await tour.captureDialog('profile-add-link');
});

test('dossier', async ({ tour, app: { page } }) => {
  await tour.fillField('players.search.label', 'Valdersnes');
  await tour.pressButton('players.prepareAgainst');
  await tour.captureStop('dossier', tour.getElement('likely-card'));
  await tour.pressButton('repertoire.choose.white');
  await page.getByRole('dialog').getByRole('checkbox').click();
  await page.getByRole('dialog').getByRole('checkbox', { checked: true }).waitFor();
  await tour.captureDialog('dossier-repertoire');
  await tour.getText('dossier.sections.likelyLines').scrollIntoViewIfNeeded();
  await tour.captureStop('dossier-findings');
  await tour.getElement('gap-card').click();
  await tour.pressButton('board.previousMove');
  await tour.captureStop('opponent-tree', tour.getElement('opponent-move'));
  await tour.openTab('opponentTree.tabs.masters');
  await tour.captureStop('opponent-tree-masters');
  await tour.openTab('opponentTree.tabs.files');
  await tour.captureStop('opponent-tree-files', tour.getElement('my-files-move'));
});

test('tournament pack', async ({ tour }) => {
  const names = [...SAMPLE_PLAYERS.slice(0, 10).map(({ name }) => name), 'Unrated, Ulla'];
  await tour.pressRow('packs.create');
  await tour.fillField('packs.form.entryList', names.toReversed().join('\n'));
  await tour.captureStop('pack-form');
  await tour.pressButton('packs.form.submit');
  await tour.captureStop('pack-review', tour.getText('packs.cost'));
  await tour.pressButton('packs.review.change');
  await tour.captureDialog('pack-candidates');
  await tour.pressButton('packs.review.save');
  await tour.captureStop('pack', tour.getText('packs.savedOffline'));
  await tour.getElement('player-row').click();
  await tour.getElement('likely-card').waitFor();
  await tour.openTab('tabs.names.prepare');
  await tour.captureStop('prepare', tour.getText('players.recent'));
});
