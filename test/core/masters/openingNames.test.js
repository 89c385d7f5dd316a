import { loadOpeningSearch } from '@rookscout/core/masters/search/openingNames.js';

const findOpenings = await loadOpeningSearch();
const listNames = (text) => findOpenings(text).map(({ name }) => name);

test.each([
  ['Sveshnikov', 'Sicilian Defense: Lasker-Pelikan Variation'],
  ['Kan', 'Sicilian Defense: Kan Variation'],
  ['Caro Kan', 'Caro-Kann Defense'],
  ['Nimzo', 'Nimzo-Indian Defense'],
  ['kings indian defence', "King's Indian Defense"],
  ['Spanish', 'Ruy Lopez'],
  ['Gruenfeld', 'Grünfeld Defense'],
  ['Petroff', "Petrov's Defense"],
  ['sicilian defence najd', 'Sicilian Defense: Najdorf Variation'],
  ['Найдорф', 'Sicilian Defense: Najdorf Variation'],
])('"%s" finds %s first', (text, expectedName) => {
  expect(listNames(text)[0]).toBe(expectedName);
});

test("a family's name leaves out other families' variations of that name", () => {
  expect(listNames('French')).toEqual(['French Defense']);
});

test('a system that spans families is found in all of them', () => {
  expect(listNames('London')).toEqual(
    expect.arrayContaining(['Indian Defense: London System', "Queen's Pawn Game: London System"]),
  );
});

test('an exact name finds only that opening', () => {
  expect(listNames('Slav Defense')).toEqual(['Slav Defense']);
});

test.each(['', '?!', 'Xyzzy'])('"%s" finds nothing', (text) => {
  expect(listNames(text)).toEqual([]);
});
