import { playMoves } from '../e2e/support/board.js';
import { createUserWithFile, getEntryRow, getGameRows } from '../e2e/support/files.js';
import { ANNOTATED_GAME, GAME_WITH_ILLEGAL_MOVE, SAMPLE_GAMES } from './support/content.js';
import { test } from './support/fixtures.js';

const UNSUPPORTED_GAME = '[Variant "Atomic"]\n\n1. e4 *';

test('import and files', async ({ tour, server }) => {
  await tour.openApp(await server.createUser());
  await tour.openTab('tabs.names.files');
  await tour.captureStop('files-empty', tour.getText('files.emptyTitle'));
  await tour.pressButton('files.add');
  await tour.captureStop('files-add');
  await tour.pressButton('files.newFolder');
  await tour.fillField('files.name', 'Nordhavn Open');
  await tour.captureStop('files-name');
  await tour.pressButton('common.save');
  await tour.getElement('entry-row').waitFor();

  await tour.pressButton('import.title');
  await tour.captureStop('import', tour.getText('import.chooseFile'));
  const games = [GAME_WITH_ILLEGAL_MOVE, UNSUPPORTED_GAME, ...SAMPLE_GAMES];
  await tour.fillField('import.textLabel', games.join('\n\n'));
  await tour.captureStop('import-preview', tour.getText('import.firstGames'));
  await tour.pressButton('import.submit');
  await tour.captureStop('import-report', tour.getText('import.finished'));
  await tour.pressButton('import.openFile');

  await tour.captureStop('file', tour.getElement('game-row'));
  await tour.pressRow('files.sort');
  await tour.captureDialog('file-sort');
  await tour.pressButton('common.moreActions');
  await tour.captureStop('file-menu');
  await tour.pressButton('files.move');
  await tour.captureDialog('file-move');
  await tour.chooseMenuAction('files.selectGames');
  await tour.getElement('game-row').click();
  await tour.captureStop('file-selection');
  await tour.openTab('tabs.names.files');
  await tour.captureStop('files', tour.getElement('entry-row'));
  await tour.pressButton('positionSearch.title');
  await tour.pressButton('positionSearch.search');
  await tour.captureStop('position-search', tour.getElement('game-row'));
});

test('file review', async ({ tour, server }) => {
  await tour.openApp(await createUserWithFile(server, `${ANNOTATED_GAME}\n\n${SAMPLE_GAMES[0]}`));
  await tour.openTab('tabs.names.files');
  await tour.getElement('entry-row').click();
  await tour.chooseMenuAction('review.reviewFile');
  await tour.getText('review.accuracies').waitFor({ timeout: 120_000 });
  await tour.pressButton('review.stop');
  await tour.captureStop('file-review');
});

test('sync conflict', async ({ tour, app, createApp, server }) => {
  const user = await createUserWithFile(server, ANNOTATED_GAME);
  await tour.openApp(user);
  await tour.openTab('tabs.names.files');
  await tour.getElement('entry-row').click();
  await tour.getElement('game-row').click();
  await app.goOffline();
  await playMoves(app.page, ['d2d4']);
  await tour.getControl('img', 'analysis.savedInFile').waitFor();

  const otherApp = await createApp();
  await otherApp.open({ user });
  await otherApp.openTab('Files');
  await getEntryRow(otherApp.page, 'Games').click();
  await getGameRows(otherApp.page).click();
  const upload = otherApp.page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('c4')),
  );
  await playMoves(otherApp.page, ['c2c4']);
  await upload;

  await app.goOnline();
  await tour.captureStop('analysis-conflict', tour.getText('sync.gameHasConflict'));
  await tour.goBack();
  await tour.openTab('tabs.names.files');
  await tour.captureStop('files-conflict', tour.getText('sync.conflictCount'));
  await tour.pressButton('sync.review');
  await tour.captureStop('sync-issues', tour.getText('sync.merge'));
});
