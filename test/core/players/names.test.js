import { getFederationCountry } from '@rookscout/core/players/federations.js';
import { isNameOfPlayer, listNamesakes } from '@rookscout/core/players/nameIdentity.js';
import { getInitials, normalizeName, transliterate } from '@rookscout/core/players/names.js';
import { toPhoneticKey, toPhoneticPrefix } from '@rookscout/core/players/phoneticKeys.js';
import fc from 'fast-check';

test.each(['Hübner, Robert', 'ROBERT HUBNER', 'Hubner,Robert (GER)', 'Hu\u0308bner\u00a0Robert'])(
  '%s is normalised to sorted ASCII words',
  (name) => expect(normalizeName(name)).toBe('hubner robert'),
);

test.each([
  ['Yusupov', 'Jussupow'],
  ['Hübner', 'Huebner'],
  ['Непомнящий', 'Nepomniachtchi'],
  ['Kortschnoj', 'Korchnoi'],
  ['Александр', 'Alexander'],
  ['Đurić', 'Djuric'],
  ['Раджабов', 'Radjabov'],
])('%s and %s have the same phonetic key', (word, otherWord) => {
  expect(toPhoneticKey(transliterate(word))).toBe(toPhoneticKey(transliterate(otherWord)));
});

test('a prefix that ends inside a digraph still starts the key', () => {
  expect(toPhoneticPrefix('nepomniac')).toBe('nepomna');
});

test('no word folds to an empty key or prefix', () => {
  const hasKey = (word) => toPhoneticKey(word) !== '' && toPhoneticPrefix(word) !== '';
  fc.assert(fc.property(fc.stringMatching(/^[a-z]{1,8}$/), hasKey), { seed: 1, numRuns: 500 });
});

test('initials put the given name first', () => {
  expect(['Carlsen, Magnus', 'Gukesh D', 'handle'].map(getInitials)).toEqual(['MC', 'GD', 'H']);
});

test("FIDE's federation codes are not ISO's", () => {
  expect(['BRN', 'BRU', 'GER', 'ENG', 'FID'].map(getFederationCountry)).toEqual([
    'BHR',
    'BRN',
    'DEU',
    'GBR',
    null,
  ]);
});

describe('namesakes', () => {
  const players = [
    { name: 'Berg, Magnus', federation: 'NOR' },
    { name: 'Berg, Martin', federation: 'SWE' },
    { name: 'Martin, Berg', federation: 'FRA' },
  ];
  test.each([
    ['Magnus Berg', ['Berg, Magnus']],
    ['Berg,M', ['Berg, Magnus', 'Berg, Martin']],
    ['Berg,Mag', ['Berg, Magnus']],
    ['Berg M (SWE)', ['Berg, Martin']],
    ['Berg, Martin', ['Berg, Martin']],
    ['Berg, Magnus Olav', []],
  ])('%s may be %j', (writtenName, expectedNames) => {
    expect(listNamesakes(writtenName, players).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe("a name in the user's files", () => {
  const dossier = {
    player: { name: 'Meyer, Juergen', fideId: '4600001' },
    links: [{ handle: 'RookLift' }],
  };
  test.each([
    [{ name: 'Jürgen Meyer' }, true],
    [{ name: 'rooklift' }, true],
    [{ name: 'Meyer,J', fideId: '4600001' }, true],
    [{ name: 'Meier, Juergen' }, false],
    [{ name: 'Meyer, Juergen', fideId: '4600002' }, false],
  ])('%j belongs to the player: %s', (name, expected) => {
    expect(isNameOfPlayer(name, dossier)).toBe(expected);
  });
});
