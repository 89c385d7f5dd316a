import { buildOpeningIndex } from '@rookscout/core/masters/openingClassifier.js';
import { filterGames } from '@rookscout/core/masters/preparation/playerGames.js';
import { classifyGames, listTopOpenings } from '@rookscout/core/masters/preparation/topOpenings.js';
import { formatGame, readRivalGames } from '../../support/opponentGames.js';

const NAJDORF = formatGame('1. e4 c5 2. Nf3 d6 3. d4 cxd4 4. Nxd4 Nf6 5. Nc3 a6');
const ALAPIN = formatGame('1. e4 c5 2. c3');
const FRENCH = formatGame('1. e4 e6');

const openingIndex = await buildOpeningIndex();

const readClassifiedGames = (...pgns) => classifyGames(readRivalGames(...pgns), openingIndex);
const listGameCounts = (openings) => openings.map(({ name, results }) => [name, results.gameCount]);

test('games without an ECO tag are grouped by opening family, the most played first', () => {
  expect(listGameCounts(listTopOpenings(readClassifiedGames(FRENCH, NAJDORF, ALAPIN)))).toEqual([
    ['Sicilian Defense', 2],
    ['French Defense', 1],
  ]);
});

test('a family lists its variations', () => {
  const [{ variations }] = listTopOpenings(readClassifiedGames(ALAPIN, NAJDORF, NAJDORF));
  expect(listGameCounts(variations)).toEqual([
    ['Sicilian Defense: Najdorf Variation', 2],
    ['Sicilian Defense: Alapin Variation', 1],
  ]);
});

test('unrelated openings that share an ECO code stay apart', () => {
  const pgns = ['1. b4', '1. g4'].map((moves) => formatGame(moves, { ECO: 'A00' }));
  expect(listGameCounts(listTopOpenings(readClassifiedGames(...pgns)))).toEqual([
    ['Polish Opening', 1],
    ['Grob Opening', 1],
  ]);
});

test.each([
  ['Sicilian Defense', 2],
  ['Sicilian Defense: Najdorf Variation', 1],
])('the opening filter "%s" keeps %i of three games', (opening, expectedCount) => {
  const games = readClassifiedGames(FRENCH, NAJDORF, ALAPIN);
  expect(filterGames(games, { opening })).toHaveLength(expectedCount);
});
