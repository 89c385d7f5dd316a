import { readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import { LOCALE_NAMES } from '../../../frontend/src/i18n/locales.js';
import { createMoveSpeller } from '../../../frontend/src/utils/createMoveSpeller.js';
import { formatNotation, getPieceSymbols } from '../../../frontend/src/utils/formatNotation.js';

function loadTranslator(locale) {
  const fileUrl = new URL(`../../../frontend/src/i18n/${locale}.json`, import.meta.url);
  const translation = JSON.parse(readFileSync(fileUrl, 'utf8'));
  return createInstance().init({ lng: locale, resources: { [locale]: { translation } } });
}

test.each([
  ['1.e4', '1.e4'],
  ['12...Nxf3+', '12...knight takes f3, check'],
  ['Rad1', 'rook a d1'],
  ['R1e2', 'rook 1 e2'],
  ['bxc3', 'b takes c3'],
  ['e8=Q#', 'e8 promotes to queen, checkmate'],
  ['O-O', 'castles kingside'],
  ['O-O-O+', 'castles queenside, check'],
  ['Nakamura2 B90 1-0', 'Nakamura2 B90 1-0'],
])('%s is spoken as "%s"', async (text, expectedText) => {
  expect(createMoveSpeller(await loadTranslator('en'))(text)).toBe(expectedText);
});

describe.each(Object.keys(LOCALE_NAMES))('in %s', (locale) => {
  test.each(['figurine', 'letters'])('%s notation is spoken like its SAN', async (notation) => {
    const t = await loadTranslator(locale);
    const san = '1.Kd2 Qxh4+ 2.Rae1 Bb4 3.N5f3 a1=R 4.O-O-O';
    const spellNotation = createMoveSpeller(t, getPieceSymbols({ notation, locale }));
    const spokenText = spellNotation(formatNotation(san, { notation, locale }));
    expect(spokenText).toBe(createMoveSpeller(t)(san));
  });
});
