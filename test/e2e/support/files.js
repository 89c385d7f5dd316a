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
