import { playMoves } from '../e2e/support/board.js';
import { ANNOTATED_GAME, GAME_WITH_ILLEGAL_MOVE, SAMPLE_GAMES } from './support/content.js';
import { test } from './support/fixtures.js';

test.beforeEach(async ({ tour, server }) =>
  tour.openApp(await server.createUser({ tier: 'subscriber' })),
);

test('analysis board', async ({ tour, app: { page } }) => {
  await tour.captureStop('home-new', tour.getText('analysis.home.boardTitle'));
  await tour.pressButton('analysis.paste.title');
  await tour.captureDialog('analysis-paste');
  await tour.pressButton('analysis.home.newAnalysis');
  await tour.captureStop('analysis-empty', tour.getText('analysis.emptyHint'));
  await tour.goBack();
  await tour.pasteAnalysis(ANNOTATED_GAME);
  await page.getByTestId('move').nth(2).click();
  await tour.getControl('switch', 'engine.title').click();
  await tour.captureStop('analysis-engine', tour.getElement('engine-line'));
  await tour.getControl('switch', 'engine.title').click();
  await tour.pressButton('analysis.panels.explorer');
  await tour.captureStop('analysis-explorer', tour.getElement('explorer-move'));
  await tour.pressButton('explorer.rating.name');
  await tour.captureDialog('analysis-explorer-rating');
  await tour.pressButton('analysis.panels.explorer');
  await tour.pressButton('analysis.drawing.start');
  await tour.captureStop('analysis-drawing');
  await tour.pressButton('common.done');
  await tour.chooseMenuAction('proBoard.title');
  await tour.captureStop('pro-board', tour.getElement('pro-board'));
});

test('analysis dialogs', async ({ tour, app: { page } }) => {
  await tour.pasteAnalysis(ANNOTATED_GAME);
  await page.getByTestId('move').nth(4).click();
  await tour.pressButton('analysis.annotate');
  await tour.fillField('analysis.comment', 'The main line.');
  await tour.captureStop('analysis-annotation');
  await tour.pressButton('common.done');
  await tour.pressButton('common.moreActions');
  await tour.captureDialog('analysis-menu');
  await tour.chooseMenuAction('analysis.editMove');
  await tour.captureDialog('analysis-move-menu');
  await tour.chooseMenuAction('analysis.details.title');
  await tour.captureDialog('analysis-details');
  await tour.chooseMenuAction('analysis.shareOrCopy');
  await tour.captureDialog('analysis-share');
  await tour.pressButton('files.saveToFile');
  await tour.captureDialog('analysis-save');
  await tour.pressButton('engine.sources.local');
  await tour.captureStop('engine-local');
  await tour.getControl('radio', 'engine.sources.cloud').click();
  await tour.captureStop('engine-cloud', tour.getText('cloud.start'));
});

test('recent analyses and repair', async ({ tour }) => {
  for (const pgn of SAMPLE_GAMES.slice(0, 5)) {
    await tour.pasteAnalysis(pgn);
    await tour.pressButton('board.nextMove');
    if (pgn === SAMPLE_GAMES[0]) await tour.captureStop('analysis-long-game');
    await tour.goBack();
  }
  await tour.pasteAnalysis(GAME_WITH_ILLEGAL_MOVE);
  await tour.getElement('move-comment').click();
  await tour.captureStop('analysis-flagged');
  await tour.pressButton('repair.title');
  await tour.captureDialog('analysis-repair');
  await tour.goBack();
  await tour.captureStop('home', tour.getElement('recent-analysis'));
  await tour.pressRow('analysis.recent.showAll');
  await tour.captureStop('recent-analyses');
});

test('game review', async ({ tour }) => {
  await tour.pasteAnalysis(ANNOTATED_GAME);
  await tour.pressButton('review.shortTitle');
  await tour.captureStop('review-running', tour.getText('review.stop'));
  await tour.getText('review.retryMistakes').waitFor({ timeout: 120_000 });
  await tour.captureStop('review');
  await tour.getElement('review-mistake').click();
  await tour.captureStop('review-mistake');
  await tour.pressButton('review.retryMistakes');
  await tour.captureStop('retry', tour.getText('retry.prompts.black'));
  await tour.pressButton('retry.showSolution');
  await tour.captureStop('retry-solution');
  await tour.pressButton('retry.next');
  while (!(await tour.getText('retry.finishedTitle').isVisible())) {
    await tour.pressButton('retry.showSolution');
    await tour.pressButton('retry.next');
  }
  await tour.captureStop('retry-finished');
});

test('tablebase', async ({ tour, app: { page } }) => {
  await tour.pasteAnalysis('4k3/8/8/8/8/8/8/4K2R w - - 0 1');
  await tour.pressButton('analysis.panels.explorer');
  await tour.captureStop('tablebase', tour.getElement('tablebase-move'));
  await tour.pressButton('tablebase.playItOut');
  await tour.captureStop('ending', tour.getText('tablebase.yourMove'));
  await playMoves(page, ['h1h7']);
  await tour.pressButton('tablebase.showBestMove');
  await tour.captureStop('ending-hint', tour.getText('tablebase.bestMove'));
});
