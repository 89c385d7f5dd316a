import { playMoves } from '../e2e/support/board.js';
import { test } from './support/fixtures.js';

test('questions and pickers', async ({ tour, app: { page }, server }) => {
  await tour.openApp(await server.createUser());
  await tour.pressButton('analysis.paste.title');
  await tour.fillField('analysis.paste.label', '4k3/P7/8/8/8/8/8/4K3 w - - 0 1');
  await tour.pressButton('common.close');
  await tour.captureStop('discard-question', tour.getText('discard.title'));
  await tour.pressButton('discard.keepEditing');
  await tour.pressButton('analysis.paste.open');
  await playMoves(page, ['a7a8']);
  await tour.captureStop('promotion', tour.getElement('promotion-q'));
  await tour.goBack();

  await tour.pressButton('tools.clock');
  await tour.pressButton('clock.start');
  await tour.goBack();
  await tour.captureStop('clock-leave', tour.getText('clock.leave.title'));
  await tour.pressButton('clock.leave.confirm');

  await tour.openTab('tabs.names.more');
  await tour.pressButton('settings.title');
  await tour.pressButton('about.title');
  await tour.pressRow('about.roles.pieces');
  await tour.captureDialog('licence');

  await tour.openTab('tabs.names.prepare');
  await tour.pressRow('packs.create');
  await tour.fillField('packs.form.entryList', 'Unrated, Ulla');
  await tour.pressButton('packs.form.submit');
  await tour.pressButton('packs.review.change');
  await tour.captureDialog('pack-candidates');
});

test('variant question', async ({ tour }) => {
  await tour.openApp();
  await tour.pasteAnalysis('1r2k2r/pppppppp/8/8/8/8/PPPPPPPP/1R2K2R w KQkq - 0 1');
  await tour.captureStop('variant-question', tour.getText('analysis.paste.variantQuestion'));
});
