// Drives the Files tab and the Import screen.
import { PGN_MIME_TYPE } from '@rookscout/core/contracts/library.js';
import { fillField, pressButton } from './controls.js';

export const getEntryRow = (page, name) =>
  page.getByTestId('entry-row').filter({ hasText: name, visible: true });

export const getGameRows = (page) => page.getByTestId('game-row').filter({ visible: true });

/** Creates a user whose account holds `pgn` in a file named "Games". */
export async function createUserWithFile(server, pgn) {
  const user = await server.createUser();
  await user.post('/import', pgn, {
    query: { name: 'Games' },
    headers: { 'content-type': PGN_MIME_TYPE },
  });
  return user;
}

export const submitImport = (page) =>
  page.getByRole('button', { name: /^Import [\d,]+ game/ }).click();

/** From Home, imports `pgn` into a new file named "Games" and opens that file. */
export async function importIntoFile(page, pgn) {
  await pressButton(page, 'Import');
  await fillField(page, 'PGN text', pgn);
  await fillField(page, 'Name of the new file', 'Games');
  await submitImport(page);
  await pressButton(page, 'Open file');
  await getGameRows(page).first().waitFor();
}

export const ONE_GAME = '[White "Adler"] [Black "Brandt"] 1. e4 e5 *';
export const THREE_GAMES = `
[White "Costa"] [Black "Duran"] [Event "Riga"] 1. e4 (1. d4 e6 2. c4 Nf6 {my line}) 1... c5 1-0

[White "Adler"] [Black "Brandt"] [FEN "4k3/8/8/8/8/8/8/R3K3 w - - 0 1"] 1. Ra2 *

[White "Evans"] [Black "Fabre"] [Event "Riga"] 1. c4 e5 0-1`;

export async function openImportedFile(app) {
  await app.open();
  await importIntoFile(app.page, THREE_GAMES);
  return app.page;
}

export async function openFirstGame(page) {
  await getEntryRow(page, 'Games').click();
  await getGameRows(page).first().click();
}

export async function openFilesTab(app, user) {
  await app.open({ user });
  await app.openTab('Files');
}
