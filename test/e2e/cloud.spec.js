import { cloudSessions } from '../../backend/db/schema/cloud.js';
import { chooseMenuAction, pasteAnalysis } from './support/analysis.js';
import { getButton, pressButton } from './support/controls.js';
import { getEngineLines, readEngineDepth, setAppVisibility } from './support/engine.js';
import { expect, test } from './support/fixtures.js';

// Shorter than the worker's and the heartbeat's timeouts.
const CLOCK_STEP_MS = 15_000;

const readSession = async (user) => (await user.get('/cloud')).body.sessions[0];

async function switchBoardToCloud(page) {
  await pressButton(page, 'Local');
  await page.getByRole('radio', { name: 'Cloud' }).click();
  await pressButton(page, 'Start cloud engine');
}

async function startFromMoreTab({ page, openTab }) {
  await openTab('More');
  await page.getByRole('button', { name: 'Cloud engine' }).click();
  await pressButton(page, 'Start cloud engine');
  await getButton(page, 'Stop cloud engine').waitFor();
}

async function readRequestedSearch(server) {
  const [session] = await server.db.select().from(cloudSessions);
  return session?.request?.search;
}

/** Skips ahead on the server's clock, with the heartbeats that the skipped time would have had. */
async function advanceSessionTo(server, user, elapsedMs) {
  const { id: sessionId, startedAt } = await readSession(user);
  const targetTime = Date.parse(startedAt) + elapsedMs;
  while (server.clock.now() < targetTime) {
    server.clock.advance(Math.min(CLOCK_STEP_MS, targetTime - server.clock.now()));
    await server.runJob('runCloudSessions');
    await user.post('/cloud/heartbeat', { sessionId });
  }
}

test.beforeEach(async ({ server }) => {
  await server.db.delete(cloudSessions);
});

test('Acceptance 6: Cloud billing', async ({ app, server }) => {
  const { page } = app;
  const user = await server.createUser();
  await app.open({ user });
  await app.openTab('More');
  await page.getByRole('button', { name: 'Cloud engine' }).click();
  await expect(page.getByText('€0.05 per minute')).toBeVisible();
  await pressButton(page, 'Start cloud engine');
  await getButton(page, 'Open the analysis board').waitFor();

  await advanceSessionTo(server, user, 130_000);
  await pressButton(page, 'Stop cloud engine');

  await expect(page.getByText('3 min · Stopped by you')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveAccessibleName('3 min');
  await expect(page.getByTestId('cloud-cost')).toHaveText('€0.15');
  await expect(page.getByTestId('cloud-month-total')).toHaveText('€0.15');
  expect(await readSession(user)).toMatchObject({
    state: 'stopped',
    billedMinutes: 3,
    costCents: 15,
  });
});

test('the board analyses in the cloud without a depth limit, and Local ends the session', async ({
  app,
  server,
}) => {
  const { page } = app;
  const user = await server.createUser();
  await app.open({ user, settings: { engineLineCount: 1 } });
  await pasteAnalysis(page, '7k/6pp/8/8/8/8/8/R5K1 w - - 0 1');
  await switchBoardToCloud(page);
  await expect.poll(() => readEngineDepth(page)).toBeGreaterThan(22);

  await pressButton(page, 'Cloud, 1 min, €0.05');
  await page.getByRole('radio', { name: 'Local' }).click();
  await expect
    .poll(() => readSession(user))
    .toMatchObject({ state: 'stopped', stopReason: 'user' });
  await expect(getEngineLines(page)).toHaveCount(1);
});

test('a review runs on the cloud engine, with more nodes', async ({ app, server }) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await pasteAnalysis(page, '[FEN "7k/6pp/8/8/8/8/8/R5K1 w - - 0 1"]\n\n1. Ra7 *');
  await switchBoardToCloud(page);
  await expect.poll(() => readRequestedSearch(server)).toMatchObject({ multiPv: 3 });
  await chooseMenuAction(page, 'Game review');
  await expect
    .poll(async () => (await readRequestedSearch(server))?.nodes ?? 0)
    .toBeGreaterThanOrEqual(176_000);
  await expect(page.getByTestId('review-white')).toContainText('%');
});

test('leaving the app stops the session, and the app says so on return', async ({
  app,
  server,
}) => {
  const { page } = app;
  const user = await server.createUser();
  await app.open({ user });
  await startFromMoreTab(app);
  await setAppVisibility(page, 'hidden');
  await expect
    .poll(() => readSession(user))
    .toMatchObject({ state: 'stopped', stopReason: 'app_closed' });
  await setAppVisibility(page, 'visible');
  await expect(page.getByText('Cloud engine · Stopped when you left the app')).toBeVisible();
});

test('Home stops a session that outlives its board', async ({ app, server }) => {
  const { page } = app;
  const user = await server.createUser();
  await app.open({ user });
  await pasteAnalysis(page, '7k/6pp/8/8/8/8/8/R5K1 w - - 0 1');
  await switchBoardToCloud(page);
  await pressButton(page, 'Back');

  await pressButton(page, 'Stop cloud engine');

  await expect.poll(() => readSession(user)).toMatchObject({ stopReason: 'user' });
});

test('a session stopped offline is listed as stopped', async ({ app, server }) => {
  const { page } = app;
  await app.open({ user: await server.createUser() });
  await startFromMoreTab(app);
  await page.getByText('1 min · Running').waitFor();
  await app.goOffline();

  await pressButton(page, 'Stop cloud engine');

  await expect(page.getByText('1 min · Stopped by you')).toBeVisible();
});

test('a guest who picks the cloud is asked to sign in', async ({ app }) => {
  await app.open();
  await pressButton(app.page, 'New analysis');
  await pressButton(app.page, 'Local');
  await app.page.getByRole('radio', { name: 'Cloud' }).click();
  await pressButton(app.page, 'Sign in');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await expect(app.page.getByRole('textbox', { name: /mail/ })).toBeVisible();
});
