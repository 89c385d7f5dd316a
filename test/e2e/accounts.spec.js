import { waitUntil } from '../support/waitUntil.js';
import { pasteAnalysis } from './support/analysis.js';
import { fillField, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const PASSWORD = 'first password';
const NEW_PASSWORD = 'second password';

async function openSignIn(app) {
  await app.open();
  await app.openTab('More');
  await pressButton(app.page, 'Sign in');
}

async function openAccount(app, user) {
  await app.open({ user });
  await app.openTab('More');
  await app.page.getByRole('button', { name: user.email }).click();
}

async function submitPassword(page, email, password) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

async function completeCodeFlow(page, server, email) {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  await fillField(page, 'Code', await waitUntil(() => server.inbox.findLatestCode(email)));
  await pressButton(page, 'Confirm');
}

const expectAccountOnMore = (page, email) =>
  expect(page.getByRole('button', { name: email })).toBeVisible();

async function getLoginStatus(server, email, password) {
  return (await server.guest.post('/auth/login', { email, password })).status;
}

test('a wrong password shows an inline error, and the right one returns to More', async ({
  app,
  server,
}) => {
  const { email } = await server.createUser({ password: PASSWORD });
  await openSignIn(app);

  await submitPassword(app.page, email, 'wrong');
  await expect(app.page.getByRole('alert')).toContainText('The email or the password is wrong.');
  await submitPassword(app.page, email, PASSWORD);

  await expectAccountOnMore(app.page, email);
});

test('registering confirms the address by a mailed code', async ({ app, server }) => {
  await openSignIn(app);
  await pressButton(app.page, 'Create account');
  await fillField(app.page, 'Password', PASSWORD);

  await completeCodeFlow(app.page, server, 'newcomer@example.test');

  await expectAccountOnMore(app.page, 'newcomer@example.test');
  expect(await getLoginStatus(server, 'newcomer@example.test', PASSWORD)).toBe(200);
});

test('a mailed code signs in without a password', async ({ app, server }) => {
  const { email } = await server.createUser();
  await openSignIn(app);
  await pressButton(app.page, 'Sign in with a code');

  await completeCodeFlow(app.page, server, email);

  await expectAccountOnMore(app.page, email);
});

test('a forgotten password is reset by a mailed code', async ({ app, server }) => {
  const { email } = await server.createUser({ password: PASSWORD });
  await openSignIn(app);
  await pressButton(app.page, 'Forgot password?');
  await fillField(app.page, 'New password', NEW_PASSWORD);

  await completeCodeFlow(app.page, server, email);

  await expectAccountOnMore(app.page, email);
  expect(await getLoginStatus(server, email, NEW_PASSWORD)).toBe(200);
});

test('a provider account signs in', async ({ app }) => {
  await openSignIn(app);

  await pressButton(app.page, 'Continue with Test ID');

  await expectAccountOnMore(app.page, 'provider@rookscout.test');
});

test('signing in offline shows the offline message', async ({ app }) => {
  await openSignIn(app);
  await app.goOffline();

  await submitPassword(app.page, 'offline@example.test', PASSWORD);

  await expect(app.page.getByRole('alert')).toContainText('You seem to be offline');
});

test('a session ended on another device leads to the sign-in screen', async ({ app, server }) => {
  const user = await server.createUser();
  await app.open({ user });
  // Closed, since a running app could notice the sign-out before its restart.
  const appUrl = app.page.url();
  await app.page.goto(`${server.url}/health`);

  await user.post('/auth/logout-all');
  await app.page.goto(appUrl);

  await expect(app.page.getByText('You were signed out.')).toBeVisible();
});

test('an open review closes when another account signs in', async ({ app, server }) => {
  const { page } = app;
  const user = await server.createUser();
  const { email } = await server.createUser({ password: PASSWORD });
  await app.open({ user });
  await pasteAnalysis(page, '1. e4');
  await pressButton(page, 'Review');
  await page.getByTestId('review-white').waitFor();

  await user.post('/auth/logout-all');
  // Reconnecting makes a request, which finds that the session has ended.
  await app.goOffline();
  await app.goOnline();
  await submitPassword(page, email, PASSWORD);

  await expect(page.getByText('This is no longer there.')).toBeVisible();
  await expect(page.getByTestId('review-white')).toHaveCount(0);
});

test('the password can be changed', async ({ app, server }) => {
  const user = await server.createUser({ password: PASSWORD });
  await openAccount(app, user);
  await pressButton(app.page, 'Change password');

  await fillField(app.page, 'Current password', PASSWORD);
  await fillField(app.page, 'New password', NEW_PASSWORD);
  await pressButton(app.page, 'Save');

  await expect(app.page.getByText('Your new password is saved.')).toBeVisible();
  expect(await getLoginStatus(server, user.email, NEW_PASSWORD)).toBe(200);
});

test("signing out everywhere ends another device's session", async ({ app, server }) => {
  const user = await server.createUser();
  await openAccount(app, user);

  await pressButton(app.page, 'Sign out everywhere');
  await pressButton(app.page.getByRole('dialog'), 'Sign out');

  await expect(app.page.getByRole('heading', { name: 'More' })).toBeVisible();
  expect((await user.get('/me')).status).toBe(401);
});

test('deleting the account needs its address, and then signs out', async ({ app, server }) => {
  const user = await server.createUser();
  await openAccount(app, user);
  await pressButton(app.page, 'Delete account');

  await pressButton(app.page, 'Delete my account');
  await expect(app.page.getByRole('alert')).toHaveText(`Type ${user.email} to go on.`);
  await fillField(app.page, 'Type your email address to confirm', user.email);
  await pressButton(app.page, 'Delete my account');

  await expect(app.page.getByText('Your account has been deleted.')).toBeVisible();
  expect((await user.get('/me')).status).toBe(401);
});
