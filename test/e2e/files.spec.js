import { readFile } from 'node:fs/promises';
import { chooseMenuAction, copyMovetext, pasteAnalysis } from './support/analysis.js';
import { playMoves } from './support/board.js';
import {
  chooseMenuItem,
  fillField,
  getButton,
  holdUntil,
  pressButton,
} from './support/controls.js';
import {
  getEntryRow,
  getGameRows,
  ONE_GAME,
  openFilesTab,
  openFirstGame,
  openImportedFile,
  submitImport,
} from './support/files.js';
import { expect, test } from './support/fixtures.js';

async function submitName(page, name) {
  await fillField(page, 'Name', name);
  await pressButton(page, 'Save');
}

test('saves a board to a new file, and later edits to the same game', async ({ app }) => {
  const { page } = app;
  await app.open();
  await pasteAnalysis(page, '1. e4');
  await pressButton(page, 'Save to file');
  await pressButton(page, 'New file');
  await submitName(page, 'Games');
  await playMoves(page, ['d2d4']);
  await pressButton(page, 'Back');
  await app.openTab('Files');
  await expect(getEntryRow(page, 'Games')).toContainText('1 game');
  await openFirstGame(page);

  expect(await copyMovetext(page)).toBe('1. e4 (1. d4) *');
});

test('renames a file, marks it as a repertoire and moves it into a new folder', async ({ app }) => {
  const page = await openImportedFile(app);
  await chooseMenuAction(page, 'Rename');
  await submitName(page, 'Openings');
  await chooseMenuAction(page, 'Use as repertoire');
  await page.getByRole('button', { name: 'Black repertoire' }).click();
  await pressButton(page, 'Back');
  await getEntryRow(page, 'Openings').waitFor();
  await pressButton(page, 'Add');
  await pressButton(page, 'New folder');
  await submitName(page, 'Study');
  await pressButton(page, 'Actions for Openings');
  await pressButton(page, 'Move');
  await pressButton(page, 'Study');
  await pressButton(page, 'Move here');

  await expect(page.getByTestId('entry-row').filter({ visible: true })).toHaveText([
    /Study3 games/,
  ]);
  await getEntryRow(page, 'Study').click();
  await expect(getEntryRow(page, 'Openings')).toContainText('Black repertoire');
});

test('filters and sorts the games of a file', async ({ app }) => {
  const page = await openImportedFile(app);
  await pressButton(page, 'Sort');
  await pressButton(page, 'White player');
  await expect(getGameRows(page)).toHaveText([/Adler/, /Costa/, /Evans/]);

  await fillField(page, 'Player, event or opening', 'riga sicilian');
  await expect(getGameRows(page)).toHaveText([/Costa/]);
});

test('deletes selected games, and restores them with Undo', async ({ app }) => {
  const page = await openImportedFile(app);
  await holdUntil(getGameRows(page).first(), () => page.getByText('1 selected').waitFor());
  await getGameRows(page).last().click();
  await pressButton(page, 'Delete');
  await expect(getGameRows(page)).toHaveText([/Adler/]);

  await pressButton(page, 'Undo');
  await expect(getGameRows(page)).toHaveCount(3);
});

test('a new filter clears the selection', async ({ app }) => {
  const page = await openImportedFile(app);
  await holdUntil(getGameRows(page).first(), () => page.getByText('1 selected').waitFor());
  await fillField(page, 'Player, event or opening', 'riga sicilian');
  await expect(page.getByText('0 selected')).toBeVisible();
});

test('Undo restores a deleted line after its board was closed', async ({ app }) => {
  const page = await openImportedFile(app);
  await getGameRows(page).last().click();
  await holdUntil(getButton(page, '1... e5'), () => page.getByRole('dialog').waitFor());
  await chooseMenuItem(page, 'Delete from here');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('move-tree')).toHaveCount(0);
  await page.getByRole('status').getByRole('button', { name: 'Undo' }).click();
  await getGameRows(page).last().click();

  await expect(getButton(page, '1... e5')).toBeVisible();
});

test('exports a file through the share sheet', async ({ app }) => {
  const page = await openImportedFile(app);
  const downloadPromise = page.waitForEvent('download');
  await chooseMenuAction(page, 'Export as PGN');
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe('Games.pgn');
  const pgn = await readFile(await download.path(), 'utf8');
  expect(pgn.match(/(?<=\[White ")\w+/g)).toEqual(['Costa', 'Adler', 'Evans']);
});

test('exports selected games in the order of their list', async ({ app }) => {
  const page = await openImportedFile(app);
  await holdUntil(getGameRows(page).last(), () => page.getByText('1 selected').waitFor());
  await getGameRows(page).first().click();
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export as PGN');

  const pgn = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(pgn.match(/(?<=\[White ")\w+/g)).toEqual(['Costa', 'Evans']);
});

test('a new file from “Import more” goes into the folder of the first', async ({ app }) => {
  const { page } = app;
  await openFilesTab(app);
  await pressButton(page, 'Add');
  await pressButton(page, 'New folder');
  await submitName(page, 'Open');
  await getEntryRow(page, 'Open').click();
  await pressButton(page, 'Import games');
  await fillField(page, 'PGN text', ONE_GAME);
  await submitImport(page);

  await pressButton(page, 'Import more');
  await fillField(page, 'PGN text', ONE_GAME);
  await page.getByRole('button', { name: /^Import into/ }).click();
  await pressButton(page, 'New file');
  await submitImport(page);
  await getButton(page, 'Import more').waitFor();
  await pressButton(page, 'Back');

  await expect(getEntryRow(page, 'Imported games')).toHaveCount(2);
});
