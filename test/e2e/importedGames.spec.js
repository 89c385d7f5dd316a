// How games from other programs are shown once they are imported.
import { fillField, getButton, pressButton } from './support/controls.js';
import { getGameRows, importIntoFile, submitImport } from './support/files.js';
import { expect, test } from './support/fixtures.js';

test.beforeEach(({ app }) => app.open());

test('rows tidy unknown tags, a wrong ECO code and unspaced names', async ({ app: { page } }) => {
  const chapter = '[Event "Chapter 1"] [ECO "?"] [Opening "?"] *';
  const game = '[White "Adler,A"] [Black "Brandt,Bo"] [ECO "A00"] 1. e4 c5 *';
  await importIntoFile(page, `${chapter}\n\n${game}`);
  await expect(getGameRows(page)).toHaveText([
    /^Chapter 10 moves/,
    /^Adler, ABrandt, BoB20 Sicilian Defense/,
  ]);
});

test("ChessBase's diagram mark is not shown in a comment", async ({ app: { page } }) => {
  await importIntoFile(page, '1. e4 {[#] The main position.} *');
  await getGameRows(page).click();
  await expect(page.getByTestId('move-comment')).toHaveText('The main position.');
});

test('a second pasted import is offered another file name', async ({ app: { page } }) => {
  await pressButton(page, 'Import');
  await fillField(page, 'PGN text', '1. e4 *');
  await submitImport(page);
  await getButton(page, 'Open file').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Import');
  await fillField(page, 'PGN text', '1. d4 *');
  await expect(page.getByRole('textbox', { name: 'Name of the new file' })).toHaveValue(
    'Imported games 2',
  );
});
