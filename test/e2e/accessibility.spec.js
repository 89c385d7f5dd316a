import { createTestBroadcast } from '../support/broadcasts.js';
import { expectNoSeriousViolations } from './support/accessibilityAudit.js';
import { pasteAnalysis } from './support/analysis.js';
import { fillField, pressButton } from './support/controls.js';
import { createUserWithFile, getEntryRow } from './support/files.js';
import { test } from './support/fixtures.js';

const PGN = '1. e4 e5 2. Nf3 d6?! {Philidor} (2... Nc6) 3. d4 *';

test.use({ serverOptions: { seed: ['players', 'games', 'puzzles'] } });

/** Audits the screen once `content` is visible. */
async function auditScreen(screenName, content) {
  await content.filter({ visible: true }).first().waitFor();
  await expectNoSeriousViolations(content.page(), screenName);
}

async function auditAnalyseTab({ page }) {
  await auditScreen('Home', page.getByText('Resets at'));
  await pressButton(page, 'Editor');
  await auditScreen('Position editor', page.getByText('White can castle'));
  await pressButton(page, 'Back');
  await pressButton(page, 'Puzzles');
  await auditScreen('Puzzles', page.getByText('Your rating'));
  await pressButton(page, 'Back');
  await pressButton(page, 'Clock');
  await auditScreen('Clock', page.getByText('5:00'));
  await pressButton(page, 'Back');
  await pasteAnalysis(page, PGN);
  await auditScreen('Analysis', page.getByText('Philidor', { exact: true }));
  await pressButton(page, 'Annotate');
  await auditScreen('Annotation dialog', page.getByRole('dialog'));
  await pressButton(page, 'Done');
  await pressButton(page, 'Explorer');
  await auditScreen('Explorer sheet', page.getByTestId('explorer-move'));
  await pressButton(page, 'Back');
}

async function auditDatabaseTab({ page, openTab }) {
  await openTab('Database');
  await auditScreen('Database', page.getByText('Top games'));
}

async function auditPrepareTab({ page, openTab }) {
  await openTab('Prepare');
  await fillField(page, 'Name or FIDE ID', 'Valdersnes');
  await auditScreen('Player search', page.getByTestId('player-row'));
  await page.getByTestId('player-row').first().click();
  await auditScreen('Player profile', page.getByText(/% as White/));
  await pressButton(page, 'Prepare');
  await auditScreen('Dossier', page.getByText('What they play'));
}

async function auditBroadcastsTab({ page, openTab }) {
  await openTab('Broadcasts');
  await auditScreen('Broadcasts', page.getByTestId('top-boards'));
  await page.getByRole('button', { name: /Test Open/ }).click();
  await auditScreen('Boards', page.getByTestId('board-card'));
  await openTab('Standings');
  await auditScreen('Standings', page.getByTestId('standing'));
}

async function auditFilesTab({ page, openTab }) {
  await openTab('Files');
  await auditScreen('Files', getEntryRow(page, 'Games'));
}

async function auditMoreTab({ page, openTab }) {
  await openTab('More');
  await auditScreen('More', page.getByText('Cloud engine'));
  await pressButton(page, 'Settings');
  await auditScreen('Settings', page.getByText('Notation'));
}

test('axe finds nothing serious on the main screens', async ({ app, server }) => {
  test.slow();
  const round = await (await createTestBroadcast(server)).addRound();
  await round.pushGames({ moves: '1. e4 {[%clk 1:30:00]} c5 {[%clk 1:20:00]}' });
  await app.open({ user: await createUserWithFile(server, PGN) });

  await auditAnalyseTab(app);
  await auditDatabaseTab(app);
  await auditPrepareTab(app);
  await auditBroadcastsTab(app);
  await auditFilesTab(app);
  await auditMoreTab(app);
});
