import { test } from './support/fixtures.js';

test.beforeEach(async ({ tour, server }) => tour.openApp(await server.createUser()));

test('new game and position editor', async ({ tour }) => {
  await tour.pressButton('tools.newGame');
  await tour.getControl('radio', 'tools.chess960').click();
  await tour.fillField('newGame.positionNumber', '700');
  await tour.captureStop('new-game');
  await tour.goBack();
  await tour.pressButton('tools.editor');
  await tour.captureStop('editor', tour.getText('editor.enterFen'));
  await tour.pressRow('editor.enterFen');
  await tour.captureDialog('editor-fen');
  await tour.pressButton('editor.clearBoard');
  await tour.pressButton('common.done');
  await tour.captureStop('editor-error', tour.getText('fenProblems.white_king_missing'));
});

test('puzzles', async ({ tour }) => {
  await tour.pressButton('tools.puzzles');
  await tour.captureStop('puzzle', tour.getText('puzzles.yourRating'));
  await tour.pressButton('puzzles.showSolution');
  await tour.captureStop('puzzle-solution', tour.getText('puzzles.titles.revealed'));
  await tour.pressButton('puzzles.theme');
  await tour.captureDialog('puzzle-themes');
});

test('clock', async ({ tour }) => {
  await tour.pressButton('tools.clock');
  await tour.captureStop('clock', tour.getText('clock.tapToStart'));
  await tour.pressButton('clock.start');
  await tour.pressButton('clock.reset');
  await tour.captureDialog('clock-reset');
  await tour.pressRow('clock.timeControl');
  await tour.captureStop('clock-controls');
  await tour.pressRow('clock.custom');
  await tour.captureStop('clock-custom');
});

test('cloud engine', async ({ tour }) => {
  await tour.openTab('tabs.names.more');
  await tour.pressRow('cloud.title');
  await tour.captureStop('cloud', tour.getText('cloud.start'));
  await tour.pressButton('cloud.start');
  await tour.captureStop('cloud-running', tour.getText('cloud.stop'));
  await tour.pressButton('cloud.openBoard');
  await tour.getControl('switch', 'engine.title').check();
  await tour.captureStop('cloud-board', tour.getElement('engine-line'));
  await tour.goBack();
  await tour.openTab('tabs.names.analyse');
  await tour.captureStop('home-cloud');
  await tour.pressButton('cloud.stop');
});
