import { test } from './support/fixtures.js';

test('guest and sign-in', async ({ tour }) => {
  await tour.openApp();
  await tour.captureStop('guest-home', tour.getText('analysis.home.boardTitle'));
  for (const tabId of ['database', 'prepare', 'broadcasts', 'files', 'more']) {
    await tour.openTab(`tabs.names.${tabId}`);
    await tour.captureStop(`guest-${tabId}`);
  }
  await tour.pressButton('common.signIn');
  await tour.captureStop('sign-in');
  await tour.fillField('account.email', 'anna@example.test');
  await tour.fillField('account.password', 'wrong-password');
  await tour.pressButton('common.signIn');
  await tour.captureStop('sign-in-error', tour.getText('errors.invalid_credentials'));
  await tour.pressButton('account.flows.register.title');
  await tour.pressButton('account.sendCode');
  await tour.captureStop('register');
  await tour.goBack();
  await tour.pressButton('account.flows.signIn.title');
  await tour.pressButton('account.sendCode');
  await tour.captureStop('email-code', tour.getText('account.codeHeading'));
});

test('guest files after sign-in', async ({ tour, server }) => {
  const password = 'tour-bishop-c4';
  const { email } = await server.createUser({ password });
  await tour.openApp();
  await tour.pasteAnalysis('1. e4 *');
  await tour.pressButton('files.saveToFile');
  await tour.pressButton('files.newFile');
  await tour.fillField('files.name', 'Nordhavn Open');
  await tour.pressButton('common.save');
  await tour.goBack();
  await tour.pressButton('common.signIn');
  await tour.fillField('account.email', email);
  await tour.fillField('account.password', password);
  await tour.pressButton('common.signIn');
  await tour.getText('files.adoption.title').scrollIntoViewIfNeeded();
  await tour.captureStop('home-guest-files');
});

test('account and settings', async ({ tour, server }) => {
  const login = { email: 'matvei.zhuravlinsky@example.test', password: 'tour-knight-f3' };
  await tour.openApp(await server.createUser(login));
  await tour.openTab('tabs.names.more');
  await tour.captureStop('more');
  await tour.pressRow('account.manage');
  await tour.captureStop('account', tour.getText('account.changePassword'));
  await tour.pressButton('account.signOutEverywhere');
  await tour.captureDialog('account-sign-out');
  await tour.pressButton('account.changePassword');
  await tour.captureStop('change-password');
  await tour.goBack();
  await tour.pressButton('account.delete');
  await tour.captureStop('delete-account');
  await tour.goBack();
  await tour.openTab('tabs.names.more');
  await tour.pressButton('settings.title');
  await tour.captureStop('settings');
  await tour.pressRow('settings.language');
  await tour.captureDialog('settings-language');
  await tour.getText('settings.hashHint').scrollIntoViewIfNeeded();
  await tour.captureStop('settings-engine');
  await tour.pressButton('about.title');
  await tour.captureStop('about');
});

test('subscription and offline database', async ({ tour, app, server }) => {
  await tour.openApp(await server.createUser());
  await tour.openTab('tabs.names.more');
  await tour.pressRow('proBoard.title');
  await tour.captureStop('locked-pro-board', tour.getText('proBoard.lockedTitle'));
  await tour.goBack();
  await tour.pressRow('more.offlineDatabase');
  await tour.captureStop('locked-offline-database', tour.getText('offlineDatabase.proTitle'));
  await tour.pressButton('quota.seePlans');
  await tour.captureStop('subscription');
  await tour.pressButton('subscription.actions.purchase');
  await tour.captureStop('subscription-active', tour.getText('subscription.headings.active'));
  await tour.goBack();
  await tour.captureStop('offline-database', tour.getControl('button', 'offlineDatabase.download'));
  await app.goOffline();
  await tour.pressButton('offlineDatabase.download');
  await tour.captureStop(
    'offline-database-waiting',
    tour.getText('offlineDatabase.waiting.connection'),
  );
  await app.goOnline();
  await tour.captureStop('offline-database-ready', tour.getText('offlineDatabase.upToDate'));
});
