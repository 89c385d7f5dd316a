import { EntryMatchBodySchema } from '@rookscout/core/contracts/players.js';
import { parseEntryList } from '@rookscout/core/players/entryList.js';
import fc from 'fast-check';

const listNames = (lines) => parseEntryList(lines.join('\n')).map(({ name }) => name);

test('a copied starting rank table gives each name with its id, federation and rating', () => {
  const text = [
    'Harbour Open 2026',
    'Starting rank',
    'No.\t\tName\tFideID\tFED\tRtg\tClub/City',
    '1\tGM\tBerg, Magnus\t1500001\tNOR\t2612\tOslo SK 1911',
    '2\t\tNowak Anna\t\tPOL\t0\tHetman Krakow',
    'Tournament results server, all rights reserved',
  ].join('\r\n');
  expect(parseEntryList(text)).toEqual([
    { name: 'Berg, Magnus', fideId: '1500001', federation: 'NOR', rating: 2612 },
    { name: 'Nowak Anna', fideId: null, federation: 'POL', rating: null },
  ]);
});

test.each([
  '1 GM Berg, Magnus 1500001 NOR 2612 Oslo SK',
  '1.   GM   Berg, Magnus   NOR   2612   1500001',
  '1,GM,"Berg, Magnus",1500001,NOR,2612',
  '1 g Berg, Magnus 2612 F SenM NOR 1500001',
  '🇳🇴 Berg, Magnus 1500001 NOR 2612',
  '1;GM;Berg, Magnus;1500001;NOR;2612',
  '| 1 | NOR | GM | Berg, Magnus | 2612 | 1500001 |',
  '1\u00a0GM\u00a0Berg, Magnus (NOR, 2612) 1500001',
])('the row %j is read without a header', (line) => {
  expect(parseEntryList(line)).toEqual([
    { name: 'Berg, Magnus', fideId: '1500001', federation: 'NOR', rating: 2612 },
  ]);
});

test('a spreadsheet export is read by its header, in any column order', () => {
  expect(parseEntryList('"Rtg","Club","Name"\n"2,612","Oslo SK","Berg, Magnus"')).toMatchObject([
    { name: 'Berg, Magnus', rating: 2612 },
  ]);
});

test('pairings give both players, each with their own rating', () => {
  const text =
    'Bo.\tWhite\tRtg\tResult\tBlack\tRtg\n1\tBerg, Magnus\t2612\t½ - ½\tNowak, Anna\t2204';
  expect(parseEntryList(text).map(({ name, rating }) => [name, rating])).toEqual([
    ['Berg, Magnus', 2612],
    ['Nowak, Anna', 2204],
  ]);
});

test.each(['1 - 0', '½-½', '1/2-1/2', '-', 'vs'])(
  'plain pairings are split at "%s"',
  (separator) => {
    expect(listNames([`1 Berg, Magnus 2612 ${separator} Nowak, Anna 2204`])).toEqual([
      'Berg, Magnus',
      'Nowak, Anna',
    ]);
  },
);

test('a table copied with one cell on each line keeps each name with its details', () => {
  const cells = [
    'No.',
    'Name',
    'FideID',
    'FED',
    'Rtg',
    1,
    'GM',
    'Berg, Magnus',
    1500001,
    'NOR',
    2612,
    2,
    'Nowak, Anna',
    'POL',
    0,
  ];
  expect(parseEntryList(cells.join('\n'))).toEqual([
    { name: 'Berg, Magnus', fideId: '1500001', federation: 'NOR', rating: 2612 },
    { name: 'Nowak, Anna', fideId: null, federation: 'POL', rating: null },
  ]);
});

test('full names separated by commas on one line are separate players', () => {
  expect(listNames(['Magnus Berg, Anna Nowak, Tom Ashby'])).toEqual([
    'Magnus Berg',
    'Anna Nowak',
    'Tom Ashby',
  ]);
});

test('a federation is not taken as the second word of a single name', () => {
  expect(listNames(['4 Tejas IND 2300', '5 Zhongyi TAN CHN 2540'])).toEqual([
    'Tejas',
    'Zhongyi TAN',
  ]);
});

test.each([
  ['7 GM Berg, Magnus1 NOR 2612', 'Berg, Magnus1'],
  ['Berg,M2 2612', 'Berg, M2'],
  ['Berg, Magnus U8 1200', 'Berg, Magnus'],
  ['Magnus Berg Sen65 1900', 'Magnus Berg'],
])('the name in %j keeps a namesake number but no category', (line, expectedName) => {
  expect(listNames([line])).toEqual([expectedName]);
});

test.each([
  ['3 Nowak, Anna - Lena POL 2204', ['Nowak, Anna-Lena']],
  ['3\tRuiz - Nowak, Anna\tPOL', ['Ruiz-Nowak, Anna']],
  ['No.\tName\n3\tAnna Ruiz - Van Berg', ['Anna Ruiz-Van Berg']],
  ['Nowak, Anna - Lena 1 - 0 Berg, Magnus', ['Nowak, Anna-Lena', 'Berg, Magnus']],
  ['Nowak, Anna - Lena - Berg, Magnus', ['Nowak, Anna-Lena', 'Berg, Magnus']],
  ['Nowak - Berg', ['Nowak', 'Berg']],
  ['Nowak, Anna 2204 - Tejas 2300', ['Nowak, Anna', 'Tejas']],
  ['Nowak, Anna - bye', ['Nowak, Anna']],
])('the spaced hyphen in %j gives %j', (text, expectedNames) => {
  expect(listNames([text])).toEqual(expectedNames);
});

test.each([
  ['Berg, Magnus - Tejas', ['Berg, Magnus', 'Tejas']],
  ['Tejas - Berg, Magnus', ['Tejas', 'Berg, Magnus']],
  ['Nowak, Anna - Lena - Tejas', ['Nowak, Anna-Lena', 'Tejas']],
])('the single row %j without ratings is a pairing', (text, expectedNames) => {
  expect(listNames([text])).toEqual(expectedNames);
});

test('an ambiguous row among pairings is a pairing', () => {
  expect(listNames(['Ashby, Tom 2100 - Nowak, Anna 2204', 'Berg, Magnus - Tejas 2300'])).toEqual([
    'Ashby, Tom',
    'Nowak, Anna',
    'Berg, Magnus',
    'Tejas',
  ]);
});

test('an ambiguous row among single players is one hyphenated name', () => {
  expect(listNames(['Nowak, Anna - Lena', 'Berg, Magnus'])).toEqual([
    'Nowak, Anna-Lena',
    'Berg, Magnus',
  ]);
});

test.each([
  [['Berg,M-Nowak,A'], ['Berg, M', 'Nowak, A']],
  [['Berg-Nowak'], ['Berg-Nowak']],
  [
    ['Ashby - Ruiz', 'Berg-Nowak'],
    ['Ashby', 'Ruiz', 'Berg', 'Nowak'],
  ],
  [
    ['Ashby - Ruiz', 'Berg-Nowak, Anna'],
    ['Ashby', 'Ruiz', 'Berg-Nowak, Anna'],
  ],
])('a hyphen without spaces in %j', (lines, expectedNames) => {
  expect(listNames(lines)).toEqual(expectedNames);
});

test.each(['Round 3', 'Round 3 on 2027/01/10 at 15:00', '3. Runde am 10.01.2027', '第3轮'])(
  'the heading %j is not a player',
  (heading) => {
    expect(listNames([heading, 'Berg, Magnus - Tejas'])).toEqual(['Berg, Magnus', 'Tejas']);
  },
);

test('a quoted header is not a player', () => {
  expect(listNames(['"No.";"Name"', '"1";"Berg, Magnus"'])).toEqual(['Berg, Magnus']);
});

test('a bye is not a player', () => {
  expect(listNames(['White\tResult\tBlack', 'Berg, Magnus\t1\tbye'])).toEqual(['Berg, Magnus']);
});

test('separate surname and given name columns are joined', () => {
  expect(listNames(['Nr\tNachname\tVorname\tElo', '1\tMüller\tJürgen\t2010'])).toEqual([
    'Müller Jürgen',
  ]);
});

test('a surname that looks like a federation or a heading is kept', () => {
  expect(listNames(['TAN Zhongyi CHN 2540', 'White, John Paul', 'Black, James 2200'])).toEqual([
    'TAN Zhongyi',
    'White, John Paul',
    'Black, James',
  ]);
});

test('whatever is pasted, the entries fit the request schema', () => {
  const cell = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('\t', '\n', 'Name', 'GER', '0000000', '2400'),
  );
  const fitsSchema = (cells) => {
    const entries = parseEntryList(cells.join(' '));
    return entries.length === 0 || EntryMatchBodySchema.safeParse({ entries }).success;
  };
  fc.assert(fc.property(fc.array(cell), fitsSchema), { seed: 1 });
});

test.each([
  ['Ivanov,I', 'Ivanov, I'],
  ['Ivanov I RUS 2100', 'Ivanov I'],
  ['Ivanov,IV', 'Ivanov, IV'],
  ['So,W', 'So, W'],
])('%j keeps its initials', (line, expected) => {
  expect(listNames([line])).toEqual([expected]);
});

test.each([
  ['1\tI\tIvanov, Ivan\t2100', 'Ivanov, Ivan'],
  ['1\tIvanov\tI\t2100', 'Ivanov'],
  ['1 Ivanov, Ivan II 2100', 'Ivanov, Ivan'],
])('%j drops its category', (line, expected) => {
  expect(listNames([line])).toEqual([expected]);
});
