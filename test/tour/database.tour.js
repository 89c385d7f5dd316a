import { playMoves } from '../e2e/support/board.js';
import { test } from './support/fixtures.js';

test.beforeEach(async ({ tour, server }) => {
  await tour.openApp(await server.createUser());
  await tour.openTab('tabs.names.database');
});

test('explorer', async ({ tour, app: { page } }) => {
  await playMoves(page, ['e2e4', 'c7c5']);
  await tour.captureStop('database', tour.getElement('explorer-move'));
  await tour.pressButton('explorer.rating.name');
  await tour.captureDialog('database-rating-filter');
  await tour.pressButton('explorer.allGames');
  await tour.captureStop('master-games', tour.getText('gameSearch.gamesTitle'));
  await tour.goBack();
  await playMoves(page, ['e1e2']);
  await tour.captureStop('database-empty', tour.getText('explorer.noGames'));
});

test('game search', async ({ tour }) => {
  await tour.pressButton('gameSearch.title');
  await tour.fillField('gameSearch.fields.player', 'Valdersnes');
  await tour.captureStop('game-search');
  await tour.pressButton('gameSearch.search');
  await tour.captureStop('game-search-results', tour.getElement('game-row'));
});
