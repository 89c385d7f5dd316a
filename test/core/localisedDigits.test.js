import { CodeLoginSchema } from '@rookscout/core/contracts/accounts.js';
import { createGameDetailsSchema, getGameDetails } from '@rookscout/core/contracts/gameDetails.js';
import { PlayerLinkInputSchema } from '@rookscout/core/contracts/players.js';

function parseGameDetails(changes) {
  const details = getGameDetails({ Result: '*' });
  return createGameDetailsSchema(details).parse({ ...details, ...changes });
}

describe.each([
  ['Arabic-Indic', '٠١٢٣٤٥٦٧٨٩'],
  ['Persian', '۰۱۲۳۴۵۶۷۸۹'],
  ['full-width', '０１２３４５６７８９'],
])('%s digits are accepted in', (scriptName, digits) => {
  const localiseDigits = (text) => text.replace(/\d/g, (digit) => digits[digit]);

  test('a sign-in code', () => {
    const login = { email: 'ada@example.test', code: localiseDigits('1234 5670') };
    expect(CodeLoginSchema.parse(login).code).toBe('12345670');
  });

  test("a game's rating", () => {
    expect(parseGameDetails({ WhiteElo: localiseDigits('1985') }).WhiteElo).toBe('1985');
  });

  test("a game's date", () => {
    expect(parseGameDetails({ Date: localiseDigits('2026-3-4') }).Date).toBe('2026.03.04');
  });

  test('a FIDE id', () => {
    const link = { site: 'fide', handle: localiseDigits('1503014') };
    expect(PlayerLinkInputSchema.parse(link).handle).toBe('1503014');
  });
});
