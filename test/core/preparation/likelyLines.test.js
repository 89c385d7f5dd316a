import { START_FEN } from '@rookscout/core/chess/fen.js';
import { readPgnGame } from '@rookscout/core/chess/pgnReader.js';
import { playUciLine } from '@rookscout/core/chess/rules.js';
import { crossRepertoire } from '@rookscout/core/masters/preparation/crossing.js';
import { listLikelyLines } from '@rookscout/core/masters/preparation/likelyLines.js';
import { buildOpeningTree } from '@rookscout/core/masters/preparation/openingTree.js';
import { buildRepertoire } from '@rookscout/core/masters/preparation/repertoire.js';
import {
  createOpponent,
  createWhiteRepertoire,
  formatGame,
  readRivalGames,
} from '../../support/opponentGames.js';

const OLD = { Date: '2015.01.01' };

function listLines(opponent, repertoire) {
  const crossing = repertoire && crossRepertoire(opponent, repertoire);
  return listLikelyLines(opponent, crossing?.listRepertoireMoves).map((line) => {
    const sans = playUciLine(START_FEN, line.ucis).map(({ san }) => san);
    return { ...line, moves: sans.join(' '), choice: sans[line.choiceIndex] };
  });
}

describe('against a Black repertoire', () => {
  const repertoire = buildRepertoire(
    [readPgnGame('1. e4 c6 2. d4 (2. Nf3 d5) d5 *').game],
    'black',
  );
  const formatWhiteGame = (moves) => formatGame(moves, { White: 'Rival', Black: 'Other' });
  const otherGames = formatWhiteGame('1. e4 c5 2. Nf3').repeat(20);

  function createWhiteOpponent(...pgns) {
    const tree = buildOpeningTree(readRivalGames(otherGames, ...pgns), 'white');
    return { ...createOpponent(), tree };
  }

  test('each of their frequent systems has a line', () => {
    const opponent = createWhiteOpponent(
      formatWhiteGame('1. e4 c6 2. d4 d5 3. e5').repeat(5),
      formatWhiteGame('1. e4 c6 2. Nf3 d5 3. Nc3').repeat(4),
      formatWhiteGame('1. e4 c6 2. d4 d5 3. f3').repeat(2),
      formatWhiteGame('1. e4 c6 2. b3'),
    );
    expect(listLines(opponent, repertoire)).toMatchObject([
      { moves: 'e4 c6 d4 d5 e5', choice: 'e4', lineGameCount: 5 },
      { moves: 'e4 c6 Nf3 d5 Nc3', choice: 'Nf3', lineGameCount: 4 },
      { moves: 'e4 c6 d4 d5 f3', choice: 'f3', lineGameCount: 2 },
    ]);
  });

  test('their only game in the opening is listed, but not first', () => {
    const opponent = createWhiteOpponent(formatWhiteGame('1. e4 c6 2. d4 d5 3. e5'));
    expect(listLines(opponent, repertoire)).toMatchObject([
      { moves: 'e4', lineGameCount: 21 },
      { moves: 'e4 c6 d4 d5 e5', choice: 'd4', lineGameCount: 1 },
    ]);
  });
});

test("lines follow the repertoire's main move, not the one that they faced most", () => {
  const opponent = createOpponent(
    formatGame('1. e4 c5 2. Nf3 d6').repeat(9),
    formatGame('1. e4 c5 2. c3 d5').repeat(2),
  );
  const repertoire = createWhiteRepertoire('1. e4 c5 2. Nf3', '1. e4 c5 2. c3 d5 (2... Nf6)');
  expect(listLines(opponent, repertoire)).toMatchObject([{ moves: 'e4 c5 c3 d5' }]);
});

test('one new game does not displace a repeated line', () => {
  const opponent = createOpponent(formatGame('1. e4 e6', OLD).repeat(2), formatGame('1. e4 c6'));
  expect(listLines(opponent)).toMatchObject([{ moves: 'e4 e6' }]);
});

test('of two repeated lines, the recent one comes first', () => {
  const opponent = createOpponent(
    formatGame('1. e4 e6', OLD).repeat(4),
    formatGame('1. e4 c6').repeat(3),
  );
  expect(listLines(opponent)).toMatchObject([{ moves: 'e4 c6' }, { moves: 'e4 e6' }]);
});

test('the likeliest move comes first, although an abandoned one has more games', () => {
  const opponent = createOpponent(
    formatGame('1. e4 e6', OLD).repeat(100),
    formatGame('1. e4 c6').repeat(5),
  );
  expect(listLines(opponent)).toMatchObject([{ moves: 'e4 c6' }, { moves: 'e4 e6' }]);
});

test('a line counts no game that began with another move order', () => {
  const opponent = createOpponent(formatGame('1. d4 e6 2. c4 d5'), formatGame('1. c4 e6 2. d4 d5'));
  expect(listLines(opponent)[0]).toMatchObject({ results: { gameCount: 1 }, lineGameCount: 1 });
});
